import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.3;

/** True if the system's font size is so large that side-by-side content must be stacked. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
