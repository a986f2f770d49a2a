import type { Catalog } from '../en';

export const today: Catalog['today'] = {
  settings: 'Impostazioni',
  create: 'Crea',
  quota: 'Post gratuiti rimasti oggi: {{remaining}}/{{limit}}',
  unlimited: 'Premium · post illimitati',
  empty: {
    title: 'Una settimana tutta da scrivere',
    message: 'Nessun post in programma: creane uno o avvia l’Autopilota.',
    autopilot: 'Avvia Autopilota',
  },
  nextPost: {
    title: 'Prossimo post · {{time}}',
    open: 'Apri il post: {{hook}}',
    copyAndOpen: 'Copia e apri',
    due: 'Adesso',
    dueYesterday: 'Era per ieri',
    inMinutes: 'tra {{minutes}} min',
    inHours: 'tra {{hours}} h',
    tomorrow: 'Domani',
  },
  missed: {
    count_one: '{{count}} post saltato',
    count_other: '{{count}} post saltati',
    review: 'Rivedi',
  },
  goal: {
    title: 'Questa settimana',
    progress: 'Pubblicati questa settimana: {{published}} su {{goal}}',
    remaining_one: 'Ancora {{count}}',
    remaining_other: 'Ancora {{count}}',
    reached: 'Obiettivo raggiunto',
  },
  tools: 'Strumenti',
  lockedTool: '{{tool}}, Premium',
};
