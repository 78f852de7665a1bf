import {
  BACKUP_FILE_NAME,
  CORRUPT_FILE_PREFIX,
  MAIN_FILE_NAME,
  PREVIOUS_FILE_NAME,
  TEMPORARY_FILE_NAME,
} from './fileNames';
import { parseDocument, type ParseResult } from './parseDocument';
import { promoteTemporaryFile } from './saveDocument';
import { type AppDocument, createEmptyDocument } from '../domain/schema/document';
import type { FileStore } from '../services/ports/files';

export type LoadResult =
  | { kind: 'loaded'; document: AppDocument }
  | { kind: 'newer-version' }
  /** The corrupt file was moved aside. `previousDocument` is the last good copy. */
  | { kind: 'corrupt'; previousDocument: AppDocument | undefined };

/** Resolves `undefined` when the file does not exist. */
async function readDocumentFile(files: FileStore, fileName: string): Promise<ParseResult | undefined> {
  return (await files.listFileNames()).includes(fileName)
    ? parseDocument(await files.readText(fileName))
    : undefined;
}

export async function readPreviousDocument(files: FileStore): Promise<AppDocument | undefined> {
  const result = await readDocumentFile(files, PREVIOUS_FILE_NAME);
  return result?.kind === 'parsed' ? result.document : undefined;
}

/**
 * Loads the first valid file of temporary, main and backup. Rejects on an I/O error; the caller must not save then,
 * nor after `newer-version`. Each step can be interrupted and repeated.
 */
export async function loadDocument(files: FileStore, timestamp: number): Promise<LoadResult> {
  const moveCorruptFile = (fileName: string) =>
    files.moveFile(fileName, `${CORRUPT_FILE_PREFIX}${timestamp}-${fileName}`);
  const temporary = await readDocumentFile(files, TEMPORARY_FILE_NAME);
  const main = await readDocumentFile(files, MAIN_FILE_NAME);
  if (temporary?.kind === 'newer-version' || main?.kind === 'newer-version') return { kind: 'newer-version' };

  if (temporary?.kind === 'parsed') {
    if (main && main.kind !== 'parsed') await moveCorruptFile(MAIN_FILE_NAME);
    await promoteTemporaryFile(files);
    return { kind: 'loaded', document: temporary.document };
  }
  if (main?.kind === 'parsed') return { kind: 'loaded', document: main.document };

  const backup = await readDocumentFile(files, BACKUP_FILE_NAME);
  if (backup?.kind === 'newer-version') return { kind: 'newer-version' };
  // A missing main file with a valid backup is an interrupted save.
  if (!main && backup?.kind === 'parsed') return { kind: 'loaded', document: backup.document };

  if (backup?.kind === 'parsed') await files.moveFile(BACKUP_FILE_NAME, PREVIOUS_FILE_NAME);
  else if (backup) await moveCorruptFile(BACKUP_FILE_NAME);
  if (main) await moveCorruptFile(MAIN_FILE_NAME);

  // Until the user has chosen how to continue there is no main file, so each launch reports the corruption.
  const hasCorruptFile = (await files.listFileNames()).some((fileName) =>
    fileName.startsWith(CORRUPT_FILE_PREFIX),
  );
  if (hasCorruptFile) return { kind: 'corrupt', previousDocument: await readPreviousDocument(files) };
  return { kind: 'loaded', document: createEmptyDocument() };
}
