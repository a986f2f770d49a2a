import { getCropRect, getFrameSize, OUTPUT_SIZES, type CropRect, type Size } from './crop';
import { buildCues, type Cue } from './cues';
import type { ReelProject, TimeRange } from './reelProject';
import { getSubtitleLayout, type SubtitleColors, type SubtitleLayout } from './subtitleStyles';
import { buildTimeline, getTotalDuration } from './timeline';

/** 16 Mbit/s, the rate of a phone's H.264 encoder at 1080p and 30 fps. */
const OUTPUT_BYTES_PER_MS = 2000;

/** Everything that an encoder needs; it decides nothing itself. */
export interface ExportPlan {
  /** Source ranges, joined in this order. */
  segments: TimeRange[];
  hasAudio: boolean;
  /** The size of the rotated source frame, to which `crop` refers. */
  frameSize: Size;
  crop: CropRect;
  outputSize: Size;
  /** Sorted and disjoint. */
  cues: Cue[];
  subtitleLayout: SubtitleLayout;
  subtitleColors: SubtitleColors;
}

export function buildExportPlan(project: ReelProject, subtitleColors: SubtitleColors): ExportPlan {
  const timeline = buildTimeline(project);
  const frameSize = getFrameSize(project.video);
  return {
    segments: timeline.segments.map(({ startMs, endMs }) => ({ startMs, endMs })),
    hasAudio: project.video.hasAudio,
    frameSize,
    crop: getCropRect(frameSize, project.aspect, project.cropPosition),
    outputSize: OUTPUT_SIZES[project.aspect],
    cues: project.showsSubtitles ? buildCues(project, timeline) : [],
    subtitleLayout: getSubtitleLayout(project.subtitleStyleId, project.aspect),
    subtitleColors,
  };
}

/** Counts the output twice, because the photo library stores its own copy. */
export function estimateRequiredByteCount(plan: ExportPlan): number {
  return 2 * OUTPUT_BYTES_PER_MS * getTotalDuration(plan.segments);
}
