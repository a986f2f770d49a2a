import { getCachedTagList } from '../api/tagList';
import type { Post, PostTextField } from '../domain/posts/post';
import { checkReach, type ReachIssueCode, type ReachPost } from '../domain/reach/checkReach';
import { fixAllIssues, fixIssue, type FixContext } from '../domain/reach/fixReach';
import { buildClipboardText } from '../domain/text/clipboard';
import { deduplicateHashtags, parseHashtagInput } from '../domain/text/hashtags';
import { writeSaveShareCta } from '../domain/writing/saveShareCta';
import { suggestHashtags } from '../domain/writing/suggestHashtags';
import type { AppThunk } from './createStore';
import {
  hashtagInputChanged,
  revisionPopped,
  revisionPushed,
  selectEditorSession,
  sessionClosed,
  type PostRevision,
} from './editorSlice';
import { postDeleted, postSaved, selectPost } from './postsSlice';
import { selectProfile } from './profileSlice';
import { getWritingContext } from './writingContext';

export function getReachScore(post: ReachPost): AppThunk<number> {
  return (_dispatch, getState, { queryClient }) => {
    const uiLanguage = selectProfile(getState()).language;
    return checkReach(post, { tagList: getCachedTagList(queryClient), uiLanguage }).score;
  };
}

export function isEditable(post: Post | undefined): post is Post {
  return post !== undefined && post.status !== 'published';
}

function saveRevision(post: Post, changes: Partial<PostRevision>): AppThunk {
  return dispatch => {
    const revisedPost = { ...post, ...changes, updatedAt: new Date().toISOString() };
    dispatch(postSaved({ ...revisedPost, reachScore: dispatch(getReachScore(revisedPost)) }));
  };
}

/** Applies an undoable change. Does nothing if the post is published or deleted. */
export function editPost(
  postId: string,
  getChanges: (post: Post) => Partial<PostRevision>,
  typedField?: PostTextField,
): AppThunk {
  return (dispatch, getState) => {
    const post = selectPost(getState(), postId);
    if (!isEditable(post)) return;
    const { hook, caption, cta, hashtags, userHashtags, alternativeHooks, patternIds } = post;
    const revision = { hook, caption, cta, hashtags, userHashtags, alternativeHooks, patternIds };
    const keystroke = typedField && { field: typedField, timeMs: Date.now() };
    dispatch(revisionPushed({ postId, revision, keystroke }));
    dispatch(saveRevision(post, getChanges(post)));
  };
}

export function undoEdit(postId: string): AppThunk {
  return (dispatch, getState) => {
    const post = selectPost(getState(), postId);
    const revision = selectEditorSession(getState(), postId)?.undoStack.at(-1);
    if (!isEditable(post) || !revision) return;
    dispatch(revisionPopped({ postId }));
    dispatch(saveRevision(post, revision));
  };
}

export function changeText(postId: string, field: PostTextField, text: string): AppThunk {
  return editPost(postId, () => ({ [field]: text }), field);
}

/** The previous hook becomes an alternative, so that it stays one tap away. */
export function chooseHook(postId: string, hook: string): AppThunk {
  return editPost(postId, post => {
    const hooks = post.alternativeHooks.map(candidate =>
      candidate === hook ? post.hook : candidate,
    );
    return { hook, alternativeHooks: [...new Set(hooks)].filter(text => text.trim() !== '') };
  });
}

/** Turns the text in the hashtag input into chips. Text that holds no tag stays in the input. */
export function commitHashtagInput(postId: string): AppThunk {
  return (dispatch, getState) => {
    const tags = parseHashtagInput(selectEditorSession(getState(), postId)?.hashtagInput ?? '');
    if (tags.length === 0) return;
    dispatch(hashtagInputChanged({ postId, text: '' }));
    dispatch(
      editPost(postId, post => ({
        hashtags: deduplicateHashtags([...post.hashtags, ...tags]),
        userHashtags: deduplicateHashtags([...post.userHashtags, ...tags]),
      })),
    );
  };
}

export function removeHashtag(postId: string, tag: string): AppThunk {
  return editPost(postId, post => ({ hashtags: post.hashtags.filter(other => other !== tag) }));
}

/** Fixes the issue with `code`, or all issues if it is omitted. */
export function fixPost(postId: string, code?: ReachIssueCode): AppThunk {
  return dispatch => {
    const writingContext = dispatch(getWritingContext());
    dispatch(
      editPost(postId, post => {
        const { language, network, format } = post;
        const target = { ...writingContext, language, network, format };
        const context: FixContext = {
          tagList: writingContext.tagList,
          trends: writingContext.trends,
          uiLanguage: writingContext.language,
          userHashtags: post.userHashtags,
          suggestedHashtags: suggestHashtags({ ...target, text: `${post.hook}\n${post.caption}` }),
          suggestedCtas: [writeSaveShareCta(target)],
        };
        return code ? fixIssue(post, code, context) : fixAllIssues(post, context);
      }),
    );
  };
}

/** Discards a manual post that the user left blank. */
export function closeEditor(postId: string): AppThunk {
  return (dispatch, getState) => {
    dispatch(commitHashtagInput(postId));
    dispatch(sessionClosed({ postId }));
    const post = selectPost(getState(), postId);
    if (!isEditable(post)) return;
    const hasContent = buildClipboardText(post) || post.idea || post.photoPath || post.videoPath;
    if (!hasContent) dispatch(postDeleted(postId));
  };
}
