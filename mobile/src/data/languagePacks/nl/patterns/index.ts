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
  tipLines: ['Kleine tip: {tip}', 'Goed om te weten: {tip}'],
  // Dutch LinkedIn posts use "je"; "u" is used only when the idea or the samples do.
  defaultAddress: { social: 'informal', professional: 'informal' },
  shortCtas: {
    save: ['Bewaar dit voor later.', 'Bewaar deze post.'],
    share: ['Delen mag.', 'Deel dit gerust.'],
  },
  professionalCtas: {
    save: ['Bewaar deze post om later terug te lezen.'],
    share: [
      'Deel dit gerust met [je|uw] netwerk.',
      'Interessant voor iemand in [je|uw] netwerk? Delen mag.',
    ],
  },
  linkLines: ['Meer info: {link}', 'Kijk op {link}'],
  locationLines: ['Hier [vind je|vindt u] <me|ons>: {location}', 'Waar? {location}'],
  tradeHashtags,
  nicheHashtags: [],
  fallbackHashtags: [
    'kleineondernemer',
    'lokaalondernemen',
    'ondernemen',
    'steunlokaal',
    'eigenbedrijf',
  ],
};
