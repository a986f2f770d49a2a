import { act, screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { createFakeServices } from '../../dev/standIns/createFakeServices';
import { buildDraft, buildScheduledPost } from '../fixtures/posts';
import { advanceMinutes } from '../support/clock';
import {
  changeAppState,
  fillField,
  launchAsUser,
  relaunchApp,
  tapControl,
} from '../support/launchApp';
import { launchPlan, loadStoredPosts } from '../support/planSteps';

const eveningPost = buildScheduledPost('a', '2027-02-09T18:00');

function createServices(reminderFields) {
  const services = createFakeServices();
  Object.assign(services.reminders, reminderFields);
  return services;
}

test('two launches after a reboot leave exactly one reminder', async () => {
  const services = await launchAsUser({
    posts: [buildScheduledPost('b', '2027-02-09T09:00'), eveningPost],
  });
  await relaunchApp(services);
  expect(services.reminders.pendingReminders).toMatchObject([{ at: new Date('2027-02-09T18:00') }]);
  expect(services.reminders.calls).toEqual(['schedule']);
});

test('the nearest 60 of 70 posts are pending, and later ones follow on foreground', async () => {
  const posts = Array.from({ length: 70 }, (_, index) =>
    buildScheduledPost(`post-${index}`, addDays('2027-02-09T18:00', index)),
  );
  const services = await launchAsUser({ posts });
  const listPendingIds = () => services.reminders.pendingReminders.map(reminder => reminder.postId);
  expect(listPendingIds()).toEqual(posts.slice(0, 60).map(post => post.id));

  await changeAppState(services, 'background');
  jest.setSystemTime(new Date('2027-02-14T10:00'));
  services.reminders.fireDueReminders();
  await changeAppState(services, 'foreground');
  expect(listPendingIds()).toEqual(posts.slice(5, 65).map(post => post.id));
});

test('a reminder follows a move and a hook edit, and goes with its post', async () => {
  const { reminders } = await launchPlan({ posts: [eveningPost] });
  await tapControl('Post options');
  await tapControl('Move to…');
  await tapControl(/^Thursday/);
  await tapControl(/^Hook a/);
  await fillField('Hook', 'Rye is back');
  expect(reminders.pendingReminders).toMatchObject([
    { at: new Date('2027-02-11T18:00'), text: 'Time to post: Rye is back' },
  ]);

  await tapControl('Back');
  await tapControl('Post options');
  await tapControl('Delete');
  expect(reminders.pendingReminders).toEqual([]);
});

test('a due reminder that Android has not delivered yet is kept', async () => {
  const { reminders } = await launchAsUser({
    posts: [buildScheduledPost('a', '2027-02-09T10:01')],
  });
  await advanceMinutes(2);
  expect(reminders.pendingReminders).toHaveLength(1);
});

test('a tap that arrives before storage has loaded opens the post once', async () => {
  const services = createFakeServices();
  services.reminders.tapReminder('a');
  jest.advanceTimersByTime(500);
  await launchAsUser({ posts: [eveningPost] }, services);
  expect(
    await screen.findAllByDisplayValue('Hook a', { includeHiddenElements: true }),
  ).toHaveLength(1);
});

test('a tap for a deleted post opens Today', async () => {
  const { reminders } = await launchPlan();
  await act(async () => reminders.tapReminder('deleted'));
  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});

test('denied permission shows a banner that opens Settings', async () => {
  const { system } = await launchPlan({}, createServices({ permissionStatus: 'denied' }));
  expect(screen.getByText(/^Reminders are off/)).toBeOnTheScreen();
  await tapControl('Open Settings');
  expect(system.calls).toEqual([{ method: 'openAppSettings' }]);
});

test('scheduling saves the best time although permission is denied', async () => {
  const services = await launchPlan(
    { posts: [buildDraft('a')] },
    createServices({ permissionStatus: 'denied' }),
  );
  await tapControl(/^Hook a/);
  await tapControl('Schedule');
  await tapControl('Set time');
  expect(await loadStoredPosts(services)).toMatchObject([
    { scheduledAt: new Date('2027-02-09T12:00').toISOString() },
  ]);
  expect(services.reminders.pendingReminders).toEqual([]);
});

test('granting permission from the banner schedules the reminders', async () => {
  const { reminders } = await launchPlan(
    { posts: [eveningPost] },
    createServices({ permissionStatus: 'undetermined' }),
  );
  await tapControl('Turn on');
  expect(reminders.pendingReminders).toHaveLength(1);
  expect(screen.queryByText('Turn on')).toBeNull();
});

test('allowing exact alarms in Settings removes the banner', async () => {
  const services = await launchPlan({}, createServices({ areExactAlarmsAllowed: false }));
  await tapControl('Allow alarms');
  expect(services.reminders.calls).toEqual(['openExactAlarmSettings']);
  services.reminders.areExactAlarmsAllowed = true;
  await changeAppState(services, 'foreground');
  expect(screen.queryByText(/^Reminders may be late/)).toBeNull();
});

test('a reminder that could not be set can be retried from the banner', async () => {
  const services = createFakeServices();
  const schedule = jest
    .spyOn(services.reminders, 'schedule')
    .mockRejectedValue(new Error('Unavailable'));
  await launchPlan({ posts: [eveningPost] }, services);
  schedule.mockRestore();
  await tapControl('Try again');
  expect(services.reminders.pendingReminders).toHaveLength(1);
});
