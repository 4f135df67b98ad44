// A real server process is killed in the middle of a write. Another instance then answers the retry.
import { describe, expect, onTestFinished, test } from 'vitest';
import type { Page } from '../http/pagination.ts';
import type { Order } from '../modules/orders/schemas.ts';
import { ADDRESS, createMarketFixtures } from '../modules/orders/testing/market-fixtures.ts';
import { changeQuantity, createSyncClient } from '../modules/sync/testing/sync-client.ts';
import { createPin } from '../testing/fixtures.ts';
import { startServerProcess } from '../testing/server-process.ts';
import { lockTable } from '../testing/table-lock.ts';
import { createTestClient } from '../testing/test-client.ts';
import { startTestServer } from '../testing/test-server.ts';

const server = await startTestServer();
const market = createMarketFixtures(server);

async function startSecondInstance(token: string) {
  const { DATABASE_URL, MEDIA_DIRECTORY } = server.dependencies.config;
  const { url, kill } = await startServerProcess({ DATABASE_URL, MEDIA_DIRECTORY });
  onTestFinished(kill);
  const client = createTestClient(url, token);

  /** Kills the process once the request has reached its write to `tableName`. */
  async function killDuringPost(tableName: string, path: string, body: unknown): Promise<void> {
    const lock = await lockTable(server, tableName, 'share');
    const failure = expect(client.post(path, body)).rejects.toThrow('fetch failed');
    await lock.waitForBlockedStatement();
    await kill();
    await lock.release();
    await failure;
  }
  return { client, killDuringPost };
}

describe('a killed process', { timeout: 90_000 }, () => {
  test.each([
    ['while it reserves the units', 'order_items'],
    ['while it calls the processor', 'dev.payments'],
  ])('leaves a checkout that a retry completes as one order, %s', async (_, tableName) => {
    const listing = await market.createListing({ quantity: 2 });
    const buyer = await market.createBuyer([listing]);
    const { killDuringPost } = await startSecondInstance(buyer.token);
    const checkout = { sellerId: listing.seller.id, address: ADDRESS, expectedTotalCents: 2_400 };

    await killDuringPost(tableName, '/orders', checkout);
    const { body: order } = await buyer.checkOut();

    expect(order.paymentUrl).not.toBeNull();
    expect((await buyer.get<Page<Order>>('/orders?role=buyer')).body.items).toMatchObject([{ id: order.id }]);
    expect((await listing.load()).availableQuantity).toBe(1);
  });

  test('keeps an acknowledged push, and a retry applies the interrupted one once', async () => {
    const [collector, pin] = await Promise.all([createSyncClient(server), createPin(server)]);
    const { client, killDuringPost } = await startSecondInstance(collector.token);
    const acknowledged = collector.createMutation(changeQuantity(pin.id, 1));
    const interrupted = collector.createMutation(changeQuantity(pin.id, 10));
    await client.post('/sync/push', { mutations: [acknowledged] });

    await killDuringPost('sync_mutations', '/sync/push', { mutations: [interrupted] });
    expect((await collector.getRow(pin.id))?.quantity).toBe(1);

    await collector.pushMutations([acknowledged, interrupted]);
    expect((await collector.getRow(pin.id))?.quantity).toBe(11);
  });

  test('keeps an acknowledged import batch, and a repeated import adds only the rest', async () => {
    const collector = await createSyncClient(server);
    const copy = { condition: 'new', quantity: 2, tradeQuantity: 0, note: '', isHidden: false };
    const copies = [await createPin(server), await createPin(server)].map(({ id }) => ({
      ...copy,
      pinId: id,
    }));
    const { client, killDuringPost } = await startSecondInstance(collector.token);
    await client.post('/collection/import-batches', { copies: copies.slice(0, 1) });

    await killDuringPost('collection_entries', '/collection/import-batches', { copies: copies.slice(1) });
    const retry = await collector.post('/collection/import-batches', { copies });

    expect(retry.body).toEqual({ addedCount: 1, skippedCount: 1, refusedCount: 0 });
    expect((await collector.pull()).changes.entries.map(({ rows }) => rows[0]?.quantity)).toEqual([2, 2]);
  });
});
