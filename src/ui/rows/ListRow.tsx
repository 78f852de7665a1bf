import type { ReactNode } from 'react';
import { type AccessibilityProps, View } from 'react-native';
import { AppText } from '../AppText';
import { PressableScale } from '../controls/PressableScale';
import { Icon } from '../Icon';
import type { ColorName } from '../theme/colors';
import { DISABLED_OPACITY, SPACING } from '../theme/layout';
import { createStylesHook } from '../theme/theme';
import { FONT_FAMILIES } from '../theme/typography';

export type ListRowProps = Pick<AccessibilityProps, 'role' | 'aria-checked' | 'accessibilityActions'> & {
  title: string;
  subtitle?: string;
  /** A short status after the subtitle, in color. */
  status?: { text: string; color: ColorName };
  titleColor?: ColorName;
  leading?: ReactNode;
  /** Part of the pressable area. */
  trailing?: ReactNode;
  /** Controls beside the pressable area. */
  controls?: ReactNode;
  hasChevron?: boolean;
  hasDivider?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
  onAccessibilityAction?: (actionName: string) => void;
};

export function ListRow(props: ListRowProps): ReactNode {
  const {
    title,
    subtitle,
    status,
    titleColor,
    leading,
    trailing,
    controls,
    hasChevron,
    hasDivider = true,
    isDisabled,
    onPress,
    onAccessibilityAction,
    ...accessibilityProps
  } = props;
  const styles = useStyles();
  const details = [subtitle, status?.text].filter(Boolean).join(', ');

  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant="label" color={titleColor} numberOfLines={3}>
          {title}
        </AppText>
        {details !== '' && (
          <AppText variant="caption" color="textMuted" numberOfLines={4}>
            {subtitle}
            {subtitle && status ? ' · ' : ''}
            {status && (
              <AppText variant="caption" color={status.color} style={styles.status}>
                {status.text}
              </AppText>
            )}
          </AppText>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" color="textMuted" />}
    </>
  );

  return (
    <View style={[styles.row, hasDivider && styles.divider]}>
      {onPress ? (
        <PressableScale
          {...accessibilityProps}
          label={title}
          aria-valuetext={details || undefined}
          disabled={isDisabled}
          onPress={onPress}
          onAccessibilityAction={(event) => onAccessibilityAction?.(event.nativeEvent.actionName)}
          style={[styles.content, isDisabled && styles.disabled]}
        >
          {content}
        </PressableScale>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      {controls}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  content: {
    flex: 1,
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  disabled: { opacity: DISABLED_OPACITY },
  text: { flex: 1 },
  status: { fontFamily: FONT_FAMILIES.bold },
}));
