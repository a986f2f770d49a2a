import { millisecondsInDay } from 'date-fns/constants';
import type { Post, PostStatus } from '../posts/post';

export type StatusChange =
  { status: 'scheduled'; at: Date } | { status: 'draft' | 'published' | 'missed' };

const NEXT_STATUSES: Record<PostStatus, PostStatus[]> = {
  draft: ['scheduled', 'published'],
  scheduled: ['scheduled', 'draft', 'published', 'missed'],
  missed: ['scheduled', 'draft', 'published'],
  published: [],
};

/** A scheduled time must be in the future, and a post is missed after 24 elapsed hours. */
export function canTransitionPost(post: Post, change: StatusChange, now: Date): boolean {
  if (!NEXT_STATUSES[post.status].includes(change.status)) return false;
  if (change.status === 'scheduled') return change.at > now;
  if (change.status !== 'missed') return true;
  return (
    post.scheduledAt !== null && now.getTime() - Date.parse(post.scheduledAt) >= millisecondsInDay
  );
}

/** The clock, not the user, marks a post missed, and reverts that when it is corrected. */
function isAutomaticChange(post: Post, change: StatusChange): boolean {
  if (change.status !== 'scheduled') return change.status === 'missed';
  return post.status === 'missed' && change.at.toISOString() === post.scheduledAt;
}

/** The only function that changes a post's status. Throws unless `canTransitionPost`. */
export function transitionPost(post: Post, change: StatusChange, now: Date): Post {
  const changedAt = now.toISOString();
  if (!canTransitionPost(post, change, now)) {
    throw new RangeError(
      `Invalid change ${JSON.stringify(change)} from status "${post.status}" at ${changedAt}`,
    );
  }
  // Restoring a backup keeps the copy with the later `updatedAt`.
  const updatedAt = isAutomaticChange(post, change) ? post.updatedAt : changedAt;
  // A manual position applies only to the day or the drafts list that the post is leaving.
  const changedPost = { ...post, status: change.status, sortIndex: 0, updatedAt };
  switch (change.status) {
    case 'scheduled':
      return { ...changedPost, scheduledAt: change.at.toISOString() };
    case 'draft':
      return { ...changedPost, scheduledAt: null };
    case 'published':
      return { ...changedPost, publishedAt: changedAt };
    case 'missed':
      return changedPost;
  }
}

/** Returns only the posts that have become missed, with their new status. */
export function markMissedPosts(posts: readonly Post[], now: Date): Post[] {
  return posts
    .filter(post => canTransitionPost(post, { status: 'missed' }, now))
    .map(post => transitionPost(post, { status: 'missed' }, now));
}
