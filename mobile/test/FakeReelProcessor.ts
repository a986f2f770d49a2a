import type { VideoMetadata } from '../src/domain/reels/reelProject';
import { WAV_HEADER_BYTE_COUNT } from '../src/domain/reels/wav';
import type { FileStore } from '../src/services/FileStore';
import type { ExportRequest, ReelProcessor } from '../src/services/ReelProcessor';
import { synthesizeTones, type Tone } from './fixtures/syntheticAudio';
import { waitUntilAborted } from './support/waitUntilAborted';

/** Decodes every file as a 30 s portrait clip with three pauses, unless a test sets other fields. */
export class FakeReelProcessor implements ReelProcessor {
  video: VideoMetadata = {
    durationMs: 30_000,
    encodedWidth: 1920,
    encodedHeight: 1080,
    rotationDegrees: 90,
    hasAudio: true,
  };
  tones: Tone[] = [
    { startMs: 0, endMs: 5000 },
    { startMs: 8000, endMs: 15_000 },
    { startMs: 19_000, endMs: 25_000 },
    { startMs: 27_000, endMs: 30_000 },
  ];
  canDecode = true;
  freeByteCount = 10e9;
  exportBehavior: 'succeed' | 'fail' | 'hang' = 'succeed';
  readonly exportRequests: ExportRequest[] = [];

  constructor(private readonly files: FileStore) {}

  async probeVideo(videoPath: string) {
    if (!this.canDecode) throw new Error(`No video track in ${videoPath}`);
    return this.video;
  }

  /** The fake library's videos are drawings, so each is its own thumbnail. */
  async createThumbnail(videoPath: string, thumbnailPath: string) {
    await this.files.writeText(thumbnailPath, await this.files.readText(videoPath));
  }

  async extractAudio(_videoPath: string, audioPath: string) {
    const samples = await this.decodeSamples();
    await this.files.appendBytes(audioPath, new Uint8Array(WAV_HEADER_BYTE_COUNT));
    await this.files.appendBytes(audioPath, new Uint8Array(samples.buffer));
  }

  async getFreeByteCount() {
    return this.freeByteCount;
  }

  async exportVideo(request: ExportRequest) {
    this.exportRequests.push(request);
    await this.files.writeText(request.outputPath, 'video');
    request.onProgress(0.4);
    if (this.exportBehavior === 'fail') throw new Error('Simulated encoder failure');
    if (this.exportBehavior === 'hang') await waitUntilAborted(request.signal);
  }

  protected async decodeSamples(): Promise<Int16Array> {
    return synthesizeTones(this.video.durationMs, this.tones);
  }
}
