// Follows, blocks, what each collector shares, and the events that feeds are read from.
import { sql } from 'drizzle-orm';
import { boolean, check, index, pgEnum, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { idColumn, timestampColumn } from '../../db/columns.ts';
import { listings } from '../listings/tables.ts';
import { userIdColumn } from '../users/tables.ts';

export const follows = pgTable(
  'follows',
  { followerId: userIdColumn(), followeeId: userIdColumn(), createdAt: timestampColumn().notNull() },
  (table) => [
    primaryKey({ columns: [table.followerId, table.followeeId] }),
    index('follows_follower').on(table.followerId, table.createdAt, table.followeeId),
    index('follows_followee').on(table.followeeId, table.createdAt, table.followerId),
    check('follows_not_self', sql`${table.followerId} <> ${table.followeeId}`),
  ],
);

export const blocks = pgTable(
  'blocks',
  { blockerId: userIdColumn(), blockedId: userIdColumn(), createdAt: timestampColumn().notNull() },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index('blocks_blocked').on(table.blockedId),
    check('blocks_not_self', sql`${table.blockerId} <> ${table.blockedId}`),
  ],
);

/** A collector without a row shares neither. */
export const sharingSettings = pgTable('sharing_settings', {
  userId: userIdColumn().primaryKey(),
  isCollectionShared: boolean().notNull().default(false),
  isWishlistShared: boolean().notNull().default(false),
});

export const feedEventTypeEnum = pgEnum('feed_event_type', ['pin_added', 'listing_created']);

/** Private additions are recorded too: privacy is applied when a feed is read. */
export const feedEvents = pgTable(
  'feed_events',
  {
    id: idColumn(),
    actorId: userIdColumn(),
    type: feedEventTypeEnum().notNull(),
    /** A burst of additions, newest first. Empty for a listing. */
    pinIds: uuid().array().notNull().default([]),
    listingId: uuid().references(() => listings.id, { onDelete: 'cascade' }),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [
    index('feed_events_created_at').on(table.createdAt),
    index('feed_events_actor').on(table.actorId, table.createdAt, table.id),
    index('feed_events_listing').on(table.listingId),
  ],
);
