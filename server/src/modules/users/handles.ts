// Checks whether a handle is free, and suggests free ones.
import { randomInt } from 'node:crypto';
import { and, inArray, ne } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import { LIMITS } from '../../limits.ts';
import type { HandleAvailability } from './schemas.ts';
import { users } from './tables.ts';

const SUGGESTION_COUNT = 3;
const SUGGESTION_SUFFIXES = ['_pins', '_trades', '_collects'];

/** Handles that could pass for staff. */
const RESERVED_HANDLES = new Set(['admin', 'lanyard', 'moderator', 'staff', 'support']);

export function isReservedHandle(handle: string): boolean {
  return RESERVED_HANDLES.has(handle);
}

/** The caller's own handle counts as available. */
export async function getHandleAvailability(
  executor: Executor,
  userId: string,
  handle: string,
): Promise<HandleAvailability> {
  const numberSuffixes = [100, 1_000, 10_000].map((bound) => String(randomInt(bound / 10, bound)));
  const candidates = [...SUGGESTION_SUFFIXES, ...numberSuffixes].map(
    (suffix) => handle.slice(0, LIMITS.handleMaxLength - suffix.length) + suffix,
  );
  const rows = await executor
    .select({ handle: users.handle })
    .from(users)
    .where(and(inArray(users.handle, [handle, ...candidates]), ne(users.id, userId)));
  const takenHandles = new Set(rows.map((row) => row.handle));

  if (!takenHandles.has(handle) && !isReservedHandle(handle)) return { isAvailable: true, suggestions: [] };
  const suggestions = candidates
    .filter((candidate) => !takenHandles.has(candidate))
    .slice(0, SUGGESTION_COUNT);
  return { isAvailable: false, suggestions };
}
