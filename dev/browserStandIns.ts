import { type DevOptions, devOptionsSchema } from './devOptions';
import type { FilePicker, FileStore } from '../src/services/ports/files';
import type { Services } from '../src/services/ports/services';
import { createFakeFileStore } from '../test/fakes/fakeFileStore';
import { createFakeNotifications } from '../test/fakes/fakeNotifications';

export function readQueryOptions(): DevOptions {
  return devOptionsSchema.parse(Object.fromEntries(new URLSearchParams(window.location.search)));
}

/** Keeps each file in `localStorage` under its file name. */
const localStorageFiles: FileStore = {
  listFileNames: async () => Object.keys(localStorage),
  async readText(fileName) {
    const text = localStorage.getItem(fileName);
    if (text === null) throw new Error(`${fileName} does not exist`);
    return text;
  },
  writeText: async (fileName, text) => localStorage.setItem(fileName, text),
  async moveFile(sourceName, destinationName) {
    const text = await localStorageFiles.readText(sourceName);
    // The source goes first, so that a large document fits the quota.
    localStorage.removeItem(sourceName);
    localStorage.setItem(destinationName, text);
  },
  deleteFile: async (fileName) => localStorage.removeItem(fileName),
};

const inputFilePicker: FilePicker = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(
          file
            ? {
                byteCount: file.size,
                readBytes: async () => new Uint8Array(await file.arrayBuffer()),
                deleteCopy: async () => undefined,
              }
            : null,
        );
      };
      input.click();
    }),
};

function downloadText(fileName: string, text: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  link.download = fileName;
  link.click();
}

/** Replaces the services whose Expo modules do not work in a browser. */
export function addBrowserStandIns(services: Services, options: DevOptions): Services {
  const cacheFiles = createFakeFileStore();
  const notifications = createFakeNotifications();
  notifications.isPromptAccepted = options.notifications !== 'denied';
  notifications.permission = {
    isGranted: notifications.isPromptAccepted,
    isExact: options.notifications !== 'inexact',
  };

  return {
    ...services,
    documentFiles: localStorageFiles,
    cacheFiles,
    sharing: {
      shareJsonFile: async (fileName) => downloadText(fileName, await cacheFiles.readText(fileName)),
    },
    filePicker: inputFilePicker,
    notifications,
    haptics: { playHaptic: () => undefined },
    keepAwake: { acquireWakeLock: () => () => undefined },
    systemSettings: {
      openAppSettings: async () => window.alert('On a phone, this opens the system settings for Whirligig.'),
      isScreenReaderEnabled: async () => false,
      setAppearance: () => undefined,
    },
  };
}
