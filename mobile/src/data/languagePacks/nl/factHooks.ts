import type { FactHook } from '../../../domain/writing/patterns';

export const factHooks: FactHook[] = [
  {
    pattern:
      /\b(?:rijst|rust|rijpt|rijpen|gaart|suddert|droogt|fermenteert) (\d+ (?:uur|dagen|weken|maanden))\b/i,
    categories: ['behindTheScenes', 'product', 'launch', 'restock', 'showcase'],
    hooks: ['Het geheim? {fact} geduld', '{fact}, en geen minuut minder'],
  },
  {
    pattern: /\bna ((?:[2-9]|\d\d) (?:pogingen|keer proberen))\b/i,
    categories: ['behindTheScenes', 'launch', 'restock', 'showcase', 'milestone'],
    hooks: ['{fact} later…', 'Soms kost het {fact}'],
  },
  {
    pattern: /(?:^| )(\d+ (?:uur|dagen|weken|maanden)) (?:werk|aan gewerkt|mee bezig|bezig)\b/i,
    categories: ['behindTheScenes', 'launch', 'restock', 'showcase', 'product'],
    hooks: ['{fact} werk in één post', 'Zo ziet {fact} werk eruit'],
  },
  {
    pattern:
      /\bnog (?:maar )?(\d+ (?:plek(?:ken|jes?)?|plaats(?:en|jes?)?|stuks|tickets|tafels?))\b/i,
    categories: ['goods', 'booking', 'invitation'],
    hooks: ['Nog {fact}, dus wacht niet te lang', 'Nog {fact}. Iets voor [jou|u|jullie]?'],
  },
  {
    pattern: /(?:^| )((?:tot (?:wel )?)?(?:\d+%|€ ?\d+|\d+ euro) korting)\b/i,
    categories: ['offer'],
    hooks: ['Zin in {fact}?', '~{fact}? Ja, echt.'],
  },
  {
    pattern:
      /\b(halve prijs|\d ?\+ ?\d gratis|\d halen,? \d betalen|gratis (?:verzending|bezorging|levering|proefles))\b/i,
    categories: ['offer'],
    hooks: ['Zei daar iemand {fact}?'],
  },
  {
    pattern:
      /(?:^| )(\d[\d,.]*k? (?:volgers|abonnees|bestellingen|klanten|leden|reviews|downloads|luisteraars))\b/i,
    categories: ['milestone', 'thanks'],
    hooks: ['{fact}. Wat een getal.', '{fact}, wie had dat gedacht?'],
  },
  {
    pattern: /\b(?:bestaa[nt](?: [a-z]+){0,3}|vandaag|precies|alweer) (\d+ jaar)\b/i,
    categories: ['milestone', 'thanks'],
    hooks: ['{fact}. Waar blijft de tijd?', '{fact} alweer'],
  },
  {
    pattern:
      /\b(vanavond|morgen(?:avond)?|(?:dit|komend|volgend) weekend|(?:deze|komende|aanstaande) [a-z]{3,6}dag)\b/i,
    categories: ['invitation'],
    hooks: ['Al plannen voor {fact}?', 'Een goed plan voor {fact}'],
  },
  {
    pattern:
      /^(?:op )?((?:maan|dins|woens|donder|vrij|zater|zon)dag(?:avond|middag|ochtend)?(?: \d\d? (?:[a-z]+(?:ari|ber)|maart|april|mei|ju[nl]i|augustus))?)\b(?! \d| en | t\/m| tot)/i,
    categories: ['invitation'],
    hooks: ['Al plannen voor {fact}?', 'Houd {fact} maar vrij'],
  },
  {
    pattern: /\bter waarde van (€ ?\d+(?:,\d\d)?|\d+ euro)(?![\d.])/i,
    categories: ['giveaway'],
    hooks: ['Zin in een prijs van {fact}?'],
  },
  {
    pattern:
      /\bom ([3-5] uur) (?:op$|opgestaan|begonnen met bakken|gaat de wekker|'s (?:ochtends|nachts))/i,
    categories: ['behindTheScenes'],
    hooks: ['Wie is er om {fact} al wakker?'],
  },
  {
    pattern: /^((?:[2-9]|\d\d) jaar) geleden\b/i,
    categories: ['milestone'],
    hooks: ['Even {fact} terug in de tijd'],
  },
];
