import { compareStrings, getItemAt } from '../collections';
import type { DateRange, LocalDate } from '../dates/calendarDate';
import type { Completion } from '../schema/history';

/** Binary search for the first completion whose date passes `isAtOrPastBound`. */
function findBoundIndex(
  completions: readonly Completion[],
  isAtOrPastBound: (date: LocalDate) => boolean,
): number {
  let lowIndex = 0;
  let highIndex = completions.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (isAtOrPastBound(getItemAt(completions, middleIndex).localDate)) highIndex = middleIndex;
    else lowIndex = middleIndex + 1;
  }
  return lowIndex;
}

export function getCompletionsInRange(
  completions: readonly Completion[],
  { start, end }: DateRange,
): Completion[] {
  return completions.slice(
    findBoundIndex(completions, (date) => date >= start),
    findBoundIndex(completions, (date) => date > end),
  );
}

export function getCompletionsOnDate(completions: readonly Completion[], date: LocalDate): Completion[] {
  return getCompletionsInRange(completions, { start: date, end: date });
}

export function insertCompletion(completions: readonly Completion[], completion: Completion): Completion[] {
  const insertionIndex = findBoundIndex(completions, (date) => date > completion.localDate);
  const updatedCompletions = completions.slice();
  updatedCompletions.splice(insertionIndex, 0, completion);
  return updatedCompletions;
}

/** Returns the same array when it is already sorted by `localDate`. */
export function sortCompletions(completions: Completion[]): Completion[] {
  let previousDate = '';
  for (const { localDate } of completions) {
    if (localDate < previousDate)
      return completions.slice().sort((left, right) => compareStrings(left.localDate, right.localDate));
    previousDate = localDate;
  }
  return completions;
}
