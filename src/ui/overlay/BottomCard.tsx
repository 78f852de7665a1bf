import { type ReactNode, useEffect } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Overlay } from './Overlay';
import { MAX_CONTENT_WIDTH, OUTLINE_WIDTH, RADII, SCREEN_GUTTER, SPACING } from '../theme/layout';
import { DURATIONS, SPRINGS } from '../theme/motion';
import { createStylesHook } from '../theme/theme';

const ENTRANCE_DISTANCE = 320;
/** The card extends this far below the window, so that the spring's overshoot shows no gap. */
const OVERSHOOT_MARGIN = 40;

type BottomCardProps = { label: string; children: ReactNode };

/** A card that springs up over the screen. Unlike a sheet, it has no scrim and cannot be dismissed. */
export function BottomCard(props: BottomCardProps): ReactNode {
  return (
    <Overlay>
      <AnimatedCard {...props} />
    </Overlay>
  );
}

function AnimatedCard({ label, children }: BottomCardProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(
      isMotionReduced
        ? withTiming(1, { duration: DURATIONS.fade, reduceMotion: ReduceMotion.Never })
        : withSpring(1, SPRINGS.card),
    );
  }, [isMotionReduced, progress]);

  const entranceStyle = useAnimatedStyle(() =>
    isMotionReduced
      ? { opacity: progress.get() }
      : { transform: [{ translateY: (1 - progress.get()) * ENTRANCE_DISTANCE }] },
  );

  return (
    <Animated.View
      role="dialog"
      aria-label={label}
      style={[styles.card, { maxHeight: height - insets.top + OVERSHOOT_MARGIN }, entranceStyle]}
    >
      <ScrollView
        bounces={false}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
      >
        {children}
      </ScrollView>
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    marginTop: 'auto',
    marginBottom: -OVERSHOOT_MARGIN,
    paddingBottom: OVERSHOOT_MARGIN,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.lg, padding: SCREEN_GUTTER },
}));
