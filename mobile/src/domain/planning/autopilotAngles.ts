import { millisecondsInWeek } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isHookWithinLimits } from '../networks/limits';
import type { PostLimits } from '../networks/networkRule';
import { getPostTime, type Post, type PostType } from '../posts/post';
import { getKeyDateTitle, isPromotionalKeyDate, type KeyDate } from '../trends/keyDate';
import { isNicheTrend } from '../trends/topTrend';
import type { Trend } from '../trends/trend';
import {
  findAnglesByTopic,
  listAngles,
  listOccasionAngles,
  type IdentifiedAngle,
} from '../writing/angles';
import { rotateItems } from '../writing/rotation';
import type { WritingContext } from '../writing/writingRequest';
import { DAYS_PER_WEEK, formatLocalDate } from './calendar';

const MIN_REPEAT_INTERVAL_WEEKS = 5;
const MIN_REPEAT_INTERVAL_MS = MIN_REPEAT_INTERVAL_WEEKS * millisecondsInWeek;
const MAX_SELLING_POSTS_IN_SEVEN = 2;
const MAX_TRENDS_PER_RUN = 2;
const POST_TYPE_ORDER: PostType[] = ['teach', 'engage', 'story', 'soft_sell'];

export type AutopilotReason =
  | { kind: 'keyDate'; title: string }
  | { kind: 'trend'; trend: Trend }
  | { kind: 'niche' | 'general' };

const REASON_RANKS: Record<AutopilotReason['kind'], number> = {
  keyDate: 0,
  trend: 1,
  niche: 2,
  general: 2,
};

export interface AngleCandidate {
  angle: IdentifiedAngle;
  reason: AutopilotReason;
}

export interface AngleSources extends Omit<WritingContext, 'trends'> {
  keyDates: readonly KeyDate[];
  trends: readonly Trend[];
}

export function listKeyDateCandidates(
  at: Date,
  { keyDates, language }: AngleSources,
): AngleCandidate[] {
  const localDate = formatLocalDate(at);
  return keyDates
    .filter(keyDate => keyDate.date === localDate && isPromotionalKeyDate(keyDate))
    .flatMap(keyDate => {
      const title = getKeyDateTitle(keyDate, language);
      const reason: AutopilotReason = { kind: 'keyDate', title };
      return listOccasionAngles({ title, tags: keyDate.tags }, language).map(angle => ({
        angle,
        reason,
      }));
    });
}

/** Candidates that suit any day: one per matching trend, then the niche's, then general ones. */
export function listUndatedCandidates({
  trends,
  niche,
  language,
  seed,
}: AngleSources): AngleCandidate[] {
  const trendCandidates = trends
    .filter(trend => isNicheTrend(trend, { niche, language }))
    .sort((first, second) => second.score - first.score)
    .flatMap<AngleCandidate>(trend => {
      const [angle] = findAnglesByTopic(trend.label, niche, language);
      return angle ? { angle, reason: { kind: 'trend', trend } } : [];
    });
  const { nicheAngles, generalAngles } = listAngles(niche, language);
  const createCandidates = (angles: IdentifiedAngle[], reason: AutopilotReason) =>
    rotateItems(angles, seed).map(angle => ({ angle, reason }));
  return [
    ...trendCandidates,
    ...createCandidates(nicheAngles, { kind: 'niche' }),
    ...createCandidates(generalAngles, { kind: 'general' }),
  ];
}

export interface AutopilotItem {
  post: Post;
  at: Date;
  angleId: string;
  reason: AutopilotReason;
}

interface RankingContext {
  at: Date;
  limits: PostLimits;
  /** Saved posts. */
  posts: readonly Post[];
  /** The other posts of this run. */
  items: readonly AutopilotItem[];
  rejectedAngleIds: readonly string[];
}

/** The posts that a post at `at` must not repeat, newest first. */
export function listRecentPosts(posts: readonly Post[], at: Date): Post[] {
  return posts
    .filter(post => at.getTime() - getPostTime(post) < MIN_REPEAT_INTERVAL_MS)
    .sort((first, second) => getPostTime(second) - getPostTime(first));
}

