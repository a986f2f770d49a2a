import { createRuntime } from '../src/runtime/runtime';
import { shareBackup } from '../src/store/backupThunks';
import { seedUser, type SampleUser } from './sampleData';
import { createFakeServices } from './standIns/createFakeServices';

/** Returns the archive that `user` would share from another phone. */
export async function createSampleBackup(user: SampleUser): Promise<Uint8Array> {
  const services = createFakeServices();
  await seedUser(services, user);
  const { store } = await createRuntime(services);
  await store.dispatch(shareBackup());
  const [sharedFile] = services.system.sharedFiles;
  if (!sharedFile) throw new Error('shareBackup shared no file.');
  return sharedFile.bytes;
}
