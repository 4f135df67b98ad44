// Deletes or anonymizes everything that other modules store about an account.
// This is the one file that writes to other modules' tables, so that the whole list can be read in one place.
import { and, eq, inArray, notExists, or } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { emailCodes, sessions } from '../auth/tables.ts';
import { cartItems } from '../cart/tables.ts';
import {
  boards,
  collectionEntries,
  collectionRevisions,
  ownedPins,
  stockEdits,
  wishItems,
} from '../collection/tables.ts';
import { eraseComments } from '../listings/comments.ts';
import { comments, listings, shippingFees } from '../listings/tables.ts';
import { tradingLocations } from '../locations/tables.ts';
import { eraseMessages } from '../messages/erase-messages.ts';
import { messages } from '../messages/tables.ts';
import { reports } from '../moderation/tables.ts';
import { notificationMutes, notifications } from '../notifications/tables.ts';
import { orders, payoutAccounts } from '../orders/tables.ts';
import { pinSuggestions } from '../pin-suggestions/tables.ts';
import { ratings } from '../ratings/tables.ts';
import { blocks, feedEvents, follows, sharingSettings } from '../social/tables.ts';
import { syncMutations } from '../sync/tables.ts';
import { eraseUser } from '../users/account-status.ts';
import { users } from '../users/tables.ts';

/** A row goes if this column holds the account's id. Board items and push tokens follow by cascade. */
const OWNER_COLUMNS = [
  sessions.userId,
  cartItems.userId,
  listings.sellerId,
  shippingFees.userId,
  boards.userId,
  ownedPins.userId,
  wishItems.userId,
  stockEdits.userId,
  collectionEntries.userId,
  collectionRevisions.userId,
  syncMutations.userId,
  follows.followerId,
  follows.followeeId,
  blocks.blockerId,
  blocks.blockedId,
  sharingSettings.userId,
  feedEvents.actorId,
  notificationMutes.userId,
  pinSuggestions.userId,
  ratings.rateeId,
];

/** A seller's payout account stays with their orders, one of which may still have to be paid out. */
export async function deleteUnusedPayoutAccount(transaction: Transaction, userId: string): Promise<void> {
  const selectSale = transaction.select().from(orders).where(eq(orders.sellerId, userId));
  await transaction
    .delete(payoutAccounts)
    .where(and(eq(payoutAccounts.userId, userId), notExists(selectSale)));
}

/** Repeating it with the same `deletedAt` changes only rows that were written in between. */
export async function deleteAccountRows(
  transaction: Transaction,
  userId: string,
  deletedAt: Date,
): Promise<void> {
  const selectEmail = transaction.select({ email: users.email }).from(users).where(eq(users.id, userId));
  await transaction.delete(emailCodes).where(inArray(emailCodes.email, selectEmail));
  await eraseComments(transaction, eq(comments.userId, userId), deletedAt);
  await eraseMessages(transaction, eq(messages.senderId, userId), deletedAt);
  for (const column of OWNER_COLUMNS) await transaction.delete(column.table).where(eq(column, userId));
  await deleteUnusedPayoutAccount(transaction, userId);
  // A report stays in the queue, because its target may still need a decision.
  await transaction
    .update(reports)
    .set({ reason: 'Reported by a collector who has since left' })
    .where(eq(reports.reporterId, userId));

  const isSuggestedByUser = eq(tradingLocations.suggestedBy, userId);
  await transaction
    .delete(tradingLocations)
    .where(and(isSuggestedByUser, inArray(tradingLocations.status, ['pending', 'rejected'])));
  await transaction.update(tradingLocations).set({ suggestedBy: null }).where(isSuggestedByUser);

  // Clearing the unique columns waits for every transaction that has inserted a reference to the account.
  // One that sends a message also updates a notification, so notifications are locked afterwards.
  await eraseUser(transaction, userId, deletedAt);
  await transaction
    .delete(notifications)
    .where(or(eq(notifications.userId, userId), eq(notifications.actorId, userId)));
}
