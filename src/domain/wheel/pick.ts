import { updateById } from '../collections';
import type { ChangeContext, Moment } from '../context';
import { toIsoString } from '../dates/localTime';
import { pickWeightedItem } from '../random';
import type { AppDocument } from '../schema/document';
import type { Spin } from '../schema/history';
import { getToday } from '../settings';
import { evaluateWheel } from './eligibility';
import { countRemainingRespins, getPendingSpin, hasOpenActivity, updatePendingSpin } from './spins';

const BUILT_IN_SETUP_ID = 'default';

/** Appends a pending spin. Returns the same object when the lever cannot be pulled. */
export function pickActivity(document: AppDocument, context: ChangeContext): AppDocument {
  if (hasOpenActivity(document)) return document;
  const { eligibleActivities } = evaluateWheel(document, getToday(document, context));
  if (eligibleActivities.length === 0) return document;

  const spin: Spin = {
    id: context.generateId(),
    setupId: document.settings.activeSetupId ?? BUILT_IN_SETUP_ID,
    activityId: pickWeightedItem(eligibleActivities, context.getRandomInteger).id,
    at: toIsoString(context.timestamp),
    outcome: 'pending',
    autoSkipped: false,
  };
  // On Hermes, concat copies a long array several times faster than spread syntax.
  return { ...document, spins: document.spins.concat(spin) };
}

/** Replaces the pending spin. Returns the same object when no respin is possible. */
export function repickActivity(document: AppDocument, context: ChangeContext): AppDocument {
  if (!getPendingSpin(document.spins) || countRemainingRespins(document.spins) === 0) return document;
  const respunDocument = updatePendingSpin(document, { outcome: 'respun' });
  const repickedDocument = pickActivity(respunDocument, context);
  return repickedDocument === respunDocument ? document : repickedDocument;
}

export function skipPendingSpin(document: AppDocument): AppDocument {
  return updatePendingSpin(document, { outcome: 'skipped' });
}

export function excludeActivityToday(document: AppDocument, activityId: string, moment: Moment): AppDocument {
  const excludedDate = getToday(document, moment);
  return { ...document, activities: updateById(document.activities, activityId, { excludedDate }) };
}

export function includeActivityToday(document: AppDocument, activityId: string): AppDocument {
  return { ...document, activities: updateById(document.activities, activityId, { excludedDate: null }) };
}
