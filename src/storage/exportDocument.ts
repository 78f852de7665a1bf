import { EXPORT_FILE_PREFIX } from './fileNames';
import type { Moment } from '../domain/context';
import { toIsoString, toLocalDateTime } from '../domain/dates/localTime';
import type { AppDocument } from '../domain/schema/document';
import type { FileStore } from '../services/ports/files';

/** Resolves the name of the file that it wrote. */
export async function writeExportFile(
  cacheFiles: FileStore,
  document: AppDocument,
  { timestamp, timeZone }: Moment,
): Promise<string> {
  const fileName = `${EXPORT_FILE_PREFIX}${toLocalDateTime(timestamp, timeZone).date}.json`;
  await cacheFiles.writeText(fileName, JSON.stringify({ exportedAt: toIsoString(timestamp), ...document }));
  return fileName;
}
