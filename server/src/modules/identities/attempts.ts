// A social sign-in attempt: its single-use nonce, and the way from the provider back to the app.
import { randomBytes } from 'node:crypto';
import { and, eq, gt, lt } from 'drizzle-orm';
import type { IdentityProvider, IdentityProviderId } from '../../adapters/identity-provider.ts';
import { addMilliseconds, MINUTE_MS } from '../../clock.ts';
import { getOnlyRow } from '../../db/queries.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createValidationError, requireFound } from '../../http/errors.ts';
import { idSchema } from '../../http/schemas.ts';
import { defineCronJob } from '../../jobs/define-job.ts';
import { hashSecret } from '../auth/hash-secret.ts';
import type { AttemptRequest } from './schemas.ts';
import { signInAttempts } from './tables.ts';

export const CALLBACK_PATH = '/auth/social/callback';

const ATTEMPT_LIFETIME_MS = 15 * MINUTE_MS;
const FORWARDED_FIELDS = ['state', 'id_token', 'code', 'error'];

export function getProvider(
  { identityProviders }: Dependencies,
  providerId: IdentityProviderId,
): IdentityProvider {
  return requireFound(
    identityProviders.find(({ id }) => id === providerId),
    `The configuration of provider ${providerId}`,
  );
}

/** The provider sees only the nonce's hash, so a token that leaks on its way to the app is useless alone. */
export async function startAttempt(dependencies: Dependencies, request: AttemptRequest) {
  const { database, clock, config, appUrlPrefixes } = dependencies;
  const provider = getProvider(dependencies, request.provider);
  if (!appUrlPrefixes.some((prefix) => request.returnUrl.startsWith(prefix))) {
    throw createValidationError({ returnUrl: `must start with ${appUrlPrefixes.join(' or ')}` });
  }
  const nonce = randomBytes(32).toString('base64url');
  const nonceHash = hashSecret(nonce);
  const { id: state } = getOnlyRow(
    await database
      .insert(signInAttempts)
      .values({ ...request, nonceHash, expiresAt: addMilliseconds(clock.now(), ATTEMPT_LIFETIME_MS) })
      .returning(),
  );
  const authorizationUrl = provider.createAuthorizationUrl({
    redirectUrl: config.PUBLIC_URL + CALLBACK_PATH,
    state,
    nonceHash,
  });
  return { authorizationUrl, state, nonce };
}

/** Returns the app's URL with the provider's response in its fragment, or null for an unknown `state`. */
export async function createReturnUrl(
  { database }: Dependencies,
  responseFields: URLSearchParams,
): Promise<string | null> {
  const state = idSchema.safeParse(responseFields.get('state')).data;
  const [attempt] = state
    ? await database.select().from(signInAttempts).where(eq(signInAttempts.id, state))
    : [];
  if (!attempt) return null;
  const url = new URL(attempt.returnUrl);
  url.hash = new URLSearchParams(
    [...responseFields].filter(([name]) => FORWARDED_FIELDS.includes(name)),
  ).toString();
  return url.href;
}

/** Resolves to whether an unexpired attempt had this nonce. It works once. */
export async function consumeAttempt(
  { database, clock }: Dependencies,
  provider: IdentityProviderId,
  nonceHash: string,
): Promise<boolean> {
  const consumed = await database
    .delete(signInAttempts)
    .where(
      and(
        eq(signInAttempts.provider, provider),
        eq(signInAttempts.nonceHash, nonceHash),
        gt(signInAttempts.expiresAt, clock.now()),
      ),
    )
    .returning();
  return consumed.length > 0;
}

export const deleteExpiredSignInAttemptsJob = defineCronJob({
  name: 'delete_expired_sign_in_attempts',
  cron: '29 * * * *',
  async run({ database, clock }) {
    await database.delete(signInAttempts).where(lt(signInAttempts.expiresAt, clock.now()));
  },
});
