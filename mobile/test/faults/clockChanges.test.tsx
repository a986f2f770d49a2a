/**
 * @jest-environment ./test/setup/TimeZoneEnvironment.js
 * @jest-environment-options {"customExportConditions": ["require", "react-native"]}
 */
import { screen } from '@testing-library/react-native';
import { buildScheduledPost } from '../fixtures/posts';
import { advanceMinutes, START_INSTANT } from '../support/clock';
import { changeAppState, launchAsUser } from '../support/launchApp';
import { launchPlan } from '../support/planSteps';

const post = buildScheduledPost('a', '2027-02-09T18:00:00Z');
const expectedReminder = { postId: 'a', at: new Date(post.scheduledAt) };

beforeEach(() => setTimeZone('Europe/London'));

async function runInBackground(services, changeSetting) {
  await changeAppState(services, 'background');
  jest.setSystemTime(Date.now() + 1000);
  changeSetting();
  await changeAppState(services, 'foreground');
}

function changeTimeZone(services, timeZone) {
  return runInBackground(services, () => setTimeZone(timeZone));
}

function changeClock(services, instant) {
  return runInBackground(services, () => jest.setSystemTime(new Date(instant)));
}

describe('after a time zone change', () => {
  test('Plan shows a post at its new local time', async () => {
    const services = await launchPlan({ posts: [post] });

    await changeTimeZone(services, 'America/New_York');

    expect(screen.getByRole('button', { name: /^Hook a.*13:00/ })).toBeOnTheScreen();
  });

  test('Plan lists a post under its new local date', async () => {
    const services = await launchPlan({ posts: [post] });

    await changeTimeZone(services, 'Asia/Tokyo');

    expect(screen.getByRole('radio', { name: /10 February.*1 post/ })).toBeOnTheScreen();
  });

  test('the reminder keeps its instant', async () => {
    const services = await launchAsUser({ posts: [post] });

    await changeTimeZone(services, 'Asia/Tokyo');

    expect(services.reminders.pendingReminders).toMatchObject([expectedReminder]);
  });

  test('the widget shows the new local time', async () => {
    const services = await launchAsUser({ posts: [post] });
    const setTimeline = jest.spyOn(services.widget, 'setTimeline');

    await changeTimeZone(services, 'Asia/Tokyo');
    await advanceMinutes(1);

    const [[currentEntry]] = setTimeline.mock.lastCall;
    expect(currentEntry.post.detail).toMatch(/^Tomorrow.*03:00/);
  });

  test('the quota resets only when the local date differs', async () => {
    const services = await launchAsUser({ usage: { postsGenerated: 3 } });

    await changeTimeZone(services, 'Asia/Tokyo');
    expect(screen.getByText('0/3 free posts left today')).toBeOnTheScreen();

    await changeTimeZone(services, 'Pacific/Kiritimati');
    expect(screen.getByText('3/3 free posts left today')).toBeOnTheScreen();
  });
});

describe('a clock that is set ahead', () => {
  test('marks an overdue post missed and cancels its reminder', async () => {
    const services = await launchPlan({ posts: [post] });

    await changeClock(services, '2027-02-11T10:00:00Z');

    expect(screen.getByRole('button', { name: /^Hook a.*Missed$/ })).toBeOnTheScreen();
    expect(services.reminders.pendingReminders).toEqual([]);
  });

  test('and corrected leaves the post scheduled, with its reminder', async () => {
    const services = await launchPlan({ posts: [post] });

    await changeClock(services, '2027-02-11T10:00:00Z');
    services.reminders.fireDueReminders();
    await changeClock(services, START_INSTANT);

    expect(screen.getByRole('button', { name: /^Hook a.*Scheduled$/ })).toBeOnTheScreen();
    expect(services.reminders.pendingReminders).toMatchObject([expectedReminder]);
  });

  test('and corrected keeps Premium while the store is unreachable', async () => {
    const services = await launchAsUser({ isPremium: true });
    services.billing.isReachable = false;

    await changeClock(services, '2029-01-01T00:00:00Z');
    await changeClock(services, START_INSTANT);

    expect(screen.getByText('Premium · unlimited posts')).toBeOnTheScreen();
  });
});

test('a clock that is set back in the foreground is noticed within a minute', async () => {
  await launchAsUser({ posts: [post] });

  jest.setSystemTime(new Date('2027-02-08T10:00:00Z'));
  await advanceMinutes(1);

  expect(screen.getByText('Tomorrow')).toBeOnTheScreen();
});
