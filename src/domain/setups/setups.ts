import { compareStrings, findById, removeById, updateById } from '../collections';
import type { ChangeContext, Moment } from '../context';
import { toIsoString } from '../dates/localTime';
import { createUniqueName, findByName, sortByName } from '../names';
import type { Activity, Setup } from '../schema/activity';
import type { AppDocument } from '../schema/document';
import { updateSettings } from '../settings';

export const BUILT_IN_SETUP_NAME = 'My wheel';

const MAX_RECENT_SETUPS = 3;

/** Returns `undefined` while the built-in wheel is active. */
export function getActiveSetup(document: AppDocument): Setup | undefined {
  return findById(document.setups, document.settings.activeSetupId);
}

/** An activity is required by its own flag, or by the active setup's `requiredIds`. */
export function createRequiredPredicate(document: AppDocument): (activity: Activity) => boolean {
  const requiredIds = new Set(getActiveSetup(document)?.requiredIds);
  return (activity) => activity.required || requiredIds.has(activity.id);
}

export function getDailyLimit(document: AppDocument): number {
  return getActiveSetup(document)?.dailyLimit ?? document.settings.defaultDailyLimit;
}

/** The unarchived activities of `setup`, or of the built-in wheel when it is `undefined`. */
export function getSetupActivities(activities: readonly Activity[], setup: Setup | undefined): Activity[] {
  const activityIds = setup && new Set(setup.activityIds);
  return activities.filter(
    (activity) => !activity.archived && (!activityIds || activityIds.has(activity.id)),
  );
}

export function getWheelActivities(activities: readonly Activity[], setup: Setup | undefined): Activity[] {
  return getSetupActivities(activities, setup).filter((activity) => activity.onWheel);
}

/** The favorites by name, then the most recently used others. */
export function getSwitcherSetups(setups: readonly Setup[]): Setup[] {
  const recentSetups = setups
    .filter((setup) => !setup.favorite && setup.lastUsedAt !== null)
    .sort((left, right) => compareStrings(right.lastUsedAt ?? '', left.lastUsedAt ?? ''))
    .slice(0, MAX_RECENT_SETUPS);
  return [...sortByName(setups.filter((setup) => setup.favorite)), ...recentSetups];
}

export function updateSetup(
  document: AppDocument,
  setupId: string,
  changes: Partial<Omit<Setup, 'id'>>,
): AppDocument {
  return { ...document, setups: updateById(document.setups, setupId, changes) };
}

export function setDailyLimit(document: AppDocument, dailyLimit: number): AppDocument {
  const setup = getActiveSetup(document);
  return setup
    ? updateSetup(document, setup.id, { dailyLimit })
    : updateSettings(document, { defaultDailyLimit: dailyLimit });
}

export function activateSetup(
  document: AppDocument,
  setupId: string | null,
  { timestamp }: Moment,
): AppDocument {
  const setup = findById(document.setups, setupId);
  const activatedDocument = updateSettings(document, { activeSetupId: setup?.id ?? null });
  return setup
    ? updateSetup(activatedDocument, setup.id, { lastUsedAt: toIsoString(timestamp) })
    : activatedDocument;
}

export function createSetup(
  fields: Pick<Setup, 'name' | 'activityIds' | 'requiredIds' | 'dailyLimit'>,
  context: ChangeContext,
): Setup {
  return { ...fields, id: context.generateId(), favorite: false, lastUsedAt: null };
}

export function addSetupFromWheel(document: AppDocument, name: string, context: ChangeContext): AppDocument {
  if (findByName(document.setups, name)) return document;
  const activeSetup = getActiveSetup(document);
  const activityIds = getWheelActivities(document.activities, activeSetup).map((activity) => activity.id);
  const requiredIds = activityIds.filter((activityId) => activeSetup?.requiredIds.includes(activityId));
  const setup = createSetup({ name, activityIds, requiredIds, dailyLimit: getDailyLimit(document) }, context);
  return { ...document, setups: [...document.setups, setup] };
}

export function duplicateSetup(document: AppDocument, setupId: string, context: ChangeContext): AppDocument {
  const original = findById(document.setups, setupId);
  if (!original) return document;
  const copy = createSetup({ ...original, name: createUniqueName(document.setups, original.name) }, context);
  return { ...document, setups: [...document.setups, copy] };
}

export function deleteSetup(document: AppDocument, setupId: string): AppDocument {
  const updatedDocument = { ...document, setups: removeById(document.setups, setupId) };
  return document.settings.activeSetupId === setupId
    ? updateSettings(updatedDocument, { activeSetupId: null })
    : updatedDocument;
}
