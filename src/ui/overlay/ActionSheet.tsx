import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../Icon';
import { Sheet } from './Sheet';
import { ListRow } from '../rows/ListRow';

export type SheetAction = {
  label: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
};

type ActionSheetProps = { title: string; actions: readonly SheetAction[]; onClose: () => void };

/** A menu. It closes before it runs the chosen action. */
export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {actions.map(({ label, description, icon, isDestructive, onPress }, index) => (
          <ListRow
            key={label}
            title={label}
            subtitle={description}
            titleColor={isDestructive ? 'dangerText' : 'text'}
            leading={<Icon name={icon} size={24} color={isDestructive ? 'dangerText' : 'text'} />}
            hasDivider={index < actions.length - 1}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
