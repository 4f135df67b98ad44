// A list of ids ordered by string keys, updated by binary search so that a small change sorts nothing.

const KEY_SEPARATOR = '\u0000';
const MAX_INCREMENTAL_CHANGE_COUNT = 64;
const DESCENDING_KEY_BASE = 9e15;

interface KeyChange {
  id: string;
  /** Null leaves the id out of the index. */
  sortKey: string | null;
}

/** Encodes a non-negative integer so that a larger `value` sorts first. */
export function toDescendingKey(value: number): string {
  return String(DESCENDING_KEY_BASE - value);
}

function findInsertionIndex(sortedKeys: readonly string[], key: string): number {
  let low = 0;
  let high = sortedKeys.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((sortedKeys[middle] ?? '') < key) low = middle + 1;
    else high = middle;
  }
  return low;
}

export class SortedIndex {
  /** Keeps its identity until the membership or a key changes. */
  ids: readonly string[] = [];
  private sortedKeys: string[] = [];
  private readonly keyById = new Map<string, string>();

  update(changes: readonly KeyChange[]): void {
    const isIncremental = changes.length <= MAX_INCREMENTAL_CHANGE_COUNT;
    let hasChanged = false;
    let nextIds: string[] | undefined;

    for (const { id, sortKey } of changes) {
      const key = sortKey === null ? undefined : sortKey + KEY_SEPARATOR + id;
      const previousKey = this.keyById.get(id);
      if (key === previousKey) continue;
      hasChanged = true;
      if (key === undefined) this.keyById.delete(id);
      else this.keyById.set(id, key);
      if (isIncremental) this.moveId((nextIds ??= this.ids.slice()), id, previousKey, key);
    }

    if (hasChanged) this.ids = nextIds ?? this.sortAll();
  }

  private moveId(ids: string[], id: string, previousKey?: string, key?: string): void {
    if (previousKey !== undefined) {
      const index = findInsertionIndex(this.sortedKeys, previousKey);
      this.sortedKeys.splice(index, 1);
      ids.splice(index, 1);
    }
    if (key !== undefined) {
      const index = findInsertionIndex(this.sortedKeys, key);
      this.sortedKeys.splice(index, 0, key);
      ids.splice(index, 0, id);
    }
  }

  private sortAll(): string[] {
    this.sortedKeys = Array.from(this.keyById.values()).sort();
    return this.sortedKeys.map((key) => key.slice(key.lastIndexOf(KEY_SEPARATOR) + 1));
  }
}
