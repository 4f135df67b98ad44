// Counts the ratings that a collector has received.
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import { getOnlyRow, isAnyId } from '../../db/queries.ts';
import { users } from '../users/tables.ts';
import type { RatingSummary } from './schemas.ts';
import { ratings } from './tables.ts';

/** A column for a select list. `userId` is a column of the enclosing query. */
export function selectRatingSummary(userId: SQLWrapper): SQL<RatingSummary> {
  return sql`(
    select json_build_object('count', count(*), 'positiveCount', count(*) filter (where rating.is_positive))
    from ${ratings} as rating where rating.ratee_id = ${sql`${userId}`})`;
}

/** Returns a function that gives the summary of any of `userIds`. */
export async function loadRatingSummaries(
  executor: Executor,
  userIds: string[],
): Promise<(userId: string) => RatingSummary> {
  const rows = await executor
    .select({ id: users.id, summary: selectRatingSummary(users.id) })
    .from(users)
    .where(isAnyId(users.id, userIds));
  return (userId) => getOnlyRow(rows.filter(({ id }) => id === userId)).summary;
}
