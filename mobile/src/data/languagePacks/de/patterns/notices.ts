import type { CtaPatterns, IntentPatterns } from '../../../../domain/writing/patterns';
import { SAVE_POST, SHARE_POST } from './ctaOpenings';

const NOTICE_HOOKS = [
  'Bitte beachten: {lead}',
  'Kurze Info: {lead}',
  'Wichtig: {lead}',
  'Hinweis: {lead}',
  'Gut zu wissen: {lead}',
  'Damit es niemanden überrascht: {lead}',
  'Wichtiger Hinweis: {lead}',
  'In eigener Sache: {lead}',
  'Aktuelle Info: {lead}',
  'Damit alle Bescheid wissen: {lead}',
  'Kurzes Update: {lead}',
  'Bitte kurz lesen: {lead}',
  'Wichtig zu wissen: {lead}',
  'Aktueller Stand: {lead}',
];

const NOTICE_TITLES = [
  'Ein Hinweis in eigener Sache',
  'Bitte kurz lesen',
  'Eine wichtige Info',
  'Damit alle Bescheid wissen',
];

const NOTICE_QUESTION_PROMPTS = [
  'Fragen dazu <beantworte ich|beantworten wir> gern in den Kommentaren.',
  'Bei Fragen [melde dich|melden Sie sich|meldet euch] gern.',
];

const NOTICE_CTAS: CtaPatterns = {
  save: [
    `${SAVE_POST}, dann [hast du|haben Sie|habt ihr] die Info parat.`,
    `${SAVE_POST} zum Nachlesen.`,
  ],
  share: [
    `${SHARE_POST} gern mit allen, die das wissen sollten.`,
    'Gern teilen, damit es alle erfahren.',
  ],
};

export const notice: IntentPatterns = {
  leadHooks: NOTICE_HOOKS,
  standaloneHooks: NOTICE_TITLES,
  closings: {
    engage: NOTICE_QUESTION_PROMPTS,
    soft_sell: [
      'Bei Fragen [schreib|schreiben Sie|schreibt] <mir|uns> einfach.',
      'Danke für [deine|Ihre|eure] Treue.',
    ],
    story: ['Bei Fragen gern melden.', 'Danke für [dein|Ihr|euer] Verständnis.'],
    teach: [
      'Bitte [denk|denken Sie|denkt] bei der Planung daran.',
      'Vielen Dank für [dein|Ihr|euer] Verständnis.',
    ],
  },
  ctas: NOTICE_CTAS,
  hashtags: ['info', 'hinweis', 'aktuelles', 'gutzuwissen'],
};

export const apology: IntentPatterns = {
  leadHooks: NOTICE_HOOKS,
  standaloneHooks: NOTICE_TITLES,
  closings: {
    engage: NOTICE_QUESTION_PROMPTS,
    soft_sell: [
      'Falls [dich|Sie|euch] das betrifft, [schreib|schreiben Sie|schreibt] <mir|uns> gern.',
      'Danke für [deine|Ihre|eure] Geduld.',
    ],
    story: ['Das war anders geplant.', 'Danke für [dein|Ihr|euer] Verständnis.'],
    teach: [
      'Unsicher, ob [dich|Sie|euch] das betrifft? [Frag|Fragen Sie|Fragt] gern nach.',
      'Vielen Dank für [dein|Ihr|euer] Verständnis.',
    ],
  },
  ctas: NOTICE_CTAS,
  hashtags: ['info', 'hinweis', 'ineigenersache', 'aktuelles'],
};

export const setback: IntentPatterns = {
  leadHooks: [
    'Ganz ehrlich: {lead}',
    'Ein ehrlicher Moment: {lead}',
    'Kurzes Update: {lead}',
    'Heute ohne Filter: {lead}',
    'Aus <meinem|unserem> Alltag: {lead}',
    'Offen gesagt: {lead}',
    'Auch das gehört dazu: {lead}',
    'Kein Hochglanzmoment: {lead}',
    'So ist es gerade: {lead}',
    'Anders als geplant: {lead}',
    'Aus dem echten Leben: {lead}',
    'Was hier los ist: {lead}',
    'So sieht es aus: {lead}',
    'Mitten aus dem Leben: {lead}',
  ],
  standaloneHooks: [
    'Ein ehrlicher Moment',
    'Heute ohne Filter',
    'Kein Hochglanzmoment',
    'Ein paar offene Worte',
  ],
  closings: {
    engage: ['[Kennst du|Kennen Sie|Kennt ihr] solche Momente?', 'Wem ging es schon mal ähnlich?'],
    soft_sell: [
      '[Deine|Ihre|Eure] Unterstützung bedeutet <mir|uns> viel, an guten wie an schweren Tagen.',
      'Danke fürs Dabeibleiben.',
    ],
    story: ['Es läuft nicht immer alles nach Plan.', 'Manches kann man sich nicht aussuchen.'],
    teach: [
      'Wer so etwas kennt, ist damit nicht allein.',
      'Wer Erfahrung damit hat: Tipps sind willkommen.',
    ],
  },
  ctas: {
    save: [`${SAVE_POST}, wenn [du magst|Sie mögen|ihr mögt].`],
    share: [`${SHARE_POST}, wenn [du magst|Sie mögen|ihr mögt].`],
  },
  hashtags: ['echtesleben', 'ausdemalltag', 'update', 'ehrlichgesagt'],
};

const SOMBER_CLOSINGS = [
  'Danke an alle, die in Gedanken dabei sind.',
  'Danke für jedes liebe Wort.',
];

/** Every post type gets the same restrained closing: nothing is sold, taught or asked. */
export const somber: IntentPatterns = {
  leadHooks: [
    'In eigener Sache: {lead}',
    'Ein paar persönliche Worte: {lead}',
    'Eine Nachricht von <mir|uns>: {lead}',
    'Heute ein ernster Beitrag: {lead}',
    'Ein paar Worte von <mir|uns>: {lead}',
    'Heute ein anderer Beitrag als sonst: {lead}',
    'Etwas Persönliches: {lead}',
    'Heute wird es leiser: {lead}',
    'An alle, die <mich|uns> begleiten: {lead}',
    'Ein stiller Moment: {lead}',
    'Aus ernstem Anlass: {lead}',
    'Eine persönliche Nachricht: {lead}',
    'Diese Zeilen fallen nicht leicht: {lead}',
    'Ein ernstes Thema: {lead}',
  ],
  standaloneHooks: [
    'Ein paar persönliche Worte',
    'Eine Nachricht von <mir|uns>',
    'In eigener Sache',
    'An alle, die <mich|uns> begleiten',
  ],
  closings: {
    engage: SOMBER_CLOSINGS,
    soft_sell: SOMBER_CLOSINGS,
    story: SOMBER_CLOSINGS,
    teach: SOMBER_CLOSINGS,
  },
  ctas: {
    save: ['Wer möchte, kann diesen Beitrag speichern.'],
    share: ['Wer möchte, darf diesen Beitrag teilen.'],
  },
  hashtags: ['persönlich', 'ingedanken', 'schwerezeit', 'leiseworte'],
};
