// Deletes an account in one transaction. Its files and its providers' grants follow by job.
import type { Dependencies } from '../../dependencies.ts';
import { lockCollections } from '../collection/collection-writer.ts';
import { deleteIdentities } from '../identities/delete-identities.ts';
import { closeTradesOfAccount, listOpenTrades } from '../trades/close-trades.ts';
import { closeOpenOrders, listOpenOrders } from './close-orders.ts';
import { deleteAccountFilesJob } from './delete-files.ts';
import { deleteAccountRows } from './delete-rows.ts';

export function deleteAccount({ database, clock }: Dependencies, userId: string): Promise<void> {
  const now = clock.now();
  return database.transaction(async (transaction) => {
    // Every collection that will change is locked in one statement, in the order that checkout uses.
    const openOrders = await listOpenOrders(transaction, userId);
    const openTrades = await listOpenTrades(transaction, { userId });
    await lockCollections(transaction, [
      userId,
      ...openOrders.flatMap(({ buyerId, sellerId }) => [buyerId, sellerId]),
      ...openTrades.flatMap(({ proposerId, recipientId }) => [proposerId, recipientId]),
    ]);

    await closeOpenOrders(transaction, userId, now);
    await closeTradesOfAccount(transaction, userId, now);
    await deleteIdentities(transaction, userId);
    await deleteAccountRows(transaction, userId, now);
    await deleteAccountFilesJob.enqueue(transaction, { userId });
  });
}
