import type { Catalog } from '../en';

export const today: Catalog['today'] = {
  settings: 'Einstellungen',
  create: 'Erstellen',
  quota: 'Heute noch {{remaining}}/{{limit}} Gratis-Posts',
  unlimited: 'Premium · Posts ohne Limit',
  empty: {
    title: 'Deine Woche ist noch frei',
    message: 'Keine Posts geplant – erstelle einen oder starte den Autopiloten.',
    autopilot: 'Autopilot starten',
  },
  nextPost: {
    title: 'Nächster Post · {{time}}',
    open: 'Post öffnen: {{hook}}',
    copyAndOpen: 'Kopieren & öffnen',
    due: 'Jetzt fällig',
    dueYesterday: 'Seit gestern fällig',
    inMinutes: 'in {{minutes}} Min.',
    inHours: 'in {{hours}} Std.',
    tomorrow: 'Morgen',
  },
  missed: {
    count_one: '{{count}} verpasster Post',
    count_other: '{{count}} verpasste Posts',
    review: 'Ansehen',
  },
  goal: {
    title: 'Wochenziel',
    progress: 'Diese Woche {{published}} von {{goal}} gepostet',
    remaining_one: 'Noch {{count}} Post',
    remaining_other: 'Noch {{count}} Posts',
    reached: 'Ziel erreicht',
  },
  tools: 'Tools',
  lockedTool: '{{tool}}, Premium',
};
