import type { IntentPatterns } from '../../../../domain/writing/patterns';

const NEWS_HOOKS = [
  'Buenas noticias: {lead}',
  'Por si no lo [sabías|sabía]: {lead}',
  'Ya es oficial: {lead}',
  '~Ojo a esto: {lead}',
  '~Psst… {lead}',
  'Hay novedades: {lead}',
  'Que no se [te|le] escape: {lead}',
  '{lead}. Que corra la voz.',
];

export const offer: IntentPatterns = {
  leadHooks: [
    ...NEWS_HOOKS,
    '{when}: {what}',
    '~{lead}. Sí, en serio.',
    '~{lead}. Así como lo [lees|lee].',
    '{lead}. Es el momento.',
    '{lead}. [Aprovecha|Aproveche].',
    '~La señal que [esperabas|esperaba]: {lead}',
    'No lo [dejes|deje] pasar: {lead}',
    '~¿[Buscabas|Buscaba] una excusa? {lead}',
    'Un detalle para [ti|usted]: {lead}',
    '¿Lo [estabas|estaba] pensando? {lead}',
    'Promo: {lead}',
    'Esto [te|le] interesa: {lead}',
  ],
  standaloneHooks: [
    'En promoción: {topic}',
    '{topic}: hay promoción',
    'Una promoción que vale la pena',
    'Esto [te|le] interesa',
    'Un detalle para [ti|usted]',
    '¿[Esperabas|Esperaba] una oferta?',
  ],
  closings: {
    engage: [
      '¿Quién estaba esperando algo así?',
      '¿[Te|Le] tienta? [Cuénta|Cuénte]<me|nos> en los comentarios.',
      '¿Quién se anima a aprovechar?',
      '¿A quién se lo [vas|va] a contar primero?',
    ],
    soft_sell: [
      'Si lo [tenías|tenía] en mente, es una buena ocasión.',
      '¿Alguna duda antes de decidir? [Escríbe|Escríba]<me|nos>.',
    ],
    story: [
      'Es <mi|nuestra> forma de dar[te|le] las gracias por estar aquí.',
      '[Tu|Su] apoyo hace posible todo esto, y da gusto devolver un poco.',
    ],
    teach: [
      '¿Dudas sobre cómo funciona? [Pregunta|Pregunte] abajo y [te|se] lo <explico|explicamos>.',
      'Si [quieres|quiere] saber qué incluye, solo [tienes|tiene] que preguntar.',
    ],
  },
  ctas: {
    save: [
      '[Guárdalo|Guárdelo] para que no se [te|le] pase.',
      '[Guarda|Guarde] este post para tener los detalles a mano.',
    ],
    share: [
      '[Compártelo|Compártalo] con quien no deja pasar una buena oferta.',
      '[Compártelo|Compártalo] con alguien que lo vaya a aprovechar.',
    ],
  },
  hashtags: ['promocion'],
};

export const giveaway: IntentPatterns = {
  leadHooks: [
    ...NEWS_HOOKS,
    '¿Probamos suerte? {lead}',
    '{lead}. ¡Mucha suerte!',
    '~{lead}. Sí, en serio.',
    'Puede ser [tu|su] día de suerte: {lead}',
    'No lo [dejes|deje] pasar: {lead}',
    'Un detalle para [ti|usted]: {lead}',
    '{lead}. ¿[Te animas|Se anima]?',
  ],
  standaloneHooks: [
    'Hay sorteo',
    '¿Probamos suerte?',
    '[Tu|Su] oportunidad de ganar',
    'El premio puede ser [tuyo|suyo]',
  ],
  closings: {
    engage: ['¿Quién se anima?', '¿Quién está cruzando los dedos?'],
    soft_sell: [
      'Ya que [estás|está] aquí, [mira|mire] todo lo demás que <hago|hacemos>.',
      'Alguien tiene que ganar, y [podrías ser tú|podría ser usted].',
    ],
    story: [
      'Es <mi|nuestra> forma de dar[te|le] las gracias por estar aquí.',
      'Qué ganas de alegrarle el día a alguien.',
    ],
    teach: [
      '¿Dudas sobre cómo participar? [Pregúnta|Pregúnte]<me|nos>.',
      'Si algo de las bases no queda claro, [pregunta|pregunte] con confianza.',
    ],
  },
  ctas: {
    save: ['[Guárdalo|Guárdelo] para acordar[te|se] de participar.'],
    share: ['[Compártelo|Compártalo] con alguien a quien le encantaría ganar.'],
  },
  hashtags: ['sorteo'],
};

