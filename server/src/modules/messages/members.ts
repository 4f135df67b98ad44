// Finds a collector's membership of a conversation, which authorises everything in it.
import { and, eq } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import { requireFound } from '../../http/errors.ts';
import { conversationMembers } from './tables.ts';

export const isMembership = (userId: string, conversationId: string) =>
  and(eq(conversationMembers.userId, userId), eq(conversationMembers.conversationId, conversationId));

export async function requireMember(executor: Executor, userId: string, conversationId: string) {
  const [member] = await executor
    .select()
    .from(conversationMembers)
    .where(isMembership(userId, conversationId));
  return requireFound(member, `Conversation ${conversationId} of this user`);
}

export const getNotificationKey = (conversationId: string) => `conversation:${conversationId}`;
