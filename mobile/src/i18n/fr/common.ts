import type { Catalog } from '../en';

export const common: Catalog['common'] = {
  back: 'Retour',
  cancel: 'Annuler',
  clearSearch: 'Effacer la recherche',
  close: 'Fermer',
  continue: 'Continuer',
  delete: 'Supprimer',
  done: 'Terminé',
  loading: 'Chargement',
  openSettings: 'Ouvrir les réglages',
  removeItem: 'Retirer {{item}}',
  retry: 'Réessayer',
  undo: 'Annuler',
  tabs: { Today: 'Accueil', Create: 'Créer', Radar: 'Radar', Reels: 'Reels', Plan: 'Planning' },
  postType: {
    engage: 'Interaction',
    soft_sell: 'Vente douce',
    story: 'Récit',
    teach: 'Conseil',
  },
  format: { feed: 'Fil', reel: 'Reel', story: 'Story' },
  status: { draft: 'Brouillon', scheduled: 'Programmé', published: 'Publié', missed: 'Manqué' },
  storage: {
    saveFailed:
      'Enregistrement impossible. Votre travail est toujours là. Libérez de l’espace et réessayez.',
    unreadable_one:
      '{{count}} élément enregistré n’a pas pu être ouvert. Il reste sur ce téléphone, et une mise à jour de Hookline pourrait le récupérer.',
    unreadable_other:
      '{{count}} éléments enregistrés n’ont pas pu être ouverts. Ils restent sur ce téléphone, et une mise à jour de Hookline pourrait les récupérer.',
  },
  failure: {
    render: {
      title: 'Un problème est survenu',
      message: 'Vos posts sont en sécurité sur ce téléphone.',
    },
    launch: {
      title: 'Impossible d’ouvrir vos posts',
      message: 'Rien n’a été modifié. Libérez de l’espace et réessayez.',
    },
    deletion: {
      title: 'Suppression incomplète',
      message: 'Il reste des données sur ce téléphone.',
    },
  },
};
