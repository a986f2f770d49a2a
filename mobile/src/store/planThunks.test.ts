import { createUserRuntime } from '../../test/createUserRuntime';
import { buildScheduledPost } from '../../test/planningFixtures';
import { changePostStatus, restoreSchedules } from './planThunks';

afterEach(() => jest.useRealTimers());

test('undoing a status change advances updatedAt', async () => {
  jest.useFakeTimers({ now: new Date('2027-02-09T10:00:00Z') });
  const post = buildScheduledPost('a', '2027-02-10T18:00');
  const { store } = await createUserRuntime({ posts: [post] });
  store.dispatch(changePostStatus('a', { status: 'draft' }));

  jest.advanceTimersByTime(5000);
  store.dispatch(restoreSchedules([post]));

  expect(store.getState().posts.entities.a.updatedAt).toBe('2027-02-09T10:00:05.000Z');
});
