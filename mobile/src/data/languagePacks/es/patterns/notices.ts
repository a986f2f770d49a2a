import type { IntentPatterns } from '../../../../domain/writing/patterns';

const NOTICE_HOOKS = [
  'Aviso: {lead}',
  'Importante: {lead}',
  'Un aviso rápido: {lead}',
  'Antes de nada, un aviso: {lead}',
  '[Te|Le] <cuento|contamos>: {lead}',
  'Aviso importante: {lead}',
  'Por si [te|le] afecta: {lead}',
  'Para que [estés|esté] al tanto: {lead}',
  'Un aviso: {lead}',
  'Información importante: {lead}',
  '<Quería|Queríamos> avisar[te|le]: {lead}',
  '<Prefiero|Preferimos> avisar: {lead}',
  'Para que lo [sepas|sepa]: {lead}',
  '[Te|Le] <pongo|ponemos> al día: {lead}',
];

const NOTICE_TITLES = [
  'Un aviso importante',
  'Un momento, por favor',
  'Información importante',
  'Para que [estés|esté] al tanto',
];

const NOTICE_SAVE_CTAS = [
  '[Guarda|Guarde] este post para tener la información a mano.',
  '[Guarda|Guarde] este aviso por si lo [necesitas|necesita].',
];

const NOTICE_SHARE_CTAS = [
  '[Compártelo|Compártalo] con quien necesite saberlo.',
  '[Compártelo|Compártalo] para que llegue a más gente.',
];

const NOTICE_HASHTAGS = ['aviso', 'informacion', 'comunicado', 'avisoimportante'];

const SOMBER_CLOSINGS = ['Gracias por acompañar<me|nos>.', 'Gracias por estar ahí.'];

export const notice: IntentPatterns = {
  leadHooks: NOTICE_HOOKS,
  standaloneHooks: NOTICE_TITLES,
  closings: {
    engage: [
      '¿Alguna duda? [Déjala|Déjela] en los comentarios y [te|le] <respondo|respondemos>.',
      'Si algo no queda claro, [pregunta|pregunte] en los comentarios.',
    ],
    soft_sell: [
      'Para cualquier duda, [escríbe|escríba]<me|nos>.',
      'Gracias, como siempre, por la confianza.',
    ],
    story: [
      '<Quería|Queríamos> contár[te|se]lo de primera mano.',
      'Gracias por la comprensión y por seguir ahí.',
    ],
    teach: [
      '[Tenlo|Téngalo] en cuenta al organizar[te|se].',
      'Si [tienes|tiene] alguna duda, [pregúnta|pregúnte]<me|nos>.',
    ],
  },
  ctas: {
    save: NOTICE_SAVE_CTAS,
    share: NOTICE_SHARE_CTAS,
  },
  hashtags: NOTICE_HASHTAGS,
};

export const apology: IntentPatterns = {
  leadHooks: NOTICE_HOOKS,
  standaloneHooks: NOTICE_TITLES,
  closings: {
    engage: [
      'Si [tienes|tiene] alguna duda, [déjala|déjela] en los comentarios y [te|le] <respondo|respondemos>.',
      'Si algo no queda claro, [pregunta|pregunte] con confianza.',
    ],
    soft_sell: [
      'Si esto [te|le] afecta, [escríbe|escríba]<me|nos>, por favor.',
      'Gracias por la paciencia.',
    ],
    story: ['Gracias por entenderlo.', 'Gracias por la paciencia y la comprensión.'],
    teach: [
      'Si no [sabes|sabe] si esto [te|le] afecta, [pregúnta|pregúnte]<me|nos>.',
      'Gracias por la comprensión.',
    ],
  },
  ctas: {
    save: NOTICE_SAVE_CTAS,
    share: NOTICE_SHARE_CTAS,
  },
  hashtags: NOTICE_HASHTAGS,
};

export const setback: IntentPatterns = {
  leadHooks: [
    'Con sinceridad: {lead}',
    'Un momento de sinceridad: {lead}',
    'Hablando claro: {lead}',
    'Hoy, sin filtros: {lead}',
    '[Te|Le] <cuento|contamos>: {lead}',
    'La verdad: {lead}',
    'Con toda franqueza: {lead}',
    'Esto también pasa: {lead}',
    'Toca contarlo: {lead}',
    'Las cosas como son: {lead}',
    'Así están las cosas: {lead}',
    'La vida real: {lead}',
    'Sin adornos: {lead}',
    'La otra cara: {lead}',
  ],
  standaloneHooks: [
    'Un momento de sinceridad',
    'Lo que no suele contarse',
    'Hoy, sin filtros',
    'Esto también pasa',
  ],
  closings: {
    engage: [
      '¿[Te|Le] ha pasado algo parecido?',
      'Si [te|le] resulta familiar, <me|nos> gustaría leer [tu|su] experiencia.',
    ],
    soft_sell: [
      '[Tu|Su] apoyo significa mucho, en los días buenos y en los difíciles.',
      'Gracias por estar también en estos momentos.',
    ],
    story: ['Gracias por estar ahí.', 'No siempre sale todo como se espera.'],
    teach: [
      'Si también [te|le] ha pasado, no [eres|es] la única persona.',
      'Lo <cuento|contamos> por si a alguien le sirve.',
    ],
  },
  ctas: {
    save: ['Si [quieres|quiere], [guarda|guarde] este post.'],
    share: ['[Compártelo|Compártalo] con quien [quieras|quiera].'],
  },
  hashtags: ['vidareal', 'diaadia', 'sinfiltros', 'cosasquepasan'],
};

/** Every post type gets the same restrained closing: nothing is sold, taught or asked. */
export const somber: IntentPatterns = {
  leadHooks: [
    'Unas palabras: {lead}',
    'Una nota personal: {lead}',
    '<Quería|Queríamos> que lo [supieras|supiera]: {lead}',
    'Algo que <necesito|necesitamos> decir: {lead}',
    'Hoy, solo unas líneas: {lead}',
    'No es fácil decirlo: {lead}',
    'Hoy, un mensaje distinto: {lead}',
    'De corazón: {lead}',
    'A <mi|nuestra> comunidad: {lead}',
    'De <mi|nuestra> parte: {lead}',
    'Cuesta escribir esto: {lead}',
    'Hoy <hago|hacemos> una pausa: {lead}',
    'A quienes <me|nos> acompañan: {lead}',
    'Si [tienes|tiene] un momento: {lead}',
  ],
  standaloneHooks: [
    'Unas palabras',
    'Una nota personal',
    'Hoy, un mensaje distinto',
    'A <mi|nuestra> comunidad',
  ],
  closings: {
    engage: SOMBER_CLOSINGS,
    soft_sell: SOMBER_CLOSINGS,
    story: SOMBER_CLOSINGS,
    teach: SOMBER_CLOSINGS,
  },
  ctas: {
    save: ['Si [quieres|quiere], [guarda|guarde] este mensaje.'],
    share: ['[Puedes|Puede] compartirlo con quien deba saberlo.'],
  },
  hashtags: ['momentosdificiles', 'decorazon', 'unaspalabras', 'apoyo'],
};
