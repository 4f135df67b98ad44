// Finds collectors by name, or suggests some to follow.
import { and, desc, eq, ne, not, sql } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import { defineStatement, type Placeholders } from '../../db/define-statement.ts';
import { definePageStatement, type Page } from '../../http/pagination.ts';
import type { SessionUser } from '../auth/find-session-user.ts';
import { boards } from '../collection/tables.ts';
import { listings } from '../listings/tables.ts';
import { users } from '../users/tables.ts';
import { isFollowing, selectCollector } from './collectors.ts';
import type { Collector, CollectorQuery } from './schemas.ts';
import { follows } from './tables.ts';
import { isVisibleUser } from './visibility.ts';

/** The rows read from each source of suggestions, which bounds the cost. */
const CANDIDATE_COUNT = 100;

// Normalized text has no punctuation, and therefore no LIKE wildcard.
const SEARCH_TERM = sql`nullif(normalize_search_text(${sql.placeholder('text')}), '')`;
const SEARCH_RANK = sql`case
  when ${users.searchText} like ${SEARCH_TERM} || ' %' then 0
  when ' ' || ${users.searchText} like '% ' || ${SEARCH_TERM} || '%' then 1 else 2 end`;

const searchCollectors = definePageStatement(
  {
    direction: 'asc',
    keys: [
      [SEARCH_RANK, 'integer'],
      [users.handle, 'text'],
    ],
  },
  (executor, keyset, { viewerId }: Placeholders<{ viewerId?: string; text: string }>) =>
    executor
      .select({ ...selectCollector(viewerId), sortKey: keyset.sortKey })
      .from(users)
      .where(
        and(
          sql`${users.searchText} like '%' || ${SEARCH_TERM} || '%'`,
          isVisibleUser(viewerId),
          keyset.where,
        ),
      )
      .orderBy(...keyset.orderBy)
      .limit(keyset.limit),
  { replanFor: ['text'] },
);

/** Ranks by public facts only: ties to the viewer's follows, recent public boards and listings, and country. */
const suggestCollectors = defineStatement(
  (executor, { viewerId, country }: Placeholders<{ viewerId?: string; country: string; limit: number }>) => {
    const candidates = sql`(
    select user_id, count(*) as score from (
      (select user_id from ${boards} where is_public and deleted_at is null order by created_at desc limit ${CANDIDATE_COUNT})
      union all
      (select seller_id from ${listings} where status = 'active' order by created_at desc limit ${CANDIDATE_COUNT})
      union all
      (select follower_id from ${follows} where followee_id = ${viewerId ?? null} order by created_at desc limit ${CANDIDATE_COUNT})
      union all
      (select theirs.followee_id from ${follows} as mine join ${follows} as theirs on theirs.follower_id = mine.followee_id
        where mine.follower_id = ${viewerId ?? null} limit ${CANDIDATE_COUNT})
    ) as mentions group by user_id) as candidate`;
    return executor
      .select(selectCollector(viewerId))
      .from(users)
      .innerJoin(candidates, sql`candidate.user_id = ${users.id}`)
      .where(
        and(
          isVisibleUser(viewerId),
          viewerId && and(ne(users.id, viewerId), not(isFollowing(viewerId, users.id))),
        ),
      )
      .orderBy(sql`candidate.score desc`, desc(eq(users.country, country)), users.handle)
      .limit(sql.placeholder('limit'));
  },
);

export async function findCollectors(
  executor: Executor,
  viewer: SessionUser | null,
  query: CollectorQuery,
): Promise<Page<Collector>> {
  const viewerId = viewer?.id;
  if (query.query) return searchCollectors(executor, query, { viewerId, text: query.query });
  return {
    items: await suggestCollectors(executor, {
      viewerId,
      country: viewer?.country ?? '',
      limit: query.limit,
    }),
    nextCursor: null,
  };
}
