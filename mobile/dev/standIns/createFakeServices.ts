import type { Services } from '../../src/services/Services';
import { FakeReelProcessor } from '../../test/FakeReelProcessor';
import { FakeTranscriber } from '../../test/FakeTranscriber';
import { FakeWritingEngine } from '../../test/FakeWritingEngine';
import { FakeBilling } from '../FakeBilling';
import { FakeReminders } from '../FakeReminders';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeMediaLibrary } from './FakeMediaLibrary';
import { FakePhotoClassifier } from './FakePhotoClassifier';
import { FakeSystem } from './FakeSystem';
import { FakeVideoPlayer } from './FakeVideoPlayer';
import { FakeWidget } from './FakeWidget';
import { MemoryFileStore } from './MemoryFileStore';
import { MemoryKeyValueStore } from './MemoryKeyValueStore';

/** No HTTP client supports this scheme, so each request fails without opening a socket. */
const OFFLINE_API_URL = 'offline://api';

export type FakeServices = ReturnType<typeof createFakeServices>;

/** An offline phone with a fresh installation. */
export function createFakeServices() {
  const fileStore = new MemoryFileStore();
  return {
    apiBaseUrl: OFFLINE_API_URL,
    billing: new FakeBilling(),
    fileStore,
    keyValueStore: new MemoryKeyValueStore(),
    mediaLibrary: new FakeMediaLibrary(fileStore),
    photoClassifier: new FakePhotoClassifier(),
    reelProcessor: new FakeReelProcessor(fileStore),
    reminders: new FakeReminders(),
    system: new FakeSystem(fileStore),
    transcriber: new FakeTranscriber(),
    widget: new FakeWidget(),
    writingEngine: new FakeWritingEngine(),
    DateTimePicker: FakeDateTimePicker,
    VideoPlayer: FakeVideoPlayer as Services['VideoPlayer'],
  } satisfies Services;
}
