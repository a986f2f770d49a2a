import { processColor } from 'react-native';
import { VideoExport } from '../../../modules/video-export';
import type { SubtitleColors } from '../../domain/reels/subtitleStyles';
import { SAMPLE_RATE } from '../../domain/reels/wav';
import type { FileStore } from '../FileStore';
import type { ReelProcessor } from '../ReelProcessor';

const THUMBNAIL_EDGE_PIXELS = 480;

function convertToArgb(colors: SubtitleColors): SubtitleColors<number> {
  const getArgb = (color: string) => Number(processColor(color));
  return {
    text: getArgb(colors.text),
    textShadow: getArgb(colors.textShadow),
    activeText: getArgb(colors.activeText),
    activeBackground: getArgb(colors.activeBackground),
    lineBackground: getArgb(colors.lineBackground),
  };
}

export function createDeviceReelProcessor(fileStore: FileStore): ReelProcessor {
  const getUri = (path: string) => fileStore.getUri(path);
  return {
    probeVideo: videoPath => VideoExport.probeVideo(getUri(videoPath)),
    createThumbnail: (videoPath, thumbnailPath) =>
      VideoExport.createThumbnail(getUri(videoPath), getUri(thumbnailPath), THUMBNAIL_EDGE_PIXELS),
    extractAudio: (videoPath, audioPath) =>
      VideoExport.extractAudio(getUri(videoPath), getUri(audioPath), SAMPLE_RATE),
    getFreeByteCount: () => VideoExport.getFreeByteCount(getUri('')),

    async exportVideo({ sourcePath, outputPath, plan, signal, onProgress }) {
      // A progress event proves that the encoder runs, so a cancellation cannot arrive too early.
      const subscription = VideoExport.addListener('onProgress', ({ progress }) => {
        if (signal.aborted) void VideoExport.cancelExport();
        else onProgress(progress);
      });
      try {
        const nativePlan = { ...plan, subtitleColors: convertToArgb(plan.subtitleColors) };
        await VideoExport.exportVideo(getUri(sourcePath), getUri(outputPath), nativePlan);
      } finally {
        subscription.remove();
      }
    },
  };
}
