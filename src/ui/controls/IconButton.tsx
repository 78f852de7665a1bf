import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../Icon';
import { PressableScale } from './PressableScale';
import type { ColorName } from '../theme/colors';
import { DISABLED_OPACITY, MIN_TOUCH_TARGET, OUTLINE_WIDTH, RADII } from '../theme/layout';
import { createStylesHook } from '../theme/theme';

type IconButtonProps = {
  label: string;
  icon: IconName;
  onPress: () => void;
  variant?: 'outlined' | 'primary' | 'accent' | 'small' | 'plain';
  color?: ColorName;
  isDisabled?: boolean;
  /** Makes the button a toggle. */
  isChecked?: boolean;
};

const ICON_COLORS = {
  outlined: 'text',
  primary: 'onPrimary',
  accent: 'onAccent',
  small: 'text',
  plain: 'text',
} as const;
const SMALL_DIAMETER = 34;

export function IconButton({
  label,
  icon,
  onPress,
  variant = 'outlined',
  color,
  isDisabled = false,
  isChecked,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <PressableScale
      label={label}
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <View style={[styles.target, styles.circle, styles[variant]]}>
        <Icon name={icon} size={variant === 'small' ? 18 : 22} color={color ?? ICON_COLORS[variant]} />
      </View>
    </PressableScale>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: DISABLED_OPACITY },
  circle: { borderRadius: RADII.pill, borderWidth: OUTLINE_WIDTH, borderColor: colors.outline },
  outlined: { backgroundColor: colors.surface },
  primary: { backgroundColor: colors.primary },
  accent: { backgroundColor: colors.accent },
  small: { width: SMALL_DIAMETER, height: SMALL_DIAMETER, backgroundColor: colors.surface },
  plain: { borderWidth: 0 },
}));
