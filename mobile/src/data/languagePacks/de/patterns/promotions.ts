import type { IntentPatterns } from '../../../../domain/writing/patterns';

const NEWS_HOOKS = [
  'Gute Nachrichten: {lead}',
  'Schon gesehen? {lead}',
  'Schon gehört? {lead}',
  '~Aufgepasst: {lead}',
  '~Psst … {lead}',
  '~Kurze Durchsage: {lead}',
  '{lead}. Gern weitersagen!',
];

export const offer: IntentPatterns = {
  leadHooks: [
    ...NEWS_HOOKS,
    '~{lead}. Ja, wirklich.',
    '~{lead}. Richtig gelesen.',
    '{lead}. Das lohnt sich.',
    'Das lohnt sich: {lead}',
    'Nicht verpassen: {lead}',
    'Für [dich|Sie]: {lead}',
    'Gute Gelegenheit: {lead}',
    'Angebot: {lead}',
    '<Mein|Unser> Angebot für [dich|Sie]: {lead}',
    'Aktion: {lead}',
    'Grund zur Freude: {lead}',
    'Gleich vormerken: {lead}',
  ],
  standaloneHooks: [
    'Im Angebot: {topic}',
    'Ein Angebot, das sich lohnt',
    '<Ich habe|Wir haben> da etwas für [dich|Sie]',
    'Eine gute Gelegenheit',
    'Hier lohnt sich ein Blick',
  ],
  closings: {
    engage: [
      'Wer hat genau darauf gewartet?',
      'Na, wäre das etwas für [dich|Sie]?',
      'Wem [erzählst du|erzählen Sie] als Erstes davon?',
    ],
    soft_sell: [
      'Wer schon länger überlegt: Das ist die Gelegenheit.',
      'Noch Fragen? [Schreib|Schreiben Sie] <mir|uns> einfach.',
      '<Ich freue mich|Wir freuen uns> auf [dich|Sie].',
    ],
    story: [
      'Das ist <meine|unsere> Art, einmal Danke zu sagen.',
      '<Ich wollte|Wir wollten> [dir|Ihnen] einfach eine Freude machen.',
    ],
    teach: [
      'Fragen zum Angebot? <Ich erkläre|Wir erklären> gern, wie es funktioniert.',
      'Noch etwas unklar? [Frag|Fragen Sie] einfach nach.',
    ],
  },
  ctas: {
    save: [
      '[Speichere dir|Speichern Sie sich] den Beitrag, damit [du nichts verpasst|Sie nichts verpassen].',
      '[Speichere dir|Speichern Sie sich] den Beitrag als Erinnerung.',
      'Gleich speichern, dann geht nichts unter.',
    ],
    share: [
      '[Teile|Teilen Sie] den Beitrag mit allen, die gern sparen.',
      '[Teile|Teilen Sie] den Beitrag mit jemandem, der sich darüber freut.',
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
    '[Deine|Ihre] Chance: {lead}',
    'Heute schon Glück gehabt? {lead}',
    'Für [dich|Sie]: {lead}',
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
      '<Ich drücke|Wir drücken> [dir|Ihnen] die Daumen.',
      'Vielleicht trifft es ja genau [dich|Sie].',
    ],
    story: [
      'Das ist <meine|unsere> Art, einmal Danke zu sagen.',
      '<Ich freue mich|Wir freuen uns> darauf, jemandem eine Freude zu machen.',
    ],
    teach: [
      'Fragen zur Teilnahme? Immer her damit.',
      'Noch etwas unklar? [Frag|Fragen Sie] einfach nach.',
    ],
  },
  ctas: {
    save: [
      '[Speichere dir|Speichern Sie sich] den Beitrag, damit das Mitmachen nicht untergeht.',
      '[Speichere dir|Speichern Sie sich] den Beitrag bis zur Auslosung.',
    ],
    share: ['[Teile|Teilen Sie] den Beitrag mit jemandem, der sich darüber freuen würde.'],
  },
  hashtags: ['verlosung'],
};

