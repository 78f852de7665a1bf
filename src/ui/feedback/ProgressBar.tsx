import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TILE_COLORS } from '../theme/colors';
import { OUTLINE_WIDTH, RADII } from '../theme/layout';
import { createStylesHook } from '../theme/theme';

/** Decorative: the text beside it states the numbers. */
export function ProgressBar({
  fraction,
  color = TILE_COLORS.mint,
}: {
  fraction: number;
  color?: string;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View style={{ flex: 1, width: `${Math.min(1, fraction) * 100}%`, backgroundColor: color }} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    height: 14,
    overflow: 'hidden',
    borderRadius: RADII.pill,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
