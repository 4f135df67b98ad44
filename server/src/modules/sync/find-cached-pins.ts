// Finds the catalog pins that a device caches: those in its collection or wishlist, and the rest of their sets.
import { and, gt, lte, or, type SQL, sql } from 'drizzle-orm';
import type { Executor } from '../../db/database.ts';
import type { Operand } from '../../db/define-statement.ts';
import { selectJsonArray } from '../../db/json-columns.ts';
import { getOnlyRow, isAnyId, SINGLE_ROW } from '../../db/queries.ts';
import { pins } from '../catalog/tables.ts';
import { collectionEntries } from '../collection/tables.ts';

const selectEntryColumn = (userId: Operand<string>, column: SQL, filter: SQL) => sql`
  select ${column} from ${collectionEntries} join ${pins} as entry_pin on entry_pin.id = pin_id
  where user_id = ${userId} and ${filter}`;

/** The pins of the entries that match `filter`, with their whole sets. */
function selectPinIdsWithSets(userId: Operand<string>, filter: SQL) {
  return selectJsonArray<string>(sql`
    select pin_id from ${collectionEntries} where user_id = ${userId} and ${filter}
    union
    select id from ${pins} where set_id = any(array(${selectEntryColumn(userId, sql`set_id`, filter)}))`);
}

/** For the entries that first appeared after `fromRevision` and up to `toRevision`. */
export function selectNewPinIds(userId: SQL, fromRevision: SQL, toRevision: SQL) {
  return selectPinIdsWithSets(
    userId,
    sql`first_revision > ${fromRevision} and first_revision <= ${toRevision}`,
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
          sql`${pins.id} in (${selectEntryColumn(userId, sql`pin_id`, isDelivered)})`,
          sql`${pins.setId} in (${selectEntryColumn(userId, sql`set_id`, isDelivered)})`,
        ),
      ),
    )
    .orderBy(pins.revision)
    .limit(pageSize);
  const pinIds = rows.map((row) => row.id);

  // A changed pin may have moved to a set that the device does not have.
  const isChangedEntry = sql`${isDelivered} and ${isAnyId(collectionEntries.pinId, pinIds)}`;
  const { setPinIds } = getOnlyRow(
    await executor.select({ setPinIds: selectPinIdsWithSets(userId, isChangedEntry) }).from(SINGLE_ROW),
  );
  return { pinIds: [...pinIds, ...setPinIds], lastRevision: rows[pageSize - 1]?.revision };
}
