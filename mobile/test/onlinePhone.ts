import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createFakeServices } from '../dev/standIns/createFakeServices';
import { launchAsUser, tapControl } from './launchApp';
import { StubTrendsServer } from './stubTrendsServer';

/** Gives each test of the calling file a new stub server and services that point at it. */
export function setUpOnlinePhone() {
  const phone = {
    server: new StubTrendsServer(),
    services: createFakeServices(),
    async launchRadar(user = {}) {
      await launchAsUser(user, phone.services);
      await tapControl('Radar', 'tab');
    },
  };
  beforeEach(async () => {
    phone.server = new StubTrendsServer();
    phone.services = { ...createFakeServices(), apiBaseUrl: await phone.server.start() };
  });
  afterEach(() => phone.server.stop());
  return phone;
}

/** Resolves when the refresh has succeeded or failed. */
export async function pullToRefresh() {
  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
}
