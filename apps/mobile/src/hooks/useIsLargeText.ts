import { useWindowDimensions } from 'react-native';

const MIN_LARGE_FONT_SCALE = 1.25;

/** Returns whether the system's text size is too large for a layout of narrow columns. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
