// Shows toasts, and keeps them clear of the bars at the bottom of the focused screen.
import { useFocusEffect } from '@react-navigation/native';
import { createContext, useCallback, useContext, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export interface ToastControls {
  showToast: (toast: Toast) => void;
  hideToast: () => void;
  /** Raises toasts by `offset` points until the returned function is called. */
  reserveOffset: (offset: number) => () => void;
}

export const ToastControlsContext = createContext<ToastControls | null>(null);
export const ToastStateContext = createContext<{ toast: Toast | null; bottomOffset: number }>({
  toast: null,
  bottomOffset: 0,
});

export function useToast(): ToastControls {
  const controls = useContext(ToastControlsContext);
  if (!controls) throw new Error('useToast was called outside ToastProvider.');
  return controls;
}

/** Returns the `onLayout` handler for a bottom bar that toasts must not cover. */
export function useToastOffset(): (event: LayoutChangeEvent) => void {
  const { reserveOffset } = useToast();
  const [height, setHeight] = useState(0);
  useFocusEffect(useCallback(() => reserveOffset(height), [height, reserveOffset]));
  return (event) => setHeight(event.nativeEvent.layout.height);
}