export const launch: IntentPatterns = {
  leadHooks: [
    ...NEWS_HOOKS,
    'Es gibt Neuigkeiten: {lead}',
    'Jetzt ist es raus: {lead}',
    'Es ist offiziell: {lead}',
    '~Trommelwirbel: {lead}',
    'Für [deine|Ihre] Merkliste: {lead}',
    'Grund zur Freude: {lead}',
    'News: {lead}',
    'Schon entdeckt? {lead}',
    '{lead}. <Ich freue mich|Wir freuen uns> sehr.',
    'Das [solltest du|sollten Sie] wissen: {lead}',
  ],
  standaloneHooks: [
    '{topic}: Es gibt Neuigkeiten',
    'Im Mittelpunkt: {topic}',
    'Es gibt Neuigkeiten',
    'Das Neueste von <mir|uns>',
    'Schon gehört?',
    'Jetzt ist es raus',
  ],
  closings: {
    engage: [
      'Was [sagst du|sagen Sie] dazu?',
      'Wer freut sich mit?',
      'Wäre das etwas für [dich|Sie]? [Schreib|Schreiben Sie] es in die Kommentare.',
      '<Ich bin|Wir sind> gespannt auf [deine|Ihre] Meinung.',
    ],
    soft_sell: [
      'Neugierig geworden? [Schreib|Schreiben Sie] <mir|uns> einfach.',
      'Klingt gut? Bei Fragen <bin ich|sind wir> gern für [dich|Sie] da.',
      'Vielleicht ist das ja genau das Richtige für [dich|Sie].',
    ],
    story: [
      'Auf diesen Beitrag <habe ich mich|haben wir uns> richtig gefreut.',
      'Solche Neuigkeiten <erzähle ich|erzählen wir> am liebsten.',
      '<Ich hoffe|Wir hoffen>, [du freust dich|Sie freuen sich] genauso wie <ich|wir>.',
    ],
    teach: [
      '[Du möchtest|Sie möchten] mehr wissen? [Frag|Fragen Sie] gern in den Kommentaren.',
      'Fragen dazu <beantworte ich|beantworten wir> gern.',
    ],
  },
  ctas: {
    save: [
      '[Speichere dir|Speichern Sie sich] den Beitrag für später.',
      '[Speichere dir|Speichern Sie sich] den Beitrag als Erinnerung.',
      'Gleich speichern, dann geht nichts unter.',
    ],
    share: [
      '[Teile|Teilen Sie] den Beitrag mit jemandem, dem das gefallen würde.',
      '[Teile|Teilen Sie] den Beitrag mit allen, die das wissen sollten.',
    ],
  },
  hashtags: [],
};

export const event: IntentPatterns = {
  leadHooks: [
    'Gleich vormerken: {lead}',
    'Für [deinen|Ihren] Kalender: {lead}',
    'Das steht an: {lead}',
    'Herzliche Einladung: {lead}',
    '[Sei|Seien Sie] dabei: {lead}',
    '~Schon was vor? {lead}',
    'Nicht verpassen: {lead}',
    'Grund zur Vorfreude: {lead}',
    'Auf dem Programm: {lead}',
    '{lead}. Sehen wir uns?',
    '{lead}. [Bist du|Sind Sie] dabei?',
    '~{lead}. Ab in den Kalender damit!',
    '{lead}. Gern weitersagen!',
    'Termin: {lead}',
    'Zum Vormerken: {lead}',
    'Schon notiert? {lead}',
  ],
  standaloneHooks: [
    '{topic}: [Sei|Seien Sie] dabei',
    '{topic}: Alle Infos',
    'Ein Termin für [deinen|Ihren] Kalender',
    'Herzliche Einladung',
    'Das steht als Nächstes an',
    'Ein Grund zur Vorfreude',
  ],
  closings: {
    engage: [
      'Wer kommt? [Schreib|Schreiben Sie] es in die Kommentare.',
      'Wen [bringst du|bringen Sie] mit?',
      'Wer hat Lust?',
    ],
    soft_sell: [
      'Klingt gut? <Ich freue mich|Wir freuen uns> auf [dich|Sie].',
      'Bei Fragen [schreib|schreiben Sie] <mir|uns> einfach.',
      'Es wäre schön, [dich|Sie] dabeizuhaben.',
    ],
    story: [
      'So etwas lebt von den Menschen, die dabei sind. Hoffentlich [gehörst du|gehören Sie] dazu.',
      'Die Vorfreude ist bei <mir|uns> jetzt schon groß.',
    ],
    teach: [
      'Zum ersten Mal dabei? <Ich erzähle|Wir erzählen> [dir|Ihnen] gern, was [dich|Sie] erwartet.',
      'Fragen vorab? Immer her damit.',
    ],
  },
  ctas: {
    save: [
      '[Speichere dir|Speichern Sie sich] den Beitrag, dann [hast du|haben Sie] alle Infos parat.',
      '[Speichere dir|Speichern Sie sich] den Beitrag als Erinnerung.',
      'Gleich speichern, damit der Termin nicht untergeht.',
    ],
    share: [
      '[Teile|Teilen Sie] den Beitrag mit allen, die dabei sein sollten.',
      '[Teile|Teilen Sie] den Beitrag mit [deiner|Ihrer] Lieblingsbegleitung.',
    ],
  },
  hashtags: [],
};

