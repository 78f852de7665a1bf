import type { CalendarEvent, CalendarPort } from '../../src/services/ports/calendar';

export type FakeCalendarData = {
  calendars: { id: string; isOwn: boolean }[];
  events: CalendarEvent[];
  lastId: number;
};

export type FakeCalendar = CalendarPort & {
  data: FakeCalendarData;
  isPermissionGranted: boolean;
  isCreationRefused: boolean;
  /** How many more event writes succeed before each one rejects. */
  remainingWriteCount: number;
};

type FakeCalendarOptions = {
  platform: string;
  data?: FakeCalendarData;
  onChange?: (data: FakeCalendarData) => void;
};

/** Reproduces how iOS and Android differ for a missing event and for the range of a query. */
export function createFakeCalendar({
  platform,
  data = { calendars: [], events: [], lastId: 0 },
  onChange,
}: FakeCalendarOptions): FakeCalendar {
  const isAndroid = platform === 'android';
  const findEvent = (eventId: string) => data.events.find((event) => event.id === eventId);

  function assertPermission(): void {
    if (!calendar.isPermissionGranted) throw new Error('The calendar permission is missing');
  }

  function applyWrite<T>(mutate: () => T): T {
    assertPermission();
    const result = mutate();
    onChange?.(data);
    return result;
  }

  function applyEventWrite<T>(mutate: () => T): T {
    if (calendar.remainingWriteCount-- <= 0) throw new Error('The event could not be written');
    return applyWrite(mutate);
  }

  const calendar: FakeCalendar = {
    data,
    isPermissionGranted: true,
    isCreationRefused: false,
    remainingWriteCount: Infinity,
    requestPermission: async () => calendar.isPermissionGranted,
    async listOwnCalendarIds() {
      assertPermission();
      return data.calendars.filter(({ isOwn }) => isOwn).map(({ id }) => id);
    },
    createCalendar: async () =>
      applyWrite(() => {
        if (calendar.isCreationRefused) throw new Error('No source accepts a new calendar');
        const id = String(++data.lastId);
        data.calendars.push({ id, isOwn: true });
        return id;
      }),
    deleteCalendar: async (calendarId) =>
      applyWrite(() => {
        data.calendars = data.calendars.filter(({ id }) => id !== calendarId);
        data.events = data.events.filter((event) => event.calendarId !== calendarId);
      }),
    async listEvents(calendarId, start, end) {
      assertPermission();
      return data.events
        .filter((event) => event.calendarId === calendarId)
        .filter(({ startTimestamp, endTimestamp }) =>
          isAndroid
            ? startTimestamp >= start && endTimestamp <= end
            : startTimestamp < end && endTimestamp > start,
        );
    },
    async getEvent(eventId) {
      assertPermission();
      return findEvent(eventId) ?? null;
    },
    createEvent: async (calendarId, details) =>
      applyEventWrite(() => {
        if (!data.calendars.some(({ id }) => id === calendarId))
          throw new Error(`Calendar ${calendarId} does not exist`);
        const id = String(++data.lastId);
        data.events.push({ ...details, id, calendarId });
        return id;
      }),
    updateEvent: async (eventId, details) =>
      applyEventWrite(() => {
        if (!findEvent(eventId) && !isAndroid) throw new Error('ERR_EVENT_NOT_FOUND');
        data.events = data.events.map((event) => (event.id === eventId ? { ...event, ...details } : event));
      }),
    deleteEvent: async (eventId) =>
      applyEventWrite(() => {
        if (!findEvent(eventId) && isAndroid) throw new Error('E_EVENT_NOT_DELETED');
        data.events = data.events.filter((event) => event.id !== eventId);
      }),
  };
  return calendar;
}
