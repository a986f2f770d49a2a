import type { Catalog } from '../en';

export const common: Catalog['common'] = {
  back: 'Atrás',
  cancel: 'Cancelar',
  clearSearch: 'Borrar búsqueda',
  close: 'Cerrar',
  continue: 'Continuar',
  delete: 'Eliminar',
  done: 'Listo',
  loading: 'Cargando',
  openSettings: 'Abrir Ajustes',
  removeItem: 'Quitar {{item}}',
  retry: 'Reintentar',
  undo: 'Deshacer',
  tabs: { Today: 'Hoy', Create: 'Crear', Radar: 'Radar', Reels: 'Reels', Plan: 'Plan' },
  postType: {
    engage: 'Interacción',
    soft_sell: 'Venta sutil',
    story: 'Relato',
    teach: 'Educativo',
  },
  format: { feed: 'Feed', reel: 'Reel', story: 'Historia' },
  status: {
    draft: 'Borrador',
    scheduled: 'Programado',
    published: 'Publicado',
    missed: 'Atrasado',
  },
  storage: {
    saveFailed: 'No se pudo guardar. Tu trabajo sigue aquí. Libera espacio y vuelve a intentarlo.',
    unreadable_one:
      'No se pudo abrir {{count}} elemento guardado. Sigue en este teléfono y quizá lo recuperes al actualizar Hookline.',
    unreadable_other:
      'No se pudieron abrir {{count}} elementos guardados. Siguen en este teléfono y quizá los recuperes al actualizar Hookline.',
  },
  failure: {
    render: { title: 'Algo salió mal', message: 'Tus posts están a salvo en este teléfono.' },
    launch: {
      title: 'No se pudieron abrir tus posts',
      message: 'No se cambió nada. Libera espacio y vuelve a intentarlo.',
    },
    deletion: { title: 'No se pudo eliminar todo', message: 'Aún quedan datos en este teléfono.' },
  },
};
