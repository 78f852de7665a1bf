import type * as ExpoCalendar from 'expo-calendar/legacy';
import { PALETTE } from '../../domain/palette';
import type { EventDetails } from '../../domain/planning/calendarEvents';
import type { CalendarEvent, CalendarPort } from '../ports/calendar';

type CalendarModule = typeof ExpoCalendar;

const CALENDAR_TITLE = 'Whirligig';
const ANDROID_CALENDAR_NAME = 'app.whirligig.plan';
const CALENDAR_COLOR = PALETTE[0].color;
const EVENT_NOT_FOUND_CODES: readonly unknown[] = ['ERR_EVENT_NOT_FOUND', 'E_EVENT_NOT_FOUND'];

function isEventNotFoundError(error: unknown): boolean {
  return (
    typeof error === 'object' &&
    error !== null &&
    'code' in error &&
    EVENT_NOT_FOUND_CODES.includes(error.code)
  );
}

function toCalendarEvent(event: ExpoCalendar.Event): CalendarEvent {
  return {
    id: event.id,
    calendarId: event.calendarId,
    // Both platforms can return null for these two, despite the types.
    title: event.title ?? '',
    notes: event.notes ?? '',
    startTimestamp: new Date(event.startDate).getTime(),
    endTimestamp: new Date(event.endDate).getTime(),
  };
}

function toEventFields({
  title,
  notes,
  startTimestamp,
  endTimestamp,
}: EventDetails): Partial<ExpoCalendar.Event> {
  return {
    title,
    notes,
    startDate: new Date(startTimestamp),
    endDate: new Date(endTimestamp),
    allDay: false,
  };
}

function createAndroidCalendar(module: CalendarModule): Promise<string> {
  return module.createCalendarAsync({
    title: CALENDAR_TITLE,
    name: ANDROID_CALENDAR_NAME,
    color: CALENDAR_COLOR,
    // Android deletes a calendar whose account does not exist, unless the account is local.
    source: { isLocalAccount: true, name: CALENDAR_TITLE, type: 'LOCAL' },
    ownerAccount: CALENDAR_TITLE,
    accessLevel: module.CalendarAccessLevel.OWNER,
    isVisible: true,
    isSynced: true,
  });
}

/** Some accounts refuse new calendars, so this tries the default source, then the CalDAV ones, then the local one. */
async function createIosCalendar(module: CalendarModule): Promise<string> {
  const sources = await module.getSourcesAsync();
  const fallbackSourceIds = [module.SourceType.CALDAV, module.SourceType.LOCAL].flatMap((type) =>
    sources.filter((source) => source.type === type).map((source) => source.id),
  );
  const errors: unknown[] = [];
  // Without a sourceId the module uses the source of the default calendar.
  for (const sourceId of [undefined, ...fallbackSourceIds]) {
    try {
      return await module.createCalendarAsync({
        title: CALENDAR_TITLE,
        color: CALENDAR_COLOR,
        entityType: module.EntityTypes.EVENT,
        ...(sourceId && { sourceId }),
      });
    } catch (error) {
      errors.push(error);
    }
  }
  throw new Error(`createCalendarAsync failed for all ${errors.length} sources`, { cause: errors });
}

export function createExpoCalendar(
  loadModule: () => Promise<CalendarModule>,
  platform: string,
): CalendarPort {
  const isAndroid = platform === 'android';
  return {
    async requestPermission() {
      const module = await loadModule();
      return (await module.requestCalendarPermissionsAsync()).granted;
    },
    async listOwnCalendarIds() {
      const module = await loadModule();
      // Without the entity type, iOS also requires the Reminders permission.
      const calendars = await module.getCalendarsAsync(module.EntityTypes.EVENT);
      return calendars
        .filter(
          ({ title, name, allowsModifications }) =>
            title === CALENDAR_TITLE && allowsModifications && (!isAndroid || name === ANDROID_CALENDAR_NAME),
        )
        .map((calendar) => calendar.id);
    },
    async createCalendar() {
      const module = await loadModule();
      return isAndroid ? createAndroidCalendar(module) : createIosCalendar(module);
    },
    async deleteCalendar(calendarId) {
      const module = await loadModule();
      await module.deleteCalendarAsync(calendarId);
    },
    async listEvents(calendarId, startTimestamp, endTimestamp) {
      const module = await loadModule();
      const events = await module.getEventsAsync(
        [calendarId],
        new Date(startTimestamp),
        new Date(endTimestamp),
      );
      // On iOS an unknown calendarId can match every calendar.
      return events.filter((event) => event.calendarId === calendarId).map(toCalendarEvent);
    },
    async getEvent(eventId) {
      const module = await loadModule();
      try {
        return toCalendarEvent(await module.getEventAsync(eventId));
      } catch (error) {
        if (isEventNotFoundError(error)) return null;
        throw error;
      }
    },
    async createEvent(calendarId, details) {
      const module = await loadModule();
      return module.createEventAsync(calendarId, toEventFields(details));
    },
    async updateEvent(eventId, details) {
      const module = await loadModule();
      // An update resets the fields that it omits, so the user's own are sent back. iOS reports its time zone as an
      // abbreviation that it would reject, and keeps the zone when it is omitted.
      const { alarms, location, availability, timeZone } = await module.getEventAsync(eventId);
      await module.updateEventAsync(eventId, {
        ...toEventFields(details),
        alarms,
        availability,
        ...(location && { location }),
        ...(isAndroid && { timeZone }),
      });
    },
    async deleteEvent(eventId) {
      const module = await loadModule();
      await module.deleteEventAsync(eventId);
    },
  };
}
