import { type ReactNode, useState } from 'react';
import { SettingsRow } from './SettingsRow';
import { useActions, useDocumentField } from '../../store/StoreProvider';
import { AppText } from '../../ui/AppText';
import { SegmentedControl } from '../../ui/controls/SegmentedControl';
import { Sheet } from '../../ui/overlay/Sheet';

const OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function AppearanceRow(): ReactNode {
  const actions = useActions();
  const { appearance } = useDocumentField('settings');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <SettingsRow
        title="Appearance"
        subtitle={OPTIONS.find((option) => option.value === appearance)?.label}
        icon="theme-light-dark"
        tileColor="lilac"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="Appearance" onClose={() => setIsSheetOpen(false)}>
          <SegmentedControl
            label="Appearance"
            options={OPTIONS}
            value={appearance}
            onChange={(value) => actions.updateSettings({ appearance: value })}
          />
          <AppText color="textMuted">“System” follows your phone’s light or dark setting.</AppText>
        </Sheet>
      )}
    </>
  );
}
