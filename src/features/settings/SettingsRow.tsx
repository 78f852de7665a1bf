import type { ReactNode } from 'react';
import type { IconName } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { ListRow, type ListRowProps } from '../../ui/rows/ListRow';
import { TILE_COLORS } from '../../ui/theme/colors';

type SettingsRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'titleColor' | 'isDisabled'> & {
  icon: IconName;
  tileColor: keyof typeof TILE_COLORS;
  onPress: () => void;
};

export function SettingsRow({ icon, tileColor, ...rowProps }: SettingsRowProps): ReactNode {
  return (
    <ListRow {...rowProps} leading={<IconTile icon={icon} color={TILE_COLORS[tileColor]} />} hasChevron />
  );
}
