import { createSelector } from '@reduxjs/toolkit';
import type { PlanningContext } from '../domain/planning/bestTime';
import { isUpcomingPost } from '../domain/posts/post';
import { getAutopilotAllowance } from '../domain/quota/access';
import { selectAccess } from './accessSelectors';
import { selectNow } from './clockSlice';
import { selectPosts } from './postsSlice';
import type { RootState } from './rootReducer';

export const selectPlanningContext = createSelector(
  [selectPosts, (state: RootState) => state.preferences.postingHours, selectNow],
  (posts, postingHours, now): PlanningContext => ({ posts, postingHours, now }),
);

/** Changes only when an upcoming post's reminder does, and not on other edits. */
export const selectReminderFingerprint = createSelector([selectPosts, selectNow], (posts, now) =>
  JSON.stringify(
    posts
      .filter(post => isUpcomingPost(post, now))
      .map(({ id, scheduledAt, hook }) => [id, scheduledAt, hook]),
  ),
);

export function selectAutopilotAllowance(state: RootState): number {
  return getAutopilotAllowance(selectAccess(state), selectPosts(state), selectNow(state));
}
