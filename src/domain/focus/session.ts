import { findById } from '../collections';
import type { ChangeContext, Moment } from '../context';
import { getElapsedMilliseconds, getEndTimestamp, getRemainingMilliseconds } from './countdown';
import { getLocalDate, toIsoString, toLocalDateTime } from '../dates/localTime';
import { MILLISECONDS_PER_MINUTE, MINUTES_PER_HOUR } from '../dates/timeOfDay';
import { addCompletion } from '../history/completions';
import type { AppDocument } from '../schema/document';
import type { Completion, FocusSession, Spin } from '../schema/history';
import type { PlanBlock } from '../schema/plan';
import { getPendingSpin, hasOpenActivity, updatePendingSpin, updateSpin } from '../wheel/spins';

type SessionSource = Omit<FocusSession, 'startedAt' | 'pausedAt' | 'pausedMilliseconds'>;

function openSession(document: AppDocument, source: SessionSource, timestamp: number): AppDocument {
  return {
    ...document,
    focusSession: { ...source, startedAt: toIsoString(timestamp), pausedAt: null, pausedMilliseconds: 0 },
  };
}

function closeSession(document: AppDocument, session: FocusSession, outcome: Spin['outcome']): AppDocument {
  return { ...document, focusSession: null, spins: updateSpin(document.spins, session.spinId, { outcome }) };
}

export function startSpinSession(document: AppDocument, { timestamp }: Moment): AppDocument {
  const spin = getPendingSpin(document.spins);
  const activity = findById(document.activities, spin?.activityId);
  if (!spin || !activity) return document;

  const source = {
    activityId: activity.id,
    spinId: spin.id,
    planBlockId: null,
    blockMinutes: activity.blockMinutes,
    blockCount: activity.blocksPerSession,
  };
  return openSession(updatePendingSpin(document, { outcome: 'started' }), source, timestamp);
}

export function startBlockSession(
  document: AppDocument,
  block: PlanBlock,
  { timestamp }: Moment,
): AppDocument {
  if (hasOpenActivity(document)) return document;
  const source = {
    activityId: block.activityId,
    spinId: null,
    planBlockId: block.id,
    blockMinutes: block.minutes,
    blockCount: 1,
  };
  return openSession(document, source, timestamp);
}

export function pauseSession(document: AppDocument, { timestamp }: Moment): AppDocument {
  const session = document.focusSession;
  if (!session || session.pausedAt !== null || getRemainingMilliseconds(session, timestamp) === 0)
    return document;
  return { ...document, focusSession: { ...session, pausedAt: toIsoString(timestamp) } };
}

export function resumeSession(document: AppDocument, { timestamp }: Moment): AppDocument {
  const session = document.focusSession;
  if (!session?.pausedAt) return document;
  const pausedMilliseconds =
    session.pausedMilliseconds + Math.max(0, timestamp - Date.parse(session.pausedAt));
  return { ...document, focusSession: { ...session, pausedAt: null, pausedMilliseconds } };
}

export function abandonSession(document: AppDocument): AppDocument {
  return document.focusSession ? closeSession(document, document.focusSession, 'abandoned') : document;
}

export function completeSession(
  document: AppDocument,
  session: FocusSession,
  context: ChangeContext,
): { document: AppDocument; completion: Completion } {
  const { timestamp, timeZone } = context;
  const endTimestamp = Math.min(timestamp, getEndTimestamp(session) ?? timestamp);
  const completion: Completion = {
    id: context.generateId(),
    activityId: session.activityId,
    spinId: session.spinId,
    planBlockId: session.planBlockId,
    startedAt: session.startedAt,
    endedAt: toIsoString(endTimestamp),
    minutes: Math.max(1, Math.round(getElapsedMilliseconds(session, timestamp) / MILLISECONDS_PER_MINUTE)),
    localDate: getLocalDate(endTimestamp, timeZone, document.settings.dayStartHour),
    startHour: Math.floor(
      toLocalDateTime(Date.parse(session.startedAt), timeZone).minuteOfDay / MINUTES_PER_HOUR,
    ),
  };
  return {
    document: addCompletion(closeSession(document, session, 'done'), completion, context),
    completion,
  };
}
