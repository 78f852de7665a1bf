import type { ReactNode } from 'react';
import { View } from 'react-native';
import { OUTLINE_WIDTH, RADII, SPACING } from '../theme/layout';
import { createStylesHook } from '../theme/theme';

/** A card around rows. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.rows}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    overflow: 'hidden',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.lg,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  // Clips the last row's divider.
  rows: { marginBottom: -1 },
}));
