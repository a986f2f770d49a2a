import { act, screen } from '@testing-library/react-native';
import { createRuntime } from '../../src/runtime/runtime';
import { selectPosts } from '../../src/store/postsSlice';
import { selectReels } from '../../src/store/reelsSlice';
import { generateFromIdea, getFieldText, IDEA, launchCreate } from '../support/editorSteps';
import {
  changeAppState,
  fillField,
  launchAsUser,
  relaunchApp,
  tapControl,
} from '../support/launchApp';
import { openReelEditor } from '../support/reelSteps';

async function loadStoredState(services) {
  return (await createRuntime(services)).store.getState();
}

describe('a generation in the background', () => {
  async function startGeneration() {
    const services = await launchCreate();
    services.writingEngine.behavior = 'hang';
    await generateFromIdea();
    await changeAppState(services, 'background');
    return services;
  }

  test('is stored and counted as soon as it finishes', async () => {
    const services = await startGeneration();

    await act(async () => services.writingEngine.resolvePendingRequests());

    const state = await loadStoredState(services);
    expect(selectPosts(state)).toMatchObject([{ idea: IDEA }]);
    expect(state.usage.postsGenerated).toBe(1);
  });

  test('shows its post on return', async () => {
    const services = await startGeneration();

    await act(async () => services.writingEngine.resolvePendingRequests());
    await changeAppState(services, 'foreground');

    expect(screen.getByText('Your post')).toBeOnTheScreen();
  });

  test('keeps the idea and the quota when the app is terminated', async () => {
    const services = await startGeneration();

    await relaunchApp(services);
    await tapControl('Create', 'tab');

    expect(getFieldText('Your idea')).toBe(IDEA);
    expect((await loadStoredState(services)).usage.postsGenerated).toBe(0);
  });
});

describe('an export in the background', () => {
  async function startExport() {
    const services = await openReelEditor();
    const encoder = {};
    services.reelProcessor.exportVideo = async ({ outputPath }) => {
      await services.fileStore.writeText(outputPath, 'video');
      await new Promise((resolve, reject) => Object.assign(encoder, { resolve, reject }));
    };
    await tapControl('Export');
    await changeAppState(services, 'background');
    return { services, encoder };
  }

  test('is stored and counted as soon as it finishes', async () => {
    const { services, encoder } = await startExport();

    await act(async () => encoder.resolve());

    const state = await loadStoredState(services);
    expect(selectReels(state)).toMatchObject([{ status: 'exported' }]);
    expect(state.usage.reelsExported).toBe(1);
  });

  test('is free and can be retried when the system stops the encoder', async () => {
    const { services, encoder } = await startExport();

    await act(async () => encoder.reject(new Error('The operation was interrupted')));
    await changeAppState(services, 'foreground');

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    expect((await loadStoredState(services)).usage.reelsExported).toBe(0);
  });
});

test('the free shadowban result and its text survive a termination', async () => {
  const services = await launchAsUser();
  await tapControl('Shadowban check');
  await fillField('Tags or caption', 'Fresh today #love');
  await tapControl('Check tags');

  await relaunchApp(services);
  await tapControl('Shadowban check');
  expect(getFieldText('Tags or caption')).toBe('Fresh today #love');
  await tapControl('Show result');

  expect(screen.getByText('1 tag to change')).toBeOnTheScreen();
});
