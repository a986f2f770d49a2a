import type { PendingReminder } from '../src/domain/planning/reminders';
import type { ReminderPermission, ReminderService } from '../src/services/ReminderService';

/** Records calls, and delivers reminders on demand. */
export class FakeReminders implements ReminderService {
  permissionStatus: ReminderPermission = 'granted';
  /** The user's answer to the system prompt, which appears only while `undetermined`. */
  promptResult: ReminderPermission = 'granted';
  areExactAlarmsAllowed = true;
  pendingReminders: PendingReminder[] = [];
  deliveredReminders: PendingReminder[] = [];
  readonly calls: ('schedule' | 'cancel' | 'cancelAll' | 'openExactAlarmSettings')[] = [];

  private nextId = 1;
  private tapListener: ((postId: string) => void) | null = null;
  private launchPostId: string | null = null;

  constructor(private readonly getNow: () => Date = () => new Date()) {}

  async schedule(postId: string, at: Date, text: string): Promise<string> {
    this.calls.push('schedule');
    if (at <= this.getNow()) throw new RangeError(`at must be in the future: ${at.toISOString()}`);
    const id = `reminder-${this.nextId++}`;
    this.pendingReminders.push({ id, postId, at, text });
    return id;
  }

  async cancel(id: string): Promise<void> {
    this.calls.push('cancel');
    this.pendingReminders = this.pendingReminders.filter(reminder => reminder.id !== id);
  }

  async cancelAll(): Promise<void> {
    this.calls.push('cancelAll');
    this.pendingReminders = [];
    this.deliveredReminders = [];
  }

  async permission(): Promise<ReminderPermission> {
    return this.permissionStatus;
  }

  async requestPermission(): Promise<ReminderPermission> {
    if (this.permissionStatus === 'undetermined') this.permissionStatus = this.promptResult;
    return this.permissionStatus;
  }

  async listPending(): Promise<PendingReminder[]> {
    return [...this.pendingReminders];
  }

  async canScheduleExactly(): Promise<boolean> {
    return this.areExactAlarmsAllowed;
  }

  async openExactAlarmSettings(): Promise<void> {
    this.calls.push('openExactAlarmSettings');
  }

  subscribeToTaps(listener: (postId: string) => void): () => void {
    this.tapListener = listener;
    if (this.launchPostId) listener(this.launchPostId);
    this.launchPostId = null;
    return () => {
      this.tapListener = null;
    };
  }

  /** Delivers and returns the reminders whose time has come. */
  fireDueReminders(): PendingReminder[] {
    const now = this.getNow();
    const dueReminders = this.pendingReminders.filter(reminder => reminder.at <= now);
    this.pendingReminders = this.pendingReminders.filter(reminder => reminder.at > now);
    this.deliveredReminders.push(...dueReminders);
    return dueReminders;
  }

  /** Without a subscriber this is a cold start: the next subscriber receives the tap. */
  tapReminder(postId: string): void {
    if (this.tapListener) this.tapListener(postId);
    else this.launchPostId = postId;
  }
}
