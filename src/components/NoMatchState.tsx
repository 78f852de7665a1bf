import type { ReactNode } from 'react';
import { Button } from '../ui/controls/Button';
import { EmptyState } from '../ui/feedback/EmptyState';

export function NoMatchState({ onClear }: { onClear: () => void }): ReactNode {
  return (
    <EmptyState title="Nothing matches" description="Try another word, or see the whole list.">
      <Button label="Show all" variant="secondary" onPress={onClear} />
    </EmptyState>
  );
}
