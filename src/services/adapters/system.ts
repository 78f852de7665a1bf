import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars } from 'expo-localization';
import { AccessibilityInfo, Appearance, AppState, Linking } from 'react-native';
import { createIntlTimeZone } from './intlTimeZone';
import type { AppLifecycle, Clock, KeepAwake, Locale, Logger, SystemSettings } from '../ports/system';

const WAKE_LOCK_TAG = 'focus-timer';

export const clock: Clock = {
  getTimestamp: () => Date.now(),
  getTimeZone: () => createIntlTimeZone(),
};

export const locale: Locale = {
  is24HourClock: () => getCalendars()[0].uses24hourClock ?? false,
};

export const appLifecycle: AppLifecycle = {
  addForegroundListener(listener) {
    const subscription = AppState.addEventListener('change', (status) => listener(status === 'active'));
    return () => subscription.remove();
  },
};

export const systemSettings: SystemSettings = {
  openAppSettings: () => Linking.openSettings(),
  isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
  setAppearance: (appearance) => Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance),
};

export const consoleLogger: Logger = {
  logError: (operation, error) => console.warn(`${operation} failed:`, error),
};

export function createKeepAwake(logger: Logger): KeepAwake {
  return {
    acquireWakeLock() {
      activateKeepAwakeAsync(WAKE_LOCK_TAG).catch((error: unknown) =>
        logger.logError('activateKeepAwake', error),
      );
      return () => {
        deactivateKeepAwake(WAKE_LOCK_TAG).catch((error: unknown) =>
          logger.logError('deactivateKeepAwake', error),
        );
      };
    },
  };
}
