import { getItemAt } from '../collections';
import { shuffleItems } from '../random';
import { insertBlock } from './daySchedule';
import {
  clearRandomDays,
  evaluateWeek,
  keepsRequiredGoals,
  listUnplacedBlocks,
  replaceDays,
  type SearchSpace,
} from './repair';
import type { WeekSchedule } from './weekSchedule';

const MAX_ATTEMPTS = 60;

/** Looks for an arrangement that passes `isDifferent` and places as much as `week`, which is the fallback. */
export function varyWeek(
  week: WeekSchedule,
  space: SearchSpace,
  isDifferent: (week: WeekSchedule) => boolean,
): WeekSchedule {
  const { goals, rules, getRandomInteger } = space;
  const baseline = evaluateWeek(week, goals);

  for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
    const clearedDays = clearRandomDays(space);
    const variedWeek = replaceDays(week, clearedDays);
    for (const goal of listUnplacedBlocks(variedWeek, space)) {
      const days = shuffleItems(clearedDays, getRandomInteger).filter((day) => day.freeSlots.length > 0);
      if (rules.spread) days.sort((left, right) => left.spans.length - right.spans.length);
      days.some((day) => {
        const randomSlot = getItemAt(day.freeSlots, getRandomInteger(day.freeSlots.length));
        return insertBlock(day, goal, rules, randomSlot) || insertBlock(day, goal, rules);
      });
    }

    const candidate = evaluateWeek(variedWeek, goals);
    if (
      candidate.unplacedMinutes <= baseline.unplacedMinutes &&
      keepsRequiredGoals(candidate, baseline, goals) &&
      isDifferent(variedWeek)
    )
      return variedWeek;
  }
  return week;
}
