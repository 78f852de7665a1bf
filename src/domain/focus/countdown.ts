import { MILLISECONDS_PER_MINUTE, MILLISECONDS_PER_SECOND } from '../dates/timeOfDay';
import type { FocusSession } from '../schema/history';

export function getSessionMilliseconds(session: FocusSession): number {
  return session.blockMinutes * session.blockCount * MILLISECONDS_PER_MINUTE;
}

/** The unpaused time so far, from 0 to the session length. */
export function getElapsedMilliseconds(session: FocusSession, timestamp: number): number {
  const referenceTimestamp = session.pausedAt === null ? timestamp : Date.parse(session.pausedAt);
  const elapsedMilliseconds = referenceTimestamp - Date.parse(session.startedAt) - session.pausedMilliseconds;
  return Math.min(Math.max(elapsedMilliseconds, 0), getSessionMilliseconds(session));
}

export function getRemainingMilliseconds(session: FocusSession, timestamp: number): number {
  return getSessionMilliseconds(session) - getElapsedMilliseconds(session, timestamp);
}

/** Rounded up, so that 0 shows only at the end. */
export function getRemainingSeconds(session: FocusSession, timestamp: number): number {
  return Math.ceil(getRemainingMilliseconds(session, timestamp) / MILLISECONDS_PER_SECOND);
}

/** When the countdown reaches zero, or `null` while it is paused. */
export function getEndTimestamp(session: FocusSession): number | null {
  if (session.pausedAt !== null) return null;
  return Date.parse(session.startedAt) + session.pausedMilliseconds + getSessionMilliseconds(session);
}

/** Counts from 1. */
export function getCurrentBlockNumber(session: FocusSession, timestamp: number): number {
  const blockMilliseconds = session.blockMinutes * MILLISECONDS_PER_MINUTE;
  return Math.min(
    session.blockCount,
    Math.floor(getElapsedMilliseconds(session, timestamp) / blockMilliseconds) + 1,
  );
}
