// Writes a collector's owned pins, wishlist or boards as a CSV file that imports back unchanged.
import { and, eq, exists, gt, isNotNull, isNull, not, sql } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import { writeTable } from '../../spreadsheet/write-table.ts';
import { pins, pinSets } from '../catalog/tables.ts';
import { boardItems, boards, ownedPins, wishItems } from '../collection/tables.ts';
import type { CsvFile, ListKind } from './schemas.ts';

const PIN_SELECTION = {
  catalog_number: pins.externalId,
  name: pins.name,
  set: pinSets.name,
  lanyard_id: pins.id,
};
const PIN_COLUMNS = ['catalog_number', 'name', 'set'] as const;
const isInSet = eq(pinSets.id, pins.setId);

async function exportOwned(executor: Executor, userId: string): Promise<string> {
  const { quantity, condition, tradeQuantity, note, isHidden } = ownedPins;
  const rows = await executor
    .select({ ...PIN_SELECTION, quantity, condition, for_trade: tradeQuantity, note, hidden: isHidden })
    .from(ownedPins)
    .innerJoin(pins, eq(pins.id, ownedPins.pinId))
    .leftJoin(pinSets, isInSet)
    .where(and(eq(ownedPins.userId, userId), gt(quantity, 0)))
    .orderBy(pins.sortName, pins.id, condition);
  return writeTable(
    [...PIN_COLUMNS, 'quantity', 'condition', 'for_trade', 'note', 'hidden', 'lanyard_id'],
    rows,
  );
}

async function exportWishlist(executor: Executor, userId: string): Promise<string> {
  const rows = await executor
    .select({ ...PIN_SELECTION, priority: wishItems.priority })
    .from(wishItems)
    .innerJoin(pins, eq(pins.id, wishItems.pinId))
    .leftJoin(pinSets, isInSet)
    .where(and(eq(wishItems.userId, userId), isNotNull(wishItems.priority)))
    .orderBy(wishItems.priority, pins.sortName, pins.id);
  return writeTable([...PIN_COLUMNS, 'priority', 'lanyard_id'], rows);
}

/** One row per pin, in the board's order. An empty board has one row without a pin. */
async function exportBoards(executor: Executor, userId: string): Promise<string> {
  const selectOwnedRow = executor
    .select()
    .from(ownedPins)
    .where(
      and(eq(ownedPins.userId, userId), eq(ownedPins.pinId, boardItems.pinId), gt(ownedPins.quantity, 0)),
    );
  const rows = await executor
    .select({
      ...PIN_SELECTION,
      board: boards.name,
      board_number: sql<number>`dense_rank() over (partition by ${boards.name} order by ${boards.createdAt}, ${boards.id})::int`,
      public: boards.isPublic,
      background: boards.background,
    })
    .from(boards)
    .leftJoin(
      boardItems,
      and(eq(boardItems.boardId, boards.id), not(boardItems.isRemoved), exists(selectOwnedRow)),
    )
    .leftJoin(pins, eq(pins.id, boardItems.pinId))
    .leftJoin(pinSets, isInSet)
    .where(and(eq(boards.userId, userId), isNull(boards.deletedAt)))
    .orderBy(boards.createdAt, boards.id, boardItems.position);
  return writeTable(['board', 'board_number', 'public', 'background', ...PIN_COLUMNS, 'lanyard_id'], rows);
}

const EXPORTERS = { owned: exportOwned, wishlist: exportWishlist, boards: exportBoards };

export async function exportList(executor: Executor, userId: string, kind: ListKind): Promise<CsvFile> {
  return { fileName: `lanyard-${kind}.csv`, content: await EXPORTERS[kind](executor, userId) };
}
