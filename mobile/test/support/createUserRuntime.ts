import { seedUser, type SampleUser } from '../../dev/sampleData';
import { createFakeServices } from '../../dev/standIns/createFakeServices';
import { createRuntime } from '../../src/runtime/runtime';

/** Loads an onboarded user's store without rendering a screen. */
export async function createUserRuntime(user: SampleUser = {}) {
  const services = createFakeServices();
  await seedUser(services, user);
  return { ...(await createRuntime(services)), services };
}
