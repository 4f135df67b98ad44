// Progress in each cached set: which pins it has, which are missing, and which sets are nearly complete.
import { SortedIndex } from '../../utils/sortedIndex';
import { createIncrementalSelector, type CollectionRoot, type PinRecord } from './incrementalSelector';
import type { Pin, PinSetReference } from './types';

export interface SetProgress {
  set: PinSetReference;
  /** The set's cached pins, by catalog number. */
  pins: Pin[];
  ownedPins: Pin[];
  missingPins: Pin[];
}

export interface SetOverview {
  /** Sets with both owned and missing pins, by name. */
  startedSetIds: readonly string[];
  /** Sets that are at least half owned, fewest missing pins first. */
  almostCompleteSetIds: readonly string[];
  completeSetCount: number;
  /** Missing pins in the started sets. */
  missingPinCount: number;
}

const COUNT_KEY_LENGTH = 6;

const recordsBySetId = new Map<string, Map<string, PinRecord>>();
const progressBySetId = new Map<string, SetProgress>();
const startedSets = new SortedIndex();
const almostCompleteSets = new SortedIndex();
const counts = { completeSetCount: 0, missingPinCount: 0 };

function isSetComplete({ set, ownedPins }: SetProgress): boolean {
  return ownedPins.length > 0 && ownedPins.length >= set.pinCount;
}

function isSetStarted(progress: SetProgress | undefined): progress is SetProgress {
  return progress !== undefined && progress.ownedPins.length > 0 && !isSetComplete(progress);
}

export function compareCatalogNumbers(first: Pin, second: Pin): number {
  const firstKey = first.externalId ?? first.name;
  const secondKey = second.externalId ?? second.name;
  return firstKey.length - secondKey.length || (firstKey < secondKey ? -1 : 1);
}

function computeProgress(setId: string): SetProgress | undefined {
  const records = Array.from(recordsBySetId.get(setId)?.values() ?? []).sort((first, second) =>
    compareCatalogNumbers(first.pin, second.pin),
  );
  const set = records[0]?.pin.set;
  if (!set) return undefined;

  const progress: SetProgress = { set, pins: [], ownedPins: [], missingPins: [] };
  for (const { pin, ownedQuantity } of records) {
    progress.pins.push(pin);
    (ownedQuantity > 0 ? progress.ownedPins : progress.missingPins).push(pin);
  }
  return progress;
}

function addToCounts(progress: SetProgress | undefined, sign: 1 | -1): void {
  if (progress && isSetComplete(progress)) counts.completeSetCount += sign;
  if (isSetStarted(progress)) counts.missingPinCount += sign * progress.missingPins.length;
}

function getStartedKey(setId: string): string | null {
  const progress = progressBySetId.get(setId);
  return isSetStarted(progress) ? progress.set.name.toLowerCase() : null;
}

function getAlmostCompleteKey(setId: string): string | null {
  const progress = progressBySetId.get(setId);
  if (!isSetStarted(progress) || progress.ownedPins.length * 2 < progress.set.pinCount) return null;
  const missingCount = progress.set.pinCount - progress.ownedPins.length;
  return String(missingCount).padStart(COUNT_KEY_LENGTH, '0') + progress.set.name;
}

export const selectSetOverview = createIncrementalSelector((changes): SetOverview => {
  const changedSetIds = new Set<string>();
  for (const { pinId, before, after } of changes) {
    if (before?.pin.set) {
      recordsBySetId.get(before.pin.set.id)?.delete(pinId);
      changedSetIds.add(before.pin.set.id);
    }
    if (after?.pin.set) {
      const setId = after.pin.set.id;
      recordsBySetId.set(
        setId,
        (recordsBySetId.get(setId) ?? new Map<string, PinRecord>()).set(pinId, after),
      );
      changedSetIds.add(setId);
    }
  }

  for (const setId of changedSetIds) {
    const progress = computeProgress(setId);
    addToCounts(progressBySetId.get(setId), -1);
    addToCounts(progress, 1);
    if (progress) progressBySetId.set(setId, progress);
    else progressBySetId.delete(setId);
  }

  startedSets.update(Array.from(changedSetIds, (id) => ({ id, sortKey: getStartedKey(id) })));
  almostCompleteSets.update(Array.from(changedSetIds, (id) => ({ id, sortKey: getAlmostCompleteKey(id) })));
  return { ...counts, startedSetIds: startedSets.ids, almostCompleteSetIds: almostCompleteSets.ids };
});

/** The result keeps its identity until a pin of that set changes. */
export function selectSetProgress(state: CollectionRoot, setId: string): SetProgress | undefined {
  selectSetOverview(state);
  return progressBySetId.get(setId);
}

export function selectAlmostCompleteSetIds(state: CollectionRoot): readonly string[] {
  return selectSetOverview(state).almostCompleteSetIds;
}
