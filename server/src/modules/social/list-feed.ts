// Reads the additions and listings of the collectors whom the viewer follows, as they are shared now.
import { and, sql } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import { createKeyset, type Page, type PageQuery } from '../../http/pagination.ts';
import { loadPinsById } from '../catalog/load-pins.ts';
import { loadListings } from '../listings/load-listings.ts';
import { listings } from '../listings/tables.ts';
import { selectCollectorSummary } from '../users/collector-summary.ts';
import { isSharedPin } from './privacy.ts';
import type { FeedItem } from './schemas.ts';
import { feedEvents, follows } from './tables.ts';
import { isVisibleCollector } from './visibility.ts';

const PREVIEW_PIN_COUNT = 6;

// The scalar subquery keeps each pin's check an index probe, which the planner would otherwise turn into a join.
const FROM_SHARED_PINS = sql`from unnest(${feedEvents.pinIds}) with ordinality as added (pin_id, position)
  where (select ${isSharedPin(feedEvents.actorId, sql`added.pin_id`)})`;

const IS_SHOWN = sql`case when ${feedEvents.listingId} is null then exists (select ${FROM_SHARED_PINS})
  else (select status = 'active' from ${listings} where id = ${feedEvents.listingId}) end`;

export async function listFeed(
  executor: Executor,
  viewerId: string,
  query: PageQuery,
): Promise<Page<FeedItem>> {
  const keyset = createKeyset(query, 'desc', [
    [sql`followed.created_at`, 'timestamptz'],
    [sql`followed.id`, 'uuid'],
  ]);
  // Sorts the keys from an index alone. `offset 0` defers the costly privacy check, which stops when the page is full.
  const followedKeys = sql`(
    select followed.id, followed.created_at from ${follows} as follow
    cross join lateral (select id, created_at from ${feedEvents} where actor_id = follow.followee_id offset 0) as followed
    where ${and(sql`follow.follower_id = ${viewerId}`, keyset.where)}
    order by ${sql.join(keyset.orderBy, sql`, `)} offset 0) as followed`;
  const { items: rows, nextCursor } = keyset.createPage(
    await executor
      .select({
        id: feedEvents.id,
        actor: selectCollectorSummary(feedEvents.actorId),
        listingId: feedEvents.listingId,
        pinIds: sql<string[]>`array(select added.pin_id ${FROM_SHARED_PINS} order by added.position)`,
        createdAt: feedEvents.createdAt,
        sortKey: keyset.sortKey,
      })
      .from(feedEvents)
      .innerJoin(followedKeys, sql`followed.id = ${feedEvents.id}`)
      .where(sql`(select ${isVisibleCollector(feedEvents.actorId, viewerId)} and ${IS_SHOWN})`)
      .orderBy(...keyset.orderBy)
      .limit(keyset.limit),
  );
  const [pinsById, shownListings] = await Promise.all([
    loadPinsById(
      executor,
      rows.flatMap(({ pinIds }) => pinIds.slice(0, PREVIEW_PIN_COUNT)),
    ),
    loadListings(
      executor,
      rows.flatMap(({ listingId }) => listingId ?? []),
    ),
  ]);

  const items = rows.map(({ id, actor, listingId, pinIds, createdAt }): FeedItem => {
    const event = { id, actor, createdAt: createdAt.toISOString() };
    const listing = shownListings.find((candidate) => candidate.id === listingId);
    if (listing) return { ...event, type: 'listing_created', listing };
    const pins = pinIds.slice(0, PREVIEW_PIN_COUNT).flatMap((pinId) => pinsById.get(pinId) ?? []);
    return { ...event, type: 'pin_added', pinCount: pinIds.length, pins };
  });
  return { items, nextCursor };
}
