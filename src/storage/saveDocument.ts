import { BACKUP_FILE_NAME, MAIN_FILE_NAME, TEMPORARY_FILE_NAME } from './fileNames';
import type { AppDocument } from '../domain/schema/document';
import type { FileStore } from '../services/ports/files';

export async function promoteTemporaryFile(files: FileStore): Promise<void> {
  if ((await files.listFileNames()).includes(MAIN_FILE_NAME))
    await files.moveFile(MAIN_FILE_NAME, BACKUP_FILE_NAME);
  await files.moveFile(TEMPORARY_FILE_NAME, MAIN_FILE_NAME);
}

/** The file system has no atomic replace. After each step here, the old or the new document is whole in some file. */
export async function saveDocument(files: FileStore, document: AppDocument): Promise<void> {
  await files.writeText(TEMPORARY_FILE_NAME, JSON.stringify(document));
  await promoteTemporaryFile(files);
}
