import { BACKUP_FILE_NAME, MAIN_FILE_NAME, TEMPORARY_FILE_NAME } from './fileNames';
import { loadDocument } from './loadDocument';
import { buildActivity, buildCompletion, buildDocument } from '../../test/factories';
import { createFakeFileStore } from '../../test/fakes/fakeFileStore';
import documentV1 from '../../test/fixtures/document-v1.json';

const OLD_DOCUMENT = buildDocument({ activities: [buildActivity({ name: 'Old' })] });
const NEW_DOCUMENT = buildDocument({ activities: [buildActivity({ name: 'New' })] });
const [OLD_TEXT, NEW_TEXT] = [OLD_DOCUMENT, NEW_DOCUMENT].map((document) => JSON.stringify(document));
const CORRUPT_TEXT = NEW_TEXT.slice(0, 50);

function createFiles(textsByName) {
  return createFakeFileStore(Object.entries(textsByName));
}

test('the version 1 fixture opens whole', async () => {
  const files = createFiles({ [MAIN_FILE_NAME]: JSON.stringify(documentV1) });

  expect(await loadDocument(files, 0)).toEqual({ kind: 'loaded', document: documentV1 });
});

test.each([
  [
    'a valid temporary file wins over main',
    { [TEMPORARY_FILE_NAME]: NEW_TEXT, [MAIN_FILE_NAME]: OLD_TEXT },
    NEW_DOCUMENT,
  ],
  [
    'a half-written temporary file is ignored',
    { [TEMPORARY_FILE_NAME]: CORRUPT_TEXT, [MAIN_FILE_NAME]: OLD_TEXT },
    OLD_DOCUMENT,
  ],
  ['the backup stands in for a missing main', { [BACKUP_FILE_NAME]: OLD_TEXT }, OLD_DOCUMENT],
])('%s', async (_name, textsByName, expectedDocument) => {
  expect(await loadDocument(createFiles(textsByName), 0)).toEqual({
    kind: 'loaded',
    document: expectedDocument,
  });
});

test('a corrupt main never replaces the backup', async () => {
  const files = createFiles({
    [TEMPORARY_FILE_NAME]: NEW_TEXT,
    [MAIN_FILE_NAME]: CORRUPT_TEXT,
    [BACKUP_FILE_NAME]: OLD_TEXT,
  });

  await loadDocument(files, 0);

  expect(files.files.get(BACKUP_FILE_NAME)).toBe(OLD_TEXT);
});

test('a corrupt main is kept under another name', async () => {
  const files = createFiles({ [MAIN_FILE_NAME]: CORRUPT_TEXT });

  await loadDocument(files, 5);

  expect([...files.files]).toEqual([['whirligig.corrupt-5-whirligig.json', CORRUPT_TEXT]]);
});

test('the last good copy is offered at each launch until the user has chosen', async () => {
  const files = createFiles({ [MAIN_FILE_NAME]: CORRUPT_TEXT, [BACKUP_FILE_NAME]: OLD_TEXT });

  await loadDocument(files, 0);

  expect(await loadDocument(files, 1)).toEqual({ kind: 'corrupt', previousDocument: OLD_DOCUMENT });
});

test('a newer schemaVersion leaves the files untouched', async () => {
  const textsByName = { [MAIN_FILE_NAME]: '{"schemaVersion":2}', [BACKUP_FILE_NAME]: OLD_TEXT };
  const files = createFiles(textsByName);

  expect(await loadDocument(files, 0)).toEqual({ kind: 'newer-version' });
  expect(Object.fromEntries(files.files)).toEqual(textsByName);
});

test('completions in any order are sorted by date', async () => {
  const completions = ['2027-01-11', '2027-01-02'].map((localDate) => buildCompletion({ localDate }));

  const { document } = await loadDocument(
    createFiles({ [MAIN_FILE_NAME]: JSON.stringify(buildDocument({ completions })) }),
    0,
  );

  expect(document.completions).toEqual(completions.toReversed());
});
