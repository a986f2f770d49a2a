import { useEffect, useMemo } from 'react';
import { useKeyDates } from '../../api/keyDates';
import { buildAgenda, type Agenda } from '../../domain/planning/agenda';
import { getWeekRange, parseLocalDate } from '../../domain/planning/calendar';
import { groupPostsBySection } from '../../domain/planning/postOrder';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPlanningContext } from '../../store/planSelectors';
import { selectProfile } from '../../store/profileSlice';
import { loadArchivedPosts } from '../../store/storageThunks';

export function useAgenda(weekStart: string): Agenda {
  const dispatch = useAppDispatch();
  const { posts, postingHours, now } = useFocusedSelector(selectPlanningContext);
  const [network = 'instagram'] = useAppSelector(selectProfile).networks;
  const keyDates = useKeyDates();
  const postsBySection = useMemo(() => groupPostsBySection(posts), [posts]);

  useEffect(() => {
    void dispatch(loadArchivedPosts(getWeekRange(parseLocalDate(weekStart))));
  }, [dispatch, weekStart]);

  return useMemo(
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
}
