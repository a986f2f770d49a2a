import type { IntentPatterns } from '../../../../domain/writing/patterns';

const NOTICE_HOOKS = [
  'À noter : {lead}',
  'Important : {lead}',
  'Info pratique : {lead}',
  'Information importante : {lead}',
  'À savoir : {lead}',
  'Un point important : {lead}',
  'Pour information : {lead}',
  'Cela peut [te|vous] concerner : {lead}',
  '<Je tiens|Nous tenons> à [te|vous] prévenir : {lead}',
  'Un mot pour [te|vous] prévenir : {lead}',
  'En toute transparence : {lead}',
  '<Je [te|vous] tiens|Nous [te|vous] tenons> au courant : {lead}',
  'L’info à retenir : {lead}',
  '<Je préfère|Nous préférons> [te|vous] le dire : {lead}',
];

const NOTICE_TITLES = [
  'Une information importante',
  'Merci de lire ces quelques lignes',
  'Cela peut [te|vous] concerner',
  'L’info à retenir',
];

const NOTICE_SAVE_CTAS = [
  '[Enregistre|Enregistrez] ce post pour garder l’info sous la main.',
  '[Enregistre|Enregistrez] ce post pour retrouver l’info.',
];

const NOTICE_SHARE_CTAS = [
  'Merci de partager l’info avec les personnes concernées.',
  '[Partage|Partagez] ce post pour que l’info circule.',
];

const SOMBER_CLOSINGS = ['Merci d’être là.', '[Ta|Votre] bienveillance compte beaucoup.'];

export const notice: IntentPatterns = {
  leadHooks: NOTICE_HOOKS,
  standaloneHooks: NOTICE_TITLES,
  closings: {
    engage: [
      'Une question ? <Je réponds|Nous répondons> en commentaire.',
      'Merci de [ta|votre] compréhension.',
    ],
    soft_sell: [
      'Pour toute question, [écris|écrivez]-<moi|nous> en message privé.',
      'Merci pour [ta|votre] confiance.',
    ],
    story: [
      'Merci de [ta|votre] compréhension.',
      '<Je préférais|Nous préférions> [te|vous] prévenir.',
    ],
    teach: [
      'Une question ? Un message suffit.',
      'Pour toute question, [écris|écrivez]-<moi|nous>.',
    ],
  },
  ctas: {
    save: NOTICE_SAVE_CTAS,
    share: NOTICE_SHARE_CTAS,
  },
  hashtags: ['information', 'infopratique', 'asavoir', 'actualite'],
};

export const apology: IntentPatterns = {
  leadHooks: NOTICE_HOOKS,
  standaloneHooks: NOTICE_TITLES,
  closings: {
    engage: [
      'Une question ? <Je réponds|Nous répondons> en commentaire.',
      'Merci de [ta|votre] compréhension.',
    ],
    soft_sell: [
      'Si cela [te|vous] concerne, [écris|écrivez]-<moi|nous> en message privé.',
      'Merci pour [ta|votre] patience.',
    ],
    story: ['Merci pour [ta|votre] compréhension.', 'Merci d’avance pour [ta|votre] patience.'],
    teach: [
      'Pour savoir si cela [te|vous] concerne, un message suffit.',
      'Merci de [ta|votre] compréhension.',
    ],
  },
  ctas: {
    save: NOTICE_SAVE_CTAS,
    share: NOTICE_SHARE_CTAS,
  },
  hashtags: ['imprevu', 'infopratique', 'actualite', 'information'],
};

export const setback: IntentPatterns = {
  leadHooks: [
    'Sans filtre : {lead}',
    'En toute franchise : {lead}',
    'Honnêtement : {lead}',
    'À cœur ouvert : {lead}',
    'Entre nous : {lead}',
    'La réalité, c’est aussi ça : {lead}',
    'Sans enjoliver : {lead}',
    'Côté coulisses : {lead}',
    'Ce qu’on montre moins : {lead}',
    'Parlons vrai : {lead}',
    'Sans détour : {lead}',
    'L’envers du décor : {lead}',
    'Pas facile à écrire : {lead}',
    'Pour être honnête : {lead}',
  ],
  standaloneHooks: [
    'Sans filtre aujourd’hui',
    'À cœur ouvert',
    'Ce qu’on montre moins',
    'Parlons vrai',
  ],
  closings: {
    engage: [
      'Ça [t’|vous ]est déjà arrivé ?',
      'Qu’est-ce qui [t’|vous ]aide dans ces moments-là ?',
    ],
    soft_sell: [
      '[Ton|Votre] soutien compte, dans les bons jours comme dans les autres.',
      'Merci d’être là, même quand tout n’est pas rose.',
    ],
    story: [
      'Pas simple, mais <j’avance|on avance>.',
      'Merci d’être là, dans les bons jours comme dans les autres.',
    ],
    teach: ['Ça [t’|vous ]est déjà arrivé ?', 'Si ça peut servir à quelqu’un, autant en parler.'],
  },
  ctas: {
    save: ['[Enregistre|Enregistrez] ce post s’il [te|vous] parle.'],
    share: ['[Partage|Partagez] ce post si le cœur [t’|vous ]en dit.'],
  },
  hashtags: ['sansfiltre', 'vraievie', 'hautsetbas', 'enversdudecor'],
};

export const somber: IntentPatterns = {
  leadHooks: [
    'Quelques mots : {lead}',
    'Un mot personnel : {lead}',
    '<Je tenais|Nous tenions> à [te|vous] le dire : {lead}',
    'Avec émotion : {lead}',
    'À cœur ouvert : {lead}',
    'Un post différent aujourd’hui : {lead}',
    'À <ma|notre> communauté : {lead}',
    'Un message important : {lead}',
    'À vous qui <me|nous> suivez : {lead}',
    'Des mots difficiles à écrire : {lead}',
    'En toute sincérité : {lead}',
    'Un moment à part : {lead}',
    'Si [tu as|vous avez] un instant : {lead}',
    'Un message plus personnel : {lead}',
  ],
  standaloneHooks: [
    'Quelques mots aujourd’hui',
    'Un message plus personnel',
    'À <ma|notre> communauté',
    'À cœur ouvert',
  ],
  closings: {
    engage: SOMBER_CLOSINGS,
    soft_sell: SOMBER_CLOSINGS,
    story: SOMBER_CLOSINGS,
    teach: SOMBER_CLOSINGS,
  },
  ctas: {
    save: ['[Tu peux|Vous pouvez] enregistrer ce message si [tu le souhaites|vous le souhaitez].'],
    share: ['[Tu peux|Vous pouvez] partager ce message si [tu le souhaites|vous le souhaitez].'],
  },
  hashtags: ['momentdifficile', 'pensees', 'emotion', 'soutien'],
};
