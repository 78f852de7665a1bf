import { type StreakSettings, updateStreakSettings } from '../../domain/rollover';
import type { Settings } from '../../domain/schema/settings';
import { updateSettings } from '../../domain/settings';
import type { StoreContext } from '../storeContext';

export type SettingsActions = {
  updateSettings: (changes: Partial<Omit<Settings, keyof StreakSettings>>) => void;
  updateStreakSettings: (changes: Partial<StreakSettings>) => void;
  /** Re-reads the clock, time zone and locale, and applies the date rules. */
  refreshClock: () => void;
  openAppSettings: () => Promise<void>;
};

export function createSettingsActions({ services, stateStore, applyChange }: StoreContext): SettingsActions {
  return {
    updateSettings: (changes) => applyChange((document) => updateSettings(document, changes)),
    updateStreakSettings: (changes) =>
      applyChange((document, context) => updateStreakSettings(document, changes, context)),
    refreshClock: () => applyChange((document) => document),
    async openAppSettings() {
      try {
        await services.systemSettings.openAppSettings();
      } catch (error) {
        services.logger.logError('openAppSettings', error);
        stateStore.setState({ message: { text: 'Open your phone’s Settings app and choose Whirligig.' } });
      }
    },
  };
}
