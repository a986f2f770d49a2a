import type { IntentPatterns } from '../../../../domain/writing/patterns';
import { SAVE_POST, SHARE_POST } from './ctaOpenings';

export const tip: IntentPatterns = {
  leadHooks: [
    'Gut zu wissen: {lead}',
    'Zum Merken: {lead}',
    'Kleiner Tipp: {lead}',
    '<Mein|Unser> Tipp: {lead}',
    '<Mein|Unser> Rat: {lead}',
    'Aus der Praxis: {lead}',
    'Kurz erklärt: {lead}',
    'Einfach, aber hilfreich: {lead}',
    'Fürs nächste Mal: {lead}',
    'Für den Merkzettel: {lead}',
    'Kleine Erinnerung: {lead}',
    'Kurz und knapp: {lead}',
    'Zum Mitschreiben: {lead}',
    '~Kleiner Spickzettel: {lead}',
  ],
  standaloneHooks: [
    '{topic}: Gut zu wissen',
    'Das ist gut zu wissen',
    'Ein Tipp aus der Praxis',
    'Schon gewusst?',
    'Für [deinen|Ihren|euren] Merkzettel',
  ],
  closings: {
    engage: [
      'Was [würdest du|würden Sie|würdet ihr] ergänzen?',
      'Schon gewusst oder neu für [dich|Sie|euch]?',
    ],
    soft_sell: [
      'Lieber persönlich beraten lassen? [Schreib|Schreiben Sie|Schreibt] <mir|uns> einfach.',
      'Bei Fragen <helfe ich|helfen wir> gern weiter.',
    ],
    story: [
      'Das dürften ruhig mehr Menschen wissen.',
      'Wenn das auch nur einer Person hilft, hat sich der Beitrag gelohnt.',
    ],
    teach: ['Bei Fragen dazu <helfe ich|helfen wir> gern.', 'Fragen dazu? Immer her damit.'],
  },
  ctas: {
    save: [
      `${SAVE_POST} für später.`,
      `${SAVE_POST}, dann [hast du|haben Sie|habt ihr] ihn griffbereit.`,
      `${SAVE_POST} zum Nachlesen.`,
    ],
    share: [
      `${SHARE_POST} mit jemandem, dem das hilft.`,
      `${SHARE_POST} mit allen, die das wissen sollten.`,
    ],
  },
  hashtags: [],
};

/** These lead hooks also frame an opening question of any other intent. */
export const question: IntentPatterns = {
  leadHooks: [
    'Kurze Frage: {lead}',
    '~Mal ehrlich: {lead}',
    'Hand aufs Herz: {lead}',
    '<Ich bin|Wir sind> neugierig: {lead}',
    'Frage in die Runde: {lead}',
    'Frage des Tages: {lead}',
    'Aus reiner Neugier: {lead}',
    'Kleine Umfrage: {lead}',
    'Nachgefragt: {lead}',
    '~Jetzt mal unter uns: {lead}',
    '~Kurzer Scrollstopp: {lead}',
    'Das interessiert <mich|uns>: {lead}',
    'Jetzt [du|Sie|ihr]: {lead}',
    'Kurz gefragt: {lead}',
  ],
  standaloneHooks: [
    '{topic}: Eine Frage in die Runde',
    'Eine kurze Frage in die Runde',
    '[Deine|Ihre|Eure] Meinung ist gefragt',
    '<Ich bin|Wir sind> neugierig',
    'Zeit für eine kleine Umfrage',
  ],
  closings: {
    engage: [
      '[Schreib|Schreiben Sie|Schreibt] es gern in die Kommentare.',
      '<Ich bin|Wir sind> gespannt auf die Antworten.',
      '<Ich freue mich|Wir freuen uns> über jede Antwort.',
    ],
    soft_sell: [
      'Jede Antwort hilft <mir|uns> bei der Planung.',
      'So <weiß ich|wissen wir> noch besser, was gut ankommt.',
    ],
    story: [
      'Die Frage geht <mir|uns> nicht aus dem Kopf.',
      '<Ich freue mich|Wir freuen uns> über jede Antwort.',
    ],
    teach: [
      'Gern mit Begründung, dann haben alle etwas davon.',
      'Jede Antwort kann auch anderen weiterhelfen.',
    ],
  },
  ctas: {
    save: [
      `${SAVE_POST} und [lies|lesen Sie|lest] später die Antworten.`,
      'Gern speichern und später antworten.',
      `${SAVE_POST}, um zu sehen, was die anderen sagen.`,
    ],
    share: [
      `${SHARE_POST} mit jemandem, der dazu sicher eine Meinung hat.`,
      `${SHARE_POST} und [vergleich|vergleichen Sie|vergleicht] die Antworten.`,
    ],
  },
  hashtags: [],
};

