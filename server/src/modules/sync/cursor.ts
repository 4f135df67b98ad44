// The pull cursor: how far a device has read its collector's revisions and the catalog's.
import { type SQL, sql } from 'drizzle-orm';
import { collectionRevisions } from '../collection/tables.ts';

export interface SyncCursor {
  revision: number;
  catalogRevision: number;
  /** The random token of `revision`, or null for revision 0. */
  token: string | null;
}

const CURSOR_PATTERN = /^(\d{1,9})\.(\d{1,15})\.(.+)?$/;

export function encodeCursor({ revision, catalogRevision, token }: SyncCursor): string {
  return `${revision}.${catalogRevision}.${token ?? ''}`;
}

/** Returns null for text that is not a cursor. */
export function decodeCursor(text: string | null): SyncCursor | null {
  const match = CURSOR_PATTERN.exec(text ?? '');
  return match && { revision: Number(match[1]), catalogRevision: Number(match[2]), token: match[3] ?? null };
}

export function selectToken(userId: SQL, revision: SQL): SQL<string | null> {
  return sql`(select token from ${collectionRevisions} where user_id = ${userId} and revision = ${revision})`;
}

/** False for a cursor that this database did not issue, such as one from before a restore from backup. */
export function isIssuedCursor(
  cursor: SyncCursor,
  storedToken: string | null,
  latestCatalogRevision: number,
): boolean {
  const isKnownRevision = cursor.revision === 0 || storedToken !== null;
  return isKnownRevision && cursor.token === storedToken && cursor.catalogRevision <= latestCatalogRevision;
}
