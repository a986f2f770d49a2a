import type { IntentPatterns } from '../../../../domain/writing/patterns';
import { SAVE_POST, SHARE_POST } from './ctaOpenings';

const NEWS_HOOKS = [
  'Gute Nachrichten: {lead}',
  'Schon gesehen? {lead}',
  'Schon gehört? {lead}',
  '~Aufgepasst: {lead}',
  '~Psst … {lead}',
  '~Kleiner Lichtblick: {lead}',
  '{lead}. Gern weitersagen!',
];

export const offer: IntentPatterns = {
  leadHooks: [
    ...NEWS_HOOKS,
    '~{lead}. Ja, wirklich.',
    '~{lead}. Richtig gelesen.',
    'Das lohnt sich: {lead}',
    'Nicht verpassen: {lead}',
    'Für [dich|Sie|euch]: {lead}',
    'Gute Gelegenheit: {lead}',
    '<Mein|Unser> Angebot für [dich|Sie|euch]: {lead}',
  ],
  standaloneHooks: [
    'Im Angebot: {topic}',
    'Ein Angebot, das sich lohnt',
    '<Ich habe|Wir haben> da etwas für [dich|Sie|euch]',
    'Eine gute Gelegenheit',
    'Hier lohnt sich ein Blick',
  ],
  closings: {
    engage: ['Wer hat genau darauf gewartet?', 'Na, wäre das etwas für [dich|Sie|euch]?'],
    soft_sell: [
      'Noch Fragen? [Schreib|Schreiben Sie|Schreibt] <mir|uns> einfach.',
      '<Ich freue mich|Wir freuen uns> auf [dich|Sie|euch].',
    ],
    story: [
      'Das ist <meine|unsere> Art, einmal Danke zu sagen.',
      '<Ich wollte|Wir wollten> [dir|Ihnen|euch] einfach eine Freude machen.',
    ],
    teach: [
      'Fragen zum Angebot? <Ich erkläre|Wir erklären> gern, wie es funktioniert.',
      'Noch etwas unklar? [Frag|Fragen Sie|Fragt] einfach nach.',
    ],
  },
  ctas: {
    save: [
      `${SAVE_POST}, damit [du nichts verpasst|Sie nichts verpassen|ihr nichts verpasst].`,
      `${SAVE_POST} als Erinnerung.`,
    ],
    share: [
      `${SHARE_POST} mit allen, die gern sparen.`,
      `${SHARE_POST} mit jemandem, der sich darüber freut.`,
    ],
  },
  hashtags: ['angebot'],
};

export const giveaway: IntentPatterns = {
  leadHooks: [
    ...NEWS_HOOKS,
    '{lead}. Viel Glück!',
    '~{lead}. Ja, wirklich.',
    '{lead}. Die Daumen sind gedrückt.',
    'Mitmachen lohnt sich: {lead}',
    'Nicht verpassen: {lead}',
    '[Deine|Ihre|Eure] Chance: {lead}',
    'Für [dich|Sie|euch]: {lead}',
  ],
  standaloneHooks: [
    'Zeit für ein Gewinnspiel',
    'Hier gibt es etwas zu gewinnen',
    'Mitmachen lohnt sich',
    'Heute schon Glück gehabt?',
  ],
  closings: {
    engage: ['Wer ist dabei?', 'Wer versucht sein Glück?'],
    soft_sell: [
      '<Ich drücke|Wir drücken> [dir|Ihnen|euch] die Daumen.',
      'Vielleicht trifft es ja genau [dich|Sie|euch].',
    ],
    story: [
      'Das ist <meine|unsere> Art, einmal Danke zu sagen.',
      '<Ich freue mich|Wir freuen uns> darauf, jemandem eine Freude zu machen.',
    ],
    teach: [
      'Fragen zur Teilnahme? Immer her damit.',
      'Noch etwas unklar? [Frag|Fragen Sie|Fragt] einfach nach.',
    ],
  },
  ctas: {
    save: [`${SAVE_POST}, damit das Mitmachen nicht untergeht.`, `${SAVE_POST} bis zur Auslosung.`],
    share: [`${SHARE_POST} mit jemandem, der sich darüber freuen würde.`],
  },
  hashtags: ['verlosung'],
};

