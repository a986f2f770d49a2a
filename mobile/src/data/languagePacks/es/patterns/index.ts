import type { Patterns } from '../../../../domain/writing/patterns';
import { conversationPatterns } from './conversations';
import { momentPatterns } from './moments';
import { noticePatterns } from './notices';
import { promotionPatterns } from './promotions';
import { tradeProfiles } from './tradeProfiles';
import { tradeLines } from './tradeLines';

// Templates avoid second-person verbs, which would contradict an idea that uses "vos" or "ustedes".
export const patterns: Patterns = {
  categories: {
    ...promotionPatterns,
    ...momentPatterns,
    ...conversationPatterns,
    ...noticePatterns,
  },
  topicHooks: {
    soft_sell: [
      'En primer plano: {topic}',
      '{topic}: ¿[te|le|os] interesa?',
      'Por si [te|le|os] interesa: {topic}',
    ],
    story: [
      'Últimamente por aquí: {topic}',
      'Tema del momento: {topic}',
      'En esto <ando|andamos>: {topic}',
    ],
    teach: [
      '{topic}: para tomar nota',
      '{topic}: un consejo rápido',
      'Volvamos a lo básico: {topic}',
    ],
    any: [
      'Hablemos de esto: {topic}',
      'Lo que <tengo|tenemos> en mente: {topic}',
      '{topic}: un tema que da para mucho',
      '{topic}, en pocas palabras',
      'Nuevo capítulo: {topic}',
      '<Tenía|Teníamos> este tema pendiente: {topic}',
      '{topic}, más de cerca',
      '{topic}: todo un mundo',
      'Esta vez toca: {topic}',
      'Protagonista del día: {topic}',
    ],
  },
  tipLines: ['Un consejo: {tip}', 'Un dato útil: {tip}', 'Por si [te|le|os] sirve: {tip}'],
  // Spanish posts use "tú" on LinkedIn too.
  videoLines: [
    'Todo está en el vídeo. Cualquier duda, en los comentarios.',
    'Los detalles están en el vídeo.',
  ],
  defaultAddress: { social: 'informal', professional: 'informal' },
  shortCtas: {
    save: ['Vale la pena guardarlo.', 'Para guardar.'],
    share: ['Gracias por compartir.', '[A compartir|Compártalo|Compartid].'],
  },
  professionalCtas: {
    save: ['Vale la pena guardar esta publicación para más adelante.'],
    share: [
      'Si [te|le|os] resultó útil, gracias por compartirlo.',
      'Compartirlo puede ayudar a alguien de [tu|su|vuestra] red.',
    ],
  },
  linkLines: ['Más información: {link}', 'Todos los detalles: {link}'],
  locationLines: ['Dónde <estoy|estamos>: {location}', 'Dónde encontrar<me|nos>: {location}'],
  tradeLines,
  tradeProfiles,
  nicheAudiences: {},
  // Spanish compounds need an article or agreement, which a template cannot supply.
  nicheHashtags: [],
  fallbackHashtags: [
    'proyectopropio',
    'emprendimiento',
    'apoyalolocal',
    'pequeñosnegocios',
    'emprendedores',
  ],
};
