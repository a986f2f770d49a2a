import type { IntentPatterns } from '../../../../domain/writing/patterns';

export const tip: IntentPatterns = {
  leadHooks: [
    'Directo al grano: {lead}',
    '[Toma|Tome] nota: {lead}',
    'Para tener en cuenta: {lead}',
    'Para recordar: {lead}',
    'Por si nadie [te|se] lo dijo: {lead}',
    'Por si hoy [te|le] sirve: {lead}',
    'Un dato útil: {lead}',
    'Conviene saberlo: {lead}',
    '[Te|Le] <dejo|dejamos> esto: {lead}',
    'Para tener a mano: {lead}',
    'Un repaso rápido: {lead}',
    '<Mi|Nuestro> consejo: {lead}',
    'Que no se [te|le] escape: {lead}',
    '~Ojo al dato: {lead}',
    '~Apunta esto: {lead}',
  ],
  standaloneHooks: [
    '{topic}: directo al grano',
    '{topic}: un dato útil',
    'Conviene saberlo',
    'Para tener a mano',
    'Un dato que puede servir[te|le]',
    '[Toma|Tome] nota de esto',
  ],
  closings: {
    engage: [
      '¿Qué [añadirías|añadiría]? [Te|Le] <leo|leemos> en los comentarios.',
      '¿Ya lo [sabías|sabía] o es nuevo para [ti|usted]?',
      '¿Cuál es [tu|su] experiencia?',
    ],
    soft_sell: [
      '¿[Quieres|Quiere] un consejo para [tu|su] caso? [Escríbe|Escríba]<me|nos>.',
      'Si [necesitas|necesita] una mano con esto, aquí <estoy|estamos>.',
    ],
    story: ['Ojalá [te|le] sirva.', 'Lo <comparto|compartimos> por si ayuda.'],
    teach: [
      'Si [tienes|tiene] alguna pregunta, [te|le] <leo|leemos> en los comentarios.',
      '<Espero|Esperamos> que [te|le] sirva.',
      'Si [quieres|quiere] saber más, [pregúnta|pregúnte]<me|nos>.',
    ],
  },
  ctas: {
    save: [
      '[Guárdalo|Guárdelo] para cuando lo [necesites|necesite].',
      '[Guarda|Guarde] este post para encontrarlo después.',
      '[Guárdalo|Guárdelo] para repasarlo con calma.',
    ],
    share: [
      '[Compártelo|Compártalo] con alguien a quien le pueda servir.',
      '¿[Conoces|Conoce] a alguien que lo necesite? [Envíaselo|Envíeselo].',
    ],
  },
  hashtags: [],
};

/** These lead hooks also frame an opening question of any other intent. */
export const question: IntentPatterns = {
  leadHooks: [
    'Pregunta rápida: {lead}',
    '~[Di|Díga]<me|nos> la verdad: {lead}',
    '[Cuénta|Cuénte]<me|nos>: {lead}',
    'Por curiosidad: {lead}',
    'Una pregunta para [ti|usted]: {lead}',
    '<Tengo|Tenemos> que preguntarlo: {lead}',
    'La pregunta de hoy: {lead}',
    'Salgamos de dudas: {lead}',
    '~Pregunta seria: {lead}',
    '~A ver: {lead}',
    '¿[Tienes|Tiene] un segundo? {lead}',
    '[Tu|Su] turno: {lead}',
    '<Quiero|Queremos> saberlo: {lead}',
    'Una duda: {lead}',
    'Pregunta abierta: {lead}',
  ],
  standaloneHooks: [
    '{topic}: una pregunta para [ti|usted]',
    'Una pregunta rápida',
    '<Me|Nos> interesa [tu|su] opinión',
    '¿[Tienes|Tiene] un segundo?',
    'Hoy toca preguntar',
  ],
  closings: {
    engage: [
      '[Deja|Deje] [tu|su] respuesta en los comentarios.',
      '[Cuénta|Cuénte]<me|nos> en los comentarios.',
      '[Te|Le] <leo|leemos> en los comentarios.',
    ],
    soft_sell: [
      '[Tu|Su] respuesta <me|nos> ayuda mucho.',
      '[Cuénta|Cuénte]<me|nos> en los comentarios o por mensaje.',
    ],
    story: [
      '[Te|Le] <leo|leemos> en los comentarios.',
      '<Me|Nos> gustaría leer [tu|su] respuesta.',
    ],
    teach: [
      '[Cuenta|Cuente] también el porqué, que de eso siempre se aprende.',
      '[Tu|Su] respuesta puede ayudar a alguien más.',
    ],
  },
  ctas: {
    save: [
      '[Guarda|Guarde] el post y [vuelve|vuelva] para ver las respuestas.',
      '[Guárdalo|Guárdelo] para ver qué dice el resto.',
    ],
    share: [
      '[Compártelo|Compártalo] con quien tenga algo que decir.',
      '[Compártelo|Compártalo] con alguien para comparar respuestas.',
    ],
  },
  hashtags: [],
};

