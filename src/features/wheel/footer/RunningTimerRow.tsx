import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FooterRow } from './FooterRow';
import { useRemainingSeconds } from '../../../components/useSessionValue';
import { formatCountdown, joinDetails } from '../../../domain/format/quantities';
import type { FocusSession } from '../../../domain/schema/history';

export function RunningTimerRow({ session }: { session: FocusSession }): ReactNode {
  const navigation = useNavigation();
  const remainingSeconds = useRemainingSeconds(session);
  const detail =
    remainingSeconds === 0
      ? 'Time’s up!'
      : joinDetails([`${formatCountdown(remainingSeconds)} left`, session.pausedAt !== null && 'Paused']);
  return (
    <FooterRow
      activityId={session.activityId}
      detail={detail}
      button={{ label: 'Open timer', onPress: () => navigation.navigate('Focus') }}
    />
  );
}
