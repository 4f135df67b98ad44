// Checks and sends a collector's message. A retry returns the first attempt's message.
import { and, eq } from 'drizzle-orm';
import type { Executor, Transaction } from '../../db/database.ts';
import { defineStatement, type Placeholders } from '../../db/define-statement.ts';
import { getOnlyRow } from '../../db/queries.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError, createValidationError } from '../../http/errors.ts';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limit.ts';
import { sendNotification } from '../notifications/send-notification.ts';
import { canSeeCollector, requireVisibleCollector } from '../social/visibility.ts';
import { loadCards } from './cards.ts';
import { describeMessages } from './load-messages.ts';
import { getNotificationKey, requireMember } from './members.ts';
import { type NewMessage, postMessage } from './post-message.ts';
import type { Message, MessageInput } from './schemas.ts';
import { conversations, type MessageRow, messages } from './tables.ts';

const MESSAGE_RATE_LIMIT: RateLimit = { name: 'messages', maxCount: 120, windowSeconds: 60 };

const lockConversation = defineStatement(
  (executor, { conversationId }: Placeholders<{ conversationId: string }>) =>
    executor.select({}).from(conversations).where(eq(conversations.id, conversationId)).for('no key update'),
);

const selectAttempt = defineStatement(
  (
    executor,
    {
      senderId,
      conversationId,
      clientId,
    }: Placeholders<Pick<MessageRow, 'senderId' | 'conversationId' | 'clientId'>>,
  ) =>
    executor
      .select()
      .from(messages)
      .where(
        and(
          eq(messages.senderId, senderId),
          eq(messages.conversationId, conversationId),
          eq(messages.clientId, clientId),
        ),
      ),
);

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
  await lockConversation(transaction, { conversationId });
  if (clientId) {
    const [stored] = await selectAttempt(transaction, { senderId, conversationId, clientId });
    if (stored) return stored;
  }
  // A socket's frames do not pass the routes' check for a suspension.
  if (!(await canSeeCollector(transaction, undefined, senderId))) {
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
