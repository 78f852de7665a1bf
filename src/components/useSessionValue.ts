import { useCallback, useContext, useSyncExternalStore } from 'react';
import { getRemainingMilliseconds, getRemainingSeconds } from '../domain/focus/countdown';
import type { FocusSession } from '../domain/schema/history';
import { useServices } from '../services/ServicesContext';
import { ScreenFocusContext } from '../ui/screen/ScreenFocusContext';

const POLL_INTERVAL_MILLISECONDS = 250;

/** Derives a value from the session and the clock. The component renders again only when that value changes. */
export function useSessionValue<Value extends number | boolean>(
  session: FocusSession,
  getValue: (session: FocusSession, timestamp: number) => Value,
): Value {
  const { clock } = useServices();
  const isScreenFocused = useContext(ScreenFocusContext);
  const isPolling = session.pausedAt === null && isScreenFocused;
  const subscribe = useCallback(
    (onChange: () => void) => {
      const interval = isPolling ? setInterval(onChange, POLL_INTERVAL_MILLISECONDS) : undefined;
      return () => clearInterval(interval);
    },
    [isPolling],
  );
  return useSyncExternalStore(subscribe, () => getValue(session, clock.getTimestamp()));
}

export function useIsSessionFinished(session: FocusSession): boolean {
  return useSessionValue(
    session,
    (_session, timestamp) => getRemainingMilliseconds(session, timestamp) === 0,
  );
}

export function useRemainingSeconds(session: FocusSession): number {
  return useSessionValue(session, getRemainingSeconds);
}
