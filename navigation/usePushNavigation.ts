// Keeps this device registered for push, and opens the screen that a tapped notification points to.
import { useLinkBuilder, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { usePushPermission } from '../hooks/usePushPermission';
import { useServices } from '../hooks/useServices';

export function usePushNavigation(): void {
  const { push } = useServices();
  const navigation = useNavigation();
  const { buildAction } = useLinkBuilder();
  usePushPermission();
  // useLinkTo dispatches through the container, which drops actions until the root stack's own effects have run.
  useEffect(
    () => push.subscribeToTaps((path) => navigation.dispatch(buildAction(path))),
    [push, navigation, buildAction],
  );
}
