import { screen } from '@testing-library/react-native';
import { buildPost, getSampleInstant, seedUser } from '../../dev/sampleData';
import { createFakeServices } from '../../dev/standIns/createFakeServices';
import { advanceMinutes } from '../support/clock';
import { launchApp, launchAsUser, tapControl } from '../support/launchApp';

const SUNDAY_BEFORE_MIDNIGHT = new Date(2027, 1, 14, 23, 59);

beforeEach(() => jest.setSystemTime(SUNDAY_BEFORE_MIDNIGHT));

test('the quota resets at local midnight', async () => {
  await launchAsUser({ usage: { postsGenerated: 3 } });
  expect(screen.getByText('0/3 free posts left today')).toBeOnTheScreen();

  await advanceMinutes(1);

  expect(screen.getByText('3/3 free posts left today')).toBeOnTheScreen();
});

test('the weekly goal restarts on Monday', async () => {
  await launchAsUser({
    posts: [buildPost({ status: 'published', publishedAt: getSampleInstant(-6, 0) })],
  });
  expect(screen.getByText('1/5')).toBeOnTheScreen();

  await advanceMinutes(1);

  expect(screen.getByText('0/5')).toBeOnTheScreen();
});

test('the next post’s countdown advances across midnight', async () => {
  await launchAsUser({
    posts: [buildPost({ status: 'scheduled', scheduledAt: getSampleInstant(1, 9) })],
  });
  expect(screen.getByText('Tomorrow')).toBeOnTheScreen();

  await advanceMinutes(1);

  expect(screen.getByText('in 9 h')).toBeOnTheScreen();
});

test('Copy and open copies the earliest scheduled post', async () => {
  const posts = [
    buildPost({ hook: 'Later', status: 'scheduled', scheduledAt: getSampleInstant(2, 9) }),
    buildPost({ hook: 'Earlier', status: 'scheduled', scheduledAt: getSampleInstant(1, 9) }),
  ];
  const { system } = await launchAsUser({ posts });

  await tapControl('Copy and open');

  expect(system.clipboardText).toMatch(/^Earlier\n/);
});

test('an unreadable record is reported while the other posts load', async () => {
  const services = createFakeServices();
  await seedUser(services, {
    posts: [
      buildPost({ hook: 'Rye is back', status: 'scheduled', scheduledAt: getSampleInstant(1, 9) }),
    ],
  });
  await services.fileStore.writeText('posts/active/other.1.json', '{');

  await launchApp(services);

  expect(screen.getByText(/^1 saved item couldn’t be opened/)).toBeOnTheScreen();
  expect(screen.getByText('Rye is back')).toBeOnTheScreen();
});
