// The shapes of the collection's state. Wire types come from the generated API client.
import type { Board, CollectionEntry, CollectionMutation, Pin } from '../../api/generated';
import type { ShardedMap } from '../../utils/shardedMap';

export type {
  Board,
  CollectionEdit,
  CollectionEntry,
  CollectionMutation,
  Condition,
  OwnedRow,
  Pin,
  PinSetReference,
  WishPriority,
} from '../../api/generated';

export interface CollectionData {
  /** The owned rows and wish item of each pin, by pin id. */
  entries: ShardedMap<CollectionEntry>;
  boards: ShardedMap<Board>;
}

export interface QueuedMutation {
  /** Orders the queue in storage. */
  sequence: number;
  mutation: CollectionMutation;
  /** False if the edit was made before the server's clock was first measured. */
  isClockCorrected: boolean;
  /** The catalog pin that the edit refers to, kept here until a snapshot holds it. */
  pin?: Pin;
}

export interface SyncPosition {
  /** Null until the first pull. */
  cursor: string | null;
  /** True once a pull has reached the last page. */
  isComplete: boolean;
  /** Server clock minus device clock; null until the first response. */
  clockOffsetMs: number | null;
  /** The server's time in the latest response, in epoch milliseconds. */
  serverTime: number;
}

export interface StoredCollection {
  position: SyncPosition;
  /** The rows as the server last sent them. */
  confirmed: CollectionData;
  pins: ShardedMap<Pin>;
  queue: readonly QueuedMutation[];
}

export interface CollectionState extends StoredCollection {
  accountId: string | null;
  /** `confirmed` with `queue` applied: what the screens show. */
  current: CollectionData;
}
