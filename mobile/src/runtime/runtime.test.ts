import { dirname } from 'node:path';
import { createFakeServices } from '../../dev/standIns/createFakeServices';
import { buildDraft } from '../../test/fixtures/posts';
import { createUserRuntime } from '../../test/support/createUserRuntime';
import { failWrites } from '../../test/support/failWrites';
import { planRestore } from '../store/backupThunks';
import { copyAndOpenNetwork } from '../store/handoffThunks';
import { onboardingDraftChanged } from '../store/onboardingDraftSlice';
import { profileCreated } from '../store/profileSlice';
import { saveChanges } from '../store/storageThunks';
import { createRuntime, deleteAllData } from './runtime';

test.each([0, 1])('onboarding answers survive a termination after %i writes', async writeCount => {
  const services = createFakeServices();
  const { store } = await createRuntime(services);
  const input = {
    niche: 'bakery',
    country: 'GB',
    networks: ['x'],
    voiceSamples: [],
    weeklyGoal: 3,
  };
  store.dispatch(onboardingDraftChanged(input));
  await store.dispatch(saveChanges());

  failWrites([services.keyValueStore], writeCount);
  const onboardedAt = new Date().toISOString();
  store.dispatch(profileCreated({ ...input, id: 'user', language: 'en', onboardedAt }));
  await store.dispatch(saveChanges());

  const { profile, onboardingDraft } = (await createRuntime(services)).store.getState();
  expect(profile ?? onboardingDraft).toMatchObject(input);
});

describe('Delete all data', () => {
  const waitOneSecond = () => new Promise(resolve => setTimeout(resolve, 1000));

  async function deleteDuring(runtime, thunk) {
    const result = runtime.store.dispatch(thunk);
    await Promise.all([result, deleteAllData(runtime), jest.runAllTimersAsync()]);
  }

  test('leaves no record of a Copy and open that finishes later', async () => {
    const runtime = await createUserRuntime({ posts: [buildDraft('a')] });
    runtime.services.system.copyText = waitOneSecond;

    await deleteDuring(runtime, copyAndOpenNetwork('a'));

    expect([...runtime.services.keyValueStore.values.keys()]).toEqual([]);
  });

  test('leaves no copy of a backup that is still being picked', async () => {
    const runtime = await createUserRuntime();
    const { system, fileStore } = runtime.services;
    system.pickDocument = async path => {
      await waitOneSecond();
      await fileStore.createDirectory(dirname(path));
      await fileStore.writeText(path, 'archive');
    };

    await deleteDuring(runtime, planRestore());

    expect(fileStore.listFiles()).toEqual([]);
  });
});
