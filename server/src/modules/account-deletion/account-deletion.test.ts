import { readdir } from 'node:fs/promises';
import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../../clock.ts';
import type { Page } from '../../http/pagination.ts';
import { createCollector } from '../../testing/fixtures.ts';
import { startTestServer } from '../../testing/test-server.ts';
import type { Pin } from '../catalog/schemas.ts';
import { getOrderRow } from '../orders/order-rows.ts';
import { createMarketFixtures } from '../orders/testing/market-fixtures.ts';
import { createActiveAccount } from './testing/create-active-account.ts';
import { findTablesContaining } from './testing/find-tables.ts';

const server = await startTestServer();
const market = createMarketFixtures(server);

async function findFilesNamed(ids: string[]): Promise<string[]> {
  const fileNames = await readdir(server.dependencies.config.MEDIA_DIRECTORY, { recursive: true });
  return fileNames.filter((name) => ids.some((id) => name.includes(id)));
}

const getUploadId = (url: string) => url.slice('/media/uploads/'.length, -'.jpg'.length);

async function postForm(path: string, fields: Record<string, string>) {
  return (await fetch(server.url + path, { method: 'POST', body: new URLSearchParams(fields) })).text();
}

describe('an account that has used every feature', async () => {
  const account = await createActiveAccount(server);
  const tablesBeforeDeletion = await findTablesContaining(server, account.handle);
  await account.delete('/me');
  await server.runDueJobs();

  test('leaves its email, handle and words in no table', async () => {
    expect(tablesBeforeDeletion).toEqual(expect.arrayContaining(['boards', 'comments', 'messages', 'users']));
    expect(await findTablesContaining(server, account.handle)).toEqual([]);
  });

  test('leaves its id only in emptied rows, moderation records and what its orders and trades need', async () => {
    expect(await findTablesContaining(server, account.id)).toEqual([
      'audit_entries',
      'comments',
      'conversation_members',
      'conversations',
      'messages',
      'orders',
      'payout_accounts',
      'ratings',
      'reports',
      'trade_items',
      'trade_sides',
      'trades',
      'uploads',
      'users',
    ]);
  });

  test('leaves no file but the photo of a retained order', async () => {
    const ids = [...account.uploadUrls.map(getUploadId), account.scanId];
    const orderPhotoId = getUploadId(account.photoUrl);
    expect((await findFilesNamed(ids)).sort()).toEqual([
      `uploads/${orderPhotoId}-thumbnail.jpg`,
      `uploads/${orderPhotoId}.jpg`,
    ]);
  });

  test('keeps the catalog image that it contributed', async () => {
    const [pin] = (await server.guest.get<Page<Pin>>('/pins?query=Contributed')).body.items;
    expect((await server.guest.get(pin?.imageUrls[0] ?? '')).status).toBe(200);
  });

  test('is signed out', async () => {
    expect((await account.get('/me')).status).toBe(401);
  });
});

describe.each(['buyer', 'seller'] as const)('deleting the %s', (role) => {
  test.each([
    ['pending_payment', 'cancelled', 'expired'],
    ['paid', 'refunded', 'refunded'],
    ['shipped', 'shipped', 'paid'],
  ] as const)('turns a %s order into a %s one', async (status, expectedStatus, expectedPaymentState) => {
    const order = await market.createOrder(status);
    await order[role].delete('/me');
    await server.runDueJobs();
    expect((await getOrderRow(server.database, order.id)).status).toBe(expectedStatus);
    expect(await order.getPaymentState()).toBe(expectedPaymentState);
  });
});

describe('a deleted seller’s shipped order', () => {
  test('is still paid out on completion', async () => {
    const order = await market.createOrder('shipped');
    await order.seller.delete('/me');
    server.clock.advance(22 * DAY_MS);
    await server.runDueJobs();
    await server.runDueJobs();
    expect(await order.load()).toMatchObject({
      status: 'completed',
      settlement: 'payout',
      settledAt: expect.any(String) as string,
    });
  });

  test('puts no pin back in a collection when it is refunded', async () => {
    const order = await market.createOrder('shipped');
    await order.seller.delete('/me');
    await (await createCollector(server, { role: 'moderator' })).post(`${order.path}/refund`);
    expect((await order.load()).status).toBe('refunded');
    expect(await findTablesContaining(server, order.seller.id)).not.toContain('owned_pins');
  });

  test('is purged with its photo after 7 years', async () => {
    const order = await market.createOrder('shipped');
    await order.seller.delete('/me');
    await order.buyer.post(`${order.path}/completion`);
    await server.runDueJobs();
    server.clock.advance(7 * 366 * DAY_MS);
    await server.runDueJobs();
    await server.runDueJobs();
    expect((await order.buyer.get(order.path)).status).toBe(404);
    expect(await findFilesNamed([getUploadId(order.seller.photoUrl)])).toEqual([]);
  });
});

describe('the web page', () => {
  async function requestCode() {
    const collector = await createCollector(server);
    const email = collector.email ?? '';
    await postForm('/delete-account/code', { email });
    const code = /\d{6}/.exec(server.sentEmails.findLast(({ to }) => to === email)?.subject ?? '')?.[0] ?? '';
    return { collector, email, code };
  }

  test('deletes the account with the emailed code', async () => {
    const { collector, email, code } = await requestCode();
    await postForm('/delete-account', { email, code });
    expect((await collector.get('/me')).status).toBe(401);
  });

  test('keeps the account on a wrong code', async () => {
    const { collector, email, code } = await requestCode();
    expect(
      await postForm('/delete-account', { email, code: code === '000000' ? '111111' : '000000' }),
    ).toContain('isn’t right');
    expect((await collector.get('/me')).status).toBe(200);
  });

  test('escapes what was typed', async () => {
    expect(await postForm('/delete-account', { email: '"><script>', code: '1' })).not.toContain('<script>');
  });
});
