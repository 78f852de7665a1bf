import type { Moment } from './context';
import type { LocalDate } from './dates/calendarDate';
import { getLocalDate } from './dates/localTime';
import type { AppDocument } from './schema/document';
import type { Settings } from './schema/settings';

export function getToday(document: AppDocument, { timestamp, timeZone }: Moment): LocalDate {
  return getLocalDate(timestamp, timeZone, document.settings.dayStartHour);
}

export function updateSettings(document: AppDocument, changes: Partial<Settings>): AppDocument {
  return { ...document, settings: { ...document.settings, ...changes } };
}
