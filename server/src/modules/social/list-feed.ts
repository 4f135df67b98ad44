// Reads the additions and listings of the collectors whom the viewer follows, as they are shared now.
import { and, sql } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import type { Placeholders } from '../../db/define-statement.ts';
import { selectIsoTime, selectJsonObject } from '../../db/json-columns.ts';
import { definePageStatement, orderByTime, type Page, type PageQuery } from '../../http/pagination.ts';
import { loadPinsById, pickPins } from '../catalog/load-pins.ts';
import { describeListing, LISTING_JSON, type ListingJson } from '../listings/load-listings.ts';
import { listings } from '../listings/tables.ts';
import { selectCollectorSummary } from '../users/collector-summary.ts';
import { isSharedPin } from './privacy.ts';
import type { FeedItem } from './schemas.ts';
import { feedEvents, follows } from './tables.ts';
import { isVisibleCollector } from './visibility.ts';

const PREVIEW_PIN_COUNT = 6;

// The scalar subquery keeps each pin's check an index probe, which the planner would otherwise turn into a join.
const SHARED_PIN_IDS = sql`array(
  select added.pin_id from unnest(${feedEvents.pinIds}) with ordinality as added (pin_id, position)
  where (select ${isSharedPin(feedEvents.actorId, sql`added.pin_id`)}) order by added.position)`;

const ACTIVE_LISTING = sql`(
  select ${LISTING_JSON} from ${listings} where id = ${feedEvents.listingId} and status = 'active')`;

const selectFeedPage = definePageStatement(
  orderByTime('desc', sql`followed.created_at`, sql`followed.id`),
  (executor, keyset, { viewerId }: Placeholders<{ viewerId: string }>) => {
    const isFollowed = sql`actor_id = any(array(
      select followee_id from ${follows}
      where follower_id = ${viewerId} and ${isVisibleCollector(follows.followeeId, viewerId)}))`;
    return executor
      .select({
        event: selectJsonObject({
          id: sql<string>`followed.id`,
          actor: selectCollectorSummary(sql`content.actor_id`),
          createdAt: selectIsoTime(sql`followed.created_at`),
          pinIds: sql<string[]>`content.pin_ids`,
          listing: sql<ListingJson | null>`content.listing`,
        }),
        sortKey: keyset.sortKey,
      })
      .from(
        // Sorts the keys from an index alone. `offset 0` defers the costly content, which stops when the page is full.
        sql`(
          select id, created_at from ${feedEvents} as followed where ${and(isFollowed, keyset.where)}
          order by ${sql.join(keyset.orderBy, sql`, `)} offset 0) as followed,
        lateral (
          select actor_id, ${SHARED_PIN_IDS} as pin_ids, ${ACTIVE_LISTING} as listing
          from ${feedEvents} where id = followed.id offset 0) as content`,
      )
      .where(sql`content.listing is not null or content.pin_ids <> '{}'`)
      .orderBy(...keyset.orderBy)
      .limit(keyset.limit);
  },
);

export async function listFeed(
  executor: Executor,
  viewerId: string,
  query: PageQuery,
): Promise<Page<FeedItem>> {
  const { items: rows, nextCursor } = await selectFeedPage(executor, query, { viewerId });
  const pinsById = await loadPinsById(
    executor,
    rows.flatMap(({ event }) => event.listing?.pinId ?? event.pinIds.slice(0, PREVIEW_PIN_COUNT)),
  );
  const items = rows.map(({ event: { id, actor, createdAt, pinIds, listing } }): FeedItem => {
    if (listing)
      return { type: 'listing_created', id, actor, createdAt, listing: describeListing(listing, pinsById) };
    const pins = pickPins(pinsById, pinIds.slice(0, PREVIEW_PIN_COUNT));
    return { type: 'pin_added', id, actor, createdAt, pinCount: pinIds.length, pins };
  });
  return { items, nextCursor };
}
