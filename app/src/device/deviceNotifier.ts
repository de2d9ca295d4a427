import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationRepeat, Notifier } from '../services/types';
import { toPermissionState } from './permissionState';

const CHANNEL_ID = 'reminders';

/** Android 13 shows the permission prompt only after a channel exists. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function createTrigger(
  fireAt: Date,
  repeat: NotificationRepeat,
): Notifications.SchedulableNotificationTriggerInput {
  const { DATE, DAILY, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
  const localTime = { hour: fireAt.getHours(), minute: fireAt.getMinutes() };

  switch (repeat) {
    case 'none':
      return { type: DATE, channelId: CHANNEL_ID, date: fireAt };
    case 'daily':
      return { type: DAILY, channelId: CHANNEL_ID, ...localTime };
    case 'weekly':
      // expo-notifications numbers Sunday as 1.
      return { type: WEEKLY, channelId: CHANNEL_ID, weekday: fireAt.getDay() + 1, ...localTime };
  }
}

export function createDeviceNotifier(): Notifier {
  // Without a handler, a notification that fires while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async schedule(id, fireAt, title, repeat) {
      await createAndroidChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, sound: true },
        trigger: createTrigger(fireAt, repeat),
      });
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    permission: async () => toPermissionState(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      await createAndroidChannel();
      return toPermissionState(await Notifications.requestPermissionsAsync());
    },
  };
}
