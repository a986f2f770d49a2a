import type { IntentPatterns } from '../../../../domain/writing/patterns';
import { SAVE_POST, SHARE_POST } from './ctaOpenings';

export const showcase: IntentPatterns = {
  leadHooks: [
    '[Schau|Schauen Sie|Schaut] mal: {lead}',
    'Darauf <bin ich|sind wir> stolz: {lead}',
    'Vorhang auf: {lead}',
    'Das Ergebnis: {lead}',
    '~Das <muss ich|müssen wir> zeigen: {lead}',
    'Einen zweiten Blick wert: {lead}',
    'Bühne frei: {lead}',
    'Heute im Mittelpunkt: {lead}',
    '~Tada: {lead}',
    '{lead}. Das kann sich sehen lassen.',
    '{lead}. <Ich freue mich|Wir freuen uns> sehr darüber.',
    '{lead}. Das hat einen eigenen Beitrag verdient.',
    'Aus <meiner|unserer> Arbeit: {lead}',
    'So ist es geworden: {lead}',
  ],
  standaloneHooks: [
    '{topic}: Das Ergebnis',
    'Darauf <bin ich|sind wir> stolz',
    'Das kann sich sehen lassen',
    'Vorhang auf',
    'Einen eigenen Beitrag wert',
  ],
  closings: {
    engage: [
      'Wie gefällt [dir|Ihnen|euch] das Ergebnis?',
      'Was gefällt [dir|Ihnen|euch] daran am besten?',
    ],
    soft_sell: [
      '[Du hast|Sie haben|Ihr habt] etwas Ähnliches im Kopf? [Schreib|Schreiben Sie|Schreibt] <mir|uns> gern.',
      'Neugierig geworden? <Ich erzähle|Wir erzählen> gern mehr dazu.',
    ],
    story: [
      '<Ich freue mich|Wir freuen uns> sehr über das Ergebnis.',
      'Genau dafür <mache ich|machen wir> das.',
    ],
    teach: [
      'Neugierig, was dahintersteckt? [Frag|Fragen Sie|Fragt] gern in den Kommentaren.',
      'Fragen zur Entstehung? Immer her damit.',
    ],
  },
  ctas: {
    save: [`${SAVE_POST} als Inspiration.`],
    share: [`${SHARE_POST} mit jemandem, dem das gefallen würde.`],
  },
  hashtags: [],
};

export const milestone: IntentPatterns = {
  leadHooks: [
    'Es ist offiziell: {lead}',
    'Ein Grund zum Feiern: {lead}',
    'Ein stolzer Moment: {lead}',
    '~Bitte einmal kneifen: {lead}',
    'Schöne Neuigkeiten: {lead}',
    'Ein besonderer Moment: {lead}',
    'Das bedeutet <mir|uns> viel: {lead}',
    'Kaum zu glauben: {lead}',
    '{lead}. Was für ein Gefühl!',
    '{lead}. Das muss erst mal sacken.',
    '~{lead}. Ja, wirklich!',
    '{lead}. Das muss gefeiert werden.',
    '~Wow: {lead}',
    'Große Freude: {lead}',
  ],
  standaloneHooks: [
    'Ein Grund zum Feiern',
    'Das bedeutet <mir|uns> viel',
    'Ein stolzer Moment',
    'Ein ganz besonderer Moment',
  ],
  closings: {
    engage: ['Wer freut sich mit?', 'In den Kommentaren ist Platz für Glückwünsche.'],
    soft_sell: [
      'Neu hier? Dann ist jetzt ein guter Moment zum Kennenlernen.',
      'Es geht weiter, und zwar am liebsten mit [dir|Ihnen|euch].',
    ],
    story: ['So ein Tag bleibt in Erinnerung.', 'Das darf gefeiert werden.'],
    teach: [
      'Wer selbst an etwas arbeitet: Dranbleiben lohnt sich.',
      'Große Momente entstehen aus vielen ganz normalen Tagen.',
    ],
  },
  ctas: {
    save: [`${SAVE_POST} für einen Tag, der gute Nachrichten braucht.`],
    share: [
      `${SHARE_POST} und [feiere|feiern Sie|feiert] mit.`,
      `${SHARE_POST} mit allen, die sich mitfreuen.`,
    ],
  },
  hashtags: ['meilenstein'],
};

