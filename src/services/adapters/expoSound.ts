import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import bell from '../../../assets/sounds/bell.wav';
import celebration from '../../../assets/sounds/celebration.wav';
import lever from '../../../assets/sounds/lever.wav';
import tick from '../../../assets/sounds/tick.wav';
import timerEnd from '../../../assets/sounds/timer-end.wav';
import type { Sound, SoundName } from '../ports/feedback';
import type { Logger } from '../ports/system';

async function createPlayers(): Promise<Record<SoundName, AudioPlayer>> {
  // Until this call, playback interrupts the user's music and ignores Android's silent mode.
  await setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' });
  return {
    lever: createAudioPlayer(lever),
    tick: createAudioPlayer(tick),
    bell: createAudioPlayer(bell),
    celebration: createAudioPlayer(celebration),
    'timer-end': createAudioPlayer(timerEnd),
  };
}

export function createExpoSound(logger: Logger): Sound {
  let players: ReturnType<typeof createPlayers> | undefined;

  async function replaySound(name: SoundName): Promise<void> {
    players ??= createPlayers();
    const player = (await players)[name];
    // A finished player stays at its end.
    await player.seekTo(0);
    player.play();
  }

  return {
    playSound(name) {
      replaySound(name).catch((error: unknown) => logger.logError(`playSound(${name})`, error));
    },
  };
}
