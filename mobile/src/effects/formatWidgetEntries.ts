import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { TFunction } from 'i18next';
import { formatLink } from '../domain/links/appLink';
import { NETWORK_NAMES } from '../domain/networks/network';
import type { ScheduledPost } from '../domain/planning/progress';
import type { WidgetEntry } from '../domain/widget/widgetEntry';
import type { WidgetState } from '../domain/widget/widgetTimeline';
import type { Formatters } from '../i18n/formatters';

export function formatWidgetEntries(
  states: readonly WidgetState[],
  t: TFunction,
  { formatDate, formatTime }: Formatters,
): WidgetEntry[] {
  const label = t('widget.nextPost');

  function formatPostDetail(post: ScheduledPost, displayedAt: Date): string {
    const scheduledAt = new Date(post.scheduledAt);
    const values = { time: formatTime(scheduledAt), network: NETWORK_NAMES[post.network] };
    const dayOffset = differenceInCalendarDays(scheduledAt, displayedAt);
    if (dayOffset === 0) return t('widget.today', values);
    if (dayOffset === 1) return t('widget.tomorrow', values);
    return t('widget.laterDay', { ...values, date: formatDate(scheduledAt, 'shortDate') });
  }

  function formatPostRegion({ nextPost, startsAt }: WidgetState): WidgetEntry['post'] {
    if (!nextPost) {
      const url = formatLink({ screen: 'create', idea: '' });
      return { label, text: t('widget.noPost'), detail: '', url };
    }
    return {
      label,
      text: nextPost.hook.replace(/\s+/g, ' ').trim() || t('widget.untitledPost'),
      detail: formatPostDetail(nextPost, startsAt),
      url: formatLink({ screen: 'post', postId: nextPost.id }),
    };
  }

  const trendRegion = { label: t('widget.topTrend'), url: formatLink({ screen: 'radar' }) };
  const goalRegion = { label: t('widget.weeklyGoal'), url: formatLink({ screen: 'plan' }) };
  const noTrendText = t('widget.noTrend');

  return states.map((state, index) => ({
    // The first entry has no start, so it also applies after the clock is set back.
    startsAtMs: index === 0 ? 0 : state.startsAt.getTime(),
    post: formatPostRegion(state),
    trend: { ...trendRegion, text: state.trendLabel ?? noTrendText },
    goal: {
      ...goalRegion,
      text: `${state.publishedCount}/${state.weeklyGoal}`,
      progressPercent: Math.min(100, Math.round((100 * state.publishedCount) / state.weeklyGoal)),
    },
  }));
}
