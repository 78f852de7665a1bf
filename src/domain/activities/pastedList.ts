import type { ChangeContext } from '../context';
import { MAX_PASTED_LINES } from '../limits';
import { getNameKey, nameInputSchema } from '../names';
import { addActivity, createDefaultFields } from './activities';
import type { Activity } from '../schema/activity';
import type { AppDocument } from '../schema/document';

export type PastedLine = { name: string; status: 'new' | 'duplicate' | 'too-long' };

export type PastedList =
  { kind: 'parsed'; lines: PastedLine[] } | { kind: 'too-many-lines'; lineCount: number };

const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
/** Zero-width space, word joiner, BOM and object placeholder. The zero-width joiner stays: emoji need it. */
const INVISIBLE_CHARACTERS = /[\u200B\u2060\uFEFF\uFFFC]/g;
/** "•", "☐", "✅" and similar. Word pastes its bullets as private-use characters. */
const SYMBOL_MARKER = /[•◦‣⁃∙·▪▫■□●○◆◇►▶→☐☑☒✓✔✅⬜\uF0B7\uF0A7]\uFE0F?/;
const CHECKBOX_MARKER = /\[[ xX✓]?\]/;
/** "-", "*", "1." and "(2)" are markers only before a space, so that "1.5 km run" keeps its number. */
const TEXT_MARKER = /(?:[-–—*+]|\d{1,3}[.)]|\(\d{1,3}\))(?=\s|$)/;
/** "-Read" and "1.Read", as typed in a hurry. */
const UNSPACED_MARKER = /(?:-|\d{1,3}[.)])(?=[A-Za-zÀ-ÿ])/;
const MARKER_PATTERNS = [SYMBOL_MARKER, CHECKBOX_MARKER, TEXT_MARKER, UNSPACED_MARKER];
const LEADING_MARKERS = new RegExp(
  `^(?:(?:${MARKER_PATTERNS.map((pattern) => pattern.source).join('|')})\\s*)+`,
);
/** A spreadsheet wraps some cells in quotes and doubles the quotes inside them. */
const QUOTED_CELL = /^"((?:[^"]|"")*)"$/;

function extractName(line: string): string {
  return line
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(QUOTED_CELL, (_cell, content: string) => content.replace(/""/g, '"').trim())
    .replace(LEADING_MARKERS, '')
    .normalize('NFC');
}

/** A name that any existing activity or an earlier line has is a duplicate. */
export function parsePastedList(text: string, existingActivities: readonly Activity[]): PastedList {
  const names = text
    .split(LINE_BREAK)
    .map(extractName)
    .filter((name) => name !== '');
  if (names.length > MAX_PASTED_LINES) return { kind: 'too-many-lines', lineCount: names.length };

  const usedKeys = new Set(existingActivities.map((activity) => getNameKey(activity.name)));
  const lines = names.map((name): PastedLine => {
    if (!nameInputSchema.safeParse(name).success) return { name, status: 'too-long' };
    const nameKey = getNameKey(name);
    if (usedKeys.has(nameKey)) return { name, status: 'duplicate' };
    usedKeys.add(nameKey);
    return { name, status: 'new' };
  });
  return { kind: 'parsed', lines };
}

export function addNamedActivities(
  document: AppDocument,
  names: readonly string[],
  context: ChangeContext,
): AppDocument {
  return names.reduce(
    (updatedDocument, name) =>
      addActivity(updatedDocument, { ...createDefaultFields(updatedDocument), name }, context),
    document,
  );
}

export function listNewNames(lines: readonly PastedLine[]): string[] {
  return lines.filter((line) => line.status === 'new').map((line) => line.name);
}
