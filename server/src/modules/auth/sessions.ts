// Issues and revokes session tokens.
import { randomBytes } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import { hashSecret } from './hash-secret.ts';
import { sessions } from './tables.ts';

export async function issueSessionToken(executor: Executor, userId: string, now: Date): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await executor.insert(sessions).values({ userId, tokenHash: hashSecret(token), createdAt: now });
  return token;
}

export async function revokeSession(executor: Executor, sessionId: string): Promise<void> {
  await executor.delete(sessions).where(eq(sessions.id, sessionId));
}
