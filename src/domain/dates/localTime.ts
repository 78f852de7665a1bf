import { addDays, type LocalDate } from './calendarDate';
import { MILLISECONDS_PER_MINUTE, MINUTES_PER_DAY, MINUTES_PER_HOUR } from './timeOfDay';

export type TimeZone = { getUtcOffsetMinutes: (timestamp: number) => number };

export type LocalDateTime = { date: LocalDate; minuteOfDay: number };

export function toIsoString(timestamp: number): string {
  return new Date(timestamp).toISOString();
}

export function toLocalDateTime(timestamp: number, timeZone: TimeZone): LocalDateTime {
  const wallClock = new Date(timestamp + timeZone.getUtcOffsetMinutes(timestamp) * MILLISECONDS_PER_MINUTE);
  return {
    date: wallClock.toISOString().slice(0, 10),
    minuteOfDay: wallClock.getUTCHours() * MINUTES_PER_HOUR + wallClock.getUTCMinutes(),
  };
}

/** The date that limits, streaks and stats count `timestamp` under. It changes at `dayStartHour` on the wall clock. */
export function getLocalDate(timestamp: number, timeZone: TimeZone, dayStartHour: number): LocalDate {
  const offsetMinutes = timeZone.getUtcOffsetMinutes(timestamp) - dayStartHour * MINUTES_PER_HOUR;
  return toIsoString(timestamp + offsetMinutes * MILLISECONDS_PER_MINUTE).slice(0, 10);
}

/** The inverse of `getLocalDate`: a time before `dayStartHour` is in the night after `localDate`. */
export function getWallClockTime(
  localDate: LocalDate,
  minuteOfDay: number,
  dayStartHour: number,
): LocalDateTime {
  return {
    date: minuteOfDay < dayStartHour * MINUTES_PER_HOUR ? addDays(localDate, 1) : localDate,
    minuteOfDay,
  };
}

/** A time that DST repeats resolves to its first occurrence; one that DST skips moves forward by the gap. */
export function toTimestamp({ date, minuteOfDay }: LocalDateTime, timeZone: TimeZone): number {
  const wallClock = Date.parse(date) + minuteOfDay * MILLISECONDS_PER_MINUTE;
  const offsetBefore = timeZone.getUtcOffsetMinutes(wallClock - MINUTES_PER_DAY * MILLISECONDS_PER_MINUTE);
  const timestampBefore = wallClock - offsetBefore * MILLISECONDS_PER_MINUTE;
  const offsetAfter = timeZone.getUtcOffsetMinutes(timestampBefore);
  if (offsetAfter === offsetBefore) return timestampBefore;

  const timestampAfter = wallClock - offsetAfter * MILLISECONDS_PER_MINUTE;
  return timeZone.getUtcOffsetMinutes(timestampAfter) === offsetAfter ? timestampAfter : timestampBefore;
}

export function isBefore(left: LocalDateTime, right: LocalDateTime): boolean {
  return left.date === right.date ? left.minuteOfDay < right.minuteOfDay : left.date < right.date;
}
