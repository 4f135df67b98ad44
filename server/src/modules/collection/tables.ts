// A collector's owned pins, wishlist and boards, and the revisions that record when each last changed.
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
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
import { timestampColumn } from '../../db/columns.ts';
import { pinIdColumn } from '../catalog/tables.ts';
import { userIdColumn } from '../users/tables.ts';
import type { BoardFields, StockEdit } from './schemas.ts';
import type { Stock } from './stock.ts';

export const conditionEnum = pgEnum('condition', ['new', 'like_new', 'used', 'damaged']);
export const wishPriorityEnum = pgEnum('wish_priority', ['grail', 'high', 'normal']);
export const boardBackgroundEnum = pgEnum('board_background', ['cork', 'navy', 'green', 'plum']);

/** A row with a quantity of 0 is a tombstone: it is not owned, and it keeps its note. */
export const ownedPins = pgTable(
  'owned_pins',
  {
    /** Derived from the user, pin and condition by `getOwnedPinId`. */
    id: uuid().primaryKey(),
    userId: userIdColumn(),
    pinId: pinIdColumn(),
    condition: conditionEnum().notNull(),
    quantity: integer().notNull().default(0),
    tradeQuantity: integer().notNull().default(0),
    forTrade: boolean()
      .notNull()
      .generatedAlwaysAs(sql`trade_quantity > 0`),
    /** Units held by unpaid orders and accepted trades. */
    reservedQuantity: integer().notNull().default(0),
    note: text(),
    noteEditedAt: timestampColumn(),
    /** Equal in all of a collector's rows of one pin. */
    isHidden: boolean().notNull().default(false),
    hiddenEditedAt: timestampColumn(),
    addedAt: timestampColumn().notNull(),
  },
  (table) => [
    unique('owned_pins_identity').on(table.userId, table.pinId, table.condition),
    index('owned_pins_for_trade')
      .on(table.pinId)
      .where(sql`${table.tradeQuantity} > 0`),
    index('owned_pins_newest').on(table.userId, table.addedAt, table.id),
    index('owned_pins_newest_for_trade')
      .on(table.userId, table.addedAt, table.id)
      .where(sql`${table.tradeQuantity} > 0`),
    check('owned_pins_trade_quantity', sql`${table.tradeQuantity} between 0 and ${table.quantity}`),
    check('owned_pins_reserved_quantity', sql`${table.reservedQuantity} between 0 and ${table.quantity}`),
  ],
);

/** The history that lets a late edit be applied at its edit time. */
export const stockEdits = pgTable(
  'stock_edits',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    userId: userIdColumn(),
    pinId: pinIdColumn(),
    editedAt: timestampColumn().notNull(),
    edit: jsonb().$type<StockEdit>().notNull(),
    stockBefore: jsonb().$type<Stock>().notNull(),
  },
  (table) => [index('stock_edits_pin').on(table.userId, table.pinId, table.editedAt)],
);

export const wishItems = pgTable(
  'wish_items',
  {
    userId: userIdColumn(),
    pinId: pinIdColumn(),
    /** Null in a tombstone. */
    priority: wishPriorityEnum(),
    createdAt: timestampColumn().notNull(),
    editedAt: timestampColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.pinId] }),
    index('wish_items_pin').on(table.pinId, table.userId, table.priority),
  ],
);

export const boards = pgTable(
  'boards',
  {
    /** Chosen by the device. */
    id: uuid().primaryKey(),
    userId: userIdColumn(),
    name: text().notNull(),
    isPublic: boolean().notNull(),
    background: boardBackgroundEnum().notNull(),
    /** The edit time of each field's value, in epoch milliseconds. */
    fieldEditTimes: jsonb().$type<Partial<Record<keyof BoardFields | 'order', number>>>().notNull(),
    revision: integer().notNull(),
    createdAt: timestampColumn().notNull(),
    deletedAt: timestampColumn(),
  },
  (table) => [
    index('boards_revision').on(table.userId, table.revision),
    index('boards_public')
      .on(table.createdAt, table.id)
      .where(sql`${table.isPublic} and ${table.deletedAt} is null`),
  ],
);

/** A board shows the pin of `ownedPinId` while its collector owns that pin in any condition. */
export const boardItems = pgTable(
  'board_items',
  {
    boardId: uuid()
      .notNull()
      .references(() => boards.id, { onDelete: 'cascade' }),
    pinId: pinIdColumn(),
    ownedPinId: uuid()
      .notNull()
      .references(() => ownedPins.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    isRemoved: boolean().notNull(),
    editedAt: timestampColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.boardId, table.pinId] }),
    index('board_items_owned_pin').on(table.ownedPinId),
    index('board_items_pin').on(table.pinId),
  ],
);

/** One row for each transaction that changed a collection. A restored database reuses numbers, never tokens. */
export const collectionRevisions = pgTable(
  'collection_revisions',
  { userId: userIdColumn(), revision: integer().notNull(), token: uuid().notNull().defaultRandom() },
  (table) => [primaryKey({ columns: [table.userId, table.revision] })],
);

/** The revisions at which a pin's owned rows or wish item first appeared and last changed. */
export const collectionEntries = pgTable(
  'collection_entries',
  {
    userId: userIdColumn(),
    pinId: pinIdColumn(),
    firstRevision: integer().notNull(),
    revision: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.pinId] }),
    index('collection_entries_revision').on(table.userId, table.revision),
    index('collection_entries_first_revision').on(table.userId, table.firstRevision),
  ],
);

export type OwnedPinRow = typeof ownedPins.$inferSelect;
export type BoardRow = typeof boards.$inferSelect;
