import { incrementCount, sumBy } from '../collections';
import { getRejectedActivityIds } from './spins';
import { getActiveFilter, matchesFilter } from './wheelFilter';
import type { LocalDate } from '../dates/calendarDate';
import { getCompletionsOnDate } from '../history/completionIndex';
import type { Activity } from '../schema/activity';
import type { AppDocument } from '../schema/document';
import type { WheelFilter } from '../schema/settings';
import { createRequiredPredicate, getActiveSetup, getDailyLimit } from '../setups/setups';

export type ExclusionReason =
  | 'archived'
  | 'not-in-setup'
  | 'off-wheel'
  | 'daily-limit'
  | 'daily-max'
  | 'not-today'
  | 'filtered'
  | 'required-first'
  | 'rejected';

export type EmptyWheelReason = 'no-activities' | 'daily-limit' | 'no-filter-match' | 'all-done';

export type ActivityEligibility = { activity: Activity; exclusionReason: ExclusionReason | null };

export type WheelEvaluation = {
  entries: ActivityEligibility[];
  eligibleActivities: Activity[];
  totalWeight: number;
  /** `null` while an activity is eligible. */
  emptyReason: EmptyWheelReason | null;
  completedSpinCount: number;
  dailyLimit: number;
};

type DayState = {
  today: LocalDate;
  setupActivityIds: ReadonlySet<string> | null;
  isLimitReached: boolean;
  doneCounts: ReadonlyMap<string, number>;
  filter: WheelFilter | null;
};

function getExclusionReason(activity: Activity, day: DayState): ExclusionReason | null {
  if (activity.archived) return 'archived';
  if (day.setupActivityIds && !day.setupActivityIds.has(activity.id)) return 'not-in-setup';
  if (!activity.onWheel) return 'off-wheel';
  if (day.isLimitReached) return 'daily-limit';
  if (activity.dailyMax > 0 && (day.doneCounts.get(activity.id) ?? 0) >= activity.dailyMax)
    return 'daily-max';
  if (activity.excludedDate === day.today) return 'not-today';
  if (day.filter && !matchesFilter(activity, day.filter)) return 'filtered';
  return null;
}

/** Excludes the eligible entries that fail `isPreferred`, unless that would leave none. */
function narrowEntries(
  entries: ActivityEligibility[],
  isPreferred: (activity: Activity) => boolean,
  reason: ExclusionReason,
): ActivityEligibility[] {
  const hasPreferredEntry = entries.some(
    (entry) => entry.exclusionReason === null && isPreferred(entry.activity),
  );
  if (!hasPreferredEntry) return entries;
  return entries.map((entry) =>
    entry.exclusionReason !== null || isPreferred(entry.activity)
      ? entry
      : { activity: entry.activity, exclusionReason: reason },
  );
}

function getEmptyReason(entries: readonly ActivityEligibility[]): EmptyWheelReason {
  const reasons = new Set(entries.map((entry) => entry.exclusionReason));
  if (reasons.has('daily-limit')) return 'daily-limit';
  if (reasons.has('filtered')) return 'no-filter-match';
  return reasons.has('daily-max') || reasons.has('not-today') ? 'all-done' : 'no-activities';
}

/** The one definition of eligibility: the pick, the segments, the odds and the lever's message all use it. */
export function evaluateWheel(document: AppDocument, today: LocalDate): WheelEvaluation {
  const { settings } = document;
  const setup = getActiveSetup(document);
  const todayCompletions = getCompletionsOnDate(document.completions, today);
  const completedSpinCount = todayCompletions.filter((completion) => completion.spinId !== null).length;
  const dailyLimit = getDailyLimit(document);
  const doneCounts = new Map<string, number>();
  todayCompletions.forEach((completion) => incrementCount(doneCounts, completion.activityId));

  const day: DayState = {
    today,
    setupActivityIds: setup ? new Set(setup.activityIds) : null,
    isLimitReached: completedSpinCount >= dailyLimit,
    doneCounts,
    filter: getActiveFilter(settings, today),
  };
  let entries = document.activities.map((activity) => ({
    activity,
    exclusionReason: getExclusionReason(activity, day),
  }));

  if (settings.requiredFirst) {
    const isRequired = createRequiredPredicate(document);
    const isDue = (activity: Activity) => isRequired(activity) && !doneCounts.has(activity.id);
    entries = narrowEntries(entries, isDue, 'required-first');
  }
  if (settings.respinExcludesRejected) {
    const rejectedIds = getRejectedActivityIds(document.spins);
    entries = narrowEntries(entries, (activity) => !rejectedIds.includes(activity.id), 'rejected');
  }

  const eligibleActivities = entries
    .filter((entry) => entry.exclusionReason === null)
    .map((entry) => entry.activity);
  return {
    entries,
    eligibleActivities,
    totalWeight: sumBy(eligibleActivities, (activity) => activity.weight),
    emptyReason: eligibleActivities.length > 0 ? null : getEmptyReason(entries),
    completedSpinCount,
    dailyLimit,
  };
}
