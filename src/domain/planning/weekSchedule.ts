import { createRange, sumBy } from '../collections';
import { mergeWindows } from './availability';
import { getEndMinute, type Placement, SLOT_MINUTES, sortBlocks } from './blocks';
import {
  countGoalBlocks,
  createDaySchedule,
  type DaySchedule,
  type PlannerGoal,
  type SlotSpan,
} from './daySchedule';
import { addDays, type LocalDate, WEEKDAYS } from '../dates/calendarDate';
import type { LocalDateTime } from '../dates/localTime';
import { MINUTES_PER_DAY, toMinuteOfDay, toTimeOfDay } from '../dates/timeOfDay';
import type { AvailabilityWindow, PlanRules } from '../schema/plan';

export type PlannerInput = {
  weekStart: LocalDate;
  goals: PlannerGoal[];
  availability: AvailabilityWindow[];
  rules: PlanRules;
  /** Blocks that stay where they are. They count toward targets and rules, and are not returned. */
  keptBlocks?: Placement[];
  /** No block starts before this. */
  earliestStart?: LocalDateTime;
  /** An arrangement that the result differs from, where another one exists. */
  previousPlacements?: Placement[];
};

/** The seven days, indexed by weekday. */
export type WeekSchedule = readonly DaySchedule[];

function getEarliestMinute(date: LocalDate, earliestStart: LocalDateTime | undefined): number {
  if (!earliestStart || date > earliestStart.date) return 0;
  return date === earliestStart.date ? earliestStart.minuteOfDay : MINUTES_PER_DAY;
}

function listSlots(window: AvailabilityWindow, earliestMinute: number): number[] {
  const startSlot = Math.ceil(Math.max(toMinuteOfDay(window.start), earliestMinute) / SLOT_MINUTES);
  const endSlot = Math.floor(toMinuteOfDay(window.end) / SLOT_MINUTES);
  return createRange(Math.max(0, endSlot - startSlot)).map((offset) => startSlot + offset);
}

function toSlotSpan(block: Placement): SlotSpan {
  return {
    activityId: block.activityId,
    startSlot: Math.floor(toMinuteOfDay(block.start) / SLOT_MINUTES),
    endSlot: Math.ceil(getEndMinute(block) / SLOT_MINUTES),
  };
}

/** The week with its kept blocks and nothing else. */
export function createBaseSchedule({
  weekStart,
  availability,
  keptBlocks = [],
  earliestStart,
}: PlannerInput): WeekSchedule {
  const windows = mergeWindows(availability);
  return WEEKDAYS.map((weekday) => {
    const date = addDays(weekStart, weekday);
    const earliestMinute = getEarliestMinute(date, earliestStart);
    const slots = windows
      .filter((window) => window.weekday === weekday)
      .flatMap((window) => listSlots(window, earliestMinute));
    return createDaySchedule(
      weekday,
      slots,
      keptBlocks.filter((block) => block.date === date).map(toSlotSpan),
    );
  });
}

export function countUnplacedBlocks(week: WeekSchedule, goal: PlannerGoal): number {
  return Math.max(0, goal.targetBlocks - sumBy(week, (day) => countGoalBlocks(day, goal)));
}

export function listPlacements(week: WeekSchedule, weekStart: LocalDate): Placement[] {
  return week.flatMap((day) => {
    const date = addDays(weekStart, day.weekday);
    const placements = day.scheduledBlocks.map(({ goal, startSlot }) => ({
      activityId: goal.activityId,
      date,
      start: toTimeOfDay(startSlot * SLOT_MINUTES),
      minutes: goal.blockMinutes,
    }));
    return sortBlocks(placements);
  });
}
