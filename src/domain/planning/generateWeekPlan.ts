import { WEEKDAYS } from '../dates/calendarDate';
import { type GetRandomInteger, shuffleItems } from '../random';
import { type Placement, sortBlocks } from './blocks';
import { getUnplacedReason } from './daySchedule';
import { runFirstPass } from './firstPass';
import { repairWeek } from './repair';
import { varyWeek } from './variation';
import {
  countUnplacedBlocks,
  createBaseSchedule,
  listPlacements,
  type PlannerInput,
  type WeekSchedule,
} from './weekSchedule';
import type { UnplacedGoal } from '../schema/plan';

export type PlannerResult = { placements: Placement[]; unplacedGoals: UnplacedGoal[] };

function serializePlacements(placements: readonly Placement[]): string {
  return sortBlocks(placements)
    .map(({ activityId, date, start }) => `${date} ${start} ${activityId}`)
    .join();
}

export function generateWeekPlan(input: PlannerInput, getRandomInteger: GetRandomInteger): PlannerResult {
  const { weekStart, goals, rules, previousPlacements } = input;
  const space = { baseWeek: createBaseSchedule(input), goals, rules, getRandomInteger };
  const weekdayOrder =
    previousPlacements && rules.spread ? shuffleItems(WEEKDAYS, getRandomInteger) : WEEKDAYS;
  let week = repairWeek(runFirstPass(space.baseWeek, goals, rules, weekdayOrder), space);

  if (previousPlacements) {
    const previousArrangement = serializePlacements(previousPlacements);
    const isDifferent = (candidate: WeekSchedule) =>
      serializePlacements(listPlacements(candidate, weekStart)) !== previousArrangement;
    if (!isDifferent(week)) week = varyWeek(week, space, isDifferent);
  }

  return {
    placements: listPlacements(week, weekStart),
    unplacedGoals: goals.flatMap((goal) => {
      const blockCount = countUnplacedBlocks(week, goal);
      return blockCount === 0
        ? []
        : { activityId: goal.activityId, blockCount, reason: getUnplacedReason(week, goal, rules) };
    }),
  };
}
