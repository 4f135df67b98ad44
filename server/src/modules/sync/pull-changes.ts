// Returns one page of what changed after a device's cursor: collection rows, and the catalog pins they need.
import { and, eq, gt, lte, type SQL, sql } from 'drizzle-orm';
import { type PgColumn, unionAll } from 'drizzle-orm/pg-core';
import type { Executor } from '../../db/database.ts';
import { getOnlyRow } from '../../db/queries.ts';
import type { Dependencies } from '../../dependencies.ts';
import { loadPins } from '../catalog/load-pins.ts';
import { pins } from '../catalog/tables.ts';
import { loadChanges } from '../collection/load-changes.ts';
import { boards, collectionEntries, collectionRevisions } from '../collection/tables.ts';
import { decodeCursor, encodeCursor } from './cursor.ts';
import { listNewPinIds, listUpdatedPinIds } from './find-cached-pins.ts';
import type { PullResult } from './schemas.ts';

/** A page ends with a whole revision, so it can hold more rows than this. */
const PAGE_SIZE = 500;

async function getLatestRevisions(executor: Executor, userId: string) {
  const { rows } = await executor.execute<{ revision: number | null; catalogRevision: string | null }>(sql`
    select (select max(revision) from ${collectionRevisions} where user_id = ${userId}) as revision,
      (select max(revision) from ${pins}) as "catalogRevision"`);
  const { revision, catalogRevision } = getOnlyRow(rows);
  return { revision: revision ?? 0, catalogRevision: Number(catalogRevision ?? 0) };
}

/** Returns the revision that ends the page after `fromRevision`, or undefined if everything fits. */
async function findPageEnd(
  executor: Executor,
  userId: string,
  fromRevision: number,
): Promise<number | undefined> {
  const selectRevisions = (column: 'revision' | 'firstRevision') =>
    executor
      .select({ revision: sql<number>`${collectionEntries[column]}`.as('revision') })
      .from(collectionEntries)
      .where(and(eq(collectionEntries.userId, userId), gt(collectionEntries[column], fromRevision)));
  const [row] = await unionAll(selectRevisions('revision'), selectRevisions('firstRevision'))
    .orderBy(sql`revision`)
    .offset(PAGE_SIZE)
    .limit(1);
  return row?.revision;
}

async function loadPage(executor: Executor, userId: string, fromRevision: number, toRevision: number) {
  const isInPage = (table: { userId: PgColumn; revision: PgColumn }): SQL | undefined =>
    and(eq(table.userId, userId), gt(table.revision, fromRevision), lte(table.revision, toRevision));
  const entries = await executor.select().from(collectionEntries).where(isInPage(collectionEntries));
  const changedBoards = await executor.select({ id: boards.id }).from(boards).where(isInPage(boards));
  const pinIds = entries.map((entry) => entry.pinId);
  const boardIds = changedBoards.map((board) => board.id);
  return {
    changes: await loadChanges(executor, userId, pinIds, boardIds),
    newPinIds: await listNewPinIds(executor, userId, fromRevision, toRevision),
  };
}

const EMPTY_PAGE = { changes: { entries: [], boards: [], deletedBoardIds: [] }, newPinIds: [] };

export function pullChanges(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  userId: string,
  cursorText: string | null,
): Promise<PullResult> {
  return database.transaction(
    async (transaction) => {
      const latest = await getLatestRevisions(transaction, userId);
      const knownCursor = await decodeCursor(transaction, userId, cursorText, latest.catalogRevision);
      const from = knownCursor ?? { revision: 0, catalogRevision: latest.catalogRevision };

      const hasChanges = from.revision < latest.revision;
      const pageEnd = hasChanges ? await findPageEnd(transaction, userId, from.revision) : undefined;
      const revision = pageEnd ?? latest.revision;
      const { changes, newPinIds } = hasChanges
        ? await loadPage(transaction, userId, from.revision, revision)
        : EMPTY_PAGE;

      const updated =
        from.catalogRevision < latest.catalogRevision
          ? await listUpdatedPinIds(transaction, userId, from, PAGE_SIZE)
          : { pinIds: [] };
      const catalogRevision = updated.lastRevision ?? latest.catalogRevision;
      const isCurrent = knownCursor?.revision === revision && knownCursor.catalogRevision === catalogRevision;

      return {
        isReset: knownCursor === null,
        changes,
        pins: await loadPins(transaction, [...new Set([...newPinIds, ...updated.pinIds])]),
        cursor:
          isCurrent && cursorText
            ? cursorText
            : await encodeCursor(transaction, userId, { revision, catalogRevision }),
        hasMore: revision < latest.revision || catalogRevision < latest.catalogRevision,
        serverTime: clock.now().getTime(),
      };
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