export const launch: IntentPatterns = {
  leadHooks: [
    ...NEWS_HOOKS,
    '{when}: {what}',
    'Novedad: {lead}',
    '~¿[Sabes|Sabe] qué? {lead}',
    'Ya se puede contar: {lead}',
    'Qué ganas de contar esto: {lead}',
    'Lo último por aquí: {lead}',
    'Para [tu|su] lista: {lead}',
    '~Redoble de tambores: {lead}',
    '{lead}. <Tenía|Teníamos> ganas de contarlo.',
    'En primicia: {lead}',
    '¿Ya [te enteraste|se enteró]? {lead}',
  ],
  standaloneHooks: [
    'Novedad: {topic}',
    '{topic}: los detalles',
    'En primer plano: {topic}',
    '<Tengo|Tenemos> novedades',
    'Lo último por aquí',
    'Ya se puede contar',
    '¿Ya [te enteraste|se enteró]?',
  ],
  closings: {
    engage: [
      '¿Qué [te|le] parece? [Cuénta|Cuénte]<me|nos> en los comentarios.',
      '¿Quién tenía ganas de algo así?',
      '¿Primeras impresiones? <Me|Nos> encantará leerlas.',
    ],
    soft_sell: [
      '¿[Te|Le] interesa? [Escríbe|Escríba]<me|nos> y [te|le] <cuento|contamos> más.',
      'Si [te|le] llama la atención, <estoy|estamos> a un mensaje de distancia.',
      'Si [esperabas|esperaba] algo así, esta es [tu|su] oportunidad.',
    ],
    story: [
      'Dar noticias como esta es de lo mejor de <mi|nuestro> trabajo.',
      'Ojalá la noticia [te|le] alegre el día.',
    ],
    teach: [
      '¿[Quieres|Quiere] saber más? [Pregunta|Pregunte] abajo y [te|le] <cuento|contamos>.',
      'Si [te|le] falta algún detalle, [pregunta|pregunte] con confianza.',
    ],
  },
  ctas: {
    save: [
      '[Guárdalo|Guárdelo] para que no se [te|le] olvide.',
      '[Guarda|Guarde] este post como recordatorio.',
    ],
    share: [
      '[Compártelo|Compártalo] con alguien a quien le vaya a encantar.',
      '[Compártelo|Compártalo] con quien tenga que enterarse.',
    ],
  },
  hashtags: [],
};

