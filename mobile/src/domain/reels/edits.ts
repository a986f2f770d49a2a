import type { AudioAnalysis } from './audioAnalysis';
import type { ReelEdits, TimeRange } from './reelProject';
import { detectSilences } from './silence';
import { findOverlappingRanges, subtractRanges } from './timeline';

/** A shorter cut is a visible jump that saves no noticeable time. */
const MIN_CUT_MS = 100;
const MIN_TRIMMED_DURATION_MS = 500;

export interface ProposedCut extends TimeRange {
  isKept: boolean;
}

type CutSettings = Pick<
  ReelEdits,
  'trim' | 'thresholdOffset' | 'keptRanges' | 'words' | 'wordSource'
>;

/** The silences that touch the trimmed clip, without the time of any recognised word. */
export function proposeCuts(analysis: AudioAnalysis, settings: CutSettings): ProposedCut[] {
  const protectedWords = settings.wordSource === 'recognized' ? settings.words : [];
  return findOverlappingRanges(detectSilences(analysis, settings.thresholdOffset), settings.trim)
    .flatMap(silence => subtractRanges(silence, protectedWords))
    .filter(cut => cut.endMs - cut.startMs >= MIN_CUT_MS)
    .map(cut => ({ ...cut, isKept: findOverlappingRanges(settings.keptRanges, cut).length > 0 }));
}

/** The value of `cuts` that the other fields of `edits` imply. */
export function computeCuts(analysis: AudioAnalysis, edits: ReelEdits): TimeRange[] {
  if (!edits.trimsSilences) return [];
  return proposeCuts(analysis, edits)
    .filter(cut => !cut.isKept)
    .map(({ startMs, endMs }) => ({ startMs, endMs }));
}

/** A kept range matches by overlap, so it still applies when the threshold moves the cut's ends. */
export function toggleKeptRange(
  keptRanges: readonly TimeRange[],
  { startMs, endMs }: TimeRange,
): TimeRange[] {
  const overlappingRanges = findOverlappingRanges(keptRanges, { startMs, endMs });
  return overlappingRanges.length > 0
    ? keptRanges.filter(range => !overlappingRanges.includes(range))
    : [...keptRanges, { startMs, endMs }].sort((first, second) => first.startMs - second.startMs);
}

/** Moves `edge` as close to `timeMs` as the clip and the other edge allow. */
export function moveTrimEdge(
  trim: TimeRange,
  edge: keyof TimeRange,
  timeMs: number,
  clipDurationMs: number,
): TimeRange {
  const limitedMs =
    edge === 'startMs'
      ? Math.min(timeMs, trim.endMs - MIN_TRIMMED_DURATION_MS)
      : Math.max(timeMs, trim.startMs + MIN_TRIMMED_DURATION_MS);
  return { ...trim, [edge]: Math.max(0, Math.min(clipDurationMs, Math.round(limitedMs))) };
}
