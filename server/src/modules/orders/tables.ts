// Orders, their items, and sellers' payout accounts.
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { idColumn, timestampColumn } from '../../db/columns.ts';
import { pinIdColumn } from '../catalog/tables.ts';
import { conditionEnum } from '../collection/tables.ts';
import { userIdColumn, users } from '../users/tables.ts';
import type { Address } from './schemas.ts';

export const orderStatusEnum = pgEnum('order_status', [
  'pending_payment',
  'paid',
  'shipped',
  'completed',
  'cancelled',
  'refunded',
]);
export const settlementEnum = pgEnum('settlement', ['refund', 'payout']);

/** Paid and not refunded. */
export const SOLD_STATUSES: OrderRow['status'][] = ['paid', 'shipped', 'completed'];

/** Orders are accounting records, so deleting a user never cascades to them. */
const partyColumn = () =>
  uuid()
    .notNull()
    .references(() => users.id);

export const orders = pgTable(
  'orders',
  {
    id: idColumn(),
    /** What people quote. */
    number: integer().notNull().generatedAlwaysAsIdentity({ startWith: 1001 }),
    buyerId: partyColumn(),
    sellerId: partyColumn(),
    status: orderStatusEnum().notNull(),
    shippingCents: integer().notNull(),
    totalCents: integer().notNull(),
    /** The platform's share of the total. */
    feeCents: integer().notNull(),
    currency: text().notNull(),
    address: jsonb().$type<Address>().notNull(),
    paymentRef: text(),
    paymentUrl: text(),
    trackingNote: text(),
    /** Where the money goes. It is decided once, under the order's lock, before the processor is called. */
    settlement: settlementEnum(),
    /** When the processor confirmed the settlement. */
    settledAt: timestampColumn(),
    /** Set by a problem report or a chargeback. It pauses automatic completion and the payout. */
    heldAt: timestampColumn(),
    createdAt: timestampColumn().notNull(),
    paidAt: timestampColumn(),
    shippedAt: timestampColumn(),
    completedAt: timestampColumn(),
    cancelledAt: timestampColumn(),
    refundedAt: timestampColumn(),
  },
  (table) => [
    uniqueIndex('orders_unpaid')
      .on(table.buyerId, table.sellerId)
      .where(sql`${table.status} = 'pending_payment'`),
    index('orders_buyer').on(table.buyerId, table.number),
    index('orders_seller').on(table.sellerId, table.number),
    index('orders_in_progress')
      .on(table.status)
      .where(sql`${table.status} in ('pending_payment', 'paid', 'shipped')`),
    index('orders_unsettled')
      .on(table.id)
      .where(sql`${table.settlement} is not null and ${table.settledAt} is null`),
  ],
);

/** An item keeps its own copy of what was bought, and outlives its listing. */
export const orderItems = pgTable(
  'order_items',
  {
    orderId: uuid()
      .notNull()
      .references(() => orders.id, { onDelete: 'cascade' }),
    listingId: uuid().notNull(),
    pinId: pinIdColumn(),
    pinName: text().notNull(),
    photoUrl: text().notNull(),
    condition: conditionEnum().notNull(),
    quantity: integer().notNull(),
    unitCents: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.orderId, table.listingId] }),
    index('order_items_pin').on(table.pinId),
  ],
);

export const payoutAccounts = pgTable('payout_accounts', {
  userId: userIdColumn().primaryKey(),
  accountRef: text().notNull(),
  isReady: boolean().notNull().default(false),
});

export type OrderRow = typeof orders.$inferSelect;
