import { screen, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/standIns/createFakeServices';
import { relaunchApp, tapControl } from '../support/launchApp';
import { exportToLibrary, openReelEditor, openVideoPicker } from '../support/reelSteps';

const TOO_LONG_MESSAGE = 'Reels take videos of up to 10 minutes. Pick a shorter one.';

test('blocked library access is explained, with a link to Settings', async () => {
  const services = createFakeServices();
  services.mediaLibrary.permission = 'blocked';
  await openVideoPicker(services);
  await tapControl('Open Settings');
  expect(services.system.calls).toEqual([{ method: 'openAppSettings' }]);
});

test('a clip over 10 minutes is refused before it is copied', async () => {
  await openVideoPicker();
  await tapControl('Video 3, 12:34', 'radio');
  expect(screen.getByText(TOO_LONG_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});

test.each([
  ['is longer than the library reported', { video: { durationMs: 601_000 } }, TOO_LONG_MESSAGE],
  ['cannot be decoded', { canDecode: false }, /Couldn’t open this video/],
  ['does not fit on the disk', { canDecode: false, freeByteCount: 0 }, /no room for this video/],
])('a clip that %s leaves no file', async (_problem, processorFields, expectedMessage) => {
  const services = await openVideoPicker();
  Object.assign(services.reelProcessor, processorFields);
  await tapControl('Next');
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(services.fileStore.listFiles('media')).toEqual([]);
});

test('edits survive a restart', async () => {
  const services = await openReelEditor();
  await tapControl('Cut the 3.8 s pause at 0:15', 'checkbox');
  await relaunchApp(services);
  await tapControl('Reels', 'tab');
  await tapControl(/^Reel from/);
  expect(await screen.findByText('0:15 · Kept')).toBeOnTheScreen();
});

test('a deleted project can be restored with its files', async () => {
  await openReelEditor();
  await tapControl('Close');
  await tapControl(/^Delete/);
  await tapControl('Undo');
  await tapControl(/^Reel from/);
  expect(await screen.findByText('3 cuts · 8.3 s shorter')).toBeOnTheScreen();
});

test('deleting a project frees its files, except the export that Create references', async () => {
  const { fileStore, mediaLibrary } = await openReelEditor();
  await exportToLibrary();
  await tapControl('Write the caption');
  await tapControl('Reels', 'tab');
  await tapControl(/^Delete/);
  await waitFor(() => expect(fileStore.listFiles('media')).toEqual(mediaLibrary.savedVideoPaths));
});

test('the next launch frees the files of a deletion that was still undoable', async () => {
  const services = await openReelEditor();
  await tapControl('Close');
  await tapControl(/^Delete/);
  await relaunchApp(services);
  await waitFor(() => expect(services.fileStore.listFiles('media')).toEqual([]));
});
