import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { PressableScale } from '../controls/PressableScale';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Icon, type IconName } from '../Icon';
import { MIN_TOUCH_TARGET, RADII, SPACING } from '../theme/layout';
import { createStylesHook } from '../theme/theme';

type BannerProps = { text: string; icon?: IconName; action?: { label: string; onPress: () => void } };

/** A warning that stays until its cause is gone. */
export function Banner({ text, icon = 'alert-circle', action }: BannerProps): ReactNode {
  const styles = useStyles();
  useAnnouncement(text);
  return (
    <View style={styles.banner}>
      <Icon name={icon} size={20} />
      <AppText role="alert" variant="smallLabel" maxFontSizeMultiplier={1.5} style={styles.text}>
        {text}
      </AppText>
      {action && (
        <PressableScale label={action.label} onPress={action.onPress} style={styles.action}>
          <AppText variant="smallLabel" align="center" maxFontSizeMultiplier={1.5} style={styles.actionLabel}>
            {action.label}
          </AppText>
        </PressableScale>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.md,
    backgroundColor: colors.warningBackground,
  },
  text: { flex: 1, paddingVertical: SPACING.sm },
  action: {
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    maxWidth: '40%',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
}));
