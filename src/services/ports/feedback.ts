export type SoundName = 'lever' | 'tick' | 'bell' | 'celebration' | 'timer-end';

export type HapticName = 'press' | 'tick' | 'impact' | 'success' | 'error';

export interface Sound {
  playSound(name: SoundName): void;
}

export interface Haptics {
  playHaptic(name: HapticName): void;
}
