import type { Catalog } from '../en';

export const radar: Catalog['radar'] = {
  changeCountry: 'Cambiar de país: {{country}}',
  kindLabel: 'Tipo de tendencia',
  kinds: { search: 'Búsquedas', hashtag: 'Hashtags', format: 'Formatos' },
  headings: {
    search: 'Búsquedas de hoy',
    hashtag: 'En alza esta semana',
    format: 'Populares esta semana',
  },
  formats: { text: 'Texto', link: 'Enlace', photo: 'Foto', carousel: 'Carrusel', video: 'Video' },
  updatedToday: 'Actualizado: {{time}}',
  updatedOnDate: 'Actualizado: {{date}}, {{time}}',
  refresh: 'Actualizar',
  yourNiche: 'Tu nicho',
  percentage: '{{score}}%',
  score: 'Puntuación: {{score}}',
  scoreLabel: 'Puntuación',
  changeLabel: 'Cambio',
  change: { up: 'Sube {{points}}', down: 'Baja {{points}}', none: 'Sin cambios' },
  sampleData: 'Datos de ejemplo',
  sources: {
    google_trends: 'Fuente: Google Trends',
    mastodon: 'Fuente: Mastodon',
    bluesky: 'Fuente: feed Discover de Bluesky',
    sample: 'Datos de ejemplo: las cifras son ficticias.',
  },
  scopes: {
    country: 'Ámbito: {{country}}',
    language: 'Ámbito: el idioma principal de tu país, en todo el mundo',
    global: 'Ámbito: mundial, sobre todo en inglés',
  },
  explanations: {
    search:
      'El tema más buscado de las últimas 24 horas obtiene 100. La flecha muestra el cambio en las últimas 3 horas.',
    hashtag:
      'El hashtag usado por más cuentas esta semana obtiene 100. La flecha compara los últimos 3 días con los 3 anteriores.',
    format:
      'La puntuación es el porcentaje de cada formato entre los posts populares de esta semana. La flecha lo compara con la anterior. En tus redes puede variar.',
  },
  offline: {
    title: 'No hay tendencias sin conexión.',
    message: 'Puedes seguir escribiendo y programando tus posts.',
  },
  empty: {
    title: 'No hay datos de este país',
    message: 'Vuelve más tarde o mira las otras listas.',
  },
  createWithThis: 'Crear con esto',
  createEffects: {
    search: 'Empieza un post con esta búsqueda como idea.',
    hashtag: 'Empieza un post con este hashtag.',
    format: 'Empieza un post en formato {{format}}.',
  },
  topTrend: { title: 'En tendencia', empty: 'Abrir Radar' },
};
