import type { Catalog } from '../en';

export const radar: Catalog['radar'] = {
  changeCountry: 'Cambia paese: {{country}}',
  kindLabel: 'Tipo di trend',
  kinds: { search: 'Ricerche', hashtag: 'Hashtag', format: 'Formati' },
  headings: {
    search: 'Ricerche di oggi',
    hashtag: 'In crescita questa settimana',
    format: 'Popolari questa settimana',
  },
  formats: { text: 'Testo', link: 'Link', photo: 'Foto', carousel: 'Carosello', video: 'Video' },
  updatedToday: 'Aggiornato alle {{time}}',
  updatedOnDate: 'Aggiornato: {{date}}, {{time}}',
  refresh: 'Aggiorna',
  yourNiche: 'La tua nicchia',
  percentage: '{{score}}%',
  score: 'Punteggio {{score}}',
  scoreLabel: 'Punteggio',
  changeLabel: 'Variazione',
  change: { up: 'Sale di {{points}}', down: 'Scende di {{points}}', none: 'Stabile' },
  sampleData: 'Dati di esempio',
  sources: {
    google_trends: 'Fonte: Google Trends',
    mastodon: 'Fonte: Mastodon',
    bluesky: 'Fonte: feed Discover di Bluesky',
    sample: 'Dati di esempio: questi numeri sono inventati.',
  },
  scopes: {
    country: 'Area: {{country}}',
    language: 'Area: ovunque, nella lingua principale del tuo paese',
    global: 'Area: tutto il mondo, soprattutto in inglese',
  },
  explanations: {
    search:
      'Il tema più cercato nelle ultime 24 ore vale 100. La freccia mostra la variazione delle ultime 3 ore.',
    hashtag:
      'L’hashtag usato da più account questa settimana vale 100. La freccia confronta gli ultimi 3 giorni con i 3 precedenti.',
    format:
      'Il punteggio è la quota di ogni formato tra i post popolari della settimana. La freccia mostra la variazione rispetto alla settimana precedente. Sui tuoi social può essere diverso.',
  },
  offline: {
    title: 'Trend non disponibili offline.',
    message: 'Puoi comunque scrivere e programmare i tuoi post.',
  },
  empty: {
    title: 'Nessun dato per questo paese',
    message: 'Riprova più tardi o guarda gli altri elenchi.',
  },
  createWithThis: 'Crea un post',
  createEffects: {
    search: 'Crea un post con questa ricerca come idea.',
    hashtag: 'Crea un post con questo hashtag.',
    format: 'Crea un post in formato {{format}}.',
  },
  topTrend: { title: 'In tendenza', empty: 'Apri Radar' },
};
