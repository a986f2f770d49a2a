import { act } from '@testing-library/react-native';
import type { SampleUser } from '../dev/sampleData';
import { createFakeServices, type FakeServices } from '../dev/standIns/createFakeServices';
import { PostRepository } from '../src/storage/PostRepository';
import { changeAppState, launchAsUser, tapControl } from './launchApp';

/** Starts each test of the file on Tuesday 2027-02-09 at 10:00 local time. */
export function installFakeClock() {
  beforeEach(() => jest.useFakeTimers({ now: new Date('2027-02-09T10:00') }));
  afterAll(() => jest.useRealTimers());
}

export async function advanceMinutes(minuteCount: number) {
  for (let index = 0; index < minuteCount; index++)
    await act(async () => jest.advanceTimersByTime(60_000));
}

export async function launchPlan(user: SampleUser = {}, services = createFakeServices()) {
  await launchAsUser(user, services);
  await tapControl('Plan', 'tab');
  return services;
}

/** Moves the app to the background, and reads what the next launch would. */
export async function loadStoredPosts(services: FakeServices) {
  await changeAppState(services, 'background');
  return new PostRepository(services.fileStore).loadActive();
}
