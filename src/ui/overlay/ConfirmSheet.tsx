import type { ReactNode } from 'react';
import { AppText } from '../AppText';
import { Sheet } from './Sheet';
import { Button } from '../controls/Button';

type ConfirmSheetProps = {
  title: string;
  description: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
};

/** Asks before an action that has no Undo. */
export function ConfirmSheet({
  title,
  description,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: ConfirmSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onCancel}>
      <AppText color="textMuted">{description}</AppText>
      <Button label={confirmLabel} variant="danger" onPress={onConfirm} />
      <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
    </Sheet>
  );
}
