import { eq } from 'drizzle-orm';
import { describe, expect, test, vi } from 'vitest';
import type { Page } from '../../http/pagination.ts';
import { createCollector, createPin, createPinSet } from '../../testing/fixtures.ts';
import type { TestClient } from '../../testing/test-client.ts';
import { startTestServer } from '../../testing/test-server.ts';
import type { Cart } from '../cart/schemas.ts';
import type { Activity } from '../notifications/schemas.ts';
import { createMarketFixtures } from '../orders/testing/market-fixtures.ts';
import { createSyncClient } from '../sync/testing/sync-client.ts';
import { users } from '../users/tables.ts';
import type { CollectorProfile } from './schemas.ts';

const server = await startTestServer();
const market = createMarketFixtures(server);

const listIds = async (client: TestClient, path: string) =>
  (await client.get<Page<{ id: string }>>(path)).body.items.map(({ id }) => id);
const createPair = () => Promise.all([createCollector(server), createCollector(server)]);

describe('follows', () => {
  test('following twice counts once, and shows in both lists', async () => {
    const [follower, followee] = await createPair();
    await follower.put(`/me/following/${followee.id}`);
    await follower.put(`/me/following/${followee.id}`);

    expect((await follower.get<CollectorProfile>(`/collectors/${followee.id}`)).body).toMatchObject({
      isFollowing: true,
      isFollower: false,
      followerCount: 1,
      followingCount: 0,
    });
    expect(await listIds(server.guest, `/collectors/${followee.id}/follows?relation=followers`)).toEqual([
      follower.id,
    ]);
    expect(await listIds(server.guest, `/collectors/${follower.id}/follows?relation=following`)).toEqual([
      followee.id,
    ]);
  });

  test('a new follower is announced', async () => {
    const [follower, followee] = await createPair();
    await follower.put(`/me/following/${followee.id}`);
    expect((await followee.get<Page<Activity>>('/activity')).body.items).toMatchObject([
      { category: 'follower', path: `/collectors/${follower.id}` },
    ]);
  });

  test('nobody can follow or block themselves', async () => {
    const collector = await createCollector(server);
    expect((await collector.put(`/me/following/${collector.id}`)).status).toBe(403);
    expect((await collector.put(`/me/blocks/${collector.id}`)).status).toBe(403);
  });

  test('writes are rate limited', async () => {
    const [follower, followee] = await createPair();
    const responses = await Promise.all(
      Array.from({ length: 201 }, () => follower.put(`/me/following/${followee.id}`)),
    );
    expect(responses.filter(({ status }) => status === 429)).toHaveLength(1);
  });
});

