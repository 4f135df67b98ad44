// Browses public boards. A board shows a pin only while its collector owns that pin.
import { and, eq, sql } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import type { Placeholders } from '../../db/define-statement.ts';
import { selectJsonArray } from '../../db/json-columns.ts';
import { requireFound } from '../../http/errors.ts';
import {
  definePageStatement,
  FIRST_ROW,
  orderByTime,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import { LIMITS } from '../../limits.ts';
import { loadPinsById, pickPins } from '../catalog/load-pins.ts';
import { pinCharacters, pins } from '../catalog/tables.ts';
import { boardItems, boards, ownedPins } from '../collection/tables.ts';
import { isFromCountry, selectCollectorSummary } from '../users/collector-summary.ts';
import type { PublicBoard, PublicBoardQuery } from './schemas.ts';
import { isVisibleCollector } from './visibility.ts';

const PREVIEW_PIN_COUNT = 4;

const FROM_SHOWN_ITEMS = sql`from ${boardItems} as item
  where item.board_id = ${boards.id} and not item.is_removed and exists (
    select from ${ownedPins} as owned
    where owned.user_id = ${boards.userId} and owned.pin_id = item.pin_id and owned.quantity > 0)`;

type BoardFilter = Omit<PublicBoardQuery, keyof PageQuery> & { viewerId?: string; boardId?: string };

/** Empty boards are left out. */
function filterBoards({ collectorId, setId, seriesId, characterId, country }: Placeholders<BoardFilter>) {
  const groups = [
    setId && sql`select id from ${pins} where set_id = ${setId}`,
    seriesId && sql`select id from ${pins} where series_id = ${seriesId}`,
    characterId && sql`select pin_id as id from ${pinCharacters} where character_id = ${characterId}`,
  ].flatMap((group) => group ?? []);
  const isInGroups = groups.map(
    (group) => sql`(select true from (${group}) as member where id = item.pin_id)`,
  );
  return and(
    // These let the planner start from a small group's pins. `offset 0` keeps the exact check a probe.
    ...groups.map(
      (group) => sql`${boards.id} in (select board_id from ${boardItems} where pin_id in (${group}))`,
    ),
    sql`exists (select ${sql.join([FROM_SHOWN_ITEMS, ...isInGroups], sql` and `)} offset 0)`,
    collectorId && eq(boards.userId, collectorId),
    country && isFromCountry(boards.userId, country),
  );
}

const selectBoardPage = definePageStatement(
  orderByTime('desc', boards.createdAt, boards.id),
  (executor, keyset, filter: Placeholders<BoardFilter>) =>
    executor
      .select({
        id: boards.id,
        name: boards.name,
        background: boards.background,
        owner: selectCollectorSummary(boards.userId),
        pinIds: selectJsonArray<string>(sql`select item.pin_id ${FROM_SHOWN_ITEMS} order by item.position`),
        sortKey: keyset.sortKey,
      })
      .from(boards)
      .where(
        and(
          sql`${boards.isPublic} and ${boards.deletedAt} is null`,
          isVisibleCollector(boards.userId, filter.viewerId),
          filter.boardId ? eq(boards.id, filter.boardId) : filterBoards(filter),
          keyset.where,
        ),
      )
      .orderBy(...keyset.orderBy)
      .limit(keyset.limit),
  { replanFor: ['setId', 'seriesId', 'characterId'] },
);

async function loadBoards(
  executor: Executor,
  query: PageQuery,
  filter: BoardFilter,
  maxPinCount: number,
): Promise<Page<PublicBoard>> {
  const { items, nextCursor } = await selectBoardPage(executor, query, filter);
  const pinsById = await loadPinsById(
    executor,
    items.flatMap(({ pinIds }) => pinIds.slice(0, maxPinCount)),
  );
  return {
    items: items.map(({ id, name, background, owner, pinIds }) => ({
      id,
      name,
      background,
      owner,
      pinCount: pinIds.length,
      pins: pickPins(pinsById, pinIds.slice(0, maxPinCount)),
    })),
    nextCursor,
  };
}

/** Newest first. */
export function listPublicBoards(
  executor: Executor,
  viewerId: string | undefined,
  { limit, cursor, ...filter }: PublicBoardQuery,
): Promise<Page<PublicBoard>> {
  return loadBoards(executor, { limit, cursor }, { ...filter, viewerId }, PREVIEW_PIN_COUNT);
}

export async function findPublicBoard(
  executor: Executor,
  viewerId: string | undefined,
  boardId: string,
): Promise<PublicBoard | undefined> {
  return (await loadBoards(executor, FIRST_ROW, { viewerId, boardId }, LIMITS.boardPinCount)).items[0];
}

export async function getPublicBoard(
  executor: Executor,
  viewerId: string | undefined,
  boardId: string,
): Promise<PublicBoard> {
  return requireFound(await findPublicBoard(executor, viewerId, boardId), `Public board ${boardId}`);
}
