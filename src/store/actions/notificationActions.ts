import { shallow } from 'zustand/vanilla/shallow';
import { updateSettings } from '../../domain/settings';
import type { StoreContext } from '../storeContext';

/** None of these rejects: notifications are optional, so a failure is logged. */
export type NotificationActions = {
  refreshNotificationPermission: () => Promise<void>;
  requestNotificationPermission: () => Promise<void>;
  requestExactTiming: () => Promise<void>;
};

export function createNotificationActions({
  services,
  stateStore,
  applyChange,
}: StoreContext): NotificationActions {
  const { notifications, logger } = services;

  async function updatePermission(requestPermission?: () => Promise<void>): Promise<void> {
    try {
      await requestPermission?.();
      const notificationPermission = await notifications.getPermission();
      if (!shallow(notificationPermission, stateStore.getState().notificationPermission))
        stateStore.setState({ notificationPermission });
    } catch (error) {
      logger.logError('updateNotificationPermission', error);
    }
  }

  return {
    refreshNotificationPermission: () => updatePermission(),
    requestNotificationPermission() {
      applyChange((document) => updateSettings(document, { notificationPermissionRequested: true }));
      return updatePermission(() => notifications.requestPermission());
    },
    requestExactTiming: () => updatePermission(() => notifications.requestExactTiming()),
  };
}
