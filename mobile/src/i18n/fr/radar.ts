import type { Catalog } from '../en';

export const radar: Catalog['radar'] = {
  changeCountry: 'Changer de pays : {{country}}',
  kindLabel: 'Type de tendance',
  kinds: { search: 'Recherches', hashtag: 'Hashtags', format: 'Formats' },
  headings: {
    search: 'Recherches du jour',
    hashtag: 'En hausse cette semaine',
    format: 'Populaires cette semaine',
  },
  formats: { text: 'Texte', link: 'Lien', photo: 'Photo', carousel: 'Carrousel', video: 'Vidéo' },
  updatedToday: 'Actualisé à {{time}}',
  updatedOnDate: 'Actualisé le {{date}} à {{time}}',
  refresh: 'Actualiser',
  yourNiche: 'Votre niche',
  percentage: '{{score}} %',
  score: 'Score {{score}}',
  scoreLabel: 'Score',
  changeLabel: 'Évolution',
  change: { up: 'En hausse de {{points}}', down: 'En baisse de {{points}}', none: 'Stable' },
  sampleData: 'Données d’exemple',
  sources: {
    google_trends: 'Source : Google Trends',
    mastodon: 'Source : Mastodon',
    bluesky: 'Source : fil Discover de Bluesky',
    sample: 'Données d’exemple : ces chiffres sont fictifs.',
  },
  scopes: {
    country: 'Zone : {{country}}',
    language: 'Zone : monde entier, dans la langue principale de votre pays',
    global: 'Zone : monde entier, surtout en anglais',
  },
  explanations: {
    search:
      'Le sujet le plus recherché des dernières 24 heures obtient 100. La flèche montre l’évolution sur les 3 dernières heures.',
    hashtag:
      'Le hashtag utilisé par le plus de comptes cette semaine obtient 100. La flèche compare les 3 derniers jours aux 3 précédents.',
    format:
      'Le score est la part de chaque format dans les posts populaires de la semaine. La flèche le compare à la semaine précédente. Les résultats peuvent varier sur vos réseaux.',
  },
  offline: {
    title: 'Pas de tendances hors ligne.',
    message: 'Vous pouvez toujours écrire et programmer vos posts.',
  },
  empty: {
    title: 'Aucune donnée pour ce pays',
    message: 'Revenez plus tard ou consultez les autres listes.',
  },
  createWithThis: 'En faire un post',
  createEffects: {
    search: 'Crée un post à partir de cette recherche.',
    hashtag: 'Crée un post avec ce hashtag.',
    format: 'Crée un post au format {{format}}.',
  },
  topTrend: { title: 'Top tendance', empty: 'Ouvrir Radar' },
};
