import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import type { ColorName } from './theme/colors';
import { useColors } from './theme/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

function isIconName(name: string): name is IconName {
  return Object.hasOwn(MaterialCommunityIcons.glyphMap, name);
}

/** A restored file can name an icon that this font lacks. */
export function resolveIconName(storedName: string): IconName {
  return isIconName(storedName) ? storedName : 'star';
}

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactNode {
  const colors = useColors();
  return <MaterialCommunityIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
