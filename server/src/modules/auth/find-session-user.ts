// Finds the user that a session token belongs to.
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import { memoizeByExecutor } from '../../db/queries.ts';
import { type UserRow, users } from '../users/tables.ts';
import { hashSecret } from './hash-secret.ts';
import { sessions } from './tables.ts';

export interface SessionUser extends Pick<UserRow, 'id' | 'role' | 'handle' | 'country' | 'suspendedAt'> {
  sessionId: string;
}

const getSessionUserQuery = memoizeByExecutor((executor) =>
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
    .where(and(eq(sessions.tokenHash, sql.placeholder('tokenHash')), isNull(users.deletedAt)))
    .prepare('find_session_user'),
);

export async function findSessionUser(executor: Executor, token: string): Promise<SessionUser | null> {
  const [user] = await getSessionUserQuery(executor).execute({ tokenHash: hashSecret(token) });
  return user ?? null;
}
