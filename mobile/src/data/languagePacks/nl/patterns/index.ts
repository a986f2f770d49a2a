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
      '{topic}: iets voor [jou|u|jullie]?',
      'In de schijnwerpers: {topic}',
      'Benieuwd naar {topic}?',
    ],
    story: ['Even over {topic}', 'Vandaag in de hoofdrol: {topic}', 'Ondertussen hier: {topic}'],
    teach: ['Een tip over {topic}', '{topic}: goed om te weten', 'Uit de praktijk: {topic}'],
    any: [
      'Tijd voor {topic}',
      'Laten we het over {topic} hebben',
      'Over {topic} gesproken',
      '{topic}, wie praat er mee?',
      'Even inzoomen op {topic}',
      'Dit keer: {topic}',
      'Onder de loep: {topic}',
      'Alle aandacht voor {topic}',
      '{topic}, dus',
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
    share: ['Deel dit bericht.', 'Stuur dit door.'],
  },
  professionalCtas: {
    save: ['Bewaar dit om later terug te lezen.'],
    share: [
      'Deel dit met een collega die hiermee bezig is.',
      'Deel dit met [je|uw|jullie] netwerk.',
    ],
  },
  linkLines: ['Meer info: {link}', 'Kijk op {link}'],
  locationLines: ['Hier [vind je|vindt u|vinden jullie] <me|ons>: {location}', 'Waar? {location}'],
  tradeLines,
  tradeProfiles,
  nicheAudiences: {
    bakery: 'een lekkerbek',
    cafe: 'een koffieliefhebber',
    restaurant: 'iemand die graag uit eten gaat',
    cooking: 'iemand die graag kookt',
    fitness: 'een sportmaatje',
    yoga: 'een yogamaatje',
    beauty: 'een beautyfan',
    hair: 'iemand die van mooi haar houdt',
    fashion: 'een modeliefhebber',
    handmade: 'iemand die van handwerk houdt',
    art: 'een kunstliefhebber',
    photography: "iemand die van mooie foto's houdt",
    travel: 'iemand die graag reist',
    interior: 'een interieurliefhebber',
    plants: 'een plantenliefhebber',
    pets: 'een dierenvriend',
    parenting: 'iemand met kinderen',
    realEstate: 'iemand met verhuisplannen',
    marketing: 'een ondernemer',
    books: 'een boekenwurm',
  },
  nicheHashtags: [],
  fallbackHashtags: ['dagelijksleven', 'vandaag', 'momentopname', 'hetleven', 'verhalen'],
};
