import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDeviceNotifier } from './deviceNotifier';

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date', DAILY: 'daily', WEEKLY: 'weekly' },
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

const SUNDAY_EVENING = new Date(2027, 0, 10, 23, 30);

beforeEach(() => jest.clearAllMocks());

test.each([
  ['none', { type: 'date', date: SUNDAY_EVENING }],
  ['daily', { type: 'daily', hour: 23, minute: 30 }],
  ['weekly', { type: 'weekly', weekday: 1, hour: 23, minute: 30 }],
])('schedules repeat "%s" with the matching local trigger', async (repeat, expectedTrigger) => {
  await createDeviceNotifier().schedule('reminder-1', SUNDAY_EVENING, 'Training', repeat);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'reminder-1',
    content: { title: 'Training', sound: true },
    trigger: { channelId: 'reminders', ...expectedTrigger },
  });
});

test.each([
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: false }, 'denied'],
])('reads the permission %j as %s', async (response, expectedState) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await createDeviceNotifier().permission()).toBe(expectedState);
});

test('has a channel before the permission prompt on Android only', async () => {
  let channelCount;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelCount = Notifications.setNotificationChannelAsync.mock.calls.length;
    return { status: 'granted', canAskAgain: true };
  });

  await createDeviceNotifier().requestPermission();

  expect(channelCount).toBe(Platform.select({ android: 1, ios: 0 }));
});

test('shows a notification that fires while the app is open', async () => {
  createDeviceNotifier();
  const [handler] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});
