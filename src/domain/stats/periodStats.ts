import { NO_CATEGORY_NAME } from '../activities/categories';
import { findById, incrementCount, indexById } from '../collections';
import { type DateRange, listDates, type LocalDate } from '../dates/calendarDate';
import { getCompletionsInRange } from '../history/completionIndex';
import type { AppDocument } from '../schema/document';
import type { Completion } from '../schema/history';

export const DELETED_ACTIVITY_NAME = 'Deleted activity';

export type DailyCount = { date: LocalDate; count: number };

/** `color` is `null` for uncategorized and deleted activities. */
export type CategoryMinutes = { key: string; name: string; color: string | null; minutes: number };

const DELETED_KEY = 'deleted';
const UNCATEGORIZED_KEY = 'uncategorized';

export function getDailyCounts(completions: readonly Completion[], range: DateRange): DailyCount[] {
  const counts = new Map<LocalDate, number>();
  getCompletionsInRange(completions, range).forEach(({ localDate }) => incrementCount(counts, localDate));
  return listDates(range).map((date) => ({ date, count: counts.get(date) ?? 0 }));
}

/** Sorted by minutes, descending. */
export function getMinutesByCategory(
  { activities, categories, completions }: Pick<AppDocument, 'activities' | 'categories' | 'completions'>,
  range: DateRange,
): CategoryMinutes[] {
  const activitiesById = indexById(activities);
  const minutesByKey = new Map<string, number>();
  for (const completion of getCompletionsInRange(completions, range)) {
    const activity = activitiesById.get(completion.activityId);
    incrementCount(
      minutesByKey,
      activity ? (activity.categoryId ?? UNCATEGORIZED_KEY) : DELETED_KEY,
      completion.minutes,
    );
  }

  return Array.from(minutesByKey, ([key, minutes]) => {
    const category = findById(categories, key);
    const name = category?.name ?? (key === DELETED_KEY ? DELETED_ACTIVITY_NAME : NO_CATEGORY_NAME);
    return { key, name, color: category?.color ?? null, minutes };
  }).sort((left, right) => right.minutes - left.minutes);
}
