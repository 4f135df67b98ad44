// Counts the ratings that a collector has received.
import { eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import { getOnlyRow } from '../../db/queries.ts';
import { users } from '../users/tables.ts';
import type { RatingSummary } from './schemas.ts';
import { ratings } from './tables.ts';

/** A column for a select list. `userId` is a column of the enclosing query. */
export function selectRatingSummary(userId: SQLWrapper): SQL<RatingSummary> {
  return sql`(
    select json_build_object('count', count(*), 'positiveCount', count(*) filter (where rating.is_positive))
    from ${ratings} as rating where rating.ratee_id = ${sql`${userId}`})`;
}

export async function getRatingSummary(executor: Executor, userId: string): Promise<RatingSummary> {
  const rows = await executor
    .select({ summary: selectRatingSummary(users.id) })
    .from(users)
    .where(eq(users.id, userId));
  return getOnlyRow(rows).summary;
}
