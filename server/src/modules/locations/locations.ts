// Lists, suggests and edits trading locations.
import { and, eq, or } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import type { Placeholders } from '../../db/define-statement.ts';
import { getOnlyRow } from '../../db/queries.ts';
import type { Dependencies } from '../../dependencies.ts';
import { requireFound } from '../../http/errors.ts';
import { definePageStatement, type Page, type PageQuery } from '../../http/pagination.ts';
import type { LocationInput, TradingLocation } from './schemas.ts';
import { tradingLocations } from './tables.ts';

const selectLocationPage = definePageStatement(
  { direction: 'asc', keys: [[tradingLocations.id, 'uuid']] },
  (executor, keyset, { viewerId }: Placeholders<{ viewerId?: string }>) => {
    const isOwnSuggestion =
      viewerId && and(eq(tradingLocations.status, 'pending'), eq(tradingLocations.suggestedBy, viewerId));
    return executor
      .select({ location: tradingLocations, sortKey: keyset.sortKey })
      .from(tradingLocations)
      .where(and(or(eq(tradingLocations.status, 'approved'), isOwnSuggestion), keyset.where))
      .orderBy(...keyset.orderBy)
      .limit(keyset.limit);
  },
);

/** The approved locations, and those that `viewerId` suggested and that are still pending. */
export async function listLocations(
  executor: Executor,
  viewerId: string | undefined,
  query: PageQuery,
): Promise<Page<TradingLocation>> {
  const { items, nextCursor } = await selectLocationPage(executor, query, { viewerId });
  return { items: items.map(({ location }) => location), nextCursor };
}

export async function suggestLocation(
  { database, clock }: Dependencies,
  userId: string,
  input: LocationInput,
): Promise<TradingLocation> {
  return getOnlyRow(
    await database
      .insert(tradingLocations)
      .values({ ...input, status: 'pending', suggestedBy: userId, createdAt: clock.now() })
      .returning(),
  );
}

export async function updateLocation(
  executor: Executor,
  locationId: string,
  input: LocationInput,
): Promise<TradingLocation> {
  const [location] = await executor
    .update(tradingLocations)
    .set(input)
    .where(eq(tradingLocations.id, locationId))
    .returning();
  return requireFound(location, `Location ${locationId}`);
}

/** Resolves to undefined where the location does not have the status `from`. */
export async function setLocationStatus(
  executor: Executor,
  locationId: string,
  from: TradingLocation['status'],
  to: TradingLocation['status'],
) {
  const [location] = await executor
    .update(tradingLocations)
    .set({ status: to })
    .where(and(eq(tradingLocations.id, locationId), eq(tradingLocations.status, from)))
    .returning();
  return location;
}
