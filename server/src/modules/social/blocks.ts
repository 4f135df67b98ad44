// Blocks and unblocks a collector. Reads honour a block through visibility.ts.
import { and, eq } from 'drizzle-orm';
import type { Executor, Transaction } from '../../db/database.ts';
import type { Placeholders } from '../../db/define-statement.ts';
import type { Dependencies } from '../../dependencies.ts';
import { requireFound } from '../../http/errors.ts';
import { definePageStatement, type Page, type PageQuery } from '../../http/pagination.ts';
import { removeSellerFromCart } from '../cart/edit-cart.ts';
import { lockCollections } from '../collection/collection-writer.ts';
import { withdrawSocialNotifications } from '../notifications/send-notification.ts';
import { abortProposedTrades } from '../trades/close-trades.ts';
import { IS_ACTIVE_ACCOUNT } from '../users/active-account.ts';
import { users } from '../users/tables.ts';
import { selectCollector } from './collectors.ts';
import { unfollowCollector } from './follows.ts';
import type { Collector } from './schemas.ts';
import { blocks } from './tables.ts';
import { assertOtherCollector } from './visibility.ts';

type BlockConsequence = (
  transaction: Transaction,
  userId: string,
  otherId: string,
  now: Date,
) => Promise<void>;

/** Each runs once per direction, with both collections locked. Orders are left to complete. */
const BLOCK_CONSEQUENCES: BlockConsequence[] = [
  unfollowCollector,
  removeSellerFromCart,
  withdrawSocialNotifications,
  abortProposedTrades,
];

export function blockCollector(
  { database, clock }: Dependencies,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  assertOtherCollector(blockerId, blockedId);
  return database.transaction(async (transaction) => {
    const now = clock.now();
    await lockCollections(transaction, [blockerId, blockedId]);
    const [account] = await transaction.select({ id: users.id }).from(users).where(eq(users.id, blockedId));
    requireFound(account, `Collector ${blockedId}`);
    await transaction.insert(blocks).values({ blockerId, blockedId, createdAt: now }).onConflictDoNothing();
    for (const applyConsequence of BLOCK_CONSEQUENCES) {
      await applyConsequence(transaction, blockerId, blockedId, now);
      await applyConsequence(transaction, blockedId, blockerId, now);
    }
  });
}

export async function unblockCollector(
  executor: Executor,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await executor.delete(blocks).where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)));
}

const selectBlockedPage = definePageStatement(
  { direction: 'asc', keys: [[users.handle, 'text']] },
  (executor, keyset, { blockerId }: Placeholders<{ blockerId: string }>) =>
    executor
      .select({ ...selectCollector(undefined), sortKey: keyset.sortKey })
      .from(blocks)
      .innerJoin(users, and(eq(users.id, blocks.blockedId), IS_ACTIVE_ACCOUNT))
      .where(and(eq(blocks.blockerId, blockerId), keyset.where))
      .orderBy(...keyset.orderBy)
      .limit(keyset.limit),
);

export function listBlockedCollectors(
  executor: Executor,
  blockerId: string,
  query: PageQuery,
): Promise<Page<Collector>> {
  return selectBlockedPage(executor, query, { blockerId });
}
