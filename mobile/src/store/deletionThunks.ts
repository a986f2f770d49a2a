import type { UnknownAction } from '@reduxjs/toolkit';
import type { Post } from '../domain/posts/post';
import { getReelMediaPaths, type ReelProject } from '../domain/reels/reelProject';
import type { AppThunk } from './createStore';
import { endMediaLease, startMediaLease } from './mediaThunks';
import { postDeleted, postSaved } from './postsSlice';
import { reelDeleted, reelSaved } from './reelsSlice';

/** The deleted record's media files stay until one of these functions is called. */
interface PendingDeletion {
  undoDeletion: () => Promise<void>;
  commitDeletion: () => Promise<void>;
}

function startDeletion(
  deleteAction: UnknownAction,
  restoreAction: UnknownAction,
  mediaPaths: readonly (string | null)[],
): AppThunk<PendingDeletion> {
  return dispatch => {
    const lease = dispatch(startMediaLease(mediaPaths));
    dispatch(deleteAction);
    return {
      undoDeletion() {
        dispatch(restoreAction);
        return dispatch(endMediaLease(lease));
      },
      commitDeletion: () => dispatch(endMediaLease(lease)),
    };
  };
}

export function startPostDeletion(post: Post): AppThunk<PendingDeletion> {
  return startDeletion(postDeleted(post.id), postSaved(post), [post.photoPath, post.videoPath]);
}

export function startReelDeletion(project: ReelProject): AppThunk<PendingDeletion> {
  return startDeletion(reelDeleted(project.id), reelSaved(project), getReelMediaPaths(project));
}
