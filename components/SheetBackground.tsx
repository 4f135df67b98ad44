// Everything that sheets cover. While one is open, VoiceOver and TalkBack cannot reach it.
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { View } from 'react-native';

const SetOpenSheetCountContext = createContext<Dispatch<SetStateAction<number>>>(() => {});

export function useCoverBackground(isOpen: boolean): void {
  const setOpenSheetCount = useContext(SetOpenSheetCountContext);
  useEffect(() => {
    if (!isOpen) return;
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, [isOpen, setOpenSheetCount]);
}

export function SheetBackground({ children }: { children: ReactNode }) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const isCovered = openSheetCount > 0;
  return (
    <View
      // Otherwise it is flattened while uncovered, and each sheet detaches and reattaches the native screens.
      collapsable={false}
      style={{ flex: 1 }}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
    >
      <SetOpenSheetCountContext value={setOpenSheetCount}>{children}</SetOpenSheetCountContext>
    </View>
  );
}
