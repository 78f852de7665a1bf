import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { AppDocument } from '../../../domain/schema/document';
import { useDocument } from '../../../store/StoreProvider';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/controls/Button';
import { Banner } from '../../../ui/feedback/Banner';
import { Sheet } from '../../../ui/overlay/Sheet';
import { Column, Row } from '../../../ui/Stack';

export type RestoreState =
  { kind: 'preview' | 'replacing'; document: AppDocument } | { kind: 'error'; text: string };

const COUNTED_COLLECTIONS = [
  { key: 'activities', label: 'Activities' },
  { key: 'setups', label: 'Setups' },
  { key: 'completions', label: 'Completions' },
  { key: 'weekPlans', label: 'Week plans' },
] as const;

type RestoreSheetProps = {
  state: RestoreState;
  onConfirm: (document: AppDocument) => void;
  onPickFile: () => void;
  onClose: () => void;
};

export function RestoreSheet({ state, onConfirm, onPickFile, onClose }: RestoreSheetProps): ReactNode {
  const currentDocument = useDocument();
  if (state.kind === 'error') {
    return (
      <Sheet title="Couldn’t restore" onClose={onClose}>
        <Banner text={state.text} />
        <AppText color="textMuted">The data on this phone is unchanged.</AppText>
        <Button label="Choose another file" onPress={onPickFile} />
      </Sheet>
    );
  }

  const isReplacing = state.kind === 'replacing';
  return (
    <Sheet title="Replace your data?" isDismissible={!isReplacing} onClose={onClose}>
      <Column gap="sm">
        {COUNTED_COLLECTIONS.map(({ key, label }) => (
          <Row
            key={key}
            gap="xs"
            wrap
            accessible
            role="img"
            aria-label={`${label}: ${currentDocument[key].length} now, ${state.document[key].length} after`}
          >
            <AppText variant="label" style={styles.label}>
              {label}
            </AppText>
            <AppText variant="label">
              <AppText color="textMuted">{`${currentDocument[key].length} now · `}</AppText>
              {`${state.document[key].length} after`}
            </AppText>
          </Row>
        ))}
      </Column>
      <AppText color="textMuted">A copy of today’s data is kept, so you can undo this.</AppText>
      <Button
        label="Replace"
        variant="danger"
        isBusy={isReplacing}
        onPress={() => onConfirm(state.document)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ label: { flexGrow: 1 } });
