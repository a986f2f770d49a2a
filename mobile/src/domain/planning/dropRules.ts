import type { Post } from '../posts/post';
import { excludePost, isTimeTaken, suggestBestTime, type PlanningContext } from './bestTime';
import { DAYS_PER_WEEK, formatLocalDate, listLocalDates, moveDateToDay } from './calendar';
import { DRAFTS_SECTION_ID, getSectionId, insertPostAt, listSectionPosts } from './postOrder';
import { transitionPost } from './postStatus';

export interface DropTarget {
  /** A local date or `DRAFTS_SECTION_ID`. */
  sectionId: string;
  /** Among the section's other posts. Without it the post takes its default position. */
  index?: number;
}

export type DropResult =
  | { outcome: 'unchanged' | 'pastDay' | 'published' }
  | { outcome: 'reordered' | 'unscheduled'; changedPosts: Post[] }
  /** `deferred`: the target day has no slot left, so `at` is on a later day. */
  | { outcome: 'scheduled' | 'deferred'; changedPosts: Post[]; at: Date };

/** Keeps the post's wall-clock time on `localDate`, unless that is past or taken. */
export function findMoveTime(post: Post, localDate: string, context: PlanningContext): Date {
  const otherPostsContext = excludePost(context, post.id);
  if (post.scheduledAt) {
    const at = moveDateToDay(new Date(post.scheduledAt), localDate);
    if (at > context.now && !isTimeTaken(at, otherPostsContext.posts)) return at;
  }
  return suggestBestTime(post.network, localDate, otherPostsContext);
}

export function resolveDrop(
  post: Post,
  { sectionId, index }: DropTarget,
  context: PlanningContext,
): DropResult {
  const { posts, now } = context;
  const isDrafts = sectionId === DRAFTS_SECTION_ID;
  if (post.status === 'published') return { outcome: 'published' };

  const sectionPosts = listSectionPosts(posts, sectionId);
  const currentIndex = sectionPosts.findIndex(other => other.id === post.id);
  const isSameSection = currentIndex !== -1;
  if (isSameSection && (index ?? currentIndex) === currentIndex) return { outcome: 'unchanged' };
  if (!isDrafts && sectionId < formatLocalDate(now)) return { outcome: 'pastDay' };

  const otherPosts = sectionPosts.filter(other => other.id !== post.id);
  const insertPost = (movedPost: Post) =>
    index === undefined ? [movedPost] : insertPostAt(movedPost, otherPosts, index);

  if (isSameSection) return { outcome: 'reordered', changedPosts: insertPost(post) };
  if (isDrafts) {
    const draft = transitionPost(post, { status: 'draft' }, now);
    return { outcome: 'unscheduled', changedPosts: insertPost(draft) };
  }
  const at = findMoveTime(post, sectionId, context);
  const scheduledPost = transitionPost(post, { status: 'scheduled', at }, now);
  return formatLocalDate(at) === sectionId
    ? { outcome: 'scheduled', changedPosts: insertPost(scheduledPost), at }
    : { outcome: 'deferred', changedPosts: [scheduledPost], at };
}

/** The next seven other days that have a slot, and the positions next to the post's own. */
export function listMoveOptions(post: Post, context: PlanningContext) {
  const sectionId = getSectionId(post);
  const sectionPosts = listSectionPosts(context.posts, sectionId);
  const index = sectionPosts.findIndex(other => other.id === post.id);
  return {
    days: listLocalDates(formatLocalDate(context.now), DAYS_PER_WEEK + 2)
      .map(localDate => ({ sectionId: localDate, at: findMoveTime(post, localDate, context) }))
      .filter(day => day.sectionId !== sectionId && formatLocalDate(day.at) === day.sectionId)
      .slice(0, DAYS_PER_WEEK),
    upTarget: index > 0 ? { sectionId, index: index - 1 } : null,
    downTarget: index < sectionPosts.length - 1 ? { sectionId, index: index + 1 } : null,
  };
}
