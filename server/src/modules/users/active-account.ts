// The one definition of an account that other collectors can see and reach.
import { type SQL, sql } from 'drizzle-orm';
import { users } from './tables.ts';

/** A condition on the `users` row of the enclosing query. */
export const IS_ACTIVE_ACCOUNT: SQL = sql`(${users.handle} is not null and ${users.deletedAt} is null and ${users.suspendedAt} is null)`;
