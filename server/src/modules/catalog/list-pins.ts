// Lists, filters and searches catalog pins.
import { and, sql } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import type { Placeholders } from '../../db/define-statement.ts';
import { definePageStatement, type Ordering, type Page, type SortKey } from '../../http/pagination.ts';
import { filterPins, type PinFilter } from './filter-pins.ts';
import { loadPins } from './load-pins.ts';
import { selectRankedPage } from './rank-pins.ts';
import type { Pin, PinQuery } from './schemas.ts';
import { matchesQuery, prepareSearch } from './search.ts';
import { getPinSortKeys, pins } from './tables.ts';

const SORT_KEYS = getPinSortKeys(pins);

function defineSortedPage(direction: Ordering['direction'], key: SortKey) {
  return definePageStatement(
    { direction, keys: [key, [pins.id, 'uuid']] },
    (executor, keyset, { prefixQuery, ...filter }: Placeholders<PinFilter & { prefixQuery?: string }>) =>
      executor
        .select({ id: pins.id, sortKey: keyset.sortKey })
        .from(pins)
        .where(and(filterPins(filter), matchesQuery(pins.searchVector, prefixQuery), keyset.where))
        .orderBy(...keyset.orderBy)
        .limit(keyset.limit),
    { replanFor: ['prefixQuery', 'seriesId', 'characterId', 'year', 'editionType', 'maxEditionSize'] },
  );
}

const SORTED_PAGES = {
  newest: defineSortedPage('desc', [SORT_KEYS.newest, 'text']),
  oldest: defineSortedPage('asc', [SORT_KEYS.oldest, 'text']),
  name: defineSortedPage('asc', [pins.sortName, 'text']),
  value: defineSortedPage('desc', [SORT_KEYS.value, 'integer']),
};

export async function listPins(executor: Executor, query: PinQuery): Promise<Page<Pin>> {
  const { query: text = '', sort, limit, cursor, ...filter } = query;
  const search = await prepareSearch(executor, text);
  const { items, nextCursor } =
    search && !sort
      ? await selectRankedPage(executor, { limit, cursor }, { ...filter, ...search, text })
      : await SORTED_PAGES[sort ?? 'newest'](
          executor,
          { limit, cursor },
          { ...filter, prefixQuery: search?.prefixQuery },
        );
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
