import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import type { Page } from '../../http/pagination.ts';
import { createCollector, createPin } from '../../testing/fixtures.ts';
import { startTestServer } from '../../testing/test-server.ts';
import { createMarketFixtures } from '../orders/testing/market-fixtures.ts';
import { changeQuantity, createSyncClient } from '../sync/testing/sync-client.ts';
import { users } from '../users/tables.ts';
import type { Comment, Listing } from './schemas.ts';
import { shippingFees } from './tables.ts';

const server = await startTestServer();
const { createSeller, createListing, createOrder } = createMarketFixtures(server);

async function listIds(queryString: string, client = server.guest): Promise<string[]> {
  return (await client.get<Page<Listing>>(`/listings?${queryString}`)).body.items.map(
    (listing) => listing.id,
  );
}

describe('saving', () => {
  test('a quantity above the owned quantity is refused', async () => {
    const { seller, path, input } = await createListing();
    expect((await seller.put(path, { ...input, quantity: 2 })).error?.code).toBe('quantity_exceeds_owned');
  });

  test('an owned row has one open listing, even when two are sent at once', async () => {
    const { seller, path, input } = await createListing();
    await seller.delete(path);
    const responses = await Promise.all([seller.post('/listings', input), seller.post('/listings', input)]);
    expect(responses.map((response) => response.error?.code).sort()).toEqual(['already_listed', undefined]);
  });

  test.each([
    ['no price', { priceCents: null }],
    ['a price of zero', { priceCents: 0 }],
    ['no photo', { photoUrls: [] }],
    ['a photo from elsewhere', { photoUrls: ['https://example.com/pin.jpg'] }],
  ])('a sale listing with %s is refused', async (_, changes) => {
    const { seller, path, input } = await createListing();
    expect((await seller.put(path, { ...input, ...changes })).error?.code).toBe('validation_failed');
  });

  test('a seller in a country without payouts lists for trade only', async () => {
    const seller = await createSeller();
    await server.database.update(users).set({ country: 'JP' }).where(eq(users.id, seller.id));
    const { path, input } = await createListing({ seller, kind: 'trade', priceCents: null });
    expect((await seller.put(path, { ...input, kind: 'both', priceCents: 100 })).error?.code).toBe(
      'payout_country_unsupported',
    );
  });

  test('a sale listing requires shipping fees', async () => {
    const { seller, path, input } = await createListing();
    await server.database.delete(shippingFees).where(eq(shippingFees.userId, seller.id));
    expect((await seller.put(path, input)).error?.code).toBe('shipping_required');
  });

  test('another collector cannot remove a listing', async () => {
    const { path } = await createListing();
    expect((await (await createCollector(server)).delete(path)).error?.code).toBe('not_found');
  });

  test('a sold listing cannot be resumed', async () => {
    const { seller, path } = (await createOrder('paid')).listing;
    expect((await seller.put(`${path}/status`, { status: 'active' })).error?.code).toBe('invalid_transition');
  });
});

describe('following the collection', () => {
  test('a lower owned quantity clamps the listing', async () => {
    const { seller, pinId, load } = await createListing({ quantity: 3 });
    await seller.push([changeQuantity(pinId, -1)]);
    expect(await load()).toMatchObject({ status: 'active', quantity: 2 });
  });

  test('removing the pin pauses the listing, which cannot resume without it', async () => {
    const { seller, pinId, path, load } = await createListing();
    await seller.push([changeQuantity(pinId, -1)]);
    expect((await load()).status).toBe('paused');
    expect((await seller.put(`${path}/status`, { status: 'active' })).error?.code).toBe(
      'quantity_exceeds_owned',
    );
  });
});

describe('browsing', async () => {
  const seller = await createSeller();
  const { id: pinId } = await createPin(server, { name: 'Harbor Regatta' });
  const ids = { cheap: '', both: '', trade: '' };
  for (const [name, fields] of [
    ['cheap', { pinId, priceCents: 500 }],
    ['both', { kind: 'both', priceCents: 3_000 }],
    ['trade', { kind: 'trade', priceCents: null }],
  ] as const) {
    ids[name] = (await createListing({ seller, ...fields })).id;
    server.clock.advance(1_000);
  }
  await seller.put(`${(await createListing({ seller })).path}/status`, { status: 'paused' });

  test.each([
    ['segment=sale', ['both', 'cheap']],
    ['segment=trade', ['trade', 'both']],
    ['sort=price_low', ['cheap', 'both', 'trade']],
    ['sort=price_high', ['both', 'cheap', 'trade']],
    ['minPriceCents=600&maxPriceCents=3000', ['both']],
    ['query=regat', ['cheap']],
    ['condition=used', []],
    ['country=FR', []],
    ['segment=sale&shipping=ships_to_me&destination=US', ['both', 'cheap']],
    ['shipping=ships_to_me&destination=FR', []],
    ['shipping=free&destination=US', []],
  ] as const)('%s lists %j', async (queryString, names) => {
    expect(await listIds(`sellerId=${seller.id}&${queryString}`)).toEqual(names.map((name) => ids[name]));
  });
});

test('ISO matches put grails first, across pages', async () => {
  const grail = await createListing();
  server.clock.advance(1_000);
  const normal = await createListing();
  const collector = await createSyncClient(server);
  await collector.push([
    { type: 'setWish', pinId: grail.pinId, priority: 'grail' },
    { type: 'setWish', pinId: normal.pinId, priority: 'normal' },
  ]);
  const { items, nextCursor } = (await collector.get<Page<Listing>>('/listings?segment=iso&limit=1')).body;
  expect([items[0]?.id, ...(await listIds(`segment=iso&cursor=${nextCursor}`, collector))]).toEqual([
    grail.id,
    normal.id,
  ]);
});

test('my own listing is not an ISO match', async () => {
  const { seller, pinId } = await createListing();
  await seller.push([{ type: 'setWish', pinId, priority: 'grail' }]);
  expect(await listIds('segment=iso', seller)).toEqual([]);
});

test('only its author can delete a comment', async () => {
  const { path, seller } = await createListing();
  const author = await createCollector(server);
  const { body: comment } = await author.post<Comment>(`${path}/comments`, { body: 'Any scratches?' });
  const listComments = async () => (await server.guest.get<Page<Comment>>(`${path}/comments`)).body.items;
  await seller.delete(`/comments/${comment.id}`);
  expect(await listComments()).toMatchObject([{ body: 'Any scratches?', author: { handle: author.handle } }]);
  await author.delete(`/comments/${comment.id}`);
  expect(await listComments()).toEqual([]);
});

test("the shared page shows the seller's text as text", async () => {
  const { path } = await createListing({ description: '<script>alert(1)</script>' });
  const page = (await server.guest.get<Buffer>(`/share${path}`)).body.toString();
  expect(page).toContain('&lt;script&gt;alert(1)');
  expect(page).not.toContain('<script>');
});

test('the shared page of a paused listing shows nothing of it', async () => {
  const { path, seller } = await createListing();
  await seller.put(`${path}/status`, { status: 'paused' });
  expect((await server.guest.get(`/share${path}`)).status).toBe(404);
});
