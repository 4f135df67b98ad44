// Conditions for an account that other collectors can see and reach.
import { and, eq, not, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { isInactiveAccount, users } from './tables.ts';

/** A condition on the `users` row of the enclosing query. */
export const IS_ACTIVE_ACCOUNT: SQL = sql`(${not(isInactiveAccount(users))})`;

/** `userId` is a foreign key to `users`. Few accounts are inactive, so their index is far smaller than the table. */
export function hasActiveAccount(userId: SQLWrapper): SQL {
  return sql`not exists (select from ${users} where ${and(eq(users.id, userId), isInactiveAccount(users))})`;
}
