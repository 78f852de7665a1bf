import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Circle, Ellipse } from 'react-native-svg';
import { Decoration } from './Decoration';
import { MascotBody } from './MascotBody';
import { MascotLimb } from './MascotLimb';
import { type Limb, type PoseName, POSES } from './poses';
import { ArtLayer } from '../art/ArtLayer';
import { useLoopPhase } from '../hooks/useLoopPhase';
import { ILLUSTRATION_COLORS } from '../theme/colors';
import { DURATIONS } from '../theme/motion';
import { useColors } from '../theme/theme';

const BOUNDS = { x: 0, y: 0, width: 280, height: 290 };
const BACKDROP_BOUNDS = { x: -12, y: 0, width: 304, height: 304 };
const CENTER_X = 140;
const GROUND_Y = 276;
const LEG_LENGTH = 88;

type MascotProps = {
  pose: PoseName;
  width: number;
  isAnimated?: boolean;
  isPropellerTurning?: boolean;
  /** The disc that keeps the black limbs visible in the dark theme. */
  hasBackdrop?: boolean;
};

export function Mascot({
  pose: poseName,
  width,
  isAnimated = true,
  isPropellerTurning = false,
  hasBackdrop = true,
}: MascotProps): ReactNode {
  const colors = useColors();
  const pose = POSES[poseName];
  const { bounceDistance } = pose;
  const scale = width / BOUNDS.width;
  const phase = useLoopPhase(DURATIONS.bounceCycle, isAnimated);

  const torsoStyle = useAnimatedStyle(() => {
    const bounce = Math.sin(phase.get() * 2 * Math.PI) ** 2;
    return {
      transform: [
        { translateY: bounce * bounceDistance * scale },
        { scaleX: 1 + (bounce * bounceDistance) / 400 },
      ],
    };
  });
  const legStyle = useAnimatedStyle(() => {
    const offset = Math.sin(phase.get() * 2 * Math.PI) ** 2 * bounceDistance;
    // Sinking bends the knees, with the feet on the ground. A jump lifts the legs.
    return {
      transform: [
        { translateY: Math.min(0, offset) * scale },
        { scaleY: 1 - Math.max(0, offset) / LEG_LENGTH },
      ],
    };
  });

  function renderLimbs(limbs: readonly Limb[]): ReactNode {
    return limbs.map((limb, index) => (
      <MascotLimb key={index} limb={limb} bounds={BOUNDS} scale={scale} phase={phase} />
    ));
  }

  return (
    <View
      aria-hidden
      style={[styles.container, { width, height: (hasBackdrop ? BACKDROP_BOUNDS : BOUNDS).height * scale }]}
    >
      <ArtLayer bounds={BACKDROP_BOUNDS} scale={scale}>
        {hasBackdrop && <Circle cx={CENTER_X} cy={152} r={150} fill={colors.mascotBackdrop} />}
        <Ellipse
          cx={CENTER_X}
          cy={GROUND_Y}
          rx={pose.shadowRadius}
          ry={8}
          fill={ILLUSTRATION_COLORS.black}
          opacity={0.16}
        />
        {pose.decoration && <Decoration name={pose.decoration} />}
      </ArtLayer>
      <Animated.View style={[styles.legs, legStyle]}>{renderLimbs(pose.legs)}</Animated.View>
      <Animated.View style={[StyleSheet.absoluteFill, torsoStyle]}>
        {!pose.hasArmsInFront && renderLimbs(pose.arms)}
        <MascotBody
          pose={pose}
          centerX={CENTER_X}
          scale={scale}
          isAnimated={isAnimated}
          isPropellerTurning={isPropellerTurning}
        />
        {pose.hasArmsInFront && renderLimbs(pose.arms)}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
  legs: { ...StyleSheet.absoluteFill, transformOrigin: '50% 95%' },
});
