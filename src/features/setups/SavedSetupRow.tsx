import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { NameSheet } from '../../components/NameSheet';
import { SetupRow } from '../../components/SetupRow';
import { removeById } from '../../domain/collections';
import { createUniqueNameSchema } from '../../domain/names';
import type { Setup } from '../../domain/schema/activity';
import { useActions, useDocumentField } from '../../store/StoreProvider';
import { IconButton } from '../../ui/controls/IconButton';
import { ActionSheet, type SheetAction } from '../../ui/overlay/ActionSheet';

export function SavedSetupRow({ setup }: { setup: Setup }): ReactNode {
  const navigation = useNavigation();
  const actions = useActions();
  const setups = useDocumentField('setups');
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const { id, name, favorite } = setup;

  function loadSetup(): void {
    actions.activateSetup(id);
    navigation.navigate('Tabs', { screen: 'Wheel' }, { pop: true });
  }

  const menuActions: SheetAction[] = [
    {
      label: 'Edit',
      description: 'Activities, required ones and daily limit',
      icon: 'tune-variant',
      onPress: () => navigation.navigate('SetupEditor', { setupId: id }),
    },
    { label: 'Rename', icon: 'pencil-outline', onPress: () => setOpenSheet('rename') },
    { label: 'Duplicate', icon: 'content-copy', onPress: () => actions.duplicateSetup(id) },
    {
      label: 'Delete',
      icon: 'delete-outline',
      isDestructive: true,
      onPress: () => actions.runWithUndo(`Deleted ${name}`, () => actions.deleteSetup(id)),
    },
  ];

  return (
    <>
      <SetupRow
        setup={setup}
        onPress={loadSetup}
        controls={
          <>
            <IconButton
              label={`Favorite ${name}`}
              isChecked={favorite}
              icon={favorite ? 'star' : 'star-outline'}
              color={favorite ? 'favorite' : 'textMuted'}
              variant="plain"
              onPress={() => actions.updateSetup(id, { favorite: !favorite })}
            />
            <IconButton
              label={`Options for ${name}`}
              icon="dots-vertical"
              variant="plain"
              onPress={() => setOpenSheet('menu')}
            />
          </>
        }
      />
      {openSheet === 'menu' && <ActionSheet title={name} actions={menuActions} onClose={closeSheet} />}
      {openSheet === 'rename' && (
        <NameSheet
          title="Rename setup"
          fieldLabel="Setup name"
          submitLabel="Save"
          initialName={name}
          schema={createUniqueNameSchema(removeById(setups, id))}
          onSubmit={(newName) => actions.updateSetup(id, { name: newName })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
