import { useIsFocused } from '@react-navigation/native';
import { subDays } from 'date-fns/subDays';
import { useEffect, useMemo, useState } from 'react';
import type { InstantRange } from '../../domain/planning/calendar';
import { listPastPosts, searchPosts } from '../../domain/planning/history';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useAppDispatch } from '../../store/hooks';
import { selectPosts } from '../../store/postsSlice';
import { listArchivePages, loadArchivedPosts } from '../../store/storageThunks';

const RECENT_DAY_COUNT = 30;
const FIRST_PAGE_DATE_COUNT = 100;
/** A shorter list may fit on the screen, so that the user cannot scroll to its end. */
const MIN_SCROLLING_POST_COUNT = 20;

/**
 * Loads the last month at once. Older posts follow one page at a time, while few posts match
 * `query` or after `loadOlderPosts`.
 */
export function usePastPosts(query: string) {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const posts = useFocusedSelector(selectPosts);
  const pastPosts = useMemo(() => listPastPosts(posts), [posts]);
  const matches = useMemo(() => searchPosts(pastPosts, query), [pastPosts, query]);
  const [recentStatus, setRecentStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const [unloadedPages, setUnloadedPages] = useState<InstantRange[]>([]);
  const [listEnd, setListEnd] = useState({ query, matchCount: 0 });

  const isAtListEnd = listEnd.query === query && listEnd.matchCount === matches.length;
  const needsPage = matches.length < MIN_SCROLLING_POST_COUNT || isAtListEnd;
  const requestedPage = needsPage ? unloadedPages[0] : undefined;

  useEffect(() => {
    if (recentStatus !== 'loading') return;
    const now = new Date();
    const range = { start: subDays(now, RECENT_DAY_COUNT).toISOString(), end: now.toISOString() };
    void dispatch(loadArchivedPosts(range))
      .then(() => dispatch(listArchivePages(FIRST_PAGE_DATE_COUNT)))
      .then(pages => {
        setUnloadedPages(pages ?? []);
        setRecentStatus(pages ? 'loaded' : 'failed');
      });
  }, [dispatch, recentStatus]);

  useEffect(() => {
    // While the screen is covered, `matches` does not grow.
    if (!requestedPage || !isFocused) return;
    void dispatch(loadArchivedPosts(requestedPage)).then(() =>
      setUnloadedPages(pages => pages.filter(page => page !== requestedPage)),
    );
  }, [dispatch, requestedPage, isFocused]);

  return {
    matches,
    hasPastPosts: pastPosts.length > 0,
    isLoading: recentStatus === 'loading' || requestedPage !== undefined,
    hasFailed: recentStatus === 'failed',
    loadOlderPosts: () => setListEnd({ query, matchCount: matches.length }),
    retryLoading: () => setRecentStatus('loading'),
  };
}
