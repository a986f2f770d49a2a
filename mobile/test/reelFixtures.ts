import fc from 'fast-check';
import { createReelProject, type ReelProject } from '../src/domain/reels/reelProject';

export function createRange(startMs: number, endMs: number) {
  return { startMs, endMs };
}

export function createWord(text: string, startMs: number, endMs: number) {
  return { text, startMs, endMs };
}

export function buildReelProject(durationMs: number, fields: Partial<ReelProject> = {}) {
  const clip = {
    id: 'reel-1',
    video: {
      durationMs,
      encodedWidth: 1920,
      encodedHeight: 1080,
      rotationDegrees: 90,
      hasAudio: true,
    },
    sourcePath: 'media/source.mp4',
    thumbnailPath: 'media/thumbnail.jpg',
    audioPath: 'media/audio.wav',
    analysisPath: 'media/analysis.bin',
  };
  return { ...createReelProject(clip, new Date('2027-02-09T09:41:00Z')), ...fields };
}

/** Sorted, disjoint ranges within `durationMs`; some are adjacent. */
export function createRangesArbitrary(durationMs: number) {
  return fc
    .uniqueArray(fc.integer({ min: 0, max: durationMs }), { maxLength: 40, size: 'max' })
    .map(times => times.sort((first, second) => first - second))
    .chain(times =>
      fc.subarray(times.slice(1).map((endMs, index) => createRange(times[index] ?? 0, endMs))),
    );
}

export function expectOrderedWithin(ranges: ReelProject['cuts'], bounds: ReelProject['trim']) {
  let previousEndMs = bounds.startMs;
  for (const { startMs, endMs } of ranges) {
    expect(startMs).toBeGreaterThanOrEqual(previousEndMs);
    expect(endMs).toBeGreaterThan(startMs);
    previousEndMs = endMs;
  }
  expect(previousEndMs).toBeLessThanOrEqual(bounds.endMs);
}
