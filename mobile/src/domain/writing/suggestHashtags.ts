import { BUNDLED_TAG_LIST } from '../../data/generated/tagList';
import { getLanguagePack } from '../../data/languagePacks';
import type { NetworkId } from '../networks/network';
import { findTagListEntry } from '../reach/tagFlags';
import { foldText } from '../text/fold';
import { deduplicateHashtags, parseHashtagInput } from '../text/hashtags';
import { cacheByKey } from '../cacheByKey';
import type { LanguagePack } from './languagePack';
import type { Grammar } from './lexicon';
import type { Niche } from './nicheContent';
import { findNiche, isNicheMatch } from './niches';
import type { CategoryPatterns } from './patterns';
import type { PostPlan } from './postPlan';
import { rotateItems } from './rotation';
import type { Style } from './style';
import { findTradeProfile } from './subjects';
import { countWords, findPhrases, isStopWord, stemWord, toStemText } from './words';
import type { WritingContext } from './writingRequest';

interface HashtagRequest extends Pick<
  WritingContext,
  'niche' | 'language' | 'trends' | 'tagList' | 'businessDetails'
> {
  text: string;
  seed?: number;
  /** Noun phrases that are known to be what the post is about. */
  topics?: readonly string[];
  /** Noun phrases that the post mentions, for when its niche has too few hashtags. */
  minorTopics?: readonly string[];
  /** Those of the post's categories, narrowest first. */
  categoryPatterns?: readonly CategoryPatterns[];
  isSerious?: boolean;
}

/** What each network's users expect, which is often fewer than its limit. */
const HASHTAG_COUNTS: Record<NetworkId, number> = {
  instagram: 5,
  tiktok: 4,
  youtube: 3,
  x: 2,
  linkedin: 3,
  threads: 1,
  facebook: 2,
  pinterest: 4,
  snapchat: 2,
};

const MAX_SERIOUS_HASHTAG_COUNT = 2;
const MAX_TAG_WORDS = 3;
const MAX_NICHE_TAG_WORDS = 4;
const MIN_NICHE_PART_LENGTH = 7;
const MAX_TAG_LENGTH = 25;
const MAX_SUBJECT_COUNT = 3;

/** Joins a short phrase into one tag. A long one, or one with a stop word, gives none. */
function toHashtags(phrase: string, grammar: Grammar, maxWordCount = MAX_TAG_WORDS): string[] {
  const words = phrase.toLowerCase().trim().split(/\s+/);
  const hasLooseEnd = [words[0], words.at(-1)].some(word => isStopWord(word ?? '', grammar));
  if (hasLooseEnd || words.length > maxWordCount) return [];
  return parseHashtagInput(words.join('')).filter(
    tag => tag.length > 2 && tag.length <= MAX_TAG_LENGTH,
  );
}

/** "vegan bakery in Leeds" gives `veganbakery` and `leeds`. */
function listOwnNicheTags(niche: string, grammar: Grammar): string[] {
  const parts = niche
    .replace(/\S+/g, word => (grammar.andWords.includes(word) ? ',' : word))
    .split(/[,/&+|]/);
  return parts.flatMap(part => {
    const endsWithName = / [A-ZÀ-Þ]\S*$/.test(part.trim());
    const wholeTags = toHashtags(part, grammar, endsWithName ? MAX_TAG_WORDS : MAX_NICHE_TAG_WORDS);
    if (wholeTags.length > 0) return wholeTags;
    const phrases = part
      .replace(/\S+/g, word => (isStopWord(word, grammar) ? ',' : word))
      .split(',');
    // A short part, such as "sac" in "voyage en sac à dos", means little alone, unless it is a name.
    return phrases
      .map(phrase => phrase.trim())
      .filter(phrase => phrase.length >= MIN_NICHE_PART_LENGTH || /^[A-ZÀ-Þ]/.test(phrase))
      .flatMap(phrase => toHashtags(phrase, grammar));
  });
}

/** A niche topic such as "table" or "light" makes a poor tag, unless photos are labelled with it. */
const getSubjectLister = cacheByKey(({ lexicon, photoTopics }: LanguagePack) => {
  const photoStems = new Set(
    Object.values(photoTopics).map(topic => toStemText(topic, lexicon.grammar)),
  );
  const isTagWorthy = (topic: string) =>
    topic.includes(' ') || photoStems.has(toStemText(topic, lexicon.grammar));
  return cacheByKey(({ topics }: Niche) => [
    ...lexicon.hashtagSubjects,
    ...topics.filter(isTagWorthy),
  ]);
});

/** Alternates the sizes, so that any first few tags mix broad and narrow audiences. */
function listNicheTags({ hashtags }: Niche, seed: number): string[] {
  const columns = [hashtags.medium, hashtags.large, hashtags.small].map(tags =>
    rotateItems(tags, seed),
  );
  return hashtags.medium.flatMap((_, index) => columns.flatMap(tags => tags[index] ?? []));
}

/** Nobody uses a tag like #selfstoragelife, so a niche of several words gives none. */
function deriveNicheTags(niche: string, { lexicon, patterns }: LanguagePack): string[] {
  if (countWords(niche) !== 1) return [];
  return patterns.nicheHashtags.flatMap(template =>
    toHashtags(
      template.replace('{niche}', () => niche.trim()),
      lexicon.grammar,
    ),
  );
}

