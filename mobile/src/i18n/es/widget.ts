import type { Catalog } from '../en';

export const widget: Catalog['widget'] = {
  nextPost: 'Próximo post',
  noPost: 'No hay posts programados. Toca para crear uno.',
  untitledPost: 'Post sin título',
  today: 'Hoy {{time}} · {{network}}',
  tomorrow: 'Mañana {{time}} · {{network}}',
  laterDay: '{{date}} {{time}} · {{network}}',
  topTrend: 'En tendencia',
  noTrend: 'Abrir Radar',
  weeklyGoal: 'Meta semanal',
  linkError: {
    unknown_link: 'Hookline no puede abrir ese enlace.',
    idea_too_long: 'Esa idea supera los {{maxLength}} caracteres. Prueba con una más corta.',
    post_not_found: 'Ese post no está en este teléfono.',
  },
};
