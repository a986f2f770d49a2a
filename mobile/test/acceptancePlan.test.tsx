import { act, screen } from '@testing-library/react-native';
import { buildDraft, buildScheduledPost } from './fixtures/posts';
import { advanceMinutes } from './support/clock';
import { fillField, relaunchApp, tapControl } from './support/launchApp';
import { launchPlan, loadStoredPosts } from './support/planSteps';

test('acceptance check 5: a draft scheduled 2 minutes ahead fires a reminder that opens it', async () => {
  const { reminders } = await launchPlan({ posts: [buildDraft('a')] });
  await tapControl(/^Hook a/);
  await tapControl('Schedule');
  await fillField('Date and time', '2027-02-09 10:02');
  await tapControl('Set time');
  await tapControl('Back');

  await advanceMinutes(2);
  expect(reminders.fireDueReminders()).toMatchObject([
    { postId: 'a', text: 'Time to post: Hook a' },
  ]);
  await act(async () => reminders.tapReminder('a'));

  expect(await screen.findByDisplayValue('Hook a')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Copy and open Instagram' })).toBeOnTheScreen();
});

test('acceptance check 6: a post left 24 hours past its time shows as missed', async () => {
  await launchPlan({ posts: [buildScheduledPost('a', '2027-02-08T10:01')] });
  expect(screen.getByRole('button', { name: /^Hook a.*Scheduled$/ })).toBeOnTheScreen();
  await advanceMinutes(1);
  expect(screen.getByRole('button', { name: /^Hook a.*Missed$/ })).toBeOnTheScreen();
});

test('acceptance check 7: Autopilot schedules 3 posts on Free, and 7 after a purchase', async () => {
  const services = await launchPlan({ posts: [buildScheduledPost('a', '2027-02-10T18:00')] });
  async function countScheduledDays() {
    const posts = await loadStoredPosts(services);
    const days = posts
      .filter(post => post.status === 'scheduled')
      .map(post => new Date(post.scheduledAt).getDate());
    return { postCount: posts.length, dayCount: new Set(days).size };
  }

  await tapControl('Autopilot');
  await tapControl('Schedule 3 posts');
  expect(await countScheduledDays()).toEqual({ postCount: 4, dayCount: 4 });

  await tapControl('Autopilot');
  await screen.findAllByText(/29.99/);
  await tapControl('Get Premium');
  await relaunchApp(services);
  await tapControl('Plan', 'tab');
  await tapControl('Autopilot');
  await tapControl('Schedule 7 posts');
  expect(await countScheduledDays()).toEqual({ postCount: 11, dayCount: 11 });
});
