import { findById, removeById, updateById } from '../collections';
import type { ChangeContext, Moment } from '../context';
import { insertCompletion } from './completionIndex';
import type { LocalDate } from '../dates/calendarDate';
import {
  getWallClockTime,
  type TimeZone,
  toIsoString,
  toLocalDateTime,
  toTimestamp,
} from '../dates/localTime';
import { MILLISECONDS_PER_MINUTE, MINUTES_PER_HOUR } from '../dates/timeOfDay';
import { markBlocksDone, reopenBlocks } from '../planning/progress';
import type { AppDocument } from '../schema/document';
import type { Completion } from '../schema/history';
import { getToday } from '../settings';
import { extendStreak, hasLapsedEarly, isInBestRun, recomputeStreak } from '../streak/streak';
import { autoSkipPendingSpinOf, updateSpin } from '../wheel/spins';

/** Records `completion` and updates the streak, the plan and a one-time activity. */
export function addCompletion(document: AppDocument, completion: Completion, moment: Moment): AppDocument {
  const today = getToday(document, moment);
  const { restWeekdays } = document.settings;
  const completions = insertCompletion(document.completions, completion);
  const canExtendStreak =
    completion.localDate === today && !hasLapsedEarly(document.streak, today, restWeekdays);
  const activity = findById(document.activities, completion.activityId);

  const updatedDocument = {
    ...document,
    completions,
    streak: canExtendStreak
      ? extendStreak(document.streak, today, restWeekdays)
      : recomputeStreak(document.streak, completions, today, restWeekdays),
    weekPlans: markBlocksDone(document.weekPlans, completion),
  };
  if (!activity?.oneTime) return updatedDocument;

  const activities = updateById(document.activities, activity.id, { archived: true });
  return autoSkipPendingSpinOf({ ...updatedDocument, activities }, activity.id);
}

/** Reverses `addCompletion`. */
export function removeCompletion(document: AppDocument, completionId: string, moment: Moment): AppDocument {
  const completion = findById(document.completions, completionId);
  if (!completion) return document;

  const { streak, settings, activities, spins } = document;
  const completions = removeById(document.completions, completionId);
  const best = isInBestRun(streak, document.completions, completion.localDate, settings.restWeekdays)
    ? 0
    : streak.best;
  const hasArchivedActivity =
    findById(activities, completion.activityId)?.oneTime &&
    document.completions.findLast(({ activityId }) => activityId === completion.activityId) === completion;

  return {
    ...document,
    completions,
    streak: recomputeStreak({ best }, completions, getToday(document, moment), settings.restWeekdays),
    weekPlans: reopenBlocks(document.weekPlans, completionId),
    spins: updateSpin(spins, completion.spinId, { outcome: 'abandoned' }),
    activities: hasArchivedActivity
      ? updateById(activities, completion.activityId, { archived: false })
      : activities,
  };
}

export type ManualCompletion = {
  activityId: string;
  localDate: LocalDate;
  startMinuteOfDay: number;
  minutes: number;
};

/** The wall-clock start. The stored hour keeps it right after the user has changed time zones. */
export function getStartMinuteOfDay({ startedAt, startHour }: Completion, timeZone: TimeZone): number {
  const { minuteOfDay } = toLocalDateTime(Date.parse(startedAt), timeZone);
  return startHour === null ? minuteOfDay : startHour * MINUTES_PER_HOUR + (minuteOfDay % MINUTES_PER_HOUR);
}

export function logCompletion(
  document: AppDocument,
  entry: ManualCompletion,
  context: ChangeContext,
): AppDocument {
  const start = getWallClockTime(entry.localDate, entry.startMinuteOfDay, document.settings.dayStartHour);
  const startTimestamp = toTimestamp(start, context.timeZone);
  const completion: Completion = {
    id: context.generateId(),
    activityId: entry.activityId,
    spinId: null,
    planBlockId: null,
    startedAt: toIsoString(startTimestamp),
    endedAt: toIsoString(startTimestamp + entry.minutes * MILLISECONDS_PER_MINUTE),
    minutes: entry.minutes,
    localDate: entry.localDate,
    startHour: Math.floor(entry.startMinuteOfDay / MINUTES_PER_HOUR),
  };
  return addCompletion(document, completion, context);
}
