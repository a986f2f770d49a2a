import { addHours } from 'date-fns/addHours';
import { millisecondsInHour } from 'date-fns/constants';
import type { FakeServices } from '../../dev/standIns/createFakeServices';
import { formatLocalDate } from '../../src/domain/planning/calendar';
import type { Post } from '../../src/domain/posts/post';
import type { ReelProject } from '../../src/domain/reels/reelProject';
import { saveAutopilotPosts } from '../../src/store/autopilotThunks';
import { composerChanged } from '../../src/store/composerSlice';
import { attachPhoto, changeComposerMedia } from '../../src/store/composerThunks';
import type { AppStore } from '../../src/store/createStore';
import { startPostDeletion } from '../../src/store/deletionThunks';
import { changeText } from '../../src/store/editorThunks';
import { copyAndOpenNetwork } from '../../src/store/handoffThunks';
import {
  changePostStatus,
  dropPost,
  saveDuplicate,
  saveMissedPosts,
} from '../../src/store/planThunks';
import { exportReel } from '../../src/store/reelThunks';
import { saveChanges } from '../../src/store/storageThunks';
import { createManualPost, generatePost, regeneratePost } from '../../src/store/writingThunks';
import { buildScheduledPost } from '../fixtures/posts';

interface ActionContext {
  dispatch: AppStore['dispatch'];
  services: FakeServices;
  post: Post;
  project: ReelProject;
  /** A random number from 1 to 100. */
  amount: number;
}

function createSignal(): AbortSignal {
  return new AbortController().signal;
}

/** Makes the writing engine and the encoder fail in one of four actions. */
function selectBehavior(amount: number) {
  return amount % 4 === 0 ? 'fail' : 'succeed';
}

/** Each action dispatches what its screen does, and handles the rejections that its screen does. */
export const USER_ACTIONS = {
  typeIdea: ({ dispatch, amount }) => dispatch(composerChanged({ idea: `${amount} rye loaves` })),
  attachPhoto: ({ dispatch }) => Promise.allSettled([dispatch(attachPhoto('photo'))]),
  removePhoto: ({ dispatch }) => dispatch(changeComposerMedia({ photoPath: null })),
  writeManually: ({ dispatch }) => dispatch(createManualPost()),
  generatePost({ dispatch, services, amount }) {
    services.writingEngine.behavior = selectBehavior(amount);
    return Promise.allSettled([dispatch(generatePost(createSignal()))]);
  },
  regeneratePost({ dispatch, services, post, amount }) {
    services.writingEngine.behavior = selectBehavior(amount);
    return Promise.allSettled([dispatch(regeneratePost(post.id, createSignal()))]);
  },
  editHook: ({ dispatch, post, amount }) => dispatch(changeText(post.id, 'hook', `Edit ${amount}`)),
  schedulePost: ({ dispatch, post, amount }) =>
    dispatch(changePostStatus(post.id, { status: 'scheduled', at: addHours(Date.now(), amount) })),
  movePost: ({ dispatch, post, amount }) =>
    dispatch(dropPost(post.id, { sectionId: formatLocalDate(addHours(Date.now(), amount)) })),
  copyAndOpen: ({ dispatch, post }) => dispatch(copyAndOpenNetwork(post.id)),
  publishPost: ({ dispatch, post }) => dispatch(changePostStatus(post.id, { status: 'published' })),
  duplicatePost: ({ dispatch, post }) => dispatch(saveDuplicate(post)),
  deletePost: ({ dispatch, post }) => dispatch(startPostDeletion(post)).commitDeletion(),
  async deletePostAndUndo({ dispatch, post }) {
    const { undoDeletion } = dispatch(startPostDeletion(post));
    await dispatch(saveChanges());
    await undoDeletion();
  },
  confirmAutopilotWithRetry({ dispatch, services, amount }) {
    const posts = [amount, amount + 24].map(hourCount =>
      buildScheduledPost(services.system.createUuid(), addHours(Date.now(), hourCount)),
    );
    const savePosts = () => dispatch(saveAutopilotPosts(posts));
    return Promise.allSettled([savePosts().catch(savePosts)]);
  },
  exportReel({ dispatch, services, project, amount }) {
    services.reelProcessor.exportBehavior = selectBehavior(amount);
    return dispatch(exportReel(project, { signal: createSignal(), onProgress() {} }));
  },
  advanceClock({ dispatch, amount }) {
    jest.setSystemTime(Date.now() + 3 * amount * millisecondsInHour);
    dispatch(saveMissedPosts(new Date()));
  },
} satisfies Record<string, (context: ActionContext) => unknown>;
