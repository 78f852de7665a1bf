import type { ReactNode } from 'react';
import { formatActivityCount, formatCount } from '../../domain/format/quantities';
import { type AppDocument, createEmptyDocument } from '../../domain/schema/document';
import { Button } from '../../ui/controls/Button';
import { TextButton } from '../../ui/controls/TextButton';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { Screen } from '../../ui/screen/Screen';

type RecoveryScreenProps = {
  previousDocument: AppDocument | undefined;
  onContinue: (document: AppDocument) => void;
};

function describeCopy(document: AppDocument | undefined): string {
  if (!document) return 'There is no earlier copy, but you can restore an exported file in Settings.';
  return `An earlier copy has ${formatActivityCount(document.activities.length)} and ${formatCount(document.completions.length, 'completion')}.`;
}

export function RecoveryScreen({ previousDocument, onContinue }: RecoveryScreenProps): ReactNode {
  const startEmpty = () => onContinue(createEmptyDocument());
  return (
    <Screen>
      <EmptyState
        title="Your data was damaged"
        description={`Whirligig couldn’t read its file and has set it aside. ${describeCopy(previousDocument)}`}
      >
        {previousDocument ? (
          <>
            <Button
              label="Restore the earlier copy"
              icon="backup-restore"
              onPress={() => onContinue(previousDocument)}
            />
            <TextButton label="Start fresh" onPress={startEmpty} />
          </>
        ) : (
          <Button label="Start fresh" onPress={startEmpty} />
        )}
      </EmptyState>
    </Screen>
  );
}