/** Every post that shares a sequence of seven with a post at `at`. */
function listAdjacentPosts(sortedPosts: readonly Post[], at: Date): Post[] {
  const datedPosts = sortedPosts.filter(post => post.status !== 'draft');
  const index = datedPosts.filter(post => getPostTime(post) < at.getTime()).length;
  return datedPosts.slice(Math.max(0, index - DAYS_PER_WEEK + 1), index + DAYS_PER_WEEK - 1);
}

function countPostType(posts: readonly Post[], postType: PostType): number {
  return posts.filter(post => post.postType === postType).length;
}

/** Each week gets an equal share of the niche's angles, so that they last until they may repeat. */
function isNicheAngleDue(
  candidates: readonly AngleCandidate[],
  lastUseTimes: ReadonlyMap<string, number>,
  at: Date,
): boolean {
  const nicheCandidates = candidates.filter(({ reason }) => reason.kind === 'niche');
  const useTimesWithinWeek = nicheCandidates
    .flatMap(({ angle }) => lastUseTimes.get(angle.id) ?? [])
    .filter(time => Math.abs(differenceInCalendarDays(at, time)) < DAYS_PER_WEEK);
  return useTimesWithinWeek.length < Math.round(nicheCandidates.length / MIN_REPEAT_INTERVAL_WEEKS);
}

function compareRanks(first: number[], second: number[]): number {
  return first.map((value, index) => value - (second[index] ?? 0)).find(Boolean) ?? 0;
}

/** Returns the allowed candidates, best first. Ties keep the order of `candidates`. */
export function rankCandidates(
  candidates: readonly AngleCandidate[],
  { at, limits, posts, items, rejectedAngleIds }: RankingContext,
): AngleCandidate[] {
  const runPosts = items.map(item => item.post);
  const sortedPosts = [...posts, ...runPosts].sort(
    (first, second) => getPostTime(first) - getPostTime(second),
  );
  const lastUseTimes = new Map(
    sortedPosts.flatMap(post => post.patternIds.map(id => [id, getPostTime(post)] as const)),
  );
  const adjacentPosts = listAdjacentPosts(sortedPosts, at);
  const canSell = countPostType(adjacentPosts, 'soft_sell') < MAX_SELLING_POSTS_IN_SEVEN;
  const canUseTrend =
    items.filter(item => item.reason.kind === 'trend').length < MAX_TRENDS_PER_RUN;
  const preferredKind = isNicheAngleDue(candidates, lastUseTimes, at) ? 'niche' : 'general';

  function getRank({ angle, reason }: AngleCandidate): number[] {
    const lastUseTime = lastUseTimes.get(angle.id) ?? 0;
    const isRepeat = at.getTime() - lastUseTime < MIN_REPEAT_INTERVAL_MS;
    // A selling post counts twice, so that it comes up half as often as each other type.
    const typeWeight = angle.postType === 'soft_sell' ? 2 : 1;
    return [
      isRepeat ? 1 : 0,
      rejectedAngleIds.lastIndexOf(angle.id),
      isRepeat ? lastUseTime : 0,
      REASON_RANKS[reason.kind],
      typeWeight * countPostType(runPosts, angle.postType),
      // The writer replaces a hook that is too long for the network with a weaker one.
      isHookWithinLimits(angle.hook, limits) ? 0 : 1,
      reason.kind === preferredKind ? 0 : 1,
      typeWeight * countPostType(adjacentPosts, angle.postType),
      POST_TYPE_ORDER.indexOf(angle.postType),
      lastUseTime,
    ];
  }

  return candidates
    .filter(({ angle }) => canSell || angle.postType !== 'soft_sell')
    .filter(({ reason }) => canUseTrend || reason.kind !== 'trend')
    .map(candidate => ({ candidate, rank: getRank(candidate) }))
    .sort((first, second) => compareRanks(first.rank, second.rank))
    .map(({ candidate }) => candidate);
}
