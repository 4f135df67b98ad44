// Matches a collector's photo against the catalog, and keeps the photo and the result.
import { randomUUID } from 'node:crypto';
import type { Dependencies } from '../../dependencies.ts';
import { matchPhoto } from './match-photo.ts';
import { getScan } from './read-scans.ts';
import { getScanImageKey } from './scan-images.ts';
import type { Scan } from './schemas.ts';
import { scans } from './tables.ts';

export async function createScan(
  { database, mediaStore, matcher, clock }: Dependencies,
  userId: string,
  content: Uint8Array,
): Promise<Scan> {
  const { image, matches } = await matchPhoto(matcher, content);
  const id = randomUUID();
  // The row comes first, so that the deletion job finds every stored photo.
  await database.insert(scans).values({ id, userId, matches, createdAt: clock.now() });
  await mediaStore.put(getScanImageKey(id), image);
  return getScan(database, userId, id);
}
