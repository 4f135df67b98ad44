import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { DAY_MS } from '../../clock.ts';
import type { Page } from '../../http/pagination.ts';
import { createPin } from '../../testing/fixtures.ts';
import { startTestServer } from '../../testing/test-server.ts';
import type { Message } from '../messages/schemas.ts';
import { createMarketFixtures } from '../orders/testing/market-fixtures.ts';
import { changeQuantity, createSyncClient } from '../sync/testing/sync-client.ts';
import type { Trade } from './schemas.ts';
import { createOfferInput, createTradeFixtures, markForTrade } from './testing/trade-fixtures.ts';

const server = await startTestServer();
const { createTrade } = createTradeFixtures(server);
const market = createMarketFixtures(server);

test('an offer is a card in the conversation that follows its status', async () => {
  const { id, conversationId, recipient, applyAction } = await createTrade('offered');
  await applyAction(recipient, 'decline');
  const { items } = (await recipient.get<Page<Message>>(`/conversations/${conversationId}/messages`)).body;
  expect(items).toMatchObject([{ card: { type: 'trade', trade: { id, status: 'declined' } } }]);
});

test('a message cannot attach a trade card', async () => {
  const { id, conversationId, proposer } = await createTrade('offered');
  const card = { type: 'trade', tradeId: id };
  expect((await proposer.post(`/conversations/${conversationId}/messages`, { body: '', card })).status).toBe(
    400,
  );
});

test('a retry with the same clientId returns the same offer', async () => {
  const { proposer, input } = await createTrade('offered');
  const body = { ...input, clientId: randomUUID() };
  const [first, second] = await Promise.all([
    proposer.post<Trade>('/trades', body),
    proposer.post<Trade>('/trades', body),
  ]);
  expect([second.status, second.body.id]).toEqual([200, first.body.id]);
});

test('an offer cannot request a pin that is owned but not for trade', async () => {
  const { proposer, recipient, proposerPinId } = await createTrade('offered');
  const keptPin = await createPin(server);
  await recipient.push([changeQuantity(keptPin.id, 1)]);
  const { error } = await proposer.post('/trades', createOfferInput(recipient.id, proposerPinId, keptPin.id));
  expect(error?.code).toBe('trade_pins_unavailable');
});

test('an offer cannot repeat an item', async () => {
  const { proposer, input } = await createTrade('offered');
  const givenItems = [...input.givenItems, ...input.givenItems];
  expect((await proposer.post('/trades', { ...input, givenItems })).error?.code).toBe('validation_failed');
});

test('a counter-offer closes the offer that it answers', async () => {
  const { id, proposer, recipient, proposerPinId, recipientPinId, load } = await createTrade('offered');
  await recipient.post('/trades', {
    ...createOfferInput(proposer.id, recipientPinId, proposerPinId),
    counteredTradeId: id,
  });
  expect((await load()).status).toBe('countered');
});

test('a proposer cannot counter their own offer', async () => {
  const { id, proposer, input } = await createTrade('offered');
  expect((await proposer.post('/trades', { ...input, counteredTradeId: id })).status).toBe(400);
});

test.each([
  ['proposer', 'accept'],
  ['proposer', 'decline'],
  ['recipient', 'withdraw'],
] as const)('the %s cannot %s', async (role, action) => {
  const trade = await createTrade('offered');
  expect((await trade.applyAction(trade[role], action)).error?.code).toBe('forbidden');
});

test.each([
  [6, 'offered'],
  [7, 'expired'],
])('after %i days an offer is %s', async (days, expectedStatus) => {
  const { load } = await createTrade('offered');
  server.clock.advance(days * DAY_MS);
  await server.runDueJobs();
  expect((await load()).status).toBe(expectedStatus);
});

test('an overdue offer cannot be accepted before the job has run', async () => {
  const { recipient, applyAction } = await createTrade('offered');
  server.clock.advance(7 * DAY_MS);
  expect((await applyAction(recipient, 'accept')).error?.code).toBe('invalid_transition');
});

test('accepting twice reserves each side’s units once', async () => {
  const { proposer, recipient, proposerPinId, recipientPinId, applyAction } = await createTrade('accepted');
  await applyAction(recipient, 'accept');
  expect([await proposer.getRow(proposerPinId), await recipient.getRow(recipientPinId)]).toMatchObject([
    { reservedQuantity: 1 },
    { reservedQuantity: 1 },
  ]);
});

test('one unit for trade cannot be accepted in two trades, although a second is owned', async () => {
  const first = await createTrade('offered');
  const second = await createTrade('offered', {
    recipient: first.recipient,
    recipientPinId: first.recipientPinId,
  });
  await first.applyAction(first.recipient, 'accept');
  expect((await second.applyAction(first.recipient, 'accept')).error?.code).toBe('trade_pins_unavailable');
});

test('accepting an offer while its last unit is being bought lets exactly one succeed', async () => {
  const races = await Promise.all(
    (['both', 'sale', 'both', 'sale', 'both', 'sale', 'both', 'sale'] as const).map(async (kind) => {
      const listing = await market.createListing({ kind });
      if (kind === 'sale') await listing.seller.push([markForTrade(listing.pinId)]);
      const trade = await createTrade('offered', {
        recipient: listing.seller,
        recipientPinId: listing.pinId,
      });
      return { listing, trade, buyer: await market.createBuyer([listing]) };
    }),
  );
  for (const [index, { listing, trade, buyer }] of races.entries()) {
    const requests = [() => buyer.checkOut(), () => trade.applyAction(listing.seller, 'accept')];
    const responses = await Promise.all(
      (index % 4 < 2 ? requests : requests.toReversed()).map((send) => send()),
    );
    expect(responses.flatMap(({ error, status }) => (error ? [status] : []))).toEqual([409]);
    expect(await listing.seller.getRow(listing.pinId)).toMatchObject({ quantity: 1, reservedQuantity: 1 });
  }
});

test('a third collector can neither read nor change a trade', async () => {
  const { path, applyAction } = await createTrade('in_progress');
  const otherCollector = await createSyncClient(server);
  const responses = [
    await otherCollector.get(path),
    await applyAction(otherCollector, 'cancel'),
    await otherCollector.post(`${path}/receipt`),
  ];
  expect(responses.map(({ status }) => status)).toEqual([404, 404, 404]);
});
