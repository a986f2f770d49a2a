import { subMinutes } from 'date-fns/subMinutes';
import { isUpcomingPost, type Post } from '../posts/post';
import { listScheduledPosts } from './progress';

/** iOS keeps at most 64 pending notifications. */
const MAX_PENDING_REMINDERS = 60;

interface Reminder {
  postId: string;
  at: Date;
  text: string;
}

export interface PendingReminder extends Reminder {
  id: string;
}

interface ReminderContext {
  /** Empty when reminders are disabled or not permitted. */
  posts: readonly Post[];
  leadMinutes: number;
  now: Date;
  formatText: (post: Post) => string;
}

function deriveReminders({ posts, leadMinutes, now, formatText }: ReminderContext): Reminder[] {
  return listScheduledPosts(posts)
    .filter(post => isUpcomingPost(post, now))
    .slice(0, MAX_PENDING_REMINDERS)
    .map(post => {
      const leadTime = subMinutes(post.scheduledAt, leadMinutes);
      const at = leadTime > now ? leadTime : new Date(post.scheduledAt);
      return { postId: post.id, at, text: formatText(post) };
    });
}

/** Android delivers an inexact alarm late, so a due reminder stays while its post is due. */
function isAwaitingDelivery(reminder: Reminder, { posts, now }: ReminderContext): boolean {
  return (
    reminder.at <= now &&
    listScheduledPosts(posts).some(
      post => post.id === reminder.postId && new Date(post.scheduledAt) <= now,
    )
  );
}

function getReminderKey({ postId, at, text }: Reminder): string {
  return `${postId} ${at.getTime()} ${text}`;
}

/** Returns the fewest changes that make `pendingReminders` match the upcoming posts. */
export function diffReminders(
  pendingReminders: readonly PendingReminder[],
  context: ReminderContext,
): { staleIds: string[]; missingReminders: Reminder[] } {
  const missingByKey = new Map(
    deriveReminders(context).map(reminder => [getReminderKey(reminder), reminder]),
  );
  const staleIds: string[] = [];
  for (const reminder of pendingReminders) {
    const isExpected = missingByKey.delete(getReminderKey(reminder));
    if (!isExpected && !isAwaitingDelivery(reminder, context)) staleIds.push(reminder.id);
  }
  return { staleIds, missingReminders: [...missingByKey.values()] };
}