export const thanks: IntentPatterns = {
  leadHooks: [
    'Von Herzen: {lead}',
    'Das muss mal gesagt werden: {lead}',
    'Das liegt <mir|uns> am Herzen: {lead}',
    'Aus tiefstem Herzen: {lead}',
    'Das Wichtigste zuerst: {lead}',
    'Man kann es nicht oft genug sagen: {lead}',
    'Heute nur eins: {lead}',
    'Einen eigenen Beitrag wert: {lead}',
    '{lead}. Von Herzen.',
    '{lead}. Das bedeutet <mir|uns> viel.',
    '{lead}. Das ist nicht selbstverständlich.',
    'Kurz gesagt: {lead}',
    'Ein paar liebe Worte: {lead}',
    'Ganz ehrlich: {lead}',
  ],
  standaloneHooks: [
    'Ein großes Dankeschön',
    'Zeit, Danke zu sagen',
    'Von Herzen danke',
    'Das muss mal gesagt werden',
  ],
  closings: {
    engage: [
      'In den Kommentaren ist Platz für liebe Worte.',
      'Wem [möchtest du|möchten Sie|möchtet ihr] heute Danke sagen?',
    ],
    soft_sell: [
      'Solche Unterstützung macht <meine|unsere> Arbeit erst möglich.',
      '<Ich freue mich|Wir freuen uns> auf alles, was noch kommt.',
    ],
    story: [
      'Es sind die Menschen, die das alles ausmachen.',
      '<Ich weiß|Wir wissen> das sehr zu schätzen.',
    ],
    teach: ['Schon ein bisschen Unterstützung bewirkt viel.', 'Gemeinsam geht einfach mehr.'],
  },
  ctas: {
    save: [`${SAVE_POST} für einen grauen Tag.`],
    share: [`${SHARE_POST} und [gib|geben Sie|gebt] die Freude weiter.`],
  },
  hashtags: ['danke'],
};

export const introduction: IntentPatterns = {
  leadHooks: [
    'Zeit für eine Vorstellung: {lead}',
    'Kleine Vorstellungsrunde: {lead}',
    'Kurz vorgestellt: {lead}',
    'Heute im Mittelpunkt: {lead}',
    'Schöne Neuigkeiten: {lead}',
    'Es ist offiziell: {lead}',
    'Neues von <mir|uns>: {lead}',
    'Schon gesehen? {lead}',
    'Bühne frei: {lead}',
    'Vorhang auf: {lead}',
    '~Trommelwirbel: {lead}',
    'Zuwachs: {lead}',
    'Grund zur Freude: {lead}',
    '{lead}. <Ich freue mich|Wir freuen uns> sehr.',
  ],
  standaloneHooks: [
    'Zeit für eine Vorstellung',
    'Kleine Vorstellungsrunde',
    'Ein neues Gesicht',
    '<Darf ich|Dürfen wir> vorstellen?',
  ],
  closings: {
    engage: [
      'In den Kommentaren ist Platz für ein herzliches Willkommen.',
      'Wer sagt zuerst Hallo?',
    ],
    soft_sell: [
      'Bald ist bestimmt Gelegenheit zum Kennenlernen.',
      '[Sag|Sagen Sie|Sagt] beim nächsten Mal gern Hallo.',
    ],
    story: [
      '<Ich freue mich|Wir freuen uns> auf die gemeinsame Zeit.',
      'Solche Beiträge <schreibe ich|schreiben wir> am liebsten.',
    ],
    teach: [
      'Neugierig? Fragen sind willkommen.',
      'Was [möchtest du|möchten Sie|möchtet ihr] gern wissen?',
    ],
  },
  ctas: {
    save: [`${SAVE_POST}, damit der Name sitzt.`],
    share: [`${SHARE_POST}, damit alle das neue Gesicht kennen.`],
  },
  hashtags: [],
};

