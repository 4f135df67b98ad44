import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../../clock.ts';
import type { Page } from '../../http/pagination.ts';
import { createCollector } from '../../testing/fixtures.ts';
import { startTestServer } from '../../testing/test-server.ts';
import { ownedPins } from '../collection/tables.ts';
import { type ReportDecision, reports } from '../moderation/tables.ts';
import { ADDRESS, createMarketFixtures } from '../orders/testing/market-fixtures.ts';
import { changeQuantity } from '../sync/testing/sync-client.ts';
import type { Trade } from './schemas.ts';
import { createTradeFixtures } from './testing/trade-fixtures.ts';

const server = await startTestServer();
const { createTrade } = createTradeFixtures(server);
const market = createMarketFixtures(server);
const moderator = await createCollector(server, { role: 'moderator' });

const listReports = (tradeId: string) =>
  server.database.select().from(reports).where(eq(reports.targetId, tradeId));

async function decideTrade(tradeId: string, decision: ReportDecision): Promise<void> {
  const [report] = await listReports(tradeId);
  expect(
    (await moderator.post(`/moderation/reports/${report?.id}/decision`, { decision })).error,
  ).toBeUndefined();
}

describe('when both sides have confirmed receipt', () => {
  test('the units have moved, and the kept duplicate is not for trade', async () => {
    const { proposer, recipient, proposerPinId, recipientPinId } = await createTrade('completed');
    expect([
      await proposer.getRow(proposerPinId),
      await proposer.getRow(recipientPinId),
      await recipient.getRow(proposerPinId),
    ]).toMatchObject([
      { quantity: 1, tradeQuantity: 0, reservedQuantity: 0 },
      { quantity: 1 },
      { quantity: 1 },
    ]);
  });

  test('a received pin leaves the wishlist', async () => {
    const { proposer, recipientPinId, confirmBoth } = await createTrade('accepted');
    await proposer.push([{ type: 'setWish', pinId: recipientPinId, priority: 'grail' }]);
    await confirmBoth();
    expect((await proposer.getEntry(recipientPinId))?.wish).toBeNull();
  });

  test('a trade listing of the last unit is sold', async () => {
    const listing = await market.createListing({ kind: 'trade', priceCents: null });
    await createTrade('completed', { recipient: listing.seller, recipientPinId: listing.pinId });
    expect((await listing.load()).status).toBe('sold');
  });

  test('the addresses are erased', async () => {
    const { confirmBoth, load } = await createTrade('in_progress');
    await confirmBoth();
    expect(await load()).toMatchObject({ ownSide: { address: null }, partnerSide: { address: null } });
  });

  test('the trade is in the past list only', async () => {
    const { proposer } = await createTrade('completed');
    const countTrades = async (list: string) =>
      (await proposer.get<Page<Trade>>(`/trades?list=${list}`)).body.items.length;
    expect([await countTrades('active'), await countTrades('past')]).toEqual([0, 1]);
  });
});

test('a completion that would exceed the quantity limit moves nothing', async () => {
  const { proposer, recipient, recipientPinId, confirmBoth } = await createTrade('accepted');
  await proposer.push([changeQuantity(recipientPinId, 999)]);
  expect((await confirmBoth()).flatMap(({ error }) => error?.code ?? [])).toEqual(['quantity_limit']);
  expect(await recipient.getRow(recipientPinId)).toMatchObject({ quantity: 2, reservedQuantity: 1 });
});

test('cancelling releases the units', async () => {
  const { proposer, recipient, proposerPinId, applyAction } = await createTrade('accepted');
  await applyAction(recipient, 'cancel');
  expect(await proposer.getRow(proposerPinId)).toMatchObject({ tradeQuantity: 1, reservedQuantity: 0 });
});

test('nobody can cancel once a side has sent', async () => {
  const { recipient, applyAction } = await createTrade('in_progress');
  expect((await applyAction(recipient, 'cancel')).error?.code).toBe('invalid_transition');
});

test('a side cannot send before it has the other’s address', async () => {
  const { path, proposer } = await createTrade('accepted');
  expect((await proposer.put(`${path}/shipment`, { trackingNote: '' })).error?.code).toBe(
    'invalid_transition',
  );
});

