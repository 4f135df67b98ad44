// Counts the ratings that a collector has received.
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { RatingSummary } from './schemas.ts';
import { ratings } from './tables.ts';

/** A column for a select list. `userId` is a column of the enclosing query. */
export function selectRatingSummary(userId: SQLWrapper): SQL<RatingSummary> {
  return sql`(
    select json_build_object('count', count(*), 'positiveCount', count(*) filter (where rating.is_positive))
    from ${ratings} as rating where rating.ratee_id = ${sql`${userId}`})`;
}
