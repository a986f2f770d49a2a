import { subWeeks } from 'date-fns/subWeeks';
import { getPostTime, type Post } from '../posts/post';

/** The missed posts that were due in the 7 days before `now`, latest first. */
export function listRecentlyMissedPosts(posts: readonly Post[], now: Date): Post[] {
  const startTime = subWeeks(now, 1).getTime();
  return posts
    .filter(post => post.status === 'missed' && getPostTime(post) >= startTime)
    .sort((first, second) => getPostTime(second) - getPostTime(first));
}