export const wishes: IntentPatterns = {
  leadHooks: [
    'Von Herzen: {lead}',
    'Ein kleiner Gruß: {lead}',
    'Das Wichtigste zuerst: {lead}',
    'Kurz und herzlich: {lead}',
    'Ein Gruß in die Runde: {lead}',
    'Heute nur eins: {lead}',
    'Liebe Grüße von <mir|uns>: {lead}',
    'Ein Gruß zwischendurch: {lead}',
    'An alle da draußen: {lead}',
    'Bevor es untergeht: {lead}',
    'Ganz herzlich: {lead}',
    'Ein paar liebe Worte: {lead}',
    'Für [dich|Sie|euch]: {lead}',
    '{lead}. [Lass es dir|Lassen Sie es sich|Lasst es euch] gut gehen.',
  ],
  standaloneHooks: [
    'Ein Gruß von <mir|uns>',
    'Ein paar liebe Worte',
    'Die besten Wünsche',
    'Ein Gruß in die Runde',
  ],
  closings: {
    engage: [
      'Was [hast du|haben Sie|habt ihr] Schönes vor?',
      'Worauf [freust du dich|freuen Sie sich|freut ihr euch] am meisten?',
    ],
    soft_sell: [
      'Danke für [deine|Ihre|eure] Treue und bis bald.',
      '[Gönn dir|Gönnen Sie sich|Gönnt euch] etwas Schönes.',
    ],
    story: [
      'Hoffentlich sind viele schöne Momente dabei.',
      'Schön, dass [du hier bist|Sie hier sind|ihr hier seid].',
    ],
    teach: [
      'Eine gute Gelegenheit, einen Gang runterzuschalten.',
      'Ein paar ruhige Minuten tun immer gut.',
    ],
  },
  ctas: {
    save: [`${SAVE_POST} für ein Lächeln zwischendurch.`],
    share: [
      `${SHARE_POST} mit jemandem, an den [du gerade denkst|Sie gerade denken|ihr gerade denkt].`,
    ],
  },
  hashtags: [],
};

export const behindTheScenes: IntentPatterns = {
  leadHooks: [
    'Hinter den Kulissen: {lead}',
    'Was man sonst nicht sieht: {lead}',
    'Ein kleiner Einblick: {lead}',
    'Währenddessen bei <mir|uns>: {lead}',
    'So sieht die Arbeit wirklich aus: {lead}',
    'Aus <meinem|unserem> Alltag: {lead}',
    'Ein Blick über die Schulter: {lead}',
    'Mittendrin: {lead}',
    'Ganz ohne Filter: {lead}',
    'Momentaufnahme: {lead}',
    '{lead}. Gehört alles dazu.',
    'Mitten aus der Arbeit: {lead}',
    '~{lead}. Willkommen in <meiner|unserer> Welt.',
    'Was hier so los ist: {lead}',
  ],
  standaloneHooks: [
    'Hinter den Kulissen: {topic}',
    'Ein Blick hinter die Kulissen',
    'Was man sonst nicht sieht',
    'Ein kleiner Einblick',
    'So sieht die Arbeit wirklich aus',
  ],
  closings: {
    engage: [
      'Was [möchtest du|möchten Sie|möchtet ihr] als Nächstes sehen?',
      'Lust auf mehr solche Einblicke?',
    ],
    soft_sell: [
      'So viel Sorgfalt steckt in <meiner|unserer> Arbeit.',
      'Das Ergebnis kann sich bald sehen lassen.',
    ],
    story: [
      'Nicht immer glamourös, aber tauschen <möchte ich|möchten wir> nicht.',
      'Die meiste Arbeit passiert, lange bevor jemand das Ergebnis sieht.',
    ],
    teach: [
      'Fragen zu einzelnen Schritten <beantworte ich|beantworten wir> gern.',
      'Es steckt immer mehr dahinter, als man am Ende sieht.',
    ],
  },
  ctas: {
    save: [
      `${SAVE_POST}, wenn [du solche Einblicke magst|Sie solche Einblicke mögen|ihr solche Einblicke mögt].`,
    ],
    share: [`${SHARE_POST} mit jemandem, der gern hinter die Kulissen schaut.`],
  },
  hashtags: ['hinterdenkulissen'],
};

