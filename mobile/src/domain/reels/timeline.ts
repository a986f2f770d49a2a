import type { ReelEdits, TimeRange } from './reelProject';

/** Three frames at 30 fps. An encoder can stall on a segment that contains no frame. */
export const MIN_SEGMENT_MS = 100;

export function getTotalDuration(ranges: readonly TimeRange[]): number {
  return ranges.reduce((totalMs, range) => totalMs + range.endMs - range.startMs, 0);
}

/** Binary search in sorted, disjoint `ranges`. Returns `ranges.length` when all have ended. */
export function findFirstIndexEndingAfter(ranges: readonly TimeRange[], timeMs: number): number {
  let lowIndex = 0;
  let highIndex = ranges.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    if ((ranges[middleIndex]?.endMs ?? Infinity) > timeMs) highIndex = middleIndex;
    else lowIndex = middleIndex + 1;
  }
  return lowIndex;
}

export function findRangeAt<Range extends TimeRange>(
  ranges: readonly Range[],
  timeMs: number,
): Range | undefined {
  const range = ranges[findFirstIndexEndingAfter(ranges, timeMs)];
  return range && range.startMs <= timeMs ? range : undefined;
}

/** Returns the members of sorted, disjoint `ranges` that overlap `bounds`, unclipped. */
export function findOverlappingRanges<Range extends TimeRange>(
  ranges: readonly Range[],
  bounds: TimeRange,
): Range[] {
  const startIndex = findFirstIndexEndingAfter(ranges, bounds.startMs);
  let endIndex = startIndex;
  while ((ranges[endIndex]?.startMs ?? Infinity) < bounds.endMs) endIndex++;
  return ranges.slice(startIndex, endIndex);
}

/** Returns the parts of `range` outside the sorted, disjoint `removedRanges`. */
export function subtractRanges(range: TimeRange, removedRanges: readonly TimeRange[]): TimeRange[] {
  const remainders: TimeRange[] = [];
  let startMs = range.startMs;
  for (const removedRange of findOverlappingRanges(removedRanges, range)) {
    if (removedRange.startMs > startMs) remainders.push({ startMs, endMs: removedRange.startMs });
    startMs = removedRange.endMs;
  }
  if (startMs < range.endMs) remainders.push({ startMs, endMs: range.endMs });
  return remainders;
}

/** A source range that the output contains, starting at `outputStartMs`. */
export interface Segment extends TimeRange {
  outputStartMs: number;
}

export interface Timeline {
  segments: Segment[];
  /** With `segments`, a partition of the trimmed clip. */
  cuts: TimeRange[];
  outputDurationMs: number;
}

/** Ignores `cuts` when they would leave nothing of `trim`, so the output is never empty. */
export function buildTimeline({ trim, cuts }: Pick<ReelEdits, 'trim' | 'cuts'>): Timeline {
  const remainders = subtractRanges(trim, cuts).filter(
    range => range.endMs - range.startMs >= MIN_SEGMENT_MS,
  );
  const segments: Segment[] = [];
  let outputDurationMs = 0;
  for (const { startMs, endMs } of remainders.length > 0 ? remainders : [trim]) {
    segments.push({ startMs, endMs, outputStartMs: outputDurationMs });
    outputDurationMs += endMs - startMs;
  }
  return { segments, cuts: subtractRanges(trim, segments), outputDurationMs };
}

/** A removed `sourceMs` maps to the start of the next segment. */
export function getOutputTime({ segments, outputDurationMs }: Timeline, sourceMs: number): number {
  const segment = segments[findFirstIndexEndingAfter(segments, sourceMs)];
  if (!segment) return outputDurationMs;
  return segment.outputStartMs + Math.max(0, sourceMs - segment.startMs);
}

/** Returns the first source time from `sourceMs` on that the output contains; null past its end. */
export function findPlayableTime({ segments }: Timeline, sourceMs: number): number | null {
  const segment = segments[findFirstIndexEndingAfter(segments, sourceMs)];
  return segment ? Math.max(sourceMs, segment.startMs) : null;
}
