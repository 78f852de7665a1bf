import { z } from 'zod';
import { sortCompletions } from '../domain/history/completionIndex';
import { type AppDocument, documentSchema, SCHEMA_VERSION } from '../domain/schema/document';

export type ParseFailure =
  | { kind: 'empty' }
  | { kind: 'truncated' }
  | { kind: 'not-json' }
  | { kind: 'not-a-document' }
  | { kind: 'newer-version' }
  | { kind: 'invalid-value'; path: PropertyKey[] };

export type ParseResult = { kind: 'parsed'; document: AppDocument } | ParseFailure;

const versionSchema = z.object({ schemaVersion: z.unknown().nonoptional() });
const compiledDocumentSchema = z.compile(documentSchema);

function countOccurrences(text: string, character: string): number {
  return text.length - text.split(character).join('').length;
}

function classifySyntaxError(text: string): ParseFailure {
  const trimmedText = text.trim();
  if (trimmedText === '') return { kind: 'empty' };
  const isUnclosed =
    trimmedText.startsWith('{') && countOccurrences(trimmedText, '{') > countOccurrences(trimmedText, '}');
  return { kind: isUnclosed ? 'truncated' : 'not-json' };
}

/** Parses the stored format and the export format. Unknown keys are dropped. */
export function parseDocument(text: string): ParseResult {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return classifySyntaxError(text);
  }

  const version = versionSchema.safeParse(json);
  if (!version.success) return { kind: 'not-a-document' };
  if (Number(version.data.schemaVersion) > SCHEMA_VERSION) return { kind: 'newer-version' };

  const result = compiledDocumentSchema.safeParse(json);
  if (!result.success) return { kind: 'invalid-value', path: result.error.issues[0]?.path ?? [] };
  return {
    kind: 'parsed',
    document: { ...result.data, completions: sortCompletions(result.data.completions) },
  };
}
