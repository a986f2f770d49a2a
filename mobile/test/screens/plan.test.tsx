import { screen } from '@testing-library/react-native';
import { listSectionPosts } from '../../src/domain/planning/postOrder';
import { buildDraft, buildPublishedPost, buildScheduledPost } from '../fixtures/posts';
import { advanceMinutes } from '../support/clock';
import {
  changeAppState,
  fillField,
  relaunchApp,
  tapControl,
  tapControls,
} from '../support/launchApp';
import { launchPlan, loadStoredPosts } from '../support/planSteps';

const post = buildScheduledPost('a', '2027-02-09T18:00');

test.each([
  ['Clear time', [{ status: 'draft', scheduledAt: null }]],
  ['Mark published', [{ status: 'published' }]],
  ['Delete', []],
])('%s is saved and can be undone', async (action, expectedPosts) => {
  const services = await launchPlan({ posts: [post] });
  await tapControls('Post options', action);
  expect(await loadStoredPosts(services)).toMatchObject(expectedPosts);
  await tapControl('Undo');
  expect(await loadStoredPosts(services)).toEqual([{ ...post, updatedAt: expect.any(String) }]);
});

test('reordering a day writes one record', async () => {
  const posts = [
    buildScheduledPost('early', '2027-02-09T12:00'),
    buildScheduledPost('late', '2027-02-09T18:00'),
  ];
  const services = await launchPlan({ posts });
  const previousPaths = services.fileStore.listFiles();
  await tapControls('Post options', 'Move to…', 'Move up');
  const dayPosts = listSectionPosts(await loadStoredPosts(services), '2027-02-09');
  expect(dayPosts.map(({ id }) => id)).toEqual(['late', 'early']);
  expect(services.fileStore.listFiles().filter(path => !previousPaths.includes(path))).toEqual([
    expect.stringContaining('late'),
  ]);
});

test('a past time is refused with a message', async () => {
  const services = await launchPlan({ posts: [buildDraft('a')] });
  await tapControls(/^Hook a/, 'Schedule');
  await fillField('Date and time', '2027-02-09 09:00');
  await tapControl('Set time');
  expect(screen.getByText(/^That time has passed/)).toBeOnTheScreen();
  expect(await loadStoredPosts(services)).toMatchObject([{ status: 'draft' }]);
});

test('late in the evening the picker suggests tomorrow and says so', async () => {
  jest.setSystemTime(new Date('2027-02-09T22:00'));
  await launchPlan({ posts: [buildDraft('a')] });
  await tapControls(/^Hook a/, 'Schedule', 'Set time');
  expect(
    screen.getByText(/^No good time left that day. Scheduled for Wed.* 09:00$/),
  ).toBeOnTheScreen();
});

test('an earlier week shows its archived posts, and Today returns', async () => {
  await launchPlan({ posts: [buildPublishedPost('old', '2027-01-26T09:00')] });
  await tapControls('Previous week', 'Previous week');
  expect(await screen.findByText('Hook old')).toBeOnTheScreen();
  await tapControl('Back to today');
  expect(screen.getByRole('radio', { name: /9 February/ })).toBeChecked();
});

test('an archived missed post that is moved to a new day keeps its reminder after a relaunch', async () => {
  const services = await launchPlan({
    posts: [buildScheduledPost('old', '2027-01-26T08:00', { status: 'missed' })],
  });
  await tapControls('Previous week', 'Previous week', 'Post options', 'Reschedule', /^Thursday/);
  await relaunchApp(services);
  expect(services.reminders.pendingReminders).toMatchObject([{ at: new Date('2027-02-11T08:00') }]);
});

test('the week advances at midnight on Sunday', async () => {
  jest.setSystemTime(new Date('2027-02-14T23:59'));
  await launchPlan();
  await advanceMinutes(1);
  expect(screen.getByRole('radio', { name: /15 February/ })).toBeChecked();
});

test('a key date opens Create with its title', async () => {
  await launchPlan();
  await tapControl(/^Create with this: Valentine/);
  expect(await screen.findByDisplayValue(/^Valentine/)).toBeOnTheScreen();
});

test.each([
  ['Yes, I posted it', 'published'],
  ['Not yet', 'scheduled'],
])('answering "%s" after Copy and open leaves the post %s', async (answer, status) => {
  const services = await launchPlan({ posts: [post] });
  await tapControls(/^Hook a/, /^Copy and open/);
  await changeAppState(services, 'background');
  await changeAppState(services, 'foreground');
  await tapControl(answer);
  expect(await loadStoredPosts(services)).toMatchObject([{ status }]);
});

test('"Did you post it?" appears once, also when the app was terminated meanwhile', async () => {
  const services = await launchPlan({ posts: [post] });
  await tapControls(/^Hook a/, /^Copy and open/);
  await relaunchApp(services);
  await tapControl('Not yet');
  await relaunchApp(services);
  expect(screen.queryByText('Did you post it?')).toBeNull();
});

test('an archived post can be found and reused as a draft', async () => {
  const posts = [
    buildPublishedPost('tart', '2026-09-01T09:00'),
    buildPublishedPost('bagel', '2026-06-01T09:00'),
  ];
  const services = await launchPlan({ posts });
  await tapControl('Past posts');
  await fillField('Search past posts', 'TART');
  await tapControl('Reuse');
  expect(await loadStoredPosts(services)).toMatchObject([
    { hook: 'Hook tart', status: 'draft', publishedAt: null },
  ]);
});

test("the user's posting hours become the best time", async () => {
  await launchPlan();
  await tapControl('Posting hours');
  await tapControl('07:00', 'checkbox');
  await tapControl('Back');
  expect(screen.getByRole('button', { name: /Wednesday.*best at 07:00/ })).toBeOnTheScreen();
});

describe('Autopilot', () => {
  test('saves nothing when it is closed', async () => {
    const services = await launchPlan();
    await tapControl('Autopilot');
    await screen.findByText('Schedule 3 posts');
    await tapControl('Close');
    expect(await loadStoredPosts(services)).toEqual([]);
  });

  test('saves the preview without replaced and removed posts', async () => {
    const services = await launchPlan();
    const listHooks = () =>
      screen
        .getAllByLabelText(/^Replace /)
        .map(button => button.props.accessibilityLabel.replace('Replace ', ''));
    await tapControl('Autopilot');
    const [keptHook, ...rejectedHooks] = listHooks();
    await tapControls(/^Remove /, /^Replace /, 'Schedule 2 posts');
    const savedHooks = (await loadStoredPosts(services)).map(({ hook }) => hook);
    expect(savedHooks.filter(hook => !rejectedHooks.includes(hook))).toEqual([
      keptHook,
      expect.any(String),
    ]);
  });

  test('saves no post when one write fails', async () => {
    const services = await launchPlan();
    services.fileStore.onWrite = path => {
      const paths = services.fileStore.listFiles('posts/active');
      if (paths.length >= 2 && path.startsWith('posts/active/') && !paths.includes(path))
        throw new Error('ENOSPC');
    };
    await tapControls('Autopilot', 'Schedule 3 posts');
    expect(await screen.findByText(/nothing was scheduled/)).toBeOnTheScreen();
    services.fileStore.onWrite = undefined;
    expect(await loadStoredPosts(services)).toEqual([]);
    expect(services.reminders.pendingReminders).toEqual([]);
  });

  test('opens the paywall for seven days on Free', async () => {
    await launchPlan();
    await tapControl('Autopilot');
    await tapControl('7 days', 'radio');
    expect(await screen.findByText('Get Premium')).toBeOnTheScreen();
  });
});
