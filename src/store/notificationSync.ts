import { shallow } from 'zustand/vanilla/shallow';
import type { AppState } from './state';
import type { StoreContext } from './storeContext';
import { indexById } from '../domain/collections';
import { canSchedule, getExpectedNotifications, type LocalNotification } from '../domain/notifications';
import { createSerialQueue } from '../storage/serialQueue';

function selectSyncInputs({
  document,
  today,
  utcOffsetMinutes,
  notificationPermission,
}: AppState): unknown[] {
  const { focusSession, settings, weekPlans, completions, activities, entitlement } = document;
  return [
    focusSession,
    settings,
    weekPlans,
    completions,
    activities,
    entitlement,
    today,
    utcOffsetMinutes,
    notificationPermission,
  ];
}

/** Keeps the device's pending notifications equal to `getExpectedNotifications`. Returns a function that stops it. */
export function startNotificationSync({ services, stateStore, captureContext }: StoreContext): () => void {
  const { notifications, logger } = services;
  const enqueueTask = createSerialQueue();
  const scheduledById = new Map<string, LocalNotification>();
  let syncedPermission: AppState['notificationPermission'] = null;

  async function syncNotifications(): Promise<void> {
    const { document, notificationPermission } = stateStore.getState();
    if (!notificationPermission) return;
    // At launch the pending set is unknown, and a permission change alters how Android schedules.
    if (notificationPermission !== syncedPermission) {
      await notifications.cancelAllNotifications();
      scheduledById.clear();
      syncedPermission = notificationPermission;
    }
    if (!notificationPermission.isGranted) return;

    const expectedById = indexById(getExpectedNotifications(document, captureContext()));
    for (const [id, scheduled] of Array.from(scheduledById)) {
      if (shallow(scheduled, expectedById.get(id))) continue;
      await notifications.cancelNotification(id);
      scheduledById.delete(id);
    }
    for (const [id, expected] of expectedById) {
      if (scheduledById.has(id) || !canSchedule(expected, services.clock.getTimestamp())) continue;
      await notifications.scheduleNotification(expected);
      scheduledById.set(id, expected);
    }
  }

  function enqueueSync(): void {
    enqueueTask(syncNotifications).catch((error: unknown) => logger.logError('syncNotifications', error));
  }

  enqueueSync();
  return stateStore.subscribe((state, previousState) => {
    if (!shallow(selectSyncInputs(state), selectSyncInputs(previousState))) enqueueSync();
  });
}
