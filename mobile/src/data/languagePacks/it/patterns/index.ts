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
      '{topic}: ci [hai|avete] fatto un pensierino?',
      'Un’idea per [te|voi]: {topic}',
      '{topic}: [ti|vi] ispira?',
    ],
    story: [
      '{topic}, parliamone',
      '{topic}: c’è tanto da dire',
      '{topic}: quante storie da raccontare',
    ],
    teach: [
      '{topic}: una dritta al volo',
      '{topic}: una cosa da sapere',
      '{topic}: meglio saperlo',
    ],
    any: [
      '{topic}: facciamo due chiacchiere',
      '{topic}: apriamo il discorso',
      '{topic}: da dove cominciare?',
      'Oggi in primo piano: {topic}',
      'Sotto i riflettori: {topic}',
      '{topic}, in poche parole',
      '{topic}: facciamo il punto',
      '{topic}, da vicino',
      '{topic}: a [te|voi] la parola',
    ],
  },
  tipLines: ['Una dritta: {tip}', 'Un piccolo consiglio: {tip}', 'Buono a sapersi: {tip}'],
  videoLines: [
    'È tutto nel video. Per le domande ci sono i commenti.',
    'I dettagli sono nel video.',
  ],
  // `formal` selects "voi", which most ideas use, so an undetected verb rarely causes a mismatch.
  defaultAddress: { social: 'formal', professional: 'formal' },
  shortCtas: {
    save: ['[Salva|Salvate] il post.', 'Da salvare.'],
    share: ['[Condividi|Condividete] il post.', 'Da condividere.'],
  },
  professionalCtas: {
    save: ['Da salvare per quando servirà.'],
    share: [
      '[Giralo|Giratelo] a chi ci sta lavorando.',
      '[Condividi|Condividete] il post con i colleghi.',
    ],
  },
  linkLines: ['Tutte le info: {link}', '[Trovi|Trovate] tutto qui: {link}'],
  locationLines: ['Dove trovar<mi|ci>: {location}', '<Mi|Ci> [trovi|trovate] qui: {location}'],
  tradeLines,
  tradeProfiles,
  // Each follows "a", so none starts with a definite article, which would contract.
  nicheAudiences: {
    bakery: 'chi ama i profumi del forno',
    cafe: 'chi vive di caffè',
    restaurant: 'una buona forchetta',
    cooking: 'chi ama cucinare',
    fitness: 'chi ama allenarsi',
    yoga: 'chi pratica yoga',
    beauty: 'chi ama prendersi cura di sé',
    hair: 'chi tiene ai propri capelli',
    fashion: 'chi ama la moda',
    handmade: 'chi ama il fatto a mano',
    art: 'chi ama l’arte',
    photography: 'chi ama la fotografia',
    travel: 'chi ha sempre la valigia pronta',
    interior: 'chi ama arredare casa',
    plants: 'chi ha il pollice verde',
    pets: 'chi ama gli animali',
    parenting: 'una mamma o un papà',
    realEstate: 'chi cerca o vende casa',
    marketing: 'chi ha un’attività',
    books: 'chi divora libri',
  },
  nicheHashtags: ['{niche}'],
  fallbackHashtags: ['italia', 'instaitalia', 'igersitalia', 'vitavera', 'storie'],
};
