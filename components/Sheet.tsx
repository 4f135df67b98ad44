// A bottom sheet. It closes on a tap outside, a drag down or Android's back button, and stays above the keyboard.
import { NavigationContext } from '@react-navigation/native';
import { memo, useContext, useEffect, useState, type ReactNode } from 'react';
import { Portal } from 'tamagui';
import { DURATION_MS } from '../constants/theme';
import { useCoverBackground } from './SheetBackground';
import { SheetPanel } from './SheetPanel';

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** Takes all the height below the status bar, for a list that scrolls. */
  isTall?: boolean;
  /**
   * Mounted on each opening, in a portal at the root. Keep a form's state inside `children`:
   * props reach a portal one render late, which makes a controlled text input drop characters.
   */
  children: ReactNode;
}

/** Keeps the last content on screen while the sheet slides away, although its data may be gone. */
const RetainedContent = memo(
  function RetainedContent({ children }: { isOpen: boolean; children: ReactNode }) {
    return children;
  },
  (_previousProps, nextProps) => !nextProps.isOpen,
);

export function Sheet({ isOpen, onClose, isTall = false, children }: SheetProps) {
  const navigation = useContext(NavigationContext);
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);
  useCoverBackground(isOpen);

  useEffect(() => {
    if (isOpen || !isMounted) return;
    const timer = setTimeout(() => setIsMounted(false), DURATION_MS.sheetClose);
    return () => clearTimeout(timer);
  }, [isOpen, isMounted]);

  // A link or a notification can open another screen, which the sheet would cover.
  useEffect(
    () => (isOpen ? navigation?.addListener('blur', onClose) : undefined),
    [isOpen, navigation, onClose],
  );

  if (!isMounted) return null;
  return (
    <Portal stackZIndex>
      <NavigationContext value={navigation}>
        <SheetPanel isOpen={isOpen} isTall={isTall} onClose={onClose}>
          <RetainedContent isOpen={isOpen}>{children}</RetainedContent>
        </SheetPanel>
      </NavigationContext>
    </Portal>
  );
}
