import { StyleSheet } from 'react-native';

export const typography = StyleSheet.create({
  display: { fontSize: 56, lineHeight: 64, fontWeight: '700', letterSpacing: -1 },
  largeTitle: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.5 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.3 },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '600', letterSpacing: -0.2 },
  headline: { fontSize: 17, lineHeight: 23, fontWeight: '600', letterSpacing: -0.2 },
  bodyLarge: { fontSize: 17, lineHeight: 24, fontWeight: '400', letterSpacing: -0.2 },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  footnote: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
});

export type TextVariant = keyof typeof typography;

/** WCAG 1.4.4 requires text to scale to 200%. */
export const MAX_FONT_SCALE = 2;
