import type { TimeZone } from '../../domain/dates/localTime';
import type { Settings } from '../../domain/schema/settings';

export interface Clock {
  getTimestamp(): number;
  getTimeZone(): TimeZone;
}

export interface Locale {
  is24HourClock(): boolean;
}

export interface AppLifecycle {
  /** Returns a function that removes the listener. */
  addForegroundListener(listener: (isForeground: boolean) => void): () => void;
}

export interface KeepAwake {
  /** Keeps the screen on until the returned function is called. */
  acquireWakeLock(): () => void;
}

export interface SystemSettings {
  openAppSettings(): Promise<void>;
  isScreenReaderEnabled(): Promise<boolean>;
  /** Applies the app's appearance to what the system draws, such as the keyboard and the share sheet. */
  setAppearance(appearance: Settings['appearance']): void;
}

export interface Logger {
  logError(operation: string, error: unknown): void;
}
