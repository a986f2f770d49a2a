import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { useTopTrend } from '../api/useTopTrend';
import { buildWidgetTimeline } from '../domain/widget/widgetTimeline';
import { useFormatters } from '../i18n/LocaleProvider';
import { useServices } from '../services/ServicesContext';
import { useAppSelector, useAppStore } from '../store/hooks';
import { selectPosts } from '../store/postsSlice';
import { selectProfile } from '../store/profileSlice';
import { selectScheduledPosts, selectWeeklyPublishedCount } from '../store/progressSelectors';
import { formatWidgetEntries } from './formatWidgetEntries';

/** Each keystroke in the editor changes its post. */
const DEBOUNCE_MS = 500;

/** Rewrites the widget timeline after each relevant change and when the user leaves the app. */
export function useWidgetSync(): void {
  const { system, widget } = useServices();
  const { t } = useTranslation();
  const formatters = useFormatters();
  const store = useAppStore();
  const scheduledPosts = useAppSelector(selectScheduledPosts, shallowEqual);
  const publishedCount = useAppSelector(selectWeeklyPublishedCount);
  const { weeklyGoal } = useAppSelector(selectProfile);
  const topTrend = useTopTrend() ?? null;
  const storedJsonRef = useRef<string | null>(null);

  const syncTimeline = useEffectEvent(() => {
    const posts = selectPosts(store.getState());
    const states = buildWidgetTimeline({ posts, topTrend, weeklyGoal }, new Date());
    const entries = formatWidgetEntries(states, t, formatters);

    // iOS limits the number of widget reloads per day.
    const json = JSON.stringify(entries);
    if (json === storedJsonRef.current) return;
    storedJsonRef.current = json;
    widget.setTimeline(entries).catch(() => {
      // The next sync repeats the write.
      storedJsonRef.current = null;
    });
  });

  useEffect(() => {
    const timer = setTimeout(() => syncTimeline(), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [scheduledPosts, publishedCount, topTrend, weeklyGoal, t, formatters]);

  useEffect(() => system.subscribeToAppState(() => syncTimeline()), [system]);
}
