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
