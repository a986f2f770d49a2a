import type { IntentPatterns } from '../../../../domain/writing/patterns';

export const showcase: IntentPatterns = {
  leadHooks: [
    '[Mira|Mire] esto: {lead}',
    'Con mucho orgullo: {lead}',
    'Aquí está: {lead}',
    'El resultado: {lead}',
    '{lead}. Valió la pena.',
    '<Tenía|Teníamos> que mostrarlo: {lead}',
    '~Hoy toca presumir: {lead}',
    'Para ver de cerca: {lead}',
    'Para mirar dos veces: {lead}',
    'En primer plano: {lead}',
    '{lead}. Da gusto verlo.',
    '{lead}. Qué satisfacción.',
    'Esto merecía un post: {lead}',
    '~{lead}. Todavía <sonrío|sonreímos>.',
  ],
  standaloneHooks: [
    '{topic}: el resultado',
    'En primer plano: {topic}',
    'Con mucho orgullo',
    '[Mira|Mire] este resultado',
    'Esto merecía un post',
    '<Tenía|Teníamos> que mostrarlo',
  ],
  closings: {
    engage: [
      '¿Qué [te|le] parece el resultado?',
      '¿Qué detalle [te|le] gusta más? [Cuénta|Cuénte]<me|nos> abajo.',
    ],
    soft_sell: [
      '¿[Tienes|Tiene] algo parecido en mente? [Escríbe|Escríba]<me|nos>.',
      'Si esto [te|le] da ideas, <me|nos> encantará escucharlas.',
    ],
    story: [
      'Ver cómo todo toma forma nunca cansa.',
      'Resultados así <me|nos> recuerdan por qué <hago|hacemos> esto.',
    ],
    teach: [
      '¿[Quieres|Quiere] saber qué hay detrás? [Pregunta|Pregunte] abajo y [te|se] lo <cuento|contamos>.',
      'Si [te|le] da curiosidad el proceso, [pregúnta|pregúnte]<me|nos>.',
    ],
  },
  ctas: {
    save: [
      '[Guárdalo|Guárdelo] como inspiración.',
      '[Guárdalo|Guárdelo] para cuando [necesites|necesite] ideas.',
    ],
    share: ['[Compártelo|Compártalo] con alguien a quien le vaya a encantar.'],
  },
  hashtags: [],
};

export const milestone: IntentPatterns = {
  leadHooks: [
    'Ya es oficial: {lead}',
    'Hoy toca celebrar: {lead}',
    'Qué orgullo: {lead}',
    'Un paso más: {lead}',
    'Buenas noticias: {lead}',
    'Qué alegría: {lead}',
    'Para el recuerdo: {lead}',
    'Esto significa mucho: {lead}',
    'Hay motivo para brindar: {lead}',
    '{lead}. Qué emoción.',
    '{lead}. Qué felicidad.',
    'Esto había que contarlo: {lead}',
    '{lead}. Esto hay que celebrarlo.',
    'Una gran noticia: {lead}',
  ],
  standaloneHooks: [
    'Hoy toca celebrar',
    'Esto significa mucho',
    'Un momento de orgullo',
    'Un día para el recuerdo',
  ],
  closings: {
    engage: [
      '¿Lo celebramos en los comentarios?',
      '¿Qué logro [estás|está] celebrando [tú|usted]?',
    ],
    soft_sell: [
      '¿[Acabas|Acaba] de llegar? Es un buen momento para conocer lo que <hago|hacemos>.',
      'Queda mucho por delante, y <me|nos> encantaría que [fueras|fuera] parte.',
    ],
    story: [
      'Noticias así da gusto contarlas.',
      'Momentos así hacen que todo el esfuerzo valga la pena.',
    ],
    teach: [
      'Si [tienes|tiene] un proyecto entre manos, [sigue|siga] adelante: los pasos pequeños suman.',
      'Los grandes momentos se construyen con muchos días normales.',
    ],
  },
  ctas: {
    save: ['[Guárdalo|Guárdelo] para cuando [necesites|necesite] una buena noticia.'],
    share: [
      '[Compártelo|Compártalo] y [únete|únase] a la celebración.',
      '[Compártelo|Compártalo] con alguien que se vaya a alegrar.',
    ],
  },
  hashtags: ['logros'],
};

