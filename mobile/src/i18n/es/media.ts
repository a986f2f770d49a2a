import type { Catalog } from '../en';

export const media: Catalog['media'] = {
  next: 'Siguiente',
  recents: 'Recientes',
  chooseAlbum: 'Álbum: {{album}}',
  limitedAccess: 'Hookline solo ve lo que seleccionaste.',
  manageAccess: 'Gestionar',
  allowAccess: 'Permitir acceso',
  loadFailed: 'No se pudo abrir tu galería',
  reload: 'Volver a buscar',
  photo: {
    title: 'Elige una foto',
    item: 'Foto {{position}}',
    permissionTitle: 'Escribe a partir de tus fotos',
    permissionMessage:
      'Permite el acceso a tu galería para elegir una foto. Nunca sale de este teléfono.',
    empty: 'Aún no hay fotos aquí',
  },
  video: {
    title: 'Elige un video',
    item: 'Video {{position}}, {{duration}}',
    permissionTitle: 'Crea reels con tus videos',
    permissionMessage:
      'Permite el acceso a tu galería para elegir un video y guardar tu reel. Nunca sale de este teléfono.',
    empty: 'Aún no hay videos aquí',
  },
};
