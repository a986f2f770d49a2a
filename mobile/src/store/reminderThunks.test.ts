import { addHours } from 'date-fns/addHours';
import fc from 'fast-check';
import { createFakeServices } from '../../dev/standIns/createFakeServices';
import { buildScheduledPost } from '../../test/fixtures/posts';
import { formatLocalDate } from '../domain/planning/calendar';
import { AppStorage } from '../storage/AppStorage';
import { createStore } from './createStore';
import { changePostStatus, dropPost } from './planThunks';
import { postDeleted, postSaved, postsLoaded, selectPost, selectPosts } from './postsSlice';
import { preferencesChanged } from './preferencesSlice';
import { createReminderReconciler } from './reminderThunks';
import { TaskGroup } from './TaskGroup';

const POST_COUNT = 64;

const EDITS = {
  schedule: ({ store, postId, at }) =>
    store.dispatch(changePostStatus(postId, { status: 'scheduled', at })),
  clearTime: ({ store, postId }) => store.dispatch(changePostStatus(postId, { status: 'draft' })),
  publish: ({ store, postId }) => store.dispatch(changePostStatus(postId, { status: 'published' })),
  drop: ({ store, postId, at }) =>
    store.dispatch(dropPost(postId, { sectionId: formatLocalDate(at) })),
  delete: ({ store, postId }) => store.dispatch(postDeleted(postId)),
  editHook({ store, postId, amount }) {
    const post = selectPost(store.getState(), postId);
    if (post) store.dispatch(postSaved({ ...post, hook: `Edit ${amount}` }));
  },
  setPreferences: ({ store, amount }) =>
    store.dispatch(
      preferencesChanged({ areRemindersEnabled: amount % 3 > 0, reminderLeadMinutes: amount }),
    ),
  setPermission({ reminders, amount }) {
    reminders.permissionStatus = amount % 3 > 0 ? 'granted' : 'denied';
  },
  advanceTime: ({ amount }) => jest.setSystemTime(Date.now() + amount * 60_000),
};

function listExpectedReminders(state, permission) {
  if (!state.preferences.areRemindersEnabled || permission !== 'granted') return [];
  return selectPosts(state)
    .filter(post => post.status === 'scheduled' && Date.parse(post.scheduledAt) > Date.now())
    .sort((first, second) => first.scheduledAt.localeCompare(second.scheduledAt))
    .slice(0, 60)
    .map(post => {
      const leadTime =
        Date.parse(post.scheduledAt) - state.preferences.reminderLeadMinutes * 60_000;
      return `${post.id} ${leadTime > Date.now() ? leadTime : Date.parse(post.scheduledAt)} ${post.hook}`;
    });
}

test('after any edits, the pending reminders are those of the nearest 60 upcoming posts', async () => {
  const anyEdit = fc.record({
    name: fc.constantFrom(...Object.keys(EDITS)),
    postId: fc.nat(POST_COUNT - 1).map(String),
    amount: fc.nat(120),
  });
  const anyBatches = fc.array(fc.array(anyEdit, { minLength: 1, maxLength: 4 }));

  await fc.assert(
    fc.asyncProperty(anyBatches, async batches => {
      jest.setSystemTime(new Date('2027-03-26T10:00'));
      const services = createFakeServices();
      const { reminders } = services;
      const storage = new AppStorage(services.keyValueStore, services.fileStore);
      const store = createStore({ services, storage, tasks: new TaskGroup() }, {});
      const reconcileReminders = createReminderReconciler();
      const posts = Array.from({ length: POST_COUNT }, (_, index) =>
        buildScheduledPost(`${index}`, addHours(Date.now(), index + 1)),
      );
      store.dispatch(postsLoaded(posts));

      for (const edits of batches) {
        const runs = [];
        for (const edit of edits) {
          // The await lets the previous reconciliation start, so that edits overlap with it.
          await EDITS[edit.name]({
            ...edit,
            store,
            reminders,
            at: addHours(Date.now(), edit.amount),
          });
          runs.push(store.dispatch(reconcileReminders(post => post.hook)));
        }
        await Promise.all(runs);
        reminders.fireDueReminders();
        const pendingReminders = reminders.pendingReminders.map(
          ({ postId, at, text }) => `${postId} ${at.getTime()} ${text}`,
        );
        expect(pendingReminders.sort()).toEqual(
          listExpectedReminders(store.getState(), reminders.permissionStatus).sort(),
        );
      }
    }),
  );
});
