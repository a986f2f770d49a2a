import type { ComponentType } from 'react';
import type { BillingService } from './BillingService';
import type { DateTimePickerProps } from './DateTimePicker';
import type { FileStore } from './FileStore';
import type { KeyValueStore } from './KeyValueStore';
import type { MediaLibrary } from './MediaLibrary';
import type { PhotoClassifier } from './PhotoClassifier';
import type { ReelProcessor } from './ReelProcessor';
import type { ReminderService } from './ReminderService';
import type { SystemService } from './SystemService';
import type { Transcriber } from './Transcriber';
import type { VideoPlayerProps } from './VideoPlayer';
import type { WidgetService } from './WidgetService';
import type { WritingEngine } from './WritingEngine';

/** Everything that the app needs from outside JavaScript. The entry point supplies it. */
export interface Services {
  apiBaseUrl: string;
  billing: BillingService;
  fileStore: FileStore;
  keyValueStore: KeyValueStore;
  mediaLibrary: MediaLibrary;
  photoClassifier: PhotoClassifier;
  reelProcessor: ReelProcessor;
  reminders: ReminderService;
  system: SystemService;
  transcriber: Transcriber;
  widget: WidgetService;
  writingEngine: WritingEngine;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
}
