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
    soft_sell: ['Thinking about {topic}?', 'Worth a look: {topic}', 'One for your list: {topic}'],
    story: ['On <my mind|our minds>: {topic}', 'Current chapter: {topic}', 'Life lately: {topic}'],
    teach: ["Let's talk {topic}", 'Wondering about {topic}?', 'A word on {topic}'],
    any: [
      'Up close: {topic}',
      'In focus: {topic}',
      'Worth a mention: {topic}',
      'On <my|our> radar: {topic}',
      'Worth a moment: {topic}',
      'Worth talking about: {topic}',
      'Before you scroll on: {topic}',
      'A closer look: {topic}',
      '{topic}: a few thoughts',
    ],
  },
  tipLines: ['A quick tip: {tip}', 'Good to know: {tip}', "While you're here, a tip: {tip}"],
  videoLines: [
    "It's all in the video. Any questions, ask in the comments.",
    'The video has the details.',
  ],
  defaultAddress: { social: 'informal', professional: 'formal' },
  shortCtas: {
    save: ['Save this for later.', 'Save this post.'],
    share: ['Feel free to share.', 'Pass it on.', 'Share it.'],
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
  tradeLines,
  tradeProfiles,
  nicheAudiences: {},
  nicheHashtags: ['{niche}', '{niche}life', '{niche}community'],
  fallbackHashtags: [
    'smallbusiness',
    'independentbusiness',
    'supportsmall',
    'supportindependent',
    'smallbusinessowner',
  ],
};
