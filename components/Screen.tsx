// The root of every screen: the canvas, clear of the status bar.
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useThemeName, YStack } from 'tamagui';

interface ScreenProps {
  /** Lets a picture run under the status bar; the screen then applies the top inset itself. */
  isFullBleed?: boolean;
  /** Overrides the theme's status bar, for a picture that is light or dark in both themes. */
  statusBarStyle?: 'light' | 'dark';
  children: ReactNode;
}

export function Screen({ isFullBleed = false, statusBarStyle, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const themeStatusBarStyle = useThemeName() === 'dark' ? 'light' : 'dark';
  return (
    <YStack flex={1} backgroundColor="$background" paddingTop={isFullBleed ? 0 : insets.top}>
      {isFocused && <StatusBar style={statusBarStyle ?? themeStatusBarStyle} />}
      {children}
    </YStack>
  );
}
