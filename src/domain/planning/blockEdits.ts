import { findById, removeById, updateById } from '../collections';
import type { ChangeContext } from '../context';
import { areOverlapping, getEndMinute, sortBlocks } from './blocks';
import { findVisiblePlan, storeDraft } from './weekPlans';
import { getWeekStart } from '../dates/calendarDate';
import { isBefore, type LocalDateTime, toLocalDateTime } from '../dates/localTime';
import { MINUTES_PER_DAY, toTimeOfDay } from '../dates/timeOfDay';
import type { AppDocument } from '../schema/document';
import type { PlanBlock, WeekPlan } from '../schema/plan';

export type MoveError = 'done' | 'past' | 'outside-week' | 'occupied';

function getMovedBlock(block: PlanBlock, destination: LocalDateTime): PlanBlock {
  return { ...block, date: destination.date, start: toTimeOfDay(destination.minuteOfDay), moved: true };
}

/** A destination outside the availability windows, or one that breaks a plan rule, is the user's choice. */
export function getMoveError(
  plan: WeekPlan,
  block: PlanBlock,
  destination: LocalDateTime,
  now: LocalDateTime,
): MoveError | null {
  const movedBlock = getMovedBlock(block, destination);
  if (block.done) return 'done';
  if (getWeekStart(destination.date) !== plan.weekStart || getEndMinute(movedBlock) > MINUTES_PER_DAY)
    return 'outside-week';
  if (isBefore(destination, now)) return 'past';
  return plan.blocks.some((other) => other.id !== block.id && areOverlapping(other, movedBlock))
    ? 'occupied'
    : null;
}

/** Edits never change a saved plan: the first one copies it to a draft. */
function storeEditedBlocks(
  document: AppDocument,
  plan: WeekPlan,
  blocks: PlanBlock[],
  context: ChangeContext,
): AppDocument {
  const id = plan.status === 'draft' ? plan.id : context.generateId();
  return { ...document, weekPlans: storeDraft(document.weekPlans, { ...plan, id, status: 'draft', blocks }) };
}

function findBlock(
  document: AppDocument,
  { id, date }: PlanBlock,
): { plan: WeekPlan; block: PlanBlock } | undefined {
  const plan = findVisiblePlan(document.weekPlans, getWeekStart(date));
  const block = plan && findById(plan.blocks, id);
  return plan && block && { plan, block };
}

/** Returns the same object when the move is refused. */
export function moveBlock(
  document: AppDocument,
  target: PlanBlock,
  destination: LocalDateTime,
  context: ChangeContext,
): AppDocument {
  const match = findBlock(document, target);
  if (!match) return document;
  const { plan, block } = match;
  if (getMoveError(plan, block, destination, toLocalDateTime(context.timestamp, context.timeZone)))
    return document;
  return storeEditedBlocks(
    document,
    plan,
    sortBlocks(updateById(plan.blocks, block.id, getMovedBlock(block, destination))),
    context,
  );
}

/** A done block stays. */
export function removeBlock(document: AppDocument, target: PlanBlock, context: ChangeContext): AppDocument {
  const match = findBlock(document, target);
  if (!match || match.block.done) return document;
  return storeEditedBlocks(document, match.plan, removeById(match.plan.blocks, target.id), context);
}
