// Resolves a request's bearer token and enforces a route's access level.
import { createMiddleware } from 'hono/factory';
import { findSessionUser } from '../modules/auth/find-session-user.ts';
import type { AppEnvironment } from './environment.ts';
import { ApiError } from './errors.ts';

/** `guest`: a session is optional. `account`: a session. `collector`: a session and a profile. */
export type Access = 'guest' | 'account' | 'collector' | 'moderator';

export function authenticate(access: Access) {
  return createMiddleware<AppEnvironment>(async (context, next) => {
    const token = context.req.header('Authorization')?.replace(/^Bearer /i, '');
    const user = token ? await findSessionUser(context.var.dependencies.database, token) : null;
    if (token && !user) throw new ApiError('unauthorized', 'The session token is unknown or revoked');

    if (access !== 'guest') {
      if (!user) throw new ApiError('unauthorized', 'This route requires Authorization: Bearer TOKEN');
      if (access !== 'account' && user.handle === null) {
        throw new ApiError('profile_required', 'This route requires a profile; call PUT /me/profile first');
      }
      if (access === 'moderator' && user.role !== 'moderator') {
        throw new ApiError('forbidden', 'This route requires the moderator role');
      }
    }
    context.set('user', user);
    await next();
  });
}

export const refuseSuspended = createMiddleware<AppEnvironment>(async (context, next) => {
  if (context.var.user?.suspendedAt) throw new ApiError('account_suspended', 'This account is suspended');
  await next();
});
