// Creates or replaces a collector's profile.
import { eq } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import { getOnlyRow, isUniqueViolation } from '../../db/queries.ts';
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
  try {
    return toCurrentUser(
      getOnlyRow(await executor.update(users).set(profile).where(eq(users.id, userId)).returning()),
    );
  } catch (error) {
    throw isUniqueViolation(error, 'users_handle_unique') ? createHandleTakenError(profile.handle) : error;
  }
}

/** Removes what a moderator found unfit: the photo, the bio and the display name, which becomes the handle. */
export async function clearProfileContent(executor: Executor, userId: string): Promise<void> {
  await executor
    .update(users)
    .set({ avatarUrl: null, bio: '', displayName: users.handle })
    .where(eq(users.id, userId));
}
