import { describe, expect, test } from 'vitest';
import { MINUTE_MS } from '../../clock.ts';
import type { Page } from '../../http/pagination.ts';
import { LIMITS } from '../../limits.ts';
import { createCollector, createPin, createPinSet } from '../../testing/fixtures.ts';
import { startTestServer } from '../../testing/test-server.ts';
import { createMarketFixtures } from '../orders/testing/market-fixtures.ts';
import { changeQuantity } from '../sync/testing/sync-client.ts';
import type { FeedItem, PublicBoard, SharedPin, Trader } from './schemas.ts';

const server = await startTestServer();
const market = createMarketFixtures(server);

async function arrangeFollower() {
  const [owner, follower, pin] = await Promise.all([
    market.createSeller(),
    createCollector(server),
    createPin(server),
  ]);
  await follower.put(`/me/following/${owner.id}`);
  const listFeed = async () => (await follower.get<Page<FeedItem>>('/feed')).body.items;
  return {
    owner,
    follower,
    pinId: pin.id,
    listFeed,
    listFeedPinIds: async () =>
      (await listFeed()).flatMap((item) => (item.type === 'pin_added' ? item.pins.map(({ id }) => id) : [])),
    listProfilePinIds: async (list: string) =>
      (await follower.get<Page<SharedPin>>(`/collectors/${owner.id}/pins?list=${list}`)).body.items.map(
        (item) => item.pin.id,
      ),
    shareCollection: () => owner.patch('/me/sharing', { isCollectionShared: true }),
  };
}

describe('privacy', () => {
  test("a pin that is only on a private board is absent from the feed, the profile and the board's link", async () => {
    const { owner, follower, pinId, listFeed, listProfilePinIds, shareCollection } = await arrangeFollower();
    await shareCollection();
    const boardId = await owner.createBoard(false, [pinId]);

    expect(await listFeed()).toEqual([]);
    expect(await listProfilePinIds('collection')).toEqual([]);
    expect((await follower.get<Page<PublicBoard>>(`/boards?collectorId=${owner.id}`)).body.items).toEqual([]);
    expect((await follower.get(`/boards/${boardId}`)).status).toBe(404);
    const page = await server.guest.get<Buffer>(`/share/boards/${boardId}`);
    expect(page.status).toBe(404);
    expect(page.body.toString()).not.toContain('Castles');
  });

  test('making a board private removes its pins from existing feeds', async () => {
    const { owner, pinId, listFeedPinIds } = await arrangeFollower();
    const boardId = await owner.createBoard(true, [pinId]);
    expect(await listFeedPinIds()).toEqual([pinId]);

    await owner.push([{ type: 'updateBoard', boardId, fields: { isPublic: false } }]);
    expect(await listFeedPinIds()).toEqual([]);
  });

  test('deleting a private board publishes nothing', async () => {
    const { owner, pinId, listFeed, shareCollection } = await arrangeFollower();
    await shareCollection();
    await owner.push([{ type: 'deleteBoard', boardId: await owner.createBoard(false, [pinId]) }]);
    expect(await listFeed()).toEqual([]);
  });

  test('an addition is private until the collection is shared', async () => {
    const { owner, pinId, listFeedPinIds, listProfilePinIds, shareCollection } = await arrangeFollower();
    await owner.push([changeQuantity(pinId, 1), changeQuantity(pinId, 1, 'used')]);
    expect([await listFeedPinIds(), await listProfilePinIds('collection')]).toEqual([[], []]);

    await shareCollection();
    expect([await listFeedPinIds(), await listProfilePinIds('collection')]).toEqual([[pinId], [pinId]]);
  });

  test('a hidden pin that is for trade is shared', async () => {
    const { owner, follower, pinId, listFeedPinIds, listProfilePinIds } = await arrangeFollower();
    await owner.createBoard(false, [pinId]);
    await owner.push([{ type: 'setTradeQuantity', pinId, condition: 'new', tradeQuantity: 1 }]);

    expect([await listFeedPinIds(), await listProfilePinIds('trade')]).toEqual([[pinId], [pinId]]);
    expect((await follower.get<Page<Trader>>(`/pins/${pinId}/traders`)).body.items).toMatchObject([
      { collector: { id: owner.id }, condition: 'new', quantity: 1 },
    ]);
  });

  test('a wishlist shows only while it is shared', async () => {
    const { owner, pinId, listProfilePinIds } = await arrangeFollower();
    await owner.push([{ type: 'setWish', pinId, priority: 'grail' }]);
    expect(await listProfilePinIds('wishlist')).toEqual([]);

    await owner.patch('/me/sharing', { isWishlistShared: true });
    expect(await listProfilePinIds('wishlist')).toEqual([pinId]);
  });

  test('a pin that is no longer owned leaves its public board', async () => {
    const { owner, pinId } = await arrangeFollower();
    const boardId = await owner.createBoard(true, [pinId]);
    await owner.push([changeQuantity(pinId, -1)]);
    expect((await server.guest.get<PublicBoard>(`/boards/${boardId}`)).body).toMatchObject({
      pinCount: 0,
      pins: [],
    });
  });
});

