// Stores a message and announces it to both members' sockets when its transaction commits.
import { and, eq, sql } from 'drizzle-orm';
import type { Executor, Transaction } from '../../db/database.ts';
import { defineStatement, type Placeholders } from '../../db/define-statement.ts';
import { getOnlyRow } from '../../db/queries.ts';
import { publishEvent } from './event-channel.ts';
import type { CardReference } from './schemas.ts';
import { conversations, type MessageRow, messages } from './tables.ts';

export interface NewMessage {
  conversationId: string;
  senderId: string;
  body: string;
  card?: CardReference;
  clientId?: string;
}

type MessageFilter = { id: string; card?: never } | { id?: never; card: CardReference };

const selectRecipients = defineStatement(
  (executor, { id, card }: Placeholders<{ id?: string; card?: CardReference }>) =>
    executor
      .select({
        messageId: messages.id,
        firstUserId: conversations.firstUserId,
        secondUserId: conversations.secondUserId,
      })
      .from(messages)
      .innerJoin(conversations, eq(conversations.id, messages.conversationId))
      .where(and(id && eq(messages.id, id), card && eq(messages.card, card))),
);

/** Sends the matching messages to their members' sockets, as after a change of their text or card. */
export async function announceMessages(executor: Executor, filter: MessageFilter): Promise<void> {
  for (const { messageId, firstUserId, secondUserId } of await selectRecipients(executor, filter)) {
    await publishEvent(executor, { type: 'message', messageId, userIds: [firstUserId, secondUserId] });
  }
}

// The row stays locked until commit, so sequence numbers become visible in order.
const advanceSequence = defineStatement(
  (executor, { conversationId, now }: Placeholders<{ conversationId: string; now: Date }>) =>
    executor
      .update(conversations)
      .set({ lastSequence: sql`${conversations.lastSequence} + 1`, lastMessageAt: now })
      .where(eq(conversations.id, conversationId))
      .returning(),
);

const insertMessage = defineStatement((executor, message: Placeholders<typeof messages.$inferInsert>) =>
  executor.insert(messages).values(message).returning(),
);

/** The caller authorises the sender and sends any notification. */
export async function postMessage(
  transaction: Transaction,
  message: NewMessage,
  now: Date,
): Promise<MessageRow> {
  const { lastSequence, firstUserId, secondUserId } = getOnlyRow(
    await advanceSequence(transaction, { conversationId: message.conversationId, now }),
  );
  const row = getOnlyRow(
    await insertMessage(transaction, { ...message, sequence: lastSequence, createdAt: now }),
  );
  await publishEvent(transaction, {
    type: 'message',
    messageId: row.id,
    userIds: [firstUserId, secondUserId],
  });
  return row;
}
