import './installXmlHttpRequest';
import { screen, waitFor } from '@testing-library/react-native';
import { buildPost, getSampleInstant } from '../dev/sampleData';
import { createFakeServices } from '../dev/standIns/createFakeServices';
import { getCatalog } from '../src/i18n/catalogs';
import { changeAppState, fillField, launchApp, launchAsUser, tapControl } from './launchApp';
import { setUpOnlinePhone } from './onlinePhone';

const MID_OCTOBER = new Date(new Date().getFullYear() + 1, 9, 15, 18).toISOString();

function buildScheduledPost(hook, scheduledAt = MID_OCTOBER) {
  return buildPost({ hook, status: 'scheduled', scheduledAt });
}

function waitForEntry({ widget }, expectedFields) {
  return waitFor(() => expect(widget.getEntryAt(new Date())).toMatchObject(expectedFields), {
    timeout: 10_000,
  });
}

async function launchWithPost() {
  const services = await launchAsUser({ posts: [buildScheduledPost('Rye is back')] });
  await waitForEntry(services, { post: { text: 'Rye is back' } });
  return services;
}

test('there is no timeline before onboarding', async () => {
  const services = await launchApp();

  await changeAppState(services, 'background');

  expect(services.widget.entries).toEqual([]);
});

test('the widget advances to the following post without the app', async () => {
  const firstPost = buildScheduledPost('First', getSampleInstant(1, 18));
  const services = await launchAsUser({ posts: [firstPost, buildScheduledPost('Second')] });
  await waitForEntry(services, { post: { text: 'First' } });

  screen.unmount();

  expect(services.widget.getEntryAt(new Date(firstPost.scheduledAt)).post.text).toBe('Second');
});

test('leaving the app writes an edited hook at once', async () => {
  const services = await launchWithPost();
  await tapControl(/Rye is back/);

  await fillField('Hook', 'Spelt is back');
  await changeAppState(services, 'background');

  expect(services.widget.getEntryAt(new Date()).post.text).toBe('Spelt is back');
});

test('a language change translates the widget', async () => {
  const services = await launchWithPost();

  await tapControl('Settings');
  await tapControl(/^Language/);
  await tapControl('Deutsch', 'radio');

  await waitForEntry(services, {
    post: { label: getCatalog('de').widget.nextPost, detail: expect.stringContaining('15. Okt') },
  });
});

test('an unchanged timeline is not written again', async () => {
  const services = await launchWithPost();
  const setTimeline = jest.spyOn(services.widget, 'setTimeline');

  await changeAppState(services, 'background');

  expect(setTimeline).not.toHaveBeenCalled();
});

test('a failed write is repeated', async () => {
  const services = createFakeServices();
  jest.spyOn(services.widget, 'setTimeline').mockRejectedValueOnce(new Error('ENOSPC'));
  await launchAsUser({}, services);

  await changeAppState(services, 'background');
  await changeAppState(services, 'foreground');

  expect(services.widget.getEntryAt(new Date()).goal.text).toBe('0/5');
});

test('Delete all data clears the widget, and it stays clear', async () => {
  const services = await launchWithPost();

  await tapControl('Settings');
  await tapControl('Delete all data');
  await tapControl('Delete everything');
  await screen.findByLabelText('Your niche');
  await changeAppState(services, 'background');

  expect(services.widget.entries).toEqual([]);
});

describe('online', () => {
  const phone = setUpOnlinePhone();

  test('the widget shows the top trend once it is fetched', async () => {
    await launchAsUser({}, phone.services);

    await waitForEntry(phone.services, { trend: { text: 'sourdough starter' } });
  });
});
