import { Platform } from 'react-native';
import appConfig from '../../app.json';
import { createExpoCalendar } from './adapters/expoCalendar';
import { generateId, getRandomInteger } from './adapters/expoCrypto';
import { createExpoFileStore, expoFilePicker, expoSharing } from './adapters/expoFiles';
import { createExpoHaptics } from './adapters/expoHaptics';
import { createExpoNotifications } from './adapters/expoNotifications';
import { createExpoSound } from './adapters/expoSound';
import {
  appLifecycle,
  clock,
  consoleLogger,
  createKeepAwake,
  locale,
  systemSettings,
} from './adapters/system';
import { unavailableBilling } from './adapters/unavailableBilling';
import type { Services } from './ports/services';

export function createDeviceServices(): Services {
  return {
    appVersion: appConfig.expo.version,
    clock,
    locale,
    appLifecycle,
    getRandomInteger,
    generateId,
    documentFiles: createExpoFileStore('document'),
    cacheFiles: createExpoFileStore('cache'),
    sharing: expoSharing,
    filePicker: expoFilePicker,
    // Loaded on first use: the module throws on import where its native part is absent.
    calendar: createExpoCalendar(() => import('expo-calendar/legacy'), Platform.OS),
    billing: unavailableBilling,
    notifications: createExpoNotifications(),
    sound: createExpoSound(consoleLogger),
    haptics: createExpoHaptics(consoleLogger),
    keepAwake: createKeepAwake(consoleLogger),
    systemSettings,
    logger: consoleLogger,
  };
}
