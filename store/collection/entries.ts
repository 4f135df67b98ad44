// Reads one pin's entry. A row with no units is a tombstone and counts as not owned.
import type { CollectionEntry, Condition, OwnedRow } from './types';

export function listOwnedRows(entry: CollectionEntry | undefined): OwnedRow[] {
  return entry?.rows.filter((row) => row.quantity > 0) ?? [];
}

export function findRow(entry: CollectionEntry | undefined, condition: Condition): OwnedRow | undefined {
  return entry?.rows.find((row) => row.condition === condition);
}

export function getOwnedQuantity(entry: CollectionEntry | undefined): number {
  return entry?.rows.reduce((total, row) => total + row.quantity, 0) ?? 0;
}

export function getTradeQuantity(entry: CollectionEntry | undefined): number {
  return entry?.rows.reduce((total, row) => total + row.tradeQuantity, 0) ?? 0;
}

export function getLatestAddedAt(entry: CollectionEntry | undefined): number {
  return (
    entry?.rows.reduce((latest, row) => (row.quantity > 0 ? Math.max(latest, row.addedAt) : latest), 0) ?? 0
  );
}

export function isEntryHidden(entry: CollectionEntry | undefined): boolean {
  return entry?.rows.some((row) => row.isHidden) ?? false;
}

/** True for a pin that is neither owned nor wished for. */
export function isUnlisted(entry: CollectionEntry | undefined): boolean {
  return !entry?.wish && getOwnedQuantity(entry) === 0;
}
