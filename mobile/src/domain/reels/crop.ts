import type { AspectRatio, VideoMetadata } from './reelProject';

export interface Size {
  width: number;
  height: number;
}

/** In pixels of the rotated frame, with the origin at its top left. */
export interface CropRect extends Size {
  x: number;
  y: number;
}

export const OUTPUT_SIZES: Record<AspectRatio, Size> = {
  '9:16': { width: 1080, height: 1920 },
  '1:1': { width: 1080, height: 1080 },
  '16:9': { width: 1920, height: 1080 },
};

/** The size of the frame after its display rotation. */
export function getFrameSize(video: VideoMetadata): Size {
  return video.rotationDegrees % 180 === 0
    ? { width: video.encodedWidth, height: video.encodedHeight }
    : { width: video.encodedHeight, height: video.encodedWidth };
}

/** The largest factor by which `content` can be scaled and still fit in `container`. */
export function getFitScale(content: Size, container: Size): number {
  return Math.min(container.width / content.width, container.height / content.height);
}

/** The largest rectangle of `aspect` in `frame`, at `cropPosition` (0 to 1) on its free axis. */
export function getCropRect(frame: Size, aspect: AspectRatio, cropPosition: number): CropRect {
  const outputSize = OUTPUT_SIZES[aspect];
  const scale = getFitScale(outputSize, frame);
  const width = Math.round(outputSize.width * scale);
  const height = Math.round(outputSize.height * scale);
  return {
    x: Math.round((frame.width - width) * cropPosition),
    y: Math.round((frame.height - height) * cropPosition),
    width,
    height,
  };
}

export function scaleSize({ width, height }: Size, scale: number): Size {
  return { width: width * scale, height: height * scale };
}
