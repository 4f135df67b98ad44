// Trades from offer to swap, each side's progress, and the pins that change hands.
import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { idColumn, timestampColumn } from '../../db/columns.ts';
import { pinIdColumn } from '../catalog/tables.ts';
import { conditionEnum } from '../collection/tables.ts';
import { conversations } from '../messages/tables.ts';
import type { Address } from '../orders/schemas.ts';
import { userIdColumn } from '../users/tables.ts';

export const tradeStatusEnum = pgEnum('trade_status', [
  'offered',
  'accepted',
  'in_progress',
  'in_review',
  'completed',
  'declined',
  'countered',
  'withdrawn',
  'expired',
  'cancelled',
]);
export const tradeMethodEnum = pgEnum('trade_method', ['postal', 'in_person']);

export const trades = pgTable(
  'trades',
  {
    id: idColumn(),
    /** What people quote. */
    number: integer().notNull().generatedAlwaysAsIdentity({ startWith: 1001 }),
    /** Chosen by the proposer's device, so that a retry is recognised. */
    clientId: uuid().notNull().defaultRandom(),
    proposerId: userIdColumn(),
    recipientId: userIdColumn(),
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id),
    status: tradeStatusEnum().notNull(),
    method: tradeMethodEnum().notNull(),
    createdAt: timestampColumn().notNull(),
    acceptedAt: timestampColumn(),
    /** The time of the latest transition, from which the status's timeout runs. */
    updatedAt: timestampColumn().notNull(),
  },
  (table) => [
    unique('trades_client_id').on(table.proposerId, table.clientId),
    index('trades_recipient').on(table.recipientId),
    index('trades_timed')
      .on(table.status, table.updatedAt)
      .where(sql`${table.status} in ('offered', 'in_progress')`),
    check('trades_not_self', sql`${table.proposerId} <> ${table.recipientId}`),
  ],
);

const tradeIdColumn = () =>
  uuid()
    .notNull()
    .references(() => trades.id, { onDelete: 'cascade' });

export const tradeSides = pgTable(
  'trade_sides',
  {
    tradeId: tradeIdColumn(),
    userId: userIdColumn(),
    /** Where this side receives its pins. It is erased when the trade closes. */
    address: jsonb().$type<Address>(),
    trackingNote: text(),
    sentAt: timestampColumn(),
    receivedAt: timestampColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.tradeId, table.userId] }),
    index('trade_sides_user').on(table.userId),
  ],
);

export const tradeItems = pgTable(
  'trade_items',
  {
    tradeId: tradeIdColumn(),
    /** The side that gives these units. */
    userId: userIdColumn(),
    pinId: pinIdColumn(),
    condition: conditionEnum().notNull(),
    quantity: integer().notNull(),
    /** The trade listing that the reservation also counts against. The item outlives it. */
    listingId: uuid(),
  },
  (table) => [primaryKey({ columns: [table.tradeId, table.userId, table.pinId, table.condition] })],
);

export type TradeRow = typeof trades.$inferSelect;
export type TradeStatus = TradeRow['status'];
export type TradeSideRow = typeof tradeSides.$inferSelect;
