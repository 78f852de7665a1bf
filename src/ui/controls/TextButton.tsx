import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../AppText';
import { PressableScale } from './PressableScale';
import type { ColorName } from '../theme/colors';
import { DISABLED_OPACITY, MIN_TOUCH_TARGET, SPACING } from '../theme/layout';

type TextButtonProps = { label: string; onPress: () => void; color?: ColorName; isDisabled?: boolean };

export function TextButton({
  label,
  onPress,
  color = 'primary',
  isDisabled = false,
}: TextButtonProps): ReactNode {
  return (
    <PressableScale
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <AppText variant="button" color={color} align="center">
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
