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
      'Em destaque: {topic}',
      '{topic}: é <comigo|com a gente> mesmo',
      'O destaque da vez: {topic}',
    ],
    story: [
      'Por aqui: {topic}',
      'O capítulo da vez: {topic}',
      'Direto do <meu|nosso> dia a dia: {topic}',
    ],
    teach: ['{topic}: fica a dica', '{topic}: é bom saber', '{topic}: uma dica rápida'],
    any: [
      'O tema da vez: {topic}',
      '{topic}: vamos trocar uma ideia?',
      'Em pauta por aqui: {topic}',
      '{topic}: quem conhece sabe',
      'Na <minha|nossa> cabeça agora: {topic}',
      '{topic}, mais de perto',
      'Uma pausa no feed: {topic}',
      '{topic}, em poucas palavras',
      '{topic}, na vida real',
      'Para puxar conversa: {topic}',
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
    save: ['Salve para depois.', 'Salve este post.'],
    share: ['Pode compartilhar.', 'Compartilhe.'],
  },
  professionalCtas: {
    save: ['Salve esta publicação para consultar depois.'],
    share: [
      'Se fizer sentido, compartilhe com a sua rede.',
      'Compartilhe com quem pode se interessar.',
    ],
  },
  linkLines: ['Saiba mais: {link}', 'Todos os detalhes: {link}'],
  locationLines: ['Onde <estou|estamos>: {location}', 'Você <me|nos> encontra aqui: {location}'],
  tradeLines,
  tradeProfiles,
  nicheAudiences: {},
  nicheHashtags: ['{niche}brasil'],
  fallbackHashtags: [
    'pequenosnegocios',
    'empreendedorismo',
    'negociolocal',
    'apoieopequeno',
    'empreender',
  ],
};
