// Listings, their comments, and each seller's shipping fees.
import { sql, type SQLWrapper } from 'drizzle-orm';
import { check, index, integer, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { idColumn, timestampColumn } from '../../db/columns.ts';
import { pinIdColumn } from '../catalog/tables.ts';
import { conditionEnum, ownedPins } from '../collection/tables.ts';
import { userIdColumn } from '../users/tables.ts';

export const listingKindEnum = pgEnum('listing_kind', ['sale', 'trade', 'both']);
export const listingStatusEnum = pgEnum('listing_status', ['active', 'paused', 'sold', 'removed']);

/** Sort keys that put listings without a price last. Queries must use these to match the indexes. */
export function getPriceSortKeys(table: { priceCents: SQLWrapper }) {
  return {
    asc: sql`coalesce(${table.priceCents}, 2147483647)`,
    desc: sql`coalesce(${table.priceCents}, 0)`,
  };
}

export const listings = pgTable(
  'listings',
  {
    id: idColumn(),
    sellerId: userIdColumn(),
    ownedPinId: uuid()
      .notNull()
      .references(() => ownedPins.id, { onDelete: 'cascade' }),
    pinId: pinIdColumn(),
    condition: conditionEnum().notNull(),
    kind: listingKindEnum().notNull(),
    priceCents: integer(),
    currency: text().notNull(),
    /** Unsold units, including the reserved ones. */
    quantity: integer().notNull(),
    reservedQuantity: integer().notNull().default(0),
    photoUrls: text().array().notNull(),
    description: text().notNull(),
    status: listingStatusEnum().notNull(),
    createdAt: timestampColumn().notNull(),
    updatedAt: timestampColumn().notNull(),
  },
  (table) => [
    uniqueIndex('listings_open_owned_pin')
      .on(table.ownedPinId)
      .where(sql`${table.status} in ('active', 'paused')`),
    index('listings_newest')
      .on(table.createdAt, table.id)
      .where(sql`${table.status} = 'active'`),
    index('listings_price_low')
      .on(getPriceSortKeys(table).asc, table.id)
      .where(sql`${table.status} = 'active'`),
    index('listings_price_high')
      .on(getPriceSortKeys(table).desc, table.id)
      .where(sql`${table.status} = 'active'`),
    index('listings_owned_pin').on(table.ownedPinId),
    index('listings_pin').on(table.pinId),
    index('listings_pin_for_trade')
      .on(table.pinId)
      .where(sql`${table.status} = 'active' and ${table.kind} <> 'sale'`),
    index('listings_seller').on(table.sellerId, table.createdAt, table.id),
    check('listings_reserved_quantity', sql`${table.reservedQuantity} between 0 and ${table.quantity}`),
    check('listings_price_matches_kind', sql`(${table.kind} = 'trade') = (${table.priceCents} is null)`),
  ],
);

export const comments = pgTable(
  'comments',
  {
    id: idColumn(),
    listingId: uuid()
      .notNull()
      .references(() => listings.id, { onDelete: 'cascade' }),
    userId: userIdColumn(),
    body: text().notNull(),
    createdAt: timestampColumn().notNull(),
    deletedAt: timestampColumn(),
  },
  (table) => [
    index('comments_listing').on(table.listingId, table.createdAt, table.id),
    index('comments_user').on(table.userId),
  ],
);

export const shippingFees = pgTable('shipping_fees', {
  userId: userIdColumn().primaryKey(),
  domesticCents: integer().notNull(),
  /** Null if the seller does not ship abroad. */
  internationalCents: integer(),
});

export type ListingRow = typeof listings.$inferSelect;
