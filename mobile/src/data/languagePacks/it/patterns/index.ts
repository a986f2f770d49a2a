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
      'In primo piano: {topic}',
      '{topic}: [ti|vi] interessa?',
      'Potrebbe [interessarti|interessarvi]: {topic}',
    ],
    story: [
      'Dal <mio|nostro> mondo: {topic}',
      'Tema del giorno: {topic}',
      'Intanto, da queste parti: {topic}',
    ],
    teach: [
      '{topic}: un consiglio al volo',
      '{topic}: una cosa da ricordare',
      '{topic}: buono a sapersi',
    ],
    any: [
      '{topic}: facciamo due chiacchiere',
      '{topic}: facciamo il punto',
      '{topic}, in poche parole',
      '{topic}: un capitolo a parte',
      '{topic}: c’è tanto da dire',
      '{topic}: apriamo il discorso',
      'Un tema che <mi|ci> sta a cuore: {topic}',
      'Cosa <ho|abbiamo> in mente: {topic}',
      '{topic}: uno sguardo da vicino',
    ],
  },
  tipLines: ['Una dritta: {tip}', 'Un piccolo consiglio: {tip}', 'Buono a sapersi: {tip}'],
  // `formal` selects "voi", which most ideas use, so an undetected verb rarely causes a mismatch.
  videoLines: [
    'È tutto nel video. Per le domande ci sono i commenti.',
    'I dettagli sono nel video.',
  ],
  defaultAddress: { social: 'formal', professional: 'formal' },
  shortCtas: {
    save: ['[Salva|Salvate] il post.', 'Da salvare.'],
    share: [
      'Grazie a chi condivide.',
      'Se [ti|vi] va, [condividi|condividete].',
      '[Condividi|Condividete].',
    ],
  },
  professionalCtas: {
    save: ['Da salvare per quando servirà.'],
    share: [
      'Se può essere utile, [condividilo|condividetelo] con la [tua|vostra] rete.',
      '[Condividi|Condividete] il post con la [tua|vostra] rete.',
    ],
  },
  linkLines: ['Tutte le info: {link}', '[Trovi|Trovate] tutto qui: {link}'],
  locationLines: ['Dove trovar<mi|ci>: {location}', '<Mi|Ci> [trovi|trovate] qui: {location}'],
  tradeLines,
  tradeProfiles,
  nicheAudiences: {},
  nicheHashtags: ['{niche}'],
  fallbackHashtags: [
    'piccoleimprese',
    'piccolerealta',
    'attivitalocali',
    'smallbusinessitalia',
    'mestieri',
  ],
};
