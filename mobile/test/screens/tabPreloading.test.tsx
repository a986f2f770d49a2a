import { act, screen } from '@testing-library/react-native';
import { buildScheduledPost } from '../fixtures/posts';
import { advanceMinutes } from '../support/clock';
import { launchAsUser, tapControl } from '../support/launchApp';

const queryIdeaField = () => screen.queryByLabelText('Your idea', { includeHiddenElements: true });
const waitForPreloading = () => act(() => jest.advanceTimersByTimeAsync(2000));

test('launch mounts only the first tab', async () => {
  await launchAsUser();

  expect(queryIdeaField()).toBeNull();
});

test('the other tabs mount after launch and stay hidden', async () => {
  await launchAsUser();

  await waitForPreloading();

  expect(queryIdeaField()).not.toBeVisible();
});

test('a preloaded tab opens with the changes since its mount', async () => {
  await launchAsUser({ posts: [buildScheduledPost('a', '2027-02-08T10:01')] });
  await waitForPreloading();
  await advanceMinutes(1);

  await tapControl('Plan', 'tab');

  expect(screen.getByRole('button', { name: /^Hook a.*Missed$/ })).toBeOnTheScreen();
});
