import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../../clock.ts';
import type { Page } from '../../http/pagination.ts';
import { createCollector, type TestCollector } from '../../testing/fixtures.ts';
import { interleaveRequests } from '../../testing/table-lock.ts';
import { startTestServer } from '../../testing/test-server.ts';
import type { Comment } from '../listings/schemas.ts';
import type { TradingLocation } from '../locations/schemas.ts';
import { createMessage } from '../messages/testing/create-message.ts';
import { createMarketFixtures } from '../orders/testing/market-fixtures.ts';
import { setRole } from '../users/account-status.ts';
import type { AuditEntry, Report } from './schemas.ts';
import type { ReportDecision, ReportTargetType } from './tables.ts';

const server = await startTestServer();
const market = createMarketFixtures(server);
const moderator = await createCollector(server, { role: 'moderator' });

async function findReports(reason: string) {
  const { items } = (await moderator.get<Page<Report>>('/moderation/reports?limit=100')).body;
  return items.filter((report) => report.reason === reason);
}

/** The target's id serves as the reason, by which the report is found again. */
async function fileReport(targetType: ReportTargetType, targetId: string, reporter?: TestCollector) {
  await (reporter ?? (await createCollector(server))).post('/reports', {
    targetType,
    targetId,
    reason: targetId,
  });
  const [report] = await findReports(targetId);
  return {
    report,
    decide: (decision: ReportDecision) =>
      moderator.post(`/moderation/reports/${report?.id}/decision`, { decision }),
  };
}

async function suspendSeller() {
  const listing = await market.createListing();
  await (await fileReport('profile', listing.seller.id)).decide('suspend');
  return listing;
}

describe('a report', () => {
  test('shows the moderator its target and the decisions that apply', async () => {
    const listing = await market.createListing({ description: 'Too good to be true' });
    expect((await fileReport('listing', listing.id)).report).toMatchObject({
      target: { text: 'Too good to be true', owner: { id: listing.seller.id } },
      decisions: ['remove', 'suspend', 'dismiss'],
    });
  });

  test('sent twice by one collector is queued once', async () => {
    const [listing, reporter] = [await market.createListing(), await createCollector(server)];
    await fileReport('listing', listing.id, reporter);
    await fileReport('listing', listing.id, reporter);
    expect(await findReports(listing.id)).toHaveLength(1);
  });

  test('is closed together with the other reports of its target', async () => {
    const listing = await market.createListing();
    await fileReport('listing', listing.id);
    await (await fileReport('listing', listing.id)).decide('dismiss');
    expect(await findReports(listing.id)).toEqual([]);
  });

  test('is decided once when two moderators act at the same time', async () => {
    const { decide } = await fileReport('listing', (await market.createListing()).id);
    const responses = await Promise.all([decide('remove'), decide('dismiss')]);
    expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
  });

  test('stays open after a decision that does not apply to it', async () => {
    const listing = await market.createListing();
    await (await fileReport('listing', listing.id)).decide('refund');
    expect(await findReports(listing.id)).toHaveLength(1);
  });

  test('of someone else’s message is refused', async () => {
    const message = await createMessage(
      await createCollector(server),
      await createCollector(server),
      'Private',
    );
    expect((await fileReport('message', message.id)).report).toBeUndefined();
  });

  test('of someone else’s order is refused', async () => {
    expect((await fileReport('order', (await market.createOrder('paid')).id)).report).toBeUndefined();
  });
});

describe('removing', () => {
  test('a listing takes it off the market', async () => {
    const listing = await market.createListing();
    await (await fileReport('listing', listing.id)).decide('remove');
    expect((await server.guest.get(listing.path)).error?.code).toBe('listing_removed');
  });

  test('a comment hides it', async () => {
    const listing = await market.createListing();
    const comment = await (
      await createCollector(server)
    ).post<Comment>(`${listing.path}/comments`, { body: 'Spam' });
    await (await fileReport('comment', comment.body.id)).decide('remove');
    expect((await server.guest.get<Page<Comment>>(`${listing.path}/comments`)).body.items).toEqual([]);
  });

  test('a message erases its text', async () => {
    const recipient = await createCollector(server);
    const message = await createMessage(await createCollector(server), recipient, 'Rude words');
    await (await fileReport('message', message.id, recipient)).decide('remove');
    expect((await recipient.get(`/conversations/${message.conversationId}/messages`)).body).toMatchObject({
      items: [{ body: '' }],
    });
  });

  test('a profile’s content leaves its handle', async () => {
    const collector = await createCollector(server, { displayName: 'Rude name', bio: 'Rude bio' });
    await (await fileReport('profile', collector.id)).decide('remove');
    expect((await collector.get('/me')).body).toMatchObject({
      profile: { displayName: collector.handle, bio: '' },
    });
  });

  test('is written to the audit log', async () => {
    const listing = await market.createListing();
    await (await fileReport('listing', listing.id)).decide('remove');
    const { items } = (await moderator.get<Page<AuditEntry>>('/moderation/audit-entries?limit=100')).body;
    expect(items.find(({ targetId }) => targetId === listing.id)).toMatchObject({
      action: 'remove',
      moderator: { id: moderator.id },
    });
  });
});

