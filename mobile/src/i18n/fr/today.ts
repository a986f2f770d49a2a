import type { Catalog } from '../en';

export const today: Catalog['today'] = {
  settings: 'Réglages',
  create: 'Créer',
  quota: 'Posts gratuits restants aujourd’hui : {{remaining}}/{{limit}}',
  unlimited: 'Premium · posts illimités',
  empty: {
    title: 'Votre semaine est à écrire',
    message: 'Aucun post prévu. Créez-en un ou lancez l’Autopilote.',
    autopilot: 'Lancer l’Autopilote',
  },
  nextPost: {
    title: 'Prochain post · {{time}}',
    open: 'Ouvrir le post : {{hook}}',
    copyAndOpen: 'Copier et ouvrir',
    due: 'C’est l’heure',
    dueYesterday: 'Prévu hier',
    inMinutes: 'dans {{minutes}} min',
    inHours: 'dans {{hours}} h',
    tomorrow: 'Demain',
  },
  missed: {
    count_one: '{{count}} post manqué',
    count_other: '{{count}} posts manqués',
    review: 'Voir',
  },
  goal: {
    title: 'Objectif hebdo',
    progress: 'Publiés cette semaine : {{published}} sur {{goal}}',
    remaining_one: 'Encore {{count}}',
    remaining_other: 'Encore {{count}}',
    reached: 'Objectif atteint',
  },
  tools: 'Outils',
  lockedTool: '{{tool}}, Premium',
};
