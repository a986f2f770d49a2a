import { screen } from '@testing-library/react-native';
import { relaunchApp, tapControl } from './support/launchApp';
import { pullToRefresh, setUpOnlineApp } from './support/onlineApp';

const UPDATED_TODAY = /^Updated \d\d:\d\d$/;

const app = setUpOnlineApp();

test('acceptance check 9: offline, Radar shows the cached list and an "Updated" banner', async () => {
  await app.launchRadar();
  await screen.findByText('northern lights');

  app.server.isOffline = true;
  await relaunchApp(app.services);
  await tapControl('Radar', 'tab');
  expect(await screen.findByText('northern lights')).toBeOnTheScreen();
  expect(screen.getByText(UPDATED_TODAY)).toBeOnTheScreen();

  await pullToRefresh();
  expect(await screen.findByTestId('cached-trends-banner')).toHaveTextContent(UPDATED_TODAY);
  expect(screen.getByText('northern lights')).toBeOnTheScreen();
});

test('acceptance check 9: offline without a cache, Radar shows the offline message', async () => {
  app.server.isOffline = true;

  await app.launchRadar();

  expect(await screen.findByText('Trends unavailable offline.')).toBeOnTheScreen();
});
