import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import {
  clamp,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { Circle, Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { useServices } from '../../../services/ServicesContext';
import { ArtLayer, getBoundsStyle } from '../../../ui/art/ArtLayer';
import { getLineProps, getOutlineProps } from '../../../ui/art/outline';
import { ILLUSTRATION_COLORS } from '../../../ui/theme/colors';
import { MIN_TOUCH_TARGET } from '../../../ui/theme/layout';
import { DURATIONS, SPRINGS } from '../../../ui/theme/motion';
import { useColors } from '../../../ui/theme/theme';

const { black, red, gray, steel, yellow, cream } = ILLUSTRATION_COLORS;

const BOUNDS = { x: 280, y: 346, width: 110, height: 150 };
const PIVOT = { x: 318, y: 466 };
const ARM_PATH = 'M318 466L348 378';
/** The drag distance of a full pull, in stage units. */
const FULL_PULL_DISTANCE = 90;
const FULL_PULL_ANGLE = 100;
/** Released beyond this fraction of a full pull, the lever spins the wheel. */
const PULL_THRESHOLD = 0.6;
const DRAG_ACTIVATION_DISTANCE = 6;

type LeverProps = { scale: number; isEnabled: boolean; isInUse: boolean; onPull: () => void };

export function Lever({ scale, isEnabled, isInUse, onPull }: LeverProps): ReactNode {
  const colors = useColors();
  const { sound, haptics } = useServices();
  const pullFraction = useSharedValue(0);

  function playClick(): void {
    sound.playSound('lever');
    haptics.playHaptic('impact');
  }

  function playWholePull(): void {
    pullFraction.set(
      withSequence(withTiming(1, { duration: DURATIONS.leverPull }), withSpring(0, SPRINGS.overshoot)),
    );
    playClick();
    onPull();
  }

  const dragGesture = usePanGesture({
    testID: 'lever',
    enabled: isEnabled,
    activeOffsetY: DRAG_ACTIVATION_DISTANCE,
    onUpdate: (event) => {
      const fraction = clamp(event.translationY / (FULL_PULL_DISTANCE * scale), 0, 1);
      if (fraction >= PULL_THRESHOLD && pullFraction.get() < PULL_THRESHOLD) scheduleOnRN(playClick);
      pullFraction.set(fraction);
    },
    onDeactivate: (event) => {
      if (!event.canceled && pullFraction.get() >= PULL_THRESHOLD) scheduleOnRN(onPull);
      pullFraction.set(withSpring(0, SPRINGS.overshoot));
    },
  });

  // The arm shortens as it turns, as if it swung toward the viewer, which keeps the knob on the screen.
  const armStyle = useAnimatedStyle(() => ({
    transform: [
      { rotate: `${pullFraction.get() * FULL_PULL_ANGLE}deg` },
      { scale: interpolate(pullFraction.get(), [0, 0.5, 1], [1, 0.64, 0.62], 'clamp') },
    ],
  }));

  return (
    <>
      <ArtLayer bounds={BOUNDS} scale={scale}>
        <Path d="M292 466H318" {...getLineProps(15)} />
        {isEnabled && (
          <Path d="M372 416Q378 444 364 468M362 456L364 468L375 463" {...getLineProps(3, colors.text)} />
        )}
      </ArtLayer>
      <ArtLayer bounds={BOUNDS} scale={scale} pivot={PIVOT} style={armStyle}>
        <Path d={ARM_PATH} {...getLineProps(15)} />
        <Path d={ARM_PATH} {...getLineProps(8, steel)} />
        <Circle cx={348} cy={378} r={25} fill={isEnabled || isInUse ? red : gray} {...getOutlineProps(4)} />
        <Path d="M333 374Q335 364 345 362" {...getLineProps(4.5, cream)} />
      </ArtLayer>
      <ArtLayer bounds={BOUNDS} scale={scale}>
        <Circle cx={PIVOT.x} cy={PIVOT.y} r={14} fill={yellow} {...getOutlineProps(3.5)} />
        <Circle cx={PIVOT.x} cy={PIVOT.y} r={4} fill={black} />
      </ArtLayer>
      <GestureDetector gesture={dragGesture}>
        <Pressable
          role="button"
          aria-label="Pull lever"
          disabled={!isEnabled}
          onPress={playWholePull}
          style={[getBoundsStyle(BOUNDS, scale), { minWidth: MIN_TOUCH_TARGET, minHeight: MIN_TOUCH_TARGET }]}
        />
      </GestureDetector>
    </>
  );
}
