// Orders search results by relevance, and newest first within it, without ranking every match.
import { and, type SQL, sql } from 'drizzle-orm';
import type { Placeholders } from '../../db/define-statement.ts';
import { createKeyset, definePageStatement, type Keyset, type Ordering } from '../../http/pagination.ts';
import { filterPins, type PinFilter } from './filter-pins.ts';
import { matchesQuery, type Search } from './search.ts';
import { getPinSortKeys, pins } from './tables.ts';

const NEWEST_KEY = getPinSortKeys(pins).newest;

type RankedQuery = PinFilter & Search & { text: string };

/** Most relevant first. The tiers do not overlap, and each has its own index. */
function listTiers({ text, normalizedText, prefixQuery, wholeWordQuery }: Placeholders<RankedQuery>) {
  const isNumber = sql`${pins.externalId} in (${text}, ${normalizedText})`;
  const isExact = sql`(${isNumber} or ${pins.sortName} = ${normalizedText})`;
  const isInexact = sql`${isExact} is not true`;
  const hasWholeWords = matchesQuery(pins.nameVector, wholeWordQuery);
  const hasPrefixes = matchesQuery(pins.nameVector, prefixQuery);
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
      condition: and(matchesQuery(pins.searchVector, prefixQuery), sql`not ${hasPrefixes}`, isInexact),
    },
  ];
}

const orderByRelevance = (relevance: SQL, newest: SQL): Ordering => ({
  direction: 'desc',
  keys: [
    [relevance, 'integer'],
    [newest, 'text'],
    [sql`id`, 'uuid'],
  ],
});

const getTierName = (index: number) => sql.identifier(`tier_${index}`);

/**
 * Each tier is a query of its own, which can stop after one page of the release date index, and which
 * runs only if no earlier tier has filled the page. A word in a third of the catalog then costs little.
 */
function selectTiers({ cursorValues, limit }: Keyset, query: Placeholders<RankedQuery>): SQL {
  const tiers = listTiers(query).map(({ minRelevance, relevance, condition }, index) => {
    const { where, orderBy } = createKeyset(orderByRelevance(relevance, NEWEST_KEY), cursorValues);
    const isReached = Array.from(
      { length: index },
      (_, earlier) => sql`(select count(*) from ${getTierName(earlier)}) < ${limit}`,
    );
    const isNotPassed = cursorValues && sql`${minRelevance}::integer <= ${cursorValues[0]}`;
    return sql`${getTierName(index)} as materialized (
      select id, ${relevance} as relevance, ${NEWEST_KEY} as newest from ${pins}
      where ${and(condition, filterPins(query), where, isNotPassed, ...isReached)}
      order by ${sql.join(orderBy, sql`, `)} limit ${limit})`;
  });
  const allRows = sql.join(
    tiers.map((_, index) => sql`table ${getTierName(index)}`),
    sql` union all `,
  );
  return sql`(with ${sql.join(tiers, sql`, `)} ${allRows}) as ranked`;
}

export const selectRankedPage = definePageStatement(
  orderByRelevance(sql`relevance`, sql`newest`),
  (executor, keyset, query: Placeholders<RankedQuery>) =>
    executor
      .select({ id: sql<string>`id`, sortKey: keyset.sortKey })
      .from(selectTiers(keyset, query))
      .orderBy(...keyset.orderBy)
      .limit(keyset.limit),
  { replanFor: ['prefixQuery'] },
);