describe('a problem with a shipped order', () => {
  async function reportOrder() {
    const order = await market.createOrder('shipped');
    const { decide } = await fileReport('order', order.id, order.buyer);
    server.clock.advance(22 * DAY_MS);
    return { order, decide };
  }

  test('pauses its automatic completion', async () => {
    const { order } = await reportOrder();
    await server.runDueJobs();
    expect((await order.load()).status).toBe('shipped');
  });

  test('once dismissed, lets it complete', async () => {
    const { order, decide } = await reportOrder();
    await decide('dismiss');
    await server.runDueJobs();
    expect((await order.load()).status).toBe('completed');
  });

  test('can be refunded', async () => {
    const { order, decide } = await reportOrder();
    await decide('refund');
    await server.runDueJobs();
    expect(await order.getPaymentState()).toBe('refunded');
  });

  test('can be refunded while its buyer repeats the report', async () => {
    const { order, decide } = await reportOrder();
    const repeatReport = () =>
      order.buyer.post('/reports', { targetType: 'order', targetId: order.id, reason: 'Still missing' });
    expect(await interleaveRequests(server, 'orders', repeatReport, () => decide('refund'))).toEqual([
      204, 204,
    ]);
  });

  test('is filed automatically for a chargeback', async () => {
    const order = await market.createOrder('shipped');
    await server.fakeProcessor.changeState(order.paymentRef, 'paid', 'disputed');
    await server.fakeProcessor.sendWebhook(order.id);
    expect(await findReports('The payment was disputed at the card processor')).toMatchObject([
      { reporter: null, targetType: 'order' },
    ]);
  });
});

describe('a suspended collector', () => {
  test('cannot write where others see it', async () => {
    const { seller } = await suspendSeller();
    const other = await market.createListing();
    expect((await seller.post(`${other.path}/comments`, { body: 'Hello' })).error?.code).toBe(
      'account_suspended',
    );
  });

  test('has no profile for others to see', async () => {
    const { seller } = await suspendSeller();
    expect((await server.guest.get(`/collectors/${seller.id}`)).status).toBe(404);
  });

  test('still syncs their own collection', async () => {
    expect(await (await suspendSeller()).getOwnedQuantity()).toBe(1);
  });

  test('has their listings paused, also after being reinstated', async () => {
    const listing = await suspendSeller();
    await moderator.delete(`/moderation/suspensions/${listing.seller.id}`);
    expect((await listing.load()).status).toBe('paused');
  });

  test('writes again once reinstated', async () => {
    const { seller } = await suspendSeller();
    await moderator.delete(`/moderation/suspensions/${seller.id}`);
    expect(
      (await seller.post(`${(await market.createListing()).path}/comments`, { body: 'Hello' })).status,
    ).toBe(200);
  });
});

test.each([
  [true, 1],
  [false, 0],
])(
  'a suggested location reviewed with isApproved %s is on the map %d times',
  async (isApproved, expectedCount) => {
    const input = {
      name: 'Library meetup',
      type: 'event',
      lat: 28.5,
      lng: -81.4,
      hoursNote: '',
      pinsNote: '',
    };
    const { id } = (await (await createCollector(server)).post<TradingLocation>('/locations', input)).body;
    await moderator.post(`/moderation/locations/${id}/review`, { isApproved });
    const { items } = (await server.guest.get<Page<TradingLocation>>('/locations')).body;
    expect(items.filter((location) => location.id === id)).toHaveLength(expectedCount);
  },
);

test('granting the role opens the queues to an existing session', async () => {
  const collector = await createCollector(server);
  await setRole(server.database, collector.handle, 'moderator');
  expect((await collector.get('/moderation/reports')).status).toBe(200);
});
