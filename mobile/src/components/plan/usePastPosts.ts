import { subDays } from 'date-fns/subDays';
import { useEffect, useMemo, useState } from 'react';
import { listPastPosts } from '../../domain/planning/history';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useAppDispatch } from '../../store/hooks';
import { selectPosts } from '../../store/postsSlice';
import { loadArchivedPosts } from '../../store/storageThunks';

const RECENT_DAY_COUNT = 30;
/** A shorter list may fit on the screen, so that the user cannot scroll to its end. */
const MIN_SCROLLING_POST_COUNT = 20;

type ArchiveStatus = 'loadingRecent' | 'recentLoaded' | 'loadingAll' | 'loaded' | 'failed';

/** Loads the last month at once, and older posts on request or when that month has few. */
export function usePastPosts() {
  const dispatch = useAppDispatch();
  const posts = useFocusedSelector(selectPosts);
  const pastPosts = useMemo(() => listPastPosts(posts), [posts]);
  const [archiveStatus, setArchiveStatus] = useState<ArchiveStatus>('loadingRecent');
  const isLoadingAll =
    archiveStatus === 'loadingAll' ||
    (archiveStatus === 'recentLoaded' && pastPosts.length < MIN_SCROLLING_POST_COUNT);

  useEffect(() => {
    const now = new Date();
    const range = { start: subDays(now, RECENT_DAY_COUNT).toISOString(), end: now.toISOString() };
    void dispatch(loadArchivedPosts(range)).then(() =>
      setArchiveStatus(status => (status === 'loadingRecent' ? 'recentLoaded' : status)),
    );
  }, [dispatch]);

  useEffect(() => {
    if (!isLoadingAll) return;
    void dispatch(loadArchivedPosts()).then(isLoaded =>
      setArchiveStatus(isLoaded ? 'loaded' : 'failed'),
    );
  }, [dispatch, isLoadingAll]);

  return {
    pastPosts,
    archiveStatus,
    isLoading: isLoadingAll || archiveStatus === 'loadingRecent',
    loadOlderPosts: () => setArchiveStatus(status => (status === 'loaded' ? status : 'loadingAll')),
  };
}
