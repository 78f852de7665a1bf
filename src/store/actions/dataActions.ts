import { applyDateRollover } from '../../domain/rollover';
import { type AppDocument, createEmptyDocument } from '../../domain/schema/document';
import { updateSettings } from '../../domain/settings';
import { deleteDocumentFiles, deleteExportFiles } from '../../storage/deleteFiles';
import { writeExportFile } from '../../storage/exportDocument';
import { PREVIOUS_FILE_NAME, STAGED_PREVIOUS_FILE_NAME } from '../../storage/fileNames';
import { type ImportResult, readImportFile } from '../../storage/importDocument';
import { readPreviousDocument } from '../../storage/loadDocument';
import type { StoreContext } from '../storeContext';

export type { ImportFailure } from '../../storage/importDocument';
export { MAX_IMPORT_MEGABYTES } from '../../storage/importDocument';

export type JsonExportResult = 'shared' | 'write-failed' | 'share-failed';

/** None of these rejects. A failure is logged and reported in the result. */
export type DataActions = {
  /** Saves the document now, changed or not. Resolves whether it is on disk. */
  saveDocument: () => Promise<boolean>;
  exportJson: () => Promise<JsonExportResult>;
  /** Resolves `null` when the user cancels. */
  pickImportFile: () => Promise<ImportResult | null>;
  /** Keeps the current data as the previous document. Resolves `false`, with nothing changed, on failure. */
  replaceDocument: (document: AppDocument) => Promise<boolean>;
  hasPreviousDocument: () => Promise<boolean>;
  readPreviousDocument: () => Promise<AppDocument | undefined>;
  removeCalendar: () => Promise<boolean>;
  deleteAllData: () => Promise<boolean>;
};

export function createDataActions({
  services,
  saveQueue,
  getDocument,
  captureContext,
  applyChange,
}: StoreContext): DataActions {
  const { documentFiles, cacheFiles, calendar, logger } = services;

  let pendingReplacement: Promise<boolean> | undefined;

  async function runWithFallback<T>(operation: string, fallback: T, task: () => Promise<T>): Promise<T> {
    try {
      return await task();
    } catch (error) {
      logger.logError(operation, error);
      return fallback;
    }
  }

  /** The entitlement and the permission prompt belong to the device, not to the data. */
  function setDocument(replacement: AppDocument, onboarded: boolean): void {
    applyChange(({ entitlement, settings: { notificationPermissionRequested } }, context) =>
      applyDateRollover(
        updateSettings({ ...replacement, entitlement }, { onboarded, notificationPermissionRequested }),
        context,
      ),
    );
  }

  async function exportJson(): Promise<JsonExportResult> {
    const fileName = await writeExportFile(cacheFiles, getDocument(), captureContext());
    return runWithFallback<JsonExportResult>('shareJsonFile', 'share-failed', async () => {
      await services.sharing.shareJsonFile(fileName);
      return 'shared';
    });
  }

  async function pickImportFile(): Promise<ImportResult | null> {
    const file = await services.filePicker.pickFile();
    if (!file) return null;
    try {
      return await readImportFile(file);
    } finally {
      await runWithFallback('deleteCopy', undefined, () => file.deleteCopy());
    }
  }

  async function replaceDocument(replacement: AppDocument): Promise<boolean> {
    const currentDocument = getDocument();
    // Staged, because `replacement` may have come from the previous file, which must survive until it is saved.
    await documentFiles.writeText(STAGED_PREVIOUS_FILE_NAME, JSON.stringify(currentDocument));
    setDocument(replacement, true);
    try {
      if (!(await saveQueue.flushChanges())) throw new Error('The replacement document was not saved');
      await documentFiles.moveFile(STAGED_PREVIOUS_FILE_NAME, PREVIOUS_FILE_NAME);
      return true;
    } catch (error) {
      applyChange(() => currentDocument);
      throw error;
    }
  }

  async function removeCalendar(): Promise<boolean> {
    if (!(await calendar.requestPermission())) return false;
    for (const calendarId of await calendar.listOwnCalendarIds()) await calendar.deleteCalendar(calendarId);
    return true;
  }

  async function deleteAllData(): Promise<boolean> {
    await deleteExportFiles(cacheFiles);
    await saveQueue.enqueueTask(async () => {
      await deleteDocumentFiles(documentFiles);
      setDocument(createEmptyDocument(), false);
    });
    await saveQueue.flushChanges();
    return true;
  }

  return {
    saveDocument() {
      saveQueue.scheduleSave();
      return saveQueue.flushChanges();
    },
    exportJson: () => runWithFallback('exportJson', 'write-failed', exportJson),
    pickImportFile: () => runWithFallback('pickImportFile', { kind: 'unreadable' }, pickImportFile),
    async replaceDocument(document) {
      // A second call joins the first: it would otherwise store the replacement as the previous document.
      pendingReplacement ??= runWithFallback('replaceDocument', false, () => replaceDocument(document));
      const isReplaced = await pendingReplacement;
      pendingReplacement = undefined;
      return isReplaced;
    },
    hasPreviousDocument: () =>
      runWithFallback('hasPreviousDocument', false, async () =>
        (await documentFiles.listFileNames()).includes(PREVIOUS_FILE_NAME),
      ),
    readPreviousDocument: () =>
      runWithFallback('readPreviousDocument', undefined, () => readPreviousDocument(documentFiles)),
    removeCalendar: () => runWithFallback('removeCalendar', false, removeCalendar),
    deleteAllData: () => runWithFallback('deleteAllData', false, deleteAllData),
  };
}
