import type { ReactNode } from 'react';
import { CelebrationOverlay } from './celebration/CelebrationOverlay';
import { WheelFooter } from './footer/WheelFooter';
import { WheelHeader } from './header/WheelHeader';
import { ResultCard } from './ResultCard';
import { WheelStage } from './stage/WheelStage';
import { useResultReveal } from './useResultReveal';
import { AppScreen } from '../../components/AppScreen';
import { type EmptyWheelReason, evaluateWheel } from '../../domain/wheel/eligibility';
import { createVisibleSegments } from '../../domain/wheel/segments';
import { getPendingSpin } from '../../domain/wheel/spins';
import { useActions, useAppState, useDocument, useToday } from '../../store/StoreProvider';
import { useIsCompactWindow } from '../../ui/hooks/useIsCompactWindow';
import type { PoseName } from '../../ui/mascot/poses';

type WheelStatus = EmptyWheelReason | 'ready' | 'spinning' | 'picked' | 'focusing';

const STATUS_DISPLAYS: Record<WheelStatus, { message: string; pose: PoseName }> = {
  ready: { message: 'Pull the lever!', pose: 'presenting' },
  spinning: { message: 'Round she goes!', pose: 'waving' },
  picked: { message: 'There you have it!', pose: 'cheering' },
  focusing: { message: 'One at a time!', pose: 'marching' },
  'no-activities': { message: 'Add activities', pose: 'waving' },
  'daily-limit': { message: 'Daily limit reached', pose: 'sleeping' },
  'all-done': { message: 'All done today', pose: 'sleeping' },
  'no-filter-match': { message: 'Nothing fits the filter', pose: 'shrugging' },
};

const FOOTER_ROW_HEIGHT = 58;

export function WheelScreen(): ReactNode {
  const actions = useActions();
  const document = useDocument();
  const today = useToday();
  const isSpinning = useAppState((state) => state.isSpinning);
  const stopFraction = useAppState((state) => state.stopFraction);
  const celebration = useAppState((state) => state.celebration);
  const isCompact = useIsCompactWindow();
  useResultReveal(isSpinning);

  const evaluation = evaluateWheel(document, today);
  const segments = createVisibleSegments(document, evaluation.eligibleActivities);
  const pendingSpin = getPendingSpin(document.spins);
  const pickedSegment = segments.find((segment) => segment.activity.id === pendingSpin?.activityId);

  function getStatus(): WheelStatus {
    if (pickedSegment) return isSpinning ? 'spinning' : 'picked';
    return document.focusSession ? 'focusing' : (evaluation.emptyReason ?? 'ready');
  }
  const status = getStatus();

  return (
    <AppScreen
      layout="fixed"
      hasSunburst
      hasOpaqueFooter
      minFooterHeight={isCompact ? 0 : FOOTER_ROW_HEIGHT}
      header={<WheelHeader evaluation={evaluation} isDisabled={isSpinning} />}
      footer={
        <WheelFooter
          emptyReason={pickedSegment ? null : evaluation.emptyReason}
          isDisabled={pickedSegment !== undefined}
        />
      }
    >
      <WheelStage
        {...STATUS_DISPLAYS[status]}
        segments={segments}
        pickedSegment={pickedSegment}
        stopFraction={stopFraction}
        isSpinning={isSpinning}
        isLeverEnabled={status === 'ready'}
        onPull={actions.pullLever}
      />
      {pickedSegment && !isSpinning && (
        <ResultCard activity={pickedSegment.activity} hasEligibleActivity={evaluation.emptyReason === null} />
      )}
      {celebration && <CelebrationOverlay celebration={celebration} />}
    </AppScreen>
  );
}
