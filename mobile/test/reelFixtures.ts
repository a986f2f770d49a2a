import fc from 'fast-check';
import type { TimeRange } from '../src/domain/reels/reelProject';

export function createRange(startMs: number, endMs: number) {
  return { startMs, endMs };
}

export function createWord(text: string, startMs: number, endMs: number) {
  return { text, startMs, endMs };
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

export function expectOrderedWithin(ranges: TimeRange[], bounds: TimeRange) {
  let previousEndMs = bounds.startMs;
  for (const { startMs, endMs } of ranges) {
    expect(startMs).toBeGreaterThanOrEqual(previousEndMs);
    expect(endMs).toBeGreaterThan(startMs);
    previousEndMs = endMs;
  }
  expect(previousEndMs).toBeLessThanOrEqual(bounds.endMs);
}
