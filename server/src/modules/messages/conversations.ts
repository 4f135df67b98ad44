// Starts, lists and marks conversations.
import { and, eq, gt, type SQL, sql } from 'drizzle-orm';
import type { Executor, Transaction } from '../../db/database.ts';
import { getOnlyRow } from '../../db/queries.ts';
import type { Dependencies } from '../../dependencies.ts';
import { requireFound } from '../../http/errors.ts';
import { createKeyset, type Page, type PageQuery } from '../../http/pagination.ts';
import { markActivityRead } from '../notifications/activity.ts';
import {
  assertOtherCollector,
  isNotBlocked,
  isVisibleCollector,
  requireVisibleCollector,
} from '../social/visibility.ts';
import { selectCollectorSummary } from '../users/collector-summary.ts';
import { publishEvent } from './event-channel.ts';
import { describeMessages } from './load-messages.ts';
import { getNotificationKey, isMembership } from './members.ts';
import type { Conversation } from './schemas.ts';
import { conversationMembers as members, conversations, messages } from './tables.ts';

const UNREAD_COUNT = sql<number>`(
  select count(*)::integer from ${messages} as unread
  where unread.conversation_id = ${members.conversationId} and unread.sequence > ${members.readSequence}
    and unread.sender_id <> ${members.userId})`;

async function selectConversations(
  executor: Executor,
  userId: string,
  query: PageQuery,
  filter: SQL | undefined,
): Promise<Page<Conversation>> {
  const keyset = createKeyset(query, 'desc', [
    [conversations.lastMessageAt, 'timestamptz'],
    [conversations.id, 'uuid'],
  ]);
  const { items, nextCursor } = keyset.createPage(
    await executor
      .select({
        id: conversations.id,
        peer: selectCollectorSummary(members.peerId),
        canSend: sql<boolean>`${isVisibleCollector(members.peerId, userId)}`,
        unreadCount: UNREAD_COUNT,
        lastRow: messages,
        sortKey: keyset.sortKey,
      })
      .from(members)
      .innerJoin(conversations, eq(conversations.id, members.conversationId))
      .leftJoin(
        messages,
        and(eq(messages.conversationId, conversations.id), eq(messages.sequence, conversations.lastSequence)),
      )
      .where(and(eq(members.userId, userId), filter, keyset.where))
      .orderBy(...keyset.orderBy)
      .limit(keyset.limit),
  );
  const lastMessages = await describeMessages(
    executor,
    items.flatMap(({ lastRow }) => lastRow ?? []),
  );
  return {
    items: items.map((item) => ({
      ...item,
      lastMessage: lastMessages.find(({ conversationId }) => conversationId === item.id) ?? null,
    })),
    nextCursor,
  };
}

/** Leaves out conversations that are empty, or whose members are blocked. */
export function listConversations(executor: Executor, userId: string, query: PageQuery) {
  const filter = and(gt(conversations.lastSequence, 0), isNotBlocked(members.peerId, userId));
  return selectConversations(executor, userId, query, filter);
}

export async function getConversation(executor: Executor, userId: string, conversationId: string) {
  const { items } = await selectConversations(
    executor,
    userId,
    { limit: 1 },
    eq(conversations.id, conversationId),
  );
  return requireFound(items[0], `Conversation ${conversationId} of this user`);
}

export async function countUnreadMessages(executor: Executor, userId: string): Promise<{ count: number }> {
  return getOnlyRow(
    await executor
      .select({ count: sql<number>`coalesce(sum(${UNREAD_COUNT}), 0)::integer` })
      .from(members)
      .where(and(eq(members.userId, userId), isNotBlocked(members.peerId, userId))),
  );
}

/** Returns the conversation's id. Throws unless the two can message each other. */
export async function findOrCreateConversation(
  transaction: Transaction,
  userId: string,
  peerId: string,
  now: Date,
): Promise<string> {
  assertOtherCollector(userId, peerId);
  await requireVisibleCollector(transaction, userId, peerId);
  const pair =
    userId < peerId
      ? { firstUserId: userId, secondUserId: peerId }
      : { firstUserId: peerId, secondUserId: userId };
  const { conversationId } = getOnlyRow(
    await transaction
      .insert(conversations)
      .values({ ...pair, lastMessageAt: now })
      .onConflictDoUpdate({ target: [conversations.firstUserId, conversations.secondUserId], set: pair })
      .returning({ conversationId: conversations.id }),
  );
  await transaction
    .insert(members)
    .values([
      { conversationId, userId, peerId },
      { conversationId, userId: peerId, peerId: userId },
    ])
    .onConflictDoNothing();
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

/** A message after `sequence` stays unread, and so does the conversation's notification. */
export function markConversationRead(
  { database, clock }: Dependencies,
  userId: string,
  conversationId: string,
  sequence: number,
): Promise<void> {
  return database.transaction(async (transaction) => {
    const lastSequence = sql`(select last_sequence from ${conversations} where id = ${conversationId})`;
    const [member] = await transaction
      .update(members)
      .set({ readSequence: sql`greatest(${members.readSequence}, least(${sequence}, ${lastSequence}))` })
      .where(isMembership(userId, conversationId))
      .returning({ unreadCount: sql<number>`${UNREAD_COUNT}` });
    const { unreadCount } = requireFound(member, `Conversation ${conversationId} of this user`);
    if (unreadCount === 0)
      await markActivityRead(transaction, userId, clock.now(), getNotificationKey(conversationId));
    await publishEvent(transaction, { type: 'read', userId, conversationId });
  });
}
