// Loads messages in their one API shape.
import { and, eq } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import { createKeyset, type Page, type PageQuery } from '../../http/pagination.ts';
import { loadCards } from './cards.ts';
import { requireMember } from './members.ts';
import type { Message } from './schemas.ts';
import { type MessageRow, messages } from './tables.ts';

export async function describeMessages(executor: Executor, rows: MessageRow[]): Promise<Message[]> {
  const resolveCard = await loadCards(
    executor,
    rows.flatMap(({ card }) => card ?? []),
  );
  return rows.map(({ deletedAt, body, card, createdAt, ...row }) => ({
    ...row,
    body: deletedAt ? '' : body,
    card: card && !deletedAt ? resolveCard(card) : null,
    createdAt: createdAt.toISOString(),
    isRemoved: deletedAt !== null,
  }));
}

export async function findMessage(executor: Executor, messageId: string): Promise<Message | undefined> {
  const rows = await executor.select().from(messages).where(eq(messages.id, messageId));
  return (await describeMessages(executor, rows))[0];
}

export async function listMessages(
  executor: Executor,
  userId: string,
  conversationId: string,
  query: PageQuery,
): Promise<Page<Message>> {
  await requireMember(executor, userId, conversationId);
  const keyset = createKeyset(query, 'desc', [[messages.sequence, 'integer']]);
  const { items, nextCursor } = keyset.createPage(
    await executor
      .select({ message: messages, sortKey: keyset.sortKey })
      .from(messages)
      .where(and(eq(messages.conversationId, conversationId), keyset.where))
      .orderBy(...keyset.orderBy)
      .limit(keyset.limit),
  );
  const rows = items.map(({ message }) => message);
  return { items: await describeMessages(executor, rows), nextCursor };
}
