import type { ReactNode } from 'react';
import { Notices } from '../../components/Notices';
import { useJsonExport } from '../../components/useJsonExport';
import { Button } from '../../ui/controls/Button';
import { TextButton } from '../../ui/controls/TextButton';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { Screen } from '../../ui/screen/Screen';

export function CrashScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const { isExporting, exportJson } = useJsonExport();
  return (
    <Screen footer={<Notices />}>
      <EmptyState
        title="Something slipped a gear"
        description="Your data is safe. Try again, or export a copy first."
      >
        <Button label="Try again" onPress={onRetry} />
        <TextButton label="Export JSON" isDisabled={isExporting} onPress={exportJson} />
      </EmptyState>
    </Screen>
  );
}
