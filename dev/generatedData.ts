import { addActivity, createDefaultFields } from '../src/domain/activities/activities';
import { getSessionMinutes } from '../src/domain/activities/sessionLength';
import { createRange, getItemAt } from '../src/domain/collections';
import type { ChangeContext } from '../src/domain/context';
import { addDays } from '../src/domain/dates/calendarDate';
import { toIsoString, toTimestamp } from '../src/domain/dates/localTime';
import { MILLISECONDS_PER_MINUTE, MINUTES_PER_HOUR } from '../src/domain/dates/timeOfDay';
import { sortCompletions } from '../src/domain/history/completionIndex';
import { PALETTE } from '../src/domain/palette';
import { pickWeightedItem } from '../src/domain/random';
import type { AppDocument } from '../src/domain/schema/document';
import type { Completion, Spin } from '../src/domain/schema/history';
import { getToday } from '../src/domain/settings';
import { recomputeStreak } from '../src/domain/streak/streak';

const VERBS = ['Read', 'Practice', 'Review', 'Tidy', 'Sketch', 'Plan', 'Repair', 'Study', 'Write', 'Sort'];
const NOUNS = [
  'notes',
  'scales',
  'photos',
  'the garden',
  'résumé',
  'recipes',
  'letters',
  'the bike',
  'poems',
  'shelves',
];
const ICONS = [
  'book-open-page-variant',
  'piano',
  'notebook',
  'broom',
  'draw',
  'clipboard-check',
  'hammer-wrench',
  'school',
  'pencil',
  'package-variant',
];
const TAG_NAMES = ['indoors', 'outside', 'quick', 'low energy', 'focus', 'with friends'];
/** Every this many days, counted back from today, one has no completion. */
const GAP_INTERVAL_DAYS = 22;
const FIRST_GAP_DAYS_AGO = 12;

export function addGeneratedActivities(
  document: AppDocument,
  activityCount: number,
  context: ChangeContext,
): AppDocument {
  const { generateId, getRandomInteger } = context;
  const categories = PALETTE.map(({ color }, index) => ({
    id: generateId(),
    name: `Project ${index + 1}`,
    color,
  }));
  const tags = TAG_NAMES.map((name) => ({ id: generateId(), name }));
  return createRange(activityCount).reduce<AppDocument>(
    (updatedDocument, index) => {
      const noun = getItemAt(NOUNS, Math.floor(index / VERBS.length) % NOUNS.length);
      const fields = {
        ...createDefaultFields(updatedDocument),
        name: `${getItemAt(VERBS, index % VERBS.length)} ${noun} ${Math.floor(index / (VERBS.length * NOUNS.length)) + 1}`,
        icon: getItemAt(ICONS, index % ICONS.length),
        categoryId: getItemAt(categories, getRandomInteger(categories.length)).id,
        tagIds: tags.filter(() => getRandomInteger(4) === 0).map((tag) => tag.id),
        blockMinutes: getRandomInteger(2) === 0 ? (15 as const) : (30 as const),
        weight: 1 + getRandomInteger(5),
      };
      return addActivity(updatedDocument, fields, context);
    },
    { ...document, categories, tags },
  );
}

export type HistorySize = { dayCount: number; completionCount: number; spinCount: number };

/** Spreads completions over the days up to today. Today gets three of them, or all if there are fewer. */
export function addGeneratedHistory(
  document: AppDocument,
  { dayCount, completionCount, spinCount }: HistorySize,
  context: ChangeContext,
): AppDocument {
  const { generateId, getRandomInteger, timeZone } = context;
  const today = getToday(document, context);
  const pastDates = createRange(dayCount)
    .filter((daysAgo) => daysAgo > 0 && daysAgo % GAP_INTERVAL_DAYS !== FIRST_GAP_DAYS_AGO)
    .map((daysAgo) => addDays(today, -daysAgo));
  const dates = [today, today, today, ...pastDates];
  const spins: Spin[] = [];
  const completions: Completion[] = [];

  for (let index = 0; index < spinCount; index++) {
    const localDate = dates[index] ?? getItemAt(pastDates, getRandomInteger(pastDates.length));
    const activity = pickWeightedItem(document.activities, getRandomInteger);
    const startHour =
      localDate === today ? 6 + index : 7 + Math.min(getRandomInteger(14), getRandomInteger(14));
    const startTimestamp = toTimestamp(
      { date: localDate, minuteOfDay: startHour * MINUTES_PER_HOUR + getRandomInteger(MINUTES_PER_HOUR) },
      timeZone,
    );
    const isDone = index < completionCount;
    const spin: Spin = {
      id: generateId(),
      setupId: 'default',
      activityId: activity.id,
      at: toIsoString(startTimestamp),
      outcome: isDone ? 'done' : 'skipped',
      autoSkipped: false,
    };
    spins.push(spin);
    if (!isDone) continue;

    const minutes = getSessionMinutes(activity);
    const endedAt = toIsoString(startTimestamp + minutes * MILLISECONDS_PER_MINUTE);
    completions.push({
      id: generateId(),
      activityId: activity.id,
      spinId: spin.id,
      planBlockId: null,
      startedAt: spin.at,
      endedAt,
      minutes,
      localDate,
      startHour,
    });
  }

  const sortedCompletions = sortCompletions(completions);
  spins.sort((left, right) => Date.parse(left.at) - Date.parse(right.at));
  return {
    ...document,
    spins,
    completions: sortedCompletions,
    streak: recomputeStreak(document.streak, sortedCompletions, today, []),
  };
}
