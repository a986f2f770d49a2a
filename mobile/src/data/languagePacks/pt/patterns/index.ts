import type { Patterns } from '../../../../domain/writing/patterns';
import { openTopic, question, tip, topic } from './conversations';
import { factHooks } from './factHooks';
import { apology, notice, setback, somber } from './notices';
import { booking, event, giveaway, hiring, launch, offer, product } from './promotions';
import {
  anecdote,
  behindTheScenes,
  introduction,
  milestone,
  showcase,
  thanks,
  update,
  wishes,
} from './stories';
import { tradeHashtags } from './tradeHashtags';

export const patterns: Patterns = {
  intents: {
    offer,
    giveaway,
    launch,
    event,
    booking,
    hiring,
    product,
    showcase,
    milestone,
    thanks,
    introduction,
    wishes,
    tip,
    behindTheScenes,
    anecdote,
    question,
    update,
    topic,
    openTopic,
    notice,
    apology,
    setback,
    somber,
  },
  factHooks,
  tipLines: ['Uma dica: {tip}', 'Dica extra: {tip}'],
  // "Você" suits every register in Brazil, so no pattern has an address variant.
  defaultAddress: { social: 'informal', professional: 'informal' },
  shortCtas: {
    save: ['Salve para depois.', 'Salve para lembrar.'],
    share: ['Compartilhe com alguém.', 'Compartilhe este post.'],
  },
  professionalCtas: {
    save: ['Salve esta publicação para consultar depois.'],
    share: [
      'Se fizer sentido, compartilhe com a sua rede.',
      'Se pode interessar a alguém da sua rede, compartilhe.',
    ],
  },
  linkLines: ['Saiba mais: {link}', 'Todos os detalhes: {link}'],
  locationLines: ['Onde <estou|estamos>: {location}', 'Você <me|nos> encontra aqui: {location}'],
  tradeHashtags,
  nicheHashtags: ['{niche}brasil', '{niche}br'],
  fallbackHashtags: [
    'pequenosnegocios',
    'rotinadetrabalho',
    'vidaempreendedora',
    'negociolocal',
    'meutrabalho',
  ],
};
