// Which collectors a viewer can see: active accounts with no block in either direction.
import { and, eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import { defineStatement, type Operand, type Placeholders } from '../../db/define-statement.ts';
import { ApiError } from '../../http/errors.ts';
import { hasActiveAccount, IS_ACTIVE_ACCOUNT } from '../users/active-account.ts';
import { users } from '../users/tables.ts';
import { blocks } from './tables.ts';

/** Undefined for a guest, whom nobody has blocked. */
type ViewerId = Operand<string> | undefined;

export function isNotBlocked(userId: SQLWrapper, viewerId: ViewerId): SQL {
  if (!viewerId) return sql`true`;
  return sql`${userId} <> all (array(
    select blocked_id from ${blocks} where blocker_id = ${viewerId}
    union all select blocker_id from ${blocks} where blocked_id = ${viewerId}))`;
}

/** For a query that reads `users` itself. */
export function isVisibleUser(viewerId: ViewerId): SQL {
  return sql`(${IS_ACTIVE_ACCOUNT} and ${isNotBlocked(users.id, viewerId)})`;
}

/** `userId` is a column of another table than `users`. */
export function isVisibleCollector(userId: SQLWrapper, viewerId: ViewerId): SQL {
  return sql`(${hasActiveAccount(userId)} and ${isNotBlocked(userId, viewerId)})`;
}

const selectVisibleUser = defineStatement(
  (executor, { viewerId, collectorId }: Placeholders<{ viewerId?: string; collectorId: string }>) =>
    executor
      .select({ id: users.id })
      .from(users)
      .where(and(eq(users.id, collectorId), isVisibleUser(viewerId))),
);

export async function canSeeCollector(
  executor: Executor,
  viewerId: string | undefined,
  collectorId: string,
): Promise<boolean> {
  return (await selectVisibleUser(executor, { viewerId, collectorId })).length > 0;
}

/** The error is the same for a block and a missing account, so it does not reveal a block. */
export async function requireVisibleCollector(
  executor: Executor,
  viewerId: string | undefined,
  collectorId: string,
): Promise<void> {
  if (!(await canSeeCollector(executor, viewerId, collectorId))) {
    throw new ApiError('collector_unavailable', `Collector ${collectorId} is not available`);
  }
}

export function assertOtherCollector(userId: string, collectorId: string): void {
  if (userId === collectorId) throw new ApiError('forbidden', "collectorId must not be the caller's own id");
}
