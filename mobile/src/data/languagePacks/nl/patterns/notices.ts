import type { IntentPatterns } from '../../../../domain/writing/patterns';

const NOTICE_HOOKS = [
  'Let op: {lead}',
  'Update: {lead}',
  'Belangrijk: {lead}',
  'Even dit: {lead}',
  'Een korte update: {lead}',
  'Even iets praktisch: {lead}',
  'Dan [ben je|bent u] op de hoogte: {lead}',
  'Een berichtje van <mij|ons>: {lead}',
  'Om rekening mee te houden: {lead}',
  'Lees dit even: {lead}',
  'Zo staat het ervoor: {lead}',
  'Om verrassingen te voorkomen: {lead}',
  'Even een seintje: {lead}',
  'Dit [moet je|moet u] even weten: {lead}',
];

const NOTICE_TITLES = [
  'Even iets praktisch',
  'Lees dit even',
  'Een belangrijke update',
  'Om rekening mee te houden',
];

export const notice: IntentPatterns = {
  leadHooks: NOTICE_HOOKS,
  standaloneHooks: NOTICE_TITLES,
  closings: {
    engage: ['Vragen? Stel ze gerust hieronder.', 'Is iets niet duidelijk? Laat het gerust weten.'],
    soft_sell: ['Vragen? Stuur gerust een berichtje.', 'Bedankt voor [je|uw] vertrouwen.'],
    story: ['Bedankt voor [je|uw] begrip.', 'Bedankt dat [je|u] er rekening mee houdt.'],
    teach: [
      'Zo [kom je|komt u] niet voor verrassingen te staan.',
      'Zo [weet je|weet u] waar [je|u] aan toe bent.',
    ],
  },
  ctas: {
    save: [
      'Bewaar deze post, dan [heb je|hebt u] de info bij de hand.',
      'Sla dit op als geheugensteuntje.',
    ],
    share: ['Deel dit met wie het ook moet weten.'],
  },
  hashtags: ['mededeling', 'goedomteweten', 'update', 'praktischeinfo'],
};

export const apology: IntentPatterns = {
  leadHooks: NOTICE_HOOKS,
  standaloneHooks: NOTICE_TITLES,
  closings: {
    engage: ['Vragen? Stel ze gerust hieronder.', 'Is iets niet duidelijk? Laat het gerust weten.'],
    soft_sell: [
      'Heeft dit gevolgen voor [jou|u]? Stuur dan even een berichtje.',
      'Bedankt voor [je|uw] geduld.',
    ],
    story: [
      '<Ik had|We hadden> liever ander nieuws gebracht.',
      'Bedankt voor [je|uw] geduld en begrip.',
    ],
    teach: [
      'Niet zeker wat dit voor [jou|u] betekent? Vraag het gerust.',
      'Bedankt voor [je|uw] begrip.',
    ],
  },
  ctas: {
    save: ['Bewaar deze post, dan [heb je|hebt u] de info bij de hand.'],
    share: ['Deel dit met wie het ook moet weten.'],
  },
  hashtags: ['update', 'mededeling', 'goedomteweten', 'terinfo'],
};

export const setback: IntentPatterns = {
  leadHooks: [
    'Korte update: {lead}',
    'Even eerlijk: {lead}',
    'Zonder filter: {lead}',
    'Ook dit hoort erbij: {lead}',
    'Anders dan gepland: {lead}',
    'Het zit niet altijd mee: {lead}',
    'Zoals het is: {lead}',
    'Even bijpraten: {lead}',
    'Zo staat het ervoor: {lead}',
    'Intussen hier: {lead}',
    'Dit speelt er: {lead}',
    'Zonder omwegen: {lead}',
    'Open kaart: {lead}',
    'Niet alles gaat vanzelf: {lead}',
  ],
  standaloneHooks: [
    'Even eerlijk',
    'Het zit niet altijd mee',
    'Vandaag zonder filter',
    'Niet alles gaat vanzelf',
  ],
  closings: {
    engage: ['Ook weleens zoiets meegemaakt?', 'Herkenbaar? <Ik hoor|We horen> het graag.'],
    soft_sell: [
      '[Je|Uw] steun betekent veel, op goede en op mindere dagen.',
      'Fijn dat [je|u] er ook op mindere dagen bij bent.',
    ],
    story: ['Het loopt niet altijd zoals gepland.', 'Sommige dingen heeft niemand in de hand.'],
    teach: [
      'Herkenbaar? Dan [ben je|bent u] dus niet de enige.',
      'Ervaring hiermee? Tips zijn welkom.',
    ],
  },
  ctas: {
    save: ['Bewaar deze post als [je|u] wilt.'],
    share: ['Deel dit bericht gerust.'],
  },
  hashtags: ['update', 'tegenslag', 'hoorterbij', 'eerlijkverhaal'],
};

const SOMBER_CLOSINGS = ['Dank aan iedereen die meeleeft.', 'Alle steun betekent veel.'];

/** Every post type gets the same restrained closing: nothing is sold, taught or asked. */
export const somber: IntentPatterns = {
  leadHooks: [
    'Een bericht van <mij|ons>: {lead}',
    'Een persoonlijk bericht: {lead}',
    'Dit <wil ik|willen we> laten weten: {lead}',
    'Een paar woorden: {lead}',
    'Een ander bericht dan anders: {lead}',
    'Uit het hart: {lead}',
    'Iets persoonlijks: {lead}',
    'Dit raakt <me|ons>: {lead}',
    '{lead}',
    'Een moeilijk bericht: {lead}',
    'Hier <sta ik|staan we> bij stil: {lead}',
    'Dit houdt <me|ons> bezig: {lead}',
    'Geen gewone post vandaag: {lead}',
    'Niet makkelijk om te schrijven: {lead}',
  ],
  standaloneHooks: [
    'Een persoonlijk bericht',
    'Een ander bericht dan anders',
    'Een paar woorden',
    'Geen gewone post vandaag',
  ],
  closings: {
    engage: SOMBER_CLOSINGS,
    soft_sell: SOMBER_CLOSINGS,
    story: SOMBER_CLOSINGS,
    teach: SOMBER_CLOSINGS,
  },
  ctas: {
    save: ['Wie wil, kan dit bericht bewaren.'],
    share: ['Wie wil, mag dit bericht delen.'],
  },
  hashtags: ['persoonlijk', 'persoonlijkbericht', 'uithethart', 'evenstilstaan'],
};
