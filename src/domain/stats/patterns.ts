import { incrementCount, indexById } from '../collections';
import { countDaysBetween, DAYS_PER_WEEK, getWeekday, type LocalDate } from '../dates/calendarDate';
import type { Activity } from '../schema/activity';
import type { Completion, Spin } from '../schema/history';

const RANKING_LENGTH = 5;
const HOURS_PER_DAY = 24;

/** `activity` is `undefined` for the one entry that sums all deleted activities. */
export type RankedActivity = { activity: Activity | undefined; count: number };

export type BestWeekday = { weekday: number; averageCount: number };

export type CommonHour = { hour: number; share: number };

function rankActivities(
  records: readonly { activityId: string }[],
  activities: readonly Activity[],
): RankedActivity[] {
  const entries = activities.map((activity) => ({ id: activity.id, activity, count: 0 }));
  const entriesById = indexById(entries);
  const deletedEntry: RankedActivity = { activity: undefined, count: 0 };
  records.forEach(({ activityId }) => (entriesById.get(activityId) ?? deletedEntry).count++);

  return [...entries, deletedEntry]
    .filter(({ count }) => count > 0)
    .sort((left, right) => right.count - left.count)
    .slice(0, RANKING_LENGTH)
    .map(({ activity, count }) => ({ activity, count }));
}

export function getTopActivities(
  completions: readonly Completion[],
  activities: readonly Activity[],
): RankedActivity[] {
  return rankActivities(completions, activities);
}

/** Counts the user's own skips only. */
export function getMostSkippedActivities(
  spins: readonly Spin[],
  activities: readonly Activity[],
): RankedActivity[] {
  return rankActivities(
    spins.filter((spin) => spin.outcome === 'skipped' && !spin.autoSkipped),
    activities,
  );
}

function countByWeekday(completions: readonly Completion[]): Map<number, number> {
  const counts = new Map<number, number>();
  let dayStartIndex = 0;
  // Completions are sorted, so each date is parsed once, at its last completion.
  completions.forEach(({ localDate }, index) => {
    if (completions[index + 1]?.localDate === localDate) return;
    incrementCount(counts, getWeekday(localDate), index + 1 - dayStartIndex);
    dayStartIndex = index + 1;
  });
  return counts;
}

/** The weekday with the most completions per occurrence, from the first completion to `today`. */
export function getBestWeekday(
  completions: readonly Completion[],
  today: LocalDate,
): BestWeekday | undefined {
  const firstDate = completions[0]?.localDate;
  const lastDate = completions.at(-1)?.localDate;
  if (firstDate === undefined || lastDate === undefined) return undefined;

  const dayCount = countDaysBetween(firstDate, lastDate > today ? lastDate : today) + 1;
  return Array.from(countByWeekday(completions), ([weekday, count]) => {
    const daysToFirstOccurrence = (weekday - getWeekday(firstDate) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
    return { weekday, averageCount: count / Math.ceil((dayCount - daysToFirstOccurrence) / DAYS_PER_WEEK) };
  }).sort((left, right) => right.averageCount - left.averageCount)[0];
}

export function getMostCommonHour(completions: readonly Completion[]): CommonHour | undefined {
  const counts = new Array<number>(HOURS_PER_DAY).fill(0);
  completions.forEach(({ startHour }) => {
    if (startHour !== null) counts[startHour] = (counts[startHour] ?? 0) + 1;
  });
  const maxCount = Math.max(...counts);
  return maxCount === 0
    ? undefined
    : { hour: counts.indexOf(maxCount), share: maxCount / completions.length };
}
