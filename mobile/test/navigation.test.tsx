import { screen } from '@testing-library/react-native';
import { launchAsUser, tapControl } from './launchApp';

test.each(['Create', 'Radar', 'Reels', 'Plan'])('the tab bar opens %s', async tabName => {
  await launchAsUser();

  await tapControl(tabName, 'tab');

  expect(screen.getByRole('heading', { name: tabName })).toBeOnTheScreen();
});
