import type { IntentPatterns } from '../../../../domain/writing/patterns';

// Bad news that no cue recognises gets these intents, so no line assumes a mood.
const NEUTRAL_HOOKS = [
  '[Te|Le] <cuento|contamos>: {lead}',
  '<Quería|Queríamos> compartir esto: {lead}',
  '<Paso|Pasamos> a contar[te|le] algo: {lead}',
  'Hoy [te|le] <comparto|compartimos> esto: {lead}',
  '<Quería|Queríamos> contár[te|se]lo: {lead}',
  'Lo <cuento|contamos> por aquí: {lead}',
  'Por si no lo [sabías|sabía]: {lead}',
  '{lead}. <Quería|Queríamos> compartirlo.',
  'Si [tienes|tiene] un momento: {lead}',
  '<Tenía|Teníamos> que contarlo: {lead}',
  'Para quienes <me|nos> leen: {lead}',
  'Algo que <quería|queríamos> decir: {lead}',
];

export const update: IntentPatterns = {
  leadHooks: [...NEUTRAL_HOOKS, 'Esto es lo de hoy: {lead}', 'Lo último por aquí: {lead}'],
  standaloneHooks: [
    '{topic}: [te|le] <cuento|contamos>',
    '<Quería|Queríamos> contar[te|le] algo',
    'Hoy <quiero|queremos> compartir esto',
    'Lo último por aquí',
    '¿[Tienes|Tiene] un minuto?',
  ],
  closings: {
    engage: [
      '[Te|Le] <leo|leemos> en los comentarios.',
      'Si [quieres|quiere] decir algo, [te|le] <leo|leemos> abajo.',
    ],
    soft_sell: [
      'Para cualquier duda, [escríbe|escríba]<me|nos>.',
      'Si [quieres|quiere] saber más, [escríbe|escríba]<me|nos>.',
    ],
    story: ['Gracias por leer<me|nos>.', 'Gracias por estar ahí.'],
    teach: [
      'Si [tienes|tiene] alguna pregunta, [te|le] <leo|leemos>.',
      'Si [quieres|quiere] más detalles, solo [tienes|tiene] que preguntar.',
    ],
  },
  ctas: {
    save: ['[Guárdalo|Guárdelo] si [quieres|quiere] volver a verlo.'],
    share: [
      '[Compártelo|Compártalo] con alguien a quien le pueda interesar.',
      '[Compártelo|Compártalo] con quien [quieras|quiera].',
    ],
  },
  hashtags: [],
};

export const anecdote: IntentPatterns = {
  leadHooks: [...NEUTRAL_HOOKS, 'Pasó esto: {lead}', 'Así fue: {lead}'],
  standaloneHooks: [
    '{topic}: [te|le] <cuento|contamos>',
    '<Quería|Queríamos> contar[te|le] algo',
    '[Te|Le] <cuento|contamos> lo que pasó',
    '<Sigo|Seguimos> pensando en esto',
    '<Tenía|Teníamos> que contarlo',
  ],
  closings: {
    ...update.closings,
    engage: ['¿[Te|Le] ha pasado algo parecido?', '[Te|Le] <leo|leemos> en los comentarios.'],
  },
  ctas: {
    save: ['[Guárdalo|Guárdelo] si [quieres|quiere] volver a leerlo.'],
    share: [
      '[Compártelo|Compártalo] con alguien que lo vaya a entender.',
      '[Compártelo|Compártalo] con quien [quieras|quiera].',
    ],
  },
  hashtags: [],
};
