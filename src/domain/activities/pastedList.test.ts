import { parsePastedList } from './pastedList';
import { buildActivity } from '../../../test/factories';

const NAMES = ['Read', 'Café run', '🎸 Guitar'];

function parseNames(text) {
  return parsePastedList(text, []).lines.map((line) => line.name);
}

test.each([
  ['CRLF and blank lines', 'Read\r\n\r\nCafé run\r\n  \r\n🎸 Guitar\r\n'],
  ['CR', 'Read\rCafé run\r🎸 Guitar'],
  ['dashes and asterisks', '- Read\n* Café run\n– 🎸 Guitar'],
  ['bullets with tabs', '\t•\tRead\n\t◦\tCafé run\n\uF0B7\t🎸 Guitar'],
  ['numbers', '1. Read\n2) Café run\n(3) 🎸 Guitar'],
  ['markers without a space', '-Read\n2.Café run\n•🎸 Guitar'],
  ['checkboxes', '- [ ] Read\n- [x] Café run\n☑️ 🎸 Guitar'],
  ['decomposed accents', 'Read\nCafe\u0301 run\n🎸 Guitar'],
  ['a BOM and non-breaking spaces', '\uFEFFRead\nCafé\u00A0run\u200B\n🎸  Guitar '],
  ['quoted spreadsheet cells', '"Read"\t\n"Café run"\t\n🎸 Guitar\t'],
  ['empty list items', '- Read\n-\n- Café run\n3.\n- 🎸 Guitar'],
])('a list with %s gives the clean names', (_name, text) => {
  expect(parseNames(text)).toEqual(NAMES);
});

test.each(['1.5 km run', '10 push-ups', '5-minute tidy', '👩‍👩‍👧 Family call', 'Read "Emma"', '=SUM(A1)'])(
  '"%s" stays as it is',
  (name) => {
    expect(parseNames(name)).toEqual([name]);
  },
);

test('an existing name, a repeated name and an overlong name are flagged', () => {
  const { lines } = parsePastedList(`READ\nWalk\nwalk\n${'a'.repeat(61)}`, [buildActivity({ name: 'Read' })]);

  expect(lines.map((line) => line.status)).toEqual(['duplicate', 'new', 'duplicate', 'too-long']);
});

test.each([
  [500, 'parsed'],
  [501, 'too-many-lines'],
])('%i lines give the result %s', (lineCount, expectedKind) => {
  expect(parsePastedList('Read\n'.repeat(lineCount), []).kind).toBe(expectedKind);
});
