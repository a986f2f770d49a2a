import { resolveDrop, type DropResult, type DropTarget } from '../domain/planning/dropRules';
import {
  canTransitionPost,
  markMissedPosts,
  transitionPost,
  type StatusChange,
} from '../domain/planning/postStatus';
import { createDraft, type Post } from '../domain/posts/post';
import type { AppThunk } from './createStore';
import { selectPlanningContext } from './planSelectors';
import { postSaved, postsSaved, selectPost, selectPosts } from './postsSlice';

export const COPIED_POST_ID_KEY = 'copiedPostId';

/** Returns false, and changes nothing, when the transition is not allowed. */
export function changePostStatus(postId: string, change: StatusChange): AppThunk<boolean> {
  return (dispatch, getState) => {
    const post = selectPost(getState(), postId);
    const now = new Date();
    if (!post || !canTransitionPost(post, change, now)) return false;
    dispatch(postSaved(transitionPost(post, change, now)));
    return true;
  };
}

export function dropPost(postId: string, target: DropTarget): AppThunk<DropResult> {
  return (dispatch, getState) => {
    const post = selectPost(getState(), postId);
    if (!post) return { outcome: 'unchanged' };
    const result = resolveDrop(post, target, {
      ...selectPlanningContext(getState()),
      now: new Date(),
    });
    if ('changedPosts' in result) dispatch(postsSaved(result.changedPosts));
    return result;
  };
}

/** Undoes a move or status change, and keeps any text that was edited since. */
export function restoreSchedules(previousPosts: readonly Post[]): AppThunk {
  return (dispatch, getState) => {
    const restoredPosts = previousPosts.flatMap(
      ({ id, status, scheduledAt, publishedAt, sortIndex }) => {
        const post = selectPost(getState(), id);
        return post ? { ...post, status, scheduledAt, publishedAt, sortIndex } : [];
      },
    );
    dispatch(postsSaved(restoredPosts));
  };
}

/** Returns the id of the new draft. */
export function saveDuplicate(post: Post): AppThunk<string> {
  return (dispatch, _getState, { services }) => {
    const id = services.system.createUuid();
    // The copy of an Autopilot post does not count towards the Autopilot limit.
    const sourceType = post.photoPath ? 'photo' : 'idea';
    dispatch(postSaved(createDraft({ ...post, id, sourceType }, new Date())));
    return id;
  };
}

export function saveMissedPosts(now: Date): AppThunk {
  return (dispatch, getState) => {
    const missedPosts = markMissedPosts(selectPosts(getState()), now);
    if (missedPosts.length > 0) dispatch(postsSaved(missedPosts));
  };
}

/**
 * Makes the app ask "Did you post it?" on its return. The id is stored because the system may
 * terminate the app while the user is in the network's app.
 */
export function queuePublishPrompt(postId: string): AppThunk<Promise<void>> {
  // A failed write costs only the prompt; the post can still be marked published.
  return (_dispatch, _getState, { services }) =>
    services.keyValueStore.setItem(COPIED_POST_ID_KEY, postId).catch(() => undefined);
}

/** Returns the id of the post to ask about, once. */
export function dequeuePublishPrompt(): AppThunk<Promise<string | null>> {
  return async (_dispatch, getState, { services: { keyValueStore } }) => {
    const postId = await keyValueStore.getItem(COPIED_POST_ID_KEY);
    if (!postId) return null;
    await keyValueStore.removeItem(COPIED_POST_ID_KEY);
    const post = selectPost(getState(), postId);
    return post && post.status !== 'published' ? postId : null;
  };
}
