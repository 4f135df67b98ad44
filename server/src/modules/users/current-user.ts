// Creates and reads an account, as its owner sees it.
import { eq } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import { getOnlyRow } from '../../db/queries.ts';
import type { CurrentUser } from './schemas.ts';
import { type UserRow, users } from './tables.ts';

export function toCurrentUser({
  id,
  email,
  role,
  handle,
  displayName,
  avatarUrl,
  bio,
  country,
  suspendedAt,
}: UserRow): CurrentUser {
  const profile = handle && displayName && country ? { handle, displayName, avatarUrl, bio, country } : null;
  return { id, email, role, profile, isSuspended: suspendedAt !== null };
}

export async function getCurrentUser(executor: Executor, userId: string): Promise<CurrentUser> {
  return toCurrentUser(getOnlyRow(await executor.select().from(users).where(eq(users.id, userId))));
}

/** `email` must be verified. Without one, the account is always new. */
export async function findOrCreateUser(
  executor: Executor,
  email: string | null,
  now: Date,
): Promise<UserRow> {
  return getOnlyRow(
    await executor
      .insert(users)
      .values({ email, createdAt: now })
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning(),
  );
}
