// Keeps this device registered for push, and opens the screen that a tapped notification points to.
import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';
import { usePushPermission } from '../hooks/usePushPermission';
import { useServices } from '../hooks/useServices';

export function usePushNavigation(): void {
  const { push } = useServices();
  const linkTo = useLinkTo();
  usePushPermission();
  useEffect(() => push.subscribeToTaps(linkTo), [push, linkTo]);
}
