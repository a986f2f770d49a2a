import type { NetworkId } from '../domain/networks/network';

export const colors = {
  background: '#000000',
  surface: '#1C1C1E',
  surfaceSunken: '#111112',
  control: '#262626',
  separator: '#2E2E30',
  border: '#3A3A3A',
  backdrop: 'rgba(0, 0, 0, 0.62)',
  transparent: 'transparent',

  text: '#FFFFFF',
  textMuted: '#C7C7CC',
  textSecondary: '#98989F',
  inverseSurface: '#E8E8E8',
  inverseText: '#000000',

  primary: '#4A5BE8',
  accent: '#6C63FF',
  accentText: '#A09AFF',
  accentSurface: '#28254A',
  accentGlow: '#2E2A78',
  hashtag: '#4DA6FF',
  hashtagSurface: '#14293F',
  success: '#30D158',
  successSurface: '#112E19',
  warning: '#FFB340',
  warningSurface: '#2E220F',
  danger: '#ED4956',
  dangerText: '#FF6B77',
  dangerSurface: '#36161A',
} as const;

export type ColorName = keyof typeof colors;

/** Pairs of text and background colours with a contrast of at least 4.5:1. */
export const tones = {
  neutral: { foreground: 'textMuted', background: 'separator' },
  accent: { foreground: 'accentText', background: 'accentSurface' },
  hashtag: { foreground: 'hashtag', background: 'hashtagSurface' },
  success: { foreground: 'success', background: 'successSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  danger: { foreground: 'dangerText', background: 'dangerSurface' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

/** A list of colours is a gradient from the bottom left to the top right. */
export const networkColors: Record<NetworkId, { background: string | string[]; logo: string }> = {
  instagram: { background: ['#FCAF45', '#E1306C', '#8A3AB9'], logo: '#FFFFFF' },
  tiktok: { background: '#303034', logo: '#FFFFFF' },
  youtube: { background: '#FF0000', logo: '#FFFFFF' },
  x: { background: '#303034', logo: '#FFFFFF' },
  linkedin: { background: '#0A66C2', logo: '#FFFFFF' },
  threads: { background: '#303034', logo: '#FFFFFF' },
  facebook: { background: '#0866FF', logo: '#FFFFFF' },
  pinterest: { background: '#E60023', logo: '#FFFFFF' },
  snapchat: { background: '#FFFC00', logo: '#000000' },
};
