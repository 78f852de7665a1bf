import { parseDocument, type ParseFailure } from './parseDocument';
import { clearCalendarIds } from '../domain/planning/weekPlans';
import { type AppDocument, FREE_ENTITLEMENT } from '../domain/schema/document';
import { findIntegrityViolations, type IntegrityViolation } from '../domain/schema/integrity';
import type { PickedFile } from '../services/ports/files';

export const MAX_IMPORT_MEGABYTES = 64;

const BYTES_PER_MEGABYTE = 1024 * 1024;

export type ImportFailure =
  ParseFailure | IntegrityViolation | { kind: 'too-large' } | { kind: 'not-utf8' } | { kind: 'unreadable' };

export type ImportResult = { kind: 'parsed'; document: AppDocument } | ImportFailure;

/** The result has no entitlement and no calendar ids: both belong to the device that wrote the file. */
export async function readImportFile(
  file: Pick<PickedFile, 'byteCount' | 'readBytes'>,
): Promise<ImportResult> {
  if (file.byteCount > MAX_IMPORT_MEGABYTES * BYTES_PER_MEGABYTE) return { kind: 'too-large' };

  const bytes = await file.readBytes();
  let text: string;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return { kind: 'not-utf8' };
  }

  const result = parseDocument(text);
  if (result.kind !== 'parsed') return result;
  const [violation] = findIntegrityViolations(result.document);
  if (violation) return violation;

  const weekPlans = result.document.weekPlans.map(clearCalendarIds);
  return { kind: 'parsed', document: { ...result.document, weekPlans, entitlement: FREE_ENTITLEMENT } };
}