export const launch: IntentPatterns = {
  leadHooks: [
    ...NEWS_HOOKS,
    'Es gibt Neuigkeiten: {lead}',
    'Es ist offiziell: {lead}',
    '~Trommelwirbel: {lead}',
    'Für [deine|Ihre|eure] Merkliste: {lead}',
    'Grund zur Freude: {lead}',
    'Vorhang auf: {lead}',
    'Schon entdeckt? {lead}',
    '{lead}. <Ich freue mich|Wir freuen uns> sehr.',
  ],
  standaloneHooks: [
    'Im Mittelpunkt: {topic}',
    'Es gibt Neuigkeiten',
    'Das Neueste von <mir|uns>',
    'Schon gehört?',
    'Jetzt ist es raus',
  ],
  closings: {
    engage: ['Was [sagst du|sagen Sie|sagt ihr] dazu?', 'Wer freut sich mit?'],
    soft_sell: [
      'Neugierig geworden? [Schau|Schauen Sie|Schaut] gern vorbei.',
      '<Ich bin|Wir sind> gespannt, was [du sagst|Sie sagen|ihr sagt].',
    ],
    story: [
      'Auf diesen Beitrag <habe ich mich|haben wir uns> richtig gefreut.',
      'Solche Neuigkeiten <erzähle ich|erzählen wir> am liebsten.',
    ],
    teach: [
      '[Du möchtest|Sie möchten|Ihr möchtet] mehr wissen? [Frag|Fragen Sie|Fragt] gern in den Kommentaren.',
      'Fragen? Immer her damit.',
    ],
  },
  ctas: {
    save: [`${SAVE_POST} für später.`, `${SAVE_POST} als Erinnerung.`],
    share: [`${SHARE_POST} mit jemandem, dem das gefallen würde.`],
  },
  hashtags: [],
};

export const event: IntentPatterns = {
  leadHooks: [
    'Gleich vormerken: {lead}',
    'Für [deinen|Ihren|euren] Kalender: {lead}',
    'Das steht an: {lead}',
    'Herzliche Einladung: {lead}',
    '[Sei|Seien Sie|Seid] dabei: {lead}',
    '~Schon was vor? {lead}',
    'Nicht verpassen: {lead}',
    'Grund zur Vorfreude: {lead}',
    'Auf dem Programm: {lead}',
    '{lead}. Sehen wir uns?',
    '{lead}. [Bist du|Sind Sie|Seid ihr] dabei?',
    '~{lead}. Ab in den Kalender damit!',
    '{lead}. Gern weitersagen!',
    'Schon notiert? {lead}',
  ],
  standaloneHooks: [
    '{topic}: [Sei|Seien Sie|Seid] dabei',
    'Ein Termin für [deinen|Ihren|euren] Kalender',
    'Herzliche Einladung',
    'Ein Grund zur Vorfreude',
    'Das steht an',
  ],
  closings: {
    engage: [
      'Wer kommt? [Schreib|Schreiben Sie|Schreibt] es in die Kommentare.',
      'Wen [bringst du|bringen Sie|bringt ihr] mit?',
      'Wer hat Lust?',
    ],
    soft_sell: [
      '<Ich freue mich|Wir freuen uns> auf [dich|Sie|euch].',
      'Bei Fragen [schreib|schreiben Sie|schreibt] <mir|uns> einfach.',
    ],
    story: [
      'So etwas lebt von den Menschen, die dabei sind.',
      'Die Vorfreude ist bei <mir|uns> jetzt schon groß.',
    ],
    teach: ['Zum ersten Mal dabei? Jede Frage ist willkommen.', 'Fragen vorab? Immer her damit.'],
  },
  ctas: {
    save: [
      `${SAVE_POST}, dann [hast du|haben Sie|habt ihr] alle Infos parat.`,
      `${SAVE_POST} als Erinnerung.`,
    ],
    share: [`${SHARE_POST} mit allen, die dabei sein sollten.`],
  },
  hashtags: [],
};

export const booking: IntentPatterns = {
  leadHooks: [
    'Schon gesehen? {lead}',
    '~Aufgepasst: {lead}',
    '~Psst … {lead}',
    '[Deine|Ihre|Eure] Chance: {lead}',
    'Gute Gelegenheit: {lead}',
    'Ein Blick in den Kalender: {lead}',
    '{lead}. Interesse?',
    '{lead}. Wie wär’s?',
    '{lead}. Gern weitersagen!',
    'Gutes Timing: {lead}',
    '{lead}. Wer mag?',
    'Für [deine|Ihre|eure] Planung: {lead}',
    'Gute Nachrichten: {lead}',
    'Lust auf einen Termin? {lead}',
  ],
  standaloneHooks: [
    'Neues aus dem Terminkalender',
    'Zeit für einen Termin?',
    '[Deine|Ihre|Eure] Chance auf einen Termin',
    'Ein Blick in den Kalender',
  ],
  closings: {
    engage: ['Wer möchte?', 'Wer hat genau darauf gewartet?'],
    soft_sell: [
      '[Schreib|Schreiben Sie|Schreibt] <mir|uns> einfach, dann <trage ich|tragen wir> [dich|Sie|euch] ein.',
      '<Ich freue mich|Wir freuen uns> auf [dich|Sie|euch].',
    ],
    story: [
      '<Ich freue mich|Wir freuen uns> auf [dich|Sie|euch].',
      '<Ich bin|Wir sind> gespannt, wer als Nächstes im Kalender steht.',
    ],
    teach: [
      'Noch nie gebucht? <Ich erkläre|Wir erklären> [dir|Ihnen|euch] gern den Ablauf.',
      'Fragen vorab? Immer her damit.',
    ],
  },
  ctas: {
    save: [`${SAVE_POST} als Erinnerung.`, `${SAVE_POST} für [deine|Ihre|eure] Planung.`],
    share: [`${SHARE_POST} mit jemandem, für den das passen könnte.`],
  },
  hashtags: ['freietermine'],
};

