import {
  buildActivity,
  buildCategory,
  buildCompletion,
  buildContext,
  buildDocument,
  buildSpin,
  TODAY,
} from '../../../test/factories';
import { getPeriod, getTrailingRange } from '../dates/calendarDate';
import { getToday } from '../settings';
import { getBestWeekday, getMostCommonHour, getMostSkippedActivities, getTopActivities } from './patterns';
import { getDailyCounts, getMinutesByCategory } from './periodStats';

test('T1: the 30 days after the spring change are distinct and include that day', () => {
  const today = getToday(
    buildDocument(),
    buildContext({ now: '2027-03-15T00:30:00-04:00', timeZone: 'America/New_York' }),
  );

  const dates = new Set(getDailyCounts([], getTrailingRange(today, 30)).map(({ date }) => date));

  expect(dates.size).toBe(30);
  expect(dates).toContain('2027-03-14');
});

test.each([
  ['week', 60],
  ['month', 30],
])('T2: the %s of Sunday 2027-01-03 has %i minutes', (unit, expectedMinutes) => {
  const completions = ['2026-12-31', '2027-01-03'].map((localDate) =>
    buildCompletion({ localDate, minutes: 30 }),
  );

  expect(getMinutesByCategory(buildDocument({ completions }), getPeriod('2027-01-03', unit))).toMatchObject([
    { minutes: expectedMinutes },
  ]);
});

test('minutes are labeled by category, "No category" and "Deleted activity"', () => {
  const category = buildCategory({ name: 'Body' });
  const activities = [buildActivity({ categoryId: category.id }), buildActivity()];
  const completions = [activities[0].id, activities[1].id, 'deleted'].map((activityId, index) =>
    buildCompletion({ activityId, minutes: 30 - index }),
  );

  const rows = getMinutesByCategory(
    { activities, categories: [category], completions },
    getPeriod(TODAY, 'week'),
  );

  expect(rows.map((row) => row.name)).toEqual(['Body', 'No category', 'Deleted activity']);
});

test('top activities sum all deleted activities into one entry', () => {
  const activity = buildActivity();
  const completions = [activity.id, 'deleted-1', 'deleted-2'].map((activityId) =>
    buildCompletion({ activityId }),
  );

  expect(getTopActivities(completions, [activity])).toEqual([
    { activity: undefined, count: 2 },
    { activity, count: 1 },
  ]);
});

test('most-skipped ignores respins and expired results', () => {
  const activity = buildActivity();
  const spins = [
    { outcome: 'skipped' },
    { outcome: 'respun' },
    { outcome: 'skipped', autoSkipped: true },
  ].map((fields) => buildSpin({ activityId: activity.id, ...fields }));

  expect(getMostSkippedActivities(spins, [activity])).toEqual([{ activity, count: 1 }]);
});

test('the best weekday has the highest average, not the highest total', () => {
  const completions = ['2027-01-04', '2027-01-05', '2027-01-05', TODAY, TODAY].map((localDate) =>
    buildCompletion({ localDate }),
  );

  expect(getBestWeekday(completions, TODAY)).toEqual({ weekday: 1, averageCount: 2 });
});

test('the most common hour uses the stored start hour', () => {
  expect(getMostCommonHour([21, 9, 21, 7].map((startHour) => buildCompletion({ startHour })))).toEqual({
    hour: 21,
    share: 0.5,
  });
});
