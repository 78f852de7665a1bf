import { type ReactNode, useState } from 'react';
import { useActions } from '../../store/StoreProvider';
import { Button } from '../../ui/controls/Button';
import { TextButton } from '../../ui/controls/TextButton';
import { ConfirmSheet } from '../../ui/overlay/ConfirmSheet';
import { Column, Row } from '../../ui/Stack';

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
