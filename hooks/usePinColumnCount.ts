// The number of columns in a grid of pin tiles. Large text needs wider tiles to keep the names readable.
import { useIsLargeText } from './useIsLargeText';

export function usePinColumnCount(): number {
  return useIsLargeText() ? 2 : 3;
}
