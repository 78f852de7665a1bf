import type { LocalNotification } from '../../src/domain/notifications';
import type { NotificationPermission, Notifications } from '../../src/services/ports/notifications';

export type FakeNotifications = Notifications & {
  pendingById: Map<string, LocalNotification>;
  permission: NotificationPermission;
  /** The user's answer to the permission prompt. */
  isPromptAccepted: boolean;
  promptCount: number;
};

export function createFakeNotifications(): FakeNotifications {
  const notifications: FakeNotifications = {
    pendingById: new Map(),
    permission: { isGranted: false, isExact: true },
    isPromptAccepted: true,
    promptCount: 0,
    getPermission: async () => ({ ...notifications.permission }),
    async requestPermission() {
      notifications.promptCount++;
      notifications.permission.isGranted = notifications.isPromptAccepted;
    },
    async requestExactTiming() {
      notifications.permission.isExact = true;
    },
    scheduleNotification: async (notification) =>
      void notifications.pendingById.set(notification.id, notification),
    cancelNotification: async (notificationId) => void notifications.pendingById.delete(notificationId),
    cancelAllNotifications: async () => notifications.pendingById.clear(),
  };
  return notifications;
}
