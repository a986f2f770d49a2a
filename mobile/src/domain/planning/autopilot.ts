import { subWeeks } from 'date-fns/subWeeks';
import { resolveFormat } from '../networks/limits';
import { createDraft, getPostInstant, type Post } from '../posts/post';
import { checkReach } from '../reach/checkReach';
import type { TagListEntry } from '../trends/tagList';
import { getTrendHashtag } from '../trends/trend';
import { composeAnglePost } from '../writing/composeAnglePost';
import {
  listKeyDateCandidates,
  listUndatedCandidates,
  selectCandidate,
  type AngleCandidate,
  type AngleSources,
  type AutopilotItem,
} from './autopilotAngles';
import { findAutopilotSlots, type AutopilotSlot, type SlotRequest } from './autopilotSlots';
import type { PlanningContext } from './bestTime';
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

function writeItem(
  { at, network }: AutopilotSlot,
  { angle, reason }: AngleCandidate,
  items: readonly AutopilotItem[],
  request: AutopilotRequest,
): AutopilotItem {
  const { language, tagList, now } = request;
  const format = resolveFormat(network, 'feed');
  const recentPosts = [...request.posts, ...items.map(item => item.post)]
    .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt))
    .reverse();
  const isHashtagTrend = reason.kind === 'trend' && reason.trend.kind === 'hashtag';
  const { hook, caption, cta, hashtags, alternativeHooks, patternIds } = composeAnglePost(angle, {
    ...request,
    network,
    format,
    seed: request.seed + at.getDate(),
    extraHashtags: isHashtagTrend ? [getTrendHashtag(reason.trend)] : [],
    recentPatternIds: recentPosts.flatMap(post => post.patternIds),
  });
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
  return {
    post: transitionPost(draft, { status: 'scheduled', at }, now),
    at,
    angleId: angle.id,
    reason,
  };
}

/** Writes up to `postCount` scheduled posts, in time order. Nothing is saved. */
export function planAutopilot(fullRequest: AutopilotRequest): AutopilotItem[] {
  const request = dropOldPosts(fullRequest);
  const undatedCandidates = listUndatedCandidates(request);
  const datedSlots = findAutopilotSlots(request)
    .map(slot => ({ slot, keyDateCandidates: listKeyDateCandidates(slot.at, request) }))
    // Key dates offer few post types, so they choose first and the other days balance the mix.
    .sort((first, second) => second.keyDateCandidates.length - first.keyDateCandidates.length);
  const items: AutopilotItem[] = [];
  for (const { slot, keyDateCandidates } of datedSlots) {
    const context = { ...request, at: slot.at, items };
    const candidate = selectCandidate([...keyDateCandidates, ...undatedCandidates], context);
    items.push(writeItem(slot, candidate, items, request));
  }
  return items.sort((first, second) => first.at.getTime() - second.at.getTime());
}

/** Writes another post for the slot of `item`. `rejectedAngleIds` ends with its angle. */
export function replaceAutopilotItem(
  item: AutopilotItem,
  items: readonly AutopilotItem[],
  fullRequest: AutopilotRequest,
): AutopilotItem[] {
  const request = dropOldPosts(fullRequest);
  const { at, post } = item;
  const otherItems = items.filter(other => other !== item);
  const candidates = [...listKeyDateCandidates(at, request), ...listUndatedCandidates(request)];
  const candidate = selectCandidate(candidates, { ...request, at, items: otherItems });
  const replacement = writeItem({ at, network: post.network }, candidate, otherItems, request);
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
