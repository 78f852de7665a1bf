import type { LocalNotification } from '../../domain/notifications';

export type NotificationPermission = {
  isGranted: boolean;
  /** Without Android's exact-alarm permission a notification can be up to an hour late. */
  isExact: boolean;
};

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<void>;
  /** Opens the Android settings page for exact alarms. */
  requestExactTiming(): Promise<void>;
  /** Replaces a pending notification with the same id. */
  scheduleNotification(notification: LocalNotification): Promise<void>;
  /** Cancels the notification, and dismisses it if it was delivered. */
  cancelNotification(notificationId: string): Promise<void>;
  cancelAllNotifications(): Promise<void>;
}