export const event: IntentPatterns = {
  leadHooks: [
    '{when}: {what}',
    'Para [tu|su] agenda: {lead}',
    '[Reserva|Reserve] la fecha: {lead}',
    'Lo que viene: {lead}',
    '[Te|Le] <propongo|proponemos> un plan: {lead}',
    '[Acompáña|Acompáñe]<me|nos>: {lead}',
    '¿[Buscas|Busca] plan? {lead}',
    'Este es el plan: {lead}',
    'Tenemos una cita: {lead}',
    'No [te|se] lo [pierdas|pierda]: {lead}',
    'Ya hay plan: {lead}',
    '{lead}. ¿Nos vemos?',
    '{lead}. ¿[Te animas|Se anima]?',
    '{lead}. Que corra la voz.',
    'Por si no lo [sabías|sabía]: {lead}',
    '[Toma|Tome] nota: {lead}',
  ],
  standaloneHooks: [
    'Lo que viene: {topic}',
    '{topic}: tenemos una cita',
    '{topic}: los detalles',
    'Un plan para [tu|su] agenda',
    'Tenemos una cita',
    'Esto es lo que viene',
    '[Reserva|Reserve] la fecha',
  ],
  closings: {
    engage: [
      '¿Quién se anima? [Cuénta|Cuénte]<me|nos> en los comentarios.',
      '¿A quién [invitarías|invitaría]?',
      '¿<Cuento|Contamos> [contigo|con usted]?',
    ],
    soft_sell: [
      '¿[Te|Le] gusta el plan? <Me|Nos> encantará contar [contigo|con usted].',
      'Si lo [estás|está] pensando y [tienes|tiene] dudas, [escríbe|escríba]<me|nos>.',
    ],
    story: [
      'Lo mejor de estos encuentros es la gente, así que ojalá [puedas|pueda] estar.',
      'Ya <tengo|tenemos> ganas de que llegue, y [contigo|con usted] será todavía mejor.',
    ],
    teach: [
      '¿Es [tu|su] primera vez? [Pregunta|Pregunte] abajo y [te|le] <cuento|contamos> cómo será.',
      'Si [quieres|quiere] saber algo antes, solo [tienes|tiene] que preguntar.',
    ],
  },
  ctas: {
    save: [
      '[Guárdalo|Guárdelo] para tener los datos a mano.',
      '[Guarda|Guarde] este post como recordatorio.',
    ],
    share: [
      '[Compártelo|Compártalo] con quien no se lo puede perder.',
      '[Envíaselo|Envíeselo] a esa persona que siempre dice que sí.',
    ],
  },
  hashtags: [],
};

export const booking: IntentPatterns = {
  leadHooks: [
    '{when}: {what}',
    'Por si no lo [sabías|sabía]: {lead}',
    '~Ojo a esto: {lead}',
    '~Psst… {lead}',
    '¿[Querías|Quería] reservar? {lead}',
    'Es [tu|su] oportunidad: {lead}',
    'Así va la agenda: {lead}',
    '[Revisa|Revise] [tu|su] calendario: {lead}',
    '{lead}. ¿[Te|Le] interesa?',
    '{lead}. Es el momento.',
    '~La señal que [esperabas|esperaba]: {lead}',
    '{lead}. Que corra la voz.',
    '{lead}. ¿[Te animas|Se anima]?',
    '¿Lo [estabas|estaba] pensando? {lead}',
    '[Toma|Tome] nota: {lead}',
  ],
  standaloneHooks: [
    'Agenda abierta: {topic}',
    '¿[Querías|Quería] reservar?',
    'Así va la agenda',
    'Es momento de reservar',
    '[Revisa|Revise] [tu|su] calendario',
  ],
  closings: {
    engage: [
      '¿Quién se anima? [Cuénta|Cuénte]<me|nos> en los comentarios.',
      '¿Quién lo estaba esperando?',
    ],
    soft_sell: [
      '[Escríbe|Escríba]<me|nos> y dejamos lista [tu|su] reserva.',
      '¿[Te|Le] viene bien? Un mensaje y lo organizamos.',
    ],
    story: [
      'Sea [tu|su] primera vez o no, será un gusto saber de [ti|usted].',
      'Siempre da gusto ver un nombre más en la agenda.',
    ],
    teach: [
      '¿Es [tu|su] primera reserva? [Pregúnta|Pregúnte]<me|nos> y [te|le] <explico|explicamos> cómo funciona.',
      'Si [quieres|quiere] saber algo antes, solo [tienes|tiene] que preguntar.',
    ],
  },
  ctas: {
    save: ['[Guárdalo|Guárdelo] para acordar[te|se] de reservar.'],
    share: ['[Compártelo|Compártalo] con quien lleva tiempo queriendo reservar.'],
  },
  hashtags: ['agendaabierta'],
};

