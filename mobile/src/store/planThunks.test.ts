import { buildScheduledPost } from '../../test/fixtures/posts';
import { createUserRuntime } from '../../test/support/createUserRuntime';
import { changePostStatus, restoreSchedules } from './planThunks';

test('undoing a status change advances updatedAt', async () => {
  const post = buildScheduledPost('a', '2027-02-10T18:00');
  const { store } = await createUserRuntime({ posts: [post] });
  store.dispatch(changePostStatus('a', { status: 'draft' }));

  jest.advanceTimersByTime(5000);
  store.dispatch(restoreSchedules([post]));

  expect(store.getState().posts.entities.a.updatedAt).toBe('2027-02-09T10:00:05.000Z');
});
