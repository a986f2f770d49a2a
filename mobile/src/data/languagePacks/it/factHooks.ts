import type { FactHook } from '../../../domain/writing/patterns';

export const factHooks: FactHook[] = [
  {
    pattern:
      /\b(\d+ (?:ore|giorni|settimane|mesi) di (?:lievitazione|fermentazione|cottura|stagionatura|maturazione))/i,
    categories: ['work', 'product', 'launch', 'restock'],
    hooks: ['{fact}, senza scorciatoie', 'Il segreto? {fact}'],
  },
  {
    pattern: /(?:dopo|volut[ie]) (\d+ (?:tentativi|prove))\b/i,
    categories: ['work', 'launch', 'restock', 'milestone'],
    hooks: ['{fact} dopo…', 'Per certe cose ci vogliono {fact}'],
  },
  {
    pattern: /\b((?:\d\d+ ore|\d+ (?:giorni|settimane|mesi)) di (?:lavoro|cantiere))\b/i,
    categories: ['work', 'launch', 'restock', 'product'],
    hooks: ['{fact} per arrivare fin qui', 'Cosa c’è dietro {fact}'],
  },
  {
    pattern: /(ultim[ie] \d+ (?:posti|tavoli|pezzi|copie|biglietti))\b/i,
    categories: ['goods', 'booking', 'invitation'],
    hooks: ['{fact}: chi prima arriva…', '{fact}, meglio non aspettare'],
  },
  {
    pattern: /((?:fino al )?\d+ ?% di sconto|sconto del \d+ ?%)/i,
    categories: ['offer'],
    hooks: ['{fact}: suona bene, no?', '{fact}? [Hai|Avete] letto bene.'],
  },
  {
    pattern: /(metà prezzo|(?:spedizione|consegna) gratuita|happy hour)/i,
    categories: ['offer'],
    hooks: ['Qualcuno ha detto {fact}?'],
  },
  {
    pattern:
      /(?<!quasi|verso i|ai?)(?:^| )(\d[\d,.k]+ (?:followers?|iscritti|ordini|clienti|recensioni))\b/i,
    categories: ['milestone', 'thanks'],
    hooks: ['{fact}, e altrettanti grazie', '{fact}. Chi l’avrebbe detto?'],
  },
  {
    pattern:
      /(?<!(?:entro|fino a|da) )\b(stasera|domani|questo (?:weekend|sabato|[a-z]{4,7}dì)|questa domenica)/i,
    categories: ['invitation'],
    hooks: ['Programmi per {fact}?', 'Ecco cosa fare {fact}'],
  },
  {
    pattern:
      /(?:sono volut[ie]|(?:ho|abbiamo) (?:messo|impiegato)) (\d+ (?:ore|giorni|settimane|mesi|sedute))(?! e mezz)\b/i,
    categories: ['work', 'launch', 'restock', 'product'],
    hooks: ['{fact} per arrivare fin qui', '{fact}, ed ecco il risultato'],
  },
  {
    pattern: /\b(prima (?:lezione|consulenza|prova)) (?:è )?(?:gratuita|gratis)$/i,
    categories: ['offer', 'event', 'course', 'launch', 'restock', 'booking'],
    hooks: ['La {fact} la <offro io|offriamo noi>'],
  },
  {
    pattern: /\b(ancora [2-9] (?:date libere|camere libere|posti liberi|tavoli liberi))/i,
    categories: ['booking'],
    hooks: ['{fact}: chi si fa avanti?'],
  },
  {
    pattern: /\b(?:ogni|tutti i) ((?:lune|marte|mercole|giove|vener)dì)(?!,? (?:e |[a-z]+dì))/i,
    categories: ['event', 'course', 'offer'],
    hooks: ['Un motivo in più per amare il {fact}'],
  },
];
