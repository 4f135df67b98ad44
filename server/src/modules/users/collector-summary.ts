// A collector's public fields, for other modules' queries to select and filter by.
import { z } from '@hono/zod-openapi';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { idSchema } from '../../http/schemas.ts';
import { users } from './tables.ts';

export const collectorSummarySchema = z
  .object({
    id: idSchema,
    handle: z.string(),
    displayName: z.string(),
    avatarUrl: z.string().nullable(),
    country: z.string(),
  })
  .openapi('CollectorSummary', { description: 'A deleted account has an empty handle and country' });

type CollectorSummary = z.infer<typeof collectorSummarySchema>;

/** A column for a select list. `userId` is a column of the enclosing query. */
export function selectCollectorSummary(userId: SQLWrapper): SQL<CollectorSummary> {
  // The nested fragment keeps its table name, which Drizzle otherwise omits in a query without joins.
  return sql`(
    select json_build_object(
      'id', collector.id,
      'handle', coalesce(collector.handle, ''),
      'displayName', coalesce(collector.display_name, 'Former collector'),
      'avatarUrl', collector.avatar_url,
      'country', coalesce(collector.country, ''))
    from ${users} as collector where collector.id = ${sql`${userId}`})`;
}

/** `userId` is a column of the enclosing query. */
export function isFromCountry(userId: SQLWrapper, country: SQL): SQL {
  return sql`(select country from ${users} as collector where collector.id = ${userId}) = ${country}`;
}
