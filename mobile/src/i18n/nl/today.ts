import type { Catalog } from '../en';

export const today: Catalog['today'] = {
  settings: 'Instellingen',
  create: 'Maken',
  quota: 'Vandaag nog {{remaining}}/{{limit}} gratis posts',
  unlimited: 'Premium · onbeperkt posts',
  empty: {
    title: 'Je week ligt nog open',
    message: 'Geen posts gepland. Maak er een of start Autopilot.',
    autopilot: 'Start Autopilot',
  },
  nextPost: {
    title: 'Volgende post · {{time}}',
    open: 'Post openen: {{hook}}',
    copyAndOpen: 'Kopieer en open',
    due: 'Nu posten',
    dueYesterday: 'Van gisteren',
    inMinutes: 'over {{minutes}} min',
    inHours: 'over {{hours}} uur',
    tomorrow: 'Morgen',
  },
  missed: {
    count_one: '{{count}} gemiste post',
    count_other: '{{count}} gemiste posts',
    review: 'Bekijken',
  },
  goal: {
    title: 'Weekdoel',
    progress: '{{published}} van {{goal}} geplaatst deze week',
    remaining_one: 'Nog {{count}} te gaan',
    remaining_other: 'Nog {{count}} te gaan',
    reached: 'Doel gehaald',
  },
  tools: 'Tools',
  lockedTool: '{{tool}}, Premium',
};
