// The notification permission. While it is granted, the server knows this session's device token.
import { useCallback, useEffect, useState } from 'react';
import { useSavePushTokenMutation } from '../api/generated';
import type { Permission } from '../services/permission';
import { selectIsOnline } from '../store/connectivity';
import { useAppSelector } from '../store/hooks';
import { selectAccountId } from '../store/session';
import { useServices } from './useServices';

export function usePushPermission() {
  const { push, appActivity } = useServices();
  const accountId = useAppSelector(selectAccountId);
  const isOnline = useAppSelector(selectIsOnline);
  const [savePushToken] = useSavePushTokenMutation();
  const [permission, setPermission] = useState<Permission | null>(null);
  const refreshPermission = useCallback(() => void push.getPermission().then(setPermission), [push]);

  useEffect(() => {
    refreshPermission();
    return appActivity.subscribe((isForeground) => isForeground && refreshPermission());
  }, [appActivity, refreshPermission]);

  useEffect(() => {
    if (permission !== 'granted' || accountId === null || !isOnline) return;
    // A device without the platform's push service has no token; the activity list still works.
    push.getDeviceToken().then(
      (pushToken) => savePushToken({ pushToken }),
      () => {},
    );
  }, [permission, accountId, isOnline, push, savePushToken]);

  return { permission, requestPermission: () => void push.requestPermission().then(refreshPermission) };
}
