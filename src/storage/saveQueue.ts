import { saveDocument } from './saveDocument';
import { createSerialQueue, type EnqueueTask } from './serialQueue';
import type { AppDocument } from '../domain/schema/document';
import type { FileStore } from '../services/ports/files';

/** Coalesces a burst of changes, and lets an animation start before serialization blocks the JS thread. */
export const SAVE_DELAY_MILLISECONDS = 200;

export type SaveQueue = {
  scheduleSave: () => void;
  /** Saves the latest document now. Resolves whether it is on disk. */
  flushChanges: () => Promise<boolean>;
  /** Runs a file task while no save is in progress. */
  enqueueTask: EnqueueTask;
};

type SaveQueueOptions = {
  files: FileStore;
  getDocument: () => AppDocument;
  onSuccess: () => void;
  onFailure: (error: unknown) => void;
};

export function createSaveQueue({ files, getDocument, onSuccess, onFailure }: SaveQueueOptions): SaveQueue {
  const enqueueTask = createSerialQueue();
  let hasUnsavedChanges = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function saveLatestDocument(): Promise<boolean> {
    if (!hasUnsavedChanges) return true;
    hasUnsavedChanges = false;
    try {
      await saveDocument(files, getDocument());
      onSuccess();
      return true;
    } catch (error) {
      hasUnsavedChanges = true;
      onFailure(error);
      return false;
    }
  }

  function flushChanges(): Promise<boolean> {
    clearTimeout(timer);
    timer = undefined;
    return enqueueTask(saveLatestDocument);
  }

  function scheduleSave(): void {
    hasUnsavedChanges = true;
    timer ??= setTimeout(flushChanges, SAVE_DELAY_MILLISECONDS);
  }

  return { scheduleSave, flushChanges, enqueueTask };
}
