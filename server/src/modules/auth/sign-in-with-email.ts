// Exchanges an emailed code for a session, creating the account on the first sign-in.
import type { Dependencies } from '../../dependencies.ts';
import { findOrCreateUser, toCurrentUser } from '../users/current-user.ts';
import { consumeEmailCode } from './email-codes.ts';
import type { EmailCredentials, Session } from './schemas.ts';
import { issueSessionToken } from './sessions.ts';

export async function signInWithEmail(
  dependencies: Dependencies,
  credentials: EmailCredentials,
): Promise<Session> {
  const { database, clock } = dependencies;
  await consumeEmailCode(dependencies, credentials);
  const user = await findOrCreateUser(database, credentials.email, clock.now());
  return { token: await issueSessionToken(database, user.id, clock.now()), user: toCurrentUser(user) };
}
