// What each collector intends to buy. A cart reserves nothing.
import { index, integer, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { timestampColumn } from '../../db/columns.ts';
import { listings } from '../listings/tables.ts';
import { userIdColumn } from '../users/tables.ts';

export const cartItems = pgTable(
  'cart_items',
  {
    userId: userIdColumn(),
    listingId: uuid()
      .notNull()
      .references(() => listings.id, { onDelete: 'cascade' }),
    quantity: integer().notNull(),
    /** The price when the buyer last chose a quantity, from which a change is explained. */
    seenUnitCents: integer().notNull(),
    addedAt: timestampColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.listingId] }),
    index('cart_items_listing').on(table.listingId),
  ],
);
