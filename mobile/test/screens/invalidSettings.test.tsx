import { screen } from '@testing-library/react-native';
import { fillField, launchAsUser, tapControl, tapControls } from '../support/launchApp';

describe('after Back from an invalid link', () => {
  beforeEach(async () => {
    await launchAsUser();
    await tapControls('Settings', 'Business details');
    await fillField('Link', 'rye house.com');
    await tapControl('Back');
  });

  test('the text stays, with its error', () => {
    expect(screen.getByDisplayValue('rye house.com')).toBeOnTheScreen();
    expect(screen.getByText('Enter one web address, like yourshop.com.')).toBeOnTheScreen();
  });

  test('Discard returns to Settings', async () => {
    await tapControl('Discard');

    expect(screen.getByText('Main networks')).toBeOnTheScreen();
  });

  test('Back returns to Settings once the link is valid', async () => {
    await fillField('Link', 'ryehouse.com');
    await tapControl('Back');

    expect(screen.getByText('Main networks')).toBeOnTheScreen();
  });
});

test('Back from an invalid niche says that it is not saved', async () => {
  await launchAsUser();
  await tapControls('Settings', /^Niche/);
  await fillField('Your niche', 'b');

  await tapControl('Back');

  expect(screen.getByText('This change can’t be saved yet.')).toBeOnTheScreen();
});