/** A trade such as "nail studio" is narrower than its niche, so its tags come first. */
function listTradeTags(
  { niche, seed = 0, isSerious }: HashtagRequest,
  listedNiche: Niche | null,
  pack: LanguagePack,
): readonly string[] {
  const trade = findTradeProfile(niche, pack);
  if (!listedNiche) return trade?.hashtags ?? [];
  // The broadest tags only name the niche, whereas narrower ones are often cheerful.
  const nicheTags = isSerious
    ? listedNiche.hashtags.large
    : listNicheTags(listedNiche, Math.abs(seed));
  return [...(trade?.hashtags ?? []), ...nicheTags];
}

/** `#panadería` and `#panaderias` are different tags, but side by side they look like a typo. */
function removeVariants(tags: string[], grammar: Grammar): string[] {
  const stems = foldText(tags.join(' '))
    .split(' ')
    .map(tag => stemWord(tag, grammar));
  return tags.filter((_, index) => stems.indexOf(stems[index] ?? '') === index);
}

/** Returns unflagged hashtags for `text`, best first, without `#`. */
export function suggestHashtags(request: HashtagRequest): string[] {
  const {
    text,
    niche,
    language,
    topics = [],
    minorTopics = [],
    categoryPatterns = [],
    trends = [],
    tagList = BUNDLED_TAG_LIST,
  } = request;
  const pack = getLanguagePack(language);
  const { grammar, hashtagSubjects } = pack.lexicon;
  const listedNiche = findNiche(niche, language);

  // A stem can be shared by unrelated words, such as the Italian "pizzo" and "pizza".
  const foldedText = foldText(`${text} ${niche}`);
  const subjects = findPhrases(
    toStemText(listedNiche ? text : `${text} ${niche}`, grammar),
    listedNiche ? getSubjectLister(pack)(listedNiche) : hashtagSubjects,
    grammar,
  ).filter(subject => foldedText.includes(foldText(subject).replace(/s$/, '')));
  const ownTags = listOwnNicheTags(niche, grammar);
  const tagsByStem = new Map(
    [...topics, ...subjects]
      .flatMap(subject => toHashtags(subject, grammar))
      .map(tag => [toStemText(tag, grammar), tag]),
  );
  for (const tag of ownTags) tagsByStem.delete(toStemText(tag, grammar));
  const subjectTags = [...tagsByStem.values()].filter(
    (tag, _, tags) => !tags.some(other => other !== tag && other.includes(tag)),
  );
  const nicheTags = listTradeTags(request, listedNiche, pack);

  const categoryTags = categoryPatterns.flatMap(({ fallbackHashtags }) => fallbackHashtags);

  // A trend of the niche may still be about something other than this post.
  const isRelevant = (tag: string) =>
    nicheTags.includes(tag) || [...subjectTags, ...ownTags].some(ownTag => tag.includes(ownTag));
  const trendTags = trends
    .filter(
      ({ kind, label }) =>
        kind === 'hashtag' &&
        isRelevant(label.replace('#', '').toLowerCase()) &&
        isNicheMatch(label, niche, language),
    )
    .sort((a, b) => b.score - a.score)
    .flatMap(({ label }) => parseHashtagInput(label));

  return removeVariants(
    [
      ...subjectTags.slice(0, 1),
      ...ownTags.slice(0, 1),
      ...parseHashtagInput(request.businessDetails?.hashtags.join(' ') ?? ''),
      ...trendTags.slice(0, 1),
      ...subjectTags.slice(1, MAX_SUBJECT_COUNT),
      ...ownTags.slice(1),
      ...nicheTags.slice(0, 1),
      ...(categoryPatterns[0]?.hashtags ?? []),
      // A trade's own hashtags are often too cheerful for bad news.
      ...(request.isSerious ? categoryTags.slice(0, MAX_SERIOUS_HASHTAG_COUNT) : []),
      ...nicheTags,
      ...subjectTags.slice(MAX_SUBJECT_COUNT),
      ...minorTopics.flatMap(topic => toHashtags(topic, grammar)),
      ...(nicheTags.length > 0 ? [] : deriveNicheTags(niche, pack)),
      ...categoryTags,
      ...pack.patterns.fallbackHashtags,
    ],
    grammar,
  ).filter(tag => !findTagListEntry(tag, tagList));
}

/** Selects a post's hashtags: the user's unflagged ones, then suggestions up to the usual count. */
export function planHashtags(
  {
    typedHashtags = [],
    ...source
  }: Pick<HashtagRequest, 'text' | 'topics' | 'minorTopics'> & {
    typedHashtags?: readonly string[];
  },
  { target, limits, layout, seed, tone, pack, categories }: Style,
): Pick<PostPlan, 'hashtags' | 'userHashtags'> {
  const { tagList = BUNDLED_TAG_LIST, extraHashtags = [] } = target;
  const userHashtags = parseHashtagInput([...typedHashtags, ...extraHashtags].join(' '));
  const allowedTags = userHashtags.filter(tag => !findTagListEntry(tag, tagList));
  const isSerious = tone === 'serious';
  const maxCount =
    isSerious && target.network !== 'instagram' ? MAX_SERIOUS_HASHTAG_COUNT : Infinity;
  const usualCount = layout === 'overlay' ? 0 : Math.min(HASHTAG_COUNTS[target.network], maxCount);
  const categoryPatterns = categories.map(id => pack.patterns.categories[id]);
  const suggestedTags =
    allowedTags.length < usualCount
      ? suggestHashtags({ ...target, ...source, seed, isSerious, categoryPatterns })
      : [];
  const count = Math.min(Math.max(usualCount, allowedTags.length), limits.hashtagMax);
  return {
    hashtags: deduplicateHashtags([...allowedTags, ...suggestedTags.slice(0, count)]).slice(
      0,
      count,
    ),
    userHashtags,
  };
}
