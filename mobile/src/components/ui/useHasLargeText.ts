import { useWindowDimensions } from 'react-native';

const MIN_UNSCALED_WIDTH = 290;

/** Tells whether the text is so large for this window that columns must stack. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_UNSCALED_WIDTH;
}
