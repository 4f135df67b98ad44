// The bar that holds a screen's main action, above the home indicator and above the keyboard.
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { FooterBar, useFooterInset, type FooterBarProps } from './FooterBar';

export function Footer({ isAboveTabBar = false, children }: FooterBarProps) {
  return (
    <KeyboardStickyView enabled={!isAboveTabBar} offset={{ opened: useFooterInset(isAboveTabBar) }}>
      <FooterBar isAboveTabBar={isAboveTabBar}>{children}</FooterBar>
    </KeyboardStickyView>
  );
}
