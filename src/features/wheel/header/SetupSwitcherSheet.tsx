import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SetupRow } from '../../../components/SetupRow';
import { getSwitcherSetups } from '../../../domain/setups/setups';
import { useActions, useDocumentField } from '../../../store/StoreProvider';
import { Button } from '../../../ui/controls/Button';
import { Icon } from '../../../ui/Icon';
import { Sheet } from '../../../ui/overlay/Sheet';

export function SetupSwitcherSheet({ onClose }: { onClose: () => void }): ReactNode {
  const navigation = useNavigation();
  const actions = useActions();
  const setups = useDocumentField('setups');

  function activateSetup(setupId: string | null): void {
    onClose();
    actions.activateSetup(setupId);
  }

  function openSetups(): void {
    onClose();
    navigation.navigate('Setups');
  }

  return (
    <Sheet title="Switch setup" onClose={onClose}>
      <View>
        <SetupRow setup={undefined} onPress={() => activateSetup(null)} />
        {getSwitcherSetups(setups).map((setup) => (
          <SetupRow
            key={setup.id}
            setup={setup}
            controls={setup.favorite && <Icon name="star" color="favorite" />}
            onPress={() => activateSetup(setup.id)}
          />
        ))}
      </View>
      <Button label="All setups" variant="secondary" onPress={openSetups} />
    </Sheet>
  );
}
