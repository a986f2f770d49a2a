import type { Catalog } from '../en';

export const radar: Catalog['radar'] = {
  changeCountry: 'Mudar de país: {{country}}',
  kindLabel: 'Tipo de tendência',
  kinds: { search: 'Buscas', hashtag: 'Hashtags', format: 'Formatos' },
  headings: {
    search: 'Buscas de hoje',
    hashtag: 'Em alta na semana',
    format: 'Populares na semana',
  },
  formats: { text: 'Texto', link: 'Link', photo: 'Foto', carousel: 'Carrossel', video: 'Vídeo' },
  updatedToday: 'Atualizado: {{time}}',
  updatedOnDate: 'Atualizado: {{date}}, {{time}}',
  refresh: 'Atualizar',
  yourNiche: 'Seu nicho',
  percentage: '{{score}}%',
  score: 'Pontuação: {{score}}',
  scoreLabel: 'Pontuação',
  changeLabel: 'Variação',
  change: { up: 'Subiu {{points}}', down: 'Caiu {{points}}', none: 'Estável' },
  sampleData: 'Dados de exemplo',
  sources: {
    google_trends: 'Fonte: Google Trends',
    mastodon: 'Fonte: Mastodon',
    bluesky: 'Fonte: feed Discover do Bluesky',
    sample: 'Dados de exemplo: os números são fictícios.',
  },
  scopes: {
    country: 'Abrangência: {{country}}',
    language: 'Abrangência: o idioma principal do seu país, no mundo todo',
    global: 'Abrangência: mundial, principalmente em inglês',
  },
  explanations: {
    search:
      'O assunto mais buscado nas últimas 24 horas recebe 100. A seta mostra a variação nas últimas 3 horas.',
    hashtag:
      'A hashtag usada por mais contas nesta semana recebe 100. A seta compara os últimos 3 dias com os 3 anteriores.',
    format:
      'A pontuação é a fatia de cada formato entre os posts populares da semana. A seta compara com a semana anterior. Nas suas redes pode ser diferente.',
  },
  offline: {
    title: 'Tendências indisponíveis sem internet.',
    message: 'Você ainda pode escrever e agendar seus posts.',
  },
  empty: {
    title: 'Sem dados para este país',
    message: 'Volte mais tarde ou veja as outras listas.',
  },
  createWithThis: 'Criar post',
  createEffects: {
    search: 'Começa um post com esta busca como ideia.',
    hashtag: 'Começa um post com esta hashtag.',
    format: 'Começa um post no formato {{format}}.',
  },
  topTrend: { title: 'Em alta', empty: 'Abrir o Radar' },
};
