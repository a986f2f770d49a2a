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
  tipLines: ['Una dritta in più: {tip}', 'Un consiglio in più: {tip}', 'Buono a sapersi: {tip}'],
  defaultAddress: { social: 'informal', professional: 'informal' },
  shortCtas: {
    save: ['[Salvalo|Salvatelo] per dopo.', 'Se [vuoi|volete], [salvalo|salvatelo].'],
    share: ['Se [ti|vi] va, [condividi|condividete].', '[Condividi|Condividete] pure.'],
  },
  professionalCtas: {
    save: ['[Salva|Salvate] il post per ritrovarlo quando serve.'],
    share: [
      '[Condividi|Condividete] il post con la [tua|vostra] rete.',
      'Può servire a qualcuno della [tua|vostra] rete? [Condividilo|Condividetelo].',
    ],
  },
  linkLines: ['Tutte le info: {link}', '[Trovi|Trovate] tutto qui: {link}'],
  locationLines: ['Dove trovar<mi|ci>: {location}', '<Mi|Ci> [trovi|trovate] qui: {location}'],
  tradeHashtags,
  nicheHashtags: ['{niche}italia'],
  fallbackHashtags: [
    'piccoleimprese',
    'vitaquotidiana',
    'giornopergiorno',
    'lavorareconpassione',
    'piccolerealta',
  ],
};
