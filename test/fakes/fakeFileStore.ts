import type { FileStore } from '../../src/services/ports/files';

export type FakeFileStore = FileStore & {
  files: Map<string, string>;
  writeCount: number;
  isReadFailing: boolean;
  /** A write stores half of its text and rejects. */
  isDiskFull: boolean;
  /** How many more mutating steps succeed. From then on each one rejects, as if the app had been killed. */
  remainingStepCount: number;
  /** Only the first step past `remainingStepCount` rejects. */
  isFailureTransient: boolean;
};

/** Like the real file system, it writes in place and replaces by deleting first, so either can stop halfway. */
export function createFakeFileStore(initialFiles: Iterable<[string, string]> = []): FakeFileStore {
  const files = new Map(initialFiles);

  function runStep(mutate: () => void): void {
    if (store.remainingStepCount <= 0) {
      if (store.isFailureTransient) store.remainingStepCount = Infinity;
      throw new Error('The file operation was interrupted');
    }
    store.remainingStepCount--;
    mutate();
  }

  function getText(fileName: string): string {
    const text = files.get(fileName);
    if (text === undefined) throw new Error(`${fileName} does not exist`);
    return text;
  }

  const store: FakeFileStore = {
    files,
    writeCount: 0,
    isReadFailing: false,
    isDiskFull: false,
    remainingStepCount: Infinity,
    isFailureTransient: false,
    listFileNames: async () => Array.from(files.keys()),
    async readText(fileName) {
      if (store.isReadFailing) throw new Error(`${fileName} could not be read`);
      return getText(fileName);
    },
    async writeText(fileName, text) {
      store.writeCount++;
      runStep(() => files.set(fileName, text.slice(0, text.length / 2)));
      if (store.isDiskFull) throw new Error('No space is left on the device');
      runStep(() => files.set(fileName, text));
    },
    async moveFile(sourceName, destinationName) {
      const text = getText(sourceName);
      runStep(() => files.delete(destinationName));
      runStep(() => {
        files.set(destinationName, text);
        files.delete(sourceName);
      });
    },
    async deleteFile(fileName) {
      getText(fileName);
      runStep(() => files.delete(fileName));
    },
  };
  return store;
}
