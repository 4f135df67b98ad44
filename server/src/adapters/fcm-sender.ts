// Push for Android: Firebase Cloud Messaging's HTTP v1 API with a service account.
import { createPrivateKey } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { MINUTE_MS } from '../clock.ts';
import { cacheCredential, PUSH_TIMEOUT_MS, type PushSender } from './push-sender.ts';

/** The fields of a service account's JSON key file. */
export const serviceAccountSchema = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string(),
  token_uri: z.url(),
});

const FCM_ORIGIN = 'https://fcm.googleapis.com';
const MESSAGING_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
/** An access token lasts an hour. */
const TOKEN_LIFETIME_MS = 50 * MINUTE_MS;

export function createFcmSender(
  account: z.infer<typeof serviceAccountSchema>,
  origin = FCM_ORIGIN,
): PushSender {
  const signingKey = createPrivateKey(account.private_key);
  const getAccessToken = cacheCredential(TOKEN_LIFETIME_MS, async () => {
    const assertion = await new SignJWT({
      iss: account.client_email,
      aud: account.token_uri,
      scope: MESSAGING_SCOPE,
    })
      .setIssuedAt()
      .setExpirationTime('1h')
      .setProtectedHeader({ alg: 'RS256' })
      .sign(signingKey);
    const response = await fetch(account.token_uri, {
      method: 'POST',
      body: new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion }),
      signal: AbortSignal.timeout(PUSH_TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`Google's token endpoint returned status ${response.status}`);
    return z.object({ access_token: z.string() }).parse(await response.json()).access_token;
  });

  return {
    async send(deviceToken, { id, title, body, path }) {
      // expo-notifications shows `title` and `message`, and reads custom data from the JSON text in `body`.
      const data = { title, message: body, body: JSON.stringify({ path }), tag: id, channelId: 'default' };
      const response = await fetch(`${origin}/v1/projects/${account.project_id}/messages:send`, {
        method: 'POST',
        headers: { Authorization: `Bearer ${await getAccessToken()}`, 'Content-Type': 'application/json' },
        body: JSON.stringify({ message: { token: deviceToken, data, android: { priority: 'high' } } }),
        signal: AbortSignal.timeout(PUSH_TIMEOUT_MS),
      });
      const responseBody = await response.text();
      if (response.ok) return 'sent';
      if (responseBody.includes('UNREGISTERED')) return 'unregistered';
      throw new Error(`FCM returned status ${response.status}`);
    },
  };
}
