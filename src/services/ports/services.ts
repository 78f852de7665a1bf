import type { Billing } from './billing';
import type { CalendarPort } from './calendar';
import type { Haptics, Sound } from './feedback';
import type { FilePicker, FileStore, Sharing } from './files';
import type { Notifications } from './notifications';
import type { AppLifecycle, Clock, KeepAwake, Locale, Logger, SystemSettings } from './system';
import type { GetRandomInteger } from '../../domain/random';

/** Everything that the app needs from the device. An entry point supplies it. */
export type Services = {
  appVersion: string;
  clock: Clock;
  locale: Locale;
  appLifecycle: AppLifecycle;
  getRandomInteger: GetRandomInteger;
  generateId: () => string;
  documentFiles: FileStore;
  cacheFiles: FileStore;
  sharing: Sharing;
  filePicker: FilePicker;
  calendar: CalendarPort;
  billing: Billing;
  notifications: Notifications;
  sound: Sound;
  haptics: Haptics;
  keepAwake: KeepAwake;
  systemSettings: SystemSettings;
  logger: Logger;
};
