import { type ReactNode, useEffect } from 'react';
import { Pressable, useWindowDimensions } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Confetti } from './Confetti';
import { StreakWeek } from './StreakWeek';
import { useActivity } from '../../../components/useActivity';
import { formatDuration } from '../../../domain/format/quantities';
import { useServices } from '../../../services/ServicesContext';
import type { Celebration } from '../../../store/state';
import { useActions, useDocumentField } from '../../../store/StoreProvider';
import { AppText } from '../../../ui/AppText';
import { Sunburst } from '../../../ui/art/Sunburst';
import { useAnnouncement } from '../../../ui/hooks/useAnnouncement';
import { useBackHandler } from '../../../ui/hooks/useBackHandler';
import { Mascot } from '../../../ui/mascot/Mascot';
import { Overlay } from '../../../ui/overlay/Overlay';
import { Column } from '../../../ui/Stack';
import { SCREEN_GUTTER, SPACING } from '../../../ui/theme/layout';
import { DURATIONS, SPRINGS } from '../../../ui/theme/motion';
import { createStylesHook } from '../../../ui/theme/theme';

const MAX_MASCOT_WIDTH = 380;
const MASCOT_ENTRANCE = ZoomIn.springify()
  .mass(SPRINGS.press.mass)
  .damping(SPRINGS.press.damping)
  .stiffness(SPRINGS.press.stiffness);

export function CelebrationOverlay({
  celebration: { completion, hasStreakGrown },
}: {
  celebration: Celebration;
}): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { dismissCelebration } = useActions();
  const { sound, haptics } = useServices();
  const activity = useActivity(completion.activityId);
  const streak = useDocumentField('streak');
  const streakText = `${streak.current}-day streak`;
  const summary = `${formatDuration(completion.minutes)} of ${activity?.name}, in the bag.`;
  useAnnouncement(hasStreakGrown ? `${summary} ${streakText}` : summary);
  useBackHandler(dismissCelebration);

  useEffect(() => {
    sound.playSound('celebration');
    haptics.playHaptic('success');
    const timer = setTimeout(dismissCelebration, DURATIONS.celebration);
    return () => clearTimeout(timer);
  }, [sound, haptics, dismissCelebration]);

  return (
    <Overlay>
      <Pressable
        role="button"
        aria-label="Tap to continue"
        onPress={dismissCelebration}
        style={[styles.overlay, { paddingTop: insets.top, paddingBottom: insets.bottom + SPACING.xl }]}
      >
        <Sunburst />
        <Confetti />
        <Column flex={1} gap="sm" align="center" justify="center">
          <Animated.View entering={MASCOT_ENTRANCE}>
            <Mascot pose="cheering" width={Math.min(height * 0.36, MAX_MASCOT_WIDTH)} isPropellerTurning />
          </Animated.View>
          <AppText variant="display" color="dangerText" align="center">
            Hot dog!
          </AppText>
          <AppText color="textMuted" align="center" numberOfLines={3} maxFontSizeMultiplier={1.3}>
            {summary}
          </AppText>
          {hasStreakGrown && <StreakWeek lastDate={completion.localDate} caption={streakText} />}
        </Column>
        <AppText variant="caption" color="textMuted" align="center">
          Tap to continue
        </AppText>
      </Pressable>
    </Overlay>
  );
}

const useStyles = createStylesHook((colors) => ({
  overlay: {
    flex: 1,
    overflow: 'hidden',
    paddingHorizontal: SCREEN_GUTTER,
    backgroundColor: colors.background,
  },
}));
