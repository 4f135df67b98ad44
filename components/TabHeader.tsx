// The top of a tab's screen: its title, its icon buttons and the avatar button.
import type { ReactNode } from 'react';
import { XStack } from 'tamagui';
import { MAX_COMPACT_FONT_SCALE } from '../constants/theme';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import { AccountButton } from './AccountButton';
import { Text } from './Text';

export function TabHeader({ title, children }: { title: string; children?: ReactNode }) {
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <XStack alignItems="center" gap={6} paddingHorizontal="$lg" paddingTop="$sm" paddingBottom="$xs">
      <Text
        role="heading"
        variant={isNarrowWindow ? 'subtitle' : 'title'}
        flex={1}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {title}
      </Text>
      {children}
      <AccountButton />
    </XStack>
  );
}
