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
      'Even uitgelicht: {topic}',
      'In de schijnwerpers: {topic}',
      'Even aandacht voor: {topic}',
    ],
    story: [
      'Ondertussen bij <mij|ons>: {topic}',
      'Een momentopname: {topic}',
      'Dit houdt <me|ons> bezig: {topic}',
    ],
    teach: ['Uit de praktijk: {topic}', '{topic}: een kleine tip', '{topic}: goed om te weten'],
    any: [
      'Dit keer: {topic}',
      '{topic}: laten we het erover hebben',
      'Even tussendoor: {topic}',
      '{topic}: daar valt veel over te zeggen',
      'Even inzoomen: {topic}',
      'Uit <mijn|onze> wereld: {topic}',
      'Onder de loep: {topic}',
      '{topic}, in het kort',
      'Hier draait het even om: {topic}',
    ],
  },
  tipLines: ['Kleine tip: {tip}', 'Goed om te weten: {tip}'],
  // Dutch LinkedIn posts use "je"; "u" is used only when the idea or the samples do.
  videoLines: [
    'Alles zit in de video. Vragen zijn welkom in de reacties.',
    'De details zitten in de video.',
  ],
  defaultAddress: { social: 'informal', professional: 'informal' },
  shortCtas: {
    save: ['Bewaar dit voor later.', 'Bewaar deze post.'],
    share: ['Delen mag.', 'Deel dit gerust.'],
  },
  professionalCtas: {
    save: ['Bewaar deze post om later terug te lezen.'],
    share: [
      'Deel dit gerust met [je|uw|jullie] netwerk.',
      'Interessant voor iemand in [je|uw|jullie] netwerk? Delen mag.',
    ],
  },
  linkLines: ['Meer info: {link}', 'Kijk op {link}'],
  locationLines: ['Hier [vind je|vindt u|vinden jullie] <me|ons>: {location}', 'Waar? {location}'],
  tradeLines,
  tradeProfiles,
  nicheAudiences: {},
  nicheHashtags: [],
  fallbackHashtags: [
    'kleineondernemer',
    'lokaalondernemen',
    'ondernemen',
    'steunlokaal',
    'eigenbedrijf',
  ],
};
