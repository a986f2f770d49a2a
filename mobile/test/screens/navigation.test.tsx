import { act, fireEvent, screen } from '@testing-library/react-native';
import { launchAsUser, tapControl } from '../support/launchApp';

test.each(['Create', 'Radar', 'Reels', 'Plan'])('the tab bar opens %s', async tabName => {
  await launchAsUser();

  await tapControl(tabName, 'tab');

  expect(screen.getByRole('heading', { name: tabName })).toBeOnTheScreen();
});

test.each([
  ['button', 'Close'],
  ['radio', 'English'],
])('a double tap on the %s %s closes only the top screen', async (role, name) => {
  await launchAsUser();
  await tapControl('Settings');
  await tapControl(/^Language/);
  const control = screen.getByRole(role, { name });

  await act(async () => {
    fireEvent.press(control);
    fireEvent.press(control);
  });

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});
