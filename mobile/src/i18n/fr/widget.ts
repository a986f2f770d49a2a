import type { Catalog } from '../en';

export const widget: Catalog['widget'] = {
  nextPost: 'Prochain post',
  noPost: 'Aucun post prévu. Touchez pour créer.',
  untitledPost: 'Post sans titre',
  today: 'Auj. {{time}} · {{network}}',
  tomorrow: 'Demain {{time}} · {{network}}',
  laterDay: '{{date}} {{time}} · {{network}}',
  topTrend: 'Top tendance',
  noTrend: 'Ouvrir Radar',
  weeklyGoal: 'Objectif hebdo',
  linkError: {
    unknown_link: 'Hookline ne peut pas ouvrir ce lien.',
    idea_too_long: 'Cette idée dépasse {{maxLength}} caractères. Essayez plus court.',
    post_not_found: 'Ce post n’est pas sur ce téléphone.',
  },
};
