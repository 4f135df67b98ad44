// The top of a tab's screen: its title, its icon buttons and the avatar button.
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { XStack } from 'tamagui';
import { MAX_COMPACT_FONT_SCALE } from '../constants/theme';
import { AccountButton } from './AccountButton';
import { Text } from './Text';

/** On a narrower phone, the longest title does not fit beside three buttons. */
const MIN_LARGE_TITLE_WIDTH = 360;

export function TabHeader({ title, children }: { title: string; children?: ReactNode }) {
  const { width } = useWindowDimensions();
  return (
    <XStack alignItems="center" gap={6} paddingHorizontal="$lg" paddingTop="$sm" paddingBottom="$xs">
      <Text
        role="heading"
        variant={width < MIN_LARGE_TITLE_WIDTH ? 'subtitle' : 'title'}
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
