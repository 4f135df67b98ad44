// Push for iOS: Apple's HTTP/2 provider API with token authentication.
import { createPrivateKey } from 'node:crypto';
import { once } from 'node:events';
import { type ClientHttp2Session, connect, type IncomingHttpHeaders } from 'node:http2';
import { text } from 'node:stream/consumers';
import { SignJWT } from 'jose';
import { MINUTE_MS } from '../clock.ts';
import { cacheCredential, PUSH_TIMEOUT_MS, type PushSender } from './push-sender.ts';

export interface ApnsSettings {
  origin: string;
  teamId: string;
  keyId: string;
  /** The PEM text of the .p8 file. */
  privateKey: string;
  bundleId: string;
}

/** Apple refuses a provider token that is renewed within 20 minutes or is older than 60. */
const TOKEN_LIFETIME_MS = 40 * MINUTE_MS;

export function createApnsSender({ origin, teamId, keyId, privateKey, bundleId }: ApnsSettings): PushSender {
  const signingKey = createPrivateKey(privateKey);
  const getProviderToken = cacheCredential(TOKEN_LIFETIME_MS, () =>
    new SignJWT({ iss: teamId })
      .setIssuedAt()
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .sign(signingKey),
  );

  // Apple asks providers to keep one connection open. A request reports a connection's failure itself.
  let session: ClientHttp2Session | undefined;
  function getSession(): ClientHttp2Session {
    if (!session || session.closed || session.destroyed) {
      session = connect(origin).on('error', () => {});
      session.unref();
    }
    return session;
  }

  return {
    async send(deviceToken, { id, title, body, path }) {
      const headers = {
        ':method': 'POST',
        ':path': `/3/device/${encodeURIComponent(deviceToken)}`,
        authorization: `bearer ${await getProviderToken()}`,
        'apns-topic': bundleId,
        'apns-push-type': 'alert',
        'apns-collapse-id': id,
      };
      const request = getSession().request(headers, { signal: AbortSignal.timeout(PUSH_TIMEOUT_MS) });
      // expo-notifications reads custom data from the top-level `body`.
      request.end(JSON.stringify({ aps: { alert: { title, body }, sound: 'default' }, body: { path } }));
      const [responseHeaders] = (await once(request, 'response').catch((error: unknown) => {
        session?.destroy();
        throw error;
      })) as [IncomingHttpHeaders];
      const status = Number(responseHeaders[':status']);
      const responseBody = await text(request);
      if (status === 200) return 'sent';
      if (status === 410 || responseBody.includes('BadDeviceToken')) return 'unregistered';
      throw new Error(`APNs returned status ${status}: ${responseBody}`);
    },
  };
}
