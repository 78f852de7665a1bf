import type { ReactNode } from 'react';
import { Button } from '../../ui/controls/Button';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { Screen } from '../../ui/screen/Screen';

const TEXTS = {
  'read-error': {
    title: 'Couldn’t open your data',
    description: 'Your phone didn’t let Whirligig read it just now. Nothing has been changed or lost.',
  },
  'newer-version': {
    title: 'Time for an update',
    description:
      'Your data was saved by a newer Whirligig. Update the app to open it. Nothing has been changed.',
  },
};

export function LoadErrorScreen({
  cause,
  onRetry,
}: {
  cause: keyof typeof TEXTS;
  onRetry: () => void;
}): ReactNode {
  return (
    <Screen>
      <EmptyState {...TEXTS[cause]}>
        <Button label="Retry" icon="refresh" onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
