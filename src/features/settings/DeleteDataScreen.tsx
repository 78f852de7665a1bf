import { type ReactNode, useState } from 'react';
import { AppScreen } from '../../components/AppScreen';
import { BackButton } from '../../components/BackButton';
import { useJsonExport } from '../../components/useJsonExport';
import { useActions, useAppState } from '../../store/StoreProvider';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/controls/Button';
import { TextField } from '../../ui/controls/TextField';
import { Banner } from '../../ui/feedback/Banner';
import { SwitchRow } from '../../ui/rows/SwitchRow';
import { ScreenHeader } from '../../ui/screen/ScreenHeader';
import { Column } from '../../ui/Stack';

const CONFIRMATION_WORD = 'DELETE';
const FIELD_LABEL = `Type ${CONFIRMATION_WORD} to confirm`;

export function DeleteDataScreen(): ReactNode {
  const actions = useActions();
  // A restore clears the calendar ids, so any plan may have been exported.
  const hasPlans = useAppState((state) => state.document.weekPlans.length > 0);
  const { isExporting, exportJson } = useJsonExport();
  const [text, setText] = useState('');
  const [isRemovingCalendar, setIsRemovingCalendar] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);
  const [error, setError] = useState<string>();

  async function deleteData(): Promise<string | undefined> {
    if (isRemovingCalendar && !(await actions.removeCalendar()))
      return 'Couldn’t remove the calendar, so nothing was deleted. Turn that option off to go on.';
    return (await actions.deleteAllData()) ? undefined : 'Couldn’t delete everything. Please try again.';
  }

  async function submitDeletion(): Promise<void> {
    setIsDeleting(true);
    setError(await deleteData());
    setIsDeleting(false);
  }

  return (
    <AppScreen
      header={<ScreenHeader title="Delete all data" leading={<BackButton />} />}
      footer={
        <>
          {error && <Banner text={error} />}
          <Button
            label="Delete everything"
            variant="danger"
            isDisabled={text.trim() !== CONFIRMATION_WORD}
            isBusy={isDeleting}
            onPress={submitDeletion}
          />
        </>
      }
    >
      <Column gap="lg">
        <AppText>
          This erases your activities, setups, plans, history, streak and settings from this phone, with their
          backups and reminders. It can’t be undone. Pro stays yours.
        </AppText>
        <Button
          label="Export JSON first"
          icon="export-variant"
          variant="secondary"
          isCompact
          isBusy={isExporting}
          onPress={exportJson}
        />
        {hasPlans && (
          <SwitchRow
            title="Also remove the Whirligig calendar"
            subtitle="And the events that were exported to it"
            value={isRemovingCalendar}
            onChange={setIsRemovingCalendar}
          />
        )}
        <Column gap="xs">
          <AppText variant="label" aria-hidden>
            {FIELD_LABEL}
          </AppText>
          <TextField
            label={FIELD_LABEL}
            value={text}
            autoCapitalize="characters"
            autoCorrect={false}
            returnKeyType="done"
            onChangeText={setText}
          />
        </Column>
      </Column>
    </AppScreen>
  );
}
