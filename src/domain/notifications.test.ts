import { createRange } from './collections';
import { toIsoString } from './dates/localTime';
import { toTimeOfDay } from './dates/timeOfDay';
import { getExpectedNotifications } from './notifications';
import { buildCompletion, buildContext, buildDocument, buildPlannedDocument } from '../../test/factories';

function listInstants(document, contextOptions) {
  return getExpectedNotifications(document, buildContext(contextOptions)).map(({ timestamp }) =>
    toIsoString(timestamp),
  );
}

test('there are none by default', () => {
  expect(listInstants(buildPlannedDocument(3))).toEqual([]);
});

test('the daily reminder skips a day that has a completion', () => {
  expect(
    listInstants(buildDocument({ completions: [buildCompletion()], settings: { dailyReminder: true } }))[0],
  ).toBe('2027-01-12T18:00:00.000Z');
});

test('the daily reminder keeps its wall-clock time across a DST change', () => {
  const instants = listInstants(buildDocument({ settings: { dailyReminder: true } }), {
    now: '2027-03-27T12:00:00Z',
    timeZone: 'Europe/Berlin',
  });

  expect(instants.slice(0, 2)).toEqual(['2027-03-27T17:00:00.000Z', '2027-03-28T16:00:00.000Z']);
});

test.each([
  ['a done block', (document) => (document.weekPlans[0].blocks[0].done = true)],
  ['a draft', (document) => (document.weekPlans[0].status = 'draft')],
  ['an archived activity', (document) => (document.activities[0].archived = true)],
  ['a user without Pro', (document) => (document.entitlement = { pro: false })],
])('there is no block alert for %s', (_name, changeDocument) => {
  const document = buildPlannedDocument(1, { settings: { planReminders: true } });
  changeDocument(document);

  expect(listInstants(document)).toEqual([]);
});

test('reminders leave one of the 64 pending slots for the timer', () => {
  const document = buildPlannedDocument(1, { settings: { planReminders: true, dailyReminder: true } });
  const [block] = document.weekPlans[0].blocks;
  document.weekPlans[0].blocks = createRange(90).map((slot) => ({
    ...block,
    id: `block-${slot}`,
    date: '2027-01-12',
    start: toTimeOfDay(slot * 15),
    minutes: 15,
  }));

  expect(listInstants(document)).toHaveLength(63);
});
