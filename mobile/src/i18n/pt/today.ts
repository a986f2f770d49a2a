import type { Catalog } from '../en';

export const today: Catalog['today'] = {
  settings: 'Ajustes',
  create: 'Criar',
  quota: 'Posts grátis para hoje: {{remaining}}/{{limit}}',
  unlimited: 'Premium · posts ilimitados',
  empty: {
    title: 'Sua semana está livre',
    message: 'Nenhum post agendado. Crie um ou use o Autopilot.',
    autopilot: 'Usar o Autopilot',
  },
  nextPost: {
    title: 'Próximo post · {{time}}',
    open: 'Abrir o post: {{hook}}',
    copyAndOpen: 'Copiar e abrir',
    due: 'É agora',
    dueYesterday: 'Era para ontem',
    inMinutes: 'em {{minutes}} min',
    inHours: 'em {{hours}} h',
    tomorrow: 'Amanhã',
  },
  missed: {
    count_one: '{{count}} post atrasado',
    count_other: '{{count}} posts atrasados',
    review: 'Revisar',
  },
  goal: {
    title: 'Meta semanal',
    progress: 'Publicados na semana: {{published}} de {{goal}}',
    remaining_one: 'Falta {{count}}',
    remaining_other: 'Faltam {{count}}',
    reached: 'Meta batida',
  },
  tools: 'Ferramentas',
  lockedTool: '{{tool}}, Premium',
};
