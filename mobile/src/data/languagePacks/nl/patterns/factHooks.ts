import type { FactHook } from '../../../../domain/writing/patterns';

export const factHooks: FactHook[] = [
  {
    pattern:
      /\b(?:rijst|rust|rijpt|rijpen|gaart|suddert|droogt|fermenteert) (\d+ (?:uur|dagen|weken|maanden))\b/i,
    intents: ['behindTheScenes', 'update', 'product', 'launch', 'showcase'],
    hooks: ['Het geheim? {fact} geduld', '{fact}, en geen minuut minder'],
  },
  {
    pattern: /\bna ((?:[2-9]|\d\d) (?:pogingen|keer proberen))\b/i,
    intents: ['behindTheScenes', 'anecdote', 'update', 'launch', 'showcase', 'milestone'],
    hooks: ['{fact} later…', 'Soms kost het {fact}'],
  },
  {
    pattern: /(?:^| )(\d+ (?:uur|dagen|weken|maanden)) (?:werk|aan gewerkt|mee bezig|bezig)\b/i,
    intents: ['behindTheScenes', 'launch', 'showcase', 'product'],
    hooks: ['{fact} werk in één post', 'Zo ziet {fact} werk eruit'],
  },
  {
    pattern:
      /\bnog (?:maar )?(\d+ (?:plek(?:ken|jes?)?|plaats(?:en|jes?)?|stuks|tickets|tafels?))\b/i,
    intents: ['offer', 'booking', 'product', 'event', 'launch'],
    hooks: ['Nog {fact}, dus wacht niet te lang', 'Nog {fact}. Iets voor [jou|u]?'],
  },
  {
    pattern: /(?:^| )((?:tot (?:wel )?)?(?:\d+%|€ ?\d+|\d+ euro) korting)\b/i,
    intents: ['offer'],
    hooks: ['Zin in {fact}?', '~{fact}? Ja, echt.'],
  },
  {
    pattern:
      /\b(halve prijs|\d ?\+ ?\d gratis|\d halen,? \d betalen|gratis (?:verzending|bezorging|levering|proefles))\b/i,
    intents: ['offer'],
    hooks: ['Zei daar iemand {fact}?'],
  },
  {
    pattern:
      /(?:^| )(\d[\d,.]*k? (?:volgers|abonnees|bestellingen|klanten|leden|reviews|downloads|luisteraars))\b/i,
    intents: ['milestone', 'thanks'],
    hooks: ['{fact}. Wat een getal.', '{fact}, wie had dat gedacht?'],
  },
  {
    pattern: /\b(?:bestaa[nt](?: [a-z]+){0,3}|vandaag|precies|alweer) (\d+ jaar)\b/i,
    intents: ['milestone', 'thanks'],
    hooks: ['{fact}. Waar blijft de tijd?', '{fact} alweer'],
  },
  {
    pattern:
      /\b(vanavond|morgen(?:avond)?|(?:dit|komend|volgend) weekend|(?:deze|komende|aanstaande) [a-z]{3,6}dag)\b/i,
    intents: ['event'],
    hooks: ['Al plannen voor {fact}?', 'Een goed plan voor {fact}'],
  },
  {
    pattern:
      /^(?:op )?((?:maan|dins|woens|donder|vrij|zater|zon)dag(?:avond|middag|ochtend)?(?: \d\d? (?:[a-z]+(?:ari|ber)|maart|april|mei|ju[nl]i|augustus))?)\b(?! \d| en | t\/m| tot)/i,
    intents: ['event'],
    hooks: ['Al plannen voor {fact}?', 'Houd {fact} maar vrij'],
  },
  {
    pattern:
      /^((?:de|het|onze|ons) [a-zà-ÿ]{4,}) (?:is|zijn) (?:er weer|(?:weer )?terug|weer op voorraad)\b/i,
    intents: ['launch'],
    hooks: ['Wie heeft {fact} gemist?'],
  },
  {
    pattern: /\bter waarde van (€ ?\d+(?:,\d\d)?|\d+ euro)(?![\d.])/i,
    intents: ['giveaway'],
    hooks: ['Zin in een prijs van {fact}?'],
  },
  {
    pattern:
      /\bom ([3-5] uur) (?:op$|opgestaan|begonnen met bakken|gaat de wekker|'s (?:ochtends|nachts))/i,
    intents: ['behindTheScenes'],
    hooks: ['Wie is er om {fact} al wakker?'],
  },
  {
    pattern: /^((?:[2-9]|\d\d) jaar) geleden\b/i,
    intents: ['anecdote', 'milestone'],
    hooks: ['Even {fact} terug in de tijd'],
  },
];
