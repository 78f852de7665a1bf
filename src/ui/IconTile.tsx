import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, resolveIconName } from './Icon';
import { ILLUSTRATION_COLORS } from './theme/colors';
import { OUTLINE_WIDTH } from './theme/layout';

type IconTileProps = { icon: string; color: string; size?: number };

export function IconTile({ icon, color, size = 40 }: IconTileProps): ReactNode {
  return (
    <View
      style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3, backgroundColor: color }]}
    >
      <Icon name={resolveIconName(icon)} size={Math.round(size * 0.55)} color="onAccent" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: OUTLINE_WIDTH,
    borderColor: ILLUSTRATION_COLORS.black,
  },
});
