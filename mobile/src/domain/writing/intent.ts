const GOODS = ['offer', 'launch', 'restock', 'lastChance', 'product'] as const;
const INVITATION = ['course', 'event'] as const;
const PROMOTION = [...GOODS, ...INVITATION, 'listing', 'booking', 'giveaway'] as const;
const RECRUITMENT = ['hiring', 'callout'] as const;
const GOOD_NEWS = ['milestone', 'clientWin', 'thanks', 'introduction', 'touching'] as const;
const WORK = ['showcase', 'behindTheScenes'] as const;
const MOMENT = [...GOOD_NEWS, ...WORK, 'funny', 'diary'] as const;
const THOUGHT = ['reflection', 'opinion', 'review'] as const;
const ADVICE = ['tip', 'fact', 'recipe', 'warning', 'caseStudy'] as const;
const REQUEST = ['poll', 'adviceRequest', 'question', 'quiz'] as const;
const ANNOUNCEMENT = [
  'notice',
  'vacation',
  'priceRise',
  'disruption',
  'apology',
  'recall',
] as const;
const SAD_NEWS = ['setback', 'farewell', 'hardship', 'mourning'] as const;
const BRIGHT = [...PROMOTION, ...RECRUITMENT, ...MOMENT, 'newContent', 'wishes'] as const;
const SERIOUS = [...ANNOUNCEMENT, ...SAD_NEWS, 'appeal'] as const;
const EVERYDAY = [...BRIGHT, ...THOUGHT, ...ADVICE, ...REQUEST, 'openTopic', 'topic'] as const;

/** What an idea is for. `docs/training.md` defines each intent. */
export const INTENTS = [...EVERYDAY, ...SERIOUS] as const;

export type Intent = (typeof INTENTS)[number];

/** Intents that share patterns, narrowest first. A group applies when no single intent is sure. */
const INTENT_GROUPS = {
  invitation: INVITATION,
  recruitment: RECRUITMENT,
  work: WORK,
  mishap: ['disruption', 'apology', 'setback'],
  thought: THOUGHT,
  sadNews: SAD_NEWS,
  request: REQUEST,
  goods: GOODS,
  goodNews: GOOD_NEWS,
  advice: ADVICE,
  announcement: ANNOUNCEMENT,
  promotion: PROMOTION,
  moment: MOMENT,
  serious: SERIOUS,
  everyday: EVERYDAY,
  any: INTENTS,
} as const satisfies Record<string, readonly Intent[]>;

type IntentGroup = keyof typeof INTENT_GROUPS;

/** An intent or a group of intents. */
export type Category = Intent | IntentGroup;

/**
 * A `bright` post may sound pleased, a `plain` one assumes nothing about the mood, and a `serious`
 * one gets no emoji, exclamation mark or trend.
 */
export type Tone = 'bright' | 'plain' | 'serious';

export interface Classification {
  /** Those that probably hold the idea's intent, narrowest first. The last is `any`. */
  categories: Category[];
  tone: Tone;
}

export const UNKNOWN_MOOD: Classification = { categories: ['any'], tone: 'serious' };

const MIN_CATEGORY_PROBABILITY = 0.55;
/** Below this certainty of good or bad news, the mood is left open. */
const MIN_MOOD_CERTAINTY = 0.72;
/** A joke or a condolence needs more: a flat post beats a tactless one. */
const MIN_EMOTION_CERTAINTY = 0.86;
const EMOTIONAL_CATEGORIES: readonly Category[] = ['moment', 'mishap', 'sadNews', 'appeal'];

export function selectCategories(getProbability: (intent: Intent) => number): Classification {
  const sumProbabilities = (intents: readonly Intent[]) =>
    intents.reduce((sum, intent) => sum + getProbability(intent), 0);
  const intent = INTENTS.find(candidate => getProbability(candidate) >= MIN_CATEGORY_PROBABILITY);
  const isProbable = (intents: readonly Intent[]) =>
    intent ? intents.includes(intent) : sumProbabilities(intents) >= MIN_CATEGORY_PROBABILITY;
  const groups = (Object.keys(INTENT_GROUPS) as IntentGroup[]).filter(group =>
    isProbable(INTENT_GROUPS[group]),
  );
  const categories = intent ? [intent, ...groups] : groups;
  const seriousProbability = sumProbabilities(SERIOUS);
  const isSerious = seriousProbability > 0.5;
  const moodCertainty = isSerious ? seriousProbability : 1 - seriousProbability;
  if (moodCertainty < MIN_MOOD_CERTAINTY) return UNKNOWN_MOOD;

  const isEmotional = categories.some(category => EMOTIONAL_CATEGORIES.includes(category));
  if (isEmotional && moodCertainty < MIN_EMOTION_CERTAINTY) {
    return isSerious
      ? { categories: ['serious', 'any'], tone: 'serious' }
      : { categories: ['everyday', 'any'], tone: 'plain' };
  }
  if (isSerious) return { categories, tone: 'serious' };
  return { categories, tone: isProbable(BRIGHT) ? 'bright' : 'plain' };
}

/** The classification of a text whose intent is known. */
export function classifyAs(intent: Intent): Classification {
  return selectCategories(candidate => Number(candidate === intent));
}
