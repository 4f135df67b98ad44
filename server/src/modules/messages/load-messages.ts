// Loads messages in their one API shape.
import { and, eq } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import type { Placeholders } from '../../db/define-statement.ts';
import { definePageStatement, type Page, type PageQuery } from '../../http/pagination.ts';
import { loadCards } from './cards.ts';
import { requireMember } from './members.ts';
import type { Message } from './schemas.ts';
import { type MessageRow, messages } from './tables.ts';

export async function describeMessages(executor: Executor, rows: MessageRow[]): Promise<Message[]> {
  const resolveCard = await loadCards(
    executor,
    rows.flatMap(({ card }) => card ?? []),
  );
  return rows.map(
    ({ id, conversationId, sequence, senderId, clientId, body, card, createdAt, deletedAt }) => ({
      id,
      conversationId,
      sequence,
      senderId,
      clientId,
      body: deletedAt ? '' : body,
      card: card && !deletedAt ? resolveCard(card) : null,
      createdAt: createdAt.toISOString(),
      isRemoved: deletedAt !== null,
    }),
  );
}

export async function findMessage(executor: Executor, messageId: string): Promise<Message | undefined> {
  const rows = await executor.select().from(messages).where(eq(messages.id, messageId));
  return (await describeMessages(executor, rows))[0];
}

const selectMessagePage = definePageStatement(
  { direction: 'desc', keys: [[messages.sequence, 'integer']] },
  (executor, keyset, { conversationId }: Placeholders<{ conversationId: string }>) =>
    executor
      .select({ message: messages, sortKey: keyset.sortKey })
      .from(messages)
      .where(and(eq(messages.conversationId, conversationId), keyset.where))
      .orderBy(...keyset.orderBy)
      .limit(keyset.limit),
);

export async function listMessages(
  executor: Executor,
  userId: string,
  conversationId: string,
  query: PageQuery,
): Promise<Page<Message>> {
  await requireMember(executor, userId, conversationId);
  const { items, nextCursor } = await selectMessagePage(executor, query, { conversationId });
  const rows = items.map(({ message }) => message);
  return { items: await describeMessages(executor, rows), nextCursor };
}
