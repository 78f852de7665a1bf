/** A wall-clock time as HH:MM, from 00:00 to 24:00. */
export type TimeOfDay = string;

export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 1440;
export const MILLISECONDS_PER_SECOND = 1000;
export const MILLISECONDS_PER_MINUTE = 60_000;

export function toMinuteOfDay(time: TimeOfDay): number {
  return Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3));
}

export function toTimeOfDay(minuteOfDay: number): TimeOfDay {
  return `${padTwoDigits(Math.floor(minuteOfDay / MINUTES_PER_HOUR))}:${padTwoDigits(minuteOfDay % MINUTES_PER_HOUR)}`;
}

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
