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

const SOMBER_CLOSINGS = [
  'Merci d’avoir pris le temps de lire ces mots.',
  '[Ta|Votre] bienveillance compte beaucoup.',
];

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
      '<Je tenais|Nous tenions> à [te|vous] l’annoncer directement.',
      'Merci pour [ta|votre] compréhension et [ta|votre] fidélité.',
    ],
    teach: [
      '[Pense|Pensez] à en tenir compte pour [t’|vous ]organiser.',
      'Mieux vaut le noter maintenant pour éviter les surprises.',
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
    story: [
      '<J’aurais|Nous aurions> préféré annoncer autre chose. Merci pour [ta|votre] patience.',
      '[Ta|Votre] compréhension compte beaucoup.',
    ],
    teach: [
      'Pour savoir si cela [te|vous] concerne, un message suffit.',
      'Merci de [ta|votre] compréhension.',
    ],
  },
  ctas: {
    save: NOTICE_SAVE_CTAS,
    share: NOTICE_SHARE_CTAS,
  },
  hashtags: ['information', 'infopratique', 'imprevu', 'actualite'],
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
    'Autant le dire : {lead}',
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
      '<Je préfère|Nous préférons> montrer la réalité, pas seulement les bons côtés.',
      'Tout ne se passe pas toujours comme on le voudrait.',
    ],
    teach: [
      'Ça arrive à plus de monde qu’on ne le croit.',
      'Un fil d’actualité ne raconte jamais toute l’histoire.',
    ],
  },
  ctas: {
    save: ['[Enregistre|Enregistrez] ce post s’il [te|vous] parle.'],
    share: ['[Partage|Partagez] ce post s’il peut aider quelqu’un.'],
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
    save: ['[Enregistre|Enregistrez] ces mots si [tu souhaites|vous souhaitez] les garder.'],
    share: ['Merci de partager ce message avec les personnes qui voudraient le lire.'],
  },
  hashtags: ['quelquesmots', 'soutien', 'ensemble', 'pensees'],
};
