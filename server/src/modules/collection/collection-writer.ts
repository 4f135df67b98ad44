// Every change to a collection runs under its collector's lock and is stamped with the next revision.
import { and, asc, eq, max } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { getOnlyRow, isAnyId } from '../../db/queries.ts';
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

const INSERT_BATCH_SIZE = 5_000;

/** A transaction that changes several collections calls this first, so that they are locked in id order. */
export async function lockCollections(transaction: Transaction, userIds: readonly string[]): Promise<void> {
  await transaction
    .select({ id: users.id })
    .from(users)
    .where(isAnyId(users.id, userIds))
    .orderBy(asc(users.id))
    .for('no key update');
}

async function recordRevision(writer: CollectionWriter): Promise<void> {
  const { transaction, userId, revision, changedPinIds, changedBoardIds } = writer;
  await transaction.insert(collectionRevisions).values({ userId, revision });

  const entries = [...changedPinIds].map((pinId) => ({ userId, pinId, revision, firstRevision: revision }));
  for (let start = 0; start < entries.length; start += INSERT_BATCH_SIZE) {
    await transaction
      .insert(collectionEntries)
      .values(entries.slice(start, start + INSERT_BATCH_SIZE))
      .onConflictDoUpdate({ target: [collectionEntries.userId, collectionEntries.pinId], set: { revision } });
  }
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
  const { latestRevision } = getOnlyRow(
    await transaction
      .select({ latestRevision: max(collectionRevisions.revision) })
      .from(collectionRevisions)
      .where(eq(collectionRevisions.userId, userId)),
  );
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