test('an address cannot change after pins were sent to it', async () => {
  const { path, recipient } = await createTrade('in_progress');
  expect((await recipient.put(`${path}/address`, { address: ADDRESS })).error?.code).toBe(
    'invalid_transition',
  );
});

test('each step notifies the other side', async () => {
  const { recipient } = await createTrade('in_progress');
  const { items } = (await recipient.get<Page<{ summary: string }>>('/activity')).body;
  expect(items.map(({ summary }) => summary).sort()).toEqual([
    'added their address for your trade',
    'sent their pins for your trade',
    'sent you a trade offer',
  ]);
});

test.each([
  [29, 'in_progress', 0],
  [30, 'in_review', 1],
])(
  'after %i days without progress a trade is %s, with %i reports',
  async (days, expectedStatus, reportCount) => {
    const { id, load } = await createTrade('in_progress');
    server.clock.advance(days * DAY_MS);
    await server.runDueJobs();
    await server.runDueJobs();
    expect([(await load()).status, (await listReports(id)).length]).toEqual([expectedStatus, reportCount]);
  },
);

test.each([
  ['complete', 'completed', { quantity: 1, reservedQuantity: 0 }],
  ['cancel', 'cancelled', { quantity: 2, reservedQuantity: 0 }],
  ['dismiss', 'in_progress', { quantity: 2, reservedQuantity: 1 }],
] as const)('a moderator’s %s leaves a reported trade %s', async (decision, expectedStatus, expectedRow) => {
  const { id, proposer, proposerPinId, load } = await createTrade('in_progress');
  await proposer.post('/reports', { targetType: 'trade', targetId: id, reason: 'Nothing arrived' });
  await decideTrade(id, decision);
  expect([(await load()).status, await proposer.getRow(proposerPinId)]).toMatchObject([
    expectedStatus,
    expectedRow,
  ]);
});

test('neither a moderator nor the trade’s card receives an address', async () => {
  const { id, proposer, conversationId } = await createTrade('in_progress');
  await proposer.post('/reports', { targetType: 'trade', targetId: id, reason: 'Nothing arrived' });
  for (const response of [
    await moderator.get('/moderation/reports'),
    await proposer.get(`/conversations/${conversationId}/messages`),
  ]) {
    expect(response.status).toBe(200);
    expect(JSON.stringify(response.body)).not.toContain(ADDRESS.line1);
  }
});

test.each([
  ['offered', 'cancelled', 0],
  ['accepted', 'cancelled', 0],
  ['in_progress', 'in_progress', 1],
] as const)('a block leaves an %s trade %s', async (status, expectedStatus, expectedReservedQuantity) => {
  const { proposer, recipient, proposerPinId, load } = await createTrade(status);
  await recipient.put(`/me/blocks/${proposer.id}`);
  expect((await load()).status).toBe(expectedStatus);
  expect((await proposer.getRow(proposerPinId))?.reservedQuantity).toBe(expectedReservedQuantity);
});

describe('when a side deletes its account', () => {
  test.each([
    ['offered', 'cancelled'],
    ['accepted', 'cancelled'],
    ['in_progress', 'in_review'],
  ] as const)('an %s trade is %s', async (status, expectedStatus) => {
    const { recipient, load } = await createTrade(status);
    await recipient.delete('/me');
    expect((await load()).status).toBe(expectedStatus);
  });

  test.each([
    ['complete', 1],
    ['cancel', 2],
  ] as const)(
    'a moderator’s %s changes only the remaining collection',
    async (decision, expectedQuantity) => {
      const { id, proposer, recipient, proposerPinId } = await createTrade('in_progress');
      await recipient.delete('/me');
      await decideTrade(id, decision);
      expect(await server.database.$count(ownedPins, eq(ownedPins.userId, recipient.id))).toBe(0);
      expect(await proposer.getRow(proposerPinId)).toMatchObject({
        quantity: expectedQuantity,
        reservedQuantity: 0,
      });
    },
  );
});

test('a reserved unit leaves its owner’s trade list', async () => {
  const { proposer } = await createTrade('accepted');
  const { body } = await server.guest.get(`/collectors/${proposer.id}/pins?list=trade`);
  expect(body).toMatchObject({ items: [] });
});
