import { fireEvent, screen, act } from '@testing-library/react-native';
import type { SampleUser } from '../../dev/sampleData';
import { createFakeServices } from '../../dev/standIns/createFakeServices';
import { launchAsUser, tapControl } from './launchApp';

export async function openVideoPicker(services = createFakeServices(), user: SampleUser = {}) {
  await launchAsUser(user, services);
  await tapControl('Reels', 'tab');
  await tapControl('Pick a video');
  return services;
}

/** Imports the fake processor's clip, and lays the preview and the waveform out 300 pt wide. */
export async function importSelectedVideo() {
  await tapControl('Next');
  // Runs the timers between the analysis blocks in one render.
  await act(() => jest.advanceTimersByTimeAsync(100));
  const layoutEvent = { nativeEvent: { layout: { width: 300, height: 320 } } };
  fireEvent(await screen.findByTestId('reel-preview'), 'layout', layoutEvent);
  fireEvent(screen.getByLabelText('Position in the video'), 'layout', layoutEvent);
}

export async function openReelEditor(services = createFakeServices(), user: SampleUser = {}) {
  await openVideoPicker(services, user);
  await importSelectedVideo();
  return services;
}

export async function setSwitch(label: string, value: boolean) {
  await act(async () => void fireEvent(screen.getByLabelText(label), 'valueChange', value));
}

export async function turnOnSubtitles() {
  await tapControl('Subtitles', 'radio');
  await setSwitch('Show subtitles', true);
}

export async function exportToLibrary() {
  await tapControl('Export');
  await screen.findByText('Saved to your library');
}

export function reportPlayerProgress(positionMs: number) {
  fireEvent(screen.getByTestId('video-player'), 'progress', positionMs);
}
