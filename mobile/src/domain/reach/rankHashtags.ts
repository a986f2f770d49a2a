import { foldText } from '../text/fold';
import { normalizeHashtag } from '../text/hashtags';
import type { Trend } from '../trends/trend';
import type { ReachContext, ReachPost } from './checkReach';
import { collectHashtags } from './checkReach';
import { findTagListEntry } from './tagFlags';

export interface RankingContext extends ReachContext {
  /** The chips that the user added. Tags inside the text count as the user's too. */
  userHashtags?: readonly string[];
  trends?: readonly Pick<Trend, 'label' | 'score'>[];
}

const MIN_KEYWORD_LENGTH = 4;

/** 2 if `tag` is one of `words`, 1 if it contains one, otherwise 0. */
function scoreRelevance(tag: string, words: readonly string[]): number {
  const foldedTag = foldText(tag);
  if (words.includes(foldedTag)) return 2;
  return words.some(word => word.length >= MIN_KEYWORD_LENGTH && foldedTag.includes(word)) ? 1 : 0;
}

/** Orders the hashtags of `post`: unflagged, user-added, relevant, trending, then as written. */
export function rankHashtags(
  post: ReachPost,
  { tagList, userHashtags = [], trends = [] }: RankingContext,
): string[] {
  const userTags = collectHashtags({ ...post, hashtags: [...userHashtags] }, post.network);
  const userKeys = new Set(userTags.map(normalizeHashtag));
  const trendScores = new Map(trends.map(({ label, score }) => [normalizeHashtag(label), score]));
  const words = foldText(`${post.hook} ${post.caption}`).split(/[^\p{L}\p{M}\p{N}]+/u);

  return collectHashtags(post, post.network)
    .map(tag => ({
      tag,
      isUnflagged: !findTagListEntry(tag, tagList),
      isUserAdded: userKeys.has(normalizeHashtag(tag)),
      relevance: scoreRelevance(tag, words),
      trendScore: trendScores.get(normalizeHashtag(tag)) ?? 0,
    }))
    .sort(
      (a, b) =>
        Number(b.isUnflagged) - Number(a.isUnflagged) ||
        Number(b.isUserAdded) - Number(a.isUserAdded) ||
        b.relevance - a.relevance ||
        b.trendScore - a.trendScore,
    )
    .map(({ tag }) => tag);
}
