import type { FactHook } from '../../../domain/writing/patterns';

/** Each fact is captured in the nominative: "3 Jahre" matches and "3 Jahren" does not. */
export const factHooks: FactHook[] = [
  {
    pattern: /\b(?:ruh|reif|schmor|gär|köchel)(?:t|e?n) (\d+ (?:Stunden|Tage|Wochen|Monate))\b/,
    categories: ['behindTheScenes', 'product', 'launch', 'restock', 'showcase'],
    hooks: ['Dafür braucht es {fact} Geduld'],
  },
  {
    pattern:
      /(?:^|(?<!bis) )(\d+ (?:Stunden|Tage|Wochen|Monate)) (?:Arbeit|Handarbeit|(?:dran |daran )?gearbeitet)\b/,
    categories: ['behindTheScenes', 'launch', 'restock', 'showcase', 'product'],
    hooks: ['Hier stecken {fact} Arbeit drin'],
  },
  {
    pattern: /\b(\d+ (?:Versuche|Anläufe))\b/,
    categories: ['behindTheScenes', 'launch', 'restock', 'showcase'],
    hooks: ['{fact} später …', 'Manches braucht eben {fact}'],
  },
  {
    pattern: /\b[Nn]ur noch (\d+ (?:Plätze|Termine|Stück|Tickets|Karten|Gläser|Tische))\b/,
    categories: ['lastChance', 'booking', 'course', 'event'],
    hooks: ['Nur noch {fact}'],
  },
  {
    pattern: /((?:bis zu )?\b\d[\d,]*\s?(?:%|Prozent)) (?:Rabatt|auf|günstiger|reduziert)/,
    categories: ['offer'],
    hooks: ['Lust, {fact} zu sparen?', '~{fact} Rabatt? Ja, wirklich.'],
  },
  {
    pattern: /\b(zum halben Preis|versandkostenfrei|\d zum Preis von \d(?![\d,]))/,
    categories: ['offer'],
    hooks: ['{fact}? Richtig gelesen.'],
  },
  {
    pattern:
      /(?:^|für |haben |habe |die )(\d[\d.]*k? (?:Follower|Abonnenten|Bestellungen|Bewertungen))\b/,
    categories: ['milestone', 'thanks'],
    hooks: ['{fact}. Was für eine Zahl!', '{fact}, kaum zu glauben'],
  },
  {
    pattern: /\b(?:feiern?|feiere) (?:heute )?(\d+ Jahre)\b/,
    categories: ['milestone', 'thanks'],
    hooks: ['{fact}. Wo ist die Zeit geblieben?', '{fact} voller Geschichten'],
  },
  {
    pattern: /(?:^|Wohnung,? |[Hh]aus,? |Zimmer,? )(\d{2,3} ?(?:qm|m²))/,
    categories: ['listing'],
    hooks: ['{fact} für neue Pläne'],
  },
  {
    pattern: /\b(?:um|seit|ab) ([2-5] Uhr) (?:morgens|früh|nachts|in der Backstube)/i,
    categories: ['behindTheScenes'],
    hooks: ['{fact}, und fast alle schlafen noch', 'Wer ist um {fact} schon wach?'],
  },
];
