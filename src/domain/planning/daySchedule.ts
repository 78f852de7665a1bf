import { SLOT_MINUTES } from './blocks';
import type { PlanRules, UnplacedReason } from '../schema/plan';
import type { BlockMinutes } from '../schema/primitives';

export type PlannerGoal = {
  activityId: string;
  targetBlocks: number;
  blockMinutes: BlockMinutes;
  required: boolean;
  /** The most blocks of this goal on one day. */
  dailyCap?: number;
};

/** A slot is an index into the day's 15-minute intervals. `endSlot` is exclusive. */
export type SlotSpan = { activityId: string; startSlot: number; endSlot: number };

export type ScheduledBlock = SlotSpan & { goal: PlannerGoal };

/** One day of a plan in progress. `insertBlock` mutates it. */
export type DaySchedule = {
  weekday: number;
  /** Ascending. */
  freeSlots: number[];
  /** The kept blocks and the scheduled blocks. */
  spans: SlotSpan[];
  scheduledBlocks: ScheduledBlock[];
  blockCounts: Record<string, number>;
};

export function createDaySchedule(
  weekday: number,
  availableSlots: readonly number[],
  keptSpans: readonly SlotSpan[],
): DaySchedule {
  const blockCounts: Record<string, number> = Object.create(null);
  for (const { activityId } of keptSpans) blockCounts[activityId] = (blockCounts[activityId] ?? 0) + 1;
  const freeSlots = availableSlots.filter(
    (slot) => !keptSpans.some((span) => span.startSlot <= slot && slot < span.endSlot),
  );
  return { weekday, freeSlots, spans: keptSpans.slice(), scheduledBlocks: [], blockCounts };
}

export function copyDaySchedule(day: DaySchedule): DaySchedule {
  return {
    weekday: day.weekday,
    freeSlots: day.freeSlots.slice(),
    spans: day.spans.slice(),
    scheduledBlocks: day.scheduledBlocks.slice(),
    blockCounts: Object.assign(Object.create(null), day.blockCounts),
  };
}

export function countGoalBlocks(day: DaySchedule, goal: PlannerGoal): number {
  return day.blockCounts[goal.activityId] ?? 0;
}

function getSlotCount(goal: PlannerGoal): number {
  return goal.blockMinutes / SLOT_MINUTES;
}

/** The length of the run of consecutive blocks that a new block from `startSlot` to `endSlot` would be part of. */
function getRunLength(goalSpans: readonly SlotSpan[], startSlot: number, endSlot: number): number {
  const neighbor = goalSpans.find((span) => span.endSlot === startSlot || span.startSlot === endSlot);
  if (!neighbor) return 1;
  return (
    1 + getRunLength(goalSpans, Math.min(startSlot, neighbor.startSlot), Math.max(endSlot, neighbor.endSlot))
  );
}

/** Whether `slotCount` contiguous free slots begin at `freeSlots[index]`. */
function hasRoomAt({ freeSlots }: DaySchedule, slot: number, index: number, slotCount: number): boolean {
  return freeSlots[index + slotCount - 1] === slot + slotCount - 1;
}

function getCountConstraint(day: DaySchedule, goal: PlannerGoal, rules: PlanRules): UnplacedReason | null {
  if (day.spans.length >= rules.maxBlocksPerDay) return 'max-blocks-per-day';
  return countGoalBlocks(day, goal) >= (goal.dailyCap ?? Infinity) ? 'daily-max' : null;
}

/** Inserts one block at the first valid slot from `minSlot` on. Returns whether there was one. */
export function insertBlock(day: DaySchedule, goal: PlannerGoal, rules: PlanRules, minSlot = 0): boolean {
  if (getCountConstraint(day, goal, rules) !== null) return false;

  const { activityId } = goal;
  const slotCount = getSlotCount(goal);
  const blockCount = countGoalBlocks(day, goal);
  // With fewer blocks than the limit on this day, no position can exceed it.
  const goalSpans =
    blockCount < rules.maxConsecutive ? null : day.spans.filter((span) => span.activityId === activityId);
  const freeIndex = day.freeSlots.findIndex(
    (slot, index) =>
      slot >= minSlot &&
      hasRoomAt(day, slot, index, slotCount) &&
      (goalSpans === null || getRunLength(goalSpans, slot, slot + slotCount) <= rules.maxConsecutive),
  );
  const startSlot = day.freeSlots[freeIndex];
  if (startSlot === undefined) return false;

  const block = { activityId, startSlot, endSlot: startSlot + slotCount, goal };
  day.freeSlots.splice(freeIndex, slotCount);
  day.spans.push(block);
  day.scheduledBlocks.push(block);
  day.blockCounts[activityId] = blockCount + 1;
  return true;
}

/** Names the rule that keeps `goal` out of a day with room for it, or else the lack of room. */
export function getUnplacedReason(
  days: readonly DaySchedule[],
  goal: PlannerGoal,
  rules: PlanRules,
): UnplacedReason {
  const dayWithRoom = days.find((day) =>
    day.freeSlots.some((slot, index) => hasRoomAt(day, slot, index, getSlotCount(goal))),
  );
  if (!dayWithRoom) return 'no-free-time';
  return getCountConstraint(dayWithRoom, goal, rules) ?? 'max-consecutive';
}
