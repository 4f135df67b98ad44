import { expect, test, vi } from 'vitest';
import type { Page } from '../../http/pagination.ts';
import { createPin } from '../../testing/fixtures.ts';
import { startTestServer } from '../../testing/test-server.ts';
import { createMarketFixtures } from '../orders/testing/market-fixtures.ts';
import { createSyncClient } from '../sync/testing/sync-client.ts';
import { listTradeMatches } from './list-trade-matches.ts';
import type { TradablePin, TradeMatch } from './schemas.ts';
import { createTradeFixtures, type Trader } from './testing/trade-fixtures.ts';

const server = await startTestServer();
const { addTradablePin, createTrade } = createTradeFixtures(server);
const market = createMarketFixtures(server);

const addWish = (trader: Trader, pinId: string, priority: 'grail' | 'normal' = 'normal') =>
  trader.push([{ type: 'setWish', pinId, priority }]);
const shareWishlist = (trader: Trader) => trader.patch('/me/sharing', { isWishlistShared: true });
const loadMatches = async (viewer: Trader, query = '') =>
  (await viewer.get<Page<TradeMatch>>(`/trade-matches?${query}`)).body;
const listMatchIds = async (viewer: Trader, query = '') =>
  (await loadMatches(viewer, query)).items.map(({ id }) => id);
const loadTradablePins = async (viewer: Trader, partner: Trader, query: string) =>
  (await viewer.get<Page<TradablePin>>(`/collectors/${partner.id}/tradable-pins?${query}`)).body;

/** A collector with one pin for trade per priority, each of which `viewer` wishes for. */
async function createMatch(viewer: Trader, priorities: ('grail' | 'normal')[] = ['normal']): Promise<Trader> {
  const partner = await createSyncClient(server);
  for (const priority of priorities) await addWish(viewer, await addTradablePin(partner), priority);
  return partner;
}

test('mutual matches come first, then grails, then the number of pins', async () => {
  const viewer = await createSyncClient(server);
  const partners = [
    await createMatch(viewer),
    await createMatch(viewer, ['grail']),
    await createMatch(viewer, ['normal', 'normal']),
    await createMatch(viewer),
  ] as const;
  await shareWishlist(partners[0]);
  await addWish(partners[0], await addTradablePin(viewer));
  expect(await listMatchIds(viewer)).toEqual(partners.map(({ id }) => id));
});

test('an unshared wishlist changes neither the matches, their cursor nor the order of my pins', async () => {
  const viewer = await createSyncClient(server);
  const partners = [await createMatch(viewer), await createMatch(viewer, ['grail'])] as const;
  const pinIds = [await addTradablePin(viewer), await addTradablePin(viewer)];
  const loadEverything = async () => [
    await loadMatches(viewer),
    await loadMatches(viewer, 'limit=1'),
    await loadTradablePins(viewer, partners[0], 'side=own&limit=1'),
  ];
  const expected = await loadEverything();
  for (const pinId of pinIds) {
    await addWish(partners[0], pinId, 'grail');
    expect(await loadEverything()).toEqual(expected);
  }
});

test('a collector who only wishes for my pins is not a match', async () => {
  const [viewer, other] = [await createSyncClient(server), await createSyncClient(server)];
  await shareWishlist(other);
  await addWish(other, await addTradablePin(viewer));
  expect(await listMatchIds(viewer)).toEqual([]);
});

test.each([
  ['trade', null, 1],
  ['both', 2_000, 1],
  ['sale', 2_000, 0],
] as const)('a listing of kind %s at %s cents makes %i matches', async (kind, priceCents, expectedCount) => {
  const viewer = await createSyncClient(server);
  await addWish(viewer, (await market.createListing({ kind, priceCents })).pinId);
  expect(await listMatchIds(viewer)).toHaveLength(expectedCount);
});

test('a reserved unit makes no match', async () => {
  const viewer = await createSyncClient(server);
  await addWish(viewer, (await createTrade('accepted')).proposerPinId);
  expect(await listMatchIds(viewer)).toEqual([]);
});

test('a collector who blocked me is not a match', async () => {
  const viewer = await createSyncClient(server);
  await (await createMatch(viewer)).put(`/me/blocks/${viewer.id}`);
  expect(await listMatchIds(viewer)).toEqual([]);
});

test('the country and collectorId filters select one match', async () => {
  const viewer = await createSyncClient(server);
  const [local, abroad] = [await createMatch(viewer), await createMatch(viewer)];
  const { handle } = abroad;
  await abroad.put('/me/profile', { handle, displayName: handle, bio: '', country: 'FR', avatarUrl: null });
  expect(await listMatchIds(viewer, 'country=FR')).toEqual([abroad.id]);
  expect(await listMatchIds(viewer, `collectorId=${local.id}`)).toEqual([local.id]);
});

test('the cursor continues after the previous page', async () => {
  const viewer = await createSyncClient(server);
  for (let count = 0; count < 3; count++) await createMatch(viewer);
  const { nextCursor } = await loadMatches(viewer, 'limit=1');
  expect(await listMatchIds(viewer, `cursor=${nextCursor}`)).toEqual((await listMatchIds(viewer)).slice(1));
});

test.each([1, 5])('a page of %i matches takes two statements', async (limit) => {
  const viewer = await createSyncClient(server);
  for (let count = 0; count < limit; count++) await createMatch(viewer);
  const querySpy = vi.spyOn(server.database.$client, 'query');
  await listTradeMatches(server.database, viewer.id, { limit });
  expect(querySpy).toHaveBeenCalledTimes(2);
  querySpy.mockRestore();
});

test('a partner’s pins for an offer start with my grail', async () => {
  const viewer = await createSyncClient(server);
  const partner = await createMatch(viewer, ['normal', 'grail']);
  await addTradablePin(partner);
  const { items } = await loadTradablePins(viewer, partner, 'side=partner');
  expect(items.map(({ priority }) => priority)).toEqual(['grail', 'normal', null]);
});

test('a partner’s pins for an offer can be searched by name', async () => {
  const { id } = await createPin(server, { name: 'Café Owl' });
  const { seller } = await market.createListing({ kind: 'both', pinId: id });
  await addTradablePin(seller);
  const { items } = await loadTradablePins(await createSyncClient(server), seller, 'side=partner&query=cafe');
  expect(items.map(({ pin }) => pin.id)).toEqual([id]);
});
