// Selectors over the whole collection whose cost follows the number of changed pins, not the collection's size.
import { lruMemoize } from '@reduxjs/toolkit';
import { getValue, listChangedIds } from '../../utils/shardedMap';
import { EMPTY_COLLECTION } from './collectionReducer';
import { getOwnedQuantity } from './entries';
import type { CollectionEntry, CollectionState, Pin } from './types';

export interface CollectionRoot {
  collection: CollectionState;
}

type Pins = CollectionState['pins'];
type Entries = CollectionState['current']['entries'];

export interface PinRecord {
  pin: Pin;
  entry: CollectionEntry | undefined;
  ownedQuantity: number;
}

/** A record is undefined while its pin is not cached. */
export interface PinChange {
  pinId: string;
  before: PinRecord | undefined;
  after: PinRecord | undefined;
}

export function getPinRecord(pins: Pins, entries: Entries, pinId: string): PinRecord | undefined {
  const pin = getValue(pins, pinId);
  if (!pin) return undefined;
  const entry = getValue(entries, pinId);
  return { pin, entry, ownedQuantity: getOwnedQuantity(entry) };
}

/** Memoized, because every mounted selector compares the same two versions in turn. */
const listPinChanges = lruMemoize(
  (previousPins: Pins, previousEntries: Entries, pins: Pins, entries: Entries): readonly PinChange[] => {
    const pinIds = listChangedIds(previousPins, pins);
    // With no earlier pins, `pinIds` already holds every pin that has a record.
    if (previousPins === EMPTY_COLLECTION.pins) {
      return pinIds.map((pinId) => ({ pinId, before: undefined, after: getPinRecord(pins, entries, pinId) }));
    }
    return Array.from(new Set(pinIds.concat(listChangedIds(previousEntries, entries))), (pinId) => ({
      pinId,
      before: getPinRecord(previousPins, previousEntries, pinId),
      after: getPinRecord(pins, entries, pinId),
    }));
  },
);

/** `applyChanges` receives the pins that changed since its previous call, and returns the new result. */
export function createIncrementalSelector<Result>(
  applyChanges: (changes: readonly PinChange[]) => Result,
): (state: CollectionRoot) => Result {
  let previousPins = EMPTY_COLLECTION.pins;
  let previousEntries = EMPTY_COLLECTION.confirmed.entries;
  let result = applyChanges([]);

  return ({ collection: { current, pins } }) => {
    if (pins === previousPins && current.entries === previousEntries) return result;
    const changes = listPinChanges(previousPins, previousEntries, pins, current.entries);
    previousPins = pins;
    previousEntries = current.entries;
    if (changes.length > 0) result = applyChanges(changes);
    return result;
  };
}
