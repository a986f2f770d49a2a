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
      'Thinking about {topic}?',
      'In the spotlight: {topic}',
      'One for your list: {topic}',
    ],
    story: ["Let's talk {topic}", 'A moment for {topic}', 'Currently all about {topic}'],
    teach: ["Let's talk {topic}", 'Wondering about {topic}?', '{topic}, up close'],
    any: [
      "Today it's all about {topic}",
      'Can we talk about {topic}?',
      'Spotlight on {topic}',
      'On <my|our> mind: {topic}',
      'A closer look: {topic}',
      "Today's topic: {topic}",
      'Speaking of {topic}',
      'In focus: {topic}',
      'Next up: {topic}',
    ],
  },
  tipLines: ['A quick tip: {tip}', 'Good to know: {tip}', "While you're here, a tip: {tip}"],
  videoLines: [
    "It's all in the video. Any questions, ask in the comments.",
    'The video has the details.',
  ],
  defaultAddress: { social: 'informal', professional: 'formal' },
  shortCtas: {
    save: ['Save this for later.'],
    share: ['Send this to a friend.', 'Share with a friend.', 'Share this.'],
  },
  professionalCtas: {
    save: ['Save this for the next time it comes up.'],
    share: ['Share this with someone in your network who could use it.'],
  },
  linkLines: ['More here: {link}', 'Find out more: {link}'],
  locationLines: ['Find <me|us> here: {location}', 'Where to find <me|us>: {location}'],
  tradeLines,
  tradeProfiles,
  nicheAudiences: {
    bakery: 'someone who loves a good bake',
    cafe: 'your coffee buddy',
    restaurant: 'your favorite foodie',
    cooking: 'your favorite home cook',
    fitness: 'your workout buddy',
    yoga: 'your yoga buddy',
    beauty: 'a beauty lover',
    hair: 'a friend who loves good hair',
    fashion: 'your most stylish friend',
    handmade: 'someone who loves handmade',
    art: 'an art lover',
    photography: 'a photography lover',
    travel: 'your travel buddy',
    interior: 'a friend who loves interiors',
    plants: 'a plant lover',
    pets: 'an animal lover',
    parenting: 'a parent you know',
    realEstate: 'someone thinking of moving',
    marketing: 'a business owner you know',
    books: 'a book lover',
  },
  nicheHashtags: ['{niche}', '{niche}life'],
  fallbackHashtags: ['reallife', 'everydaylife', 'lifelately', 'dailylife', 'daybyday'],
};
