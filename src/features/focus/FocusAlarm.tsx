import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useIsSessionFinished } from '../../components/useSessionValue';
import { MILLISECONDS_PER_MINUTE } from '../../domain/dates/timeOfDay';
import { getEndTimestamp } from '../../domain/focus/countdown';
import type { FocusSession } from '../../domain/schema/history';
import { useServices } from '../../services/ServicesContext';
import { useActions, useDocumentField } from '../../store/StoreProvider';

type FocusAlarmProps = { isTimerVisible: () => boolean };

/** Rings when the countdown reaches zero, whichever screen is open. */
export function FocusAlarm(props: FocusAlarmProps): ReactNode {
  const session = useDocumentField('focusSession');
  return session && <SessionAlarm {...props} session={session} />;
}

function SessionAlarm({ session, isTimerVisible }: FocusAlarmProps & { session: FocusSession }): null {
  const { clock, sound, haptics } = useServices();
  const { showMessage } = useActions();
  const isFinished = useIsSessionFinished(session);

  const ringAlarm = useEffectEvent(() => {
    // The notification has announced a timer that ended while the app was away.
    if (clock.getTimestamp() - (getEndTimestamp(session) ?? 0) > MILLISECONDS_PER_MINUTE) return;
    sound.playSound('timer-end');
    haptics.playHaptic('success');
    if (isTimerVisible()) AccessibilityInfo.announceForAccessibility('Time’s up!');
    else showMessage({ text: 'Time’s up! Open the timer on the Wheel to finish.' });
  });

  useEffect(() => {
    if (isFinished) ringAlarm();
  }, [isFinished]);

  return null;
}
