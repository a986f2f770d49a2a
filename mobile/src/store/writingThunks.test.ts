import { buildDraft } from '../../test/fixtures/posts';
import { createUserRuntime } from '../../test/support/createUserRuntime';
import { POST_TYPES } from '../domain/posts/post';
import { changePostStatus } from './planThunks';
import { selectPost } from './postsSlice';
import { generatePost, regeneratePost } from './writingThunks';

test('a regeneration is free when its post is published before it finishes', async () => {
  const { store } = await createUserRuntime({ posts: [buildDraft('a')] });

  const regeneration = store.dispatch(regeneratePost('a', new AbortController().signal));
  store.dispatch(changePostStatus('a', { status: 'published' }));
  await regeneration;

  expect(store.getState().usage.postsGenerated).toBe(0);
});

describe('a generation and a regeneration that compete for the last free post', () => {
  async function startBothRequests() {
    const { store, services } = await createUserRuntime({
      posts: [buildDraft('a')],
      composer: { idea: 'rye is back' },
      usage: { postsGenerated: 2 },
    });
    services.writingEngine.behavior = 'hang';
    const regenerationController = new AbortController();
    const results = Promise.allSettled([
      store.dispatch(regeneratePost('a', regenerationController.signal)),
      store.dispatch(generatePost(new AbortController().signal)),
    ]);
    async function finishRequests() {
      services.writingEngine.resolvePendingRequests();
      return (await results).map(({ status }) => status);
    }
    return { store, regenerationController, finishRequests };
  }

  test('give it to the first to finish, and keep the input of the other', async () => {
    const { store, finishRequests } = await startBothRequests();

    expect(await finishRequests()).toEqual(['fulfilled', 'rejected']);
    expect(store.getState()).toMatchObject({
      usage: { postsGenerated: 3 },
      posts: { ids: ['a'] },
      composer: { idea: 'rye is back' },
    });
  });

  test('give it to the second when the first is cancelled', async () => {
    const { store, regenerationController, finishRequests } = await startBothRequests();

    regenerationController.abort();

    expect(await finishRequests()).toEqual(['rejected', 'fulfilled']);
    expect(store.getState().usage.postsGenerated).toBe(3);
  });
});

test('an idea that names the key date of its day gives a post for that occasion', async () => {
  const { store } = await createUserRuntime({
    composer: {
      idea: 'Valentine’s Day',
      postType: 'story',
      scheduledAt: '2027-02-14T12:00:00.000Z',
    },
  });

  const postId = await store.dispatch(generatePost(new AbortController().signal));

  expect(selectPost(store.getState(), postId).caption).toMatch(/Happy Valentine/);
});

test.each(POST_TYPES.flatMap(postType => ['bread', 'coffee'].map(topic => [postType, topic])))(
  'regenerating a photo post of type %s about %s changes its caption',
  async (postType, topic) => {
    const { store } = await createUserRuntime({ composer: { photoTopics: [topic], postType } });
    const { signal } = new AbortController();
    const postId = await store.dispatch(generatePost(signal));
    const { caption } = selectPost(store.getState(), postId);

    await store.dispatch(regeneratePost(postId, signal));

    expect(selectPost(store.getState(), postId).caption).not.toBe(caption);
  },
);
