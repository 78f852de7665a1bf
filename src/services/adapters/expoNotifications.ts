import * as ExpoNotifications from 'expo-notifications';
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
    await ExpoNotifications.setNotificationChannelAsync(channelId, {
      name,
      importance: ExpoNotifications.AndroidImportance.HIGH,
    });
  }
}

export function createExpoNotifications(): Notifications {
  ExpoNotifications.setNotificationHandler({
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
      const permission = await ExpoNotifications.getPermissionsAsync();
      const exactAlarmPermission = await ExpoNotifications.getExactAlarmPermissionsAsync();
      return { isGranted: permission.granted, isExact: exactAlarmPermission.granted };
    },
    async requestPermission() {
      await createChannels();
      await ExpoNotifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },
    async requestExactTiming() {
      await ExpoNotifications.requestExactAlarmPermissionsAsync();
    },
    async scheduleNotification({ id, channel, timestamp, title, body }) {
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: {
          type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
          date: new Date(timestamp),
          channelId: channel,
        },
      });
    },
    async cancelNotification(notificationId) {
      await ExpoNotifications.cancelScheduledNotificationAsync(notificationId);
      await ExpoNotifications.dismissNotificationAsync(notificationId);
    },
    async cancelAllNotifications() {
      await ExpoNotifications.cancelAllScheduledNotificationsAsync();
      await ExpoNotifications.dismissAllNotificationsAsync();
    },
  };
}
