import { screen, waitFor } from '@testing-library/react-native';
import { createSampleBackup } from '../../dev/sampleBackup';
import { buildPost, getSampleInstant } from '../../dev/sampleData';
import { failWrites } from '../support/failWrites';
import {
  fillField,
  launchApp,
  launchAsUser,
  readStoredValue,
  tapControl,
} from '../support/launchApp';

const scheduledPost = buildPost({ status: 'scheduled', scheduledAt: getSampleInstant(2, 9) });

async function openSetting(name, user = {}) {
  const services = await launchAsUser(user);
  await tapControl('Settings');
  await tapControl(name);
  return services;
}

test('an edited niche is saved without a confirmation', async () => {
  const services = await openSetting(/^Niche/);

  await fillField('Your niche', ' beekeeping ');

  expect(await readStoredValue(services, 'profile')).toMatchObject({ niche: 'beekeeping' });
});

test('clearing the niche keeps the previous one', async () => {
  const services = await openSetting(/^Niche/);

  for (const text of ['bak', 'ba', 'b', '']) await fillField('Your niche', text);

  expect(await readStoredValue(services, 'profile')).toMatchObject({ niche: 'bakery' });
});

test('the voice summary follows the pasted caption', async () => {
  await openSetting(/^Your voice/);

  await fillField('Caption 1', 'we baked extra rye today 🍞 our ovens never rest');

  expect(screen.getByText('Uses 🍞')).toBeOnTheScreen();
  expect(screen.getByText('Says “we”')).toBeOnTheScreen();
});

test('choosing a country returns to Settings', async () => {
  await openSetting(/^Country/);

  await fillField('Search countries', 'brazil');
  await tapControl('Brazil', 'radio');

  expect(screen.getByRole('button', { name: /Brazil/ })).toBeOnTheScreen();
});

test('business hashtags are stored as separate tags', async () => {
  const services = await openSetting('Business details');

  await fillField('Your own hashtags', '#ryehouse, leeds');

  expect((await readStoredValue(services, 'preferences')).businessDetails.hashtags).toEqual([
    'ryehouse',
    'leeds',
  ]);
});

test('a business link that is not a web address is refused', async () => {
  await openSetting('Business details');

  await fillField('Link', 'link in bio');
  await tapControl('Done');

  expect(screen.getByText('Enter one web address, like yourshop.com.')).toBeOnTheScreen();
});

test('a lead time moves the pending reminder', async () => {
  const { reminders } = await openSetting(/^Reminders/, { posts: [scheduledPost] });

  await tapControl('60 min before', 'radio');

  await waitFor(() =>
    expect(reminders.pendingReminders.map(reminder => reminder.at.toISOString())).toEqual([
      getSampleInstant(2, 8),
    ]),
  );
});

test('Manage subscription opens the store’s page', async () => {
  const { system, billing } = await openSetting('Manage subscription');

  expect(system.calls).toEqual([{ method: 'openUrl', value: billing.managementUrl }]);
});

describe('a full disk', () => {
  test('is reported while the text stays on screen', async () => {
    const services = await openSetting(/^Niche/);
    failWrites([services.keyValueStore]);

    await fillField('Your niche', 'beekeeping');

    expect(await screen.findByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your niche')).toHaveDisplayValue('beekeeping');
  });

  test('loses nothing once space is free again', async () => {
    const services = await openSetting(/^Niche/);
    const allowWrites = failWrites([services.keyValueStore]);
    await fillField('Your niche', 'beekeeping');
    await screen.findByText(/^Couldn’t save/);

    allowWrites();
    await tapControl('Try again');

    expect(screen.queryByText(/^Couldn’t save/)).toBeNull();
    expect(services.keyValueStore.values.get('profile')).toContain('beekeeping');
  });
});

describe('backups', () => {
  test('Back up opens the share sheet with the archive', async () => {
    const { system } = await openSetting(/^Back up/);

    await waitFor(() => expect(system.sharedFiles[0]?.path).toMatch(/\.hookline$/));
  });

  test('Restore states what it adds before it changes anything', async () => {
    const { system, fileStore } = await openSetting('Restore from a backup');
    system.pickedDocument = await createSampleBackup({ posts: [buildPost(), buildPost()] });

    await tapControl('Choose file');

    expect(await screen.findByLabelText('Posts to add: 2')).toBeOnTheScreen();
    expect(fileStore.listFiles('posts')).toEqual([]);
  });

  test('a wrong file gets a clear message', async () => {
    const { system } = await openSetting('Restore from a backup');
    system.pickedDocument = Buffer.from('%PDF-1.7');

    await tapControl('Choose file');

    expect(await screen.findByText('That file isn’t a Hookline backup.')).toBeOnTheScreen();
  });

  test('restoring during onboarding opens Today and recreates the reminders', async () => {
    const { system, reminders } = await launchApp();
    system.pickedDocument = await createSampleBackup({ posts: [scheduledPost] });

    await tapControl('Restore from a backup');
    await tapControl('Choose file');
    await tapControl('Restore');

    expect(await screen.findByText(scheduledPost.hook)).toBeOnTheScreen();
    await waitFor(() =>
      expect(reminders.pendingReminders).toMatchObject([{ postId: scheduledPost.id }]),
    );
  });
});
