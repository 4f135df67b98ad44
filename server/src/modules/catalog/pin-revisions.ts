// Revisions tell devices which cached pins have changed. One lock makes them rise in commit order.
import { sql } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { isAnyId } from '../../db/queries.ts';
import { pins } from './tables.ts';

const CATALOG_LOCK_ID = 2;

/** Serializes catalog writes. Call it before the transaction's first write to a catalog table. */
export async function lockCatalog(transaction: Transaction): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(${CATALOG_LOCK_ID})`);
}

export async function markPinsChanged(transaction: Transaction, pinIds: readonly string[]): Promise<void> {
  await lockCatalog(transaction);
  await transaction
    .update(pins)
    .set({ revision: sql`default` })
    .where(isAnyId(pins.id, pinIds));
}
