// The only way in which orders and trades change stock. Units are reserved first, then released or taken.
// Each function takes the owner's collection lock; call `lockCollections` first to involve several owners.
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { defineStatement, type Placeholders } from '../../db/define-statement.ts';
import { ApiError } from '../../http/errors.ts';
import { LIMITS } from '../../limits.ts';
import { adjustOwnedPin } from '../collection/adjust-owned-pin.ts';
import { lockCollections, writeCollection } from '../collection/collection-writer.ts';
import { setWish } from '../collection/edit-wish.ts';
import { getOwnedPinId, lockOwnedRows } from '../collection/owned-rows.ts';
import type { Condition } from '../collection/schemas.ts';
import { ownedPins } from '../collection/tables.ts';
import { adjustListingStock } from '../listings/listing-stock.ts';
import { listings } from '../listings/tables.ts';
import { users } from '../users/tables.ts';

export interface Units {
  userId: string;
  pinId: string;
  condition: Condition;
  quantity: number;
  /** Set when the units also count against a listing of the same owned row. */
  listingId?: string | null;
}

// `least` ignores the null of a missing listing.
const selectUnreserved = defineStatement(
  (executor, { ownedPinId, listingId }: Placeholders<{ ownedPinId: string; listingId: string | null }>) =>
    executor
      .select({
        quantity: sql<number>`least(
        quantity - reserved_quantity, (select quantity - reserved_quantity from ${listings} where id = ${listingId}))`,
      })
      .from(ownedPins)
      .where(eq(ownedPins.id, ownedPinId)),
);

async function countUnreserved(
  transaction: Transaction,
  { userId, pinId, condition, listingId }: Units,
): Promise<number> {
  const ownedPinId = getOwnedPinId(userId, pinId, condition);
  const [row] = await selectUnreserved(transaction, { ownedPinId, listingId: listingId ?? null });
  return row?.quantity ?? 0;
}

async function adjustStock(
  transaction: Transaction,
  { userId, pinId, condition, listingId }: Units,
  deltas: { quantityDelta?: number; reservedDelta: number; tradeDelta?: number },
  now: Date,
): Promise<void> {
  await lockCollections(transaction, [userId]);
  // The listing comes first: it must be sold before an emptied owned row would pause it.
  if (listingId) await adjustListingStock(transaction, listingId, deltas, now);
  await adjustOwnedPin(transaction, { userId, pinId, condition, ...deltas }, now);
}

/** Throws stock_unavailable if the units are not owned, or are promised elsewhere. */
export async function reserveUnits(transaction: Transaction, units: Units, now: Date): Promise<void> {
  await lockCollections(transaction, [units.userId]);
  const unreservedCount = await countUnreserved(transaction, units);
  if (units.quantity > unreservedCount) {
    throw new ApiError(
      'stock_unavailable',
      `Pin ${units.pinId} has ${unreservedCount} of ${units.quantity} units available`,
    );
  }
  await adjustStock(transaction, units, { reservedDelta: units.quantity }, now);
}

export function releaseUnits(transaction: Transaction, units: Units, now: Date): Promise<void> {
  return adjustStock(transaction, units, { reservedDelta: -units.quantity }, now);
}

/** Removes reserved units from their owner's collection and listing. */
export function takeReservedUnits(transaction: Transaction, units: Units, now: Date): Promise<void> {
  return adjustStock(
    transaction,
    units,
    { quantityDelta: -units.quantity, reservedDelta: -units.quantity },
    now,
  );
}

/** Puts taken units back in their owner's collection. They are not listed again. */
export async function returnUnits(
  transaction: Transaction,
  { userId, pinId, condition, quantity }: Units,
  now: Date,
): Promise<void> {
  // A deleted account has no collection to return them to.
  if (await transaction.$count(users, and(eq(users.id, userId), isNotNull(users.deletedAt)))) return;
  await adjustOwnedPin(
    transaction,
    { userId, pinId, condition, quantityDelta: quantity, isReturn: true },
    now,
  );
}

/** Like `takeReservedUnits`, and lowers the quantity for trade, so that a kept duplicate is not offered next. */
export function takeTradedUnits(transaction: Transaction, units: Units, now: Date): Promise<void> {
  const delta = -units.quantity;
  return adjustStock(
    transaction,
    units,
    { quantityDelta: delta, reservedDelta: delta, tradeDelta: delta },
    now,
  );
}

/** Adds units to `userId`'s collection and ends their wish for the pin. Throws quantity_limit rather than drop a unit. */
export async function receiveTradedUnits(
  transaction: Transaction,
  { userId, pinId, condition, quantity }: Units,
  now: Date,
): Promise<void> {
  await writeCollection(transaction, userId, async (writer) => {
    const rows = await lockOwnedRows(writer, pinId);
    const ownedQuantity = rows.find((row) => row.condition === condition)?.quantity ?? 0;
    if (ownedQuantity + quantity > LIMITS.ownedQuantity) {
      throw new ApiError(
        'quantity_limit',
        `Collector ${userId} would own more than ${LIMITS.ownedQuantity} units of pin ${pinId}`,
      );
    }
    await setWish(writer, { type: 'setWish', pinId, priority: null }, now);
    if (rows.every((row) => row.quantity === 0)) writer.additions.push({ pinId, addedAt: now });
  });
  await adjustOwnedPin(transaction, { userId, pinId, condition, quantityDelta: quantity }, now);
}
