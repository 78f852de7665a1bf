import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { PressableScale } from './PressableScale';
import { MIN_TOUCH_TARGET, OUTLINE_WIDTH, RADII, SPACING } from '../theme/layout';
import { createStylesHook } from '../theme/theme';

type SegmentedControlProps<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText variant="smallLabel" color={isSelected ? 'background' : 'text'} align="center">
                {option.label}
              </AppText>
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADII.md,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  target: { flexGrow: 1, minHeight: MIN_TOUCH_TARGET, padding: SPACING.xs },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.sm, borderRadius: RADII.sm },
  selected: { backgroundColor: colors.text },
}));
