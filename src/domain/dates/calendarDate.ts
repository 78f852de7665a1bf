import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';
import { createRange } from '../collections';

dayjs.extend(utc);

/** A date as YYYY-MM-DD. Arithmetic on it runs in UTC, where every day has 24 hours. */
export type LocalDate = string;

/** Both ends are inclusive. */
export type DateRange = { start: LocalDate; end: LocalDate };

export type PeriodUnit = 'week' | 'month';

export const DAYS_PER_WEEK = 7;
/** Weekday 0 is Monday. */
export const WEEKDAYS = createRange(DAYS_PER_WEEK);

const MILLISECONDS_PER_DAY = 86_400_000;
/** 1970-01-01 was a Thursday. */
const EPOCH_WEEKDAY = 3;

export function parseDate(date: LocalDate): Dayjs {
  return dayjs.utc(Date.parse(date));
}

function serializeDate(date: Dayjs): LocalDate {
  return date.toISOString().slice(0, 10);
}

/** Days since 1970-01-01. Loops over the whole history use it, because dayjs is too slow for them on Hermes. */
export function getEpochDay(date: LocalDate): number {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

export function getWeekdayOfEpochDay(epochDay: number): number {
  return (epochDay + EPOCH_WEEKDAY) % DAYS_PER_WEEK;
}

export function getWeekday(date: LocalDate): number {
  return getWeekdayOfEpochDay(getEpochDay(date));
}

export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return getEpochDay(to) - getEpochDay(from);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return serializeDate(parseDate(date).add(dayCount, 'day'));
}

export function getWeekStart(date: LocalDate): LocalDate {
  return addDays(date, -getWeekday(date));
}

export function listDates({ start, end }: DateRange): LocalDate[] {
  return createRange(countDaysBetween(start, end) + 1).map((offset) => addDays(start, offset));
}

export function getTrailingRange(end: LocalDate, dayCount: number): DateRange {
  return { start: addDays(end, 1 - dayCount), end };
}

/** Returns the week (Monday to Sunday) or calendar month that is `offset` periods after the one with `date`. */
export function getPeriod(date: LocalDate, unit: PeriodUnit, offset = 0): DateRange {
  const currentStart = unit === 'week' ? parseDate(getWeekStart(date)) : parseDate(date).startOf('month');
  const start = currentStart.add(offset, unit);
  return { start: serializeDate(start), end: serializeDate(start.add(1, unit).subtract(1, 'day')) };
}
