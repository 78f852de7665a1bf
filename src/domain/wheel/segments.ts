import { findById, indexById, sumBy } from '../collections';
import { getPendingSpin } from './spins';
import type { Activity } from '../schema/activity';
import type { AppDocument } from '../schema/document';

export const FULL_TURN_DEGREES = 360;

/** Angles are degrees clockwise from the pointer, at a rotation of 0. */
export type WheelSegment = { activity: Activity; color: string; startAngle: number; endAngle: number };

/** The fraction of a segment, at each edge, in which the pointer never stops. */
const STOP_MARGIN = 0.2;

export function createSegments(
  activities: readonly Activity[],
  { categories, settings }: Pick<AppDocument, 'categories' | 'settings'>,
): WheelSegment[] {
  const totalWeight = sumBy(activities, (activity) => activity.weight);
  const categoriesById = indexById(settings.colorMode === 'category' ? categories : []);
  let cumulativeWeight = 0;
  return activities.map((activity) => {
    const startAngle = (cumulativeWeight * FULL_TURN_DEGREES) / totalWeight;
    cumulativeWeight += activity.weight;
    const category = activity.categoryId === null ? undefined : categoriesById.get(activity.categoryId);
    return {
      activity,
      color: category?.color ?? activity.color,
      startAngle,
      endAngle: (cumulativeWeight * FULL_TURN_DEGREES) / totalWeight,
    };
  });
}

/** The segments on screen. A pending result keeps its segment, even if an edit has made it ineligible since. */
export function createVisibleSegments(
  document: AppDocument,
  eligibleActivities: readonly Activity[],
): WheelSegment[] {
  const pickedActivity = findById(document.activities, getPendingSpin(document.spins)?.activityId);
  const isPickMissing = pickedActivity !== undefined && !eligibleActivities.includes(pickedActivity);
  return createSegments(
    isPickMissing ? [...eligibleActivities, pickedActivity] : eligibleActivities,
    document,
  );
}

/** `stopFraction`, from 0 to 1, selects a point between the segment's margins. */
export function getStopAngle({ startAngle, endAngle }: WheelSegment, stopFraction: number): number {
  return startAngle + (endAngle - startAngle) * (STOP_MARGIN + stopFraction * (1 - 2 * STOP_MARGIN));
}

/** The wheel angle under the pointer after a clockwise `rotation`. */
export function getPointerAngle(rotation: number): number {
  'worklet';
  return ((-rotation % FULL_TURN_DEGREES) + FULL_TURN_DEGREES) % FULL_TURN_DEGREES;
}

/** The least rotation, at least `turnCount` turns past `rotation`, that puts `stopAngle` under the pointer. */
export function getTargetRotation(rotation: number, stopAngle: number, turnCount: number): number {
  const remainingAngle = (getPointerAngle(rotation) - stopAngle + FULL_TURN_DEGREES) % FULL_TURN_DEGREES;
  return rotation + turnCount * FULL_TURN_DEGREES + remainingAngle;
}
