import { createSelector } from '@reduxjs/toolkit';
import { listRecentlyMissedPosts } from '../domain/planning/missedPosts';
import {
  countPublishedInWeek,
  findNextPost,
  listScheduledPosts,
} from '../domain/planning/progress';
import { selectNow } from './clockSlice';
import { selectPosts } from './postsSlice';

export const selectScheduledPosts = createSelector([selectPosts], listScheduledPosts);

export const selectNextPost = createSelector([selectScheduledPosts, selectNow], findNextPost);

export const selectMissedPosts = createSelector([selectPosts, selectNow], listRecentlyMissedPosts);

export const selectWeeklyPublishedCount = createSelector(
  [selectPosts, selectNow],
  countPublishedInWeek,
);
