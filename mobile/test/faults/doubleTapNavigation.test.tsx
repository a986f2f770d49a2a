import { screen } from '@testing-library/react-native';
import { buildPublishedPost, buildScheduledPost } from '../fixtures/posts';
import { changeAppState, launchAsUser, tapControl } from '../support/launchApp';
import { launchPlan, loadStoredPosts } from '../support/planSteps';
import { doubleTapLastControl } from './doubleTap';

const post = buildScheduledPost('a', '2027-02-09T18:00');

test.each([
  [/^Niche/, 'Back'],
  [/^Niche/, 'Done'],
  ['Business details', 'Done'],
  ['Delete all data', 'Cancel'],
])('in the setting %p, a double tap on %s leaves Settings open', async (settingName, name) => {
  await launchAsUser();

  await doubleTapLastControl('Settings', settingName, name);

  expect(screen.getByRole('button', { name: 'Restore from a backup' })).toBeOnTheScreen();
});

test.each([[['Clear time']], [['Mark published']], [['Move to…', 'Drafts']]])(
  'a double tap at the end of the post options %p leaves the editor open',
  async names => {
    await launchPlan({ posts: [post] });

    await doubleTapLastControl(/^Hook a/, 'More actions', ...names);

    expect(screen.getByText('Your post')).toBeOnTheScreen();
  },
);

test('a double tap on "Yes, I posted it" leaves the editor open', async () => {
  const services = await launchPlan({ posts: [post] });
  await tapControl(/^Hook a/);
  await tapControl(/^Copy and open/);
  await changeAppState(services, 'foreground');

  await doubleTapLastControl('Yes, I posted it');

  expect(screen.getByText('Your post')).toBeOnTheScreen();
});

test.each([
  ['Post options', 'Duplicate'],
  ['Past posts', 'Reuse'],
])('in %s, a double tap on %s adds one draft', async (screenName, name) => {
  const services = await launchPlan({ posts: [buildPublishedPost('a', '2027-02-09T09:00')] });

  await doubleTapLastControl(screenName, name);

  expect(await loadStoredPosts(services)).toHaveLength(2);
});
