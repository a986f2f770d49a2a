import { Platform } from 'react-native';
import notifyKit, { AuthorizationStatus, EventType } from 'react-native-notify-kit';
import { MemoryKeyValueStore } from '../../../dev/standIns/MemoryKeyValueStore';
import { createDeviceReminders } from './deviceReminders';

jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));

const notification = { id: 'a-1', data: { postId: 'a', text: 'Rye', firesAt: '2027-02-09T18:00' } };

async function subscribeAfterLaunch(keyValueStore) {
  const listener = jest.fn();
  notifyKit.getInitialNotification.mockResolvedValue({ notification });
  createDeviceReminders(keyValueStore).subscribeToTaps(listener);
  await jest.runAllTimersAsync();
  return listener;
}

test.each(['ios', 'android'])('lists a reminder as it was scheduled on %s', async platform => {
  jest.replaceProperty(Platform, 'OS', platform);
  const reminders = createDeviceReminders(new MemoryKeyValueStore());
  const reminder = { postId: 'a', at: new Date('2027-02-09T18:00Z'), text: 'Tea & <b>cake' };
  await reminders.schedule(reminder.postId, reminder.at, reminder.text);
  const [scheduledNotification, trigger] = notifyKit.createTriggerNotification.mock.lastCall;
  notifyKit.getTriggerNotifications.mockResolvedValue([
    { notification: scheduledNotification, trigger },
  ]);
  expect(await reminders.listPending()).toMatchObject([reminder]);
});

test('escapes HTML in an Android notification', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await createDeviceReminders(new MemoryKeyValueStore()).schedule('a', new Date(), 'Tea & <b>cake');
  expect(notifyKit.createTriggerNotification.mock.lastCall[0].body).toBe('Tea &amp; &lt;b>cake');
});

test('reports Android permission as undetermined until the first prompt', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  notifyKit.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus.DENIED,
  });
  const reminders = createDeviceReminders(new MemoryKeyValueStore());
  expect(await reminders.permission()).toBe('undetermined');
  expect(await reminders.requestPermission()).toBe('denied');
});

test('reports a cold-start tap once when it also arrives as a press event', async () => {
  const listener = await subscribeAfterLaunch(new MemoryKeyValueStore());
  await notifyKit.onForegroundEvent.mock.lastCall[0]({
    type: EventType.PRESS,
    detail: { notification },
  });
  expect(listener.mock.calls).toEqual([['a']]);
});

test('ignores a launch tap that Android replays from Recents', async () => {
  const keyValueStore = new MemoryKeyValueStore();
  await subscribeAfterLaunch(keyValueStore);
  expect(await subscribeAfterLaunch(keyValueStore)).not.toHaveBeenCalled();
});

test('sets Android alarms again once per launch', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  notifyKit.getTriggerNotifications.mockResolvedValue([{ notification }]);
  notifyKit.createTriggerNotification.mockClear();
  const reminders = createDeviceReminders(new MemoryKeyValueStore());
  await reminders.listPending();
  await reminders.listPending();
  expect(notifyKit.createTriggerNotification).toHaveBeenCalledTimes(1);
});
