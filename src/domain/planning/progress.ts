import { findById } from '../collections';
import { areOverlapping, getEndMinute, sortBlocks } from './blocks';
import { findSavedPlan } from './weekPlans';
import { getWeekStart, type LocalDate } from '../dates/calendarDate';
import { isBefore, type LocalDateTime } from '../dates/localTime';
import type { AppDocument } from '../schema/document';
import type { Completion } from '../schema/history';
import type { PlanBlock, WeekPlan } from '../schema/plan';

function listOpenBlocks(plans: readonly WeekPlan[], date: LocalDate): PlanBlock[] {
  const blocks = findSavedPlan(plans, getWeekStart(date))?.blocks ?? [];
  return sortBlocks(blocks.filter((block) => block.date === date && !block.done));
}

/** Today's first open block that has not ended yet, or else the first one that was missed. */
export function findNextBlock(
  { weekPlans, activities }: Pick<AppDocument, 'weekPlans' | 'activities'>,
  today: LocalDate,
  now: LocalDateTime,
): PlanBlock | undefined {
  const blocks = listOpenBlocks(weekPlans, today).filter(
    (block) => findById(activities, block.activityId)?.archived === false,
  );
  return (
    blocks.find((block) => isBefore(now, { date: block.date, minuteOfDay: getEndMinute(block) })) ?? blocks[0]
  );
}

function findWorkedBlocks(plans: readonly WeekPlan[], completion: Completion): PlanBlock[] {
  if (completion.planBlockId !== null) {
    const plan = plans.findLast(
      ({ status, blocks }) => status !== 'draft' && findById(blocks, completion.planBlockId),
    );
    const block = plan && findById(plan.blocks, completion.planBlockId);
    if (block && !block.done) return [block];
  }
  const openBlocks = listOpenBlocks(plans, completion.localDate).filter(
    (block) => block.activityId === completion.activityId,
  );
  if (!openBlocks[0]) return [];
  return openBlocks.slice(0, Math.max(1, Math.round(completion.minutes / openBlocks[0].minutes)));
}

/**
 * Marks the saved plan's blocks that `completion` worked. A draft of that week gets the same done blocks, in place of
 * any block that overlaps them, so that saving the draft loses no progress.
 */
export function markBlocksDone(plans: WeekPlan[], completion: Completion): WeekPlan[] {
  const doneBlocks = findWorkedBlocks(plans, completion).map((block) => ({
    ...block,
    done: true,
    completionId: completion.id,
  }));
  if (!doneBlocks[0]) return plans;

  const weekStart = getWeekStart(doneBlocks[0].date);
  const isReplaced = (block: PlanBlock) =>
    doneBlocks.some((doneBlock) => doneBlock.id === block.id || areOverlapping(doneBlock, block));
  return plans.map((plan) =>
    plan.weekStart === weekStart
      ? { ...plan, blocks: sortBlocks([...plan.blocks.filter((block) => !isReplaced(block)), ...doneBlocks]) }
      : plan,
  );
}

export function reopenBlocks(plans: readonly WeekPlan[], completionId: string): WeekPlan[] {
  const isAffected = (block: PlanBlock) => block.completionId === completionId;
  return plans.map((plan) =>
    plan.blocks.some(isAffected)
      ? {
          ...plan,
          blocks: plan.blocks.map((block) =>
            isAffected(block) ? { ...block, done: false, completionId: null } : block,
          ),
        }
      : plan,
  );
}
