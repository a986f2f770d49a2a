import type { PostType } from '../posts/post';
import { hasCue } from './cues';
import type { Category, Classification, Intent } from './intent';
import { classifyAs, selectCategories, UNKNOWN_MOOD } from './intent';
import type { LanguagePack } from './languagePack';
import { joinTokens } from './models/tokens';
import { hasNegation } from './negation';
import type { ParsedIdea, Statement } from './parseIdea';
import type { FactHook } from './patterns';

/** Those whose patterns are tactful even if the idea is about a death. */
const TACTFUL_CATEGORIES: readonly Category[] = ['reflection', 'warning', 'any'];
/** With a grave word in the idea, this chance of a death or a hardship is enough. */
const MIN_GRIEF_PROBABILITY = 0.25;
/** Those that a joke is mistaken for, or too vague to tell from. */
const JOKE_LOOKALIKES: readonly Category[] = [
  'setback',
  'appeal',
  'serious',
  'touching',
  'goodNews',
  'moment',
  'everyday',
  'any',
];
const OPENING_TOKEN_COUNT = 5;

/** Where the words reveal no purpose, the post type that the user chose does. */
function listPostTypeCategories(postType: PostType, statements: Statement[]): Category[] {
  if (postType === 'teach') return ['advice'];
  return postType === 'engage' && statements.some(({ isQuestion }) => isQuestion)
    ? ['request']
    : [];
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

/** A fact such as "20% off", which only an offer has. */
function hasDiscount(statements: Statement[], factHooks: readonly FactHook[]): boolean {
  return factHooks.some(
    ({ categories, pattern }) =>
      categories.every(id => id === 'offer') &&
      statements.some(({ text, isNegated }) => !isNegated && pattern.test(text)),
  );
}

/** Without `intents`, the post is about a photo or a hashtag. */
export function classifyIntent(
  { statements, tokens, intents, hasLaughter }: ParsedIdea,
  postType: PostType,
  { lexicon, factHooks }: LanguagePack,
): Classification {
  if (!intents) return classifyAs('topic');
  const [first, second] = statements;
  const isListTitle = lexicon.signals.titleCount.test(joinTokens(tokens));
  if (isListTitle && !second && !/[,:]./.test(first?.text ?? '')) return classifyAs('openTopic');

  const getProbability = (intent: Intent) => intents[intent];
  const searchText = statements.map(statement => statement.searchText).join('');
  if (hasCue(searchText, lexicon.signals.graveWords)) return classifyGraveIdea(getProbability);

  const { categories, tone } = selectCategories(getProbability);
  if (hasLaughter && JOKE_LOOKALIKES.some(id => id === categories[0])) return classifyAs('funny');
  if (
    categories[0] === 'everyday' &&
    postType === 'soft_sell' &&
    hasDiscount(statements, factHooks)
  )
    return classifyAs('offer');
  // "We are not at the market on Friday" has all the words of an invitation.
  const opening = tokens.slice(0, OPENING_TOKEN_COUNT);
  if (categories.includes('invitation') && hasNegation(opening, lexicon)) return UNKNOWN_MOOD;

  const hasList = statements.some(({ listStyle }) => listStyle);
  // The patterns of `tip` announce a single tip.
  const impossibleCategories = [
    ...(second ? ['topic', 'openTopic'] : []),
    ...(hasList ? ['tip'] : []),
  ];
  const possibleCategories = categories.filter(id => !impossibleCategories.includes(id));
  const isVague = possibleCategories[0] === 'everyday' || possibleCategories[0] === 'any';
  const chosenCategories = isVague ? listPostTypeCategories(postType, statements) : [];
  return { categories: [...chosenCategories, ...possibleCategories], tone };
}
