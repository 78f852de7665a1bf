import {
  copyDaySchedule,
  countGoalBlocks,
  type DaySchedule,
  insertBlock,
  type PlannerGoal,
} from './daySchedule';
import { countUnplacedBlocks, type WeekSchedule } from './weekSchedule';
import { DAYS_PER_WEEK } from '../dates/calendarDate';
import type { PlanRules } from '../schema/plan';

/** Days from `day` to the nearest day that already has `goal`. */
function getDistanceToGoal(day: DaySchedule, goalDays: readonly DaySchedule[]): number {
  return goalDays.reduce(
    (distance, goalDay) => Math.min(distance, Math.abs(goalDay.weekday - day.weekday)),
    DAYS_PER_WEEK,
  );
}

/** The next day of the round-robin: fewest blocks of `goal`, then fewest blocks, then farthest from `goal`. */
function findSpreadDay(
  candidateDays: readonly DaySchedule[],
  week: WeekSchedule,
  goal: PlannerGoal,
): DaySchedule {
  const goalDays = week.filter((day) => countGoalBlocks(day, goal) > 0);
  return candidateDays.reduce((bestDay, day) => {
    const order =
      countGoalBlocks(day, goal) - countGoalBlocks(bestDay, goal) ||
      day.spans.length - bestDay.spans.length ||
      getDistanceToGoal(bestDay, goalDays) - getDistanceToGoal(day, goalDays);
    return order < 0 ? day : bestDay;
  });
}

/**
 * Places required goals first, then larger targets first. With spread on, blocks go round-robin across the days;
 * otherwise each day is filled in turn. `weekdayOrder` breaks ties between days.
 */
export function runFirstPass(
  baseWeek: WeekSchedule,
  goals: readonly PlannerGoal[],
  rules: PlanRules,
  weekdayOrder: readonly number[],
): WeekSchedule {
  const week = baseWeek.map(copyDaySchedule);
  const orderedDays = weekdayOrder.flatMap((weekday) => week[weekday] ?? []);
  const orderedGoals = goals
    .slice()
    .sort(
      (left, right) =>
        Number(right.required) - Number(left.required) || right.targetBlocks - left.targetBlocks,
    );

  for (const goal of orderedGoals) {
    let candidateDays = orderedDays;
    let remainingCount = countUnplacedBlocks(week, goal);
    while (remainingCount > 0 && candidateDays[0]) {
      const day = rules.spread ? findSpreadDay(candidateDays, week, goal) : candidateDays[0];
      if (insertBlock(day, goal, rules)) remainingCount--;
      else candidateDays = candidateDays.filter((candidateDay) => candidateDay !== day);
    }
  }
  return week;
}
