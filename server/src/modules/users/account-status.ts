// Changes an account's role and suspension, and erases it.
import { and, eq, isNull } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import { type UserRow, users } from './tables.ts';

/** Resolves to whether a collector has this handle. */
export async function setRole(executor: Executor, handle: string, role: UserRow['role']): Promise<boolean> {
  return (await executor.update(users).set({ role }).where(eq(users.handle, handle)).returning()).length > 0;
}

export async function setSuspensionTime(
  executor: Executor,
  userId: string,
  suspendedAt: Date | null,
): Promise<UserRow | undefined> {
  const [user] = await executor
    .update(users)
    .set({ suspendedAt })
    .where(and(eq(users.id, userId), isNull(users.deletedAt)))
    .returning();
  return user;
}

/** The row stays, empty, because retained orders refer to it. */
export async function eraseUser(executor: Executor, userId: string, deletedAt: Date): Promise<void> {
  await executor
    .update(users)
    .set({
      email: null,
      handle: null,
      displayName: null,
      avatarUrl: null,
      bio: '',
      country: null,
      role: 'collector',
      suspendedAt: null,
      deletedAt,
    })
    .where(eq(users.id, userId));
}
