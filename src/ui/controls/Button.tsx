import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { RaisedPressable } from './RaisedPressable';
import type { ColorName } from '../theme/colors';
import { MIN_TOUCH_TARGET, SPACING } from '../theme/layout';
import { useColors } from '../theme/theme';

const VARIANT_COLORS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'surface', foreground: 'text' },
  danger: { background: 'danger', foreground: 'onDanger' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  isCompact?: boolean;
  /** Takes a share of its row's free width. */
  isFlexible?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
};

export function Button({
  variant = 'primary',
  icon,
  isCompact = false,
  isFlexible = false,
  ...pressableProps
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <RaisedPressable
      {...pressableProps}
      style={[styles.container, isFlexible && styles.flexible]}
      surfaceStyle={[styles.surface, isCompact && styles.compact, { backgroundColor: colors[background] }]}
    >
      {pressableProps.isBusy ? (
        <ActivityIndicator color={colors[foreground]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={20} color={foreground} />
      )}
      <AppText
        variant={isCompact ? 'smallLabel' : 'button'}
        color={foreground}
        align="center"
        maxFontSizeMultiplier={isCompact ? 1.3 : 1.5}
        style={styles.label}
      >
        {pressableProps.label}
      </AppText>
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%' },
  flexible: { flexGrow: 1 },
  surface: {
    minHeight: 54,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  compact: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: SPACING.lg },
  label: { flexShrink: 1 },
});
