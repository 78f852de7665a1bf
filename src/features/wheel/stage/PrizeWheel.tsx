import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Circle, Path } from 'react-native-svg';
import { HUB_RADIUS, WHEEL_CENTER } from './stageLayout';
import { type SpinState, useWheelMotion } from './useWheelMotion';
import { WheelDisc } from './WheelDisc';
import { formatActivityCount } from '../../../domain/format/quantities';
import { ArtLayer, getBoundsStyle, getSquareBounds } from '../../../ui/art/ArtLayer';
import { createPolylinePath, getPolarPoint, listAngles } from '../../../ui/art/geometry';
import { getOutlineProps } from '../../../ui/art/outline';
import { useLoopPhase } from '../../../ui/hooks/useLoopPhase';
import { ILLUSTRATION_COLORS } from '../../../ui/theme/colors';
import { DURATIONS } from '../../../ui/theme/motion';

const { black, red, yellow, cream } = ILLUSTRATION_COLORS;

const OUTER_RADIUS = 178;
const RIM_BOUNDS = getSquareBounds(OUTER_RADIUS);
const WHEEL_BOUNDS = { ...RIM_BOUNDS, x: WHEEL_CENTER.x - OUTER_RADIUS, y: WHEEL_CENTER.y - OUTER_RADIUS };
/** A view whose top left corner is the wheel's center, from which the layers are positioned. */
const ORIGIN_BOUNDS = { x: OUTER_RADIUS, y: OUTER_RADIUS, width: OUTER_RADIUS, height: OUTER_RADIUS };
const POINTER_BOUNDS = { x: -22, y: -198, width: 44, height: 68 };
const POINTER_PIVOT = { x: 0, y: -176 };
const BULB_CENTERS = listAngles(24, 7.5).map((angle) => getPolarPoint(156.5, angle));
const STAR_POINTS = listAngles(10).map((angle, index) => getPolarPoint(index % 2 === 0 ? 18 : 8, angle));
const STAR_PATH = `${createPolylinePath(STAR_POINTS)}Z`;

export function PrizeWheel({ scale, ...spinState }: SpinState & { scale: number }): ReactNode {
  const { segments, pickedSegment, isSpinning } = spinState;
  const { rotation, pointerAngle, squash } = useWheelMotion(spinState);
  const bulbPhase = useLoopPhase(DURATIONS.bulbCycle, isSpinning);
  const squashStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: 1 + squash.get() }, { scaleY: 1 - squash.get() }],
  }));
  const pointerStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${pointerAngle.get()}deg` }] }));
  const alternateBulbStyle = useAnimatedStyle(() => ({ opacity: Math.round(bulbPhase.get()) }));

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={`Wheel with ${formatActivityCount(segments.length)}`}
      style={[getBoundsStyle(WHEEL_BOUNDS, scale), styles.wheel, squashStyle]}
    >
      <View style={getBoundsStyle(ORIGIN_BOUNDS, scale)}>
        <ArtLayer bounds={RIM_BOUNDS} scale={scale}>
          <Circle cy={7} r={169} fill={black} />
          <Circle r={167} fill={red} {...getOutlineProps(4)} />
          <Bulbs litParity={0} />
        </ArtLayer>
        <ArtLayer bounds={RIM_BOUNDS} scale={scale} style={alternateBulbStyle}>
          <Bulbs litParity={1} />
        </ArtLayer>
        <WheelDisc
          segments={segments}
          highlightedSegment={isSpinning ? undefined : pickedSegment}
          rotation={rotation}
          scale={scale}
        />
        <ArtLayer bounds={getSquareBounds(HUB_RADIUS + 3)} scale={scale}>
          <Circle r={HUB_RADIUS} fill={cream} {...getOutlineProps(4)} />
          <Path d={STAR_PATH} fill={yellow} {...getOutlineProps(2.5)} />
        </ArtLayer>
        <ArtLayer bounds={POINTER_BOUNDS} scale={scale} pivot={POINTER_PIVOT} style={pointerStyle}>
          <Path d="M0 -134L-15 -168A17 17 0 1 1 15 -168Z" fill={yellow} {...getOutlineProps(3.5)} />
          <Circle cy={POINTER_PIVOT.y} r={5} fill={black} />
        </ArtLayer>
      </View>
    </Animated.View>
  );
}

function Bulbs({ litParity }: { litParity: 0 | 1 }): ReactNode {
  return BULB_CENTERS.map(({ x, y }, index) => (
    <Circle
      key={index}
      cx={x}
      cy={y}
      r={5}
      fill={index % 2 === litParity ? cream : yellow}
      {...getOutlineProps(2)}
    />
  ));
}

const styles = StyleSheet.create({ wheel: { pointerEvents: 'none', transformOrigin: '50% 96%' } });
