import { screen, waitFor } from '@testing-library/react-native';
import { buildPost, getSampleInstant } from '../../dev/sampleData';
import { createFakeServices } from '../../dev/standIns/createFakeServices';
import { de } from '../../src/i18n/de';
import { pt } from '../../src/i18n/pt';
import { launchApp, launchAsUser, readStoredValue, tapControl } from '../support/launchApp';

async function switchToGerman(user = {}) {
  const services = await launchAsUser(user);
  await tapControl('Settings');
  await tapControl(/^Language/);
  await tapControl('Deutsch', 'radio');
  return services;
}

test('onboarding uses the first supported language of the device', async () => {
  const services = createFakeServices();
  services.system.languageTags = ['ja-JP', 'pt-BR', 'en-US'];

  await launchApp(services);

  expect(screen.getByText(pt.onboarding.niche.title)).toBeOnTheScreen();
});

test('a new language applies at once', async () => {
  await switchToGerman();

  expect(screen.getByRole('heading', { name: 'Einstellungen' })).toBeOnTheScreen();
});

test('a new language rewrites pending reminders', async () => {
  const { reminders } = await switchToGerman({
    posts: [buildPost({ hook: 'Rye', status: 'scheduled', scheduledAt: getSampleInstant(2, 9) })],
  });

  await waitFor(() =>
    expect(reminders.pendingReminders).toMatchObject([
      { text: de.plan.reminders.text.replace('{{hook}}', 'Rye') },
    ]),
  );
});

test.each([
  ['Bakery', 'Bäckerei'],
  ['vegan bakery in Leeds', 'vegan bakery in Leeds'],
])('in German, the niche %j becomes %j', async (niche, expectedNiche) => {
  const services = await switchToGerman({ profile: { niche } });

  expect(await readStoredValue(services, 'profile')).toMatchObject({ niche: expectedNiche });
});
