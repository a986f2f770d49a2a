import { millisecondsInMinute } from 'date-fns/constants';
import { NETWORK_RULES } from '../../data/networkRules';
import type { NetworkId } from '../networks/network';
import type { Post } from '../posts/post';
import type { Preferences } from '../profile/profile';
import { addLocalDays, parseLocalDate } from './calendar';

const SUGGESTION_MARGIN_MS = 30 * millisecondsInMinute;

export interface PlanningContext {
  posts: readonly Post[];
  postingHours: Preferences['postingHours'];
  now: Date;
}

/** The user's own hours for `network`, otherwise its defaults. Ascending and never empty. */
export function getPostingHours(
  network: NetworkId,
  postingHours: Preferences['postingHours'],
): number[] {
  const customHours = postingHours[network];
  const hours = customHours?.length ? customHours : NETWORK_RULES[network].bestHours;
  return [...hours].sort((first, second) => first - second);
}

/** A post that is being rescheduled does not block its own time. */
export function excludePost(context: PlanningContext, postId: string): PlanningContext {
  return { ...context, posts: context.posts.filter(post => post.id !== postId) };
}

/** True when one of `posts` is scheduled in the same minute as `at`. */
export function isTimeTaken(at: Date, posts: readonly Post[]): boolean {
  const minutePrefix = at.toISOString().slice(0, 'YYYY-MM-DDTHH:mm'.length);
  return posts.some(
    post => post.status === 'scheduled' && post.scheduledAt?.startsWith(minutePrefix),
  );
}

/** The first posting hour of `localDate` that is at least 30 minutes away and not taken. */
export function findBestTime(
  network: NetworkId,
  localDate: string,
  { posts, postingHours, now }: PlanningContext,
): Date | null {
  for (const hour of getPostingHours(network, postingHours)) {
    const at = parseLocalDate(localDate, hour);
    if (at.getTime() - now.getTime() >= SUGGESTION_MARGIN_MS && !isTimeTaken(at, posts)) return at;
  }
  return null;
}

/** The best time on `firstLocalDate`, or on the next day that has one. */
export function suggestBestTime(
  network: NetworkId,
  firstLocalDate: string,
  context: PlanningContext,
): Date {
  for (let localDate = firstLocalDate; ; localDate = addLocalDays(localDate, 1)) {
    const bestTime = findBestTime(network, localDate, context);
    if (bestTime) return bestTime;
  }
}
