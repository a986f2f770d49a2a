import type { Catalog } from '../en';

export const today: Catalog['today'] = {
  settings: 'Ajustes',
  create: 'Crear',
  quota: 'Posts gratis para hoy: {{remaining}}/{{limit}}',
  unlimited: 'Premium · posts ilimitados',
  empty: {
    title: 'Tienes la semana libre',
    message: 'No hay posts programados. Crea uno o usa Autopilot.',
    autopilot: 'Usar Autopilot',
  },
  nextPost: {
    title: 'Próximo post · {{time}}',
    open: 'Abrir el post: {{hook}}',
    copyAndOpen: 'Copiar y abrir',
    due: 'Es la hora',
    dueYesterday: 'Era para ayer',
    inMinutes: 'en {{minutes}} min',
    inHours: 'en {{hours}} h',
    tomorrow: 'Mañana',
  },
  missed: {
    count_one: '{{count}} post atrasado',
    count_other: '{{count}} posts atrasados',
    review: 'Revisar',
  },
  goal: {
    title: 'Meta semanal',
    progress: '{{published}} de {{goal}} publicados esta semana',
    remaining_one: 'Falta {{count}}',
    remaining_other: 'Faltan {{count}}',
    reached: 'Meta cumplida',
  },
  tools: 'Herramientas',
  lockedTool: '{{tool}}, Premium',
};
