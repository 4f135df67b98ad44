import { expect, test } from 'vitest';
import { createCollector, type TestCollector } from '../../testing/fixtures.ts';
import { startTestServer } from '../../testing/test-server.ts';
import { createMarketFixtures } from '../orders/testing/market-fixtures.ts';
import type { CollectorProfile } from '../social/schemas.ts';
import { createTradeFixtures } from '../trades/testing/trade-fixtures.ts';

const server = await startTestServer();
const { createTrade } = createTradeFixtures(server);
const market = createMarketFixtures(server);

const rateTrade = (rater: TestCollector, tradeId: string, isPositive: boolean) =>
  rater.put(`/ratings/trade/${tradeId}`, { isPositive });
const getSummary = async ({ id }: TestCollector) =>
  (await server.guest.get<CollectorProfile>(`/collectors/${id}`)).body.rating;

test('each side’s rating counts on the other’s profile', async () => {
  const { id, proposer, recipient } = await createTrade('completed');
  await rateTrade(proposer, id, true);
  await rateTrade(recipient, id, false);
  expect([await getSummary(recipient), await getSummary(proposer)]).toEqual([
    { count: 1, positiveCount: 1 },
    { count: 1, positiveCount: 0 },
  ]);
});

test('a buyer’s rating shows on the seller’s listing', async () => {
  const { id, path, buyer, listing } = await market.createOrder('shipped');
  await buyer.post(`${path}/completion`);
  await buyer.put(`/ratings/order/${id}`, { isPositive: true });
  expect((await listing.load()).sellerRating).toEqual({ count: 1, positiveCount: 1 });
});

test('a repeated rating counts once', async () => {
  const { id, proposer, recipient } = await createTrade('completed');
  const responses = await Promise.all([rateTrade(proposer, id, true), rateTrade(proposer, id, true)]);
  expect(responses.map(({ status }) => status)).toEqual([204, 204]);
  expect((await getSummary(recipient)).count).toBe(1);
});

test('a rating cannot be changed', async () => {
  const { id, proposer } = await createTrade('completed');
  await rateTrade(proposer, id, true);
  expect((await rateTrade(proposer, id, false)).error?.code).toBe('already_rated');
});

test('an unfinished trade cannot be rated', async () => {
  const { id, proposer } = await createTrade('in_progress');
  expect((await rateTrade(proposer, id, true)).error?.code).toBe('invalid_transition');
});

test('a third collector cannot rate', async () => {
  const { id } = await createTrade('completed');
  expect((await rateTrade(await createCollector(server), id, false)).status).toBe(404);
});

test('a block does not prevent a rating', async () => {
  const { id, proposer, recipient } = await createTrade('completed');
  await recipient.put(`/me/blocks/${proposer.id}`);
  await rateTrade(proposer, id, false);
  expect(await getSummary(recipient)).toEqual({ count: 1, positiveCount: 0 });
});
