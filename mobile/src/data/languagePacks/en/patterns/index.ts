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
  tipLines: ['A quick tip: {tip}', 'Good to know: {tip}', "While you're here, a tip: {tip}"],
  defaultAddress: { social: 'informal', professional: 'formal' },
  shortCtas: {
    save: ['Save this for later.', 'Save this post.'],
    share: ['Feel free to share.', 'Pass it on.'],
  },
  professionalCtas: {
    save: ['Feel free to save or share this post.'],
    share: [
      'Feel free to share this with your network.',
      "Share this with someone who'd be interested.",
    ],
  },
  linkLines: ['More here: {link}', 'Find out more: {link}'],
  locationLines: ['Find <me|us> here: {location}', 'Where to find <me|us>: {location}'],
  tradeHashtags,
  nicheHashtags: ['{niche}life', '{niche}community'],
  fallbackHashtags: [
    'smallbusiness',
    'independentbusiness',
    'supportsmall',
    'supportindependent',
    'smallbusinessowner',
  ],
};
