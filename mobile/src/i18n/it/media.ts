import type { Catalog } from '../en';

export const media: Catalog['media'] = {
  next: 'Avanti',
  recents: 'Recenti',
  chooseAlbum: 'Album: {{album}}',
  limitedAccess: 'Hookline vede solo gli elementi che hai scelto.',
  manageAccess: 'Gestisci',
  allowAccess: 'Consenti l’accesso',
  loadFailed: 'Impossibile aprire la galleria',
  reload: 'Aggiorna',
  photo: {
    title: 'Scegli una foto',
    item: 'Foto {{position}}',
    permissionTitle: 'Scrivi partendo dalle tue foto',
    permissionMessage:
      'Consenti l’accesso alla galleria per scegliere una foto. La foto resta su questo telefono.',
    empty: 'Ancora nessuna foto',
  },
  video: {
    title: 'Scegli un video',
    item: 'Video {{position}}, {{duration}}',
    permissionTitle: 'Crea reel dai tuoi video',
    permissionMessage:
      'Consenti l’accesso alla galleria per scegliere un video e salvare il reel. Tutto resta su questo telefono.',
    empty: 'Ancora nessun video',
  },
};
