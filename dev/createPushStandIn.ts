// Stands in for push, which neither a browser nor Expo Go receives. The dev server prints what it would send.
import type { KeyValueStorage, Push } from '../services/types';

const PERMISSION_KEY = 'dev.pushPermission';

export function createPushStandIn(
  storage: KeyValueStorage,
  subscribeToTaps: Push['subscribeToTaps'] = () => () => {},
): Push {
  return {
    getPermission: async () => (storage.getString(PERMISSION_KEY) ? 'granted' : 'undetermined'),
    requestPermission: async () =>
      storage.set(PERMISSION_KEY, `device-${Math.random().toString(36).slice(2)}`),
    getDeviceToken: async () => ({ platform: 'ios', token: storage.getString(PERMISSION_KEY) ?? '' }),
    subscribeToTaps,
  };
}
