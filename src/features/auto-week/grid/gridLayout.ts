import type { ViewStyle } from 'react-native';
import { createRange, getItemAt } from '../../../domain/collections';
import { addDays, DAYS_PER_WEEK, getWeekday, type LocalDate } from '../../../domain/dates/calendarDate';
import type { LocalDateTime } from '../../../domain/dates/localTime';
import { MINUTES_PER_HOUR, toMinuteOfDay } from '../../../domain/dates/timeOfDay';
import { getEndMinute, SLOT_MINUTES } from '../../../domain/planning/blocks';
import type { PlanBlock, WeekPlan } from '../../../domain/schema/plan';

export const TIME_AXIS_WIDTH = 42;
export const ROWS_PER_HOUR = MINUTES_PER_HOUR / SLOT_MINUTES;

const MIN_ROW_HEIGHT = 34;
const MAX_ROW_HEIGHT = 60;
const CELL_MARGIN = 1;

/** A row is one 15-minute slot of a visible hour. */
export type GridLayout = { hours: number[]; rowCount: number; rowHeight: number; columnWidth: number };

export type GridArea = { column: number; row: number; rowSpan: number };

/** The hours that a window or a block touches, ascending. */
function listHoursInUse({ availability, blocks }: WeekPlan): number[] {
  const ranges = [
    ...availability.map(({ start, end }) => ({
      startMinute: toMinuteOfDay(start),
      endMinute: toMinuteOfDay(end),
    })),
    ...blocks.map((block) => ({ startMinute: toMinuteOfDay(block.start), endMinute: getEndMinute(block) })),
  ];
  return createRange(24).filter((hour) =>
    ranges.some(
      ({ startMinute, endMinute }) =>
        startMinute < (hour + 1) * MINUTES_PER_HOUR && endMinute > hour * MINUTES_PER_HOUR,
    ),
  );
}

export function createGridLayout(plan: WeekPlan, width: number, height: number): GridLayout {
  const hours = listHoursInUse(plan);
  const rowCount = hours.length * ROWS_PER_HOUR;
  const rowHeight = Math.min(MAX_ROW_HEIGHT, Math.max(MIN_ROW_HEIGHT, Math.floor(height / rowCount)));
  return { hours, rowCount, rowHeight, columnWidth: (width - TIME_AXIS_WIDTH) / DAYS_PER_WEEK };
}

export function getTimeArea(
  { hours }: GridLayout,
  weekday: number,
  startMinute: number,
  endMinute: number,
): GridArea {
  const row =
    hours.indexOf(Math.floor(startMinute / MINUTES_PER_HOUR)) * ROWS_PER_HOUR +
    (startMinute % MINUTES_PER_HOUR) / SLOT_MINUTES;
  return { column: weekday, row, rowSpan: (endMinute - startMinute) / SLOT_MINUTES };
}

export function getBlockArea(layout: GridLayout, block: PlanBlock): GridArea {
  return getTimeArea(layout, getWeekday(block.date), toMinuteOfDay(block.start), getEndMinute(block));
}

export function getAreaStart(
  { hours }: GridLayout,
  weekStart: LocalDate,
  { column, row }: GridArea,
): LocalDateTime {
  const hour = getItemAt(hours, Math.floor(row / ROWS_PER_HOUR));
  return {
    date: addDays(weekStart, column),
    minuteOfDay: hour * MINUTES_PER_HOUR + (row % ROWS_PER_HOUR) * SLOT_MINUTES,
  };
}

export function getAreaStyle(
  { columnWidth, rowHeight }: GridLayout,
  { column, row, rowSpan }: GridArea,
): ViewStyle {
  return {
    position: 'absolute',
    left: TIME_AXIS_WIDTH + column * columnWidth + CELL_MARGIN,
    top: row * rowHeight + CELL_MARGIN,
    width: columnWidth - 2 * CELL_MARGIN,
    height: rowSpan * rowHeight - 2 * CELL_MARGIN,
  };
}

/** Snaps `area`, moved by an offset in points, to the nearest cell inside the grid. */
export function getDropArea(layout: GridLayout, area: GridArea, offsetX: number, offsetY: number): GridArea {
  'worklet';
  return {
    column: Math.max(0, Math.min(DAYS_PER_WEEK - 1, Math.round(area.column + offsetX / layout.columnWidth))),
    row: Math.max(
      0,
      Math.min(layout.rowCount - area.rowSpan, Math.round(area.row + offsetY / layout.rowHeight)),
    ),
    rowSpan: area.rowSpan,
  };
}
