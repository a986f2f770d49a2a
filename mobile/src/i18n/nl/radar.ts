import type { Catalog } from '../en';

export const radar: Catalog['radar'] = {
  changeCountry: 'Land wijzigen: {{country}}',
  kindLabel: 'Soort trend',
  kinds: { search: 'Zoektermen', hashtag: 'Hashtags', format: 'Formaten' },
  headings: {
    search: 'Vandaag veel gezocht',
    hashtag: 'Stijgers van de week',
    format: 'Populair deze week',
  },
  formats: { text: 'Tekst', link: 'Link', photo: 'Foto', carousel: 'Carrousel', video: 'Video' },
  updatedToday: 'Bijgewerkt om {{time}}',
  updatedOnDate: 'Bijgewerkt {{date}}, {{time}}',
  refresh: 'Vernieuwen',
  yourNiche: 'Je niche',
  percentage: '{{score}}%',
  score: 'Score {{score}}',
  scoreLabel: 'Score',
  changeLabel: 'Verschil',
  change: { up: '{{points}} gestegen', down: '{{points}} gedaald', none: 'Onveranderd' },
  sampleData: 'Voorbeelddata',
  sources: {
    google_trends: 'Bron: Google Trends',
    mastodon: 'Bron: Mastodon',
    bluesky: 'Bron: de Discover-feed van Bluesky',
    sample: 'Voorbeelddata: deze cijfers zijn verzonnen.',
  },
  scopes: {
    country: 'Gebied: {{country}}',
    language: 'Gebied: de hoofdtaal van je land, in alle landen',
    global: 'Gebied: wereldwijd, vooral in het Engels',
  },
  explanations: {
    search:
      'Het meest gezochte onderwerp van de afgelopen 24 uur scoort 100. De pijl toont het verschil in de laatste 3 uur.',
    hashtag:
      'De tag die deze week door de meeste accounts is gebruikt, scoort 100. De pijl vergelijkt de laatste 3 dagen met de 3 daarvoor.',
    format:
      'De score is het aandeel van elk formaat in de populaire posts van deze week. De pijl vergelijkt dat met vorige week. Op jouw netwerken kan het anders zijn.',
  },
  offline: {
    title: 'Trends zijn offline niet beschikbaar.',
    message: 'Je kunt gewoon blijven schrijven en plannen.',
  },
  empty: {
    title: 'Geen gegevens voor dit land',
    message: 'Kijk later nog eens of bekijk de andere lijsten.',
  },
  createWithThis: 'Maak er een post van',
  createEffects: {
    search: 'Start een post met deze zoekterm als idee.',
    hashtag: 'Start een post met deze hashtag.',
    format: 'Start een post in het formaat {{format}}.',
  },
  topTrend: { title: 'Toptrend', empty: 'Open Radar' },
};
