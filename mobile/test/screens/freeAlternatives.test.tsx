import { screen } from '@testing-library/react-native';
import { fillField, launchAsUser, tapControl } from '../support/launchApp';

test('the paywall says when a daily limit resets', async () => {
  await launchAsUser({ usage: { postsGenerated: 3 } });
  await tapControl('Create', 'tab');
  await fillField('Your idea', 'new rye loaf');

  await tapControl('Generate');

  expect(await screen.findByText(/The limit resets at midnight/)).toBeOnTheScreen();
});

test('the paywall says that the main networks can be changed', async () => {
  await launchAsUser();
  await tapControl('Create', 'tab');

  await tapControl('LinkedIn, Premium', 'radio');

  expect(await screen.findByText(/change your main networks in Settings/)).toBeOnTheScreen();
});
