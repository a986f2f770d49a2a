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
    pattern: /(?:^| )(\d[\d,.]*k? (?:followers?|iscritti|ordini|clienti|recensioni))\b/i,
    intents: ['milestone', 'thanks'],
    hooks: ['{fact}, e altrettanti grazie', '{fact}. Chi l’avrebbe detto?'],
  },
  {
    pattern: /(?:compiamo|festeggiamo) ((?:[2-9]|\d\d) anni)\b/i,
    intents: ['milestone', 'thanks'],
    hooks: ['{fact}, e sembra ieri', '{fact} e non sentirli'],
  },
  {
    pattern: /\b(stasera|domani|questo (?:weekend|sabato|[a-z]{4,7}dì)|questa domenica)/i,
    intents: ['event'],
    hooks: ['Programmi per {fact}?', 'Ecco cosa fare {fact}'],
  },
];
