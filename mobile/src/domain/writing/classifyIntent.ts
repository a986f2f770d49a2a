import type { PostType } from '../posts/post';
import type { Category, Classification, Intent } from './intent';
import { classifyAs, selectCategories, UNKNOWN_MOOD } from './intent';
import type { LanguagePack } from './languagePack';
import { describeIntent } from './models/intents';
import { predictLabels } from './models/linearModel';
import type { Token } from './models/tokens';
import { joinTokens } from './models/tokens';
import { hasNegation } from './negation';

/** Those whose patterns are tactful even if the idea is about a death. */
const TACTFUL_CATEGORIES: readonly Category[] = ['reflection', 'warning', 'any'];
/** With a grave word in the idea, this chance of a death or a hardship is enough. */
const MIN_GRIEF_PROBABILITY = 0.25;
/** Those that a joke is mistaken for, or too vague to tell from. */
const JOKE_LOOKALIKES: readonly Category[] = [
  'setback',
  'appeal',
  'touching',
  'moment',
  'everyday',
  'any',
];
const OPENING_TOKEN_COUNT = 5;

/** Where the words reveal no purpose, the post type that the user chose does. */
function listPostTypeCategories(postType: PostType, marks: string): Category[] {
  if (postType === 'teach') return ['advice'];
  return postType === 'engage' && marks.includes('?') ? ['request'] : [];
}

/** The model has seen too few of the rarer words for death and disaster to overrule them. */
function classifyGraveIdea(getProbability: (intent: Intent) => number): Classification {
  const { categories } = selectCategories(getProbability);
  const isGrief = getProbability('mourning') + getProbability('hardship') >= MIN_GRIEF_PROBABILITY;
  if (isGrief && !categories.includes('sadNews'))
    return { categories: ['sadNews', 'serious', 'any'], tone: 'serious' };
  const isTactful = (id: Category) =>
    categories.includes('serious') || TACTFUL_CATEGORIES.includes(id);
  return { categories: categories.filter(isTactful), tone: 'serious' };
}

/** Without `tokens`, the post is about a photo or a hashtag. */
export function classifyIntent(
  { tokens, hasLaughter }: { tokens: readonly Token[]; hasLaughter?: boolean },
  postType: PostType,
  { models, lexicon }: Pick<LanguagePack, 'models' | 'lexicon'>,
): Classification {
  if (tokens.length === 0) return classifyAs('topic');
  const marks = tokens.map(({ mark }) => mark).join('');
  const isListTitle = lexicon.signals.titleCount.test(joinTokens(tokens));
  if (isListTitle && !/[,:.?]./.test(marks)) return classifyAs('openTopic');

  const { features, scale, hasGraveWord } = describeIntent(tokens, postType, lexicon.signals);
  const getProbability = predictLabels(models.intents, features, scale);
  if (hasGraveWord) return classifyGraveIdea(getProbability);

  const { categories, tone } = selectCategories(getProbability);
  if (hasLaughter && JOKE_LOOKALIKES.some(id => id === categories[0])) return classifyAs('funny');
  // "We are not at the market on Friday" has all the words of an invitation.
  const opening = tokens.slice(0, OPENING_TOKEN_COUNT);
  if (categories.includes('invitation') && hasNegation(opening, lexicon)) return UNKNOWN_MOOD;

  const hasSeveralStatements = /[.?]./.test(marks);
  const possibleCategories = categories.filter(
    id => !hasSeveralStatements || (id !== 'topic' && id !== 'openTopic'),
  );
  const isVague = possibleCategories[0] === 'everyday' || possibleCategories[0] === 'any';
  const chosenCategories = isVague ? listPostTypeCategories(postType, marks) : [];
  return { categories: [...chosenCategories, ...possibleCategories], tone };
}
