// The surface at the bottom of a screen, clear of the home indicator. Toasts appear above it.
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { YStack } from 'tamagui';
import { SPACE } from '../constants/theme';
import { useToastOffset } from '../hooks/useToast';

export interface FooterBarProps {
  /** In a tab's screen the tab bar already clears the home indicator. */
  isAboveTabBar?: boolean;
  children: ReactNode;
}

/** The part of the bar's bottom padding that an open keyboard may cover. */
export function useFooterInset(isAboveTabBar = false): number {
  const { bottom } = useSafeAreaInsets();
  return isAboveTabBar ? 0 : Math.max(bottom - SPACE.md, 0);
}

export function FooterBar({ isAboveTabBar, children }: FooterBarProps) {
  return (
    <YStack
      onLayout={useToastOffset()}
      gap="$sm"
      paddingTop="$md"
      paddingHorizontal="$lg"
      paddingBottom={SPACE.md + useFooterInset(isAboveTabBar)}
      borderTopWidth={1}
      borderColor="$border"
      backgroundColor="$surface"
    >
      {children}
    </YStack>
  );
}
