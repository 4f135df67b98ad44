// An immutable map keyed by UUID and split into 256 shards. A write copies one shard instead of every value,
// and two versions are compared, or saved, by visiting only the shards that differ.

export type Shard<Value> = Readonly<Record<string, Value | undefined>>;
export type ShardedMap<Value> = Readonly<Record<string, Shard<Value> | undefined>>;

function getShardKey(id: string): string {
  return id.slice(-2);
}

export function getValue<Value>(map: ShardedMap<Value>, id: string): Value | undefined {
  return map[getShardKey(id)]?.[id];
}

export function listValues<Value>(map: ShardedMap<Value>): Value[] {
  return Object.values(map)
    .flatMap((shard) => Object.values(shard ?? {}))
    .filter((value) => value !== undefined);
}

function listDifferingKeys<Value>(before?: Shard<Value>, after?: Shard<Value>): string[] {
  if (before === after) return [];
  if (!before || !after) return Object.keys(before ?? after ?? {});
  const changedKeys = Object.keys(after).filter((key) => before[key] !== after[key]);
  const deletedKeys = Object.keys(before).filter((key) => !(key in after));
  return changedKeys.concat(deletedKeys);
}

export function listChangedShardKeys<Value>(before: ShardedMap<Value>, after: ShardedMap<Value>): string[] {
  return listDifferingKeys(before, after);
}

/** Lists the ids that were added, replaced or deleted between `before` and `after`. */
export function listChangedIds<Value>(before: ShardedMap<Value>, after: ShardedMap<Value>): string[] {
  return listChangedShardKeys(before, after).flatMap((key) => listDifferingKeys(before[key], after[key]));
}

/** Collects writes to `base`, copying each affected shard once. */
export class ShardedMapDraft<Value> {
  private readonly copiedShards: Record<string, Record<string, Value | undefined> | undefined> = {};

  constructor(private readonly base: ShardedMap<Value>) {}

  get(id: string): Value | undefined {
    const shardKey = getShardKey(id);
    return (this.copiedShards[shardKey] ?? this.base[shardKey])?.[id];
  }

  set(id: string, value: Value): void {
    this.copyShard(id)[id] = value;
  }

  delete(id: string): void {
    delete this.copyShard(id)[id];
  }

  /** Returns the new map, or `base` itself if nothing was written. */
  finish(): ShardedMap<Value> {
    return Object.keys(this.copiedShards).length === 0 ? this.base : { ...this.base, ...this.copiedShards };
  }

  private copyShard(id: string): Record<string, Value | undefined> {
    const shardKey = getShardKey(id);
    return (this.copiedShards[shardKey] ??= { ...this.base[shardKey] });
  }
}
