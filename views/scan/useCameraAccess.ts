// The camera permission, read again when the collector comes back from Settings.
import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { useServices } from '../../hooks/useServices';

export function useCameraAccess() {
  const { appActivity } = useServices();
  const [permission, requestPermission, refreshPermission] = useCameraPermissions();

  useEffect(
    () =>
      appActivity.subscribe((isForeground) => {
        if (isForeground) void refreshPermission();
      }),
    [appActivity, refreshPermission],
  );

  return { permission, requestPermission };
}
