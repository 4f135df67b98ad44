// Generated pins and a signed-in store, for tests and benchmarks that need no server.
import { randomUUID } from 'node:crypto';
import type { CollectionChanges, CurrentUser, Pin } from '../api/generated';
import type { Services } from '../services/types';
import { pullReceived } from '../store/collection/collectionReducer';
import { createStore } from '../store/createStore';
import type { AppStore } from '../store/rootReducer';
import { startSession } from '../store/session';
import { createMemoryServices } from './createMemoryServices';

export function createPin(values: Partial<Pin> = {}): Pin {
  const id = randomUUID();
  return {
    id,
    externalId: null,
    name: `Pin ${id.slice(0, 8)}`,
    imageUrls: [`/media/catalog/${id}.webp`],
    thumbnailUrl: `/media/catalog/${id}-thumbnail.webp`,
    greyscaleThumbnailUrl: `/media/catalog/${id}-greyscale.webp`,
    isImageOpaque: false,
    releaseDate: '2026-01-08',
    editionType: 'open',
    editionSize: null,
    origin: null,
    description: null,
    set: null,
    series: null,
    characters: [],
    marketValue: null,
    ...values,
  };
}

export function createSetPins(pinCount: number, values: Partial<Pin> = {}): Pin[] {
  const id = randomUUID();
  const set = { id, name: `Set ${id.slice(0, 8)}`, pinCount };
  return Array.from({ length: pinCount }, (_, index) =>
    createPin({ set, externalId: String(index + 1), ...values }),
  );
}

export function signIn(store: AppStore, accountId: string = randomUUID()): void {
  const profile = { handle: 'collector', displayName: 'Collector', avatarUrl: null, bio: '', country: 'US' };
  const user: CurrentUser = {
    id: accountId,
    email: 'collector@example.com',
    role: 'collector',
    isSuspended: false,
    profile,
  };
  store.dispatch(startSession({ token: `token-${accountId}`, user }));
}

/** Applies a complete pull, as if the server had sent it. */
export function receivePull(store: AppStore, pins: Pin[], changes: Partial<CollectionChanges> = {}): void {
  const allChanges = { entries: [], boards: [], deletedBoardIds: [], ...changes };
  store.dispatch(
    pullReceived({ isReset: false, changes: allChanges, pins, cursor: '1', hasMore: false, serverTime: 0 }),
  );
}

export function createSignedInStore(pins: Pin[] = [], services: Services = createMemoryServices()) {
  const store = createStore(services);
  signIn(store);
  receivePull(store, pins);
  return store;
}
