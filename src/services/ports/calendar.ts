import type { EventDetails } from '../../domain/planning/calendarEvents';

export type CalendarEvent = EventDetails & { id: string; calendarId: string };

/** Callers await one call at a time: Android parses dates with a shared formatter that is not thread-safe. */
export interface CalendarPort {
  requestPermission(): Promise<boolean>;
  /** The calendars that this app created, recognized by name. */
  listOwnCalendarIds(): Promise<string[]>;
  createCalendar(): Promise<string>;
  deleteCalendar(calendarId: string): Promise<void>;
  /** Not an existence check: Android omits hidden calendars and events that cross the range. */
  listEvents(calendarId: string, startTimestamp: number, endTimestamp: number): Promise<CalendarEvent[]>;
  /** Resolves `null` when the event does not exist. */
  getEvent(eventId: string): Promise<CalendarEvent | null>;
  createEvent(calendarId: string, details: EventDetails): Promise<string>;
  /** For a missing event, iOS rejects and Android resolves. */
  updateEvent(eventId: string, details: EventDetails): Promise<void>;
  /** For a missing event, iOS resolves and Android rejects. */
  deleteEvent(eventId: string): Promise<void>;
}
