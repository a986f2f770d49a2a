import fc from 'fast-check';
import { listMediaPaths } from '../../src/storage/mediaPaths';
import { selectPosts } from '../../src/store/postsSlice';
import { selectReels } from '../../src/store/reelsSlice';
import { runScript } from './runScript';
import { USER_ACTIONS } from './userActions';

const SCRIPT_COUNT = Number(process.env.FAULT_SCRIPT_COUNT ?? 2);
const ACTION_NAMES = [...Object.keys(USER_ACTIONS), 'generatePost', 'exportReel', 'deletePost'];

/** Every action, in a random order and on random posts. */
const scriptArbitrary = fc
  .shuffledSubarray(ACTION_NAMES, { minLength: ACTION_NAMES.length })
  .chain(names => {
    const amount = fc.integer({ min: 1, max: 100 });
    return fc.tuple(...names.map(name => fc.record({ name: fc.constant(name), amount })));
  });

/** Each post loads as it is in one of `states`, or is absent as it is in one of them. */
function expectPostsFromStates(states, loadedState) {
  for (const id of new Set([...states, loadedState].flatMap(state => state.posts.ids))) {
    const versions = new Set(states.map(state => state.posts.entities[id]));
    expect([...versions]).toContainEqual(loadedState.posts.entities[id]);
  }
}

/** A stored charge or cleared idea implies that the post that it produced is stored too. */
function expectPostsAsRecentAs(sliceName, { recentStates, loadedState }) {
  const serialize = state => JSON.stringify(Object.entries(state[sliceName]).sort());
  const index = recentStates.map(serialize).indexOf(serialize(loadedState));
  expect(index).not.toBe(-1);
  expectPostsFromStates(recentStates.slice(index), loadedState);
}

function expectNoChargeForFailures({ services, loadedState: { usage }, generationCount }) {
  expect(usage.postsGenerated).toBeLessThanOrEqual(generationCount);
  expect(usage.reelsExported).toBeLessThanOrEqual(services.mediaLibrary.savedVideoPaths.length);
}

function expectRemindersToMatchPosts({ services, loadedState }) {
  const expectedReminders = selectPosts(loadedState)
    .filter(post => post.status === 'scheduled' && Date.parse(post.scheduledAt) > Date.now())
    .map(post => `${post.id} ${post.scheduledAt} ${post.hook}`);
  services.reminders.fireDueReminders();
  const pendingReminders = services.reminders.pendingReminders.map(
    ({ postId, at, text }) => `${postId} ${at.toISOString()} ${text}`,
  );
  expect(pendingReminders.sort()).toEqual(expectedReminders.sort());
}

function expectMediaFilesToMatchRecords({ services, loadedState }) {
  const owners = [loadedState.composer, ...selectPosts(loadedState)];
  const expectedPaths = new Set(listMediaPaths(owners, selectReels(loadedState)));
  expect(new Set(services.fileStore.listFiles('media'))).toEqual(expectedPaths);
}

test.each([
  ['a termination', Infinity],
  ['one failure', 1],
  ['two consecutive failures', 2],
])(
  'posts, quota, reminders and media survive %s at any write',
  async (_fault, failedWriteCount) => {
    const property = fc.asyncProperty(scriptArbitrary, async script => {
      for (let firstWriteIndex = 0, hasFailed = true; hasFailed; firstWriteIndex++) {
        const result = await runScript(script, { firstWriteIndex, failedWriteCount });
        hasFailed = result.writeCount > firstWriteIndex;

        expectPostsFromStates(result.recentStates, result.loadedState);
        expectPostsAsRecentAs('composer', result);
        expectPostsAsRecentAs('usage', result);
        expectNoChargeForFailures(result);
        expectRemindersToMatchPosts(result);
        expectMediaFilesToMatchRecords(result);
      }
    });

    // Shrinking would repeat every fault for each candidate script.
    await fc.assert(property, { numRuns: SCRIPT_COUNT, unbiased: true, endOnFailure: true });
  },
);
