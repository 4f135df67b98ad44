// Finds or creates the one conversation between two collectors.
import type { Transaction } from '../../db/database.ts';
import { defineStatement, type Placeholders } from '../../db/define-statement.ts';
import { getOnlyRow } from '../../db/queries.ts';
import type { Dependencies } from '../../dependencies.ts';
import { assertOtherCollector, requireVisibleCollector } from '../social/visibility.ts';
import { getConversation } from './conversations.ts';
import { conversationMembers, conversations } from './tables.ts';

const upsertConversation = defineStatement((executor, row: Placeholders<typeof conversations.$inferInsert>) =>
  executor
    .insert(conversations)
    .values(row)
    .onConflictDoUpdate({
      target: [conversations.firstUserId, conversations.secondUserId],
      set: { firstUserId: row.firstUserId },
    })
    .returning({ conversationId: conversations.id }),
);

const insertMembers = defineStatement(
  (executor, { conversationId, userId, peerId }: Placeholders<typeof conversationMembers.$inferInsert>) =>
    executor
      .insert(conversationMembers)
      .values([
        { conversationId, userId, peerId },
        { conversationId, userId: peerId, peerId: userId },
      ])
      .onConflictDoNothing(),
);

/** Returns the conversation's id. Throws unless the two can message each other. */
export async function findOrCreateConversation(
  transaction: Transaction,
  userId: string,
  peerId: string,
  now: Date,
): Promise<string> {
  assertOtherCollector(userId, peerId);
  await requireVisibleCollector(transaction, userId, peerId);
  const [firstUserId, secondUserId] = userId < peerId ? [userId, peerId] : [peerId, userId];
  const { conversationId } = getOnlyRow(
    await upsertConversation(transaction, { firstUserId, secondUserId, lastMessageAt: now }),
  );
  await insertMembers(transaction, { conversationId, userId, peerId });
  return conversationId;
}

export function startConversation({ database, clock }: Dependencies, userId: string, peerId: string) {
  return database.transaction(async (transaction) =>
    getConversation(
      transaction,
      userId,
      await findOrCreateConversation(transaction, userId, peerId, clock.now()),
    ),
  );
}