export const hiring: IntentPatterns = {
  leadHooks: [
    ...NEWS_HOOKS,
    '{lead}. ¿[Serás tú|Será usted]?',
    '{lead}. ¿[Conoces|Conoce] a alguien?',
    '{lead}. ¿[Te|Le] interesa?',
    '[Trabaja|Trabaje] <conmigo|en nuestro equipo>: {lead}',
    'Empleo: {lead}',
    '¿Con ganas de un cambio? {lead}',
    'El equipo crece: {lead}',
  ],
  standaloneHooks: [
    'Hay una vacante',
    '[Únete|Únase] al equipo',
    '¿Con ganas de un cambio?',
    'Puede ser [tu|su] próximo trabajo',
  ],
  closings: {
    engage: [
      '¿Se [te|le] ocurre alguien?',
      '¿Encaja [contigo|con usted] o con alguien que [conoces|conoce]?',
    ],
    soft_sell: [
      'Si encaja [contigo|con usted], <me|nos> encantará saber de [ti|usted].',
      '¿[Te|Le] interesa? [Escríbe|Escríba]<me|nos>.',
    ],
    story: [
      'Este proyecto lo hacen las personas, y qué ganas de conocer a la próxima.',
      'Ya <tengo|tenemos> ganas de dar la bienvenida a alguien más.',
    ],
    teach: [
      '¿[Quieres|Quiere] saber más sobre el puesto? [Pregúnta|Pregúnte]<me|nos>.',
      'Cualquier pregunta sobre el puesto es bienvenida.',
    ],
  },
  ctas: {
    save: ['[Guárdalo|Guárdelo] si [te|le] interesa el puesto.'],
    share: ['[Compártelo|Compártalo] con alguien que esté buscando trabajo.'],
  },
  hashtags: ['empleo'],
};

export const product: IntentPatterns = {
  leadHooks: [
    'Por si no lo [sabías|sabía]: {lead}',
    'Por si se [te|le] pasó: {lead}',
    'Esto merece un vistazo: {lead}',
    'Para [tu|su] lista: {lead}',
    'Que no se [te|le] escape: {lead}',
    '[Toma|Tome] nota: {lead}',
    '¿[Buscabas|Buscaba] algo así? {lead}',
    'En primer plano: {lead}',
    '{lead}. Que corra la voz.',
    'Esto puede interesar[te|le]: {lead}',
    '[Mira|Mire] esto: {lead}',
    'Por si [te|le] interesa: {lead}',
    '~Lo <dejo|dejamos> por aquí: {lead}',
    'Para tener en cuenta: {lead}',
  ],
  standaloneHooks: [
    'En primer plano: {topic}',
    '{topic}: los detalles',
    'Esto puede interesar[te|le]',
    'Para [tu|su] lista',
    'Esto merece un vistazo',
    'Por si no lo [sabías|sabía]',
  ],
  closings: {
    engage: [
      '¿Qué [te|le] parece? [Cuénta|Cuénte]<me|nos> en los comentarios.',
      'Si [tienes|tiene] alguna pregunta, [te|le] <leo|leemos> abajo.',
    ],
    soft_sell: [
      '¿[Te|Le] interesa? <Estoy|Estamos> a un mensaje de distancia.',
      'Para cualquier consulta, [escríbe|escríba]<me|nos> sin compromiso.',
      '¿Alguna duda antes de decidir? [Escríbe|Escríba]<me|nos>.',
    ],
    story: [
      'Cualquier pregunta es bienvenida.',
      'Si [quieres|quiere] saber más, aquí <estoy|estamos>.',
    ],
    teach: [
      '¿No [sabes|sabe] si es para [ti|usted]? [Pregunta|Pregunte] abajo y [te|le] <respondo|respondemos> con sinceridad.',
      'Si [necesitas|necesita] más detalles para decidir, [pregúnta|pregúnte]<me|nos>.',
    ],
  },
  ctas: {
    save: [
      '[Guárdalo|Guárdelo] para cuando lo [necesites|necesite].',
      '[Guarda|Guarde] este post como recordatorio.',
      '[Guarda|Guarde] este post para tener los detalles a mano.',
    ],
    share: ['[Compártelo|Compártalo] con alguien que busque algo así.'],
  },
  hashtags: [],
};
