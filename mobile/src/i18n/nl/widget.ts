import type { Catalog } from '../en';

export const widget: Catalog['widget'] = {
  nextPost: 'Volgende post',
  noPost: 'Niets gepland. Tik om een post te maken.',
  untitledPost: 'Post zonder titel',
  today: 'Vandaag {{time}} · {{network}}',
  tomorrow: 'Morgen {{time}} · {{network}}',
  laterDay: '{{date}} {{time}} · {{network}}',
  topTrend: 'Toptrend',
  noTrend: 'Open Radar',
  weeklyGoal: 'Weekdoel',
  linkError: {
    unknown_link: 'Hookline kan die link niet openen.',
    idea_too_long: 'Dat idee is langer dan {{maxLength}} tekens. Probeer een korter idee.',
    post_not_found: 'Die post staat niet op deze telefoon.',
  },
};