export const booking: IntentPatterns = {
  leadHooks: [
    'Schon gesehen? {lead}',
    '~Aufgepasst: {lead}',
    '~Psst … {lead}',
    '[Deine|Ihre] Chance: {lead}',
    'Gute Gelegenheit: {lead}',
    'Ein Blick in den Kalender: {lead}',
    '{lead}. Interesse?',
    '{lead}. Wie wär’s?',
    '{lead}. Gern weitersagen!',
    'Gutes Timing: {lead}',
    'Kurze Info: {lead}',
    'Für [deine|Ihre] Planung: {lead}',
    'Gute Nachrichten: {lead}',
    'Gut zu wissen: {lead}',
    'Übrigens: {lead}',
  ],
  standaloneHooks: [
    'Neues aus dem Terminkalender',
    'Zeit für einen Termin?',
    '[Deine|Ihre] Chance auf einen Termin',
    'Ein Blick in den Kalender',
  ],
  closings: {
    engage: ['Wer möchte?', 'Wer hat genau darauf gewartet?'],
    soft_sell: [
      '[Schreib|Schreiben Sie] <mir|uns> einfach, dann <trage ich|tragen wir> [dich|Sie] ein.',
      '<Ich freue mich|Wir freuen uns> auf [dich|Sie].',
    ],
    story: [
      'Ob neues oder vertrautes Gesicht: <Ich freue mich|Wir freuen uns> auf [dich|Sie].',
      '<Ich bin|Wir sind> gespannt, wer als Nächstes im Kalender steht.',
    ],
    teach: [
      'Noch nie gebucht? <Ich erkläre|Wir erklären> [dir|Ihnen] gern den Ablauf.',
      'Fragen vorab? Immer her damit.',
    ],
  },
  ctas: {
    save: [
      '[Speichere dir|Speichern Sie sich] den Beitrag als Erinnerung.',
      '[Speichere dir|Speichern Sie sich] den Beitrag für [deine|Ihre] Planung.',
    ],
    share: ['[Teile|Teilen Sie] den Beitrag mit jemandem, für den das passen könnte.'],
  },
  hashtags: ['freietermine'],
};

