/** Synthesizes the app's sounds into assets/sounds. The output is deterministic. */
import { mkdirSync, writeFileSync } from 'node:fs';
import type { SoundName } from '../src/services/ports/feedback';

const OUTPUT_DIRECTORY = 'assets/sounds';
const SAMPLE_RATE = 22_050;
const PEAK_AMPLITUDE = 0.8;

/** Sine partials, as [frequency ratio, gain], with one exponential decay rate per second. */
type Timbre = { partials: [number, number][]; decayRate: number };
type Note = { startSeconds: number; frequency: number; timbre: Timbre };

const WOOD_BLOCK: Timbre = {
  partials: [
    [1, 1],
    [2.4, 0.5],
    [4.1, 0.25],
  ],
  decayRate: 110,
};
const LOW_THUD: Timbre = {
  partials: [
    [1, 1],
    [1.6, 0.6],
    [2.9, 0.4],
  ],
  decayRate: 22,
};
const BELL: Timbre = {
  partials: [
    [1, 1],
    [2.01, 0.45],
    [2.76, 0.3],
    [5.4, 0.1],
  ],
  decayRate: 5.5,
};
const XYLOPHONE: Timbre = {
  partials: [
    [1, 1],
    [3, 0.3],
    [6.1, 0.08],
  ],
  decayRate: 8,
};

function createSequence(
  timbre: Timbre,
  frequencies: number[],
  intervalSeconds: number,
  startSeconds = 0,
): Note[] {
  return frequencies.map((frequency, index) => ({
    startSeconds: startSeconds + index * intervalSeconds,
    frequency,
    timbre,
  }));
}

const SOUNDS: Record<SoundName, { seconds: number; notes: Note[] }> = {
  tick: { seconds: 0.05, notes: createSequence(WOOD_BLOCK, [1150], 0) },
  lever: {
    seconds: 0.4,
    notes: [
      ...createSequence(WOOD_BLOCK, [820, 740, 660, 580], 0.035),
      ...createSequence(LOW_THUD, [170], 0, 0.16),
    ],
  },
  bell: { seconds: 1, notes: createSequence(BELL, [1319], 0) },
  celebration: {
    seconds: 1.3,
    notes: [
      ...createSequence(XYLOPHONE, [523, 659, 784, 1047], 0.09),
      ...createSequence(BELL, [1047, 1319, 1568], 0.01, 0.45),
    ],
  },
  'timer-end': {
    seconds: 1.7,
    notes: [0, 0.6].flatMap((startSeconds) =>
      createSequence(BELL, [1568, 1568, 1568, 1568], 0.08, startSeconds),
    ),
  },
};

function getNoteSample({ startSeconds, frequency, timbre }: Note, seconds: number): number {
  const age = seconds - startSeconds;
  if (age < 0) return 0;
  const envelope = Math.min(1, age / 0.001) * Math.exp(-timbre.decayRate * age);
  return (
    envelope *
    timbre.partials.reduce(
      (sum, [ratio, gain]) => sum + gain * Math.sin(2 * Math.PI * frequency * ratio * age),
      0,
    )
  );
}

/** 16-bit mono PCM, normalized to `PEAK_AMPLITUDE`. */
function encodeWav(samples: number[]): Buffer {
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  const buffer = Buffer.alloc(44 + samples.length * 2);
  buffer.write('RIFF', 0);
  buffer.writeUInt32LE(buffer.length - 8, 4);
  buffer.write('WAVEfmt ', 8);
  buffer.writeUInt32LE(16, 16); // Format chunk length
  buffer.writeUInt16LE(1, 20); // PCM
  buffer.writeUInt16LE(1, 22); // Channel count
  buffer.writeUInt32LE(SAMPLE_RATE, 24);
  buffer.writeUInt32LE(SAMPLE_RATE * 2, 28); // Bytes per second
  buffer.writeUInt16LE(2, 32); // Bytes per sample
  buffer.writeUInt16LE(16, 34); // Bits per sample
  buffer.write('data', 36);
  buffer.writeUInt32LE(samples.length * 2, 40);
  samples.forEach((sample, index) =>
    buffer.writeInt16LE(Math.round((sample / peak) * PEAK_AMPLITUDE * 32_767), 44 + index * 2),
  );
  return buffer;
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [name, { seconds, notes }] of Object.entries(SOUNDS)) {
  const samples = Array.from({ length: Math.round(seconds * SAMPLE_RATE) }, (_, index) =>
    notes.reduce((sum, note) => sum + getNoteSample(note, index / SAMPLE_RATE), 0),
  );
  writeFileSync(`${OUTPUT_DIRECTORY}/${name}.wav`, encodeWav(samples));
}
