// The arithmetic of one collector's units of one pin, in each condition.
import { LIMITS } from '../../limits.ts';
import type { Condition, StockEdit } from './schemas.ts';

export interface Units {
  quantity: number;
  tradeQuantity: number;
  /** Epoch milliseconds. */
  addedAt: number;
}

export type Stock = Partial<Record<Condition, Units>>;

function resizeUnits(units: Units, requestedQuantity: number): Units {
  const quantity = Math.min(Math.max(requestedQuantity, 0), LIMITS.ownedQuantity);
  return { ...units, quantity, tradeQuantity: Math.min(units.tradeQuantity, quantity) };
}

/** Never fails: quantities are clamped, and a change of condition moves only the units that exist. */
export function applyStockEdit(stock: Stock, edit: StockEdit, editedAt: number): Stock {
  const noUnits: Units = { quantity: 0, tradeQuantity: 0, addedAt: editedAt };
  const units = stock[edit.condition] ?? noUnits;

  if (edit.type === 'setTradeQuantity') {
    return {
      ...stock,
      [edit.condition]: { ...units, tradeQuantity: Math.min(edit.tradeQuantity, units.quantity) },
    };
  }
  if (edit.type === 'changeQuantity') {
    const isNewlyOwned = units.quantity === 0 && edit.delta > 0 && !edit.isUndo;
    const resized = resizeUnits(units, units.quantity + edit.delta);
    return { ...stock, [edit.condition]: isNewlyOwned ? { ...resized, addedAt: editedAt } : resized };
  }

  const target = stock[edit.targetCondition] ?? noUnits;
  const movedQuantity = Math.min(edit.quantity, units.quantity, LIMITS.ownedQuantity - target.quantity);
  if (movedQuantity === 0 || edit.targetCondition === edit.condition) return stock;
  const remaining = resizeUnits(units, units.quantity - movedQuantity);
  const merged: Units = {
    quantity: target.quantity + movedQuantity,
    tradeQuantity: target.tradeQuantity + units.tradeQuantity - remaining.tradeQuantity,
    addedAt: (target.quantity > 0 || edit.isUndo ? target : units).addedAt,
  };
  return { ...stock, [edit.condition]: remaining, [edit.targetCondition]: merged };
}
