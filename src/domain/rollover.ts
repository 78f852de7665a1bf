import type { Moment } from './context';
import { getLocalDate } from './dates/localTime';
import type { AppDocument } from './schema/document';
import type { Settings } from './schema/settings';
import { getToday, updateSettings } from './settings';
import { applyStreakLapse, recomputeStreak } from './streak/streak';
import { autoSkipPendingSpin, getPendingSpin } from './wheel/spins';

function expirePendingSpin(document: AppDocument, moment: Moment): AppDocument {
  const spin = getPendingSpin(document.spins);
  if (!spin) return document;
  const spinDate = getLocalDate(Date.parse(spin.at), moment.timeZone, document.settings.dayStartHour);
  return spinDate < getToday(document, moment) ? autoSkipPendingSpin(document) : document;
}

/** Applies the rules that depend on the date. Returns the same object when none changes anything. */
export function applyDateRollover(document: AppDocument, moment: Moment): AppDocument {
  const streak = applyStreakLapse(
    document.streak,
    getToday(document, moment),
    document.settings.restWeekdays,
  );
  return expirePendingSpin(streak === document.streak ? document : { ...document, streak }, moment);
}

export type StreakSettings = Pick<Settings, 'dayStartHour' | 'restWeekdays'>;

export function updateStreakSettings(
  document: AppDocument,
  changes: Partial<StreakSettings>,
  moment: Moment,
): AppDocument {
  const updatedDocument = updateSettings(document, changes);
  const { streak, completions, settings } = updatedDocument;
  const today = getToday(updatedDocument, moment);
  return { ...updatedDocument, streak: recomputeStreak(streak, completions, today, settings.restWeekdays) };
}
