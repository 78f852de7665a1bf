import { getItemAt } from '../collections';
import { countDaysBetween, getPeriod, type LocalDate, parseDate } from '../dates/calendarDate';
import { MINUTES_PER_HOUR, padTwoDigits } from '../dates/timeOfDay';

const WEEKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

export function formatWeekday(weekday: number): string {
  return getItemAt(WEEKDAY_NAMES, weekday);
}

export function formatShortWeekday(weekday: number): string {
  return formatWeekday(weekday).slice(0, 3);
}

/** "13:30", or on a 12-hour clock "1:30 PM" and "1 PM". */
export function formatTime(minuteOfDay: number, is24HourClock: boolean): string {
  const hour = Math.floor(minuteOfDay / MINUTES_PER_HOUR);
  const minute = minuteOfDay % MINUTES_PER_HOUR;
  if (is24HourClock) return `${hour}:${padTwoDigits(minute)}`;

  const minuteSuffix = minute === 0 ? '' : `:${padTwoDigits(minute)}`;
  return `${hour % 12 || 12}${minuteSuffix} ${hour % 24 < 12 ? 'AM' : 'PM'}`;
}

export function formatDayOfMonth(date: LocalDate): string {
  return parseDate(date).format('D');
}

export function formatShortDate(date: LocalDate): string {
  return parseDate(date).format('MMM D');
}

export function formatLongDate(date: LocalDate): string {
  return parseDate(date).format('dddd, MMM D');
}

export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  const daysAgo = countDaysBetween(date, today);
  if (daysAgo === 0) return 'Today';
  return daysAgo === 1 ? 'Yesterday' : formatLongDate(date);
}

export function formatMonth(date: LocalDate): string {
  return parseDate(date).format('MMMM YYYY');
}

/** "Jan 11 – 17" or "Dec 28 – Jan 3". */
export function formatWeek(date: LocalDate): string {
  const { start, end } = getPeriod(date, 'week');
  const isWithinOneMonth = parseDate(start).isSame(parseDate(end), 'month');
  return `${formatShortDate(start)} – ${isWithinOneMonth ? formatDayOfMonth(end) : formatShortDate(end)}`;
}
