import type { TimeRange } from '../src/domain/reels/reelProject';
import { SAMPLE_RATE, SAMPLES_PER_MS } from '../src/domain/reels/wav';

export interface Tone extends TimeRange {
  /** A fraction of full scale. */
  amplitude?: number;
}

const TONE_FREQUENCY = 440;

/** Returns `durationMs` of digital silence with a sine wave in each of `tones`. */
export function synthesizeTones(durationMs: number, tones: readonly Tone[]): Int16Array {
  const samples = new Int16Array(durationMs * SAMPLES_PER_MS);
  for (const { startMs, endMs, amplitude = 0.3 } of tones) {
    for (let index = startMs * SAMPLES_PER_MS; index < endMs * SAMPLES_PER_MS; index++) {
      const phase = (2 * Math.PI * TONE_FREQUENCY * index) / SAMPLE_RATE;
      samples[index] = Math.round(32767 * amplitude * Math.sin(phase));
    }
  }
  return samples;
}

/** Adds repeatable white noise whose peak is `amplitude` of full scale. */
export function addNoise(samples: Int16Array, amplitude: number): Int16Array {
  let state = 1;
  return samples.map(sample => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) | 0;
    return sample + amplitude * (state >> 16);
  });
}
