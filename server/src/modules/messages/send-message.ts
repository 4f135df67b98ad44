// Stores a message and announces it to both members' sockets when its transaction commits.
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Executor, Transaction } from '../../db/database.ts';
import { getOnlyRow } from '../../db/queries.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError, createValidationError } from '../../http/errors.ts';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limit.ts';
import { sendNotification } from '../notifications/send-notification.ts';
import { requireVisibleCollector } from '../social/visibility.ts';
import { IS_ACTIVE_ACCOUNT } from '../users/active-account.ts';
import { users } from '../users/tables.ts';
import { loadCards } from './cards.ts';
import { publishEvent } from './event-channel.ts';
import { describeMessages } from './load-messages.ts';
import { getNotificationKey, requireMember } from './members.ts';
import type { CardReference, Message, MessageInput } from './schemas.ts';
import { conversations, type MessageRow, messages } from './tables.ts';

const MESSAGE_RATE_LIMIT: RateLimit = { name: 'messages', maxCount: 120, windowSeconds: 60 };

interface NewMessage {
  conversationId: string;
  senderId: string;
  body: string;
  card?: CardReference;
  clientId?: string;
}

/** Sends the matching messages to their members' sockets, as after a change of their text or card. */
export async function announceMessages(executor: Executor, filter: SQL): Promise<void> {
  const rows = await executor
    .select({ messageId: messages.id, conversation: conversations })
    .from(messages)
    .innerJoin(conversations, eq(conversations.id, messages.conversationId))
    .where(filter);
  for (const { messageId, conversation } of rows) {
    const userIds = [conversation.firstUserId, conversation.secondUserId];
    await publishEvent(executor, { type: 'message', messageId, userIds });
  }
}

/** The caller authorises the sender and sends any notification. */
export async function postMessage(
  transaction: Transaction,
  message: NewMessage,
  now: Date,
): Promise<MessageRow> {
  // The row stays locked until commit, so sequence numbers become visible in order.
  const { lastSequence, firstUserId, secondUserId } = getOnlyRow(
    await transaction
      .update(conversations)
      .set({ lastSequence: sql`${conversations.lastSequence} + 1`, lastMessageAt: now })
      .where(eq(conversations.id, message.conversationId))
      .returning(),
  );
  const row = getOnlyRow(
    await transaction
      .insert(messages)
      .values({ ...message, sequence: lastSequence, createdAt: now })
      .returning(),
  );
  await publishEvent(transaction, {
    type: 'message',
    messageId: row.id,
    userIds: [firstUserId, secondUserId],
  });
  return row;
}

async function validateContent(executor: Executor, { body, card }: MessageInput): Promise<void> {
  if (!body && !card) throw createValidationError({ body: 'is required without a card' });
  if (card && (await loadCards(executor, [card]))(card).type === 'unavailable') {
    throw createValidationError({ card: `refers to a ${card.type} that does not exist` });
  }
}

async function storeMessage(transaction: Transaction, message: MessageInput & NewMessage, now: Date) {
  const { conversationId, senderId, clientId, body, card } = message;
  const { peerId } = await requireMember(transaction, senderId, conversationId);
  // A retry that races its first attempt waits here, and then finds that attempt's row.
  await transaction
    .select()
    .from(conversations)
    .where(eq(conversations.id, conversationId))
    .for('no key update');
  if (clientId) {
    const [stored] = await transaction
      .select()
      .from(messages)
      .where(
        and(
          eq(messages.senderId, senderId),
          eq(messages.conversationId, conversationId),
          eq(messages.clientId, clientId),
        ),
      );
    if (stored) return stored;
  }
  // A socket's frames do not pass the routes' check for a suspension.
  if ((await transaction.$count(users, and(eq(users.id, senderId), IS_ACTIVE_ACCOUNT))) === 0) {
    throw new ApiError('account_suspended', 'This account is suspended');
  }
  await requireVisibleCollector(transaction, senderId, peerId);
  await validateContent(transaction, message);

  const row = await postMessage(transaction, { conversationId, senderId, clientId, body, card }, now);
  await sendNotification(
    transaction,
    {
      recipientIds: [peerId],
      category: 'message',
      actorId: senderId,
      summary: `sent you a ${card && !body ? card.type : 'message'}`,
      preview: body || undefined,
      path: `/conversations/${conversationId}`,
      groupKey: getNotificationKey(conversationId),
    },
    now,
  );
  return row;
}

export async function sendMessage(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  senderId: string,
  conversationId: string,
  input: MessageInput,
): Promise<Message> {
  await consumeRateLimit(database, MESSAGE_RATE_LIMIT, senderId);
  const row = await database.transaction((transaction) =>
    storeMessage(transaction, { ...input, senderId, conversationId }, clock.now()),
  );
  return getOnlyRow(await describeMessages(database, [row]));
}
