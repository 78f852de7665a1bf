import { type ReactNode, useEffect, useState } from 'react';
import type { AppDocument } from '../../../domain/schema/document';
import { useActions } from '../../../store/StoreProvider';
import { SettingsRow } from '../SettingsRow';
import { describeImportFailure } from './describeImportFailure';
import { RestoreSheet, type RestoreState } from './RestoreSheet';

const PREVIOUS_UNREADABLE_TEXT = 'The earlier copy couldn’t be read.';

export function RestoreRows(): ReactNode {
  const actions = useActions();
  const [state, setState] = useState<RestoreState | null>(null);
  const [isReading, setIsReading] = useState(false);
  const [hasPreviousDocument, setHasPreviousDocument] = useState(false);

  useEffect(() => void actions.hasPreviousDocument().then(setHasPreviousDocument), [actions]);

  async function pickFile(): Promise<void> {
    setState(null);
    setIsReading(true);
    const result = await actions.pickImportFile();
    setIsReading(false);
    if (result)
      setState(
        result.kind === 'parsed'
          ? { kind: 'preview', document: result.document }
          : { kind: 'error', text: describeImportFailure(result) },
      );
  }

  async function previewPreviousDocument(): Promise<void> {
    const document = await actions.readPreviousDocument();
    setState(document ? { kind: 'preview', document } : { kind: 'error', text: PREVIOUS_UNREADABLE_TEXT });
  }

  async function undoRestore(): Promise<void> {
    const document = await actions.readPreviousDocument();
    const isRestored = document !== undefined && (await actions.replaceDocument(document));
    actions.showMessage({ text: isRestored ? 'Your earlier data is back' : PREVIOUS_UNREADABLE_TEXT });
  }

  async function replaceDocument(document: AppDocument): Promise<void> {
    setState({ kind: 'replacing', document });
    if (!(await actions.replaceDocument(document))) {
      setState({ kind: 'error', text: 'The restored data couldn’t be saved. Is your phone’s storage full?' });
      return;
    }
    setState(null);
    setHasPreviousDocument(true);
    actions.showMessage({ text: 'Data restored', action: { label: 'Undo', onPress: undoRestore } });
  }

  return (
    <>
      <SettingsRow
        title="Restore from a file"
        subtitle={isReading ? 'Reading…' : 'Replace what is on this phone'}
        icon="backup-restore"
        tileColor="tan"
        isDisabled={isReading}
        onPress={pickFile}
      />
      {hasPreviousDocument && (
        <SettingsRow
          title="Bring back earlier data"
          subtitle="From before the last restore"
          icon="undo"
          tileColor="sky"
          onPress={previewPreviousDocument}
        />
      )}
      {state && (
        <RestoreSheet
          state={state}
          onConfirm={replaceDocument}
          onPickFile={pickFile}
          onClose={() => setState(null)}
        />
      )}
    </>
  );
}
