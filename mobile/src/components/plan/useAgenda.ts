import { createSelector } from '@reduxjs/toolkit';
import { useEffect, useMemo, useState } from 'react';
import { useKeyDates } from '../../api/keyDates';
import { buildAgenda, reuseEqualDays, type Agenda } from '../../domain/planning/agenda';
import type { PlanningContext } from '../../domain/planning/bestTime';
import { addLocalDays, getWeekRange, parseLocalDate } from '../../domain/planning/calendar';
import { groupPostsBySection } from '../../domain/planning/postOrder';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPlanningContext } from '../../store/planSelectors';
import { selectProfile } from '../../store/profileSlice';
import { loadArchivedPosts } from '../../store/storageThunks';

/** A post's local date depends on the time zone, so a new UTC offset regroups the posts. */
const selectPostsBySection = createSelector(
  [({ posts }: PlanningContext) => posts, ({ now }: PlanningContext) => now.getTimezoneOffset()],
  posts => groupPostsBySection(posts),
);

export function useAgenda(weekStart: string): Agenda {
  const dispatch = useAppDispatch();
  const context = useFocusedSelector(selectPlanningContext);
  const { postingHours, now } = context;
  const [network = 'instagram'] = useAppSelector(selectProfile).networks;
  const keyDates = useKeyDates();
  const postsBySection = selectPostsBySection(context);

  // The previous week loads too, so that switching to it renders once, with its posts.
  useEffect(() => {
    const { start } = getWeekRange(parseLocalDate(addLocalDays(weekStart, -1)));
    const { end } = getWeekRange(parseLocalDate(weekStart));
    void dispatch(loadArchivedPosts({ start, end }));
  }, [dispatch, weekStart]);

  const latestAgenda = useMemo(
    () =>
      buildAgenda(parseLocalDate(weekStart), {
        postsBySection,
        postingHours,
        now,
        keyDates,
        network,
      }),
    [weekStart, postsBySection, postingHours, now, keyDates, network],
  );

  // Each clock tick and change of a post builds a new agenda, but only changed days should render.
  const [previousAgenda, setPreviousAgenda] = useState(latestAgenda);
  const agenda = reuseEqualDays(previousAgenda, latestAgenda);
  if (agenda !== previousAgenda) setPreviousAgenda(agenda);
  return agenda;
}
