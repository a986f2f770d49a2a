import { screen, waitFor } from '@testing-library/react-native';
import { buildDraft } from '../fixtures/posts';
import { advanceMinutes } from '../support/clock';
import { generateFromIdea, launchCreate, launchEditor } from '../support/editorSteps';
import { launchAsUser, readStoredValue, relaunchApp, tapControl } from '../support/launchApp';
import { exportToLibrary, openReelEditor } from '../support/reelSteps';

describe('a missing photo', () => {
  const photoPath = 'media/missing.jpg';

  test('does not prevent a generation', async () => {
    await launchCreate({ composer: { photoPath, photoTopics: ['bread'] } });

    await generateFromIdea();

    expect(await screen.findByText('Your post')).toBeOnTheScreen();
  });

  test('fails Share with photo with a message, after the text is copied', async () => {
    const { system } = await launchEditor({ photoPath, hook: 'Rye is back' });

    await tapControl('Share with photo');

    expect(screen.getByText(/^Copied, but nothing opened/)).toBeOnTheScreen();
    expect(system.clipboardText).toMatch(/^Rye is back/);
  });

  test('does not keep its post out of a backup', async () => {
    const { system } = await launchAsUser({ posts: [buildDraft('a', { photoPath })] });

    await tapControl('Settings');
    await tapControl(/^Back up/);

    await waitFor(() => expect(system.sharedFiles).toHaveLength(1));
    expect(Buffer.from(system.sharedFiles[0].bytes).toString()).toContain('Hook a');
  });
});

describe('a reel', () => {
  async function reopenWithoutFile(services, suffix) {
    const path = services.fileStore.listFiles('media').find(path => path.endsWith(suffix));
    await services.fileStore.deletePath(path);
    await relaunchApp(services);
    await tapControl('Reels', 'tab');
    await tapControl(/^Reel from/);
  }

  test('without its audio analysis says that it cannot open', async () => {
    const services = await openReelEditor();

    await reopenWithoutFile(services, 'analysis.bin');

    expect(await screen.findByText('Couldn’t open this reel')).toBeOnTheScreen();
  });

  test('without its audio analysis can be deleted with its other files', async () => {
    const services = await openReelEditor();
    await reopenWithoutFile(services, 'analysis.bin');

    await tapControl('Close');
    await tapControl(/^Delete/);
    await advanceMinutes(1);

    expect(services.fileStore.listFiles('media')).toEqual([]);
  });

  test('without its source fails to export and keeps the quota', async () => {
    const services = await openReelEditor();
    services.reelProcessor.exportVideo = ({ sourcePath }) =>
      services.fileStore.readText(sourcePath);
    await reopenWithoutFile(services, 'source.mp4');

    await tapControl('Export');

    expect(await screen.findByText('Couldn’t export')).toBeOnTheScreen();
    expect(await readStoredValue(services, 'usage')).toMatchObject({ reelsExported: 0 });
  });

  test('without its exported copy points to the library when sharing fails', async () => {
    const services = await openReelEditor();
    await exportToLibrary();
    await reopenWithoutFile(services, services.mediaLibrary.savedVideoPaths[0]);

    await tapControl('Share');
    await tapControl('Share');

    expect(screen.getByText(/You’ll find it in your library/)).toBeOnTheScreen();
  });
});
