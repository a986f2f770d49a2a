import { screen } from '@testing-library/react-native';
import { createSampleBackup } from '../../dev/sampleBackup';
import { getSamplePhotoPath } from '../../dev/sampleData';
import { SAMPLE_PHOTOS } from '../../dev/standIns/samplePhotos';
import { buildDraft } from '../fixtures/posts';
import { launchCreate } from '../support/editorSteps';
import { launchApp, launchAsUser, readStoredValue, tapControl } from '../support/launchApp';
import { openRemindersStep } from '../support/onboardingSteps';
import { launchPlan, loadStoredPosts } from '../support/planSteps';
import { openReelEditor, openVideoPicker } from '../support/reelSteps';
import { doubleTapLastControl } from './doubleTap';

test.each([
  [['Autopilot', 'Schedule 3 posts'], 4],
  [[/^Hook a/, 'Also post on…', 'Pinterest'], 2],
])('a double tap at the end of %p adds its posts once', async (names, expectedCount) => {
  const services = await launchPlan({ posts: [buildDraft('a')] });

  await doubleTapLastControl(...names);

  expect(await loadStoredPosts(services)).toHaveLength(expectedCount);
});

describe('a double tap', () => {
  test('on Write it myself adds one post', async () => {
    const services = await launchCreate({ composer: { idea: 'rye is back' } });

    await doubleTapLastControl('Write it myself');

    expect(await loadStoredPosts(services)).toMatchObject([{ caption: 'rye is back' }]);
  });

  test('on Copy and open opens the network once', async () => {
    const { system } = await launchPlan({ posts: [buildDraft('a')] });

    await doubleTapLastControl(/^Hook a/, /^Copy and open/);

    expect(system.calls.map(call => call.method)).toEqual(['copyText', 'openUrl']);
  });

  test('on Save draft closes one editor', async () => {
    await launchPlan({ posts: [buildDraft('a')] });

    await doubleTapLastControl(/^Hook a/, 'Also post on…', 'Pinterest', 'Save draft');

    expect(screen.getByText('Ready for Instagram')).toBeOnTheScreen();
  });

  test('in the photo picker leaves one copy', async () => {
    const { fileStore } = await launchCreate();

    await doubleTapLastControl(/^Add.* photo/, 'Next');

    expect(fileStore.listFiles('media')).toHaveLength(1);
  });

  test('in the video picker imports one clip', async () => {
    const { mediaLibrary } = await openVideoPicker();
    const importVideo = jest.spyOn(mediaLibrary, 'importVideo');

    await doubleTapLastControl('Next');
    await screen.findByTestId('reel-preview');

    expect(importVideo).toHaveBeenCalledTimes(1);
  });

  test('on Export saves and counts one reel', async () => {
    const services = await openReelEditor();

    await doubleTapLastControl('Export');

    expect(services.mediaLibrary.savedVideoPaths).toHaveLength(1);
    expect(await readStoredValue(services, 'usage')).toMatchObject({ reelsExported: 1 });
  });

  test('on Try again after a failed export saves one reel', async () => {
    const { reelProcessor, mediaLibrary } = await openReelEditor();
    reelProcessor.exportBehavior = 'fail';
    await tapControl('Export');
    reelProcessor.exportBehavior = 'succeed';

    await doubleTapLastControl('Try again');

    expect(mediaLibrary.savedVideoPaths).toHaveLength(1);
  });

  test('on Get Premium starts one purchase', async () => {
    const { billing } = await launchAsUser();
    const purchase = jest.spyOn(billing, 'purchase');

    await doubleTapLastControl('Niche finder, Premium', 'Get Premium');

    expect(purchase).toHaveBeenCalledTimes(1);
  });

  test('on Back up shares one archive', async () => {
    const { system } = await launchAsUser();

    await doubleTapLastControl('Settings', /^Back up/);

    expect(system.sharedFiles).toHaveLength(1);
  });

  test('on Choose file and on Restore restores the photo intact', async () => {
    const photoPath = getSamplePhotoPath('bread');
    const { system, fileStore } = await launchAsUser();
    system.pickedDocument = await createSampleBackup({ posts: [buildDraft('a', { photoPath })] });

    await doubleTapLastControl('Settings', 'Restore from a backup', 'Choose file');
    await doubleTapLastControl('Restore');

    expect(await fileStore.readText(photoPath)).toBe(SAMPLE_PHOTOS.bread);
  });

  test('on Delete everything returns to onboarding', async () => {
    await launchAsUser();

    await doubleTapLastControl('Settings', 'Delete all data', 'Delete everything');

    expect(await screen.findByLabelText('Your niche')).toBeOnTheScreen();
  });

  test('on the last onboarding step opens Today', async () => {
    await launchApp();
    await openRemindersStep();

    await doubleTapLastControl('Not now');

    expect(await screen.findByText('3/3 free posts left today')).toBeOnTheScreen();
  });
});
