import {
  buildCompletion,
  buildContext,
  buildDocument,
  buildSpin,
  buildStreakFields,
  TODAY,
  YESTERDAY,
} from '../../../test/factories';
import { addCompletion, removeCompletion } from '../history/completions';
import { applyDateRollover, updateStreakSettings } from '../rollover';
import { getToday } from '../settings';

const WEEKEND = [5, 6];

function completeAt(document, now, timeZone = 'UTC') {
  const context = buildContext({ now, timeZone });
  return addCompletion(
    applyDateRollover(document, context),
    buildCompletion({ localDate: getToday(document, context) }),
    context,
  );
}

test('S1: two completions on the 25-hour day add one day', () => {
  const document = buildDocument(buildStreakFields(3, '2027-11-06'));

  const afterFirst = completeAt(document, '2027-11-07T00:10:00-04:00', 'America/New_York');
  const afterSecond = completeAt(afterFirst, '2027-11-07T23:50:00-05:00', 'America/New_York');

  expect(afterSecond.streak.current).toBe(4);
});

test('S2: a last qualifying date one day ahead counts as today', () => {
  const { streak } = completeAt(buildDocument(buildStreakFields(5, '2027-01-12')), '2027-01-11T22:00:00Z');

  expect(streak).toEqual({ current: 5, best: 5, lastQualifyingDate: '2027-01-12' });
});

test('a completion after a missed day restarts at 1 and keeps the best', () => {
  const { streak } = completeAt(buildDocument(buildStreakFields(3, '2027-01-09')), '2027-01-11T12:00:00Z');

  expect(streak).toMatchObject({ current: 1, best: 3 });
});

test('a streak that lapsed before travel west continues', () => {
  const lapsedDocument = applyDateRollover(
    buildDocument(buildStreakFields(3, YESTERDAY)),
    buildContext({ now: '2027-01-12T00:30:00Z' }),
  );

  expect(completeAt(lapsedDocument, '2027-01-12T01:00:00Z', 'America/New_York').streak.current).toBe(4);
});

test('a completion before the day start extends the previous day', () => {
  const document = buildDocument({ ...buildStreakFields(3, YESTERDAY), settings: { dayStartHour: 4 } });

  expect(completeAt(document, '2027-01-12T03:59:00Z').streak).toMatchObject({
    current: 4,
    lastQualifyingDate: TODAY,
  });
});

describe('rest days', () => {
  test.each([
    ['an ordinary weekend', '2027-01-08', '2027-01-11T23:59:00-05:00'],
    ['the spring DST weekend', '2027-03-12', '2027-03-15T23:59:00-04:00'],
    ['the autumn DST weekend', '2027-11-05', '2027-11-08T00:00:00-05:00'],
  ])('neither break nor extend the streak over %s', (_name, friday, monday) => {
    const document = buildDocument({ ...buildStreakFields(3, friday), settings: { restWeekdays: WEEKEND } });

    expect(completeAt(document, monday, 'America/New_York').streak.current).toBe(4);
  });

  test('do not cover the first missed workday, which lapses at midnight', () => {
    const document = buildDocument({
      ...buildStreakFields(3, '2027-01-08'),
      settings: { restWeekdays: WEEKEND },
    });

    expect(applyDateRollover(document, buildContext({ now: '2027-01-12T00:00:00Z' })).streak.current).toBe(0);
  });

  test('extend the streak when they have a completion', () => {
    const document = buildDocument({
      ...buildStreakFields(3, '2027-01-08'),
      settings: { restWeekdays: WEEKEND },
    });

    expect(completeAt(document, '2027-01-10T12:00:00Z').streak.current).toBe(4);
  });

  test('never lower the best streak when they are removed', () => {
    const document = completeAt(
      buildDocument({ ...buildStreakFields(3, '2027-01-08'), settings: { restWeekdays: WEEKEND } }),
      '2027-01-11T12:00:00Z',
    );

    expect(updateStreakSettings(document, { restWeekdays: [] }, buildContext()).streak).toMatchObject({
      current: 1,
      best: 4,
    });
  });
});

describe('history changes', () => {
  test('a completion logged in a gap joins the runs around it', () => {
    const document = completeAt(buildDocument(buildStreakFields(3, '2027-01-09')), '2027-01-11T12:00:00Z');

    expect(
      addCompletion(document, buildCompletion({ localDate: YESTERDAY }), buildContext()).streak,
    ).toMatchObject({ current: 5, best: 5 });
  });

  test('removing a completion of the best run lowers the best', () => {
    const document = buildDocument(buildStreakFields(5, TODAY));

    expect(removeCompletion(document, document.completions[1].id, buildContext()).streak).toMatchObject({
      current: 3,
      best: 3,
    });
  });

  test('removing a completion of another run keeps the best', () => {
    const document = buildDocument({
      ...buildStreakFields(2, TODAY),
      streak: { current: 2, best: 9, lastQualifyingDate: TODAY },
    });

    expect(removeCompletion(document, document.completions[1].id, buildContext()).streak).toMatchObject({
      current: 1,
      best: 9,
    });
  });
});

test.each([
  ['stays pending at 23:59', '2027-01-11T23:59:00Z', 0, 'pending'],
  ['is skipped at midnight', '2027-01-12T00:00:00Z', 0, 'skipped'],
  ['stays pending until a later day start', '2027-01-12T03:59:00Z', 4, 'pending'],
])('a pending spin %s', (_name, now, dayStartHour, expectedOutcome) => {
  const document = buildDocument({ spins: [buildSpin()], settings: { dayStartHour } });

  expect(applyDateRollover(document, buildContext({ now })).spins[0].outcome).toBe(expectedOutcome);
});
