import { useEffect } from 'react';
import {
  Easing,
  type SharedValue,
  useAnimatedReaction,
  useReducedMotion,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  getPointerAngle,
  getStopAngle,
  getTargetRotation,
  type WheelSegment,
} from '../../../domain/wheel/segments';
import { useServices } from '../../../services/ServicesContext';
import { DURATIONS, SPRINGS } from '../../../ui/theme/motion';

const TURN_COUNT = 4;
const WIND_UP_ANGLE = 16;
const WIND_UP_SQUASH = 0.035;
const POINTER_FLICK_ANGLE = -24;
const MAX_OVERSHOOT_ANGLE = 3;
/** Less than the stop margin, so that the overshoot stays inside the picked segment. */
const OVERSHOOT_FRACTION = 0.15;

export type SpinState = {
  segments: readonly WheelSegment[];
  pickedSegment: WheelSegment | undefined;
  stopFraction: number;
  isSpinning: boolean;
};

type WheelMotion = {
  rotation: SharedValue<number>;
  pointerAngle: SharedValue<number>;
  squash: SharedValue<number>;
};

/** Turns the wheel to the stored pick on the UI thread. */
export function useWheelMotion({
  segments,
  pickedSegment,
  stopFraction,
  isSpinning,
}: SpinState): WheelMotion {
  const rotation = useSharedValue(0);
  const squash = useSharedValue(0);
  const isMotionReduced = useReducedMotion();
  const isAnimated = isSpinning && !isMotionReduced;
  const pointerAngle = usePointerTicks(rotation, segments, isAnimated);
  const stopAngle = pickedSegment && getStopAngle(pickedSegment, stopFraction);
  const sweepAngle = pickedSegment ? pickedSegment.endAngle - pickedSegment.startAngle : 0;

  useEffect(() => {
    if (stopAngle === undefined) return;
    const startRotation = rotation.get();
    if (!isAnimated) {
      rotation.set(getTargetRotation(startRotation, stopAngle, 0));
      return;
    }

    const targetRotation = getTargetRotation(startRotation, stopAngle, TURN_COUNT);
    const overshootAngle = Math.min(MAX_OVERSHOOT_ANGLE, sweepAngle * OVERSHOOT_FRACTION);
    const windUp = { duration: DURATIONS.windUp, easing: Easing.out(Easing.quad) };
    const deceleration = {
      duration: DURATIONS.spin - DURATIONS.windUp - DURATIONS.settle,
      easing: Easing.out(Easing.cubic),
    };
    rotation.set(
      withSequence(
        withTiming(startRotation - WIND_UP_ANGLE, windUp),
        withTiming(targetRotation + overshootAngle, deceleration),
        withTiming(targetRotation, { duration: DURATIONS.settle }),
      ),
    );
    squash.set(withSequence(withTiming(WIND_UP_SQUASH, windUp), withSpring(0, SPRINGS.overshoot)));
  }, [isAnimated, stopAngle, sweepAngle, rotation, squash]);

  return { rotation, pointerAngle, squash };
}

/** Flicks the pointer, with a throttled tick and haptic, at each segment boundary. Returns the pointer's angle. */
function usePointerTicks(
  rotation: SharedValue<number>,
  segments: readonly WheelSegment[],
  isEnabled: boolean,
): SharedValue<number> {
  const { sound, haptics } = useServices();
  const pointerAngle = useSharedValue(0);
  const lastTickTimestamp = useSharedValue(0);
  const startAngles = segments.map((segment) => segment.startAngle);

  function playTick(): void {
    sound.playSound('tick');
    haptics.playHaptic('tick');
  }

  useAnimatedReaction(
    () => rotation.get(),
    (currentRotation, previousRotation) => {
      if (!isEnabled || previousRotation === null) return;
      const hasCrossedBoundary = startAngles.some(
        (startAngle) => getPointerAngle(previousRotation + startAngle) < currentRotation - previousRotation,
      );
      const timestamp = Date.now();
      if (!hasCrossedBoundary || timestamp - lastTickTimestamp.get() < DURATIONS.tickInterval) return;
      lastTickTimestamp.set(timestamp);
      pointerAngle.set(
        withSequence(
          withTiming(POINTER_FLICK_ANGLE, { duration: DURATIONS.pointerFlick }),
          withSpring(0, SPRINGS.pointer),
        ),
      );
      scheduleOnRN(playTick);
    },
  );

  return pointerAngle;
}
