import { groupBy } from '../src/domain/collections';
import { getWeekday } from '../src/domain/dates/calendarDate';
import { toMinuteOfDay } from '../src/domain/dates/timeOfDay';

/** Whether any two blocks share a minute. */
export function hasOverlap(blocks) {
  const minutes = blocks.flatMap(({ date, start, minutes: length }) =>
    Array.from({ length }, (_, offset) => `${date} ${toMinuteOfDay(start) + offset}`),
  );
  return new Set(minutes).size < minutes.length;
}

function isInsideAvailability(block, availability) {
  const windows = availability.filter(({ weekday }) => weekday === getWeekday(block.date));
  return Array.from({ length: block.minutes }, (_, offset) => toMinuteOfDay(block.start) + offset).every(
    (minute) =>
      windows.some(({ start, end }) => toMinuteOfDay(start) <= minute && minute < toMinuteOfDay(end)),
  );
}

function getLongestRun(dayBlocks) {
  let longest = 0;
  let length = 0;
  dayBlocks.forEach((block, index) => {
    const previous = dayBlocks[index - 1];
    const isConsecutive =
      previous?.activityId === block.activityId &&
      toMinuteOfDay(previous.start) + previous.minutes === toMinuteOfDay(block.start);
    length = isConsecutive ? length + 1 : 1;
    longest = Math.max(longest, length);
  });
  return longest;
}

/** The names of the rules that `blocks` break. Written independently of the planner. */
export function listBrokenRules(blocks, { goals, availability, rules }) {
  const days = Array.from(groupBy(blocks, (block) => block.date).values(), (day) =>
    day.sort((left, right) => left.start.localeCompare(right.start)),
  );
  const countBlocks = (someBlocks, goal) =>
    someBlocks.filter((block) => block.activityId === goal.activityId).length;
  const checks = {
    overlap: hasOverlap(blocks),
    availability: blocks.some((block) => !isInsideAvailability(block, availability)),
    maxBlocksPerDay: days.some((day) => day.length > rules.maxBlocksPerDay),
    maxConsecutive: days.some((day) => getLongestRun(day) > rules.maxConsecutive),
    targetBlocks: goals.some((goal) => countBlocks(blocks, goal) > goal.targetBlocks),
    dailyCap: goals.some((goal) => days.some((day) => countBlocks(day, goal) > (goal.dailyCap ?? Infinity))),
  };
  return Object.keys(checks).filter((rule) => checks[rule]);
}
