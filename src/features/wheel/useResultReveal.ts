import { useEffect } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useServices } from '../../services/ServicesContext';
import { useActions } from '../../store/StoreProvider';
import { DURATIONS } from '../../ui/theme/motion';

/** Ends the spin on a timer. An animation callback would not do: it can fire at once, or report an interruption. */
export function useResultReveal(isSpinning: boolean): void {
  const { revealResult } = useActions();
  const { sound, haptics } = useServices();
  const duration = useReducedMotion() ? DURATIONS.fade : DURATIONS.spin;

  useEffect(() => {
    if (!isSpinning) return;
    const timer = setTimeout(() => {
      sound.playSound('bell');
      haptics.playHaptic('success');
      revealResult();
    }, duration);
    return () => clearTimeout(timer);
  }, [isSpinning, duration, revealResult, sound, haptics]);
}
