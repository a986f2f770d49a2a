import type { Catalog } from '../en';

export const widget: Catalog['widget'] = {
  nextPost: 'Prossimo post',
  noPost: 'Nessun post previsto. Tocca per crearne uno.',
  untitledPost: 'Post senza titolo',
  today: 'Oggi {{time}} · {{network}}',
  tomorrow: 'Domani {{time}} · {{network}}',
  laterDay: '{{date}} {{time}} · {{network}}',
  topTrend: 'Top trend',
  noTrend: 'Apri Radar',
  weeklyGoal: 'Obiettivo',
  linkError: {
    unknown_link: 'Hookline non può aprire questo link.',
    idea_too_long: 'L’idea supera i {{maxLength}} caratteri. Provane una più breve.',
    post_not_found: 'Questo post non è su questo telefono.',
  },
};