/** `{topic}` is a noun phrase in the nominative, so no preposition may govern it. */
export const topic: IntentPatterns = {
  leadHooks: [],
  standaloneHooks: [
    'Heute im Mittelpunkt: {topic}',
    'Thema heute: {topic}',
    'Im Fokus: {topic}',
    'Ein kleiner Einblick: {topic}',
    'Genauer hingeschaut: {topic}',
    'Vorhang auf: {topic}',
    'Bühne frei: {topic}',
    'Für [deinen|Ihren|euren] Feed: {topic}',
    'Heute bei <mir|uns>: {topic}',
    'Momentaufnahme: {topic}',
    'Aus <meinem|unserem> Alltag: {topic}',
    'Heute: {topic}',
    'Immer wieder spannend: {topic}',
    '{topic}',
  ],
  closings: {
    engage: [
      'Was fällt [dir|Ihnen|euch] dazu als Erstes ein?',
      'Was [verbindest du|verbinden Sie|verbindet ihr] damit?',
    ],
    soft_sell: [
      'Interesse? Eine kurze Nachricht genügt.',
      'Neugierig geworden? [Schreib|Schreiben Sie|Schreibt] <mir|uns> einfach.',
    ],
    story: ['Ein kleiner Ausschnitt aus <meinem|unserem> Tag.', 'Lust auf mehr solche Einblicke?'],
    teach: [
      'Was [wolltest du|wollten Sie|wolltet ihr] darüber schon immer wissen? <Ich antworte|Wir antworten> in den Kommentaren.',
      'Neu im Thema? Jede Frage ist willkommen.',
    ],
  },
  ctas: {
    save: [`${SAVE_POST} für später.`],
    share: [`${SHARE_POST} mit jemandem, den das interessiert.`],
  },
  hashtags: [],
};

/** The engine cannot supply the missing content, so the post asks the audience and promises none. */
export const openTopic: IntentPatterns = {
  leadHooks: [
    'Reden wir darüber: {lead}',
    'Offene Runde: {lead}',
    'Zur Diskussion: {lead}',
    '{lead}. Wer kennt sich aus?',
    'Fragen willkommen: {lead}',
    'Fragerunde: {lead}',
    'Erfahrungsaustausch: {lead}',
    '[Deine|Ihre|Eure] Erfahrung ist gefragt: {lead}',
    'Zum Mitreden: {lead}',
    'Ein Thema für die Kommentare: {lead}',
    '{lead}. Reden wir darüber.',
    '{lead}. Was [meinst du|meinen Sie|meint ihr]?',
    '{lead}. Her mit den Fragen!',
    '{lead}. Wer redet mit?',
  ],
  standaloneHooks: [
    '{topic}: Zeit für Fragen',
    'Zeit für einen Austausch',
    'Heute zur Diskussion',
    'Her mit den Fragen',
    'Reden wir darüber',
  ],
  closings: {
    engage: ['Wie sind [deine|Ihre|eure] Erfahrungen?', 'Was fällt [dir|Ihnen|euch] dazu ein?'],
    soft_sell: [
      'Jede Situation ist anders. [Schreib|Schreiben Sie|Schreibt] <mir|uns>, dann schauen wir gemeinsam auf [deine|Ihre|eure].',
      '[Frag|Fragen Sie|Fragt] <mich|uns> einfach persönlich.',
    ],
    story: [
      'Darüber <könnte ich|könnten wir> stundenlang reden. Womit <soll ich|sollen wir> anfangen?',
      'Das Thema beschäftigt <mich|uns> gerade. Wie [siehst du|sehen Sie|seht ihr] das?',
    ],
    teach: [
      'Was [möchtest du|möchten Sie|möchtet ihr] dazu wissen? <Ich antworte|Wir antworten> in den Kommentaren.',
      'Was interessiert [dich|Sie|euch] daran am meisten?',
    ],
  },
  ctas: {
    save: [
      `${SAVE_POST} und [lies|lesen Sie|lest] später die Antworten.`,
      `${SAVE_POST} zum Nachlesen.`,
    ],
    share: [`${SHARE_POST} mit jemandem, der mitreden möchte.`],
  },
  hashtags: [],
};
