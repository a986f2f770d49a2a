import type { SubtitleStyleId } from '../domain/reels/reelProject';
import type { SubtitleColors } from '../domain/reels/subtitleStyles';
import { colors } from './colors';

const PLAIN_COLORS: SubtitleColors = {
  text: colors.text,
  textShadow: 'rgba(0, 0, 0, 0.9)',
  activeText: colors.text,
  activeBackground: colors.transparent,
  lineBackground: colors.transparent,
};

export const subtitleColors: Record<SubtitleStyleId, SubtitleColors> = {
  highlight: { ...PLAIN_COLORS, activeBackground: colors.primary },
  bold: { ...PLAIN_COLORS, activeText: '#FFE14D' },
  box: {
    ...PLAIN_COLORS,
    text: colors.inverseText,
    textShadow: colors.transparent,
    activeText: colors.primary,
    lineBackground: colors.text,
  },
  single: PLAIN_COLORS,
};
