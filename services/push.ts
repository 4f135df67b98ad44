// Push notifications through expo-notifications, with the device's native APNs or FCM token.
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Push } from './types';

/** Android 13 shows its permission prompt only once a channel exists. The server sends to this one. */
const CHANNEL_ID = 'default';

export function createPush(): Push {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  if (Platform.OS === 'android') {
    void Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Activity',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }

  return {
    async getPermission() {
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'undetermined' : 'denied';
    },
    requestPermission: async () => void (await Notifications.requestPermissionsAsync()),
    async getDeviceToken() {
      const token = await Notifications.getDevicePushTokenAsync();
      return { platform: Platform.OS === 'ios' ? 'ios' : 'android', token: String(token.data) };
    },
    subscribeToTaps(listener) {
      function reportTap(response: Notifications.NotificationResponse | null) {
        const path = response?.notification.request.content.data?.path;
        if (typeof path !== 'string') return;
        Notifications.clearLastNotificationResponse();
        listener(path);
      }
      // The tap that started the app happened before anything could listen.
      reportTap(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
      return () => subscription.remove();
    },
  };
}
