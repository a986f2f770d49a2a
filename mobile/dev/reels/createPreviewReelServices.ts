import { normalizeWords } from '../../src/domain/reels/words';
import type { FileStore } from '../../src/services/FileStore';
import { FakeTranscriber } from '../../test/FakeTranscriber';
import { PreviewReelProcessor } from './PreviewReelProcessor';
import { PreviewVideoPlayer } from './PreviewVideoPlayer';
import samplePhrases from './samplePhrases.json';

export function createPreviewReelServices(fileStore: FileStore) {
  const reelProcessor = new PreviewReelProcessor(fileStore);
  const transcriber = new FakeTranscriber();
  transcriber.words = normalizeWords(samplePhrases, reelProcessor.video.durationMs);
  return { reelProcessor, transcriber, VideoPlayer: PreviewVideoPlayer };
}
