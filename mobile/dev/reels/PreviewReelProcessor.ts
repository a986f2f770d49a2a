import { SAMPLE_RATE } from '../../src/domain/reels/wav';
import type { ExportRequest } from '../../src/services/ReelProcessor';
import { FakeReelProcessor } from '../../test/FakeReelProcessor';
import { SAMPLE_CLIP_URL } from './sampleClipUrl';

const EXPORT_STEP_COUNT = 10;
const EXPORT_STEP_MS = 100;

/** Decodes the sample clip's real audio. An export only simulates its progress. */
export class PreviewReelProcessor extends FakeReelProcessor {
  protected override async decodeSamples() {
    const response = await fetch(SAMPLE_CLIP_URL);
    const context = new OfflineAudioContext({ length: 1, sampleRate: SAMPLE_RATE });
    const audio = await context.decodeAudioData(await response.arrayBuffer());
    return Int16Array.from(
      audio.getChannelData(0),
      sample => 32767 * Math.max(-1, Math.min(1, sample)),
    );
  }

  override async exportVideo(request: ExportRequest) {
    await super.exportVideo(request);
    for (let step = EXPORT_STEP_COUNT / 2; step <= EXPORT_STEP_COUNT; step++) {
      await new Promise(resolve => setTimeout(resolve, EXPORT_STEP_MS));
      request.onProgress(step / EXPORT_STEP_COUNT);
    }
  }
}
