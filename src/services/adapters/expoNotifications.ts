import {
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  dismissAllNotificationsAsync,
  dismissNotificationAsync,
  getExactAlarmPermissionsAsync,
  getPermissionsAsync,
  requestExactAlarmPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { type LocalNotification, TIMER_NOTIFICATION_ID } from '../../domain/notifications';
import type { Notifications } from '../ports/notifications';

const CHANNEL_NAMES: Record<LocalNotification['channel'], string> = {
  timer: 'Focus timer',
  reminders: 'Reminders',
};

/** Android needs a channel before the permission prompt and before a notification can use it. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const [channelId, name] of Object.entries(CHANNEL_NAMES)) {
    await setNotificationChannelAsync(channelId, {
      name,
      importance: AndroidImportance.HIGH,
    });
  }
}

export function createExpoNotifications(): Notifications {
  setNotificationHandler({
    async handleNotification({ request }) {
      // In the foreground the app announces the timer's end itself.
      const isShown = request.identifier !== TIMER_NOTIFICATION_ID;
      return {
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        shouldPlaySound: isShown,
        shouldSetBadge: false,
      };
    },
  });

  return {
    async getPermission() {
      await createChannels();
      const permission = await getPermissionsAsync();
      const exactAlarmPermission = await getExactAlarmPermissionsAsync();
      return { isGranted: permission.granted, isExact: exactAlarmPermission.granted };
    },
    async requestPermission() {
      await createChannels();
      await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },
    async requestExactTiming() {
      await requestExactAlarmPermissionsAsync();
    },
    async scheduleNotification({ id, channel, timestamp, title, body }) {
      await scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: {
          type: SchedulableTriggerInputTypes.DATE,
          date: new Date(timestamp),
          channelId: channel,
        },
      });
    },
    async cancelNotification(notificationId) {
      await cancelScheduledNotificationAsync(notificationId);
      await dismissNotificationAsync(notificationId);
    },
    async cancelAllNotifications() {
      await cancelAllScheduledNotificationsAsync();
      await dismissAllNotificationsAsync();
    },
  };
}
