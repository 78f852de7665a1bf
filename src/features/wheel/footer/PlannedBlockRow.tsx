import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useFormatTime } from '../../../components/useFormatTime';
import { toMinuteOfDay } from '../../../domain/dates/timeOfDay';
import { findNextBlock } from '../../../domain/planning/progress';
import type { PlanBlock } from '../../../domain/schema/plan';
import type { AppState } from '../../../store/state';
import { useActions, useAppState } from '../../../store/StoreProvider';
import { FooterRow } from './FooterRow';

function selectNextBlock({ document, today, now }: AppState): PlanBlock | undefined {
  return document.entitlement.pro ? findNextBlock(document, today, now) : undefined;
}

export function PlannedBlockRow({ isDisabled }: { isDisabled: boolean }): ReactNode {
  const navigation = useNavigation();
  const actions = useActions();
  const formatTime = useFormatTime();
  const block = useAppState(selectNextBlock);
  if (!block) return null;

  const startBlock = () => {
    actions.startBlock(block);
    navigation.navigate('Focus');
  };
  return (
    <FooterRow
      activityId={block.activityId}
      detail={`Planned for ${formatTime(toMinuteOfDay(block.start))} · ${block.minutes} min`}
      button={{ label: 'Start', variant: 'secondary', isDisabled, onPress: startBlock }}
    />
  );
}