export const thanks: IntentPatterns = {
  leadHooks: [
    'De corazón: {lead}',
    'Hay que decirlo: {lead}',
    'Un momento para agradecer: {lead}',
    'Solo <quiero|queremos> decir esto: {lead}',
    'Antes que nada: {lead}',
    'Nunca está de más decirlo: {lead}',
    'Con mucha gratitud: {lead}',
    'Con todo el cariño: {lead}',
    'Esto merecía un post: {lead}',
    '{lead}. De verdad.',
    '{lead}. Significa mucho.',
    '{lead}. Lo <digo|decimos> en serio.',
    'En pocas palabras: {lead}',
    'Hoy, solo esto: {lead}',
  ],
  standaloneHooks: [
    'Mil gracias',
    'Con mucha gratitud',
    'Un momento para agradecer',
    'Esto merecía un post',
  ],
  closings: {
    engage: [
      'Los comentarios están abiertos para repartir cariño.',
      '¿A quién le [darías|daría] las gracias hoy?',
    ],
    soft_sell: [
      'Un apoyo así es lo que <me|nos> permite seguir haciendo lo que <me|nos> gusta.',
      'Queda mucho por delante, y <me|nos> encantaría que [fueras|fuera] parte.',
    ],
    story: [
      'Son las personas las que hacen que todo esto valga la pena.',
      'Lo <valoro|valoramos> más de lo que cabe en un post.',
    ],
    teach: ['Un poco de apoyo llega muy lejos.', 'A veces, estar ahí lo cambia todo.'],
  },
  ctas: {
    save: ['[Guárdalo|Guárdelo] para cuando [necesites|necesite] un poco de ánimo.'],
    share: ['[Compártelo|Compártalo] para que el cariño llegue más lejos.'],
  },
  hashtags: ['gracias'],
};

export const introduction: IntentPatterns = {
  leadHooks: [
    'Hora de las presentaciones: {lead}',
    'Primero, las presentaciones: {lead}',
    'Presentación oficial: {lead}',
    'En primer plano: {lead}',
    'Qué alegría: {lead}',
    'Con mucho gusto: {lead}',
    'Con mucho cariño: {lead}',
    'Por si no lo [sabías|sabía]: {lead}',
    'La estrella del día: {lead}',
    'Sin más preámbulos: {lead}',
    '~Redoble de tambores: {lead}',
    'Protagonista de hoy: {lead}',
    'Qué ganas de contar esto: {lead}',
    '{lead}. Qué suerte <tengo|tenemos>.',
  ],
  standaloneHooks: [
    'Hora de las presentaciones',
    'Presentación oficial',
    'La estrella del día',
    'Hoy toca presentar a alguien',
  ],
  closings: {
    engage: [
      '[Deja|Deje] un saludo en los comentarios.',
      'Que se note el cariño en los comentarios.',
    ],
    soft_sell: ['Ojalá pronto sea en persona.', 'Seguro que habrá buena sintonía.'],
    story: [
      '<Tenía|Teníamos> muchas ganas de hacer esta presentación.',
      'Estos son los posts que más gusto da escribir.',
    ],
    teach: [
      '¿Hay algo que [quieras|quiera] saber? [Pregunta|Pregunte] con confianza.',
      'Las preguntas son bienvenidas.',
    ],
  },
  ctas: {
    save: ['[Guárdalo|Guárdelo] para recordar el nombre.'],
    share: ['[Compártelo|Compártalo] para que la presentación llegue a más gente.'],
  },
  hashtags: [],
};

