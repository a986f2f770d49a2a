import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../dev/standIns/createFakeServices';
import {
  fillField,
  launchApp,
  readStoredValue,
  relaunchApp,
  tapControl,
} from './support/launchApp';
import { completeOnboarding, openNetworksStep, openRemindersStep } from './support/onboardingSteps';

test('acceptance check 1: a fresh install reaches an empty Today with a quota of 3/3', async () => {
  await launchApp();

  await completeOnboarding();

  expect(
    await screen.findByText('No posts planned — create one or run Autopilot.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('3/3 free posts left today')).toBeOnTheScreen();
});

test('the profile takes the country of the device', async () => {
  const services = createFakeServices();
  services.system.country = 'IE';
  await launchApp(services);

  await completeOnboarding();

  expect(await readStoredValue(services, 'profile')).toMatchObject({ country: 'IE' });
});

test('a denied notification permission still completes onboarding', async () => {
  const services = createFakeServices();
  Object.assign(services.reminders, { permissionStatus: 'undetermined', promptResult: 'denied' });
  await launchApp(services);

  await openRemindersStep();
  await tapControl('Turn on reminders');

  expect(services.reminders.permissionStatus).toBe('denied');
  expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

test('a one-letter niche is refused with the limits named', async () => {
  await launchApp();

  await fillField('Your niche', 'a');
  await tapControl('Continue');

  expect(screen.getByText('Use 2 to 40 characters.')).toBeOnTheScreen();
});

test('a fourth network is refused', async () => {
  await launchApp();
  await openNetworksStep();

  for (const name of ['Instagram', 'TikTok', 'X', 'Threads']) await tapControl(name, 'checkbox');

  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(3);
  expect(screen.getByText('You can pick 3. Remove one first.')).toBeOnTheScreen();
});

test('answers survive a termination during onboarding', async () => {
  const services = await launchApp();
  await fillField('Your niche', 'beekeeping');

  await relaunchApp(services);

  expect(screen.getByLabelText('Your niche')).toHaveDisplayValue('beekeeping');
});