describe('finding collectors and boards', () => {
  test.each(['eleonore', '@quartz_owl', 'uartz'])('searching for %s finds the collector', async (text) => {
    await server.database.delete(users).where(eq(users.handle, 'quartz_owl'));
    const { id } = await createCollector(server, { handle: 'quartz_owl', displayName: 'Eléonore' });
    expect(await listIds(server.guest, `/collectors?query=${text}`)).toEqual([id]);
  });

  test('a wildcard matches nobody', async () => {
    expect(await listIds(server.guest, '/collectors?query=%25')).toEqual([]);
  });

  test('a collector with a public board is suggested until followed', async () => {
    const [owner, viewer] = await Promise.all([createSyncClient(server), createCollector(server)]);
    await owner.createBoard(true, [(await createPin(server)).id]);
    expect(await listIds(viewer, '/collectors')).toContain(owner.id);

    await viewer.put(`/me/following/${owner.id}`);
    expect(await listIds(viewer, '/collectors')).not.toContain(owner.id);
  });

  test('public boards are filtered by set and country', async () => {
    const owner = await createSyncClient(server);
    const set = await createPinSet(server, 1);
    const boardId = await owner.createBoard(
      true,
      set.pins.map(({ id }) => id),
    );
    await owner.createBoard(true, [(await createPin(server)).id]);

    expect(await listIds(server.guest, `/boards?setId=${set.id}&country=US`)).toEqual([boardId]);
    expect(await listIds(server.guest, `/boards?setId=${set.id}&country=JP`)).toEqual([]);
  });

  test('a deleted account has no profile, boards or search result', async () => {
    const owner = await createSyncClient(server);
    const boardId = await owner.createBoard(true, [(await createPin(server)).id]);
    await server.database.update(users).set({ deletedAt: server.clock.now() }).where(eq(users.id, owner.id));

    for (const path of [`/collectors/${owner.id}`, `/share/collectors/${owner.id}`, `/boards/${boardId}`]) {
      expect((await server.guest.get(path)).status).toBe(404);
    }
    expect(await listIds(server.guest, `/collectors?query=${owner.handle}`)).toEqual([]);
  });

  test("a profile's page keeps its text as text, and has no email address", async () => {
    const { id, email } = await createCollector(server, { displayName: '<b>Bold</b>' });
    const page = (await server.guest.get<Buffer>(`/share/collectors/${id}`)).body.toString();
    expect(page).toContain('&lt;b&gt;Bold');
    expect(page).toContain(`lanyard://collectors/${id}`);
    expect(page).not.toContain(email);
  });

  test.each(['/feed', '/boards'])(
    'the statement count of %s does not depend on the page size',
    async (path) => {
      const viewer = await createCollector(server);
      for (let index = 0; index < 4; index++) {
        const { seller, pinId } = await market.createListing();
        await seller.createBoard(true, [pinId]);
        await viewer.put(`/me/following/${seller.id}`);
        server.clock.advance(1_000);
      }
      async function countStatements(limit: number) {
        const querySpy = vi.spyOn(server.database.$client, 'query');
        await viewer.get(`${path}?limit=${limit}`);
        const statementCount = querySpy.mock.calls.length;
        querySpy.mockRestore();
        return statementCount;
      }
      expect(await countStatements(8)).toBe(await countStatements(2));
    },
  );
});

describe.each(['seller', 'buyer'] as const)('after the %s blocks the other', (blockerRole) => {
  async function arrangeBlock() {
    const listing = await market.createListing({ quantity: 2 });
    const order = await market.createOrder('shipped', listing);
    const { seller } = listing;
    const buyer = await market.createBuyer([listing], order.buyer);
    await buyer.put(`/me/following/${seller.id}`);
    await seller.put(`/me/following/${buyer.id}`);
    const [blocker, blocked] = blockerRole === 'seller' ? [seller, buyer] : [buyer, seller];
    await blocker.put(`/me/blocks/${blocked.id}`);
    return { listing, order, seller, buyer, blocker, blocked };
  }

  test('the buyer cannot follow, message, comment or buy', async () => {
    const { listing, seller, buyer } = await arrangeBlock();
    const responses = [
      await buyer.put(`/me/following/${seller.id}`),
      await buyer.post('/conversations', { collectorId: seller.id }),
      await buyer.post(`${listing.path}/comments`, { body: 'Hello' }),
      await buyer.put(`/cart/items/${listing.id}`, { quantity: 1 }),
      await buyer.checkOut(),
    ];
    expect(responses.map(({ status }) => status)).toEqual([404, 404, 404, 404, 404]);
  });

  test("they disappear from each other's results", async () => {
    const { seller, buyer } = await arrangeBlock();
    for (const path of ['/feed', `/listings?sellerId=${seller.id}`, `/collectors?query=${seller.handle}`]) {
      expect(await listIds(buyer, path)).toEqual([]);
    }
    expect((await buyer.get<Cart>('/cart')).body.groups).toEqual([]);
    expect((await seller.get(`/collectors/${buyer.id}`)).status).toBe(404);
  });

  test('their open order still completes', async () => {
    const { order, buyer } = await arrangeBlock();
    await buyer.post(`${order.path}/completion`);
    expect((await order.load()).status).toBe('completed');
  });

  test('unblocking restores the profile but not the follows', async () => {
    const { blocker, blocked } = await arrangeBlock();
    expect(await listIds(blocker, '/me/blocks')).toEqual([blocked.id]);
    await blocker.delete(`/me/blocks/${blocked.id}`);
    expect((await blocker.get(`/collectors/${blocked.id}`)).body).toMatchObject({
      isFollowing: false,
      isFollower: false,
    });
  });
});
