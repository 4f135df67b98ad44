// Lists and reads sets (newest first), series (by name) and characters (most pins first).
import { and, eq, gt, type SQL } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import { requireFound } from '../../http/errors.ts';
import { createKeyset, type Page, type PageQuery } from '../../http/pagination.ts';
import { attachPreviewPins } from './preview-pins.ts';
import type { GroupQuery, PinGroup, PinSet, PinSetQuery } from './schemas.ts';
import { prepareSearch } from './search.ts';
import { characters, pinSets, series } from './tables.ts';

const GROUP_TYPES = {
  series: { table: series, direction: 'asc', key: [series.sortName, 'text'] },
  character: { table: characters, direction: 'desc', key: [characters.pinCount, 'integer'] },
} as const;

type GroupType = keyof typeof GROUP_TYPES;

async function selectSets(
  executor: Executor,
  query: PageQuery,
  filter: SQL | undefined,
): Promise<Page<PinSet>> {
  const keyset = createKeyset(query, 'desc', [
    [pinSets.releaseDate, 'text'],
    [pinSets.id, 'uuid'],
  ]);
  const { items, nextCursor } = keyset.createPage(
    await executor
      .select({
        id: pinSets.id,
        name: pinSets.name,
        pinCount: pinSets.pinCount,
        releaseDate: pinSets.releaseDate,
        series: { id: series.id, name: series.name },
        sortKey: keyset.sortKey,
      })
      .from(pinSets)
      .leftJoin(series, eq(series.id, pinSets.seriesId))
      .where(and(filter, keyset.where))
      .orderBy(...keyset.orderBy)
      .limit(keyset.limit),
  );
  const sets = items.map((set) => ({
    ...set,
    year: set.releaseDate ? Number(set.releaseDate.slice(0, 4)) : null,
  }));
  return { items: await attachPreviewPins(executor, 'set', sets), nextCursor };
}

export async function listSets(executor: Executor, query: PinSetQuery): Promise<Page<PinSet>> {
  const search = await prepareSearch(executor, query.query);
  const isInSeries = query.seriesId ? eq(pinSets.seriesId, query.seriesId) : undefined;
  return selectSets(
    executor,
    query,
    and(gt(pinSets.pinCount, 0), isInSeries, search?.matches(pinSets.nameVector)),
  );
}

export async function findSet(executor: Executor, setId: string): Promise<PinSet | undefined> {
  const { items } = await selectSets(executor, { limit: 1 }, eq(pinSets.id, setId));
  return items[0];
}

export async function getSet(executor: Executor, setId: string): Promise<PinSet> {
  return requireFound(await findSet(executor, setId), `Set ${setId}`);
}

export async function listGroups(
  executor: Executor,
  groupType: GroupType,
  query: GroupQuery,
): Promise<Page<PinGroup>> {
  const { table, direction, key } = GROUP_TYPES[groupType];
  const search = await prepareSearch(executor, query.query);
  const keyset = createKeyset(query, direction, [[...key], [table.id, 'uuid']]);
  const { items, nextCursor } = keyset.createPage(
    await executor
      .select({ id: table.id, name: table.name, pinCount: table.pinCount, sortKey: keyset.sortKey })
      .from(table)
      .where(and(gt(table.pinCount, 0), search?.matches(table.nameVector), keyset.where))
      .orderBy(...keyset.orderBy)
      .limit(keyset.limit),
  );
  return { items: await attachPreviewPins(executor, groupType, items), nextCursor };
}

export async function getGroup(executor: Executor, groupType: GroupType, groupId: string): Promise<PinGroup> {
  const { table } = GROUP_TYPES[groupType];
  const rows = await executor
    .select({ id: table.id, name: table.name, pinCount: table.pinCount })
    .from(table)
    .where(eq(table.id, groupId));
  const [group] = await attachPreviewPins(executor, groupType, rows);
  return requireFound(group, `The ${groupType} ${groupId}`);
}
