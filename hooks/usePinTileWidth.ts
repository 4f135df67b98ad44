// The width of a pin tile in a row that scrolls sideways. Large text needs a wider one.
import { useIsLargeText } from './useIsLargeText';

export function usePinTileWidth(): number {
  return useIsLargeText() ? 168 : 104;
}
