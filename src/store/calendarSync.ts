import { indexById } from '../domain/collections';
import { addDays, DAYS_PER_WEEK } from '../domain/dates/calendarDate';
import type { TimeZone } from '../domain/dates/localTime';
import {
  areEventDetailsEqual,
  createEventDetails,
  type ExportOutcome,
  parseEventMarker,
} from '../domain/planning/calendarEvents';
import type { Activity } from '../domain/schema/activity';
import type { PlanBlock, WeekPlan } from '../domain/schema/plan';
import type { CalendarEvent } from '../services/ports/calendar';
import type { Services } from '../services/ports/services';

export type ExportSummary = {
  added: number;
  updated: number;
  removed: number;
  unchanged: number;
  failed: number;
};

export type ExportProgress = { completedCount: number; totalCount: number };

type SyncOptions = {
  plan: WeekPlan;
  activities: readonly Activity[];
  timeZone: TimeZone;
  onProgress: (progress: ExportProgress) => void;
};

/** Days searched on each side of the week, for events that a time zone change or the user has moved out of it. */
const SEARCH_MARGIN_DAYS = 7;

async function findOrCreateCalendar(
  { calendar }: Services,
  storedCalendarId: string | null,
): Promise<string> {
  const ownCalendarIds = await calendar.listOwnCalendarIds();
  return (
    ownCalendarIds.find((id) => id === storedCalendarId) ?? ownCalendarIds[0] ?? calendar.createCalendar()
  );
}

/** The events whose marker names the plan's week. */
async function listPlanEvents(
  { calendar }: Services,
  calendarId: string,
  { weekStart }: WeekPlan,
): Promise<CalendarEvent[]> {
  const startTimestamp = Date.parse(addDays(weekStart, -SEARCH_MARGIN_DAYS));
  const endTimestamp = Date.parse(addDays(weekStart, DAYS_PER_WEEK + SEARCH_MARGIN_DAYS));
  const events = await calendar.listEvents(calendarId, startTimestamp, endTimestamp);
  return events.filter((event) => parseEventMarker(event.notes)?.weekStart === weekStart);
}

/** Makes the app's own calendar hold one event per block. Rejects when that calendar cannot be found or created. */
export async function syncPlanToCalendar(
  services: Services,
  { plan, activities, timeZone, onProgress }: SyncOptions,
): Promise<{ outcome: ExportOutcome; summary: ExportSummary }> {
  const { calendar, logger } = services;
  const calendarId = await findOrCreateCalendar(services, plan.calendarId);
  const planEvents = await listPlanEvents(services, calendarId, plan);
  const activitiesById = indexById(activities);
  const summary: ExportSummary = { added: 0, updated: 0, removed: 0, unchanged: 0, failed: 0 };
  const eventIdsByBlockId = new Map<string, string>();
  const deletedEventIds = new Set<string>();

  /** Android ids are row numbers, so a stored id can name an event of another calendar or another week. */
  async function getOwnEvent(eventId: string): Promise<CalendarEvent | null> {
    const event = await calendar.getEvent(eventId);
    if (event?.calendarId !== calendarId) return null;
    return (parseEventMarker(event.notes)?.weekStart ?? plan.weekStart) === plan.weekStart ? event : null;
  }

  function findMarkedEventId(block: PlanBlock): string | undefined {
    return planEvents.find((event) => parseEventMarker(event.notes)?.blockId === block.id)?.id;
  }

  async function findBlockEvent(block: PlanBlock): Promise<CalendarEvent | null> {
    const eventId = findMarkedEventId(block) ?? block.calendarEventId;
    const event = eventId === null ? null : await getOwnEvent(eventId);
    return event && (parseEventMarker(event.notes)?.blockId ?? block.id) === block.id ? event : null;
  }

  async function writeBlockEvent(block: PlanBlock): Promise<void> {
    const event = await findBlockEvent(block);
    const details = createEventDetails(
      plan,
      block,
      activitiesById.get(block.activityId)?.name ?? '',
      timeZone,
      event?.notes,
    );
    if (!event) {
      eventIdsByBlockId.set(block.id, await calendar.createEvent(calendarId, details));
      summary.added++;
      return;
    }
    const isUnchanged = areEventDetailsEqual(event, details);
    if (!isUnchanged) await calendar.updateEvent(event.id, details);
    eventIdsByBlockId.set(block.id, event.id);
    summary[isUnchanged ? 'unchanged' : 'updated']++;
  }

  async function deleteObsoleteEvent(eventId: string): Promise<void> {
    // Android can give a removed event's id to an event that this export has just created.
    const isInUse = Array.from(eventIdsByBlockId.values()).includes(eventId);
    if (!isInUse && (await getOwnEvent(eventId))) {
      await calendar.deleteEvent(eventId);
      summary.removed++;
    }
    deletedEventIds.add(eventId);
  }

  const blockEventIds = new Set(plan.blocks.map(findMarkedEventId));
  const obsoleteEventIds = new Set([
    ...plan.removedEventIds,
    ...planEvents.map((event) => event.id).filter((id) => !blockEventIds.has(id)),
  ]);
  const operations = [
    ...plan.blocks.map((block) => () => writeBlockEvent(block)),
    ...Array.from(obsoleteEventIds, (eventId) => () => deleteObsoleteEvent(eventId)),
  ];
  for (const [index, runOperation] of operations.entries()) {
    try {
      await runOperation();
    } catch (error) {
      logger.logError('syncPlanToCalendar', error);
      summary.failed++;
    }
    onProgress({ completedCount: index + 1, totalCount: operations.length });
  }

  return {
    outcome: { calendarId, eventIdsByBlockId, deletedEventIds, isComplete: summary.failed === 0 },
    summary,
  };
}
