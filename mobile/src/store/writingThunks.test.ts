import { buildDraft } from '../../test/fixtures/posts';
import { createUserRuntime } from '../../test/support/createUserRuntime';
import { changePostStatus } from './planThunks';
import { regeneratePost } from './writingThunks';

test('a regeneration is free when its post is published before it finishes', async () => {
  const { store } = await createUserRuntime({ posts: [buildDraft('a')] });

  const regeneration = store.dispatch(regeneratePost('a', new AbortController().signal));
  store.dispatch(changePostStatus('a', { status: 'published' }));
  await regeneration;

  expect(store.getState().usage.postsGenerated).toBe(0);
});
