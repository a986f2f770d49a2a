import { screen, waitFor } from '@testing-library/react-native';
import { buildPost, getSampleInstant, getSamplePhotoPath } from '../dev/sampleData';
import { createFakeServices } from '../dev/standIns/createFakeServices';
import { createWritingEngine } from '../src/services/createWritingEngine';
import { FakeWritingEngine } from './FakeWritingEngine';
import { failWrites } from './support/failWrites';
import {
  changeAppState,
  fillField,
  flushPromises,
  launchAsUser,
  readStoredValue,
  tapControl,
} from './support/launchApp';
import { completeOnboarding } from './support/onboardingSteps';

async function deleteAllData() {
  await tapControl('Today', 'tab');
  await tapControl('Settings');
  await tapControl('Delete all data');
  await tapControl('Delete everything');
}

test('acceptance check 11: Delete all data empties Plan and cancels pending reminders', async () => {
  const scheduledPost = buildPost({ status: 'scheduled', scheduledAt: getSampleInstant(1, 9) });
  const services = await launchAsUser({ posts: [scheduledPost, buildPost()] });
  await waitFor(() => expect(services.reminders.pendingReminders).toHaveLength(1));

  await deleteAllData();
  await completeOnboarding();
  await tapControl('Plan', 'tab');

  expect(screen.queryByText(scheduledPost.hook)).toBeNull();
  expect(services.reminders.pendingReminders).toEqual([]);
});

test('Delete all data leaves no file and no profile', async () => {
  const services = await launchAsUser({
    posts: [buildPost({ photoPath: getSamplePhotoPath('bread') })],
  });

  await deleteAllData();
  await screen.findByLabelText('Your niche');

  expect(services.fileStore.listFiles()).toEqual([]);
  expect(await readStoredValue(services, 'profile')).toBeUndefined();
});

test('Delete all data reads the entitlement from the store again', async () => {
  await launchAsUser({ isPremium: true });

  await deleteAllData();
  await completeOnboarding();

  expect(screen.getByText('Premium · unlimited posts')).toBeOnTheScreen();
});

test('a generation that finishes after Delete all data stores nothing', async () => {
  const systemEngine = Object.assign(new FakeWritingEngine(), { behavior: 'hang' });
  const services = await launchAsUser(
    {},
    { ...createFakeServices(), writingEngine: createWritingEngine(systemEngine) },
  );
  await tapControl('Create', 'tab');
  await fillField(/idea/i, 'rye is back on friday');
  await tapControl('Generate');

  await deleteAllData();
  await screen.findByLabelText('Your niche');
  systemEngine.resolvePendingRequests();
  await flushPromises();
  await changeAppState(services, 'background');

  expect(services.fileStore.listFiles()).toEqual([]);
  expect(await readStoredValue(services, 'composer')).toBeUndefined();
});

test('a failed deletion is reported and can be repeated', async () => {
  const services = await launchAsUser({ posts: [buildPost()] });
  const allowWrites = failWrites([services.fileStore]);
  await deleteAllData();
  await screen.findByText('Couldn’t delete everything');

  allowWrites();
  await tapControl('Try again');

  await screen.findByLabelText('Your niche');
  expect(services.fileStore.listFiles()).toEqual([]);
});
