// Holds the current toast. It sits above Tamagui's portal host, so that sheets can show toasts too.
import { useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ToastControlsContext, ToastStateContext, type Toast, type ToastControls } from '../hooks/useToast';

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);
  const [offsets, setOffsets] = useState<number[]>([]);

  const controls = useMemo<ToastControls>(
    () => ({
      showToast(nextToast) {
        setToast(nextToast);
        AccessibilityInfo.announceForAccessibility(nextToast.message);
      },
      hideToast: () => setToast(null),
      reserveOffset(offset) {
        setOffsets((current) => [...current, offset]);
        return () => setOffsets((current) => current.toSpliced(current.indexOf(offset), 1));
      },
    }),
    [],
  );
  const state = useMemo(
    () => ({ toast, bottomOffset: offsets.reduce((sum, offset) => sum + offset, 0) }),
    [toast, offsets],
  );

  return (
    <ToastControlsContext value={controls}>
      <ToastStateContext value={state}>{children}</ToastStateContext>
    </ToastControlsContext>
  );
}
