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
      '{topic}\u00A0: et si on en parlait\u00A0?',
      '{topic}, ça [t’|vous ]intéresse\u00A0?',
    ],
    story: [
      'En ce moment\u00A0: {topic}',
      'Arrêt sur image\u00A0: {topic}',
      'Dans <mon|notre> quotidien\u00A0: {topic}',
    ],
    teach: [
      '{topic}\u00A0: bon à savoir',
      '{topic}\u00A0: un conseil en passant',
      'La minute conseil\u00A0: {topic}',
    ],
    any: [
      '{topic}\u00A0: parlons-en',
      'Le sujet du jour\u00A0: {topic}',
      '{topic}\u00A0: faisons le point',
      '{topic}\u00A0: vaste sujet',
      '{topic}, en quelques mots',
      'Gros plan\u00A0: {topic}',
      '{topic}\u00A0: on s’y arrête un instant',
      'À la une\u00A0: {topic}',
      '{topic}\u00A0: toute une histoire',
      '{topic}\u00A0: <j’avais|on avait> envie d’en parler',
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
    save: ['[Enregistre|Enregistrez] ce post.', 'Un post à enregistrer.'],
    share: ['Merci pour [tes|vos] partages.', 'À partager.'],
  },
  professionalCtas: {
    save: ['[Enregistre|Enregistrez] ce post pour le retrouver facilement.'],
    share: [
      'N’[hésite|hésitez] pas à partager ce post avec [ton|votre] réseau.',
      '[Envoie|Envoyez] ce post à un contact que le sujet intéresse.',
    ],
  },
  linkLines: ['Toutes les infos\u00A0: {link}', 'C’est par ici\u00A0: {link}'],
  locationLines: ['Où <me|nous> trouver\u00A0: {location}', 'L’adresse\u00A0: {location}'],
  tradeLines,
  tradeProfiles,
  nicheAudiences: {},
  nicheHashtags: ['passion{niche}'],
  fallbackHashtags: ['savoirfaire', 'monmetier', 'independant', 'petiteentreprise', 'proximite'],
};
