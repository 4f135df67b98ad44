// The bar that holds a screen's main action, above the home indicator and above the keyboard.
import type { ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { YStack } from 'tamagui';
import { SPACE } from '../constants/theme';
import { useToastOffset } from '../hooks/useToast';

interface FooterProps {
  /** In a tab's screen the tab bar already clears the home indicator. */
  isAboveTabBar?: boolean;
  children: ReactNode;
}

export function Footer({ isAboveTabBar = false, children }: FooterProps) {
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(isAboveTabBar ? 0 : insets.bottom, SPACE.md);
  return (
    <KeyboardStickyView
      enabled={!isAboveTabBar}
      offset={{ opened: paddingBottom - SPACE.md }}
      onLayout={useToastOffset()}
    >
      <YStack
        gap="$sm"
        paddingTop="$md"
        paddingHorizontal="$lg"
        paddingBottom={paddingBottom}
        borderTopWidth={1}
        borderColor="$border"
        backgroundColor="$surface"
      >
        {children}
      </YStack>
    </KeyboardStickyView>
  );
}
