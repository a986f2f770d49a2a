import type { Catalog } from '../en';

export const widget: Catalog['widget'] = {
  nextPost: 'Próximo post',
  noPost: 'Nenhum post agendado. Toque para criar.',
  untitledPost: 'Post sem título',
  today: 'Hoje {{time}} · {{network}}',
  tomorrow: 'Amanhã {{time}} · {{network}}',
  laterDay: '{{date}} {{time}} · {{network}}',
  topTrend: 'Em alta',
  noTrend: 'Abrir o Radar',
  weeklyGoal: 'Meta semanal',
  linkError: {
    unknown_link: 'O Hookline não consegue abrir esse link.',
    idea_too_long: 'Essa ideia passa de {{maxLength}} caracteres. Tente uma mais curta.',
    post_not_found: 'Esse post não está neste celular.',
  },
};
