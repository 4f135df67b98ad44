// Unlinks a deleted account from its providers, and revokes the grants that a provider requires to be revoked.
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Executor } from '../../db/database.ts';
import { defineQueuedJob } from '../../jobs/define-job.ts';
import { getProvider } from './attempts.ts';
import { identities, identityProviderEnum } from './tables.ts';

export const revokeGrantJob = defineQueuedJob({
  name: 'revoke_identity_grant',
  payload: z.object({ provider: z.enum(identityProviderEnum.enumValues), encryptedRefreshToken: z.string() }),
  async run(dependencies, { provider, encryptedRefreshToken }) {
    await getProvider(dependencies, provider).grants?.revoke(encryptedRefreshToken, dependencies.clock.now());
  },
});

/** Revocation is a job, so that the deletion succeeds while the provider is down. */
export async function deleteIdentities(transaction: Executor, userId: string): Promise<void> {
  const deleted = await transaction.delete(identities).where(eq(identities.userId, userId)).returning();
  for (const { provider, encryptedRefreshToken } of deleted) {
    if (encryptedRefreshToken) await revokeGrantJob.enqueue(transaction, { provider, encryptedRefreshToken });
  }
}
