import type { AppStore } from './createAppStore';
import type { Services } from '../services/ports/services';

/** Returns services whose sound and haptics obey the user's toggles. */
export function applyFeedbackSettings(services: Services, { stateStore }: AppStore): Services {
  return {
    ...services,
    sound: {
      playSound(name) {
        if (stateStore.getState().document.settings.sound) services.sound.playSound(name);
      },
    },
    haptics: {
      playHaptic(name) {
        if (stateStore.getState().document.settings.haptics) services.haptics.playHaptic(name);
      },
    },
  };
}
