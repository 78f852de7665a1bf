import { type ReactNode, useState } from 'react';
import { AppScreen } from '../../components/AppScreen';
import { BackButton } from '../../components/BackButton';
import { useFormExit } from '../../components/useFormExit';
import { listNewNames, parsePastedList, type PastedLine } from '../../domain/activities/pastedList';
import { formatActivityCount } from '../../domain/format/quantities';
import { MAX_NAME_LENGTH, MAX_PASTED_LINES } from '../../domain/limits';
import type { StackScreenProps } from '../../navigation/routes';
import { useActions, useDocumentField } from '../../store/StoreProvider';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/controls/Button';
import { TextField } from '../../ui/controls/TextField';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/rows/ListRow';
import { ScreenHeader } from '../../ui/screen/ScreenHeader';
import { VirtualList } from '../../ui/screen/VirtualList';
import { Column } from '../../ui/Stack';

const PROBLEM_TEXTS = {
  duplicate: 'Duplicate, won’t be added',
  'too-long': `Over ${MAX_NAME_LENGTH} characters, won’t be added`,
};

export function AddSeveralScreen({ navigation }: StackScreenProps<'AddSeveral'>): ReactNode {
  const actions = useActions();
  const activities = useDocumentField('activities');
  const [text, setText] = useState('');
  const { submitOnce, discardPrompt } = useFormExit(text.trim() !== '');

  const list = parsePastedList(text, activities);
  const lines = list.kind === 'parsed' ? list.lines : [];
  const names = listNewNames(lines);
  // Problems come first, where they are seen without scrolling.
  const previewLines = [
    ...lines.filter((line) => line.status !== 'new'),
    ...lines.filter((line) => line.status === 'new'),
  ];
  const error =
    list.kind === 'too-many-lines'
      ? `That’s ${list.lineCount} lines. Add up to ${MAX_PASTED_LINES} at a time.`
      : undefined;

  function addActivities(): void {
    actions.runWithUndo(`Added ${formatActivityCount(names.length)}`, () =>
      actions.addNamedActivities(names),
    );
    navigation.goBack();
  }

  return (
    <AppScreen
      layout="fixed"
      header={<ScreenHeader title="Add several" leading={<BackButton variant="close" />} />}
      footer={
        <Button
          label={names.length > 0 ? `Add ${formatActivityCount(names.length)}` : 'Add activities'}
          isDisabled={names.length === 0}
          onPress={() => submitOnce(addActivities)}
        />
      }
    >
      <VirtualList
        data={previewLines}
        renderItem={({ item }) => <PreviewRow line={item} />}
        ListHeaderComponent={
          <Column gap="sm">
            <AppText color="textMuted">
              One name per line. Bullets, numbers and checkboxes are tidied away.
            </AppText>
            <TextField
              label="Activity names"
              placeholder={'Read\nStretch\nWater the plants'}
              value={text}
              error={error}
              multiline
              autoFocus
              onChangeText={setText}
            />
          </Column>
        }
      />
      {discardPrompt}
    </AppScreen>
  );
}

function PreviewRow({ line: { name, status } }: { line: PastedLine }): ReactNode {
  if (status === 'new')
    return <ListRow title={name} leading={<Icon name="check-circle" color="primary" />} />;
  return (
    <ListRow
      title={name}
      status={{ text: PROBLEM_TEXTS[status], color: 'dangerText' }}
      leading={<Icon name="alert-circle" color="dangerText" />}
    />
  );
}
