// Loads the current state of a collector's pins and boards, in the shape that their devices hold.
import { and, eq, not, sql, type SQLWrapper } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import { defineStatement, type Placeholders } from '../../db/define-statement.ts';
import { selectJsonArray, selectJsonObject } from '../../db/json-columns.ts';
import { isAnyId, toIdArray } from '../../db/queries.ts';
import type { CollectionChanges } from './schemas.ts';
import { boardItems, boards, ownedPins, wishItems } from './tables.ts';

type Entry = CollectionChanges['entries'][number];

const selectEpochMs = (time: SQLWrapper) => sql<number>`floor(extract(epoch from ${time}) * 1000)`;

const { pinId, condition, quantity, tradeQuantity, reservedQuantity, note, isHidden } = ownedPins;
const ROW_JSON = selectJsonObject({
  pinId,
  condition,
  quantity,
  tradeQuantity,
  reservedQuantity,
  note,
  isHidden,
  addedAt: selectEpochMs(ownedPins.addedAt),
});
const WISH_JSON = selectJsonObject({
  priority: wishItems.priority,
  createdAt: selectEpochMs(wishItems.createdAt),
});

const selectEntries = defineStatement(
  (executor, { userId, pinIds }: Placeholders<{ userId: string; pinIds: string[] }>) =>
    executor
      .select({
        pinId: sql<string>`entry_id`,
        rows: selectJsonArray<Entry['rows'][number]>(
          sql`select ${ROW_JSON} from ${ownedPins} where user_id = ${userId} and pin_id = entry_id order by condition`,
        ),
        wish: sql<Entry['wish']>`(
        select ${WISH_JSON} from ${wishItems} where user_id = ${userId} and pin_id = entry_id and priority is not null)`,
      })
      .from(sql`unnest(${toIdArray(pinIds)}) as entry_id`),
);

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
    entries: pinIds.length > 0 ? await selectEntries(executor, { userId, pinIds: [...new Set(pinIds)] }) : [],
    ...(await loadBoards(executor, userId, boardIds)),
  };
}
