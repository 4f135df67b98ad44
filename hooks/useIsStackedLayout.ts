// True where a card's row has no room for two columns of text: on the smallest phones, and with large text.
import { useIsLargeText } from './useIsLargeText';
import { useIsNarrowWindow } from './useIsNarrowWindow';

export function useIsStackedLayout(): boolean {
  const isLargeText = useIsLargeText();
  return useIsNarrowWindow() || isLargeText;
}