describe('feed', () => {
  test('a burst of additions is one card that counts only its shared pins', async () => {
    const { owner, pinId, listFeed, shareCollection } = await arrangeFollower();
    await shareCollection();
    await owner.createBoard(false, [pinId]);
    for (const pin of (await createPinSet(server, 3)).pins) await owner.push([changeQuantity(pin.id, 1)]);
    expect(await listFeed()).toMatchObject([{ type: 'pin_added', pinCount: 3 }]);
  });

  test('an import of many batches is one card', async () => {
    const { owner, listFeed, shareCollection } = await arrangeFollower();
    await shareCollection();
    const edits = (await createPinSet(server, 150)).pins.map((pin) => changeQuantity(pin.id, 1));
    await owner.push(edits.slice(0, 75));
    await owner.push(edits.slice(75));
    expect(await listFeed()).toMatchObject([{ pinCount: LIMITS.feedBurstPinCount }]);
  });

  test('additions hours apart are separate cards, newest first', async () => {
    const { owner, pinId, listFeed, shareCollection } = await arrangeFollower();
    await shareCollection();
    const laterPin = await createPin(server);
    await owner.push([changeQuantity(pinId, 1)], 180 * MINUTE_MS);
    await owner.push([changeQuantity(laterPin.id, 1)]);
    expect(await listFeed()).toMatchObject([{ pins: [{ id: laterPin.id }] }, { pins: [{ id: pinId }] }]);
  });

  test('pages follow one another without repeats', async () => {
    const { owner, follower, shareCollection } = await arrangeFollower();
    await shareCollection();
    const { pins } = await createPinSet(server, 3);
    for (const [index, pin] of pins.entries())
      await owner.push([changeQuantity(pin.id, 1)], index * 180 * MINUTE_MS);
    const { nextCursor } = (await follower.get<Page<FeedItem>>('/feed?limit=2')).body;
    expect((await follower.get(`/feed?limit=2&cursor=${nextCursor}`)).body).toMatchObject({
      items: [{ pins: [pins[2]] }],
      nextCursor: null,
    });
  });

  test('a listing and its pin show until the listing is paused', async () => {
    const { owner, listFeed } = await arrangeFollower();
    const listing = await market.createListing({ seller: owner });
    expect((await listFeed()).map((item) => item.type).sort()).toEqual(['listing_created', 'pin_added']);

    await owner.put(`${listing.path}/status`, { status: 'paused' });
    expect(await listFeed()).toEqual([]);
  });

  test('unfollowing removes a collector from the feed', async () => {
    const { owner, follower, pinId, listFeed } = await arrangeFollower();
    await owner.createBoard(true, [pinId]);
    await follower.delete(`/me/following/${owner.id}`);
    expect(await listFeed()).toEqual([]);
  });
});
