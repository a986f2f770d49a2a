import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { Platform } from 'react-native';
import notifyKit, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from 'react-native-notify-kit';
import { z } from 'zod';
import type { PendingReminder } from '../../domain/planning/reminders';
import type { KeyValueStore } from '../KeyValueStore';
import type { ReminderPermission, ReminderService } from '../ReminderService';

// The only channel carries the app's name, which needs no translation.
const CHANNEL = {
  id: 'reminders',
  name: 'Hookline',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};
const HAS_PROMPTED_KEY = 'reminders.hasPrompted';
const LAUNCH_REMINDER_ID_KEY = 'reminders.launchReminderId';

const reminderDataSchema = z.object({ postId: z.string(), text: z.string(), firesAt: z.string() });

/**
 * iOS triggers follow the wall clock, so their time is stored without an offset. After a time
 * zone change it parses to another instant, and reconciliation replaces the reminder.
 */
function formatTriggerTime(at: Date): string {
  return Platform.OS === 'ios' ? lightFormat(at, "yyyy-MM-dd'T'HH:mm:ss.SSS") : at.toISOString();
}

/** The library parses an Android notification body as HTML. */
function formatBody(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

async function scheduleReminder(postId: string, at: Date, text: string): Promise<string> {
  await notifyKit.createChannel(CHANNEL);
  return notifyKit.createTriggerNotification(
    {
      id: `${postId}-${at.getTime()}`,
      body: formatBody(text),
      data: { postId, text, firesAt: formatTriggerTime(at) },
      android: {
        channelId: CHANNEL.id,
        smallIcon: 'ic_notification',
        pressAction: { id: 'default', launchActivity: 'default' },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: at.getTime(),
      alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
    },
  );
}

async function readPendingReminders(): Promise<PendingReminder[]> {
  const triggerNotifications = await notifyKit.getTriggerNotifications();
  return triggerNotifications.flatMap(({ notification: { id, data } }) => {
    const reminder = reminderDataSchema.safeParse(data).data;
    if (!id || !reminder) return [];
    return { id, postId: reminder.postId, text: reminder.text, at: parseISO(reminder.firesAt) };
  });
}

function createTapSubscriber(keyValueStore: KeyValueStore): ReminderService['subscribeToTaps'] {
  const reportedIds = new Set<string>();
  let tapListener: ((postId: string) => void) | null = null;
  let bufferedPostId: string | null = null;

  function reportTap({ id, data }: Notification): void {
    const postId = reminderDataSchema.safeParse(data).data?.postId;
    // A cold-start tap can arrive both as the initial notification and as a press event.
    if (!id || !postId || reportedIds.has(id)) return;
    reportedIds.add(id);
    if (tapListener) tapListener(postId);
    else bufferedPostId = postId;
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS && detail.notification) reportTap(detail.notification);
  }

  async function reportLaunchTap(): Promise<void> {
    const notification = (await notifyKit.getInitialNotification())?.notification;
    if (!notification?.id) return;
    // Android replays the launch intent when the app is reopened from Recents.
    if (notification.id === (await keyValueStore.getItem(LAUNCH_REMINDER_ID_KEY))) return;
    reportTap(notification);
    await keyValueStore.setItem(LAUNCH_REMINDER_ID_KEY, notification.id);
  }

  notifyKit.onBackgroundEvent(handleEvent);

  return listener => {
    tapListener = listener;
    if (bufferedPostId) listener(bufferedPostId);
    bufferedPostId = null;
    const unsubscribe = notifyKit.onForegroundEvent(handleEvent);
    void reportLaunchTap();
    return () => {
      tapListener = null;
      unsubscribe();
    };
  };
}

/** Call once from the entry point: Android delivers events before any component is mounted. */
export function createDeviceReminders(keyValueStore: KeyValueStore): ReminderService {
  // An Android force stop cancels the alarms but keeps the library's records of them.
  let areAlarmsRestored = Platform.OS !== 'android';

  async function getPermission(): Promise<ReminderPermission> {
    const { authorizationStatus } = await notifyKit.getNotificationSettings();
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
    if (authorizationStatus !== AuthorizationStatus.DENIED) {
      return (await notifyKit.isChannelBlocked(CHANNEL.id)) ? 'denied' : 'granted';
    }
    // Android reports DENIED before the first prompt too.
    const canPrompt = Platform.OS === 'android' && !(await keyValueStore.getItem(HAS_PROMPTED_KEY));
    return canPrompt ? 'undetermined' : 'denied';
  }

  return {
    schedule: scheduleReminder,
    cancel: id => notifyKit.cancelTriggerNotification(id),
    cancelAll: () => notifyKit.cancelAllNotifications(),
    permission: getPermission,
    async requestPermission() {
      await notifyKit.requestPermission();
      await keyValueStore.setItem(HAS_PROMPTED_KEY, 'true');
      return getPermission();
    },
    async listPending() {
      const reminders = await readPendingReminders();
      if (!areAlarmsRestored) {
        areAlarmsRestored = true;
        // The same id replaces its record. A past time rejects and leaves the record unchanged.
        await Promise.allSettled(
          reminders.map(({ postId, at, text }) => scheduleReminder(postId, at, text)),
        );
      }
      return reminders;
    },
    async canScheduleExactly() {
      const { android } = await notifyKit.getNotificationSettings();
      return android.alarm !== AndroidNotificationSetting.DISABLED;
    },
    openExactAlarmSettings: () => notifyKit.openAlarmPermissionSettings(),
    subscribeToTaps: createTapSubscriber(keyValueStore),
  };
}
