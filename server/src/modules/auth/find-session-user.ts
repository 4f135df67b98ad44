// Finds the user that a session token belongs to.
import { and, eq, isNull } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import { defineStatement, type Placeholders } from '../../db/define-statement.ts';
import { type UserRow, users } from '../users/tables.ts';
import { hashSecret } from './hash-secret.ts';
import { sessions } from './tables.ts';

export interface SessionUser extends Pick<UserRow, 'id' | 'role' | 'handle' | 'country' | 'suspendedAt'> {
  sessionId: string;
}

const selectSessionUser = defineStatement((executor, { tokenHash }: Placeholders<{ tokenHash: string }>) =>
  executor
    .select({
      id: users.id,
      role: users.role,
      handle: users.handle,
      country: users.country,
      suspendedAt: users.suspendedAt,
      sessionId: sessions.id,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.tokenHash, tokenHash), isNull(users.deletedAt))),
);

export async function findSessionUser(executor: Executor, token: string): Promise<SessionUser | null> {
  const [user] = await selectSessionUser(executor, { tokenHash: hashSecret(token) });
  return user ?? null;
}
