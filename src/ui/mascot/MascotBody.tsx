import type { ReactNode } from 'react';
import { View } from 'react-native';
import { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { Eyes, Mouth, Nose } from './face';
import type { Pose } from './poses';
import { ArtLayer } from '../art/ArtLayer';
import { getPolarPoint, listAngles } from '../art/geometry';
import { getLineProps, getOutlineProps } from '../art/outline';
import { useLoopPhase } from '../hooks/useLoopPhase';
import { ILLUSTRATION_COLORS } from '../theme/colors';
import { DURATIONS } from '../theme/motion';

const { red, yellow, green, cream, cheek } = ILLUSTRATION_COLORS;

/** The layers' bounds are relative to the body's center. */
const BODY_BOUNDS = { x: -72, y: -104, width: 144, height: 176 };
const EYE_BOUNDS = { x: -32, y: -38, width: 64, height: 54 };
const PROPELLER_BOUNDS = { x: -36, y: -12, width: 72, height: 24 };
const CAP_ANGLE = 12;
const PROPELLER_CENTER = getPolarPoint(99, CAP_ANGLE);
const BULB_CENTERS = listAngles(12, 15).map((angle) => getPolarPoint(59.5, angle));

type MascotBodyProps = {
  pose: Pose;
  centerX: number;
  scale: number;
  isAnimated: boolean;
  isPropellerTurning: boolean;
};

export function MascotBody({
  pose,
  centerX,
  scale,
  isAnimated,
  isPropellerTurning,
}: MascotBodyProps): ReactNode {
  const blinkPhase = useLoopPhase(DURATIONS.blinkCycle, isAnimated && pose.eyes.kind === 'open');
  const propellerPhase = useLoopPhase(DURATIONS.propellerCycle, isPropellerTurning);
  const eyeStyle = useAnimatedStyle(() => ({
    transform: [{ scaleY: interpolate(blinkPhase.get(), [0, 0.94, 0.97, 1], [1, 1, 0.1, 1]) }],
  }));
  const propellerStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: PROPELLER_CENTER.x * scale },
      { translateY: PROPELLER_CENTER.y * scale },
      { rotate: `${CAP_ANGLE}deg` },
      { scaleX: Math.cos(propellerPhase.get() * 2 * Math.PI) },
    ],
  }));

  return (
    <View
      style={{
        position: 'absolute',
        left: centerX * scale,
        top: pose.bodyY * scale,
        transform: [{ rotate: `${pose.bodyRotation}deg` }],
      }}
    >
      <ArtLayer bounds={BODY_BOUNDS} scale={scale}>
        <Circle r={67} fill={red} {...getOutlineProps(4.5)} />
        {BULB_CENTERS.map(({ x, y }, index) => (
          <Circle key={index} cx={x} cy={y} r={3.6} fill={yellow} {...getOutlineProps(1.5)} />
        ))}
        <Circle r={52} fill={cream} {...getOutlineProps(3.5)} />
        {[-36, 36].map((x) => (
          <Ellipse key={x} cx={x} cy={6} rx={8} ry={5.5} fill={cheek} />
        ))}
        <Mouth mouth={pose.mouth} />
        <G transform={`rotate(${CAP_ANGLE}) translate(0 -61)`}>
          <Path d="M0 -24V-36" {...getLineProps(4)} />
          <Path d="M-29 2C-29 -34 29 -34 29 2Q0 -7 -29 2Z" fill={green} {...getOutlineProps(3.5)} />
          <Path
            d="M-11 -2Q-11 -17 0 -24.5Q11 -17 11 -2Q0 -4 -11 -2Z"
            fill={cream}
            {...getOutlineProps(2.5)}
          />
        </G>
        <Nose />
      </ArtLayer>
      <ArtLayer bounds={EYE_BOUNDS} scale={scale} style={eyeStyle}>
        <Eyes eyes={pose.eyes} />
      </ArtLayer>
      <ArtLayer bounds={PROPELLER_BOUNDS} scale={scale} style={propellerStyle}>
        {[0, 180].map((angle) => (
          <Path
            key={angle}
            d="M0 0C10 10 32 11 32 2C32 -6 12 -5 0 0Z"
            transform={`rotate(${angle})`}
            fill={yellow}
            {...getOutlineProps(3)}
          />
        ))}
        <Circle r={4.5} fill={red} {...getOutlineProps(2.5)} />
      </ArtLayer>
    </View>
  );
}
