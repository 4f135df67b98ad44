// The operation through which orders and trades reserve, release, take and give a collector's units.
import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { defineStatement, type Placeholders } from '../../db/define-statement.ts';
import { EditRejectedError, writeCollection } from './collection-writer.ts';
import { getOwnedPinId, lockOwnedRows, saveStock, toStock } from './owned-rows.ts';
import type { Condition } from './schemas.ts';
import { applyStockEdit } from './stock.ts';
import { ownedPins, stockEdits } from './tables.ts';

export interface OwnedPinAdjustment {
  userId: string;
  pinId: string;
  condition: Condition;
  /** Negative when units leave the collection, positive when they arrive or return. */
  quantityDelta?: number;
  /** Positive to reserve units, negative to release them. A sale lowers both by the same amount. */
  reservedDelta?: number;
  /** Negative when units that were for trade have been traded. */
  tradeDelta?: number;
  /** For a refund: the units keep the date on which they were first added. */
  isReturn?: boolean;
}

const updateReservedQuantity = defineStatement(
  (executor, { id, reservedQuantity }: Placeholders<{ id: string; reservedQuantity: number }>) =>
    executor.update(ownedPins).set({ reservedQuantity }).where(eq(ownedPins.id, id)),
);

const deleteStockEdits = defineStatement(
  (executor, { userId, pinId }: Placeholders<{ userId: string; pinId: string }>) =>
    executor.delete(stockEdits).where(and(eq(stockEdits.userId, userId), eq(stockEdits.pinId, pinId))),
);

/**
 * Takes the collector's lock, and throws `units_reserved` unless 0 <= reserved <= quantity holds afterwards.
 * Call `lockCollections` first when one transaction adjusts several collectors' pins.
 */
export function adjustOwnedPin(
  transaction: Transaction,
  adjustment: OwnedPinAdjustment,
  now: Date,
): Promise<void> {
  const {
    userId,
    pinId,
    condition,
    quantityDelta = 0,
    reservedDelta = 0,
    tradeDelta = 0,
    isReturn,
  } = adjustment;
  const id = getOwnedPinId(userId, pinId, condition);

  return writeCollection(transaction, userId, async (writer) => {
    const rows = await lockOwnedRows(writer, pinId);
    const row = rows.find((candidate) => candidate.id === id);
    const quantity = (row?.quantity ?? 0) + quantityDelta;
    const reservedQuantity = (row?.reservedQuantity ?? 0) + reservedDelta;
    if (reservedQuantity < 0 || reservedQuantity > quantity) {
      throw new EditRejectedError(
        'units_reserved',
        `Owned pin ${id} cannot reserve ${reservedQuantity} of ${quantity} units`,
      );
    }

    // The check constraint holds at each step: reservations fall before the quantity, and rise after it.
    if (reservedDelta < 0) await updateReservedQuantity(transaction, { id, reservedQuantity });
    const edit = {
      type: 'changeQuantity',
      pinId,
      condition,
      delta: quantityDelta,
      isUndo: isReturn,
    } as const;
    const tradeQuantity = Math.max((row?.tradeQuantity ?? 0) + tradeDelta, 0);
    const tradeEdit = { type: 'setTradeQuantity', pinId, condition, tradeQuantity } as const;
    const stock = applyStockEdit(toStock(rows), edit, now.getTime());
    await saveStock(writer, pinId, rows, applyStockEdit(stock, tradeEdit, now.getTime()));
    if (reservedDelta > 0) await updateReservedQuantity(transaction, { id, reservedQuantity });

    // Without the history, an offline edit that arrives later applies after this change and cannot undo it.
    await deleteStockEdits(transaction, { userId, pinId });
  });
}
