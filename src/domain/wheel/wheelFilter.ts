import { getSessionMinutes } from '../activities/sessionLength';
import type { LocalDate } from '../dates/calendarDate';
import type { Activity } from '../schema/activity';
import type { Settings, WheelFilter } from '../schema/settings';

export function getActiveFilter({ wheelFilter }: Settings, today: LocalDate): WheelFilter | null {
  if (wheelFilter?.date !== today) return null;
  return wheelFilter.maxMinutes !== null || wheelFilter.tagIds.length > 0 ? wheelFilter : null;
}

/** The whole session must fit in `maxMinutes`, and the activity needs any one of the chosen tags. */
export function matchesFilter(activity: Activity, { maxMinutes, tagIds }: WheelFilter): boolean {
  const fitsTime = maxMinutes === null || getSessionMinutes(activity) <= maxMinutes;
  return fitsTime && (tagIds.length === 0 || tagIds.some((tagId) => activity.tagIds.includes(tagId)));
}
