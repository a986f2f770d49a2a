import type { Catalog } from '../en';

export const onboarding: Catalog['onboarding'] = {
  progress: 'Étape {{step}} sur {{total}}',
  privacy: 'Sans compte. Vos posts restent sur l’appareil.',
  skip: 'Passer',
  restore: 'Restaurer une sauvegarde',
  niche: {
    title: 'De quoi parlent vos posts ?',
    subtitle: 'Hookline y adapte vos hashtags, vos tendances et vos idées de posts.',
    label: 'Votre niche',
    placeholder: 'Boulangerie, yoga, apiculture…',
    error: 'Saisissez entre {{min}} et {{max}} caractères.',
  },
  country: {
    title: 'Où est votre audience ?',
    subtitle: 'Vous verrez les tendances et les jours fériés de ce pays.',
    search: 'Rechercher un pays',
    noMatch: 'Aucun pays ne correspond à « {{query}} »',
  },
  networks: {
    title: 'Où publiez-vous ?',
    subtitle: 'Choisissez jusqu’à 3 réseaux. Vos posts respecteront les limites de chacun.',
    required: 'Choisissez au moins un réseau.',
    limit: 'Vous pouvez en choisir {{max}}. Retirez-en un d’abord.',
  },
  voiceSamples: {
    title: 'Quel est votre style ?',
    subtitle:
      'Collez jusqu’à 3 de vos légendes. Hookline reprend votre ton, vos émojis et votre signature.',
    label: 'Légende {{position}}',
    placeholder: 'Collez une de vos légendes',
    add: 'Ajouter une légende',
    error: '{{max}} caractères au maximum.',
  },
  weeklyGoal: {
    title: 'À quel rythme voulez-vous publier ?',
    subtitle:
      'Mieux vaut un rythme tenable qu’une semaine intense. Vous pourrez le changer à tout moment.',
    unit_one: 'post par semaine',
    unit_other: 'posts par semaine',
    decrease: 'Moins de posts',
    increase: 'Plus de posts',
  },
  reminders: {
    title: 'Ne ratez plus le bon moment',
    subtitle:
      'Recevez un rappel à l’heure de publier. Un geste suffit pour copier le post et ouvrir le réseau.',
    sample: 'C’est l’heure de publier : votre accroche s’affiche ici',
    allow: 'Activer les rappels',
    decline: 'Plus tard',
  },
};
