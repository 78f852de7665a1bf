import { incrementCount, indexById } from '../collections';
import { countDaysBetween, DAYS_PER_WEEK, getWeekday, type LocalDate } from '../dates/calendarDate';
import type { Activity } from '../schema/activity';
import type { Completion, Spin } from '../schema/history';

const RANKING_LENGTH = 5;

/** `activity` is `undefined` for the one entry that sums all deleted activities. */
export type RankedActivity = { activity: Activity | undefined; count: number };

export type BestWeekday = { weekday: number; averageCount: number };

export type CommonHour = { hour: number; share: number };

function sortByCount<Key>(counts: ReadonlyMap<Key, number>): [Key, number][] {
  return Array.from(counts).sort(([, leftCount], [, rightCount]) => rightCount - leftCount);
}

function rankActivities(
  records: readonly { activityId: string }[],
  activities: readonly Activity[],
): RankedActivity[] {
  const countsById = new Map<string, number>();
  for (const { activityId } of records) incrementCount(countsById, activityId);

  const activitiesById = indexById(activities);
  const countsByActivity = new Map<Activity | undefined, number>();
  countsById.forEach((count, activityId) =>
    incrementCount(countsByActivity, activitiesById.get(activityId), count),
  );
  return sortByCount(countsByActivity)
    .slice(0, RANKING_LENGTH)
    .map(([activity, count]) => ({ activity, count }));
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

/** The weekday with the most completions per occurrence, from the first completion to `today`. */
export function getBestWeekday(
  completions: readonly Completion[],
  today: LocalDate,
): BestWeekday | undefined {
  const firstDate = completions[0]?.localDate;
  if (firstDate === undefined) return undefined;

  const counts = new Map<number, number>();
  let date = firstDate;
  let weekday = getWeekday(firstDate);
  for (const { localDate } of completions) {
    // Completions are sorted, so each date is parsed once.
    if (localDate !== date) {
      date = localDate;
      weekday = getWeekday(date);
    }
    incrementCount(counts, weekday);
  }

  const dayCount = countDaysBetween(firstDate, date > today ? date : today) + 1;
  return Array.from(counts, ([countedWeekday, count]) => {
    const daysToFirstOccurrence = (countedWeekday - getWeekday(firstDate) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
    const occurrenceCount = Math.ceil((dayCount - daysToFirstOccurrence) / DAYS_PER_WEEK);
    return { weekday: countedWeekday, averageCount: count / occurrenceCount };
  }).sort((left, right) => right.averageCount - left.averageCount)[0];
}

export function getMostCommonHour(completions: readonly Completion[]): CommonHour | undefined {
  const counts = new Map<number, number>();
  for (const { startHour } of completions) {
    if (startHour !== null) incrementCount(counts, startHour);
  }
  const [topEntry] = sortByCount(counts);
  return topEntry && { hour: topEntry[0], share: topEntry[1] / completions.length };
}
