// Orders search results by relevance, and newest first within it, without ranking every match.
import { and, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import { createKeyset } from '../../http/pagination.ts';
import type { PinQuery } from './schemas.ts';
import type { Search } from './search.ts';
import { getPinSortKeys, pins } from './tables.ts';

const NEWEST_KEY = getPinSortKeys(pins).newest;

/** Most relevant first. The tiers do not overlap, and each has its own index. */
function listTiers(search: Search, text: string) {
  const isNumber = sql`${pins.externalId} in (${text}, ${search.normalizedText})`;
  const isExact = sql`(${isNumber} or ${pins.sortName} = ${search.normalizedText})`;
  const isInexact = sql`${isExact} is not true`;
  const hasWholeWords = search.matchesWholeWords(pins.nameVector);
  const hasPrefixes = search.matches(pins.nameVector);
  return [
    { minRelevance: 4, relevance: sql`case when ${isNumber} then 5 else 4 end`, condition: isExact },
    { minRelevance: 3, relevance: sql`3::integer`, condition: and(hasWholeWords, isInexact) },
    {
      minRelevance: 2,
      relevance: sql`2::integer`,
      condition: and(hasPrefixes, sql`not ${hasWholeWords}`, isInexact),
    },
    {
      minRelevance: 1,
      relevance: sql`1::integer`,
      condition: and(search.matches(pins.searchVector), sql`not ${hasPrefixes}`, isInexact),
    },
  ];
}

/**
 * Each tier is a query of its own, which can stop after one page of the release date index, and which
 * runs only if no earlier tier has filled the page. A word in a third of the catalog then costs little.
 */
export async function selectRankedPage(
  executor: Executor,
  query: PinQuery,
  search: Search,
  filter: SQL | undefined,
) {
  const createTierKeyset = (relevance: SQL, newest: SQL, id: SQL) =>
    createKeyset(query, 'desc', [
      [relevance, 'integer'],
      [newest, 'text'],
      [id, 'uuid'],
    ]);
  const getTierName = (index: number) => sql.identifier(`tier_${index}`);

  const tiers = listTiers(search, query.query ?? '').map(({ minRelevance, relevance, condition }, index) => {
    const { where, cursorValues, orderBy, limit } = createTierKeyset(relevance, NEWEST_KEY, sql`id`);
    const isReached = Array.from(
      { length: index },
      (_, earlier) => sql`(select count(*) from ${getTierName(earlier)}) < ${limit}`,
    );
    const isNotPassed = cursorValues && sql`${minRelevance}::integer <= ${cursorValues[0]}`;
    return sql`${getTierName(index)} as materialized (
      select id, ${relevance} as relevance, ${NEWEST_KEY} as newest from ${pins}
      where ${and(condition, filter, where, isNotPassed, ...isReached)}
      order by ${sql.join(orderBy, sql`, `)} limit ${limit})`;
  });

  const keyset = createTierKeyset(sql`relevance`, sql`newest`, sql`id`);
  const allRows = sql.join(
    tiers.map((_, index) => sql`table ${getTierName(index)}`),
    sql` union all `,
  );
  const { rows } = await executor.execute<{ id: string; sortKey: unknown[] }>(sql`
    with ${sql.join(tiers, sql`, `)}
    select id, ${keyset.sortKey} as "sortKey" from (${allRows}) as ranked
    order by ${sql.join(keyset.orderBy, sql`, `)} limit ${keyset.limit}`);
  return keyset.createPage(rows);
}
