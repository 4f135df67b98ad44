// Lists, filters and searches catalog pins.
import { and, eq, inArray, lte, type SQL, sql } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import { createKeyset, type Page, type SortKey } from '../../http/pagination.ts';
import { loadPins } from './load-pins.ts';
import type { Pin, PinQuery } from './schemas.ts';
import { selectRankedPage } from './rank-pins.ts';
import { prepareSearch } from './search.ts';
import { getPinSortKeys, pinCharacters, pins } from './tables.ts';

const SORT_KEYS = getPinSortKeys(pins);

const ORDERINGS: Record<NonNullable<PinQuery['sort']>, { direction: 'asc' | 'desc'; key: SortKey }> = {
  newest: { direction: 'desc', key: [SORT_KEYS.newest, 'text'] },
  oldest: { direction: 'asc', key: [SORT_KEYS.oldest, 'text'] },
  name: { direction: 'asc', key: [pins.sortName, 'text'] },
  value: { direction: 'desc', key: [SORT_KEYS.value, 'integer'] },
};

function createFilter(executor: Executor, query: PinQuery): SQL | undefined {
  const { setId, seriesId, characterId, year, editionType, maxEditionSize } = query;
  const selectCharacterPinIds = (id: string) =>
    executor
      .select({ pinId: pinCharacters.pinId })
      .from(pinCharacters)
      .where(eq(pinCharacters.characterId, id));
  return and(
    setId ? eq(pins.setId, setId) : undefined,
    seriesId ? eq(pins.seriesId, seriesId) : undefined,
    characterId ? inArray(pins.id, selectCharacterPinIds(characterId)) : undefined,
    year ? sql`${SORT_KEYS.newest} between ${String(year)} and ${`${year}-12-31`}` : undefined,
    editionType ? eq(pins.editionType, editionType) : undefined,
    maxEditionSize ? lte(pins.editionSize, maxEditionSize) : undefined,
  );
}

function selectSortedPage(executor: Executor, query: PinQuery, filter: SQL | undefined) {
  const { direction, key } = ORDERINGS[query.sort ?? 'newest'];
  const keyset = createKeyset(query, direction, [key, [pins.id, 'uuid']]);
  return executor
    .select({ id: pins.id, sortKey: keyset.sortKey })
    .from(pins)
    .where(and(filter, keyset.where))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
    .then((rows) => keyset.createPage(rows));
}

export async function listPins(executor: Executor, query: PinQuery): Promise<Page<Pin>> {
  const search = await prepareSearch(executor, query.query);
  const filter = createFilter(executor, query);
  const { items, nextCursor } =
    search && !query.sort
      ? await selectRankedPage(executor, query, search, filter)
      : await selectSortedPage(executor, query, and(filter, search?.matches(pins.searchVector)));
  return {
    items: await loadPins(
      executor,
      items.map((item) => item.id),
    ),
    nextCursor,
  };
}

/** Newest first. Each step of the recursion is one index lookup, however many pins a year has. */
export async function listReleaseYears(executor: Executor): Promise<Page<number>> {
  const { rows } = await executor.execute<{ year: string }>(sql`
    with recursive years (year) as (
      select left(max(${SORT_KEYS.newest}), 4) from ${pins}
      union all
      select (select left(max(${SORT_KEYS.newest}), 4) from ${pins} where ${SORT_KEYS.newest} < years.year)
      from years where year <> ''
    )
    select year from years where year <> ''`);
  return { items: rows.map((row) => Number(row.year)), nextCursor: null };
}
