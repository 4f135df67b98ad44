// The scrolling, padded body of a screen. It keeps the focused field above the keyboard and the footer.
import type { ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../constants/theme';
import { useRefreshControl } from '../hooks/useRefreshControl';

interface ScrollBodyProps {
  /** Drops the side padding, for a body whose sections run to the edges. */
  isFullBleed?: boolean;
  onRefresh?: () => unknown;
  onScroll?: ScrollViewProps['onScroll'];
  children: ReactNode;
}

/** Room for a Footer with one button, and for the hint under the field. */
const KEYBOARD_CLEARANCE = 130;

export function ScrollBody({ isFullBleed = false, onRefresh, onScroll, children }: ScrollBodyProps) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      onScroll={onScroll}
      style={{ flex: 1 }}
      contentContainerStyle={{
        gap: SPACE.lg,
        paddingHorizontal: isFullBleed ? 0 : SPACE.lg,
        paddingBottom: insets.bottom + SPACE.lg,
      }}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
