// Creates or replaces a collector's profile.
import { and, eq, isNull } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import { isUniqueViolation } from '../../db/queries.ts';
import { ApiError } from '../../http/errors.ts';
import { requireOwnUploads } from '../media/uploads.ts';
import { toCurrentUser } from './current-user.ts';
import { isReservedHandle } from './handles.ts';
import type { CurrentUser, ProfileInput } from './schemas.ts';
import { users } from './tables.ts';

function createHandleTakenError(handle: string): ApiError {
  return new ApiError('handle_taken', `handle ${handle} is taken`, { fields: { handle: 'is taken' } });
}

export async function saveProfile(
  executor: Executor,
  userId: string,
  profile: ProfileInput,
): Promise<CurrentUser> {
  if (isReservedHandle(profile.handle)) throw createHandleTakenError(profile.handle);
  if (profile.avatarUrl !== null) await requireOwnUploads(executor, userId, 'avatarUrl', [profile.avatarUrl]);
  const [user] = await executor
    .update(users)
    .set(profile)
    .where(and(eq(users.id, userId), isNull(users.deletedAt)))
    .returning()
    .catch((error: unknown) => {
      throw isUniqueViolation(error, 'users_handle_unique') ? createHandleTakenError(profile.handle) : error;
    });
  if (!user) throw new ApiError('unauthorized', `Account ${userId} was deleted during this request`);
  return toCurrentUser(user);
}

/** Removes what a moderator found unfit: the photo, the bio and the display name, which becomes the handle. */
export async function clearProfileContent(executor: Executor, userId: string): Promise<void> {
  await executor
    .update(users)
    .set({ avatarUrl: null, bio: '', displayName: users.handle })
    .where(eq(users.id, userId));
}
