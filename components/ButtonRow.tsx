// Buttons side by side, each with `flexGrow`. With large text, those that do not fit move to the next line.
import type { ReactNode } from 'react';
import { XStack } from 'tamagui';
import { useIsLargeText } from '../hooks/useIsLargeText';

export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <XStack gap="$sm" flexWrap={useIsLargeText() ? 'wrap' : 'nowrap'}>
      {children}
    </XStack>
  );
}
