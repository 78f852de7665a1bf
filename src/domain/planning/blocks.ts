import { compareStrings } from '../collections';
import type { LocalDateTime } from '../dates/localTime';
import { toMinuteOfDay } from '../dates/timeOfDay';
import type { PlanBlock } from '../schema/plan';

export const SLOT_MINUTES = 15;

export type Placement = Pick<PlanBlock, 'activityId' | 'date' | 'start' | 'minutes'>;

export function getBlockStart({ date, start }: Pick<Placement, 'date' | 'start'>): LocalDateTime {
  return { date, minuteOfDay: toMinuteOfDay(start) };
}

export function getEndMinute({ start, minutes }: Placement): number {
  return toMinuteOfDay(start) + minutes;
}

export function areOverlapping(left: Placement, right: Placement): boolean {
  return (
    left.date === right.date &&
    toMinuteOfDay(left.start) < getEndMinute(right) &&
    toMinuteOfDay(right.start) < getEndMinute(left)
  );
}

export function sortBlocks<T extends Placement>(blocks: readonly T[]): T[] {
  return blocks
    .slice()
    .sort((left, right) => compareStrings(left.date, right.date) || compareStrings(left.start, right.start));
}
