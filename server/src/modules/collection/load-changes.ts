// Loads the current state of a collector's pins and boards, in the shape that their devices hold.
import { and, eq, not } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import { isAnyId } from '../../db/queries.ts';
import type { CollectionChanges } from './schemas.ts';
import { boardItems, boards, ownedPins, wishItems } from './tables.ts';

type Entry = CollectionChanges['entries'][number];

async function loadEntries(executor: Executor, userId: string, pinIds: string[]): Promise<Entry[]> {
  if (pinIds.length === 0) return [];
  const entries = new Map(pinIds.map((pinId): [string, Entry] => [pinId, { pinId, rows: [], wish: null }]));

  const rows = await executor
    .select()
    .from(ownedPins)
    .where(and(eq(ownedPins.userId, userId), isAnyId(ownedPins.pinId, pinIds)))
    .orderBy(ownedPins.condition);
  for (const {
    pinId,
    condition,
    quantity,
    tradeQuantity,
    reservedQuantity,
    note,
    isHidden,
    addedAt,
  } of rows) {
    const row = { pinId, condition, quantity, tradeQuantity, reservedQuantity, note, isHidden };
    entries.get(pinId)?.rows.push({ ...row, addedAt: addedAt.getTime() });
  }

  const wishes = await executor
    .select()
    .from(wishItems)
    .where(and(eq(wishItems.userId, userId), isAnyId(wishItems.pinId, pinIds)));
  for (const { pinId, priority, createdAt } of wishes) {
    const entry = entries.get(pinId);
    if (entry && priority) entry.wish = { priority, createdAt: createdAt.getTime() };
  }
  return [...entries.values()];
}

async function loadBoards(executor: Executor, userId: string, boardIds: string[]) {
  if (boardIds.length === 0) return { boards: [], deletedBoardIds: [] };
  const rows = await executor
    .select()
    .from(boards)
    .where(and(eq(boards.userId, userId), isAnyId(boards.id, boardIds)));
  const liveBoards = new Map(
    rows
      .filter((row) => !row.deletedAt)
      .map(({ id, name, isPublic, background, createdAt }) => [
        id,
        { id, name, isPublic, background, createdAt: createdAt.getTime(), pinIds: [] as string[] },
      ]),
  );

  const items = await executor
    .select({ boardId: boardItems.boardId, pinId: boardItems.pinId })
    .from(boardItems)
    .where(and(isAnyId(boardItems.boardId, [...liveBoards.keys()]), not(boardItems.isRemoved)))
    .orderBy(boardItems.position);
  for (const { boardId, pinId } of items) liveBoards.get(boardId)?.pinIds.push(pinId);

  return {
    boards: [...liveBoards.values()],
    deletedBoardIds: rows.filter((row) => row.deletedAt).map((row) => row.id),
  };
}

export async function loadChanges(
  executor: Executor,
  userId: string,
  pinIds: string[],
  boardIds: string[],
): Promise<CollectionChanges> {
  return {
    entries: await loadEntries(executor, userId, pinIds),
    ...(await loadBoards(executor, userId, boardIds)),
  };
}
