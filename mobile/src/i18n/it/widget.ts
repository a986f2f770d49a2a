import type { Catalog } from '../en';

export const widget: Catalog['widget'] = {
  nextPost: 'Prossimo post',
  noPost: 'Nessun post in programma. Tocca per crearne uno.',
  untitledPost: 'Post senza titolo',
  today: 'Oggi {{time}} · {{network}}',
  tomorrow: 'Domani {{time}} · {{network}}',
  laterDay: '{{date}} {{time}} · {{network}}',
  topTrend: 'In tendenza',
  noTrend: 'Apri Radar',
  weeklyGoal: 'Obiettivo',
  linkError: {
    unknown_link: 'Hookline non può aprire questo link.',
    idea_too_long: 'L’idea supera i {{maxLength}} caratteri. Provane una più breve.',
    post_not_found: 'Il post non si trova su questo telefono.',
  },
};
