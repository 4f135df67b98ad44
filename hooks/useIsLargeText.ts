// True when the phone's text size is so large that side-by-side text has to stack.
import { useWindowDimensions } from 'react-native';

const MIN_LARGE_FONT_SCALE = 1.3;

export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