export const hiring: IntentPatterns = {
  leadHooks: [
    'Schon gesehen? {lead}',
    '~Aufgepasst: {lead}',
    '{lead}. Gern weitersagen!',
    '{lead}. Wäre das etwas für [dich|Sie]?',
    '{lead}. [Kennst du|Kennen Sie] jemanden?',
    '{lead}. Interesse?',
    '[Komm|Kommen Sie] ins Team: {lead}',
    'Jobangebot: {lead}',
    'Job: {lead}',
    'Lust auf etwas Neues? {lead}',
    'Zeit für einen Wechsel? {lead}',
    'In eigener Sache: {lead}',
    '[Deine|Ihre] Chance: {lead}',
    'Im Team ist Platz: {lead}',
  ],
  standaloneHooks: [
    '<Ich suche|Wir suchen> Verstärkung',
    '[Komm|Kommen Sie] ins Team',
    'Lust auf eine neue Aufgabe?',
    'Vielleicht [dein|Ihr] nächster Job',
  ],
  closings: {
    engage: [
      'Wer fällt [dir|Ihnen] da sofort ein?',
      'Klingt das nach [dir|Ihnen] oder nach jemandem, den [du kennst|Sie kennen]?',
    ],
    soft_sell: [
      'Klingt nach [dir|Ihnen]? Dann <freue ich mich|freuen wir uns>, von [dir|Ihnen] zu hören.',
      '[Schreib|Schreiben Sie] <mir|uns> einfach eine Nachricht.',
    ],
    story: [
      'Ein Team lebt von seinen Menschen. <Ich bin|Wir sind> gespannt, wer dazukommt.',
      '<Ich freue mich|Wir freuen uns> auf ein neues Gesicht.',
    ],
    teach: [
      '[Du möchtest|Sie möchten] erst mehr über die Stelle wissen? [Frag|Fragen Sie] einfach.',
      'Fragen zur Stelle sind jederzeit willkommen.',
    ],
  },
  ctas: {
    save: ['[Speichere dir|Speichern Sie sich] den Beitrag für [deine|Ihre] Bewerbung.'],
    share: [
      '[Teile|Teilen Sie] den Beitrag mit jemandem, der gut ins Team passt.',
      '[Teile|Teilen Sie] den Beitrag gern mit allen, die gerade suchen.',
    ],
  },
  hashtags: ['jobangebot'],
};

export const product: IntentPatterns = {
  leadHooks: [
    'Schon gewusst? {lead}',
    'Schon gesehen? {lead}',
    'Schon entdeckt? {lead}',
    'Einen Blick wert: {lead}',
    'Für [deine|Ihre] Merkliste: {lead}',
    'Kleine Erinnerung: {lead}',
    'Gut zu wissen: {lead}',
    '<Meine|Unsere> Empfehlung: {lead}',
    'Vielleicht genau das Richtige: {lead}',
    '~Psst … {lead}',
    'Übrigens: {lead}',
    'Für [dich|Sie]: {lead}',
    '{lead}. Interesse?',
    '{lead}. Wie wär’s?',
    'Tipp: {lead}',
  ],
  standaloneHooks: [
    'Im Mittelpunkt: {topic}',
    'Einen Blick wert: {topic}',
    'Vielleicht genau das Richtige',
    'Für [deine|Ihre] Merkliste',
    'Einen zweiten Blick wert',
    'Schon entdeckt?',
  ],
  closings: {
    engage: ['Wäre das etwas für [dich|Sie]?', 'An wen [denkst du|denken Sie] dabei zuerst?'],
    soft_sell: [
      'Klingt gut? [Schreib|Schreiben Sie] <mir|uns> einfach eine Nachricht.',
      'Bei Fragen <bin ich|sind wir> gern für [dich|Sie] da.',
      'Neugierig geworden? <Ich erzähle|Wir erzählen> [dir|Ihnen] gern mehr.',
    ],
    story: [
      'So etwas <biete ich|bieten wir> einfach gern an.',
      'Das hat heute mal einen eigenen Beitrag verdient.',
    ],
    teach: [
      'Unsicher, ob es das Richtige ist? <Ich berate|Wir beraten> [dich|Sie] gern.',
      'Fragen dazu <beantworte ich|beantworten wir> gern.',
    ],
  },
  ctas: {
    save: [
      '[Speichere dir|Speichern Sie sich] den Beitrag für später.',
      '[Speichere dir|Speichern Sie sich] den Beitrag als Erinnerung.',
      '[Speichere dir|Speichern Sie sich] den Beitrag, dann [hast du|haben Sie] alle Infos parat.',
    ],
    share: ['[Teile|Teilen Sie] den Beitrag mit jemandem, der genau so etwas sucht.'],
  },
  hashtags: [],
};
