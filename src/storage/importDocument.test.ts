import { readImportFile } from './importDocument';
import { createPickedFile } from '../../test/fakes/fakeServices';
import documentV1 from '../../test/fixtures/document-v1.json';

const TEXT = JSON.stringify(documentV1);

function importContent(content) {
  return readImportFile(createPickedFile(content));
}

function serializeWith(changes) {
  return JSON.stringify({ ...documentV1, ...changes });
}

test.each([
  ['a BOM', `\uFEFF${TEXT}`],
  ['CRLF and tab indentation', JSON.stringify(documentV1, null, '\t').replaceAll('\n', '\r\n')],
  ['another key order', JSON.stringify(Object.fromEntries(Object.entries(documentV1).reverse()))],
  [
    'unknown keys',
    serializeWith({ note: 'mine', tags: documentV1.tags.map((tag) => ({ ...tag, extra: 1 })) }),
  ],
])('a file with %s imports like the original', async (_name, text) => {
  expect(await importContent(text)).toEqual({
    kind: 'parsed',
    document: (await importContent(TEXT)).document,
  });
});

test.each([
  ['empty', ' \n'],
  ['truncated', TEXT.slice(0, TEXT.lastIndexOf('}', 4000) + 1)],
  ['not-json', 'name,weight\nRead,3'],
  ['not-a-document', '[1, 2]'],
  ['not-a-document', '{"name":"another app"}'],
  ['invalid-value', serializeWith({ schemaVersion: '1' })],
  [
    'dangling-reference',
    serializeWith({ spins: [{ ...documentV1.spins[0], activityId: 'missing', outcome: 'pending' }] }),
  ],
  ['not-utf8', Uint8Array.of(0xff, 0xfe, 0x7b, 0x00)],
  ['newer-version', serializeWith({ schemaVersion: 2 })],
  ['invalid-value', serializeWith({ streak: { current: -1, best: 0, lastQualifyingDate: null } })],
  [
    'invalid-value',
    serializeWith({ completions: [{ ...documentV1.completions[0], localDate: '2027-02-31' }] }),
  ],
  ['duplicate', serializeWith({ tags: [...documentV1.tags, documentV1.tags[0]] })],
  ['dangling-reference', serializeWith({ categories: [] })],
])('a bad file is refused as %s', async (expectedKind, content) => {
  expect((await importContent(content)).kind).toBe(expectedKind);
});

test('a file over 64 MB is refused before it is read', async () => {
  const readBytes = jest.fn();

  expect(await readImportFile({ byteCount: 64 * 1024 * 1024 + 1, readBytes })).toEqual({ kind: 'too-large' });
  expect(readBytes).not.toHaveBeenCalled();
});

test('a file never supplies the entitlement', async () => {
  expect((await importContent(TEXT)).document.entitlement.pro).toBe(false);
});

test('a file never supplies calendar ids', async () => {
  const [plan] = (await importContent(TEXT)).document.weekPlans;

  expect(plan).toMatchObject({
    status: 'saved',
    calendarId: null,
    removedEventIds: [],
    blocks: plan.blocks.map(() => ({ calendarEventId: null })),
  });
});
