import type { Catalog } from '../en';

export const widget: Catalog['widget'] = {
  nextPost: 'Nächster Post',
  noPost: 'Nichts geplant. Tippe für einen neuen Post.',
  untitledPost: 'Post ohne Titel',
  today: 'Heute {{time}} · {{network}}',
  tomorrow: 'Morgen {{time}} · {{network}}',
  laterDay: '{{date}} {{time}} · {{network}}',
  topTrend: 'Top-Trend',
  noTrend: 'Radar öffnen',
  weeklyGoal: 'Wochenziel',
  linkError: {
    unknown_link: 'Hookline kann diesen Link nicht öffnen.',
    idea_too_long: 'Diese Idee hat mehr als {{maxLength}} Zeichen. Versuch es mit einer kürzeren.',
    post_not_found: 'Dieser Post ist nicht auf diesem Handy.',
  },
};
