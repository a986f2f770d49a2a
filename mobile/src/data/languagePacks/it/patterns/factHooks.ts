import type { FactHook } from '../../../../domain/writing/patterns';

export const factHooks: FactHook[] = [
  {
    pattern:
      /\b(\d+ (?:ore|giorni|settimane|mesi) di (?:lievitazione|fermentazione|cottura|stagionatura|maturazione))/i,
    intents: ['behindTheScenes', 'update', 'product', 'launch', 'showcase'],
    hooks: ['{fact}, senza scorciatoie', 'Il segreto? {fact}'],
  },
  {
    pattern: /(?:dopo|volut[ie]) (\d+ (?:tentativi|prove))\b/i,
    intents: ['behindTheScenes', 'anecdote', 'update', 'launch', 'showcase', 'milestone'],
    hooks: ['{fact} dopo…', 'Per certe cose ci vogliono {fact}'],
  },
  {
    pattern: /\b((?:\d\d+ ore|\d+ (?:giorni|settimane|mesi)) di (?:lavoro|cantiere))\b/i,
    intents: ['behindTheScenes', 'launch', 'showcase', 'product'],
    hooks: ['{fact} per arrivare fin qui', 'Cosa c’è dietro {fact}'],
  },
  {
    pattern: /(ultim[ie] \d+ (?:posti|tavoli|pezzi|copie|biglietti))\b/i,
    intents: ['offer', 'booking', 'product', 'event', 'launch'],
    hooks: ['{fact}: chi prima arriva…', '{fact}, meglio non aspettare'],
  },
  {
    pattern: /((?:fino al )?\d+ ?% di sconto|sconto del \d+ ?%)/i,
    intents: ['offer'],
    hooks: ['{fact}: suona bene, no?', '{fact}? [Hai|Avete] letto bene.'],
  },
  {
    pattern: /(metà prezzo|(?:spedizione|consegna) gratuita|happy hour)/i,
    intents: ['offer'],
    hooks: ['Qualcuno ha detto {fact}?'],
  },
  {
    pattern:
      /(?<!quasi|verso i|ai?)(?:^| )(\d[\d,.k]+ (?:followers?|iscritti|ordini|clienti|recensioni))\b/i,
    intents: ['milestone', 'thanks'],
    hooks: ['{fact}, e altrettanti grazie', '{fact}. Chi l’avrebbe detto?'],
  },
  {
    pattern: /(?:compiamo|festeggiamo) ((?:[2-9]|\d\d) anni)\b/i,
    intents: ['milestone', 'thanks'],
    hooks: ['{fact}, e sembra ieri', '{fact} e non sentirli'],
  },
  {
    pattern:
      /(?<!(?:entro|fino a|da) )\b(stasera|domani|questo (?:weekend|sabato|[a-z]{4,7}dì)|questa domenica)/i,
    intents: ['event'],
    hooks: ['Programmi per {fact}?', 'Ecco cosa fare {fact}'],
  },
  {
    pattern:
      /(?:sono volut[ie]|(?:ho|abbiamo) (?:messo|impiegato)) (\d+ (?:ore|giorni|settimane|mesi|sedute))(?! e mezz)\b/i,
    intents: ['behindTheScenes', 'launch', 'showcase', 'product'],
    hooks: ['{fact} per arrivare fin qui', '{fact}, ed ecco il risultato'],
  },
  {
    pattern: /\b(prima (?:lezione|consulenza|prova)) (?:è )?(?:gratuita|gratis)$/i,
    intents: ['offer', 'event', 'launch', 'booking'],
    hooks: ['La {fact} la <offro io|offriamo noi>'],
  },
  {
    pattern: /\b(ancora [2-9] (?:date libere|camere libere|posti liberi|tavoli liberi))/i,
    intents: ['booking'],
    hooks: ['{fact}: chi si fa avanti?'],
  },
  {
    pattern: /\b(?:ogni|tutti i) ((?:lune|marte|mercole|giove|vener)dì)(?!,? (?:e |[a-z]+dì))/i,
    intents: ['event', 'offer'],
    hooks: ['Un motivo in più per amare il {fact}'],
  },
  {
    pattern:
      /\b(?:cerchiamo|cercasi) (?:una? )?(barista|camerier[ea]|cuoc[oa]|pizzaiol[oa]|commess[oa]|parrucchier[ea]|meccanico|estetista)(?= |$)(?! [eo] )/i,
    intents: ['hiring'],
    hooks: ['Un posto da {fact}: chi si fa avanti?'],
  },
];
