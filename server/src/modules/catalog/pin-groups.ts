// Lists and reads sets (newest first), series (by name) and characters (most pins first).
import { and, eq, sql } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import type { Placeholders } from '../../db/define-statement.ts';
import { requireFound } from '../../http/errors.ts';
import {
  definePageStatement,
  FIRST_ROW,
  type Ordering,
  type Page,
  type SortKey,
} from '../../http/pagination.ts';
import { attachPreviewPins, selectPreviewPinIds } from './preview-pins.ts';
import type { GroupQuery, PinGroup, PinSet, PinSetQuery } from './schemas.ts';
import { matchesQuery, prepareSearch } from './search.ts';
import { characters, pinSets, series } from './tables.ts';

/** With `id`, a statement finds that group even if it has no pins. */
type GroupFilter = { id?: string; prefixQuery?: string };

function filterGroups(
  table: typeof pinSets | typeof series | typeof characters,
  { id, prefixQuery }: Placeholders<GroupFilter>,
) {
  return id ? eq(table.id, id) : and(sql`${table.pinCount} > 0`, matchesQuery(table.nameVector, prefixQuery));
}

const selectSetPage = definePageStatement(
  {
    direction: 'desc',
    keys: [
      [pinSets.releaseDate, 'text'],
      [pinSets.id, 'uuid'],
    ],
  },
  (executor, keyset, { seriesId, ...filter }: Placeholders<GroupFilter & { seriesId?: string }>) =>
    executor
      .select({
        id: pinSets.id,
        name: pinSets.name,
        pinCount: pinSets.pinCount,
        year: sql<number | null>`nullif(left(${pinSets.releaseDate}, 4), '')::integer`,
        series: { id: series.id, name: series.name },
        previewPinIds: selectPreviewPinIds('set', pinSets.id),
        sortKey: keyset.sortKey,
      })
      .from(pinSets)
      .leftJoin(series, eq(series.id, pinSets.seriesId))
      .where(and(filterGroups(pinSets, filter), seriesId && eq(pinSets.seriesId, seriesId), keyset.where))
      .orderBy(...keyset.orderBy)
      .limit(keyset.limit),
  { replanFor: ['prefixQuery', 'seriesId'] },
);

const GROUP_TABLES = { series, character: characters };

type GroupType = keyof typeof GROUP_TABLES;

function defineGroupPage(groupType: GroupType, direction: Ordering['direction'], key: SortKey) {
  const table = GROUP_TABLES[groupType];
  return definePageStatement(
    { direction, keys: [key, [table.id, 'uuid']] },
    (executor, keyset, filter: Placeholders<GroupFilter>) =>
      executor
        .select({
          id: table.id,
          name: table.name,
          pinCount: table.pinCount,
          previewPinIds: selectPreviewPinIds(groupType, table.id),
          sortKey: keyset.sortKey,
        })
        .from(table)
        .where(and(filterGroups(table, filter), keyset.where))
        .orderBy(...keyset.orderBy)
        .limit(keyset.limit),
    { replanFor: ['prefixQuery'] },
  );
}

const GROUP_PAGES = {
  series: defineGroupPage('series', 'asc', [series.sortName, 'text']),
  character: defineGroupPage('character', 'desc', [characters.pinCount, 'integer']),
};

export async function listSets(executor: Executor, query: PinSetQuery): Promise<Page<PinSet>> {
  const search = await prepareSearch(executor, query.query);
  const page = await selectSetPage(executor, query, {
    seriesId: query.seriesId,
    prefixQuery: search?.prefixQuery,
  });
  return { ...page, items: await attachPreviewPins(executor, page.items) };
}

export async function findSet(executor: Executor, setId: string) {
  const { items } = await selectSetPage(executor, FIRST_ROW, { id: setId });
  return (await attachPreviewPins(executor, items))[0];
}

export async function getSet(executor: Executor, setId: string): Promise<PinSet> {
  return requireFound(await findSet(executor, setId), `Set ${setId}`);
}

export async function listGroups(
  executor: Executor,
  groupType: GroupType,
  query: GroupQuery,
): Promise<Page<PinGroup>> {
  const search = await prepareSearch(executor, query.query);
  const page = await GROUP_PAGES[groupType](executor, query, { prefixQuery: search?.prefixQuery });
  return { ...page, items: await attachPreviewPins(executor, page.items) };
}

export async function getGroup(executor: Executor, groupType: GroupType, groupId: string): Promise<PinGroup> {
  const { items } = await GROUP_PAGES[groupType](executor, FIRST_ROW, { id: groupId });
  const [group] = await attachPreviewPins(executor, items);
  return requireFound(group, `The ${groupType} ${groupId}`);
}
