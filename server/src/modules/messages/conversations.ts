// Lists conversations, and marks them as read.
import { and, desc, eq, gt, sql } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import type { Placeholders } from '../../db/define-statement.ts';
import { getOnlyRow } from '../../db/queries.ts';
import type { Dependencies } from '../../dependencies.ts';
import { requireFound } from '../../http/errors.ts';
import {
  definePageStatement,
  FIRST_ROW,
  orderByTime,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import { markActivityRead } from '../notifications/activity.ts';
import { isNotBlocked, isVisibleCollector } from '../social/visibility.ts';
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

/** Without `conversationId`, leaves out conversations that are empty, or whose members are blocked. */
type ConversationFilter = { userId: string; conversationId?: string };

const selectConversationPage = definePageStatement(
  orderByTime('desc', conversations.lastMessageAt, conversations.id),
  (executor, keyset, { userId, conversationId }: Placeholders<ConversationFilter>) => {
    const isListed = and(gt(conversations.lastSequence, 0), isNotBlocked(members.peerId, userId));
    // The page is cut first, so that only its conversations have their last message read.
    const page = executor
      .select({
        id: conversations.id,
        lastSequence: conversations.lastSequence,
        lastMessageAt: conversations.lastMessageAt,
        peer: selectCollectorSummary(members.peerId).as('peer'),
        canSend: sql<boolean>`${isVisibleCollector(members.peerId, userId)}`.as('can_send'),
        unreadCount: sql<number>`${UNREAD_COUNT}`.as('unread_count'),
        sortKey: keyset.sortKey.as('sort_key'),
      })
      .from(members)
      .innerJoin(conversations, eq(conversations.id, members.conversationId))
      .where(
        and(
          eq(members.userId, userId),
          conversationId ? eq(conversations.id, conversationId) : isListed,
          keyset.where,
        ),
      )
      .orderBy(...keyset.orderBy)
      .limit(keyset.limit)
      .as('page');
    const { id, peer, canSend, unreadCount, sortKey } = page;
    return executor
      .select({ id, peer, canSend, unreadCount, sortKey, lastRow: messages })
      .from(page)
      .leftJoin(messages, and(eq(messages.conversationId, id), eq(messages.sequence, page.lastSequence)))
      .orderBy(desc(page.lastMessageAt), desc(id));
  },
);

async function selectConversations(
  executor: Executor,
  query: PageQuery,
  filter: ConversationFilter,
): Promise<Page<Conversation>> {
  const { items, nextCursor } = await selectConversationPage(executor, query, filter);
  const lastMessages = await describeMessages(
    executor,
    items.flatMap(({ lastRow }) => lastRow ?? []),
  );
  return {
    items: items.map((item) =>
      Object.assign(item, {
        lastMessage: lastMessages.find(({ conversationId }) => conversationId === item.id) ?? null,
      }),
    ),
    nextCursor,
  };
}

export function listConversations(executor: Executor, userId: string, query: PageQuery) {
  return selectConversations(executor, query, { userId });
}

export async function getConversation(executor: Executor, userId: string, conversationId: string) {
  const { items } = await selectConversations(executor, FIRST_ROW, { userId, conversationId });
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
