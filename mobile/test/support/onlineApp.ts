import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createFakeServices } from '../../dev/standIns/createFakeServices';
import { launchAsUser, tapControl } from './launchApp';
import { StubTrendsServer } from './StubTrendsServer';

/** Gives each test of the calling file a new stub server and services that point at it. */
export function setUpOnlineApp() {
  const app = {
    server: new StubTrendsServer(),
    services: createFakeServices(),
    async launchRadar(user = {}) {
      await launchAsUser(user, app.services);
      await tapControl('Radar', 'tab');
    },
  };
  beforeEach(async () => {
    app.server = new StubTrendsServer();
    app.services = { ...createFakeServices(), apiBaseUrl: await app.server.start() };
  });
  afterEach(() => app.server.stop());
  return app;
}

/** Resolves when the refresh has succeeded or failed. */
export async function pullToRefresh() {
  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
}
