import { getSamplePhotoPath, seedUser } from '../../dev/sampleData';
import { createFakeServices, type FakeServices } from '../../dev/standIns/createFakeServices';
import { createRuntime } from '../../src/runtime/runtime';
import { getImportPaths } from '../../src/storage/reelFiles';
import type { AppStore } from '../../src/store/createStore';
import { endStoredMediaLeases } from '../../src/store/mediaThunks';
import { selectPosts } from '../../src/store/postsSlice';
import { selectReels } from '../../src/store/reelsSlice';
import { recoverReels } from '../../src/store/reelThunks';
import { createReminderReconciler } from '../../src/store/reminderThunks';
import type { RootState } from '../../src/store/rootReducer';
import { archiveOldPosts, loadArchivedPosts, saveChanges } from '../../src/store/storageThunks';
import { buildDraft, buildPublishedPost, buildScheduledPost } from '../fixtures/posts';
import { buildReelProject } from '../fixtures/reelProjects';
import { resetClock } from '../support/clock';
import { USER_ACTIONS } from './userActions';

interface Step {
  name: keyof typeof USER_ACTIONS;
  amount: number;
}

interface Fault {
  firstWriteIndex: number;
  /** Infinity for a termination, after which no write succeeds. */
  failedWriteCount: number;
}

async function createSeededServices(): Promise<FakeServices> {
  const services = createFakeServices();
  const photoPath = getSamplePhotoPath('bread');
  const reelPaths = getImportPaths('reel-1');
  await seedUser(services, {
    composer: { idea: 'rye is back' },
    posts: [
      buildDraft('draft', { photoPath }),
      buildScheduledPost('scheduled', '2027-02-10T18:00'),
      buildPublishedPost('published', '2027-02-01T11:00'),
      buildScheduledPost('archived', '2027-01-05T09:00', { status: 'missed', photoPath }),
    ],
    reels: [buildReelProject(30_000, reelPaths)],
  });
  for (const path of Object.values(reelPaths)) await services.fileStore.writeText(path, 'clip');
  return services;
}

function reconcileReminders(store: AppStore): Promise<void> {
  return store.dispatch(createReminderReconciler()(post => post.hook));
}

/** Runs the effects of a launch, then loads the archive. */
async function launchStore(services: FakeServices): Promise<AppStore> {
  const { store } = await createRuntime(services);
  await Promise.all([
    store.dispatch(archiveOldPosts()),
    store.dispatch(endStoredMediaLeases()),
    store.dispatch(recoverReels()),
    reconcileReminders(store),
  ]);
  await store.dispatch(loadArchivedPosts());
  return store;
}

async function runStep({ name, amount }: Step, store: AppStore, services: FakeServices) {
  const posts = selectPosts(store.getState());
  const post = posts[amount % posts.length];
  const [project] = selectReels(store.getState());
  if (!post || !project) throw new Error(`Step ${name} needs a post and a reel project.`);
  await USER_ACTIONS[name]({ dispatch: store.dispatch, services, post, project, amount });
  await reconcileReminders(store);
}

/**
 * Runs `script` up to the step in which `fault` starts, relaunches with the rest of the fault, and
 * relaunches again on working storage.
 */
export async function runScript(script: Step[], fault: Fault) {
  resetClock();
  const services = await createSeededServices();
  const store = await launchStore(services);
  let writeCount = 0;
  services.fileStore.onWrite = services.keyValueStore.onWrite = path => {
    const offset = writeCount++ - fault.firstWriteIndex;
    if (offset >= 0 && offset < fault.failedWriteCount) throw new Error(`ENOSPC: ${path}`);
  };

  // The last state that the app reported as saved, and each later one that it could have rendered.
  let recentStates: RootState[] = [store.getState()];
  store.subscribe(() => Promise.resolve().then(() => recentStates.push(store.getState())));
  let generationCount = 0;

  for (const [index, step] of script.entries()) {
    const hook = `Generated in step ${index}`;
    services.writingEngine.content = { hook };
    await runStep(step, store, services);
    if (selectPosts(store.getState()).some(post => post.hook === hook)) generationCount++;
    if (await store.dispatch(saveChanges())) recentStates = [store.getState()];
    if (writeCount > fault.firstWriteIndex) break;
  }

  await launchStore(services);
  services.fileStore.onWrite = services.keyValueStore.onWrite = undefined;
  const loadedState = (await launchStore(services)).getState();
  return { services, recentStates, loadedState, writeCount, generationCount };
}
