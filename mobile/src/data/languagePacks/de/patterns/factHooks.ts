import type { FactHook } from '../../../../domain/writing/patterns';

/** Each fact is captured in the nominative: "3 Jahre" matches and "3 Jahren" does not. */
export const factHooks: FactHook[] = [
  {
    pattern: /\b(?:ruh|reif|schmor|gär|köchel)(?:t|e?n) (\d+ (?:Stunden|Tage|Wochen|Monate))\b/,
    intents: ['behindTheScenes', 'update', 'product', 'launch', 'showcase'],
    hooks: ['Gut Ding will {fact} haben', '{fact} Geduld'],
  },
  {
    pattern:
      /(?:^|(?<!bis) )(\d+ (?:Stunden|Tage|Wochen|Monate)) (?:Arbeit|Handarbeit|(?:dran |daran )?gearbeitet)\b/,
    intents: ['behindTheScenes', 'launch', 'showcase', 'product'],
    hooks: ['Hier stecken {fact} Arbeit drin', '{fact} später …'],
  },
  {
    pattern: /\b(\d+ (?:Versuche|Anläufe))\b/,
    intents: ['behindTheScenes', 'anecdote', 'update', 'launch', 'showcase'],
    hooks: ['{fact} später …', 'Manches braucht eben {fact}'],
  },
  {
    pattern: /\b[Nn]ur noch (\d+ (?:Plätze|Termine|Stück|Tickets|Karten|Gläser|Tische))\b/,
    intents: ['offer', 'booking', 'product', 'event', 'launch'],
    hooks: ['Nur noch {fact}', 'Es wird knapp: noch {fact}'],
  },
  {
    pattern: /((?:bis zu )?\b\d[\d,]*\s?(?:%|Prozent)) (?:Rabatt|auf|günstiger|reduziert)/,
    intents: ['offer'],
    hooks: ['Lust, {fact} zu sparen?', '~{fact} Rabatt? Ja, wirklich.'],
  },
  {
    pattern: /\b(zum halben Preis|versandkostenfrei|\d zum Preis von \d(?![\d,]))/,
    intents: ['offer'],
    hooks: ['{fact}? Richtig gelesen.'],
  },
  {
    pattern:
      /(?:^|für |haben |habe |die )(\d[\d.]*k? (?:Follower|Abonnenten|Bestellungen|Bewertungen))\b/,
    intents: ['milestone', 'thanks'],
    hooks: ['{fact}. Was für eine Zahl!', '{fact}, kaum zu glauben'],
  },
  {
    pattern: /(?:^|(?:feiern?|feiere|wird|werden) (?:heute )?)(\d+ Jahre)\b/,
    intents: ['milestone', 'thanks'],
    hooks: ['{fact}. Wo ist die Zeit geblieben?', '{fact} voller Geschichten'],
  },
  {
    pattern:
      /(?<!(?:[Jj]eden|[Aa]b|bis|zum|und|[Ii]mmer) )\b((?:Mon|Diens|Donners|Frei|Sams|Sonn)tag|Mittwoch)\b(?! und| bis|,? (?:den |dem )?\d+\.)/,
    intents: ['event'],
    hooks: ['Am {fact} schon etwas vor?', 'Der Plan für {fact} steht'],
  },
  {
    pattern:
      /^(?:[Dd](?:er|ie|as) |[Uu]nsere? )?([A-ZÄÖÜ][a-zäöüß]{4,}) (?:ist|sind) (?:endlich )?wieder (?:verfügbar|erhältlich|auf Lager)/,
    intents: ['launch', 'product'],
    hooks: ['{fact}: Nachschub ist da'],
  },
  {
    pattern: /(?:^|Wohnung,? |[Hh]aus,? |Zimmer,? )(\d{2,3} ?(?:qm|m²))/,
    intents: ['product', 'launch'],
    hooks: ['{fact} für neue Pläne'],
  },
  {
    pattern: /\b(?:um|seit|ab) ([2-5] Uhr) (?:morgens|früh|nachts|in der Backstube)/i,
    intents: ['behindTheScenes'],
    hooks: ['{fact}, und fast alle schlafen noch', 'Wer ist um {fact} schon wach?'],
  },
];
