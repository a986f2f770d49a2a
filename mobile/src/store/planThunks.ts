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
import { publishPromptDequeued } from './publishPromptSlice';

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
    const updatedAt = new Date().toISOString();
    const restoredPosts = previousPosts.flatMap(
      ({ id, status, scheduledAt, publishedAt, sortIndex }) => {
        const post = selectPost(getState(), id);
        return post ? { ...post, status, scheduledAt, publishedAt, sortIndex, updatedAt } : [];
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

/** Marks overdue posts missed, and reverts those that a clock set too far ahead had marked. */
export function saveMissedPosts(now: Date): AppThunk {
  return (dispatch, getState) => {
    const posts = selectPosts(getState());
    const missedPosts = markMissedPosts(posts, now);
    if (missedPosts.length > 0) dispatch(postsSaved(missedPosts));
    for (const { id, status, scheduledAt } of posts) {
      if (status === 'missed' && scheduledAt && new Date(scheduledAt) > now)
        dispatch(changePostStatus(id, { status: 'scheduled', at: new Date(scheduledAt) }));
    }
  };
}

/** Returns the id of the post to ask "Did you post it?" about, once. */
export function dequeuePublishPrompt(): AppThunk<string | null> {
  return (dispatch, getState) => {
    const { postId } = getState().publishPrompt;
    if (!postId) return null;
    dispatch(publishPromptDequeued());
    const post = selectPost(getState(), postId);
    return post && post.status !== 'published' ? postId : null;
  };
}
