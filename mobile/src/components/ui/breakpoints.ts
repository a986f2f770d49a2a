import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../../theme/typography';

const NARROW_WIDTH = 360;
const LARGE_TEXT_WIDTH = 290;

/** Returns the factor, from 1 to `MAX_FONT_SCALE`, by which a container of text must grow. */
export function useFontScale(): number {
  return Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE);
}

/** Returns the width of a window that would hold as much text at the default text size. */
function useUnscaledWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** Tells whether a line holds little text, because the phone is small or the text is enlarged. */
export function useIsNarrow(): boolean {
  return useUnscaledWidth() < NARROW_WIDTH;
}

/** Tells whether the text is so large for this window that columns must stack. */
export function useHasLargeText(): boolean {
  return useUnscaledWidth() < LARGE_TEXT_WIDTH;
}
