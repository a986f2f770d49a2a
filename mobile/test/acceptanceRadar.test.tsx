import './installXmlHttpRequest';
import { screen } from '@testing-library/react-native';
import { relaunchApp, tapControl } from './launchApp';
import { pullToRefresh, setUpOnlinePhone } from './onlinePhone';

const UPDATED_TODAY = /^Updated \d\d:\d\d$/;

const phone = setUpOnlinePhone();

test('acceptance check 9: offline, Radar shows the cached list and an "Updated" banner', async () => {
  await phone.launchRadar();
  await screen.findByText('northern lights');

  phone.server.isOffline = true;
  await relaunchApp(phone.services);
  await tapControl('Radar', 'tab');
  expect(await screen.findByText('northern lights')).toBeOnTheScreen();
  expect(screen.getByText(UPDATED_TODAY)).toBeOnTheScreen();

  await pullToRefresh();
  expect(await screen.findByTestId('cached-trends-banner')).toHaveTextContent(UPDATED_TODAY);
  expect(screen.getByText('northern lights')).toBeOnTheScreen();
});

test('acceptance check 9: offline without a cache, Radar shows the offline message', async () => {
  phone.server.isOffline = true;

  await phone.launchRadar();

  expect(await screen.findByText('Trends unavailable offline.')).toBeOnTheScreen();
});
