import { distance } from 'fastest-levenshtein';
import { getLanguagePack } from '../../data/languagePacks';
import { findTagListEntry } from '../reach/tagFlags';
import { foldText } from '../text/fold';
import { deduplicateHashtags, normalizeHashtag, parseHashtagInput } from '../text/hashtags';
import type { TagListEntry } from '../trends/tagList';
import { getTrendHashtag, type Trend } from '../trends/trend';
import type { HashtagSize } from '../writing/nicheContent';
import { suggestHashtags } from '../writing/suggestHashtags';
import { getHashtagIndex, HASHTAG_SIZES, type IndexedHashtag } from './hashtagIndex';
import type { ToolContext } from './toolContext';

export const MAX_QUERY_LENGTH = 100;

const MAX_SUGGESTION_COUNT = 6;
const RELATED_TAGS_PER_SIZE = 2;
const MAX_EDIT_DISTANCE = 2;
const CHARACTERS_PER_EDIT = 4;
const MIN_CONTAINED_LENGTH = 4;

export interface InsightsContext extends ToolContext {
  hashtagTrends: readonly Trend[];
}

export interface SizedHashtag {
  tag: string;
  /** Null when no estimate exists. */
  size: HashtagSize | null;
}

export interface HashtagInsights extends SizedHashtag {
  tagListEntry: TagListEntry | null;
  trend: Trend | null;
  /** Unflagged tags of the same niche; for a flagged tag, of the user's niche. */
  relatedTags: SizedHashtag[];
}

type HashtagQuery =
  { tag: string; error: null } | { tag: null; error: 'not_a_tag' | 'query_too_long' | null };

/** Returns the first tag of `query` in lower case. Words are joined: `Meal prep` is `mealprep`. */
export function parseHashtagQuery(query: string): HashtagQuery {
  if (query.length > MAX_QUERY_LENGTH) return { tag: null, error: 'query_too_long' };
  const compactQuery = query.replace(/\s/g, '').replace(/^[#＃]/, '');
  const [tag] = parseHashtagInput(compactQuery.toLowerCase());
  if (tag) return { tag, error: null };
  return { tag: null, error: compactQuery === '' ? null : 'not_a_tag' };
}

function attachSizes(tags: readonly string[], { language }: ToolContext): SizedHashtag[] {
  const index = getHashtagIndex(language);
  return tags.map(tag => ({ tag, size: index.get(normalizeHashtag(tag))?.size ?? null }));
}

/** Returns unflagged tags for the profile's niche, best first. */
export function listProfileTags(context: ToolContext): SizedHashtag[] {
  return attachSizes(
    suggestHashtags({ ...context, text: '' }).slice(0, MAX_SUGGESTION_COUNT),
    context,
  );
}

function listSiblingTags({ tag, nicheId }: IndexedHashtag, context: ToolContext): SizedHashtag[] {
  const { hashtags } = getLanguagePack(context.language).content.niches[nicheId];
  const siblingTags = HASHTAG_SIZES.flatMap(size =>
    hashtags[size]
      .filter(sibling => sibling !== tag && !findTagListEntry(sibling, context.tagList))
      .slice(0, RELATED_TAGS_PER_SIZE),
  );
  return attachSizes(siblingTags, context);
}

/** Returns null when neither the bundled tags, the tag list nor the trends contain `tag`. */
export function getHashtagInsights(tag: string, context: InsightsContext): HashtagInsights | null {
  const key = normalizeHashtag(tag);
  const indexedTag = getHashtagIndex(context.language).get(key);
  const tagListEntry = findTagListEntry(tag, context.tagList) ?? null;
  const trend = context.hashtagTrends.find(({ label }) => normalizeHashtag(label) === key) ?? null;
  // The tag list flags a tag as generic because of its volume.
  const size = tagListEntry?.flag === 'generic' ? 'large' : (indexedTag?.size ?? null);
  const facts = { tag, size, tagListEntry, trend };

  if (tagListEntry) return { ...facts, relatedTags: listProfileTags(context) };
  if (indexedTag) return { ...facts, relatedTags: listSiblingTags(indexedTag, context) };
  return trend && { ...facts, relatedTags: findCloseMatches(tag, context) };
}

/** 0 is a completion, 1 and 2 are edit distances, 3 is a substring and null is unrelated. */
function getMatchRank(query: string, candidate: string, maxDistance: number): number | null {
  if (candidate.startsWith(query)) return 0;
  // A typo rarely changes both ends, and skipping those candidates saves most of the time.
  const sharesAnEnd =
    query[0] === candidate[0] || query[query.length - 1] === candidate[candidate.length - 1];
  if (sharesAnEnd && Math.abs(candidate.length - query.length) <= maxDistance) {
    const editDistance = distance(query, candidate);
    if (editDistance <= maxDistance) return editDistance;
  }
  const isSubstring =
    candidate.length > query.length ? candidate.includes(query) : query.includes(candidate);
  return isSubstring && Math.min(query.length, candidate.length) >= MIN_CONTAINED_LENGTH
    ? MAX_EDIT_DISTANCE + 1
    : null;
}

/** Returns known, unflagged tags that are spelled like `tag`, closest first. */
export function findCloseMatches(tag: string, context: InsightsContext): SizedHashtag[] {
  const key = normalizeHashtag(tag);
  const foldedQuery = foldText(key);
  const trendTags = context.hashtagTrends
    .map(getTrendHashtag)
    .map(trendTag => ({ tag: trendTag, foldedTag: foldText(trendTag) }));
  const maxDistance = Math.min(MAX_EDIT_DISTANCE, Math.round(key.length / CHARACTERS_PER_EDIT));
  const matches: { tag: string; rank: number; lengthDifference: number }[] = [];
  for (const candidate of [...getHashtagIndex(context.language).values(), ...trendTags]) {
    const rank = getMatchRank(foldedQuery, candidate.foldedTag, maxDistance);
    if (rank === null) continue;
    const lengthDifference = Math.abs(candidate.tag.length - key.length);
    matches.push({ tag: candidate.tag, rank, lengthDifference });
  }
  const matchingTags = matches
    .sort((a, b) => a.rank - b.rank || a.lengthDifference - b.lengthDifference)
    .map(match => match.tag)
    .filter(match => normalizeHashtag(match) !== key && !findTagListEntry(match, context.tagList));
  return attachSizes(deduplicateHashtags(matchingTags).slice(0, MAX_SUGGESTION_COUNT), context);
}
