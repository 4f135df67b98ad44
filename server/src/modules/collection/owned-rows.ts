// Reads and writes a collector's rows of one pin. Every change of quantity passes through `saveStock`.
import { createHash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { and, count, eq, gt } from 'drizzle-orm';
import { defineStatement, type Placeholders } from '../../db/define-statement.ts';
import { createUpsertSet, getOnlyRow } from '../../db/queries.ts';
import { LIMITS } from '../../limits.ts';
import { clampListing } from '../listings/listing-stock.ts';
import { type CollectionWriter, EditRejectedError } from './collection-writer.ts';
import type { Condition } from './schemas.ts';
import type { Stock } from './stock.ts';
import { conditionEnum, type OwnedPinRow, ownedPins } from './tables.ts';

/** A version 8 UUID made from a hash, so that every writer names the row alike. */
export function getOwnedPinId(userId: string, pinId: string, condition: Condition): string {
  const hash = createHash('sha256').update(`${userId}/${pinId}/${condition}`).digest('hex');
  return hash.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

const lockRows = defineStatement(
  (executor, { userId, pinId }: Placeholders<{ userId: string; pinId: string }>) =>
    executor
      .select()
      .from(ownedPins)
      .where(and(eq(ownedPins.userId, userId), eq(ownedPins.pinId, pinId)))
      .orderBy(ownedPins.id)
      .for('no key update'),
);

export function lockOwnedRows(
  { transaction, userId }: CollectionWriter,
  pinId: string,
): Promise<OwnedPinRow[]> {
  return lockRows(transaction, { userId, pinId });
}

export function toStock(rows: OwnedPinRow[]): Stock {
  return Object.fromEntries(
    rows.map(({ condition, quantity, tradeQuantity, addedAt }) => [
      condition,
      { quantity, tradeQuantity, addedAt: addedAt.getTime() },
    ]),
  );
}

/** The values of a new row. It is hidden if the pin's other rows, `rows`, are. */
export function describeNewRow(userId: string, pinId: string, condition: Condition, rows: OwnedPinRow[]) {
  const { isHidden, hiddenEditedAt } = rows[0] ?? {};
  return { id: getOwnedPinId(userId, pinId, condition), userId, pinId, condition, isHidden, hiddenEditedAt };
}

function countOwnedRows(stock: Stock): number {
  return Object.values(stock).filter((units) => units.quantity > 0).length;
}

const selectOwnedCount = defineStatement((executor, { userId }: Placeholders<{ userId: string }>) =>
  executor
    .select({ count: count() })
    .from(ownedPins)
    .where(and(eq(ownedPins.userId, userId), gt(ownedPins.quantity, 0))),
);

/** Throws `owned_limit` if changing `before` to `after` would exceed the limit; otherwise counts the change. */
export async function claimOwnedRows(writer: CollectionWriter, before: Stock, after: Stock): Promise<void> {
  const addedCount = countOwnedRows(after) - countOwnedRows(before);
  if (addedCount === 0) return;
  writer.rowCounts.owned ??= getOnlyRow(
    await selectOwnedCount(writer.transaction, { userId: writer.userId }),
  ).count;
  if (addedCount > 0 && writer.rowCounts.owned + addedCount > LIMITS.ownedRowCount) {
    throw new EditRejectedError(
      'owned_limit',
      `A collection holds at most ${LIMITS.ownedRowCount} owned rows`,
    );
  }
  writer.rowCounts.owned += addedCount;
}

export function assertReservationsKept(rows: OwnedPinRow[], stock: Stock): void {
  for (const { id, condition, reservedQuantity } of rows) {
    if ((stock[condition]?.quantity ?? 0) < reservedQuantity) {
      throw new EditRejectedError('units_reserved', `Owned pin ${id} has ${reservedQuantity} reserved units`);
    }
  }
}

const upsertUnits = defineStatement((executor, row: Placeholders<typeof ownedPins.$inferInsert>) =>
  executor
    .insert(ownedPins)
    .values(row)
    .onConflictDoUpdate({
      target: ownedPins.id,
      set: createUpsertSet(ownedPins, ['quantity', 'tradeQuantity', 'addedAt']),
    }),
);

/** Writes the conditions in which `stock` differs from `rows`, the pin's locked rows. */
export async function saveStock(
  writer: CollectionWriter,
  pinId: string,
  rows: OwnedPinRow[],
  stock: Stock,
): Promise<void> {
  const savedStock = toStock(rows);
  for (const condition of conditionEnum.enumValues) {
    const saved = savedStock[condition];
    const units = stock[condition] ?? (saved && { ...saved, quantity: 0, tradeQuantity: 0 });
    if (!units || isDeepStrictEqual(units, saved)) continue;
    await upsertUnits(writer.transaction, {
      ...describeNewRow(writer.userId, pinId, condition, rows),
      ...units,
      addedAt: new Date(units.addedAt),
    });
    if (saved && units.quantity < saved.quantity) {
      await clampListing(writer.transaction, getOwnedPinId(writer.userId, pinId, condition), units.quantity);
    }
  }
  writer.changedPinIds.add(pinId);
}
