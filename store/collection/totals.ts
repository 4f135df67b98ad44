// The collection's totals, and the number of distinct owned pins in each set, series and character.
import { getTradeQuantity } from './entries';
import { createIncrementalSelector, type CollectionRoot, type PinRecord } from './incrementalSelector';

export interface CollectionTotals {
  /** Distinct owned pins. */
  pinCount: number;
  unitCount: number;
  wishCount: number;
  tradePinCount: number;
  /** The sum of the median market value of every unit that has one. */
  valueCents: number;
  currency: string | null;
}

const totals: CollectionTotals = {
  pinCount: 0,
  unitCount: 0,
  wishCount: 0,
  tradePinCount: 0,
  valueCents: 0,
  currency: null,
};
const ownedCountByGroupId = new Map<string, number>();

function addToGroup(group: { id: string } | null, amount: number): void {
  if (group) ownedCountByGroupId.set(group.id, (ownedCountByGroupId.get(group.id) ?? 0) + amount);
}

function addToTotals(record: PinRecord | undefined, sign: 1 | -1): void {
  if (!record?.entry) return;
  const { pin, entry, ownedQuantity } = record;
  if (entry.wish) totals.wishCount += sign;
  if (ownedQuantity === 0) return;

  totals.pinCount += sign;
  totals.unitCount += sign * ownedQuantity;
  if (getTradeQuantity(entry) > 0) totals.tradePinCount += sign;
  if (pin.marketValue) {
    totals.valueCents += sign * ownedQuantity * pin.marketValue.medianCents;
    totals.currency = pin.marketValue.currency;
  }
  addToGroup(pin.set, sign);
  addToGroup(pin.series, sign);
  for (const character of pin.characters) addToGroup(character, sign);
}

export const selectCollectionTotals = createIncrementalSelector((changes): CollectionTotals => {
  for (const { before, after } of changes) {
    addToTotals(before, -1);
    addToTotals(after, 1);
  }
  return { ...totals };
});

/** Returns the number of distinct owned pins in the set, series or character with the id `groupId`. */
export function selectOwnedCount(state: CollectionRoot, groupId: string): number {
  selectCollectionTotals(state);
  return ownedCountByGroupId.get(groupId) ?? 0;
}
