import { getItemAt, sumBy } from '../collections';
import { type GetRandomInteger, shuffleItems } from '../random';
import { copyDaySchedule, type DaySchedule, insertBlock, type PlannerGoal } from './daySchedule';
import { countUnplacedBlocks, type WeekSchedule } from './weekSchedule';
import type { PlanRules } from '../schema/plan';

const MAX_ROUNDS = 1000;
/** Bounds the time spent on a large week that cannot be fully placed. */
const MAX_REINSERTED_BLOCKS = 12_000;

export type SearchSpace = {
  baseWeek: WeekSchedule;
  goals: readonly PlannerGoal[];
  rules: PlanRules;
  getRandomInteger: GetRandomInteger;
};

/** `unplacedCounts` is parallel to `goals`. */
export type Candidate = {
  week: WeekSchedule;
  unplacedCounts: number[];
  unplacedMinutes: number;
  unplacedBlockCount: number;
};

export function evaluateWeek(week: WeekSchedule, goals: readonly PlannerGoal[]): Candidate {
  const unplacedCounts = goals.map((goal) => countUnplacedBlocks(week, goal));
  return {
    week,
    unplacedCounts,
    unplacedMinutes: goals.reduce(
      (sum, goal, index) => sum + goal.blockMinutes * getItemAt(unplacedCounts, index),
      0,
    ),
    unplacedBlockCount: sumBy(unplacedCounts, (count) => count),
  };
}

/** Whether `candidate` gives every required goal at least as many blocks as `baseline` does. */
export function keepsRequiredGoals(
  candidate: Candidate,
  baseline: Candidate,
  goals: readonly PlannerGoal[],
): boolean {
  return goals.every(
    (goal, index) =>
      !goal.required ||
      getItemAt(candidate.unplacedCounts, index) <= getItemAt(baseline.unplacedCounts, index),
  );
}

/** Returns empty copies of two random days that have free time, or of the only one. */
export function clearRandomDays({ baseWeek, getRandomInteger }: SearchSpace): DaySchedule[] {
  const availableDays = baseWeek.filter((day) => day.freeSlots.length > 0);
  return shuffleItems(availableDays, getRandomInteger).slice(0, 2).map(copyDaySchedule);
}

export function replaceDays(week: WeekSchedule, days: readonly DaySchedule[]): WeekSchedule {
  return week.map((day) => days.find(({ weekday }) => weekday === day.weekday) ?? day);
}

/** One entry for each block that `week` lacks, in random order. */
export function listUnplacedBlocks(
  week: WeekSchedule,
  { goals, getRandomInteger }: SearchSpace,
): PlannerGoal[] {
  return shuffleItems(
    goals.flatMap((goal) => new Array<PlannerGoal>(countUnplacedBlocks(week, goal)).fill(goal)),
    getRandomInteger,
  );
}

function hasSpareCapacity(week: WeekSchedule, { baseWeek, rules }: SearchSpace): boolean {
  const blockCapacity = sumBy(baseWeek, (day) =>
    Math.min(day.freeSlots.length, Math.max(0, rules.maxBlocksPerDay - day.spans.length)),
  );
  return (
    week.some((day) => day.freeSlots.length > 0) &&
    sumBy(week, (day) => day.scheduledBlocks.length) < blockCapacity
  );
}

function insertBlocks(days: readonly DaySchedule[], blocks: readonly PlannerGoal[], rules: PlanRules): void {
  const reversedDays = days.slice().reverse();
  blocks.forEach((goal, index) => {
    (index % 2 === 0 ? days : reversedDays).some((day) => insertBlock(day, goal, rules));
  });
}

/** Inserts what still fits: a round can free time on a day that it did not clear blocks for. */
function fillRemainingTime(week: WeekSchedule, space: SearchSpace): WeekSchedule {
  const filledWeek = week.map(copyDaySchedule);
  for (const goal of space.goals) {
    for (const day of filledWeek) {
      let remainingCount = countUnplacedBlocks(filledWeek, goal);
      while (remainingCount > 0 && insertBlock(day, goal, space.rules)) remainingCount--;
    }
  }
  return filledWeek;
}

/**
 * A randomized local search. Each round clears two days, reinserts their blocks with the unplaced ones in random
 * order, and continues from the result unless it is worse. `firstPassWeek` is returned unless a round fits more.
 */
export function repairWeek(firstPassWeek: WeekSchedule, space: SearchSpace): WeekSchedule {
  const baseline = evaluateWeek(firstPassWeek, space.goals);
  let current = baseline;
  let best = baseline;
  let reinsertedCount = 0;

  for (let round = 0; round < MAX_ROUNDS && reinsertedCount < MAX_REINSERTED_BLOCKS; round++) {
    if (best.unplacedMinutes === 0 || !hasSpareCapacity(best.week, space)) break;

    const clearedDays = clearRandomDays(space);
    const week = replaceDays(current.week, clearedDays);
    const blocks = listUnplacedBlocks(week, space);
    insertBlocks(clearedDays, blocks, space.rules);
    reinsertedCount += blocks.length;

    const candidate = evaluateWeek(week, space.goals);
    if (
      candidate.unplacedMinutes > current.unplacedMinutes ||
      !keepsRequiredGoals(candidate, baseline, space.goals)
    )
      continue;
    current = candidate;
    if (
      candidate.unplacedMinutes < best.unplacedMinutes &&
      candidate.unplacedBlockCount <= baseline.unplacedBlockCount
    )
      best = candidate;
  }
  return best === baseline ? firstPassWeek : fillRemainingTime(best.week, space);
}
