// Sign in with Apple, including the refresh token that Apple requires an app to revoke on account deletion.
import { createHash, createPrivateKey } from 'node:crypto';
import { CompactEncrypt, compactDecrypt, SignJWT } from 'jose';
import { z } from 'zod';
import { createOpenIdProvider, type IdentityProvider } from './identity-provider.ts';

export interface AppleCredentials {
  /** The Services ID. */
  clientId: string;
  teamId: string;
  keyId: string;
  /** The PEM text of the .p8 file. */
  privateKey: string;
  /** Encrypts the stored refresh tokens. */
  encryptionSecret: string;
}

const APPLE_ORIGIN = 'https://appleid.apple.com';
const APPLE_MAIL_DOMAINS = [
  'icloud.com',
  'me.com',
  'mac.com',
  'privaterelay.appleid.com',
  'private.icloud.com',
];
const CLIENT_SECRET_LIFETIME_SECONDS = 300;
const REQUEST_TIMEOUT_MS = 10_000;

export function createAppleIdentity(credentials: AppleCredentials, origin = APPLE_ORIGIN): IdentityProvider {
  const { clientId, teamId, keyId } = credentials;
  const signingKey = createPrivateKey(credentials.privateKey);
  const encryptionKey = createHash('sha256').update(credentials.encryptionSecret).digest();

  async function postForm(path: string, fields: Record<string, string>, now: Date): Promise<Response> {
    const issuedAt = Math.floor(now.getTime() / 1000);
    const clientSecret = await new SignJWT({
      iss: teamId,
      sub: clientId,
      aud: origin,
      iat: issuedAt,
      exp: issuedAt + CLIENT_SECRET_LIFETIME_SECONDS,
    })
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .sign(signingKey);
    const response = await fetch(origin + path, {
      method: 'POST',
      body: new URLSearchParams({ ...fields, client_id: clientId, client_secret: clientSecret }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`Apple returned status ${response.status} to POST ${path}`);
    return response;
  }

  return {
    ...createOpenIdProvider({
      id: 'apple',
      clientId,
      issuers: [origin],
      authorizationUrl: `${origin}/auth/authorize`,
      keySetUrl: `${origin}/auth/keys`,
      parameters: { response_type: 'code id_token', scope: 'email' },
      isAuthoritative: (email) => APPLE_MAIL_DOMAINS.some((domain) => email.endsWith(`@${domain}`)),
    }),
    grants: {
      async exchangeCode(code, redirectUrl, now) {
        const response = await postForm(
          '/auth/token',
          { grant_type: 'authorization_code', code, redirect_uri: redirectUrl },
          now,
        );
        const { refresh_token: refreshToken } = z
          .object({ refresh_token: z.string() })
          .parse(await response.json());
        return new CompactEncrypt(Buffer.from(refreshToken))
          .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
          .encrypt(encryptionKey);
      },
      async revoke(encryptedRefreshToken, now) {
        const { plaintext } = await compactDecrypt(encryptedRefreshToken, encryptionKey);
        await postForm(
          '/auth/revoke',
          { token: Buffer.from(plaintext).toString(), token_type_hint: 'refresh_token' },
          now,
        );
      },
    },
  };
}
