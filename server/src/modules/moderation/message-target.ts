// How a message is shown to a moderator, who sees the reported message and no other part of its conversation.
import { and, eq, isNull } from 'drizzle-orm';
import { isAnyId } from '../../db/queries.ts';
import { eraseMessages } from '../messages/erase-messages.ts';
import { getNotificationKey } from '../messages/members.ts';
import { announceMessages } from '../messages/post-message.ts';
import { conversations, messages } from '../messages/tables.ts';
import { withdrawNotifications } from '../notifications/send-notification.ts';
import type { TargetHandler } from './target-handler.ts';

export const messageTarget: TargetHandler = {
  async loadTargets(executor, ids) {
    const rows = await executor
      .select({ message: messages, conversation: conversations })
      .from(messages)
      .innerJoin(conversations, eq(conversations.id, messages.conversationId))
      .where(and(isAnyId(messages.id, ids), isNull(messages.deletedAt)));
    return rows.map(({ message, conversation }) => ({
      id: message.id,
      title: 'Message',
      text: message.body,
      imageUrl: null,
      path: null,
      ownerId: message.senderId,
      reporterIds: [conversation.firstUserId, conversation.secondUserId],
      decisions: ['remove'],
    }));
  },
  effects: {
    async remove(transaction, { id }, now) {
      const isTarget = eq(messages.id, id);
      await eraseMessages(transaction, isTarget, now);
      await announceMessages(transaction, { id });
      // The activity list quotes a conversation's latest message.
      for (const { conversationId } of await transaction.select().from(messages).where(isTarget)) {
        await withdrawNotifications(transaction, getNotificationKey(conversationId));
      }
    },
  },
};
