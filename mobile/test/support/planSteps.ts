import type { SampleUser } from '../../dev/sampleData';
import { createFakeServices, type FakeServices } from '../../dev/standIns/createFakeServices';
import { PostRepository } from '../../src/storage/PostRepository';
import { changeAppState, launchAsUser, tapControl } from './launchApp';

export async function launchPlan(user: SampleUser = {}, services = createFakeServices()) {
  await launchAsUser(user, services);
  await tapControl('Plan', 'tab');
  return services;
}

export async function openPostFromPlan(hookPattern: RegExp) {
  await tapControl('Plan', 'tab');
  await tapControl(hookPattern);
}

/** Moves the app to the background, and reads what the next launch would. */
export async function loadStoredPosts(services: FakeServices) {
  await changeAppState(services, 'background');
  return new PostRepository(services.fileStore).loadActive();
}
