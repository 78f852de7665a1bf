import { DOCUMENT_FILE_PREFIX, EXPORT_FILE_PREFIX, MAIN_FILE_NAME } from './fileNames';
import type { FileStore } from '../services/ports/files';

export async function deleteExportFiles(cacheFiles: FileStore): Promise<void> {
  for (const fileName of await cacheFiles.listFileNames()) {
    if (fileName.startsWith(EXPORT_FILE_PREFIX)) await cacheFiles.deleteFile(fileName);
  }
}

/** The main file goes last, so that an interruption cannot bring an older copy back. */
export async function deleteDocumentFiles(documentFiles: FileStore): Promise<void> {
  const fileNames = await documentFiles.listFileNames();
  for (const fileName of fileNames) {
    if (fileName.startsWith(DOCUMENT_FILE_PREFIX) && fileName !== MAIN_FILE_NAME)
      await documentFiles.deleteFile(fileName);
  }
  if (fileNames.includes(MAIN_FILE_NAME)) await documentFiles.deleteFile(MAIN_FILE_NAME);
}