export const hiring: IntentPatterns = {
  leadHooks: [
    'Schon gesehen? {lead}',
    '~Aufgepasst: {lead}',
    '{lead}. Gern weitersagen!',
    '{lead}. Wäre das etwas für [dich|Sie|euch]?',
    '{lead}. [Kennst du|Kennen Sie|Kennt ihr] jemanden?',
    '{lead}. Interesse?',
    '[Komm|Kommen Sie|Kommt] ins Team: {lead}',
    'Jobangebot: {lead}',
    'Verstärkung gesucht: {lead}',
    'Lust auf etwas Neues? {lead}',
    'Zeit für einen Wechsel? {lead}',
    'In eigener Sache: {lead}',
    '[Deine|Ihre|Eure] Chance: {lead}',
    'Im Team ist Platz: {lead}',
  ],
  standaloneHooks: [
    '<Ich suche|Wir suchen> Verstärkung',
    '[Komm|Kommen Sie|Kommt] ins Team',
    'Lust auf eine neue Aufgabe?',
    'Vielleicht [dein|Ihr|euer] nächster Job',
  ],
  closings: {
    engage: [
      'Wer fällt [dir|Ihnen|euch] da sofort ein?',
      'Klingt das nach [dir|Ihnen|euch] oder nach jemandem, den [du kennst|Sie kennen|ihr kennt]?',
    ],
    soft_sell: [
      '<Ich freue mich|Wir freuen uns> aufs Kennenlernen.',
      '[Schreib|Schreiben Sie|Schreibt] <mir|uns> einfach eine Nachricht.',
    ],
    story: [
      'Ein Team lebt von seinen Menschen. <Ich bin|Wir sind> gespannt, wer dazukommt.',
      '<Ich freue mich|Wir freuen uns> auf ein neues Gesicht.',
    ],
    teach: [
      'Erst mal nur neugierig? Nachfragen kostet nichts.',
      'Fragen zur Stelle sind jederzeit willkommen.',
    ],
  },
  ctas: {
    save: [`${SAVE_POST} für [deine|Ihre|eure] Bewerbung.`],
    share: [
      `${SHARE_POST} mit jemandem, der gut ins Team passt.`,
      `${SHARE_POST} gern mit allen, die gerade suchen.`,
    ],
  },
  hashtags: ['jobangebot'],
};

export const product: IntentPatterns = {
  leadHooks: [
    'Bei <mir|uns>: {lead}',
    'Schon gesehen? {lead}',
    'Schon entdeckt? {lead}',
    'Einen Blick wert: {lead}',
    'Für [deine|Ihre|eure] Merkliste: {lead}',
    '~Aufgepasst: {lead}',
    'Heute im Mittelpunkt: {lead}',
    '<Meine|Unsere> Empfehlung: {lead}',
    'Vielleicht genau das Richtige: {lead}',
    '~Psst … {lead}',
    'Für [dich|Sie|euch]: {lead}',
    '{lead}. Interesse?',
    '{lead}. Wie wär’s?',
    '{lead}. Gern weitersagen!',
  ],
  standaloneHooks: [
    'Einen Blick wert: {topic}',
    'Vielleicht genau das Richtige',
    'Für [deine|Ihre|eure] Merkliste',
    'Schon entdeckt?',
    'Einen Blick wert',
  ],
  closings: {
    engage: [
      'Wäre das etwas für [dich|Sie|euch]?',
      'An wen [denkst du|denken Sie|denkt ihr] dabei zuerst?',
    ],
    soft_sell: [
      'Bei Interesse [melde dich|melden Sie sich|meldet euch] gern.',
      'Bei Fragen <bin ich|sind wir> gern für [dich|Sie|euch] da.',
    ],
    story: [
      'Wenn das jemandem den Tag verschönert, hat sich die Arbeit gelohnt.',
      'Genau für so etwas <mag ich meine|mögen wir unsere> Arbeit.',
    ],
    teach: [
      'Unsicher, ob es das Richtige ist? <Ich berate|Wir beraten> [dich|Sie|euch] gern.',
      'Fragen? Immer her damit.',
    ],
  },
  ctas: {
    save: [
      `${SAVE_POST} für später.`,
      `${SAVE_POST} als Erinnerung.`,
      `${SAVE_POST}, dann [hast du|haben Sie|habt ihr] alle Infos parat.`,
    ],
    share: [`${SHARE_POST} mit jemandem, dem das gefällt.`],
  },
  hashtags: [],
};
