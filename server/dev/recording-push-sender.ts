// Stands in for APNs and FCM: hands each push notification to a callback.
import type { PushMessage, PushSenders } from '../src/adapters/push-sender.ts';

export type RecordedPush = PushMessage & { deviceToken: string };

export function createRecordingPushSenders(recordPush: (push: RecordedPush) => void): PushSenders {
  const sender = {
    send(deviceToken: string, message: PushMessage) {
      recordPush({ ...message, deviceToken });
      return Promise.resolve('sent' as const);
    },
  };
  return { ios: sender, android: sender };
}
