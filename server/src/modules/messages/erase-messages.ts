// Erases messages' content, for a moderator's removal or an account's deletion. Their sequence numbers remain.
import { and, isNull, type SQL } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import { messages } from './tables.ts';

export async function eraseMessages(executor: Executor, filter: SQL, now: Date): Promise<void> {
  await executor
    .update(messages)
    .set({ body: '', card: null, deletedAt: now })
    .where(and(filter, isNull(messages.deletedAt)));
}
