import type { Catalog } from '../en';

export const media: Catalog['media'] = {
  next: 'Volgende',
  recents: 'Recent',
  chooseAlbum: 'Album: {{album}}',
  limitedAccess: 'Hookline ziet alleen wat je hebt gekozen.',
  manageAccess: 'Beheren',
  allowAccess: 'Toegang geven',
  loadFailed: 'Kan je galerij niet openen',
  reload: 'Opnieuw zoeken',
  photo: {
    title: 'Kies een foto',
    item: 'Foto {{position}}',
    permissionTitle: 'Maak posts van je foto’s',
    permissionMessage:
      'Geef toegang tot je galerij om een foto te kiezen. Die blijft altijd op deze telefoon.',
    empty: 'Hier staan nog geen foto’s',
  },
  video: {
    title: 'Kies een video',
    item: 'Video {{position}}, {{duration}}',
    permissionTitle: 'Maak reels van je video’s',
    permissionMessage:
      'Geef toegang tot je galerij om een video te kiezen en je reel op te slaan. Alles blijft op deze telefoon.',
    empty: 'Hier staan nog geen video’s',
  },
};
