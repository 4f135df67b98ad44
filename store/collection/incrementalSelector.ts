// Selectors over the whole collection whose cost follows the number of changed pins, not the collection's size.
import { getValue, listChangedIds } from '../../utils/shardedMap';
import type { CollectionEntry, CollectionState, Pin } from './types';

export interface CollectionRoot {
  collection: CollectionState;
}

/** One version of the data that the selectors read. */
export interface PinSource {
  entries: CollectionState['current']['entries'];
  pins: CollectionState['pins'];
}

export interface PinRecord {
  pin: Pin;
  entry: CollectionEntry | undefined;
}

export function getPinRecord({ entries, pins }: PinSource, pinId: string): PinRecord | undefined {
  const pin = getValue(pins, pinId);
  return pin && { pin, entry: getValue(entries, pinId) };
}

function listChangedPinIds(before: PinSource, after: PinSource): string[] {
  const pinIds = listChangedIds(before.pins, after.pins);
  // With no earlier pins, `pinIds` already holds every pin that has a record.
  if (Object.keys(before.pins).length === 0) return pinIds;
  return [...new Set(pinIds.concat(listChangedIds(before.entries, after.entries)))];
}

/** `update` receives the ids of the pins that differ between `before` and `after`, and returns the new result. */
export function createIncrementalSelector<Result>(
  update: (changedPinIds: string[], after: PinSource, before: PinSource) => Result,
): (state: CollectionRoot) => Result {
  let source: PinSource = { entries: {}, pins: {} };
  let result = update([], source, source);

  return ({ collection: { current, pins } }) => {
    if (current.entries === source.entries && pins === source.pins) return result;
    const before = source;
    source = { entries: current.entries, pins };
    const changedPinIds = listChangedPinIds(before, source);
    if (changedPinIds.length > 0) result = update(changedPinIds, source, before);
    return result;
  };
}
