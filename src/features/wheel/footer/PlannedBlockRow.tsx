import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FooterRow } from './FooterRow';
import { useFormatTime } from '../../../components/useFormatTime';
import { toMinuteOfDay } from '../../../domain/dates/timeOfDay';
import type { PlanBlock } from '../../../domain/schema/plan';
import { useActions } from '../../../store/StoreProvider';

export function PlannedBlockRow({ block, isDisabled }: { block: PlanBlock; isDisabled: boolean }): ReactNode {
  const navigation = useNavigation();
  const actions = useActions();
  const formatTime = useFormatTime();

  function startBlock(): void {
    actions.startBlock(block);
    navigation.navigate('Focus');
  }

  return (
    <FooterRow
      activityId={block.activityId}
      detail={`Planned for ${formatTime(toMinuteOfDay(block.start))} · ${block.minutes} min`}
      button={{ label: 'Start', variant: 'secondary', isDisabled, onPress: startBlock }}
    />
  );
}
