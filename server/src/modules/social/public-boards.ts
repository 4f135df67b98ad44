// Browses public boards. A board shows a pin only while its collector owns that pin.
import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import { requireFound } from '../../http/errors.ts';
import { createKeyset, type Page, type PageQuery } from '../../http/pagination.ts';
import { LIMITS } from '../../limits.ts';
import { loadPinsById } from '../catalog/load-pins.ts';
import { pinCharacters, pins } from '../catalog/tables.ts';
import { boardItems, boards, ownedPins } from '../collection/tables.ts';
import { selectCollectorSummary } from '../users/collector-summary.ts';
import { users } from '../users/tables.ts';
import type { PublicBoard, PublicBoardQuery } from './schemas.ts';
import { isVisibleCollector } from './visibility.ts';

const PREVIEW_PIN_COUNT = 4;

const FROM_SHOWN_ITEMS = sql`from ${boardItems} as item
  where item.board_id = ${boards.id} and not item.is_removed and exists (
    select from ${ownedPins} as owned
    where owned.user_id = ${boards.userId} and owned.pin_id = item.pin_id and owned.quantity > 0)`;

async function selectBoards(
  executor: Executor,
  viewerId: string | undefined,
  query: PageQuery,
  filter: SQL | undefined,
  maxPinCount: number,
): Promise<Page<PublicBoard>> {
  const keyset = createKeyset(query, 'desc', [
    [boards.createdAt, 'timestamptz'],
    [boards.id, 'uuid'],
  ]);
  const { items, nextCursor } = keyset.createPage(
    await executor
      .select({
        id: boards.id,
        name: boards.name,
        background: boards.background,
        owner: selectCollectorSummary(boards.userId),
        pinIds: sql<string[]>`array(select item.pin_id ${FROM_SHOWN_ITEMS} order by item.position)`,
        sortKey: keyset.sortKey,
      })
      .from(boards)
      .where(
        and(
          sql`${boards.isPublic} and ${boards.deletedAt} is null`,
          isVisibleCollector(boards.userId, viewerId),
          filter,
          keyset.where,
        ),
      )
      .orderBy(...keyset.orderBy)
      .limit(keyset.limit),
  );
  const pinsById = await loadPinsById(
    executor,
    items.flatMap(({ pinIds }) => pinIds.slice(0, maxPinCount)),
  );
  return {
    items: items.map(({ pinIds, ...board }) => ({
      ...board,
      pinCount: pinIds.length,
      pins: pinIds.slice(0, maxPinCount).flatMap((pinId) => pinsById.get(pinId) ?? []),
    })),
    nextCursor,
  };
}

/** Newest first. Empty boards are left out. */
export function listPublicBoards(
  executor: Executor,
  viewerId: string | undefined,
  query: PublicBoardQuery,
): Promise<Page<PublicBoard>> {
  const { collectorId, setId, seriesId, characterId, country } = query;
  const groups = [
    setId && sql`select id from ${pins} where set_id = ${setId}`,
    seriesId && sql`select id from ${pins} where series_id = ${seriesId}`,
    characterId && sql`select pin_id as id from ${pinCharacters} where character_id = ${characterId}`,
  ].flatMap((group) => group || []);
  const isInGroups = groups.map(
    (group) => sql`(select true from (${group}) as member where id = item.pin_id)`,
  );
  const filter = and(
    // These let the planner start from a small group's pins. `offset 0` keeps the exact check a probe.
    ...groups.map(
      (group) => sql`${boards.id} in (select board_id from ${boardItems} where pin_id in (${group}))`,
    ),
    sql`exists (select ${sql.join([FROM_SHOWN_ITEMS, ...isInGroups], sql` and `)} offset 0)`,
    collectorId ? eq(boards.userId, collectorId) : undefined,
    country ? sql`${boards.userId} in (select id from ${users} where country = ${country})` : undefined,
  );
  return selectBoards(executor, viewerId, query, filter, PREVIEW_PIN_COUNT);
}

export async function findPublicBoard(
  executor: Executor,
  viewerId: string | undefined,
  boardId: string,
): Promise<PublicBoard | undefined> {
  const { items } = await selectBoards(
    executor,
    viewerId,
    { limit: 1 },
    eq(boards.id, boardId),
    LIMITS.boardPinCount,
  );
  return items[0];
}

export async function getPublicBoard(
  executor: Executor,
  viewerId: string | undefined,
  boardId: string,
): Promise<PublicBoard> {
  return requireFound(await findPublicBoard(executor, viewerId, boardId), `Public board ${boardId}`);
}
