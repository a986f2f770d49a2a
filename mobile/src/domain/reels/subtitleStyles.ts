import type { AspectRatio, SubtitleStyleId } from './reelProject';

/** Lengths are in output pixels. */
export const SUBTITLE_PRESETS: Record<
  SubtitleStyleId,
  { fontSize: number; isUppercase: boolean; maxWordCount: number }
> = {
  highlight: { fontSize: 76, isUppercase: false, maxWordCount: 5 },
  bold: { fontSize: 80, isUppercase: true, maxWordCount: 3 },
  box: { fontSize: 62, isUppercase: false, maxWordCount: 7 },
  single: { fontSize: 112, isUppercase: false, maxWordCount: 1 },
};

/** Reels, TikTok and Shorts cover up to 35% at the bottom and 150 px at the right of the video. */
const SAFE_AREAS: Record<AspectRatio, { centerY: number; maxWidth: number }> = {
  '9:16': { centerY: 1170, maxWidth: 780 },
  '1:1': { centerY: 820, maxWidth: 780 },
  '16:9': { centerY: 860, maxWidth: 1400 },
};

/**
 * Lengths are in output pixels. A cue is one centred row of word boxes in the system font at weight 800;
 * each box is `lineHeight` high and as wide as its text plus twice `padding`. The row has `padding`
 * at both ends, and is scaled down about its centre when it is wider than `maxWidth`.
 */
export interface SubtitleLayout {
  fontSize: number;
  lineHeight: number;
  padding: number;
  cornerRadius: number;
  shadowRadius: number;
  centerY: number;
  maxWidth: number;
}

export interface SubtitleColors<Color = string> {
  text: Color;
  textShadow: Color;
  activeText: Color;
  activeBackground: Color;
  lineBackground: Color;
}

export function getSubtitleLayout(styleId: SubtitleStyleId, aspect: AspectRatio): SubtitleLayout {
  const { fontSize } = SUBTITLE_PRESETS[styleId];
  return {
    ...SAFE_AREAS[aspect],
    fontSize,
    lineHeight: Math.round(fontSize * 1.36),
    padding: Math.round(fontSize * 0.15),
    cornerRadius: Math.round(fontSize * 0.24),
    shadowRadius: Math.round(fontSize * 0.12),
  };
}
