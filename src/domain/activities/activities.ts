import { findById, removeById, removeValue, updateById } from '../collections';
import type { ChangeContext, Moment } from '../context';
import { toIsoString } from '../dates/localTime';
import { abandonSession } from '../focus/session';
import { getLeastUsedColor } from '../palette';
import { markPlansChanged, removeActivityFromPlans } from '../planning/weekPlans';
import type { Activity, ActivityFields } from '../schema/activity';
import type { AppDocument } from '../schema/document';
import { getActiveSetup, updateSetup } from '../setups/setups';
import { autoSkipPendingSpinOf } from '../wheel/spins';

export function createDefaultFields(document: Pick<AppDocument, 'activities'>): ActivityFields {
  return {
    name: '',
    icon: 'star',
    color: getLeastUsedColor(document.activities),
    categoryId: null,
    tagIds: [],
    blockMinutes: 15,
    blocksPerSession: 1,
    required: false,
    onWheel: true,
    weight: 3,
    dailyMax: 0,
    oneTime: false,
  };
}

/** The new activity also joins the active setup. */
export function addActivity(
  document: AppDocument,
  fields: ActivityFields,
  context: ChangeContext,
): AppDocument {
  const createdAt = toIsoString(context.timestamp);
  const activity: Activity = {
    id: context.generateId(),
    ...fields,
    archived: false,
    createdAt,
    updatedAt: createdAt,
    excludedDate: null,
  };
  const updatedDocument = { ...document, activities: document.activities.concat(activity) };
  const setup = getActiveSetup(document);
  return setup
    ? updateSetup(updatedDocument, setup.id, { activityIds: setup.activityIds.concat(activity.id) })
    : updatedDocument;
}

export function updateActivity(
  document: AppDocument,
  activityId: string,
  changes: Partial<Activity>,
  { timestamp }: Moment,
): AppDocument {
  const isRenamed =
    changes.name !== undefined && changes.name !== findById(document.activities, activityId)?.name;
  return {
    ...document,
    activities: updateById(document.activities, activityId, {
      ...changes,
      updatedAt: toIsoString(timestamp),
    }),
    // Calendar events carry the name as their title.
    weekPlans: isRenamed ? markPlansChanged(document.weekPlans, activityId) : document.weekPlans,
  };
}

/** A pending result for the activity is skipped. A running timer continues. */
export function archiveActivity(document: AppDocument, activityId: string, moment: Moment): AppDocument {
  return autoSkipPendingSpinOf(updateActivity(document, activityId, { archived: true }, moment), activityId);
}

/** Removes the activity from setups and plans and ends its result or timer. Its completions stay. */
export function deleteActivity(document: AppDocument, activityId: string): AppDocument {
  const idleDocument =
    document.focusSession?.activityId === activityId
      ? abandonSession(document)
      : autoSkipPendingSpinOf(document, activityId);
  return {
    ...idleDocument,
    activities: removeById(document.activities, activityId),
    setups: document.setups.map((setup) => ({
      ...setup,
      activityIds: removeValue(setup.activityIds, activityId),
      requiredIds: removeValue(setup.requiredIds, activityId),
    })),
    weekPlans: removeActivityFromPlans(document.weekPlans, activityId),
  };
}
