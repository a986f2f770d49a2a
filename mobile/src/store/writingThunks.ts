import { getCachedKeyDates } from '../api/keyDates';
import { resolveFormat } from '../domain/networks/limits';
import type { NetworkId } from '../domain/networks/network';
import { formatLocalDate } from '../domain/planning/calendar';
import { createDraft, MAX_IDEA_LENGTH, type Post, type PostContent } from '../domain/posts/post';
import { canUseFeature } from '../domain/quota/access';
import type { ReachPost } from '../domain/reach/checkReach';
import { sliceGraphemes } from '../domain/text/graphemes';
import { getKeyDateTitle, isPromotionalKeyDate, type KeyDate } from '../domain/trends/keyDate';
import { adaptPost } from '../domain/writing/adaptPost';
import type { WritingRequest, WrittenPost } from '../domain/writing/writingRequest';
import { selectAccess } from './accessSelectors';
import { composerCleared, selectComposer, selectComposerTarget } from './composerSlice';
import type { AppThunk } from './createStore';
import { omissionsChanged } from './editorSlice';
import { editPost, getReachScore, isEditable } from './editorThunks';
import { changePostStatus } from './planThunks';
import { postSaved, selectPost } from './postsSlice';
import { selectProfile } from './profileSlice';
import type { RootState } from './rootReducer';
import { usageCounted } from './usageSlice';
import { getWritingContext } from './writingContext';

/** Everything that a new post has before its text is written. */
type PostSource = Omit<ReachPost, keyof PostContent> &
  Pick<
    Post,
    'idea' | 'photoPath' | 'photoTopics' | 'videoPath' | 'postType' | 'userHashtags' | 'scheduledAt'
  >;

function selectComposerSource(state: RootState): PostSource {
  const { idea, photoPath, photoTopics, videoPath, postType, hashtags, scheduledAt } =
    selectComposer(state);
  return {
    ...selectComposerTarget(state),
    language: selectProfile(state).language,
    idea: idea.trim(),
    photoPath,
    photoTopics,
    videoPath,
    postType,
    userHashtags: hashtags,
    scheduledAt,
  };
}

/** Returns the new post's id. The post is scheduled if `source.scheduledAt` is still ahead. */
function addPost(source: PostSource, content: PostContent): AppThunk<string> {
  return (dispatch, _getState, { services }) => {
    const fields = { ...source, ...content };
    const draft = createDraft(
      {
        ...fields,
        id: services.system.createUuid(),
        sourceType: source.photoPath ? 'photo' : 'idea',
        reachScore: dispatch(getReachScore(fields)),
      },
      new Date(),
    );
    dispatch(postSaved(draft));
    if (source.scheduledAt) {
      dispatch(
        changePostStatus(draft.id, { status: 'scheduled', at: new Date(source.scheduledAt) }),
      );
    }
    return draft.id;
  };
}

/** The writer's most specific hook comes with seed 0, and consecutive seeds give different ones. */
const FIRST_ATTEMPT_SEED = 0;

function selectRegenerationSeed(state: RootState): number {
  return Math.max(FIRST_ATTEMPT_SEED + 1, selectAccess(state).usage.postsGenerated);
}

/** The promotional key date on the post's day whose title is the whole idea. */
function findOccasion({ idea, scheduledAt, language }: PostSource, keyDates: readonly KeyDate[]) {
  const localDate = scheduledAt && formatLocalDate(new Date(scheduledAt));
  return keyDates
    .filter(keyDate => keyDate.date === localDate && isPromotionalKeyDate(keyDate))
    .find(keyDate => getKeyDateTitle(keyDate, language) === idea);
}

