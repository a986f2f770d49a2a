import { act, screen } from '@testing-library/react-native';
import { buildPost, getSampleInstant } from '../../dev/sampleData';
import { createFakeServices } from '../../dev/standIns/createFakeServices';
import { FakeWritingEngine } from '../FakeWritingEngine';
import { fillField, launchApp, launchAsUser, tapControl } from '../support/launchApp';

async function openLink(services, url) {
  await act(async () => services.system.emitLink(url));
}

function expectSelectedTab(name) {
  expect(screen.getByRole('tab', { name })).toBeSelected();
}

test.each(['Today', 'Create', 'Radar', 'Plan'])(
  'the %s link closes Settings and opens its tab',
  async tabName => {
    const services = await launchAsUser();
    await tapControl('Settings');

    await openLink(services, `hookline://${tabName.toLowerCase()}`);

    expectSelectedTab(tabName);
  },
);

test.each([
  ['a draft', {}],
  ['an archived post', { status: 'published', publishedAt: getSampleInstant(-90, 9) }],
])('a post link opens %s', async (_, fields) => {
  const post = buildPost({ hook: 'Rye is back', ...fields });
  const services = await launchAsUser({ posts: [post] });

  await openLink(services, `hookline://post/${post.id}`);
  await tapControl(/Copy and open/);

  expect(services.system.clipboardText).toMatch(/^Rye is back/);
});

test('a link to an unknown post opens Today and says why', async () => {
  const services = await launchAsUser();
  await tapControl('Create', 'tab');

  await openLink(services, 'hookline://post/deleted');

  expectSelectedTab('Today');
  expect(screen.getByText('That post isn’t on this phone.')).toBeOnTheScreen();
});

test.each([
  ['an unknown screen', 'hookline://settings', /can’t open that link/],
  ['a malformed post id', 'hookline://post/..%2Fprofile', /can’t open that link/],
  ['a 501-character idea', `hookline://create?idea=${'a'.repeat(501)}`, /longer than 500/],
])('a link with %s is refused', async (_, url, expectedMessage) => {
  const services = await launchAsUser();

  await openLink(services, url);

  expectSelectedTab('Today');
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('a link fills in the idea on a cold start', async () => {
  const services = createFakeServices();
  services.system.emitLink('hookline://create?idea=Tea%20%26%20cake');

  await launchAsUser({}, services);

  expect(await screen.findByLabelText('Your idea')).toHaveDisplayValue('Tea & cake');
});

test('a link neither generates nor spends quota', async () => {
  const writingEngine = new FakeWritingEngine();
  const services = await launchAsUser({}, { ...createFakeServices(), writingEngine });

  await openLink(services, 'hookline://create?idea=Rye&generate=true');
  await tapControl('Today', 'tab');

  expect(writingEngine.requests).toEqual([]);
  expect(screen.getByText('3/3 free posts left today')).toBeOnTheScreen();
});

test('a link keeps typed text and offers its own idea', async () => {
  const services = await launchAsUser();
  await tapControl('Create', 'tab');
  await fillField('Your idea', 'my own words');

  await openLink(services, 'hookline://create?idea=Rye%20is%20back');

  expect(screen.getByLabelText('Your idea')).toHaveDisplayValue('my own words');
  expect(screen.getByText('Rye is back')).toBeOnTheScreen();
});

test('a link that arrives during onboarding opens afterwards', async () => {
  const services = await launchApp();
  await fillField('Your niche', 'bakery');

  await openLink(services, 'hookline://create?idea=Rye');
  await tapControl('Continue');
  await tapControl('Continue');
  await tapControl('Instagram', 'checkbox');
  for (const label of ['Continue', 'Skip', 'Continue', 'Not now']) await tapControl(label);

  expect(await screen.findByLabelText('Your idea')).toHaveDisplayValue('Rye');
});
