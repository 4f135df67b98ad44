// The pull cursor: how far a device has read its collector's revisions and the catalog's.
import { and, eq } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import { collectionRevisions } from '../collection/tables.ts';

export interface SyncCursor {
  revision: number;
  catalogRevision: number;
}

const CURSOR_PATTERN = /^(\d{1,9})\.(\d{1,15})\./;

export async function encodeCursor(executor: Executor, userId: string, cursor: SyncCursor): Promise<string> {
  const [row] = await executor
    .select({ token: collectionRevisions.token })
    .from(collectionRevisions)
    .where(and(eq(collectionRevisions.userId, userId), eq(collectionRevisions.revision, cursor.revision)));
  return `${cursor.revision}.${cursor.catalogRevision}.${row?.token ?? ''}`;
}

/** Returns null for a cursor that this database did not issue, such as one from before a restore from backup. */
export async function decodeCursor(
  executor: Executor,
  userId: string,
  text: string | null,
  latestCatalogRevision: number,
): Promise<SyncCursor | null> {
  const match = CURSOR_PATTERN.exec(text ?? '');
  if (!match) return null;
  const cursor = { revision: Number(match[1]), catalogRevision: Number(match[2]) };
  const isKnownRevision = cursor.revision === 0 || !text?.endsWith('.');
  const isIssued = isKnownRevision && (await encodeCursor(executor, userId, cursor)) === text;
  return isIssued && cursor.catalogRevision <= latestCatalogRevision ? cursor : null;
}
