// Writes the player's tones to assets/sounds/: soft mallet notes from a pentatonic scale, as 16-bit mono WAV files.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Tone } from '../../src/services/tonePlayer';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets/sounds');
const SAMPLE_RATE = 22_050;
const BYTES_PER_SAMPLE = 2;
const WAV_HEADER_BYTES = 44;
const MAX_SAMPLE_VALUE = 32_767;

const ATTACK_SECONDS = 0.008;
const FADE_OUT_SECONDS = 0.05;
/** A note lasts this many decay constants, by which it is inaudible. */
const DECAY_COUNT = 5;

/** Higher partials fade sooner, as on a wooden bar. */
const PARTIALS = [
  { frequencyRatio: 1, gain: 1, decayRatio: 1 },
  { frequencyRatio: 2, gain: 0.18, decayRatio: 0.5 },
  { frequencyRatio: 4, gain: 0.06, decayRatio: 0.2 },
];

// Phone speakers reproduce little under 500 Hz.
const C5 = 523.25;
const E5 = 659.26;
const G5 = 783.99;
const A5 = 880;
const C6 = 1046.5;

interface Melody {
  frequenciesHz: number[];
  intervalSeconds: number;
  decaySeconds: number;
  peakLevel: number;
}

/** The contours differ so that each tone is recognizable without speech: rising starts, falling rests. */
const MELODIES: Record<Tone, Melody> = {
  tick: { frequenciesHz: [E5], intervalSeconds: 0, decaySeconds: 0.05, peakLevel: 0.4 },
  start: { frequenciesHz: [G5, C6], intervalSeconds: 0.1, decaySeconds: 0.16, peakLevel: 0.65 },
  switch: { frequenciesHz: [A5, E5, A5], intervalSeconds: 0.12, decaySeconds: 0.12, peakLevel: 0.6 },
  rest: { frequenciesHz: [G5, C5], intervalSeconds: 0.18, decaySeconds: 0.2, peakLevel: 0.6 },
  finish: { frequenciesHz: [C5, E5, G5, C6], intervalSeconds: 0.15, decaySeconds: 0.32, peakLevel: 0.7 },
};

function sampleNote(frequencyHz: number, decaySeconds: number, timeSeconds: number): number {
  if (timeSeconds < 0) return 0;
  const amplitude = PARTIALS.reduce((sum, partial) => {
    const envelope = Math.exp(-timeSeconds / (decaySeconds * partial.decayRatio));
    return sum + partial.gain * envelope * Math.sin(2 * Math.PI * frequencyHz * partial.frequencyRatio * timeSeconds);
  }, 0);
  return amplitude * Math.min(1, timeSeconds / ATTACK_SECONDS);
}

function synthesizeMelody({ frequenciesHz, intervalSeconds, decaySeconds, peakLevel }: Melody): number[] {
  const durationSeconds = (frequenciesHz.length - 1) * intervalSeconds + DECAY_COUNT * decaySeconds;
  const samples = Array.from({ length: Math.round(durationSeconds * SAMPLE_RATE) }, (_, sampleIndex) => {
    const timeSeconds = sampleIndex / SAMPLE_RATE;
    const amplitude = frequenciesHz.reduce(
      (sum, frequencyHz, noteIndex) =>
        sum + sampleNote(frequencyHz, decaySeconds, timeSeconds - noteIndex * intervalSeconds),
      0,
    );
    return amplitude * Math.min(1, (durationSeconds - timeSeconds) / FADE_OUT_SECONDS);
  });
  const peak = samples.reduce((highest, sample) => Math.max(highest, Math.abs(sample)), 0);
  return samples.map((sample) => (sample / peak) * peakLevel);
}

function encodeWav(samples: readonly number[]): Buffer {
  const dataBytes = samples.length * BYTES_PER_SAMPLE;
  const wav = Buffer.alloc(WAV_HEADER_BYTES + dataBytes);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Format chunk size
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE, 24);
  wav.writeUInt32LE(SAMPLE_RATE * BYTES_PER_SAMPLE, 28);
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  wav.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(dataBytes, 40);
  samples.forEach((sample, index) => {
    wav.writeInt16LE(Math.round(sample * MAX_SAMPLE_VALUE), WAV_HEADER_BYTES + index * BYTES_PER_SAMPLE);
  });
  return wav;
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [tone, melody] of Object.entries(MELODIES)) {
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${tone}.wav`), encodeWav(synthesizeMelody(melody)));
}
