import type { ReactNode } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';
import { AppText } from '../AppText';
import { TextButton } from '../controls/TextButton';
import { OUTLINE_WIDTH, RADII, SPACING } from '../theme/layout';
import { DURATIONS } from '../theme/motion';
import { createStylesHook } from '../theme/theme';

type MessageBarProps = { text: string; action?: { label: string; onPress: () => void } };

export function MessageBar({ text, action }: MessageBarProps): ReactNode {
  const styles = useStyles();
  return (
    <Animated.View entering={FadeIn.duration(DURATIONS.fade)} style={styles.bar}>
      <AppText variant="smallLabel" numberOfLines={4} maxFontSizeMultiplier={1.5} style={styles.text}>
        {text}
      </AppText>
      {action && <TextButton label={action.label} onPress={action.onPress} />}
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    borderRadius: RADII.lg,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  text: { flex: 1, paddingVertical: SPACING.sm },
}));
