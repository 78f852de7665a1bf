import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useActions } from '../../store/StoreProvider';
import { Button } from '../../ui/controls/Button';
import { TextButton } from '../../ui/controls/TextButton';
import { ConfirmSheet } from '../../ui/overlay/ConfirmSheet';
import { Column, Row } from '../../ui/Stack';
import { DURATIONS } from '../../ui/theme/motion';

type FocusControlsProps = { activityName: string; isPaused: boolean; isFinished: boolean };

export function FocusControls({ activityName, isPaused, isFinished }: FocusControlsProps): ReactNode {
  const actions = useActions();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Column gap="xs">
      <Row gap="md" wrap>
        {!isFinished && (
          <Button
            label={isPaused ? 'Resume' : 'Pause'}
            icon={isPaused ? 'play' : 'pause'}
            variant="secondary"
            isFlexible
            onPress={isPaused ? actions.resumeSession : actions.pauseSession}
          />
        )}
        <Button
          label="Done"
          icon="check-bold"
          isFlexible
          onPress={() => actions.runWithUndo(`Finished ${activityName}`, actions.completeSession)}
        />
      </Row>
      <TextButton label="Give up" color="textMuted" onPress={() => setIsConfirming(true)} />
      <DoubleTapGuard />
      {isConfirming && (
        <ConfirmSheet
          title="Give up on this one?"
          description="The timer stops and nothing is recorded. There’s always another spin."
          confirmLabel="Give up"
          cancelLabel="Keep going"
          onConfirm={actions.abandonSession}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Column>
  );
}

/** Pause and Done appear where Start was. This briefly covers them, so that a double tap on Start presses neither. */
function DoubleTapGuard(): ReactNode {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DURATIONS.doubleTap);
    return () => clearTimeout(timer);
  }, []);
  return isActive && <View testID="double-tap-guard" collapsable={false} style={StyleSheet.absoluteFill} />;
}
