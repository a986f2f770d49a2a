import type { Patterns } from '../../../../domain/writing/patterns';
import { conversationPatterns } from './conversations';
import { momentPatterns } from './moments';
import { noticePatterns } from './notices';
import { promotionPatterns } from './promotions';
import { tradeProfiles } from './tradeProfiles';
import { tradeLines } from './tradeLines';

export const patterns: Patterns = {
  // Many lines use the infinitive, because an idea's imperative may not reveal its form of address.
  categories: {
    ...promotionPatterns,
    ...momentPatterns,
    ...conversationPatterns,
    ...noticePatterns,
  },
  // `{topic}` is in the nominative, so no preposition may govern it.
  topicHooks: {
    soft_sell: [
      'Für die Merkliste: {topic}',
      'Diesmal im Blick: {topic}',
      'Im Mittelpunkt: {topic}',
    ],
    story: [
      'Gerade Thema bei <mir|uns>: {topic}',
      '{topic}: ein Kapitel für sich',
      'Momentaufnahme: {topic}',
    ],
    teach: ['Kurz zum Thema: {topic}', 'Aus der Praxis: {topic}', 'Genauer hingeschaut: {topic}'],
    any: [
      'Im Fokus: {topic}',
      'Darum geht’s: {topic}',
      'Kurz notiert: {topic}',
      'Immer wieder ein Thema: {topic}',
      'Was <mich|uns> gerade beschäftigt: {topic}',
      'Kurz vor dem Weiterscrollen: {topic}',
      'Apropos: {topic}',
      'Aus der Nähe betrachtet: {topic}',
      '{topic}: ein paar Gedanken dazu',
      'Stichwort: {topic}',
    ],
  },
  tipLines: ['Kleiner Tipp: {tip}', 'Ein Tipp dazu: {tip}', 'Noch ein Tipp: {tip}'],
  videoLines: [
    'Alles dazu im Video. Fragen gern in die Kommentare.',
    'Die Details gibt es im Video.',
  ],
  defaultAddress: { social: 'informal', professional: 'formal' },
  shortCtas: {
    save: ['Für später speichern.', 'Gern speichern.'],
    share: ['Gern weitersagen.', 'Gern teilen.'],
  },
  professionalCtas: {
    save: ['Gern zum Nachlesen speichern.'],
    share: [
      '[Teile|Teilen Sie|Teilt] den Beitrag gern in [deinem|Ihrem|eurem] Netzwerk.',
      'Gern an alle weiterleiten, für die das interessant ist.',
    ],
  },
  linkLines: ['Mehr dazu: {link}', 'Alle Infos: {link}'],
  locationLines: [
    'Hier [findest du|finden Sie|findet ihr] <mich|uns>: {location}',
    'Standort: {location}',
  ],
  tradeLines,
  tradeProfiles,
  nicheAudiences: {},
  // A derived compound would need a linking s after some nouns.
  nicheHashtags: [],
  fallbackHashtags: ['einblicke', 'neuigkeiten', 'aktuelles', 'community', 'ineigenersache'],
};
