// Reads a collector's own scans. Another collector's scan is reported as not found.
import { and, eq } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import type { Placeholders } from '../../db/define-statement.ts';
import type { Dependencies } from '../../dependencies.ts';
import { requireFound } from '../../http/errors.ts';
import { definePageStatement, orderByTime, type Page, type PageQuery } from '../../http/pagination.ts';
import { loadPinsById } from '../catalog/load-pins.ts';
import { getScanImageKey } from './scan-images.ts';
import type { Scan } from './schemas.ts';
import { scans } from './tables.ts';

async function describeScans(executor: Executor, rows: (typeof scans.$inferSelect)[]): Promise<Scan[]> {
  const pinIds = rows.flatMap((row) => row.matches.map((match) => match.pinId));
  const pinsById = await loadPinsById(executor, pinIds);
  return rows.map(({ id, hasImage, createdAt, matches }) => ({
    id,
    imageUrl: hasImage ? `/scans/${id}/image` : null,
    createdAt: createdAt.toISOString(),
    matches: matches.flatMap((match) => {
      const pin = pinsById.get(match.pinId);
      return pin ? { ...match, pin } : [];
    }),
  }));
}

export async function getScan(executor: Executor, userId: string, scanId: string): Promise<Scan> {
  const rows = await executor
    .select()
    .from(scans)
    .where(and(eq(scans.id, scanId), eq(scans.userId, userId)));
  const [scan] = await describeScans(executor, rows);
  return requireFound(scan, `Scan ${scanId}`);
}

const selectScanPage = definePageStatement(
  orderByTime('desc', scans.createdAt, scans.id),
  (executor, keyset, { userId }: Placeholders<{ userId: string }>) =>
    executor
      .select({ scan: scans, sortKey: keyset.sortKey })
      .from(scans)
      .where(and(eq(scans.userId, userId), keyset.where))
      .orderBy(...keyset.orderBy)
      .limit(keyset.limit),
);

export async function listScans(executor: Executor, userId: string, query: PageQuery): Promise<Page<Scan>> {
  const { items, nextCursor } = await selectScanPage(executor, query, { userId });
  return {
    items: await describeScans(
      executor,
      items.map((item) => item.scan),
    ),
    nextCursor,
  };
}

export async function getScanImage({ database, mediaStore }: Dependencies, userId: string, scanId: string) {
  const isOwner = (await database.$count(scans, and(eq(scans.id, scanId), eq(scans.userId, userId)))) > 0;
  return requireFound(
    isOwner ? await mediaStore.get(getScanImageKey(scanId)) : null,
    `The image of scan ${scanId}`,
  );
}
