import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { seedUser, type SampleUser } from '../../dev/sampleData';
import { createFakeServices, type FakeServices } from '../../dev/standIns/createFakeServices';
import { App } from '../../src/App';

/** Renders the whole app on `services` and waits for its first screen. */
export async function launchApp(services = createFakeServices()) {
  render(<App services={services} />);
  await waitFor(() => expect(screen.queryByTestId('launch-view')).toBeNull());
  await flushPromises();
  return services;
}

/** Launches the app as an onboarded user. */
export async function launchAsUser(user: SampleUser = {}, services = createFakeServices()) {
  await seedUser(services, user);
  return launchApp(services);
}

/** Moves the app to the background, terminates it and launches it again. */
export async function relaunchApp(services: FakeServices) {
  await changeAppState(services, 'background');
  screen.unmount();
  await launchApp(services);
  await changeAppState(services, 'foreground');
}

export async function changeAppState(
  services: FakeServices,
  appState: 'foreground' | 'background',
) {
  await act(async () => services.system.emitAppState(appState));
}

export async function flushPromises() {
  await act(async () => {});
}

/** Taps the last match, which is the one on the top screen. */
export async function tapControl(name: string | RegExp, role = 'button') {
  const controls = await screen.findAllByRole(role, { name });
  await act(async () => void fireEvent.press(controls[controls.length - 1]));
}

export async function tapControls(...names: (string | RegExp)[]) {
  for (const name of names) await tapControl(name);
}

export async function fillField(label: string | RegExp, text: string) {
  const fields = await screen.findAllByLabelText(label);
  await act(async () => void fireEvent.changeText(fields[fields.length - 1], text));
}

/** Returns a key-value record as it is stored once the app has moved to the background. */
export async function readStoredValue(services: FakeServices, key: string) {
  await changeAppState(services, 'background');
  await changeAppState(services, 'foreground');
  return JSON.parse(services.keyValueStore.values.get(key) ?? '{}').data;
}
