export const MAX_CLIP_MINUTES = 10;

export const ASPECT_RATIOS = ['9:16', '1:1', '16:9'] as const;
export const SUBTITLE_STYLE_IDS = ['highlight', 'bold', 'box', 'single'] as const;
export const REEL_STATUSES = ['editing', 'exporting', 'exported', 'failed'] as const;

export type AspectRatio = (typeof ASPECT_RATIOS)[number];
export type SubtitleStyleId = (typeof SUBTITLE_STYLE_IDS)[number];
export type ReelStatus = (typeof REEL_STATUSES)[number];

/** Half-open: `startMs` is included and `endMs` is not. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

export interface Word extends TimeRange {
  text: string;
}

export interface VideoMetadata {
  durationMs: number;
  encodedWidth: number;
  encodedHeight: number;
  /** The clockwise rotation that a player applies: 0, 90, 180 or 270. */
  rotationDegrees: number;
  hasAudio: boolean;
}

/** The part of a project that the user edits and that undo restores. Times are in source time. */
export interface ReelEdits {
  /** The part of the clip between the trimmed start and the trimmed end. */
  trim: TimeRange;
  trimsSilences: boolean;
  /** From -1 (keep more) to 1 (cut more); 0 is the automatic threshold. */
  thresholdOffset: number;
  /** Proposed cuts that the user chose to keep. */
  keptRanges: TimeRange[];
  /** The removed silences, sorted and disjoint. */
  cuts: TimeRange[];
  showsSubtitles: boolean;
  subtitleStyleId: SubtitleStyleId;
  /** Sorted and disjoint. */
  words: Word[];
  /** Times of `manual` words are estimates, so they do not restrict the cuts. */
  wordSource: 'recognized' | 'manual';
  aspect: AspectRatio;
  /** From 0 (left or top) to 1 (right or bottom), along the axis that the crop shortens. */
  cropPosition: number;
}

/** Instants are ISO 8601 strings in UTC. Paths are relative to the data directory. */
export interface ReelProject extends ReelEdits {
  id: string;
  video: VideoMetadata;
  sourcePath: string;
  thumbnailPath: string;
  /** The audio track as a WAV file; null when the clip has no audio track. */
  audioPath: string | null;
  /** The encoded `AudioAnalysis`, so that the editor opens without analysing the clip again. */
  analysisPath: string;
  exportedPath: string | null;
  status: ReelStatus;
  createdAt: string;
  updatedAt: string;
}

type ImportedClip = Pick<
  ReelProject,
  'id' | 'video' | 'sourcePath' | 'thumbnailPath' | 'audioPath' | 'analysisPath'
>;

export function createReelProject(clip: ImportedClip, now: Date): ReelProject {
  return {
    ...clip,
    trim: { startMs: 0, endMs: clip.video.durationMs },
    trimsSilences: true,
    thresholdOffset: 0,
    keptRanges: [],
    cuts: [],
    showsSubtitles: false,
    subtitleStyleId: 'highlight',
    words: [],
    wordSource: 'manual',
    aspect: '9:16',
    cropPosition: 0.5,
    exportedPath: null,
    status: 'editing',
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  };
}

/** Compares whole seconds, so that a clip that the library lists as 10:00 is accepted. */
export function isClipTooLong(durationMs: number): boolean {
  return Math.round(durationMs / 1000) > MAX_CLIP_MINUTES * 60;
}

export function getReelMediaPaths(project: ReelProject): string[] {
  const { sourcePath, thumbnailPath, audioPath, analysisPath, exportedPath } = project;
  return [sourcePath, thumbnailPath, audioPath, analysisPath, exportedPath].filter(
    path => path !== null,
  );
}
