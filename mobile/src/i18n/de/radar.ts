import type { Catalog } from '../en';

export const radar: Catalog['radar'] = {
  changeCountry: 'Land ändern: {{country}}',
  kindLabel: 'Art des Trends',
  kinds: { search: 'Suchtrends', hashtag: 'Hashtags', format: 'Formate' },
  headings: {
    search: 'Heute gesucht',
    hashtag: 'Diese Woche im Kommen',
    format: 'Diese Woche beliebt',
  },
  formats: { text: 'Text', link: 'Link', photo: 'Foto', carousel: 'Karussell', video: 'Video' },
  updatedToday: 'Stand: {{time}}',
  updatedOnDate: 'Stand: {{date}}, {{time}}',
  refresh: 'Aktualisieren',
  yourNiche: 'Deine Nische',
  percentage: '{{score}} %',
  score: 'Wert {{score}}',
  scoreLabel: 'Wert',
  changeLabel: 'Tendenz',
  change: { up: 'Plus {{points}}', down: 'Minus {{points}}', none: 'Unverändert' },
  sampleData: 'Beispieldaten',
  sources: {
    google_trends: 'Datenquelle: Google Trends',
    mastodon: 'Datenquelle: Mastodon',
    bluesky: 'Datenquelle: Discover-Feed von Bluesky',
    sample: 'Beispieldaten: Diese Zahlen sind erfunden.',
  },
  scopes: {
    country: 'Gilt für: {{country}}',
    language: 'Gilt für: die Hauptsprache deines Landes, länderübergreifend',
    global: 'Gilt weltweit, überwiegend auf Englisch',
  },
  explanations: {
    search:
      'Das meistgesuchte Thema der letzten 24 Stunden hat den Wert 100. Der Pfeil zeigt die Veränderung in den letzten 3 Stunden.',
    hashtag:
      'Der Hashtag, den diese Woche die meisten Konten nutzen, hat den Wert 100. Der Pfeil vergleicht die letzten 3 Tage mit den 3 davor.',
    format:
      'Der Wert ist der Anteil des Formats an den beliebten Posts dieser Woche. Der Pfeil vergleicht ihn mit der Vorwoche. In deinen Netzwerken kann es anders aussehen.',
  },
  offline: {
    title: 'Trends sind offline nicht verfügbar.',
    message: 'Posts schreiben und planen kannst du trotzdem.',
  },
  empty: {
    title: 'Keine Daten für dieses Land',
    message: 'Schau später wieder vorbei oder sieh dir die anderen Listen an.',
  },
  createWithThis: 'Post erstellen',
  createEffects: {
    search: 'Erstellt einen Post mit diesem Suchbegriff als Idee.',
    hashtag: 'Erstellt einen Post mit diesem Hashtag.',
    format: 'Erstellt einen Post im Format {{format}}.',
  },
  topTrend: { title: 'Top-Trend', empty: 'Radar öffnen' },
};
