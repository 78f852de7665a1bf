import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { PressableScale } from './PressableScale';
import { DISABLED_OPACITY, MIN_TOUCH_TARGET, OUTLINE_WIDTH, RADII, SPACING } from '../theme/layout';
import { createStylesHook } from '../theme/theme';
import { MAX_FONT_SCALE } from '../theme/typography';

type ChipProps = {
  label: string;
  onPress: () => void;
  /** Replaces `label` as the accessible name. */
  accessibleName?: string;
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  isDisabled?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  /** A palette color for the background. */
  fillColor?: string;
  maxFontScale?: number;
};

export function Chip({
  label,
  onPress,
  accessibleName,
  role = 'button',
  isSelected = false,
  isDisabled = false,
  icon,
  trailingIcon,
  fillColor,
  maxFontScale = MAX_FONT_SCALE,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const themeForeground = isSelected ? 'background' : 'text';
  const foreground = fillColor ? 'onAccent' : themeForeground;
  return (
    <PressableScale
      label={accessibleName ?? label}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <View
        style={[
          styles.chip,
          isSelected && styles.selected,
          fillColor !== undefined && [styles.filled, { backgroundColor: fillColor }],
        ]}
      >
        {icon && <Icon name={icon} size={16} color={foreground} />}
        <AppText
          variant="smallLabel"
          color={foreground}
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScale}
          style={styles.label}
        >
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={foreground} />}
      </View>
    </PressableScale>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: {
    minHeight: MIN_TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
  },
  disabled: { opacity: DISABLED_OPACITY },
  chip: {
    minHeight: 36,
    minWidth: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
  filled: { borderColor: colors.onAccent },
  label: { flexShrink: 1 },
}));
