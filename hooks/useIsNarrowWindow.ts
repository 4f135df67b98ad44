// True on the smallest phones, where a row has no room for its full-size title or its badge.
import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}
