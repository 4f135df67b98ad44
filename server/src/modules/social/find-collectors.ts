// Finds collectors by name, or suggests some to follow.
import { and, desc, eq, ne, not, sql } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import { createKeyset, type Page, type PageQuery } from '../../http/pagination.ts';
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

async function searchCollectors(
  executor: Executor,
  viewerId: string | undefined,
  text: string,
  query: PageQuery,
) {
  // Normalized text has no punctuation, and therefore no LIKE wildcard.
  const term = sql`nullif(normalize_search_text(${text}), '')`;
  const rank = sql`case
    when ${users.searchText} like ${term} || ' %' then 0
    when ' ' || ${users.searchText} like '% ' || ${term} || '%' then 1 else 2 end`;
  const keyset = createKeyset(query, 'asc', [
    [rank, 'integer'],
    [users.handle, 'text'],
  ]);
  return keyset.createPage(
    await executor
      .select({ ...selectCollector(viewerId), sortKey: keyset.sortKey })
      .from(users)
      .where(and(sql`${users.searchText} like '%' || ${term} || '%'`, isVisibleUser(viewerId), keyset.where))
      .orderBy(...keyset.orderBy)
      .limit(keyset.limit),
  );
}

/** Ranks by public facts only: ties to the viewer's follows, recent public boards and listings, and country. */
function suggestCollectors(executor: Executor, viewer: SessionUser | null, limit: number) {
  const viewerId = viewer?.id ?? null;
  const candidates = sql`(
    select user_id, count(*) as score from (
      (select user_id from ${boards} where is_public and deleted_at is null order by created_at desc limit ${CANDIDATE_COUNT})
      union all
      (select seller_id from ${listings} where status = 'active' order by created_at desc limit ${CANDIDATE_COUNT})
      union all
      (select follower_id from ${follows} where followee_id = ${viewerId} order by created_at desc limit ${CANDIDATE_COUNT})
      union all
      (select theirs.followee_id from ${follows} as mine join ${follows} as theirs on theirs.follower_id = mine.followee_id
        where mine.follower_id = ${viewerId} limit ${CANDIDATE_COUNT})
    ) as mentions group by user_id) as candidate`;
  return executor
    .select(selectCollector(viewer?.id))
    .from(users)
    .innerJoin(candidates, sql`candidate.user_id = ${users.id}`)
    .where(
      and(
        isVisibleUser(viewer?.id),
        viewer ? and(ne(users.id, viewer.id), not(isFollowing(viewer.id, users.id))) : undefined,
      ),
    )
    .orderBy(sql`candidate.score desc`, desc(eq(users.country, viewer?.country ?? '')), users.handle)
    .limit(limit);
}

export async function findCollectors(
  executor: Executor,
  viewer: SessionUser | null,
  query: CollectorQuery,
): Promise<Page<Collector>> {
  if (query.query) return searchCollectors(executor, viewer?.id, query.query, query);
  return { items: await suggestCollectors(executor, viewer, query.limit), nextCursor: null };
}
