import { screen, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/standIns/createFakeServices';
import { getCatalog } from '../../src/i18n/catalogs';
import { buildScheduledPost } from '../fixtures/posts';
import {
  changeAppState,
  fillField,
  launchApp,
  launchAsUser,
  tapControl,
} from '../support/launchApp';
import { setUpOnlineApp } from '../support/onlineApp';

const MID_OCTOBER = '2028-10-15T18:00';

function waitForEntry({ widget }, expectedFields) {
  return waitFor(() => expect(widget.getEntryAt(new Date())).toMatchObject(expectedFields));
}

async function launchWithPost() {
  const post = buildScheduledPost('a', MID_OCTOBER, { hook: 'Rye is back' });
  const services = await launchAsUser({ posts: [post] });
  await waitForEntry(services, { post: { text: 'Rye is back' } });
  return services;
}

test('there is no timeline before onboarding', async () => {
  const services = await launchApp();

  await changeAppState(services, 'background');

  expect(services.widget.entries).toEqual([]);
});

test('the widget advances to the following post without the app', async () => {
  const firstPost = buildScheduledPost('a', '2027-02-10T18:00', { hook: 'First' });
  const secondPost = buildScheduledPost('b', MID_OCTOBER, { hook: 'Second' });
  const services = await launchAsUser({ posts: [firstPost, secondPost] });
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
  const app = setUpOnlineApp();

  test('the widget shows the top trend once it is fetched', async () => {
    await launchAsUser({}, app.services);

    await waitForEntry(app.services, { trend: { text: 'sourdough starter' } });
  });
});
