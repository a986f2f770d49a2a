import type { Patterns } from '../../../../domain/writing/patterns';
import { conversationPatterns } from './conversations';
import { momentPatterns } from './moments';
import { noticePatterns } from './notices';
import { promotionPatterns } from './promotions';
import { tradeProfiles } from './tradeProfiles';
import { tradeLines } from './tradeLines';

// Templates prefer verbs whose "vos" form is the same or differs only by an accent ("guárdalo").
export const patterns: Patterns = {
  categories: {
    ...promotionPatterns,
    ...momentPatterns,
    ...conversationPatterns,
    ...noticePatterns,
  },
  topicHooks: {
    soft_sell: ['¿Alguien dijo {topic}?', '{topic}: ¿quién se anima?', 'Hoy toca {topic}'],
    story: ['Hoy toca {topic}', 'Hablemos de {topic}', '¿Alguien dijo {topic}?'],
    teach: ['{topic}: un consejo rápido', 'Hablemos de {topic}', '{topic}: esto conviene saberlo'],
    any: [
      '{topic}, de cerca',
      '{topic}, ¿sí o sí?',
      'Modo {topic}',
      'Momento {topic}',
      'Un poco de {topic}',
      'Hoy la cosa va de {topic}',
      '{topic}, y nada más',
      'Protagonista del día: {topic}',
      '{topic} en primer plano',
    ],
  },
  tipLines: ['Un consejo: {tip}', 'Un dato útil: {tip}', 'Por si [te|le|os] sirve: {tip}'],
  videoLines: [
    'Todo está en el vídeo. Cualquier duda, en los comentarios.',
    '[Te|Se|Os] lo <cuento|contamos> en el vídeo.',
  ],
  // Spanish posts use "tú" on LinkedIn too.
  defaultAddress: { social: 'informal', professional: 'informal' },
  shortCtas: {
    save: ['[Guárdalo|Guárdelo|Guardadlo] para luego.'],
    share: ['[Pásaselo|Páseselo|Pasádselo] a alguien.', 'Gracias por compartir.'],
  },
  professionalCtas: {
    save: ['[Guárdalo|Guárdelo|Guardadlo] para tenerlo a mano.'],
    share: ['[Envíaselo|Envíeselo|Enviádselo] a quien le pueda servir.'],
  },
  linkLines: ['Más información: {link}', 'Todos los detalles: {link}'],
  locationLines: ['Dónde <estoy|estamos>: {location}', 'Dónde encontrar<me|nos>: {location}'],
  tradeLines,
  tradeProfiles,
  nicheAudiences: {
    bakery: 'quien no se resiste a un antojo',
    cafe: 'quien no vive sin café',
    restaurant: 'alguien de buen comer',
    cooking: 'quien disfrute cocinar',
    fitness: 'quien esté entrenando',
    yoga: 'quien practique yoga',
    beauty: 'quien ame cuidarse',
    hair: 'quien se cuide el pelo',
    fashion: 'quien ame la moda',
    handmade: 'quien valore lo hecho a mano',
    art: 'quien ame el arte',
    photography: 'quien adore las buenas fotos',
    travel: 'quien vive pensando en viajar',
    interior: 'quien disfrute decorar',
    plants: 'quien adore las plantas',
    pets: 'quien ame a los animales',
    parenting: 'quien esté en plena crianza',
    realEstate: 'quien esté pensando en mudarse',
    marketing: 'quien tenga un negocio',
    books: 'quien no para de leer',
  },
  // Spanish compounds need an article or agreement, which a template cannot supply.
  nicheHashtags: [],
  fallbackHashtags: ['vidareal', 'historiasreales', 'diaadia', 'experiencias', 'historias'],
};
