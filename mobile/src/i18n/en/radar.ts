export const radar = {
  changeCountry: 'Change country: {{country}}',
  kindLabel: 'Kind of trend',
  kinds: { search: 'Searches', hashtag: 'Hashtags', format: 'Formats' },
  headings: {
    search: 'Today’s searches',
    hashtag: 'Rising this week',
    format: 'Popular this week',
  },
  formats: { text: 'Text', link: 'Link', photo: 'Photo', carousel: 'Carousel', video: 'Video' },
  updatedToday: 'Updated {{time}}',
  updatedOnDate: 'Updated {{date}}, {{time}}',
  refresh: 'Refresh',
  yourNiche: 'Your niche',
  percentage: '{{score}}%',
  score: 'Score {{score}}',
  scoreLabel: 'Score',
  changeLabel: 'Change',
  change: { up: 'Up {{points}}', down: 'Down {{points}}', none: 'No change' },
  sampleData: 'Sample data',
  sources: {
    google_trends: 'Data source: Google Trends',
    mastodon: 'Data source: Mastodon',
    bluesky: 'Data source: Bluesky’s Discover feed',
    sample: 'Sample data: these figures are made up.',
  },
  scopes: {
    country: 'Covers: {{country}}',
    language: 'Covers: your country’s main language, in any country',
    global: 'Covers: worldwide, mostly in English',
  },
  explanations: {
    search:
      'The most searched topic of the last 24 hours scores 100. The arrow shows the change over the last 3 hours.',
    hashtag:
      'The tag used by the most accounts this week scores 100. The arrow compares the last 3 days with the 3 before.',
    format:
      'The score is each format’s share of popular posts this week. The arrow compares it with the week before. Your networks may differ.',
  },
  offline: {
    title: 'Trends unavailable offline.',
    message: 'You can still write and plan your posts.',
  },
  empty: {
    title: 'No data for this country',
    message: 'Check again later, or look at the other lists.',
  },
  createWithThis: 'Create with this',
  createEffects: {
    search: 'Starts a post with this search as the idea.',
    hashtag: 'Starts a post with this hashtag.',
    format: 'Starts a post in the {{format}} format.',
  },
  topTrend: { title: 'Top trend', empty: 'Open Radar' },
};
