import type { Patterns } from '../../../../domain/writing/patterns';
import { conversationPatterns } from './conversations';
import { momentPatterns } from './moments';
import { noticePatterns } from './notices';
import { promotionPatterns } from './promotions';
import { tradeProfiles } from './tradeProfiles';
import { tradeLines } from './tradeLines';

export const patterns: Patterns = {
  categories: {
    ...promotionPatterns,
    ...momentPatterns,
    ...conversationPatterns,
    ...noticePatterns,
  },
  // `{topic}` is in the nominative, so no preposition may govern it.
  topicHooks: {
    soft_sell: [
      'Für [dich|Sie|euch]: {topic}',
      '<Mein|Unser> Tipp: {topic}',
      'Schon entdeckt? {topic}',
    ],
    story: [
      'Heute bei <mir|uns>: {topic}',
      'Heute dreht sich alles um eins: {topic}',
      '{topic} – ein Kapitel für sich',
    ],
    teach: ['{topic}: gut zu wissen', '{topic} in der Praxis', 'Heute im Fokus: {topic}'],
    any: [
      '{topic} – reden wir darüber',
      'Thema des Tages: {topic}',
      '{topic} – wer redet mit?',
      'Immer wieder ein Thema: {topic}',
      'Was <mich|uns> gerade beschäftigt: {topic}',
      'Apropos {topic}',
      '{topic} aus der Nähe',
      'Heute im Mittelpunkt: {topic}',
      'Stichwort {topic}',
    ],
  },
  tipLines: ['Kleiner Tipp: {tip}', 'Ein Tipp dazu: {tip}', 'Noch ein Tipp: {tip}'],
  videoLines: [
    'Alles dazu im Video. Fragen gern in die Kommentare.',
    'Die Details gibt es im Video.',
  ],
  defaultAddress: { social: 'informal', professional: 'formal' },
  shortCtas: {
    save: ['[Speichere dir|Speichern Sie sich|Speichert euch] das.', 'Gleich speichern.'],
    share: ['[Schick|Schicken Sie|Schickt] es weiter.', 'Gern weitersagen.'],
  },
  professionalCtas: {
    save: ['[Speichere dir|Speichern Sie sich|Speichert euch] den Beitrag zum Nachlesen.'],
    share: ['[Teile|Teilen Sie|Teilt] das mit allen, die das Thema gerade beschäftigt.'],
  },
  linkLines: ['Mehr dazu: {link}', 'Alle Infos: {link}'],
  locationLines: [
    'Hier [findest du|finden Sie|findet ihr] <mich|uns>: {location}',
    'Standort: {location}',
  ],
  tradeLines,
  tradeProfiles,
  // An audience is in the dative and may end in a relative clause, so `{audience}` ends its sentence.
  nicheAudiences: {
    bakery: 'allen, die Frischgebackenes lieben',
    cafe: 'allen, die gern ins Café gehen',
    restaurant: 'jemandem, der gutes Essen liebt',
    cooking: 'jemandem, der gern kocht',
    fitness: 'jemandem, der gern trainiert',
    yoga: 'jemandem, der Yoga liebt',
    beauty: 'allen Beauty-Fans',
    hair: 'allen, die schöne Haare lieben',
    fashion: 'jemandem, der Mode liebt',
    handmade: 'jemandem, der Handgemachtes liebt',
    art: 'jemandem, der Kunst liebt',
    photography: 'jemandem, der schöne Fotos liebt',
    travel: 'jemandem mit Fernweh',
    interior: 'allen, die gern schön wohnen',
    plants: 'jemandem, der Pflanzen liebt',
    pets: 'jemandem, der Tiere liebt',
    parenting: 'anderen Eltern',
    realEstate: 'allen Immobilieninteressierten',
    marketing: 'jemandem, der Marketing macht',
    books: 'einer Leseratte',
  },
  // A derived compound would need a linking s after some nouns.
  nicheHashtags: [],
  fallbackHashtags: ['ausdemleben', 'alltag', 'einblicke', 'momente', 'gedanken'],
};
