import type { CtaPatterns, IntentPatterns } from '../../../../domain/writing/patterns';

// Ideas that match no cue get these intents, so each pattern must suit good, bad and funny news.

const NEUTRAL_CTAS: CtaPatterns = {
  save: ['[Enregistre|Enregistrez] ce post pour le retrouver.'],
  share: [
    '[Envoie|Envoyez] ce post à quelqu’un à qui ça parlera.',
    '[N’hésite|N’hésitez] pas à partager ce post.',
  ],
};

const QUESTION_CLOSINGS = [
  'Une question ? [Pose|Posez]-la en commentaire.',
  'Si [tu as|vous avez] des questions, <je suis|nous sommes> là.',
];

const CONTACT_CLOSINGS = [
  'Pour en savoir plus, un message suffit.',
  'Une question ? [Écris|Écrivez]-<moi|nous>.',
];

export const anecdote: IntentPatterns = {
  leadHooks: [
    'Il faut <que je [te|vous] raconte|qu’on [te|vous] raconte> : {lead}',
    'Tranche de vie : {lead}',
    '<Je [te|vous] raconte|On [te|vous] raconte> : {lead}',
    'En bref : {lead}',
    '{lead}. <J’y pense|Nous y pensons> encore.',
    '{lead}. Il fallait <que j’|qu’on >en parle.',
    'Ça mérite d’être raconté. {lead}',
    'Petit retour en arrière : {lead}',
    'Ça s’est passé comme ça : {lead}',
    'Ce qui s’est passé : {lead}',
    'En quelques mots : {lead}',
    'Pour tout [te|vous] dire : {lead}',
    '[Tu as|Vous avez] une minute ? {lead}',
    'Voici l’histoire. {lead}',
  ],
  standaloneHooks: [
    '<Je [te|vous] raconte|On [te|vous] raconte>',
    'Tranche de vie',
    'Ce qui s’est passé',
    'Ça mérite d’être raconté',
  ],
  closings: {
    engage: [
      '<Je [te|vous] lis|On [te|vous] lit> en commentaire.',
      'Envie de réagir ? Les commentaires sont là pour ça.',
    ],
    soft_sell: CONTACT_CLOSINGS,
    story: [
      '<Je voulais|On voulait> partager ça avec [toi|vous].',
      'Voilà, [tu sais|vous savez] tout.',
    ],
    teach: QUESTION_CLOSINGS,
  },
  ctas: NEUTRAL_CTAS,
  hashtags: [],
};

export const update: IntentPatterns = {
  leadHooks: [
    'Par ici : {lead}',
    'De <mon|notre> côté : {lead}',
    'Entre nous : {lead}',
    'En quelques mots : {lead}',
    'En bref : {lead}',
    '<Je [te|vous] raconte|On [te|vous] raconte> : {lead}',
    'En résumé : {lead}',
    'Tranche de vie : {lead}',
    'Pour tout [te|vous] dire : {lead}',
    'Pour celles et ceux qui <me|nous> suivent : {lead}',
    'Ce qui se passe par ici : {lead}',
    '[Tu as|Vous avez] une minute ? {lead}',
    'Quoi de neuf ? {lead}',
    'Un petit mot : {lead}',
  ],
  standaloneHooks: [
    '{topic} : quelques nouvelles',
    'Quelques nouvelles d’ici',
    'En quelques mots',
    'Ce qui se passe par ici',
    '<Je [te|vous] raconte|On [te|vous] raconte>',
  ],
  closings: {
    engage: ['On en parle en commentaire ?', '<Je [te|vous] lis|On [te|vous] lit> en commentaire.'],
    soft_sell: CONTACT_CLOSINGS,
    story: [
      '<Je voulais|On voulait> partager ça avec [toi|vous].',
      'Voilà, [tu sais|vous savez] tout.',
    ],
    teach: QUESTION_CLOSINGS,
  },
  ctas: NEUTRAL_CTAS,
  hashtags: [],
};
