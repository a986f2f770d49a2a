import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { getWeekRange } from '../planning/calendar';
import { countPublishedInWeek, listScheduledPosts, type ScheduledPost } from '../planning/progress';
import { isUpcomingPost, type Post } from '../posts/post';
import type { Trend } from '../trends/trend';

/** WidgetKit renders every entry in advance, within a memory limit. This covers at least 12 posts. */
export const MAX_WIDGET_STATES = 40;

export interface WidgetSources {
  posts: readonly Post[];
  topTrend: Trend | null;
  weeklyGoal: number;
}

/** What is true from `startsAt` until the next state starts, provided that the app does not run. */
export interface WidgetState {
  startsAt: Date;
  nextPost: ScheduledPost | null;
  trendLabel: string | null;
  publishedCount: number;
  weeklyGoal: number;
}

/** Returns the state at `now` and at each later instant at which the widget's text can change. */
export function buildWidgetTimeline(sources: WidgetSources, now: Date): WidgetState[] {
  const { posts, topTrend, weeklyGoal } = sources;
  const nowMs = now.getTime();
  const upcomingPosts = listScheduledPosts(posts)
    .filter(post => isUpcomingPost(post, now))
    .slice(0, MAX_WIDGET_STATES);
  const publishedCount = countPublishedInWeek(posts, now);
  const weekEndMs = Date.parse(getWeekRange(now).end);
  const trendEndMs = topTrend ? getDayStartMs(topTrend.fetchedAt, 1) : nowMs;

  const changeTimes = [nowMs, weekEndMs, trendEndMs, ...upcomingPosts.flatMap(listChangeTimes)];
  return [...new Set(changeTimes)]
    .filter(timeMs => timeMs >= nowMs)
    .sort((first, second) => first - second)
    .slice(0, MAX_WIDGET_STATES)
    .map(timeMs => ({
      startsAt: new Date(timeMs),
      nextPost: upcomingPosts.find(post => Date.parse(post.scheduledAt) > timeMs) ?? null,
      trendLabel: topTrend && timeMs < trendEndMs ? topTrend.label : null,
      publishedCount: timeMs < weekEndMs ? publishedCount : 0,
      weeklyGoal,
    }));
}

/** A post's day becomes "Tomorrow", then "Today", and then its time passes. */
function listChangeTimes({ scheduledAt }: ScheduledPost): number[] {
  return [getDayStartMs(scheduledAt, -1), getDayStartMs(scheduledAt, 0), Date.parse(scheduledAt)];
}

function getDayStartMs(instant: string, dayOffset: number): number {
  return startOfDay(addDays(instant, dayOffset)).getTime();
}
