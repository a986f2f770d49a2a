import type { Patterns } from '../../../../domain/writing/patterns';
import { openTopic, question, tip, topic } from './conversations';
import { factHooks } from './factHooks';
import { apology, notice, setback, somber } from './notices';
import { booking, event, giveaway, hiring, launch, offer, product } from './promotions';
import { behindTheScenes, introduction, milestone, showcase, thanks, wishes } from './stories';
import { tradeHashtags } from './tradeHashtags';
import { anecdote, update } from './updates';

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
  tipLines: ['Le conseil en plus : {tip}', 'L’astuce qui va avec : {tip}', 'Bon à savoir : {tip}'],
  defaultAddress: { social: 'formal', professional: 'formal' },
  shortCtas: {
    save: ['[Pense|Pensez] à l’enregistrer.', '[Enregistre|Enregistrez] ce post.'],
    share: ['Merci de partager.', '[Pense|Pensez] à partager.'],
  },
  professionalCtas: {
    save: ['[Enregistre|Enregistrez] ce post pour le retrouver facilement.'],
    share: [
      '[Partage|Partagez] ce post avec [ton|votre] réseau.',
      '[Envoie|Envoyez] ce post à un contact que le sujet intéresse.',
    ],
  },
  linkLines: ['Toutes les infos : {link}', 'C’est par ici : {link}'],
  locationLines: ['Où <me|nous> trouver : {location}', 'L’adresse : {location}'],
  tradeHashtags,
  nicheHashtags: ['passion{niche}'],
  fallbackHashtags: ['auquotidien', 'communaute', 'coulisses', 'partage', 'savoirfaire'],
};
