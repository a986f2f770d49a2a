import { createWritingEngine } from '../createWritingEngine';
import type { Services } from '../Services';
import { createDeviceBilling } from './deviceBilling';
import { DeviceDateTimePicker } from './DeviceDateTimePicker';
import { createDeviceFileStore } from './deviceFileStore';
import { createDeviceKeyValueStore } from './deviceKeyValueStore';
import { createDeviceMediaLibrary } from './deviceMediaLibrary';
import { createDevicePhotoClassifier } from './devicePhotoClassifier';
import { createDeviceReelProcessor } from './deviceReelProcessor';
import { createDeviceReminders } from './deviceReminders';
import { createDeviceSystem } from './deviceSystem';
import { createDeviceTranscriber } from './deviceTranscriber';
import { DeviceVideoPlayer } from './DeviceVideoPlayer';
import { createDeviceWidget } from './deviceWidget';
import { createSystemWritingEngine } from './systemWritingEngine';

export function createDeviceServices(apiBaseUrl: string): Services {
  const fileStore = createDeviceFileStore();
  const keyValueStore = createDeviceKeyValueStore();
  return {
    apiBaseUrl,
    billing: createDeviceBilling(),
    fileStore,
    keyValueStore,
    mediaLibrary: createDeviceMediaLibrary(fileStore),
    photoClassifier: createDevicePhotoClassifier(fileStore),
    reelProcessor: createDeviceReelProcessor(fileStore),
    reminders: createDeviceReminders(keyValueStore),
    system: createDeviceSystem(fileStore),
    transcriber: createDeviceTranscriber(fileStore),
    widget: createDeviceWidget(),
    writingEngine: createWritingEngine(createSystemWritingEngine()),
    DateTimePicker: DeviceDateTimePicker,
    VideoPlayer: DeviceVideoPlayer,
  };
}
