import { screen, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/standIns/createFakeServices';
import { relaunchApp, tapControl } from '../support/launchApp';
import { exportToLibrary, openReelEditor, setSwitch, turnOnSubtitles } from '../support/reelSteps';

const IMPORTED_FILE_COUNT = 4;

async function expectNothingExported(services, expectedStatus) {
  expect(await screen.findByText(expectedStatus)).toBeOnTheScreen();
  expect(screen.getByText('3/3 free exports left today')).toBeOnTheScreen();
  expect(services.mediaLibrary.savedVideoPaths).toEqual([]);
  await waitFor(() =>
    expect(services.fileStore.listFiles('media')).toHaveLength(IMPORTED_FILE_COUNT),
  );
}

test('the fourth export of a day opens the paywall before encoding', async () => {
  const services = await openReelEditor(createFakeServices(), { usage: { reelsExported: 3 } });
  await tapControl('Export');
  expect(await screen.findByText('Hookline Premium')).toBeOnTheScreen();
  expect(services.reelProcessor.exportRequests).toEqual([]);
});

test.each([
  [
    'an encoder failure',
    'reelProcessor',
    { exportBehavior: 'fail' },
    'Couldn’t export',
    'Export failed',
  ],
  [
    'a library failure',
    'mediaLibrary',
    { saveVideo: () => Promise.reject(new Error('ENOSPC')) },
    'Couldn’t export',
    'Export failed',
  ],
  ['a full disk', 'reelProcessor', { freeByteCount: 1e6 }, 'Not enough space', 'Editing'],
  [
    'revoked library access',
    'mediaLibrary',
    { permission: 'blocked' },
    'Can’t save to your library',
    'Editing',
  ],
])(
  '%s keeps the project and the quota',
  async (_cause, serviceName, fields, expectedTitle, expectedStatus) => {
    const services = await openReelEditor();
    Object.assign(services[serviceName], fields);
    await tapControl('Export');
    await screen.findByText(expectedTitle);
    await tapControl('Close');
    await tapControl('Close');
    await expectNothingExported(services, expectedStatus);
  },
);

test('a cancelled export keeps the project and the quota', async () => {
  const services = await openReelEditor();
  services.reelProcessor.exportBehavior = 'hang';
  await tapControl('Export');
  await screen.findByLabelText('40%');
  await tapControl('Cancel');
  await tapControl('Close');
  await expectNothingExported(services, 'Editing');
});

test('an export that a termination interrupted is failed at launch', async () => {
  const services = await openReelEditor();
  services.reelProcessor.exportBehavior = 'hang';
  await tapControl('Export');
  await screen.findByLabelText('40%');
  // A terminated process runs no abort handler.
  jest.spyOn(AbortController.prototype, 'abort').mockImplementation(() => {});
  await relaunchApp(services);
  jest.mocked(AbortController.prototype.abort).mockRestore();
  await tapControl('Reels', 'tab');
  await expectNothingExported(services, 'Export failed');
});

test('a failed export can be retried', async () => {
  const { reelProcessor } = await openReelEditor();
  reelProcessor.exportBehavior = 'fail';
  await tapControl('Export');
  await screen.findByText('Couldn’t export');
  reelProcessor.exportBehavior = 'succeed';
  await tapControl('Try again');
  expect(await screen.findByText('Saved to your library')).toBeOnTheScreen();
});

test('an unchanged reel is shared without a second export', async () => {
  const { mediaLibrary, system } = await openReelEditor();
  await exportToLibrary();
  await tapControl('Close');
  await tapControl('Share');
  await tapControl('Share');
  expect(system.sharedFiles.map(file => file.path)).toEqual(mediaLibrary.savedVideoPaths);
  expect(system.sharedFiles).toMatchObject([{ mimeType: 'video/mp4' }]);
});

test('a second export replaces the file of the first', async () => {
  const { fileStore } = await openReelEditor();
  await exportToLibrary();
  await tapControl('Close');
  await setSwitch('Trim silences', false);
  await exportToLibrary();
  await waitFor(() => expect(fileStore.listFiles('media')).toHaveLength(IMPORTED_FILE_COUNT + 1));
});

test.each([
  ['uses the transcript as the idea', '', 'Let it rest. Then bake.'],
  ['keeps a typed idea', 'rye is back', 'rye is back'],
])('Write the caption %s', async (_behavior, idea, expectedIdea) => {
  await openReelEditor(createFakeServices(), { composer: { idea } });
  await turnOnSubtitles();
  await exportToLibrary();
  await tapControl('Write the caption');
  expect(await screen.findByDisplayValue(expectedIdea)).toBeOnTheScreen();
});
