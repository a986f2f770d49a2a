import { isSameDay } from 'date-fns/isSameDay';
import type { Post } from '../posts/post';
import { getWeekRange, isInRange } from './calendar';
import { canTransitionPost } from './postStatus';

export type ScheduledPost = Post & { scheduledAt: string };

/** Earliest first. */
export function listScheduledPosts(posts: readonly Post[]): ScheduledPost[] {
  return posts
    .filter((post): post is ScheduledPost => post.status === 'scheduled' && !!post.scheduledAt)
    .sort((first, second) => Date.parse(first.scheduledAt) - Date.parse(second.scheduledAt));
}

/** Today's earliest scheduled post, otherwise the earliest one that is not yet missed. */
export function findNextPost(posts: readonly Post[], now: Date): ScheduledPost | null {
  const isMissed = (post: Post) => canTransitionPost(post, { status: 'missed' }, now);
  const pendingPosts = listScheduledPosts(posts).filter(post => !isMissed(post));
  return pendingPosts.find(post => isSameDay(post.scheduledAt, now)) ?? pendingPosts[0] ?? null;
}

/** Counts the posts published from Monday to Sunday of the week that contains `now`. */
export function countPublishedInWeek(posts: readonly Post[], now: Date): number {
  const weekRange = getWeekRange(now);
  return posts.filter(post => isInRange(post.publishedAt, weekRange)).length;
}
