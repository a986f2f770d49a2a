import { act, screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { buildPost, seedUser } from '../../dev/sampleData';
import { createFakeServices } from '../../dev/standIns/createFakeServices';
import {
  changeAppState,
  launchApp,
  launchAsUser,
  readStoredValue,
  tapControl,
  tapControls,
} from '../support/launchApp';

async function openPaywall(billingFields = {}) {
  const services = await launchAsUser();
  Object.assign(services.billing, billingFields);
  await tapControl('Niche finder, Premium');
  await screen.findByText(services.billing.isReachable ? '€29.99 / year' : /Can’t reach the store/);
  return services;
}

test('the paywall names the lock that led to it', async () => {
  await openPaywall();

  expect(screen.getByText('This tool is part of Premium.')).toBeOnTheScreen();
});

test('a purchase opens the tool that was locked', async () => {
  await openPaywall();

  await tapControl('Get Premium');

  expect(await screen.findByText('What do you do or sell?')).toBeOnTheScreen();
  expect(screen.queryByText('Get Premium')).toBeNull();
});

test('a purchase from Autopilot’s limit opens Autopilot', async () => {
  await launchAsUser();
  await tapControls('Run Autopilot', 'Schedule 3 posts', 'Autopilot');
  await screen.findByText('€29.99 / year');

  await tapControl('Get Premium');

  expect(await screen.findByText('Schedule 7 posts')).toBeOnTheScreen();
});

test('a purchase that completes below the terms closes the paywall after them', async () => {
  const { billing } = await openPaywall();
  await tapControl('Terms');

  await act(async () => billing.completePurchase());
  await tapControl('Close');

  expect(await screen.findByText('What do you do or sell?')).toBeOnTheScreen();
});

test('a purchase returns to the previous screen as Premium', async () => {
  await launchAsUser();
  await tapControl('Settings');
  await tapControl(/Hookline Premium/);
  await screen.findByText('€29.99 / year');

  await tapControl('Get Premium');
  await tapControl('Back');

  expect(await screen.findByText('Premium · unlimited posts')).toBeOnTheScreen();
  expect(screen.queryByText('Get Premium')).toBeNull();
});

test('the selected plan is the one purchased', async () => {
  const { billing } = await openPaywall();
  const purchase = jest.spyOn(billing, 'purchase');

  await tapControl(/^Monthly/, 'radio');
  await tapControl('Get Premium');

  expect(purchase).toHaveBeenCalledWith('monthly');
});

test('a cancelled purchase shows no error', async () => {
  await openPaywall({ purchaseOutcome: 'cancelled' });

  await tapControl('Get Premium');

  expect(screen.getByRole('button', { name: 'Get Premium' })).toBeEnabled();
  expect(screen.queryByText(/didn’t go through/)).toBeNull();
});

test.each([
  ['pending', /waiting for approval/],
  ['failure', /didn’t go through/],
])('the outcome %s is explained and grants nothing', async (purchaseOutcome, expectedMessage) => {
  const services = await openPaywall({ purchaseOutcome });

  await tapControl('Get Premium');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(await readStoredValue(services, 'entitlement')).toMatchObject({ isPremium: false });
});

test('a purchase that completes outside the app grants Premium', async () => {
  const { billing } = await launchAsUser();

  await act(async () => billing.completePurchase());

  expect(screen.getByText('Premium · unlimited posts')).toBeOnTheScreen();
});

test('Restore finds the store account’s subscription', async () => {
  await openPaywall({ restorableExpiresAt: addDays(new Date(), 9) });

  await tapControl('Restore');

  expect(await screen.findByText('Premium restored')).toBeOnTheScreen();
});

test('Restore says when there is nothing to restore', async () => {
  await openPaywall({ restorableExpiresAt: addDays(new Date(), -9) });

  await tapControl('Restore');

  expect(screen.getByText('This store account has no active subscription.')).toBeOnTheScreen();
});

test('an unreachable store can be tried again', async () => {
  const { billing } = await openPaywall({ isReachable: false });

  billing.isReachable = true;
  await tapControl('Try again');

  expect(await screen.findByText('€29.99 / year')).toBeOnTheScreen();
});

test('the last entitlement holds while the store is unreachable', async () => {
  const services = createFakeServices();
  await seedUser(services, { isPremium: true });
  services.billing.isReachable = false;

  await launchApp(services);

  expect(screen.getByText('Premium · unlimited posts')).toBeOnTheScreen();
});

test('after expiry the limits return and the posts remain', async () => {
  const post = buildPost({ network: 'linkedin' });
  const services = await launchAsUser({ isPremium: true, posts: [post] });
  services.billing.isReachable = false;

  jest.setSystemTime(addDays(new Date(), 400));
  await changeAppState(services, 'foreground');

  expect(screen.getByText('3/3 free posts left today')).toBeOnTheScreen();
  expect(services.fileStore.listFiles('posts')).toEqual([`posts/active/${post.id}.1.json`]);
});
