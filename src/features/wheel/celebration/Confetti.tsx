import { type ReactNode, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { createRange, getItemAt } from '../../../domain/collections';
import { PALETTE } from '../../../domain/palette';
import { getPolarPoint } from '../../../ui/art/geometry';
import { ILLUSTRATION_COLORS } from '../../../ui/theme/colors';
import { DURATIONS } from '../../../ui/theme/motion';

const PARTICLE_COUNT = 44;
/** Successive multiples of the golden angle scatter evenly without a random source. */
const GOLDEN_ANGLE = 137.5;
const FALL_DISTANCE = 120;

export function Confetti(): ReactNode {
  const { width, height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  useEffect(
    () => progress.set(withTiming(1, { duration: DURATIONS.celebration, easing: Easing.linear })),
    [progress],
  );

  if (isMotionReduced) return null;
  return (
    <View aria-hidden style={styles.container}>
      {createRange(PARTICLE_COUNT).map((index) => (
        <Particle
          key={index}
          index={index}
          maxRadius={Math.min(width * 0.58, height * 0.26)}
          progress={progress}
        />
      ))}
    </View>
  );
}

function Particle({
  index,
  maxRadius,
  progress,
}: {
  index: number;
  maxRadius: number;
  progress: SharedValue<number>;
}): ReactNode {
  const { x, y } = getPolarPoint(maxRadius * (0.55 + (0.45 * index) / PARTICLE_COUNT), index * GOLDEN_ANGLE);
  const motionStyle = useAnimatedStyle(() => {
    const time = progress.get();
    const expansion = 1 - (1 - time) ** 8;
    return {
      opacity: Math.min(1, (1 - time) * 5),
      transform: [
        { translateX: x * expansion },
        { translateY: (y - FALL_DISTANCE / 2) * expansion + FALL_DISTANCE * time ** 2 },
        { rotate: `${index * GOLDEN_ANGLE + time * (x > 0 ? 540 : -540)}deg` },
      ],
    };
  });
  const backgroundColor = getItemAt(PALETTE, index % PALETTE.length).color;
  return (
    <Animated.View
      style={[styles.particle, index % 3 === 0 && styles.round, { backgroundColor }, motionStyle]}
    />
  );
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  particle: {
    position: 'absolute',
    left: '50%',
    top: '30%',
    width: 9,
    height: 14,
    borderRadius: 3,
    borderWidth: 1.5,
    borderColor: ILLUSTRATION_COLORS.black,
  },
  round: { width: 11, height: 11, borderRadius: 6 },
});