export const wishes: IntentPatterns = {
  leadHooks: [
    'De <mi|nuestra> parte: {lead}',
    'Solo <paso|pasamos> a decir: {lead}',
    'Lo primero es lo primero: {lead}',
    'Antes de que [sigas|siga]: {lead}',
    '[Estés|Esté] donde [estés|esté]: {lead}',
    'Por si nadie [te|se] lo ha dicho: {lead}',
    'Un mensaje para [ti|usted]: {lead}',
    'A toda la comunidad: {lead}',
    'Con cariño: {lead}',
    'De corazón: {lead}',
    'En pocas palabras: {lead}',
    'Hoy, solo esto: {lead}',
    '{lead}. A disfrutar.',
    '{lead}. Un abrazo.',
  ],
  standaloneHooks: [
    'De <mi|nuestra> parte, con cariño',
    'Un mensaje para [ti|usted]',
    'Con los mejores deseos',
    'Solo <paso|pasamos> a saludar',
  ],
  closings: {
    engage: [
      '¿Qué planes [tienes|tiene]? [Cuénta|Cuénte]<me|nos> abajo.',
      '¿Qué [te|le] hace más ilusión estos días?',
    ],
    soft_sell: [
      'Gracias por la confianza. Ojalá nos veamos pronto.',
      '[Date|Dese] un gusto, que [te|se] lo [mereces|merece].',
    ],
    story: [
      'Sea cual sea [tu|su] plan, ojalá lo [disfrutes|disfrute] mucho.',
      'Qué alegría que [estés|esté] aquí.',
    ],
    teach: [
      'Un pequeño recordatorio para bajar el ritmo y disfrutar.',
      'Si [puedes|puede], [tómate|tómese] unos minutos para [ti|usted].',
    ],
  },
  ctas: {
    save: ['[Guárdalo|Guárdelo] para cuando [necesites|necesite] una sonrisa.'],
    share: ['[Compártelo|Compártalo] con esa persona en la que [estás|está] pensando.'],
  },
  hashtags: [],
};

export const behindTheScenes: IntentPatterns = {
  leadHooks: [
    'Detrás de cámaras: {lead}',
    'Lo que no se suele ver: {lead}',
    'Un vistazo al proceso: {lead}',
    'Mientras tanto, por aquí: {lead}',
    'En plena tarea: {lead}',
    'Desde este lado: {lead}',
    'Por dentro: {lead}',
    'Manos a la obra: {lead}',
    'Paso a paso: {lead}',
    'Un pedacito de <mi|nuestro> día: {lead}',
    '{lead}. Todo es parte del proceso.',
    '{lead}. Cosas del oficio.',
    '~{lead}. Así es <mi|nuestro> mundo.',
    '¿En qué <ando|andamos>? {lead}',
  ],
  standaloneHooks: [
    'Detrás de cámaras: {topic}',
    'Detrás de cámaras',
    'Lo que no se suele ver',
    'Un vistazo al proceso',
    'Así es el trabajo de verdad',
  ],
  closings: {
    engage: [
      '¿Qué parte del proceso [te|le] gustaría ver la próxima vez?',
      '¿[Quieres|Quiere] ver más de este lado? [Cuénta|Cuénte]<me|nos> abajo.',
    ],
    soft_sell: [
      '[Escríbe|Escríba]<me|nos> si [quieres|quiere] saber más.',
      'Si [te|le] gusta ver el proceso, [quédate|quédese] para ver el resultado.',
    ],
    story: ['Poco a poco, todo va tomando forma.', 'Esta parte del trabajo también merece verse.'],
    teach: [
      '¿[Te|Le] da curiosidad algún paso? [Pregunta|Pregunte] abajo y [te|se] lo <explico|explicamos>.',
      'Siempre hay más trabajo del que deja ver el resultado.',
    ],
  },
  ctas: {
    save: ['[Guárdalo|Guárdelo] si [te|le] gusta ver cómo se hacen las cosas.'],
    share: ['[Compártelo|Compártalo] con alguien a quien le guste ver cómo se hacen las cosas.'],
  },
  hashtags: ['detrasdecamaras'],
};
