import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PALETTE } from '../../domain/palette';
import { PressableScale } from '../../ui/controls/PressableScale';
import { useLayoutSize } from '../../ui/hooks/useLayoutSize';
import { Icon } from '../../ui/Icon';
import { ILLUSTRATION_COLORS } from '../../ui/theme/colors';
import { MIN_TOUCH_TARGET, OUTLINE_WIDTH, RADII, SPACING } from '../../ui/theme/layout';

export function ColorPicker({
  value,
  onChange,
}: {
  value: string;
  onChange: (color: string) => void;
}): ReactNode {
  const { width, onLayout } = useLayoutSize();
  const columnCount = width >= PALETTE.length * MIN_TOUCH_TARGET ? PALETTE.length : PALETTE.length / 2;
  return (
    <View role="radiogroup" aria-label="Color" style={styles.grid} onLayout={onLayout}>
      {PALETTE.map(({ name, color }) => (
        <PressableScale
          key={color}
          role="radio"
          label={name}
          aria-checked={color === value}
          onPress={() => onChange(color)}
          style={[styles.target, { width: `${100 / columnCount}%` }]}
        >
          <View style={[styles.swatch, { backgroundColor: color }]}>
            {color === value && <Icon name="check-bold" size={18} color="onAccent" />}
          </View>
        </PressableScale>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.xs },
  target: { height: MIN_TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  swatch: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: OUTLINE_WIDTH,
    borderColor: ILLUSTRATION_COLORS.black,
  },
});
