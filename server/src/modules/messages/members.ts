// Finds a collector's membership of a conversation, which authorises everything in it.
import { and, eq } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import { defineStatement, type Operand, type Placeholders } from '../../db/define-statement.ts';
import { requireFound } from '../../http/errors.ts';
import { conversationMembers } from './tables.ts';

export const isMembership = (userId: Operand<string>, conversationId: Operand<string>) =>
  and(eq(conversationMembers.userId, userId), eq(conversationMembers.conversationId, conversationId));

const selectMember = defineStatement(
  (executor, { userId, conversationId }: Placeholders<{ userId: string; conversationId: string }>) =>
    executor.select().from(conversationMembers).where(isMembership(userId, conversationId)),
);

export async function requireMember(executor: Executor, userId: string, conversationId: string) {
  const [member] = await selectMember(executor, { userId, conversationId });
  return requireFound(member, `Conversation ${conversationId} of this user`);
}

export const getNotificationKey = (conversationId: string) => `conversation:${conversationId}`;
