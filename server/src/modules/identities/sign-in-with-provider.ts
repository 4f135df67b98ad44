// Exchanges a provider's ID token for a session, creating or linking the account on the first sign-in.
import { and, eq, sql } from 'drizzle-orm';
import type { IdentityClaims, IdentityProviderId } from '../../adapters/identity-provider.ts';
import type { Executor } from '../../db/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/errors.ts';
import { hashSecret } from '../auth/hash-secret.ts';
import type { Session } from '../auth/schemas.ts';
import { issueSessionToken } from '../auth/sessions.ts';
import { findOrCreateUser, getCurrentUser } from '../users/current-user.ts';
import { CALLBACK_PATH, consumeAttempt, getProvider } from './attempts.ts';
import type { SocialCredentials } from './schemas.ts';
import { identities } from './tables.ts';

async function findOrLinkUserId(
  transaction: Executor,
  provider: IdentityProviderId,
  claims: IdentityClaims,
  now: Date,
): Promise<string> {
  // Two first sign-ins at once must not create two accounts.
  await transaction.execute(
    sql`select pg_advisory_xact_lock(hashtextextended(${`identity:${provider}:${claims.subject}`}, 0))`,
  );
  const [identity] = await transaction
    .select()
    .from(identities)
    .where(and(eq(identities.provider, provider), eq(identities.subject, claims.subject)));
  return identity?.userId ?? (await findOrCreateUser(transaction, claims.authoritativeEmail, now)).id;
}

async function verifyCredentials(dependencies: Dependencies, credentials: SocialCredentials) {
  const { clock, config, logger } = dependencies;
  const provider = getProvider(dependencies, credentials.provider);
  const reportOutage = (error: unknown): never => {
    logger.error({ error, provider: provider.id }, 'The identity provider failed');
    throw new ApiError(
      'service_unavailable',
      `The identity provider ${provider.id} failed or returned an invalid response`,
    );
  };

  const claims = await provider.verifyIdToken(credentials.idToken, clock.now()).catch(reportOutage);
  if (!claims)
    throw new ApiError(
      'identity_invalid',
      'idToken has a wrong signature, issuer or audience, or has expired',
    );
  const nonceHash = hashSecret(credentials.nonce);
  if (claims.nonceHash !== nonceHash || !(await consumeAttempt(dependencies, provider.id, nonceHash))) {
    throw new ApiError('identity_invalid', 'nonce does not match idToken, has expired or was already used');
  }
  if (!provider.grants) return { claims, encryptedRefreshToken: null };
  if (!credentials.code)
    throw new ApiError('identity_invalid', `code is required for provider ${provider.id}`);
  const exchange = provider.grants.exchangeCode(
    credentials.code,
    config.PUBLIC_URL + CALLBACK_PATH,
    clock.now(),
  );
  return { claims, encryptedRefreshToken: await exchange.catch(reportOutage) };
}

export async function signInWithProvider(
  dependencies: Dependencies,
  credentials: SocialCredentials,
): Promise<Session> {
  const { claims, encryptedRefreshToken } = await verifyCredentials(dependencies, credentials);
  const { provider } = credentials;
  const now = dependencies.clock.now();
  return dependencies.database.transaction(async (transaction) => {
    const userId = await findOrLinkUserId(transaction, provider, claims, now);
    await transaction
      .insert(identities)
      .values({ provider, subject: claims.subject, userId, encryptedRefreshToken })
      .onConflictDoUpdate({
        target: [identities.provider, identities.subject],
        set: { encryptedRefreshToken },
      });
    return {
      token: await issueSessionToken(transaction, userId, now),
      user: await getCurrentUser(transaction, userId),
    };
  });
}
