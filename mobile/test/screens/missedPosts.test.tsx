import { screen } from '@testing-library/react-native';
import { buildScheduledPost } from '../fixtures/posts';
import { launchAsUser, tapControl } from '../support/launchApp';

test('Today says that the next post was due yesterday', async () => {
  await launchAsUser({ posts: [buildScheduledPost('a', '2027-02-08T18:00')] });

  expect(screen.getByText('Due yesterday')).toBeOnTheScreen();
});

test('Today counts the missed posts of the last 7 days', async () => {
  const posts = [
    buildScheduledPost('a', '2027-02-02T09:00'),
    buildScheduledPost('b', '2027-02-02T11:00'),
    buildScheduledPost('c', '2027-02-07T09:00'),
  ];

  await launchAsUser({ posts });

  expect(screen.getByText('2 missed posts')).toBeOnTheScreen();
});

test('the latest missed post can be rescheduled from Today', async () => {
  const posts = [
    buildScheduledPost('a', '2027-02-05T09:00'),
    buildScheduledPost('b', '2027-02-07T09:00'),
  ];
  await launchAsUser({ posts });

  await tapControl('Review');
  await tapControl('Reschedule');
  await tapControl(/^Wednesday/);

  expect(screen.getByRole('button', { name: 'Open post: Hook b' })).toBeOnTheScreen();
  expect(screen.getByText('1 missed post')).toBeOnTheScreen();
});
