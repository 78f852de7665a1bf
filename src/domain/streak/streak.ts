import { countDaysBetween, getEpochDay, getWeekdayOfEpochDay, type LocalDate } from '../dates/calendarDate';
import type { Completion, Streak } from '../schema/history';

/** A maximal sequence of qualifying dates with only rest days between them. */
type Run = { firstDate: LocalDate; lastDate: LocalDate; length: number };

/** Whether every day strictly between the two epoch days is a rest day. */
function isContiguous(earlierDay: number, laterDay: number, restWeekdays: readonly number[]): boolean {
  for (let day = earlierDay + 1; day < laterDay; day++) {
    if (!restWeekdays.includes(getWeekdayOfEpochDay(day))) return false;
  }
  return true;
}

function canContinueOn(lastDate: LocalDate, date: LocalDate, restWeekdays: readonly number[]): boolean {
  return isContiguous(getEpochDay(lastDate), getEpochDay(date), restWeekdays);
}

function listRuns(completions: readonly Completion[], restWeekdays: readonly number[]): Run[] {
  const runs: Run[] = [];
  let run: Run | undefined;
  let previousDay = 0;
  for (const { localDate } of completions) {
    if (localDate === run?.lastDate) continue;
    const day = getEpochDay(localDate);
    if (run && isContiguous(previousDay, day, restWeekdays)) {
      run.lastDate = localDate;
      run.length += 1;
    } else {
      run = { firstDate: localDate, lastDate: localDate, length: 1 };
      runs.push(run);
    }
    previousDay = day;
  }
  return runs;
}

/** Returns the same object while the streak can still continue. */
export function applyStreakLapse(streak: Streak, today: LocalDate, restWeekdays: readonly number[]): Streak {
  if (streak.current === 0 || streak.lastQualifyingDate === null) return streak;
  return canContinueOn(streak.lastQualifyingDate, today, restWeekdays) ? streak : { ...streak, current: 0 };
}

/** Derives `current` from `completions`. `best` never falls. */
export function recomputeStreak(
  streak: Pick<Streak, 'best'>,
  completions: readonly Completion[],
  today: LocalDate,
  restWeekdays: readonly number[],
): Streak {
  const runs = listRuns(completions, restWeekdays);
  // A run that starts two or more days ahead was recorded under a wrong clock.
  const latestRun = runs.findLast((run) => countDaysBetween(today, run.firstDate) <= 1);
  const best = runs.reduce((longest, run) => Math.max(longest, run.length), streak.best);
  const recomputedStreak = {
    current: latestRun?.length ?? 0,
    best,
    lastQualifyingDate: latestRun?.lastDate ?? null,
  };
  return applyStreakLapse(recomputedStreak, today, restWeekdays);
}

/** Applies a completion dated `today`. */
export function extendStreak(streak: Streak, today: LocalDate, restWeekdays: readonly number[]): Streak {
  const lastDate = streak.lastQualifyingDate;
  const elapsedDays = lastDate === null ? Infinity : countDaysBetween(lastDate, today);
  // -1 follows travel west across midnight, and counts as today.
  if (elapsedDays === 0 || elapsedDays === -1) return streak;

  const isContinued = lastDate !== null && elapsedDays > 0 && canContinueOn(lastDate, today, restWeekdays);
  const current = isContinued ? streak.current + 1 : 1;
  return { current, best: Math.max(streak.best, current), lastQualifyingDate: today };
}

/** Whether the streak lapsed although it can continue on `today`, as happens when the local date moves back. */
export function hasLapsedEarly(streak: Streak, today: LocalDate, restWeekdays: readonly number[]): boolean {
  return (
    streak.current === 0 &&
    streak.lastQualifyingDate !== null &&
    canContinueOn(streak.lastQualifyingDate, today, restWeekdays)
  );
}

export function isInBestRun(
  streak: Streak,
  completions: readonly Completion[],
  date: LocalDate,
  restWeekdays: readonly number[],
): boolean {
  return listRuns(completions, restWeekdays).some(
    (run) => run.length === streak.best && run.firstDate <= date && date <= run.lastDate,
  );
}
