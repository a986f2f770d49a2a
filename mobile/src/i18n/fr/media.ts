import type { Catalog } from '../en';

export const media: Catalog['media'] = {
  next: 'Suivant',
  recents: 'Récents',
  chooseAlbum: 'Album : {{album}}',
  limitedAccess: 'Hookline ne voit que les éléments choisis.',
  manageAccess: 'Gérer',
  allowAccess: 'Autoriser l’accès',
  loadFailed: 'Impossible d’ouvrir votre galerie',
  reload: 'Actualiser',
  photo: {
    title: 'Choisir une photo',
    item: 'Photo {{position}}',
    permissionTitle: 'Écrivez à partir de vos photos',
    permissionMessage:
      'Autorisez l’accès à votre galerie pour choisir une photo. Elle ne quitte jamais ce téléphone.',
    empty: 'Pas encore de photo ici',
  },
  video: {
    title: 'Choisir une vidéo',
    item: 'Vidéo {{position}}, {{duration}}',
    permissionTitle: 'Transformez vos vidéos en reels',
    permissionMessage:
      'Autorisez l’accès à votre galerie pour choisir une vidéo et enregistrer votre reel. Rien ne quitte ce téléphone.',
    empty: 'Pas encore de vidéo ici',
  },
};
