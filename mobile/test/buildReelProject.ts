import { createReelProject, type ReelProject } from '../src/domain/reels/reelProject';

export function buildReelProject(durationMs: number, fields: Partial<ReelProject> = {}) {
  const clip = {
    id: 'reel-1',
    video: {
      durationMs,
      encodedWidth: 1920,
      encodedHeight: 1080,
      rotationDegrees: 90,
      hasAudio: true,
    },
    sourcePath: 'media/source.mp4',
    thumbnailPath: 'media/thumbnail.jpg',
    audioPath: 'media/audio.wav',
    analysisPath: 'media/analysis.bin',
  };
  return { ...createReelProject(clip, new Date('2027-02-09T09:41:00Z')), ...fields };
}
