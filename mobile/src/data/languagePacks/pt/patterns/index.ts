import type { Patterns } from '../../../../domain/writing/patterns';
import { conversationPatterns } from './conversations';
import { momentPatterns } from './moments';
import { noticePatterns } from './notices';
import { promotionPatterns } from './promotions';
import { tradeProfiles } from './tradeProfiles';
import { tradeLines } from './tradeLines';

export const patterns: Patterns = {
  categories: {
    ...promotionPatterns,
    ...momentPatterns,
    ...conversationPatterns,
    ...noticePatterns,
  },
  topicHooks: {
    soft_sell: [
      'Pensando em {topic}?',
      'Em destaque: {topic}',
      '{topic}? É <comigo|com a gente> mesmo',
    ],
    story: ['Hoje o assunto é {topic}', 'Vamos falar de {topic}?', '{topic} sempre rende história'],
    teach: ['Vamos falar de {topic}?', '{topic} sem mistério', '{topic}: o que vale saber'],
    any: [
      'Precisamos falar sobre {topic}',
      'O papo hoje é {topic}',
      'Por falar em {topic}',
      'Quando o assunto é {topic}',
      '{topic}: quem conhece sabe',
      '{topic} de perto',
      '{topic} na vida real',
      'Uma pausa para falar de {topic}',
      '{topic}: vamos trocar uma ideia?',
    ],
  },
  tipLines: ['Uma dica: {tip}', 'Aproveitando, fica a dica: {tip}'],
  // "Você" suits every register in Brazil, so address variants differ only in the plural "vocês".
  videoLines: [
    'Está tudo no vídeo. Qualquer dúvida, é só comentar.',
    'Os detalhes estão no vídeo.',
  ],
  defaultAddress: { social: 'informal', professional: 'informal' },
  shortCtas: {
    save: ['Salve para não perder.', 'Salve para rever.'],
    share: ['Mande para alguém.', 'Compartilhe.'],
  },
  professionalCtas: {
    save: ['Salve esta publicação para consultar depois.'],
    share: ['Compartilhe com quem precisa ler isso.', 'Compartilhe com alguém da sua rede.'],
  },
  linkLines: ['Saiba mais: {link}', 'Todos os detalhes: {link}'],
  locationLines: ['Onde <estou|estamos>: {location}', 'Você <me|nos> encontra aqui: {location}'],
  tradeLines,
  tradeProfiles,
  nicheAudiences: {
    bakery: 'quem ama pães e bolos',
    cafe: 'quem não vive sem café',
    restaurant: 'quem ama comer bem',
    cooking: 'quem adora cozinhar',
    fitness: 'a sua dupla de treino',
    yoga: 'quem pratica yoga',
    beauty: 'quem adora se cuidar',
    hair: 'quem ama cuidar do cabelo',
    fashion: 'quem ama moda',
    handmade: 'quem ama artesanato',
    art: 'quem ama arte',
    photography: 'quem ama fotografia',
    travel: 'quem ama viajar',
    interior: 'quem ama decoração',
    plants: 'quem ama plantas',
    pets: 'quem ama bichos',
    parenting: 'quem tem filhos',
    realEstate: 'quem procura imóvel',
    marketing: 'quem tem um negócio',
    books: 'quem ama ler',
  },
  nicheHashtags: ['{niche}brasil'],
  fallbackHashtags: ['vidareal', 'diaadia', 'brasil', 'cotidiano', 'instabrasil'],
};
