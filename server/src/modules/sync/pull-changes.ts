// Returns one page of what changed after a device's cursor: collection rows, and the catalog pins they need.
import { sql } from 'drizzle-orm';
import { defineStatement, type Placeholders } from '../../db/define-statement.ts';
import { selectJsonArray } from '../../db/json-columns.ts';
import { getOnlyRow, SINGLE_ROW } from '../../db/queries.ts';
import type { Dependencies } from '../../dependencies.ts';
import { loadPins } from '../catalog/load-pins.ts';
import { pins } from '../catalog/tables.ts';
import { loadChanges } from '../collection/load-changes.ts';
import { boards, collectionEntries, collectionRevisions } from '../collection/tables.ts';
import { decodeCursor, encodeCursor, isIssuedCursor, selectToken } from './cursor.ts';
import { listUpdatedPinIds, selectNewPinIds } from './find-cached-pins.ts';
import type { PullResult } from './schemas.ts';

/** A page ends with a whole revision, so it can hold more rows than this. */
const PAGE_SIZE = 500;

const selectLatest = defineStatement(
  (executor, { userId, cursorRevision }: Placeholders<{ userId: string; cursorRevision: number }>) =>
    executor
      .select({
        revision: sql<number>`coalesce((select max(revision) from ${collectionRevisions} where user_id = ${userId}), 0)`,
        catalogRevision: sql`coalesce((select max(revision) from ${pins}), 0)`.mapWith(Number),
        cursorToken: selectToken(userId, cursorRevision),
      })
      .from(SINGLE_ROW),
);

type RevisionRange = { userId: string; fromRevision: number; latestRevision: number };

/** Finds the revision that ends the page after `fromRevision`, and what changed up to it. */
const selectPage = defineStatement(
  (executor, { userId, fromRevision, latestRevision }: Placeholders<RevisionRange>) => {
    const pageEnd = sql`(
    select revision from ${collectionEntries} where user_id = ${userId} and revision > ${fromRevision}
    union all
    select first_revision from ${collectionEntries} where user_id = ${userId} and first_revision > ${fromRevision}
    order by 1 offset ${sql.raw(`${PAGE_SIZE}`)} limit 1)`;
    const toRevision = sql<number>`page.to_revision`;
    const isInPage = sql`user_id = ${userId} and revision > ${fromRevision} and revision <= ${toRevision}`;
    return executor
      .select({
        revision: toRevision,
        token: selectToken(userId, toRevision),
        pinIds: selectJsonArray<string>(sql`select pin_id from ${collectionEntries} where ${isInPage}`),
        boardIds: selectJsonArray<string>(sql`select id from ${boards} where ${isInPage}`),
        newPinIds: selectNewPinIds(userId, fromRevision, toRevision),
      })
      .from(sql`coalesce(${pageEnd}, ${latestRevision}) as page (to_revision)`);
  },
);

export function pullChanges(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  userId: string,
  cursorText: string | null,
): Promise<PullResult> {
  const cursor = decodeCursor(cursorText);
  return database.transaction(
    async (transaction) => {
      const latest = getOnlyRow(
        await selectLatest(transaction, { userId, cursorRevision: cursor?.revision ?? 0 }),
      );
      const isKnown = cursor !== null && isIssuedCursor(cursor, latest.cursorToken, latest.catalogRevision);
      const from = isKnown ? cursor : { revision: 0, catalogRevision: latest.catalogRevision, token: null };

      const { revision, token, pinIds, boardIds, newPinIds } =
        from.revision < latest.revision
          ? getOnlyRow(
              await selectPage(transaction, {
                userId,
                fromRevision: from.revision,
                latestRevision: latest.revision,
              }),
            )
          : { ...from, pinIds: [], boardIds: [], newPinIds: [] };

      const updated =
        from.catalogRevision < latest.catalogRevision
          ? await listUpdatedPinIds(transaction, userId, from, PAGE_SIZE)
          : { pinIds: [] };
      const catalogRevision = updated.lastRevision ?? latest.catalogRevision;

      return {
        isReset: !isKnown,
        changes: await loadChanges(transaction, userId, pinIds, boardIds),
        pins: await loadPins(transaction, [...new Set([...newPinIds, ...updated.pinIds])]),
        cursor: encodeCursor({ revision, catalogRevision, token }),
        hasMore: revision < latest.revision || catalogRevision < latest.catalogRevision,
        serverTime: clock.now().getTime(),
      };
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
