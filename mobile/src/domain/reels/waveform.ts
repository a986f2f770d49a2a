import type { AudioAnalysis } from './audioAnalysis';
import { FRAME_MS } from './frameFeatures';
import type { TimeRange } from './reelProject';

const MAX_AMPLITUDE = 255;

/** The mean amplitude, from 0 to 1, in each of `barCount` equal parts of `range`. */
export function getWaveformBars(
  { amplitudes }: AudioAnalysis,
  range: TimeRange,
  barCount: number,
): number[] {
  const barMs = (range.endMs - range.startMs) / barCount;
  return Array.from({ length: barCount }, (_, barIndex) => {
    const startMs = range.startMs + barIndex * barMs;
    const startFrame = Math.floor(startMs / FRAME_MS);
    const endFrame = Math.ceil((startMs + barMs) / FRAME_MS);
    let sum = 0;
    for (let index = startFrame; index < endFrame; index++) sum += amplitudes[index] ?? 0;
    return sum / (endFrame - startFrame) / MAX_AMPLITUDE;
  });
}
