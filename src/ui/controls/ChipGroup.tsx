import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/layout';

/** Chips have their own vertical margin, as part of the touch target. */
export function ChipGroup({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
});
