import { subWeeks } from 'date-fns/subWeeks';
import { getPostLimits, resolveFormat } from '../networks/limits';
import { createDraft, getPostInstant, type Post } from '../posts/post';
import { checkReach } from '../reach/checkReach';
import type { KeyDate } from '../trends/keyDate';
import type { TagListEntry } from '../trends/tagList';
import { getTrendHashtag } from '../trends/trend';
import { composeAnglePost } from '../writing/composeAnglePost';
import type { PostTarget } from '../writing/writingRequest';
import {
  listKeyDateCandidates,
  listRecentPosts,
  listUndatedCandidates,
  rankCandidates,
  type AngleCandidate,
  type AngleSources,
  type AutopilotItem,
} from './autopilotAngles';
import { findAutopilotSlots, type AutopilotSlot, type SlotRequest } from './autopilotSlots';
import type { PlanningContext } from './bestTime';
import { addLocalDays, DAYS_PER_WEEK } from './calendar';
import { findMoveTime } from './dropRules';
import { getSectionId } from './postOrder';
import { transitionPost } from './postStatus';

export interface AutopilotRequest extends SlotRequest, AngleSources {
  tagList: readonly TagListEntry[];
  /** Angles that the user has replaced or removed in the preview, oldest first. */
  rejectedAngleIds: readonly string[];
  createId: () => string;
}

/** Autopilot avoids the angles of posts from this instant on. */
export function getAutopilotHistoryStart(now: Date): Date {
  return subWeeks(now, 12);
}

function dropOldPosts(request: AutopilotRequest): AutopilotRequest {
  const historyStart = getAutopilotHistoryStart(request.now).toISOString();
  const isRecent = (post: Post) => (getPostInstant(post) ?? post.createdAt) >= historyStart;
  return { ...request, posts: request.posts.filter(isRecent) };
}

/** Keeps only the first day of an occasion that lasts several days, such as Carnival. */
function dropRepeatedKeyDates(request: AutopilotRequest): AutopilotRequest {
  const isRepeat = ({ title, date }: KeyDate) =>
    request.keyDates.some(
      other =>
        other.title === title &&
        other.date < date &&
        date <= addLocalDays(other.date, DAYS_PER_WEEK),
    );
  return { ...request, keyDates: request.keyDates.filter(keyDate => !isRepeat(keyDate)) };
}

function getSlotLimits({ network }: AutopilotSlot) {
  return getPostLimits(network, resolveFormat(network, 'feed'));
}

/** Writes the best candidate whose hook no recent post has, or the best one if all repeat. */
function composeBestCandidate(
  candidates: readonly AngleCandidate[],
  target: PostTarget,
  recentPosts: readonly Post[],
) {
  let fallback;
  for (const { angle, reason } of candidates) {
    const isHashtagTrend = reason.kind === 'trend' && reason.trend.kind === 'hashtag';
    const extraHashtags = isHashtagTrend ? [getTrendHashtag(reason.trend)] : [];
    const result = { ...composeAnglePost(angle, { ...target, extraHashtags }), angle, reason };
    if (!recentPosts.some(post => post.hook === result.hook)) return result;
    fallback ??= result;
  }
  if (!fallback) throw new RangeError('candidates must not be empty.');
  return fallback;
}

function writeItem(
  slot: AutopilotSlot,
  candidates: readonly AngleCandidate[],
  items: readonly AutopilotItem[],
  request: AutopilotRequest,
): AutopilotItem {
  const { at, network } = slot;
  const { language, tagList, now } = request;
  const format = resolveFormat(network, 'feed');
  const recentPosts = listRecentPosts([...request.posts, ...items.map(item => item.post)], at);
  const { angle, reason, hook, caption, cta, hashtags, alternativeHooks, patternIds } =
    composeBestCandidate(
      rankCandidates(candidates, { ...request, at, items, limits: getSlotLimits(slot) }),
      {
        ...request,
        network,
        format,
        recentPatternIds: recentPosts.flatMap(post => post.patternIds),
      },
      recentPosts,
    );
  const content = { hook, caption, cta, hashtags, network, format, language };
  const draft = createDraft(
    {
      ...content,
      id: request.createId(),
      sourceType: 'autopilot',
      postType: angle.postType,
      alternativeHooks,
      patternIds,
      reachScore: checkReach(content, { tagList }).score,
    },
    now,
  );
  const post = transitionPost(draft, { status: 'scheduled', at }, now);
  return { post, at, angleId: angle.id, reason };
}

/** Writes up to `postCount` scheduled posts, in time order. Nothing is saved. */
export function planAutopilot(fullRequest: AutopilotRequest): AutopilotItem[] {
  const request = dropRepeatedKeyDates(dropOldPosts(fullRequest));
  const undatedCandidates = listUndatedCandidates(request);
  const datedSlots = findAutopilotSlots(request)
    .map(slot => ({ slot, keyDateCandidates: listKeyDateCandidates(slot.at, request) }))
    // Slots with the fewest suitable angles choose first, and the others balance the post types.
    .sort(
      (first, second) =>
        second.keyDateCandidates.length - first.keyDateCandidates.length ||
        getSlotLimits(first.slot).hookVisibleChars - getSlotLimits(second.slot).hookVisibleChars,
    );
  const items: AutopilotItem[] = [];
  for (const { slot, keyDateCandidates } of datedSlots) {
    items.push(writeItem(slot, [...keyDateCandidates, ...undatedCandidates], items, request));
  }
  return items.sort((first, second) => first.at.getTime() - second.at.getTime());
}

/** Writes another post for the slot of `item`. `rejectedAngleIds` ends with its angle. */
export function replaceAutopilotItem(
  item: AutopilotItem,
  items: readonly AutopilotItem[],
  fullRequest: AutopilotRequest,
): AutopilotItem[] {
  const request = dropRepeatedKeyDates(dropOldPosts(fullRequest));
  const { at, post } = item;
  const otherItems = items.filter(other => other !== item);
  const candidates = [...listKeyDateCandidates(at, request), ...listUndatedCandidates(request)];
  const replacement = writeItem({ at, network: post.network }, candidates, otherItems, request);
  return items.map(other => (other === item ? replacement : other));
}

/** Gives a post the next best time when its own has passed while the preview was open. */
export function refreshAutopilotTimes(posts: readonly Post[], context: PlanningContext): Post[] {
  const refreshedPosts = [...posts];
  posts.forEach((post, index) => {
    const at = findMoveTime(post, getSectionId(post), {
      ...context,
      posts: [...context.posts, ...refreshedPosts],
    });
    refreshedPosts[index] = transitionPost(post, { status: 'scheduled', at }, context.now);
  });
  return refreshedPosts;
}
