import type { FactHook } from '../../../domain/writing/patterns';

export const factHooks: FactHook[] = [
  {
    pattern:
      /\b(\d+ ?(?:h|heures|jours|semaines|mois) (?:de (?:fermentation|pousse|cuisson|séchage|maturation)|d’affinage))/i,
    categories: ['behindTheScenes', 'product', 'launch', 'restock', 'showcase'],
    hooks: ['{fact}, sans raccourci', 'Le secret ? {fact}'],
  },
  {
    pattern: /(?:après|fallu) (\d+ (?:essais|tentatives|tests))\b/i,
    categories: ['behindTheScenes', 'launch', 'restock', 'showcase', 'milestone'],
    hooks: ['{fact} plus tard…', 'Il aura fallu {fact}'],
  },
  {
    pattern:
      /\b((?:\d\d+ ?(?:h|heures)|\d+ (?:jours|semaines|mois)) de (?:travail|boulot|chantier))\b/i,
    categories: ['behindTheScenes', 'launch', 'restock', 'showcase', 'product'],
    hooks: ['{fact} pour en arriver là', 'Ce qui se cache derrière {fact}'],
  },
  {
    pattern: /(?:plus que|reste) (\d+ (?:places|créneaux|tables|exemplaires|pièces))/i,
    categories: ['goods', 'booking', 'invitation'],
    hooks: ['Plus que {fact}', 'Plus que {fact}, alors ne [tarde|tardez] pas trop'],
  },
  {
    pattern: /((?:jusqu’à )?(?:-\d+\s%|\d+\s% de (?:réduction|remise)))/i,
    categories: ['offer'],
    hooks: ['{fact}, ça [te|vous] dit ?', '{fact} ? [Tu as|Vous avez] bien lu.'],
  },
  {
    pattern: /(moitié prix|livraison (?:gratuite|offerte)|happy hour)/i,
    categories: ['offer'],
    hooks: ['Qui a dit {fact} ?'],
  },
  {
    pattern: /(?:^| )(\d[\d,. ]*k? (?:abonnés|followers|commandes|clients|membres|avis))\b/i,
    categories: ['milestone', 'thanks'],
    hooks: ['{fact}, et autant de mercis', '{fact}. Qui l’aurait cru ?'],
  },
  {
    pattern: /(?:déjà|nos) ((?:[2-9]|\d\d) ans)\b/i,
    categories: ['milestone', 'thanks'],
    hooks: ['{fact}. Que le temps passe vite.', '{fact}, et ce n’est pas fini'],
  },
  {
    pattern:
      /(?:^|(?<!avant|jusqu’à|dès|ferment|clôture) )(demain|ce (?:soir|week-end|dimanche|[a-z]{3,6}di))\b/i,
    categories: ['invitation'],
    hooks: ['Rien de prévu {fact} ?', '[Ton|Votre] programme pour {fact} est tout trouvé'],
  },
  {
    pattern: /(premier cours (?:offert|gratuit)|première séance (?:offerte|gratuite))$/i,
    categories: ['offer', 'course', 'launch', 'booking'],
    hooks: ['{fact} : on essaie ?'],
  },
  {
    pattern: /\btous (les (?:[a-z]{3,6}dis|dimanches))\b(?!,| et)/i,
    categories: ['event', 'course', 'offer'],
    hooks: ['Une bonne raison d’aimer {fact}'],
  },
];
