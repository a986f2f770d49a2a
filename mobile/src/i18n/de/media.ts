import type { Catalog } from '../en';

export const media: Catalog['media'] = {
  next: 'Weiter',
  recents: 'Zuletzt',
  chooseAlbum: 'Album: {{album}}',
  limitedAccess: 'Hookline sieht nur, was du ausgewählt hast.',
  manageAccess: 'Ändern',
  allowAccess: 'Zugriff erlauben',
  loadFailed: 'Deine Galerie ließ sich nicht öffnen',
  reload: 'Neu laden',
  photo: {
    title: 'Foto wählen',
    item: 'Foto {{position}}',
    permissionTitle: 'Posts aus deinen Fotos',
    permissionMessage:
      'Erlaube den Zugriff auf deine Galerie, um ein Foto zu wählen. Es bleibt auf diesem Handy.',
    empty: 'Noch keine Fotos',
  },
  video: {
    title: 'Video wählen',
    item: 'Video {{position}}, {{duration}}',
    permissionTitle: 'Reels aus deinen Videos',
    permissionMessage:
      'Erlaube den Zugriff auf deine Galerie, um ein Video zu wählen und dein Reel zu speichern. Es bleibt auf diesem Handy.',
    empty: 'Noch keine Videos',
  },
};
