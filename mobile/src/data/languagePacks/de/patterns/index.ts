import type { Patterns } from '../../../../domain/writing/patterns';
import { SAVE_POST, SHARE_POST } from './ctaOpenings';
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
  tipLines: ['Kleiner Tipp: {tip}', 'Ein Tipp dazu: {tip}'],
  defaultAddress: { social: 'informal', professional: 'formal' },
  shortCtas: {
    save: ['Für später speichern.', 'Gern speichern.'],
    share: ['Gern weitersagen.', 'Gern teilen.'],
  },
  professionalCtas: {
    save: [`${SAVE_POST} zum Nachlesen.`],
    share: [
      `${SHARE_POST} gern in [deinem|Ihrem|eurem] Netzwerk.`,
      `${SHARE_POST} gern mit allen, für die er interessant ist.`,
    ],
  },
  linkLines: ['Mehr dazu: {link}', 'Alle Infos: {link}'],
  locationLines: [
    'Hier [findest du|finden Sie|findet ihr] <mich|uns>: {location}',
    'Adresse: {location}',
  ],
  tradeHashtags,
  // A derived compound would need a linking s after some nouns.
  nicheHashtags: [],
  fallbackHashtags: ['neuigkeiten', 'einblick', 'ausdemalltag', 'update', 'aktuelles'],
};
