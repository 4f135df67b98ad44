// Finds the catalog pins that a device caches: those in its collection or wishlist, and the rest of their sets.
import { and, eq, gt, inArray, lte, or, type SQL } from 'drizzle-orm';
import { alias, union } from 'drizzle-orm/pg-core';
import type { Executor } from '../../db/database.ts';
import { isAnyId } from '../../db/queries.ts';
import { pins } from '../catalog/tables.ts';
import { collectionEntries } from '../collection/tables.ts';

const entryPins = alias(pins, 'entry_pins');

function selectEntryPins(
  executor: Executor,
  userId: string,
  column: 'id' | 'setId',
  filter: SQL | undefined,
) {
  return executor
    .select({ id: entryPins[column] })
    .from(collectionEntries)
    .innerJoin(entryPins, eq(entryPins.id, collectionEntries.pinId))
    .where(and(eq(collectionEntries.userId, userId), filter));
}

/** Lists the pins of the entries that match `filter`, with their whole sets. */
async function listPinIdsWithSets(
  executor: Executor,
  userId: string,
  filter: SQL | undefined,
): Promise<string[]> {
  const selectPinIds = (column: 'id' | 'setId') =>
    executor
      .select({ id: pins.id })
      .from(pins)
      .where(inArray(pins[column], selectEntryPins(executor, userId, column, filter)));
  const rows = await union(selectPinIds('id'), selectPinIds('setId'));
  return rows.map((row) => row.id);
}

/** For the entries that first appeared after `fromRevision` and up to `toRevision`. */
export function listNewPinIds(executor: Executor, userId: string, fromRevision: number, toRevision: number) {
  const { firstRevision } = collectionEntries;
  return listPinIdsWithSets(
    executor,
    userId,
    and(gt(firstRevision, fromRevision), lte(firstRevision, toRevision)),
  );
}

/** Lists the cached pins that changed after `cursor`, oldest change first; `lastRevision` is set if more remain. */
export async function listUpdatedPinIds(
  executor: Executor,
  userId: string,
  cursor: { revision: number; catalogRevision: number },
  pageSize: number,
): Promise<{ pinIds: string[]; lastRevision?: number }> {
  const isDelivered = lte(collectionEntries.firstRevision, cursor.revision);
  const rows = await executor
    .select({ id: pins.id, revision: pins.revision })
    .from(pins)
    .where(
      and(
        gt(pins.revision, cursor.catalogRevision),
        or(
          inArray(pins.id, selectEntryPins(executor, userId, 'id', isDelivered)),
          inArray(pins.setId, selectEntryPins(executor, userId, 'setId', isDelivered)),
        ),
      ),
    )
    .orderBy(pins.revision)
    .limit(pageSize);
  const pinIds = rows.map((row) => row.id);

  // A changed pin may have moved to a set that the device does not have.
  const setPinIds = await listPinIdsWithSets(
    executor,
    userId,
    and(isDelivered, isAnyId(entryPins.id, pinIds)),
  );
  return { pinIds: [...pinIds, ...setPinIds], lastRevision: rows[pageSize - 1]?.revision };
}
