import { randomUUID } from 'node:crypto';
import { type CryptoKey, generateKeyPair } from 'jose';
import { afterAll, describe, expect, test } from 'vitest';
import { startLocalIdentityProvider } from '../../../dev/local-identity-provider.ts';
import type { IdentityProviderId } from '../../adapters/identity-provider.ts';
import { MINUTE_MS } from '../../clock.ts';
import { createCollector } from '../../testing/fixtures.ts';
import { startTestServer } from '../../testing/test-server.ts';
import { hashSecret } from '../auth/hash-secret.ts';
import type { Session } from '../auth/schemas.ts';
import { deleteIdentities } from './delete-identities.ts';
import { identities } from './tables.ts';

const server = await startTestServer();
const localProvider = await startLocalIdentityProvider(server.clock);
server.dependencies.identityProviders = localProvider.adapters;
afterAll(localProvider.close);

function startAttempt(provider: IdentityProviderId, returnUrl = 'lanyard://signed-in') {
  return server.guest.post<{ authorizationUrl: string; state: string; nonce: string }>(
    '/auth/social/attempts',
    { provider, returnUrl },
  );
}

async function createCredentials(provider: IdentityProviderId, claims = {}, signingKey?: CryptoKey) {
  const { nonce } = (await startAttempt(provider)).body;
  const idToken = await localProvider.signIdToken(
    { sub: randomUUID(), nonce: hashSecret(nonce), ...claims },
    signingKey,
  );
  return { provider, idToken, nonce, code: randomUUID() };
}

const postCredentials = (credentials: object) =>
  server.guest.post<Session>('/auth/social/sessions', credentials);

async function signIn(provider: IdentityProviderId, claims = {}) {
  return (await postCredentials(await createCredentials(provider, claims))).body.user;
}

describe.each(['google', 'apple'] as const)('%s', (provider) => {
  test('the same subject returns to the same account', async () => {
    const claims = { sub: randomUUID() };
    expect((await signIn(provider, claims)).id).toBe((await signIn(provider, claims)).id);
  });

  test.each([
    ['audience', { aud: 'another-app' }],
    ['issuer', { iss: 'https://issuer.example' }],
    ['expiry', { exp: 1 }],
    ['nonce', { nonce: hashSecret('another nonce') }],
  ])('a token with a wrong %s is rejected', async (_claimName, claims) => {
    expect((await postCredentials(await createCredentials(provider, claims))).error?.code).toBe(
      'identity_invalid',
    );
  });

  test('a token signed with another key is rejected', async () => {
    const { privateKey } = await generateKeyPair('RS256');
    expect((await postCredentials(await createCredentials(provider, {}, privateKey))).error?.code).toBe(
      'identity_invalid',
    );
  });
});

describe('a nonce', () => {
  test('works once', async () => {
    const credentials = await createCredentials('google');
    await postCredentials(credentials);
    expect((await postCredentials(credentials)).error?.code).toBe('identity_invalid');
  });

  test('expires after 15 minutes', async () => {
    const credentials = await createCredentials('google');
    server.clock.advance(15 * MINUTE_MS);
    expect((await postCredentials(credentials)).error?.code).toBe('identity_invalid');
  });

  test('reaches the provider only as a hash', async () => {
    const { authorizationUrl, nonce } = (await startAttempt('google')).body;
    expect(new URL(authorizationUrl).searchParams.get('nonce')).toBe(hashSecret(nonce));
  });
});

describe('an email address', () => {
  test.each([
    ['google', 'gmail.com', { email_verified: true }],
    ['google', 'workspace.example', { email_verified: true, hd: 'workspace.example' }],
    ['apple', 'icloud.com', { email_verified: 'true' }],
  ] as const)('from %s at %s links to the existing account', async (provider, domain, claims) => {
    const { id, email } = await createCollector(server, { email: `${randomUUID()}@${domain}` });
    expect((await signIn(provider, { email, ...claims })).id).toBe(id);
  });

  test.each([
    ['google', 'gmail.com', { email_verified: false }],
    ['google', 'example.com', { email_verified: true }],
    ['apple', 'icloud.com', { email_verified: 'false' }],
    ['apple', 'example.com', { email_verified: true }],
  ] as const)('from %s at %s with %j is neither linked nor stored', async (provider, domain, claims) => {
    const { email } = await createCollector(server, { email: `${randomUUID()}@${domain}` });
    expect(await signIn(provider, { email, ...claims })).toMatchObject({ email: null, profile: null });
  });
});

describe('the way back to the app', () => {
  test('the provider’s answer is redirected to the attempt’s return URL', async () => {
    const { state } = (await startAttempt('google')).body;
    const body = new URLSearchParams({ state, id_token: 'token', user: 'dropped' });
    const response = await fetch(`${server.url}/auth/social/callback`, {
      method: 'POST',
      body,
      redirect: 'manual',
    });
    expect(response.headers.get('Location')).toBe(`lanyard://signed-in#state=${state}&id_token=token`);
  });

  test('a return URL outside the app is refused', async () => {
    expect((await startAttempt('google', 'https://example.com/')).error?.fields).toHaveProperty('returnUrl');
  });
});

describe('Apple’s refresh token', () => {
  test('is stored encrypted', async () => {
    await signIn('apple');
    const stored = JSON.stringify(await server.database.select().from(identities));
    expect([...localProvider.activeRefreshTokens].filter((token) => stored.includes(token))).toEqual([]);
  });

  test('is revoked when the identity is deleted', async () => {
    const user = await signIn('apple');
    const countBefore = localProvider.activeRefreshTokens.size;
    await deleteIdentities(server.database, user.id);
    await server.runDueJobs();
    expect(localProvider.activeRefreshTokens.size).toBe(countBefore - 1);
  });
});
