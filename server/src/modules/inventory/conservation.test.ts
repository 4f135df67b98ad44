// A seeded mix of sales, trades, cancellations and offline edits, several at once, over a few scarce units.
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { getFakePaymentRef } from '../../../dev/payments/fake-processor.ts';
import { createSeededRandom } from '../../../dev/seeded-random.ts';
import { MINUTE_MS } from '../../clock.ts';
import { getOnlyRow } from '../../db/queries.ts';
import { createPin } from '../../testing/fixtures.ts';
import type { TestResponse } from '../../testing/test-client.ts';
import { startTestServer } from '../../testing/test-server.ts';
import type { CollectionEdit } from '../collection/schemas.ts';
import { ADDRESS, createMarketFixtures } from '../orders/testing/market-fixtures.ts';
import { changeQuantity } from '../sync/testing/sync-client.ts';
import { createOfferInput, markForTrade } from '../trades/testing/trade-fixtures.ts';
import { EditHistory, type UnitEdit } from './testing/edit-history.ts';
import { loadLedger } from './testing/ledger.ts';

const ROUND_COUNT = 100;
const CONCURRENT_STEP_COUNT = 3;
const UNIT_EDIT_COUNT = 5;
const INITIAL_QUANTITY = 2;
const MAX_EDIT_AGE_MS = 60 * MINUTE_MS;
const TEST_TIMEOUT_MS = 180_000;

const server = await startTestServer();
const market = createMarketFixtures(server);
const { database, fakeProcessor } = server;

/** Three collectors who each own, list and offer every unit of two pins. */
async function createScenario(seed: number) {
  const random = createSeededRandom(seed);
  const pickItem = <Item>(items: Item[]) => items[Math.floor(random(0, items.length))];
  const collectors = await Promise.all([1, 2, 3].map(() => market.createSeller()));
  const pinIds = [(await createPin(server)).id, (await createPin(server)).id];
  for (const seller of collectors) {
    for (const pinId of pinIds) {
      await market.createListing({
        seller,
        pinId,
        kind: pickItem(['sale', 'both'] as const),
        quantity: INITIAL_QUANTITY,
      });
      await seller.push([markForTrade(pinId, INITIAL_QUANTITY)]);
    }
  }
  // Every late edit is dated after these first units were added.
  server.clock.advance(MAX_EDIT_AGE_MS);
  const pickPinId = () => pickItem(pinIds) ?? '';
  function pickPair() {
    const first = getOnlyRow(collectors.slice(random(0, collectors.length)));
    const second = getOnlyRow(
      collectors.filter((other) => other !== first).slice(random(0, collectors.length - 1)),
    );
    return [first, second] as const;
  }
  const getCollector = (id: string) => getOnlyRow(collectors.filter((collector) => collector.id === id));
  return {
    random,
    pickItem,
    pickPinId,
    pickPair,
    getCollector,
    pinIds,
    histories: new Map<string, EditHistory>(),
    userIds: collectors.map(({ id }) => id),
  };
}

type Scenario = Awaited<ReturnType<typeof createScenario>>;
type Ledger = Awaited<ReturnType<typeof loadLedger>>;
/** A step draws its random choices before its first await. It may be refused, but must not fail. */
type Step = (scenario: Scenario, ledger: Ledger) => Promise<TestResponse<unknown> | void>;

const checkOut: Step = async ({ pickPair, pickItem }, ledger) => {
  const [buyer, seller] = pickPair();
  const listing = pickItem(ledger.listings.filter(({ sellerId }) => sellerId === seller.id));
  await buyer.put(`/cart/items/${listing?.id}`, { quantity: 1 });
  const checkout = { sellerId: seller.id, address: ADDRESS };
  const { error } = await buyer.post('/orders', { ...checkout, expectedTotalCents: 0 });
  return buyer.post('/orders', { ...checkout, expectedTotalCents: error?.totalCents ?? 0 });
};

const advanceOrder: Step = async ({ random, pickItem, getCollector }, ledger) => {
  const order = pickItem(
    ledger.orders.filter(({ status }) => status === 'pending_payment' || status === 'paid'),
  );
  if (!order) return;
  if (order.status === 'paid') return getCollector(order.sellerId).post(`/orders/${order.id}/refund`);
  if (random() < 0.4) return getCollector(order.buyerId).post(`/orders/${order.id}/cancellation`);
  await fakeProcessor.changeState(getFakePaymentRef(order.id), 'open', 'paid');
  await fakeProcessor.sendWebhook(order.id);
};

const sendOffer: Step = ({ pickPair, pickPinId }) => {
  const [proposer, recipient] = pickPair();
  return proposer.post('/trades', createOfferInput(recipient.id, pickPinId(), pickPinId()));
};