/** `{topic}` is any noun phrase, of either gender and number, with or without an article. */
export const topic: IntentPatterns = {
  leadHooks: [],
  standaloneHooks: [
    'Hoy por aquí: {topic}',
    'En primer plano: {topic}',
    'Hoy <tengo|tenemos> esto en mente: {topic}',
    'Protagonista del día: {topic}',
    'El tema de hoy: {topic}',
    'De cerca: {topic}',
    'Una pausa para esto: {topic}',
    'Hoy [te|le] <comparto|compartimos> esto: {topic}',
    'Lo de hoy: {topic}',
    '~Hoy toca esto: {topic}',
    'Un vistazo: {topic}',
    'Lo último por aquí: {topic}',
    'De <mi|nuestro> día a día: {topic}',
    'Un poco de <mi|nuestro> mundo: {topic}',
    '{topic}',
  ],
  closings: {
    engage: [
      '¿Qué [te|le] parece? [Te|Le] <leo|leemos> en los comentarios.',
      '¿Qué es lo primero que se [te|le] viene a la mente?',
    ],
    soft_sell: [
      'Si [quieres|quiere] saber más, [escríbe|escríba]<me|nos>.',
      '¿[Te|Le] interesa? [Escríbe|Escríba]<me|nos> y [te|le] <cuento|contamos> más.',
    ],
    story: [
      'Un pedacito de <mi|nuestro> día.',
      '<Quería|Queríamos> compartirlo [contigo|con usted].',
    ],
    teach: [
      '¿Qué [has|ha] querido saber siempre sobre este tema? [Pregunta|Pregunte] abajo y [te|le] <respondo|respondemos>.',
      '¿Es un tema nuevo para [ti|usted]? Aquí ninguna pregunta es demasiado básica.',
    ],
  },
  ctas: {
    save: ['[Guárdalo|Guárdelo] para después.', '[Guarda|Guarde] este post para volver a verlo.'],
    share: ['[Compártelo|Compártalo] con alguien a quien le vaya a gustar.'],
  },
  hashtags: [],
};

/** The engine cannot supply the missing content, so the post asks the audience and promises none. */
export const openTopic: IntentPatterns = {
  leadHooks: [
    'Intercambiemos ideas: {lead}',
    'Tema abierto: {lead}',
    'A debate: {lead}',
    'La conversación de hoy: {lead}',
    'Se aceptan preguntas: {lead}',
    'Ronda de preguntas: {lead}',
    'Hablemos de esto: {lead}',
    '[Tienes|Tiene] la palabra: {lead}',
    'El tema de hoy: {lead}',
    '[Únete|Únase] a la conversación: {lead}',
    '{lead}. ¿Lo hablamos?',
    '{lead}. ¿Qué [quieres|quiere] saber?',
    '{lead}. ¿Dudas?',
    'Tema para los comentarios: {lead}',
  ],
  standaloneHooks: [
    '{topic}: ronda de preguntas',
    'Intercambiemos ideas',
    'La conversación de hoy',
    'Se aceptan preguntas',
    '[Tienes|Tiene] la palabra',
  ],
  closings: {
    engage: [
      '¿Cuál es [tu|su] experiencia? [Cuéntala|Cuéntela] en los comentarios y <yo sumo la mía|sumamos la nuestra>.',
      '[Empieza tú|Empiece usted]: ¿qué [dirías|diría] y qué dudas [te|le] quedan?',
    ],
    soft_sell: [
      'Cada caso es distinto. [Cuénta|Cuénte]<me|nos> el [tuyo|suyo] por mensaje y lo vemos con calma.',
      '[Di|Díga]<me|nos> qué [te|le] gustaría saber y [te|le] <respondo|respondemos> de forma personal.',
    ],
    story: [
      'Es un tema del que <podría|podríamos> hablar horas. ¿Por dónde empezamos?',
      '<Llevo|Llevamos> un tiempo pensando en esto y <me|nos> encantaría leer primero [tu|su] opinión.',
    ],
    teach: [
      '¿Qué es lo que más [te|le] gustaría saber? [Deja|Deje] [tu|su] pregunta y la <respondo|respondemos>.',
      '[Di|Díga]<me|nos> qué parte [te|le] interesa y la <explico|explicamos> en los comentarios.',
    ],
  },
  ctas: {
    save: ['[Guarda|Guarde] el post y [vuelve|vuelva] para ver las respuestas.'],
    share: ['[Compártelo|Compártalo] con alguien a quien le interese el tema.'],
  },
  hashtags: [],
};