/** Rejects on failure and when `callerSignal` aborts. */
function runWritingEngine(
  source: PostSource,
  seed: number,
  callerSignal: AbortSignal,
): AppThunk<Promise<WrittenPost>> {
  return (dispatch, getState, { services, tasks, queryClient }) => {
    const { idea, photoTopics, userHashtags, postType, network, format, language } = source;
    const hasOnlyHashtags = idea === '' && photoTopics.length === 0;
    const keyDates = getCachedKeyDates(queryClient, selectProfile(getState()).country);
    const request: WritingRequest = {
      ...dispatch(getWritingContext()),
      seed,
      idea: hasOnlyHashtags ? userHashtags.join(', ') : idea,
      photoTopics,
      occasionTags: findOccasion(source, keyDates)?.tags,
      extraHashtags: userHashtags,
      postType,
      network,
      format,
      language,
    };
    return tasks.runTask(async signal => {
      const writtenPost = await services.writingEngine.writePost(request, signal);
      if (signal.aborted) throw new Error('writePost resolved after its signal was aborted.');
      return writtenPost;
    }, callerSignal);
  };
}

export class QuotaExceededError extends Error {}

/** Checks the quota, saves and charges in one synchronous step, because generations can overlap. */
function commitGeneration<Result>(saveResult: AppThunk<Result>): AppThunk<Result> {
  return (dispatch, getState) => {
    if (!canUseFeature(selectAccess(getState()), { kind: 'postsGenerated' })) {
      throw new QuotaExceededError('usage.postsGenerated has reached the daily limit.');
    }
    const result = dispatch(saveResult);
    dispatch(usageCounted('postsGenerated'));
    return result;
  };
}

/** Writes a post from the composer's input and returns its id. */
export function generatePost(signal: AbortSignal): AppThunk<Promise<string>> {
  return async (dispatch, getState) => {
    const composer = selectComposer(getState());
    const source = selectComposerSource(getState());
    const { omittedFacts, omittedHashtags, ...content } = await dispatch(
      runWritingEngine(source, FIRST_ATTEMPT_SEED, signal),
    );
    const postId = dispatch(commitGeneration(addPost(source, content)));
    dispatch(omissionsChanged({ postId, omissions: { omittedFacts, omittedHashtags } }));
    // Input that changed during the generation is not in the post, so it stays.
    if (selectComposer(getState()) === composer) dispatch(composerCleared());
    return postId;
  };
}

/** Starts a post whose caption is the composer's idea, and returns its id. */
export function createManualPost(): AppThunk<string> {
  return (dispatch, getState) => {
    const source = selectComposerSource(getState());
    const content = { hook: '', caption: source.idea, cta: '', hashtags: source.userHashtags };
    const postId = dispatch(addPost({ ...source, idea: '' }, content));
    dispatch(composerCleared());
    return postId;
  };
}

/** A post that was written from neither an idea nor a photo is rewritten from its own text. */
export function regeneratePost(postId: string, signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const post = selectPost(getState(), postId);
    if (!post) return;
    const hasSource = post.idea !== '' || post.photoTopics.length > 0;
    const idea = hasSource ? post.idea : sliceGraphemes(post.caption || post.hook, MAX_IDEA_LENGTH);
    const userHashtags = post.userHashtags.filter(tag => post.hashtags.includes(tag));
    const { omittedFacts, omittedHashtags, ...content } = await dispatch(
      runWritingEngine({ ...post, idea, userHashtags }, selectRegenerationSeed(getState()), signal),
    );
    if (!isEditable(selectPost(getState(), postId))) return;
    dispatch(commitGeneration(editPost(postId, () => content)));
    dispatch(omissionsChanged({ postId, omissions: { omittedFacts, omittedHashtags } }));
  };
}

/** Adds a draft of `post` for `network` and returns its id. */
export function adaptPostToNetwork(post: Post, network: NetworkId): AppThunk<string> {
  return dispatch => {
    const target = {
      network,
      format: resolveFormat(network, post.format),
      language: post.language,
    };
    const { omittedFacts, omittedHashtags, ...content } = adaptPost(post, {
      ...dispatch(getWritingContext()),
      ...target,
    });
    const postId = dispatch(addPost({ ...post, ...target, scheduledAt: null }, content));
    dispatch(omissionsChanged({ postId, omissions: { omittedFacts, omittedHashtags } }));
    return postId;
  };
}