const advanceTrade: Step = async ({ random, pickItem, getCollector }, ledger) => {
  const trade = pickItem(
    ledger.trades.filter(({ status }) => ['offered', 'accepted', 'in_progress'].includes(status)),
  );
  if (!trade) return;
  const path = `/trades/${trade.id}`;
  const [proposer, recipient] = [getCollector(trade.proposerId), getCollector(trade.recipientId)];
  const isEnding = random() < 0.3;
  if (trade.status === 'offered')
    return recipient.post(`${path}/actions`, { action: isEnding ? 'decline' : 'accept' });
  if (trade.status === 'in_progress') return recipient.post(`${path}/receipt`);
  return isEnding ? proposer.post(`${path}/actions`, { action: 'cancel' }) : proposer.post(`${path}/receipt`);
};

/** A late edit replays the pin's history, which must not undo a concurrent sale. */
const pushLateTradeQuantity: Step = async ({ random, pickPair, pickPinId }) => {
  const edit = markForTrade(pickPinId(), Math.floor(random(0, 4)));
  await pickPair()[0].push([edit], Math.floor(random(0, MAX_EDIT_AGE_MS)));
};

const STEPS = [
  checkOut,
  advanceOrder,
  advanceOrder,
  sendOffer,
  sendOffer,
  advanceTrade,
  advanceTrade,
  advanceTrade,
  pushLateTradeQuantity,
];

const UNIT_EDITS: Omit<UnitEdit, 'editedAt'>[] = [
  { target: 'new' },
  { target: 'new' },
  { source: 'new' },
  { source: 'new' },
  { source: 'used' },
  { source: 'new', target: 'used' },
  { source: 'used', target: 'new' },
];

function toCollectionEdit(pinId: string, { source, target }: UnitEdit): CollectionEdit {
  return source && target
    ? { type: 'changeCondition', pinId, condition: source, targetCondition: target, quantity: 1 }
    : changeQuantity(pinId, source ? -1 : 1, source ?? target);
}

/**
 * Adds, removes and moves units of one pin at random times in the last hour, and returns the change that should
 * result. It runs alone, so that the history which the edits join is known.
 */
async function pushUnitEdits({ random, pickItem, pickPair, pickPinId, histories }: Scenario, ledger: Ledger) {
  const [collector] = pickPair();
  const pinId = pickPinId();
  // Each reservation or transfer changes the key, and so starts a new history.
  const key = [collector.id, pinId, ledger.countAdjustments(collector.id, pinId)].join();
  const history = histories.get(key) ?? new EditHistory(ledger.listOwnedRows(collector.id, pinId));
  histories.set(key, history);

  let delta = 0;
  for (let index = 0; index < UNIT_EDIT_COUNT; index++) {
    const editedAt = server.clock.now().getTime() - Math.floor(random(0, MAX_EDIT_AGE_MS));
    const edit = { ...pickItem(UNIT_EDITS), editedAt };
    const expected = history.addEdit(edit);
    const { results } = await collector.pushMutations([
      { id: randomUUID(), editedAt, edit: toCollectionEdit(pinId, edit) },
    ]);
    expect(results).toMatchObject([{ rejectionCode: expected.rejectionCode }]);
    delta += expected.delta;
  }
  return { userId: collector.id, pinId, delta };
}

test.each([1, 2, 3])(
  'with seed %i, no unit is ever promised twice or lost',
  async (seed) => {
    const scenario = await createScenario(seed);
    const { userIds, pinIds } = scenario;
    const edits = userIds.flatMap((userId) =>
      pinIds.map((pinId) => ({ userId, pinId, delta: INITIAL_QUANTITY })),
    );
    let ledger = await loadLedger(database, userIds);

    for (let round = 0; round < ROUND_COUNT; round++) {
      server.clock.advance(2_000);
      if (round % 4 === 3) edits.push(await pushUnitEdits(scenario, ledger));
      const responses = await Promise.all(
        Array.from({ length: CONCURRENT_STEP_COUNT }, async () =>
          scenario.pickItem(STEPS)?.(scenario, ledger),
        ),
      );
      expect(responses.filter((response) => response && response.status >= 500)).toEqual([]);

      ledger = await loadLedger(database, userIds);
      for (const row of ledger.rows) {
        expect(row.reservedQuantity, `round ${round}`).toBe(ledger.countPromisedUnits(row));
        expect(row.reservedQuantity, `round ${round}`).toBeLessThanOrEqual(row.quantity);
      }
      for (const listing of ledger.listings) {
        expect(listing.reservedQuantity, `round ${round}`).toBe(
          ledger.countPromisedUnits({ listingId: listing.id }),
        );
      }
      for (const userId of userIds) {
        for (const pinId of pinIds) {
          const editedQuantity = edits.reduce(
            (sum, edit) => sum + (edit.userId === userId && edit.pinId === pinId ? edit.delta : 0),
            0,
          );
          expect(ledger.countOwnedUnits(userId, pinId), `round ${round}`).toBe(
            editedQuantity + ledger.countTransferredUnits(userId, pinId),
          );
        }
      }
    }
    expect(ledger.trades.map(({ status }) => status)).toContain('completed');
    expect(ledger.orders.some(({ paidAt }) => paidAt)).toBe(true);
  },
  TEST_TIMEOUT_MS,
);
