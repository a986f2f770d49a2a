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
  tipLines: ['Un consejo: {tip}', 'Un dato útil: {tip}', 'Por si [te|le] sirve: {tip}'],
  // Spanish posts use "tú" on LinkedIn too.
  defaultAddress: { social: 'informal', professional: 'informal' },
  shortCtas: {
    save: ['[Guárdalo|Guárdelo] para después.', '[Guarda|Guarde] este post.'],
    share: ['[Compártelo|Compártalo] con alguien.', '[Puedes|Puede] compartirlo.'],
  },
  professionalCtas: {
    save: ['[Guarda|Guarde] esta publicación para consultarla más adelante.'],
    share: [
      'Si [te|le] parece útil, [compártelo|compártalo] con [tu|su] red.',
      'Si puede interesar a alguien de [tu|su] red, [compártelo|compártalo].',
    ],
  },
  linkLines: ['Más información: {link}', 'Todos los detalles: {link}'],
  locationLines: [
    'Dónde <estoy|estamos>: {location}',
    '<Me|Nos> [encuentras|encuentra] aquí: {location}',
  ],
  tradeHashtags,
  // Spanish compounds need an article or agreement, which a template cannot supply.
  nicheHashtags: [],
  fallbackHashtags: ['negociolocal', 'pequeñosnegocios', 'diaadia', 'proyectopropio', 'oficios'],
};
