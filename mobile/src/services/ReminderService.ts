import type { PendingReminder } from '../domain/planning/reminders';

export type ReminderPermission = 'granted' | 'denied' | 'undetermined';

/** Local notifications. */
export interface ReminderService {
  /** Returns the reminder id. Rejects when `at` is not in the future. */
  schedule(postId: string, at: Date, text: string): Promise<string>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  permission(): Promise<ReminderPermission>;
  requestPermission(): Promise<ReminderPermission>;
  listPending(): Promise<PendingReminder[]>;
  /** False when Android may deliver reminders late because exact alarms are not allowed. */
  canScheduleExactly(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;
  /** Reports each tap once, including the tap that launched the app. */
  subscribeToTaps(listener: (postId: string) => void): () => void;
}
