import { useContext, useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  type SharedValue,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { ScreenFocusContext } from '../screen/ScreenFocusContext';

/** Runs from 0 to 1 repeatedly. Rests at 0 when disabled, on an unfocused screen, and under reduced motion. */
export function useLoopPhase(cycleMilliseconds: number, isEnabled: boolean): SharedValue<number> {
  const phase = useSharedValue(0);
  const isScreenFocused = useContext(ScreenFocusContext);
  const isMotionReduced = useReducedMotion();
  const isRunning = isEnabled && isScreenFocused && !isMotionReduced;

  useEffect(() => {
    if (!isRunning) return;
    phase.set(withRepeat(withTiming(1, { duration: cycleMilliseconds, easing: Easing.linear }), -1));
    return () => {
      cancelAnimation(phase);
      phase.set(0);
    };
  }, [cycleMilliseconds, isRunning, phase]);

  return phase;
}
