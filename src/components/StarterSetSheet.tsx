import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getItemAt } from '../domain/collections';
import { PALETTE } from '../domain/palette';
import { STARTER_SETS, type StarterSet } from '../domain/setups/starterSets';
import { useActions } from '../store/StoreProvider';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Sheet } from '../ui/overlay/Sheet';
import { ListRow } from '../ui/rows/ListRow';

export function StarterSetRows({ onAdded }: { onAdded?: () => void }): ReactNode {
  const actions = useActions();

  function addStarterSet(starterSet: StarterSet): void {
    onAdded?.();
    actions.runWithUndo(`${starterSet.name} is on the wheel`, () => actions.addStarterSet(starterSet));
  }

  return (
    <View>
      {STARTER_SETS.map((starterSet, index) => (
        <ListRow
          key={starterSet.name}
          title={starterSet.name}
          subtitle={starterSet.activities.map((activity) => activity.name).join(', ')}
          leading={<IconTile icon={starterSet.icon} color={getItemAt(PALETTE, index).color} />}
          trailing={<Icon name="plus-circle-outline" size={26} color="primary" />}
          hasDivider={index < STARTER_SETS.length - 1}
          onPress={() => addStarterSet(starterSet)}
        />
      ))}
    </View>
  );
}

export function StarterSetSheet({ onClose }: { onClose: () => void }): ReactNode {
  return (
    <Sheet title="Starter sets" onClose={onClose}>
      <AppText color="textMuted">One tap fills the wheel. You can change everything later.</AppText>
      <StarterSetRows onAdded={onClose} />
    </Sheet>
  );
}
