import type { ReactNode } from 'react';
import { Icon } from '../Icon';

/** The indicator of a row whose role is checkbox or radio. */
export function Checkmark({ isChecked }: { isChecked: boolean }): ReactNode {
  return (
    <Icon
      name={isChecked ? 'check-circle' : 'checkbox-blank-circle-outline'}
      size={26}
      color={isChecked ? 'primary' : 'textMuted'}
    />
  );
}
