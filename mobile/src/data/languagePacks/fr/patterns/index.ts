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
      'Coup de projecteur\u00A0: {topic}',
      '{topic}\u00A0: avis aux amateurs',
      'À l’honneur\u00A0: {topic}',
    ],
    story: ['{topic}, parlons-en', '{topic}\u00A0: toute une histoire', '{topic}, tout simplement'],
    teach: [
      '{topic}\u00A0: le conseil du jour',
      '{topic}\u00A0: bon à savoir',
      '{topic}, parlons-en',
    ],
    any: [
      '{topic}\u00A0: on en parle\u00A0?',
      '{topic}\u00A0: on regarde de plus près\u00A0?',
      'Le sujet du jour\u00A0: {topic}',
      'Arrêt sur image\u00A0: {topic}',
      '{topic}\u00A0: vaste sujet',
      'Au programme\u00A0: {topic}',
      '{topic}\u00A0: ça [te|vous] parle\u00A0?',
      'Gros plan\u00A0: {topic}',
      '{topic}, encore et toujours',
    ],
  },
  tipLines: [
    'Le conseil en plus\u00A0: {tip}',
    'Petite astuce au passage\u00A0: {tip}',
    'Bon à savoir\u00A0: {tip}',
  ],
  videoLines: [
    'Tout est dans la vidéo. Pour les questions, rendez-vous en commentaire.',
    'Les détails sont dans la vidéo.',
  ],
  defaultAddress: { social: 'formal', professional: 'formal' },
  shortCtas: {
    save: ['[Enregistre|Enregistrez] ce post.'],
    share: ['[Partage|Partagez] ce post.', '[Envoie|Envoyez] ça à un proche.'],
  },
  professionalCtas: {
    save: ['[Enregistre|Enregistrez] ce post pour y revenir au bon moment.'],
    share: [
      '[Envoie|Envoyez] ce post à un collègue à qui il sera utile.',
      '[Partage|Partagez] ce post pour ouvrir la discussion dans [ton|votre] réseau.',
    ],
  },
  linkLines: ['Toutes les infos\u00A0: {link}', 'C’est par ici\u00A0: {link}'],
  locationLines: ['Où <me|nous> trouver\u00A0: {location}', 'L’adresse\u00A0: {location}'],
  tradeLines,
  tradeProfiles,
  nicheAudiences: {
    bakery: 'quelqu’un de gourmand',
    cafe: 'un amateur de café',
    restaurant: 'quelqu’un qui aime bien manger',
    cooking: 'quelqu’un qui aime cuisiner',
    fitness: 'un partenaire d’entraînement',
    yoga: 'un adepte du yoga',
    beauty: 'une fan de beauté',
    hair: 'quelqu’un qui soigne ses cheveux',
    fashion: 'quelqu’un qui aime la mode',
    handmade: 'quelqu’un qui aime le fait main',
    art: 'un amateur d’art',
    photography: 'quelqu’un qui aime les photos',
    travel: 'quelqu’un qui adore voyager',
    interior: 'un passionné de déco',
    plants: 'un amoureux des plantes',
    pets: 'un ami des animaux',
    parenting: 'd’autres parents',
    realEstate: 'quelqu’un qui a un projet immo',
    marketing: 'quelqu’un qui lance son activité',
    books: 'quelqu’un qui adore lire',
  },
  nicheHashtags: [],
  fallbackHashtags: ['quotidien', 'instafr', 'instantdevie', 'aujourdhui', 'enfrancais'],
};
