// Every change to a collection runs under its collector's lock and is stamped with the next revision.
import { and, eq, max, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { defineStatement, type Placeholders } from '../../db/define-statement.ts';
import { getOnlyRow, isAnyId, toIdArray } from '../../db/queries.ts';
import { type PinAddition, recordPinAdditions } from '../social/feed-events.ts';
import { users } from '../users/tables.ts';
import type { RejectionCode } from './schemas.ts';
import { boards, collectionEntries, collectionRevisions } from './tables.ts';

export interface CollectionWriter {
  transaction: Transaction;
  userId: string;
  revision: number;
  changedPinIds: Set<string>;
  changedBoardIds: Set<string>;
  /** Pins that the collector did not own before, for the feed. */
  additions: PinAddition[];
  /** Row counts for the limits, each read once a transaction and then kept up to date. */
  rowCounts: { owned?: number; wishes?: number };
}

/** Thrown before the edit has written anything, so the transaction can continue with the next edit. */
export class EditRejectedError extends Error {
  constructor(
    readonly code: RejectionCode,
    message: string,
  ) {
    super(message);
  }
}

const lockUsers = defineStatement((executor, { userIds }: Placeholders<{ userIds: readonly string[] }>) =>
  executor.select({}).from(users).where(isAnyId(users.id, userIds)).orderBy(users.id).for('no key update'),
);

/** A lock lasts until its transaction ends, so asking for it again needs no statement. */
const lockedIdsByTransaction = new WeakMap<Transaction, string[]>();

/** A transaction that changes several collections calls this first, so that they are locked in id order. */
export async function lockCollections(transaction: Transaction, userIds: readonly string[]): Promise<void> {
  const lockedIds = lockedIdsByTransaction.get(transaction) ?? [];
  if (userIds.every((userId) => lockedIds.includes(userId))) return;
  await lockUsers(transaction, { userIds });
  lockedIdsByTransaction.set(transaction, [...lockedIds, ...userIds]);
}

const selectLatestRevision = defineStatement((executor, { userId }: Placeholders<{ userId: string }>) =>
  executor
    .select({ latestRevision: max(collectionRevisions.revision) })
    .from(collectionRevisions)
    .where(eq(collectionRevisions.userId, userId)),
);

const insertRevision = defineStatement(
  (
    executor,
    { userId, revision, pinIds }: Placeholders<{ userId: string; revision: number; pinIds: string[] }>,
  ) =>
    executor
      .with(
        executor.$with('new_revision').as(executor.insert(collectionRevisions).values({ userId, revision })),
      )
      .insert(collectionEntries)
      .select(
        sql`select ${userId}::uuid, unnest(${toIdArray(pinIds)}), ${revision}::integer, ${revision}::integer`,
      )
      .onConflictDoUpdate({ target: [collectionEntries.userId, collectionEntries.pinId], set: { revision } }),
);

async function recordRevision(writer: CollectionWriter): Promise<void> {
  const { transaction, userId, revision, changedPinIds, changedBoardIds } = writer;
  await insertRevision(transaction, { userId, revision, pinIds: [...changedPinIds] });
  if (changedBoardIds.size > 0) {
    await transaction
      .update(boards)
      .set({ revision })
      .where(and(eq(boards.userId, userId), isAnyId(boards.id, [...changedBoardIds])));
  }
}

/** The lock is held until commit, so revisions become visible in order and a pull skips none. */
export async function writeCollection<Result>(
  transaction: Transaction,
  userId: string,
  write: (writer: CollectionWriter) => Promise<Result>,
): Promise<Result> {
  await lockCollections(transaction, [userId]);
  const { latestRevision } = getOnlyRow(await selectLatestRevision(transaction, { userId }));
  const writer: CollectionWriter = {
    transaction,
    userId,
    revision: (latestRevision ?? 0) + 1,
    changedPinIds: new Set(),
    changedBoardIds: new Set(),
    additions: [],
    rowCounts: {},
  };

  const result = await write(writer);
  if (writer.changedPinIds.size + writer.changedBoardIds.size > 0) await recordRevision(writer);
  await recordPinAdditions(transaction, userId, writer.additions);
  return result;
}