/** Valid after good, bad or funny news that no cue matched. */
const NEUTRAL_STORY_CLOSINGS = [
  'Das <wollte ich|wollten wir> [dir|Ihnen|euch] nicht vorenthalten.',
  'Das <wollte ich|wollten wir> kurz erzählen.',
];

export const anecdote: IntentPatterns = {
  leadHooks: [
    '{lead}',
    'Notiert: {lead}',
    'Genau so passiert: {lead}',
    'Aus dem echten Leben: {lead}',
    'Was hier los war: {lead}',
    'Fürs Tagebuch: {lead}',
    'Das geht <mir|uns> nicht aus dem Kopf: {lead}',
    'Kurz erzählt: {lead}',
    'Das <muss ich|müssen wir> erzählen: {lead}',
    'Kleiner Rückblick: {lead}',
    'Aus <meinem|unserem> Alltag: {lead}',
    'Neues von <mir|uns>: {lead}',
    'So war es: {lead}',
    'Kleines Update: {lead}',
  ],
  standaloneHooks: [
    'Eine kleine Geschichte',
    'Aus dem echten Leben',
    'Das <muss ich|müssen wir> erzählen',
    'Ein Moment, der bleibt',
  ],
  closings: {
    engage: [
      '[Hast du|Haben Sie|Habt ihr] so etwas auch schon erlebt?',
      'Wem kommt das bekannt vor?',
    ],
    soft_sell: [
      'Neugierig auf <meine|unsere> Arbeit? [Schreib|Schreiben Sie|Schreibt] <mir|uns> gern.',
      'Bei Fragen <bin ich|sind wir> gern für [dich|Sie|euch] da.',
    ],
    story: NEUTRAL_STORY_CLOSINGS,
    teach: ['Man lernt eben nie aus.', 'Fragen dazu <beantworte ich|beantworten wir> gern.'],
  },
  ctas: {
    save: [`${SAVE_POST} gern für später.`],
    share: [`${SHARE_POST} gern.`, `${SHARE_POST}, wenn [dir|Ihnen|euch] dabei jemand einfällt.`],
  },
  hashtags: [],
};

/** The statement may be news, an opinion, a mood or a photo caption, and it may be unhappy. */
export const update: IntentPatterns = {
  leadHooks: [
    '{lead}',
    'Übrigens: {lead}',
    'Aus <meinem|unserem> Alltag: {lead}',
    'Notiert: {lead}',
    'Stand heute: {lead}',
    'Aktuell bei <mir|uns>: {lead}',
    'Das Neueste: {lead}',
    'Kleines Update: {lead}',
    'So sieht’s aus: {lead}',
    'Neues von <mir|uns>: {lead}',
    'Kurz erzählt: {lead}',
    'Ein kleiner Einblick: {lead}',
    'Es gibt etwas zu erzählen: {lead}',
    'Was hier so los ist: {lead}',
  ],
  standaloneHooks: [
    'Was <mich|uns> gerade beschäftigt',
    'Mitten aus dem Leben',
    'Was hier gerade los ist',
    '[Hast du|Haben Sie|Habt ihr] kurz Zeit?',
  ],
  closings: {
    engage: [
      '<Ich bin|Wir sind> gespannt auf die Kommentare.',
      '[Schreib|Schreiben Sie|Schreibt] gern etwas dazu in die Kommentare.',
    ],
    soft_sell: [
      '[Du möchtest|Sie möchten|Ihr möchtet] mehr wissen? Eine Nachricht genügt.',
      'Bei Fragen <bin ich|sind wir> gern für [dich|Sie|euch] da.',
    ],
    story: NEUTRAL_STORY_CLOSINGS,
    teach: [
      'Fragen dazu <beantworte ich|beantworten wir> gern.',
      '[Du möchtest|Sie möchten|Ihr möchtet] mehr wissen? [Frag|Fragen Sie|Fragt] einfach.',
    ],
  },
  ctas: {
    save: [`${SAVE_POST} für später.`],
    share: [
      `${SHARE_POST} mit jemandem, den das interessiert.`,
      `${SHARE_POST}, wenn [dir|Ihnen|euch] dabei jemand einfällt.`,
    ],
  },
  hashtags: [],
};
