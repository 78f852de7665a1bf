import { sumBy } from '../collections';
import { toMinuteOfDay } from '../dates/timeOfDay';
import type { AvailabilityWindow } from '../schema/plan';

export type TimeRange = Pick<AvailabilityWindow, 'start' | 'end'>;

export function isValidTimeRange({ start, end }: TimeRange): boolean {
  return start < end;
}

/** Sorts by weekday and time, and merges windows that overlap or touch. */
export function mergeWindows(windows: readonly AvailabilityWindow[]): AvailabilityWindow[] {
  const sortedWindows = windows
    .filter(isValidTimeRange)
    .sort(
      (left, right) => left.weekday - right.weekday || toMinuteOfDay(left.start) - toMinuteOfDay(right.start),
    );
  const mergedWindows: AvailabilityWindow[] = [];
  for (const window of sortedWindows) {
    const previous = mergedWindows.at(-1);
    if (previous?.weekday !== window.weekday || window.start > previous.end)
      mergedWindows.push({ ...window });
    else if (window.end > previous.end) previous.end = window.end;
  }
  return mergedWindows;
}

export function addWindows(
  windows: readonly AvailabilityWindow[],
  range: TimeRange,
  weekdays: readonly number[],
): AvailabilityWindow[] {
  return mergeWindows([
    ...windows,
    ...weekdays.map((weekday) => ({ weekday, start: range.start, end: range.end })),
  ]);
}

export function getFreeMinutes(windows: readonly AvailabilityWindow[]): number {
  return sumBy(mergeWindows(windows), ({ start, end }) => toMinuteOfDay(end) - toMinuteOfDay(start));
}
