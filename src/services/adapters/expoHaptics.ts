import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';
import type { HapticName, Haptics } from '../ports/feedback';
import type { Logger } from '../ports/system';

const IOS_HAPTICS: Record<HapticName, () => Promise<void>> = {
  press: () => impactAsync(ImpactFeedbackStyle.Light),
  tick: () => selectionAsync(),
  impact: () => impactAsync(ImpactFeedbackStyle.Heavy),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

/** System feedback for the short haptics, limited to the constants that every supported Android version has. */
const ANDROID_HAPTICS: Record<HapticName, () => Promise<void>> = {
  ...IOS_HAPTICS,
  press: () => performAndroidHapticsAsync(AndroidHaptics.Virtual_Key),
  tick: () => performAndroidHapticsAsync(AndroidHaptics.Clock_Tick),
  impact: () => performAndroidHapticsAsync(AndroidHaptics.Long_Press),
};

export function createExpoHaptics(logger: Logger): Haptics {
  const platformHaptics = Platform.OS === 'android' ? ANDROID_HAPTICS : IOS_HAPTICS;
  return {
    playHaptic(name) {
      platformHaptics[name]().catch((error: unknown) => logger.logError(`playHaptic(${name})`, error));
    },
  };
}
