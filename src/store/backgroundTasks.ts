import { MILLISECONDS_PER_MINUTE } from '../domain/dates/timeOfDay';
import { deleteExportFiles } from '../storage/deleteFiles';
import type { BillingActions } from './actions/billingActions';
import type { NotificationActions } from './actions/notificationActions';
import type { SettingsActions } from './actions/settingsActions';
import { startNotificationSync } from './notificationSync';
import type { StoreContext } from './storeContext';

/** Starts the launch checks, the minute clock, the notification sync and the save on leaving the foreground. */
export function startBackgroundTasks(
  context: StoreContext,
  actions: BillingActions & NotificationActions & SettingsActions,
): () => void {
  const { clock, appLifecycle, cacheFiles, logger } = context.services;
  let minuteTimer: ReturnType<typeof setTimeout> | undefined;

  function refreshClockEachMinute(): void {
    clearTimeout(minuteTimer);
    actions.refreshClock();
    minuteTimer = setTimeout(
      refreshClockEachMinute,
      MILLISECONDS_PER_MINUTE - (clock.getTimestamp() % MILLISECONDS_PER_MINUTE),
    );
  }

  function handleForeground(): void {
    refreshClockEachMinute();
    void actions.refreshNotificationPermission();
  }

  const stopNotificationSync = startNotificationSync(context);
  const removeForegroundListener = appLifecycle.addForegroundListener((isForeground) => {
    if (isForeground) handleForeground();
    else void context.saveQueue.flushChanges();
  });
  handleForeground();
  void actions.refreshEntitlement();
  // Not deleted after sharing: on Android the receiving app may read the file later.
  deleteExportFiles(cacheFiles).catch((error: unknown) => logger.logError('deleteExportFiles', error));

  return () => {
    clearTimeout(minuteTimer);
    removeForegroundListener();
    stopNotificationSync();
  };
}
