import { getBlockStart } from './blocks';
import type { LocalDate } from '../dates/calendarDate';
import { type TimeZone, toTimestamp } from '../dates/localTime';
import { MILLISECONDS_PER_MINUTE } from '../dates/timeOfDay';
import type { PlanBlock, WeekPlan } from '../schema/plan';

export type EventDetails = { title: string; notes: string; startTimestamp: number; endTimestamp: number };

/** Identifies an event's block when the stored event id is missing, as after a restore or an interrupted export. */
export type EventMarker = { weekStart: LocalDate; blockId: string };

const MARKER_PATTERN = /whirligig:(\d{4}-\d{2}-\d{2}):([\w-]+)/;

export function parseEventMarker(notes: string): EventMarker | undefined {
  const [, weekStart, blockId] = MARKER_PATTERN.exec(notes) ?? [];
  return weekStart && blockId ? { weekStart, blockId } : undefined;
}

/** `existingNotes` are kept, because the user may have written in them. */
export function createEventDetails(
  plan: WeekPlan,
  block: PlanBlock,
  title: string,
  timeZone: TimeZone,
  existingNotes = 'Planned with Whirligig.',
): EventDetails {
  const startTimestamp = toTimestamp(getBlockStart(block), timeZone);
  const marker = `whirligig:${plan.weekStart}:${block.id}`;
  return {
    title,
    notes: existingNotes.includes(marker) ? existingNotes : `${existingNotes}\n${marker}`.trim(),
    startTimestamp,
    endTimestamp: startTimestamp + block.minutes * MILLISECONDS_PER_MINUTE,
  };
}

export function areEventDetailsEqual(left: EventDetails, right: EventDetails): boolean {
  return (
    left.title === right.title &&
    left.notes === right.notes &&
    left.startTimestamp === right.startTimestamp &&
    left.endTimestamp === right.endTimestamp
  );
}

export type ExportOutcome = {
  calendarId: string;
  eventIdsByBlockId: ReadonlyMap<string, string>;
  deletedEventIds: ReadonlySet<string>;
  /** Every call succeeded. */
  isComplete: boolean;
};

export function applyExportOutcome(plan: WeekPlan, outcome: ExportOutcome): WeekPlan {
  const blocks = plan.blocks.map((block) => ({
    ...block,
    calendarEventId: outcome.eventIdsByBlockId.get(block.id) ?? block.calendarEventId,
  }));
  const removedEventIds = plan.removedEventIds.filter((eventId) => !outcome.deletedEventIds.has(eventId));
  return {
    ...plan,
    blocks,
    removedEventIds,
    calendarId: outcome.calendarId,
    status: outcome.isComplete ? 'exported' : 'saved',
  };
}
