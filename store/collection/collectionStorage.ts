// Stores one account's queue and snapshot in the device's key-value storage. docs/sync.md describes the format.
import type { KeyValueStorage } from '../../services/types';
import { listChangedShardKeys, type Shard, type ShardedMap } from '../../utils/shardedMap';
import { getAccountPrefix, listKeys } from '../accountStorage';
import { EMPTY_COLLECTION } from './collectionReducer';
import type { QueuedMutation, StoredCollection, SyncPosition } from './types';

/** A snapshot of another version is discarded and pulled again. The queue is never discarded. */
const SNAPSHOT_VERSION = 1;
const QUEUE_VERSION = 1;

function getQueuePrefix(accountId: string): string {
  return `${getAccountPrefix(accountId)}queue/v${QUEUE_VERSION}/`;
}

function getSnapshotPrefix(accountId: string): string {
  return `${getAccountPrefix(accountId)}snapshot/v${SNAPSHOT_VERSION}/`;
}

function readJson<Value>(storage: KeyValueStorage, key: string): Value {
  return JSON.parse(storage.getString(key) ?? '') as Value;
}

function readShards<Value>(storage: KeyValueStorage, prefix: string): ShardedMap<Value> {
  return Object.fromEntries(
    listKeys(storage, prefix).map((key) => [key.slice(prefix.length), readJson<Shard<Value>>(storage, key)]),
  );
}

function writeShards<Value>(
  storage: KeyValueStorage,
  prefix: string,
  saved: ShardedMap<Value>,
  next: ShardedMap<Value>,
): void {
  for (const shardKey of listChangedShardKeys(saved, next)) {
    if (next[shardKey]) storage.set(prefix + shardKey, JSON.stringify(next[shardKey]));
    else storage.remove(prefix + shardKey);
  }
}

function readSnapshot(storage: KeyValueStorage, accountId: string): Omit<StoredCollection, 'queue'> {
  const prefix = getSnapshotPrefix(accountId);
  try {
    return {
      position: readJson<SyncPosition>(storage, `${prefix}position`),
      confirmed: {
        entries: readShards(storage, `${prefix}entries/`),
        boards: readShards(storage, `${prefix}boards/`),
      },
      pins: readShards(storage, `${prefix}pins/`),
    };
  } catch (error) {
    if (!(error instanceof SyntaxError)) throw error;
    // The snapshot is absent, damaged or of another version; the server still has its content.
    for (const key of listKeys(storage, `${getAccountPrefix(accountId)}snapshot/`)) storage.remove(key);
    return EMPTY_COLLECTION;
  }
}

export function readCollection(storage: KeyValueStorage, accountId: string): StoredCollection {
  const queue = listKeys(storage, getQueuePrefix(accountId))
    .map((key) => readJson<QueuedMutation>(storage, key))
    .sort((first, second) => first.sequence - second.sequence);
  return { ...readSnapshot(storage, accountId), queue };
}

export function writeQueuedMutations(
  storage: KeyValueStorage,
  accountId: string,
  queuedMutations: readonly QueuedMutation[],
): void {
  for (const queued of queuedMutations) {
    storage.set(getQueuePrefix(accountId) + queued.mutation.id, JSON.stringify(queued));
  }
}

/**
 * Writes what differs between `saved` and `next`. Rows precede the cursor, and settled mutations leave the queue
 * last, so an interrupted write only repeats work.
 */
export function writeSnapshot(
  storage: KeyValueStorage,
  accountId: string,
  saved: StoredCollection,
  next: StoredCollection,
): void {
  const prefix = getSnapshotPrefix(accountId);
  writeShards(storage, `${prefix}pins/`, saved.pins, next.pins);
  writeShards(storage, `${prefix}entries/`, saved.confirmed.entries, next.confirmed.entries);
  writeShards(storage, `${prefix}boards/`, saved.confirmed.boards, next.confirmed.boards);
  storage.set(`${prefix}position`, JSON.stringify(next.position));

  const queuePrefix = getQueuePrefix(accountId);
  const pendingKeys = new Set(next.queue.map(({ mutation }) => queuePrefix + mutation.id));
  for (const key of listKeys(storage, queuePrefix)) if (!pendingKeys.has(key)) storage.remove(key);
}
