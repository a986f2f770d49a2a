import type { ExportPlan } from '../domain/reels/exportPlan';
import type { VideoMetadata } from '../domain/reels/reelProject';

export interface ExportRequest {
  sourcePath: string;
  outputPath: string;
  plan: ExportPlan;
  /** Aborting stops the encoder and rejects the export. */
  signal: AbortSignal;
  /** `progress` runs from 0 to 1. */
  onProgress(progress: number): void;
}

/**
 * Decodes and encodes video; it makes no editing decision. Paths are `FileStore` paths whose parent
 * directory exists.
 */
export interface ReelProcessor {
  probeVideo(videoPath: string): Promise<VideoMetadata>;
  /** Writes the first frame as a small JPEG. */
  createThumbnail(videoPath: string, thumbnailPath: string): Promise<void>;
  /** Writes the audio track in the format of `domain/reels/wav.ts`. */
  extractAudio(videoPath: string, audioPath: string): Promise<void>;
  getFreeByteCount(): Promise<number>;
  /** Writes an H.264/AAC MP4. A rejected export can leave a partial file at `outputPath`. */
  exportVideo(request: ExportRequest): Promise<void>;
}
