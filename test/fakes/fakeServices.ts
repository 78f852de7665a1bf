import { createFakeBilling, type FakeBilling } from '../../dev/billing.fake';
import type { TimeZone } from '../../src/domain/dates/localTime';
import type { HapticName, SoundName } from '../../src/services/ports/feedback';
import type { PickedFile } from '../../src/services/ports/files';
import type { Services } from '../../src/services/ports/services';
import { createIdGenerator, createSeededRandom } from '../seededRandom';
import { createFakeCalendar, type FakeCalendar } from './fakeCalendar';
import { createFakeFileStore, type FakeFileStore } from './fakeFileStore';
import { createFakeNotifications, type FakeNotifications } from './fakeNotifications';

/** The settings of the fake device, and a record of what the app did with it. */
export type FakeDevice = {
  timeZone: TimeZone;
  is24HourClock: boolean;
  pickedFile: PickedFile | null;
  sharedTexts: string[];
  playedSounds: SoundName[];
  playedHaptics: HapticName[];
  loggedOperations: string[];
  wakeLockCount: number;
  openSettingsCount: number;
  setForeground: (isForeground: boolean) => void;
};

export type FakeServices = Services & {
  device: FakeDevice;
  documentFiles: FakeFileStore;
  cacheFiles: FakeFileStore;
  calendar: FakeCalendar;
  billing: FakeBilling;
  notifications: FakeNotifications;
};

export function createPickedFile(content: string | Uint8Array): PickedFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { byteCount: bytes.length, readBytes: async () => bytes, deleteCopy: async () => undefined };
}

/** The clock is `Date.now`, which tests control through Jest's fake timers. */
export function createFakeServices(platform: string): FakeServices {
  const foregroundListeners = new Set<(isForeground: boolean) => void>();
  const cacheFiles = createFakeFileStore();
  const device: FakeDevice = {
    timeZone: { getUtcOffsetMinutes: () => 0 },
    is24HourClock: true,
    pickedFile: null,
    sharedTexts: [],
    playedSounds: [],
    playedHaptics: [],
    loggedOperations: [],
    wakeLockCount: 0,
    openSettingsCount: 0,
    setForeground: (isForeground) => foregroundListeners.forEach((listener) => listener(isForeground)),
  };

  return {
    device,
    appVersion: '1.0.0',
    clock: { getTimestamp: () => Date.now(), getTimeZone: () => device.timeZone },
    locale: { is24HourClock: () => device.is24HourClock },
    appLifecycle: {
      addForegroundListener(listener) {
        foregroundListeners.add(listener);
        return () => foregroundListeners.delete(listener);
      },
    },
    getRandomInteger: createSeededRandom(1),
    generateId: createIdGenerator(),
    documentFiles: createFakeFileStore(),
    cacheFiles,
    sharing: {
      shareJsonFile: async (fileName) => void device.sharedTexts.push(await cacheFiles.readText(fileName)),
    },
    filePicker: { pickFile: async () => device.pickedFile },
    calendar: createFakeCalendar({ platform }),
    billing: createFakeBilling('free'),
    notifications: createFakeNotifications(),
    sound: { playSound: (name) => device.playedSounds.push(name) },
    haptics: { playHaptic: (name) => device.playedHaptics.push(name) },
    keepAwake: {
      acquireWakeLock() {
        device.wakeLockCount++;
        return () => device.wakeLockCount--;
      },
    },
    systemSettings: {
      openAppSettings: async () => void device.openSettingsCount++,
      isScreenReaderEnabled: async () => false,
      setAppearance: () => undefined,
    },
    logger: { logError: (operation) => device.loggedOperations.push(operation) },
  };
}
