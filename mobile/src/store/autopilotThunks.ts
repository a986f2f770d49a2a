import { getCachedKeyDates } from '../api/keyDates';
import { getCachedTrends } from '../api/trends';
import {
  getAutopilotHistoryStart,
  refreshAutopilotTimes,
  type AutopilotRequest,
} from '../domain/planning/autopilot';
import type { Post } from '../domain/posts/post';
import type { AppThunk } from './createStore';
import { selectPlanningContext } from './planSelectors';
import { selectProfile } from './profileSlice';
import { addPostsAtomically, loadArchivedPosts } from './storageThunks';
import { getWritingContext } from './writingContext';

/** Reads only stored and cached data, so it works offline. */
export function loadAutopilotRequest(
  options: Pick<AutopilotRequest, 'postCount' | 'networks' | 'seed' | 'rejectedAngleIds'>,
): AppThunk<Promise<AutopilotRequest>> {
  return async (dispatch, getState, { services, queryClient }) => {
    const now = new Date();
    await dispatch(
      loadArchivedPosts({
        start: getAutopilotHistoryStart(now).toISOString(),
        end: now.toISOString(),
      }),
    );
    const { country } = selectProfile(getState());
    return {
      ...dispatch(getWritingContext()),
      ...options,
      ...selectPlanningContext(getState()),
      now,
      keyDates: getCachedKeyDates(queryClient, country),
      trends: getCachedTrends(queryClient, country),
      createId: () => services.system.createUuid(),
    };
  };
}

/** Saves all of `posts`, or rejects and saves none. */
export function saveAutopilotPosts(posts: readonly Post[]): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const context = { ...selectPlanningContext(getState()), now: new Date() };
    return dispatch(addPostsAtomically(refreshAutopilotTimes(posts, context)));
  };
}
