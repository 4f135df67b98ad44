// Reservations and sales, and how they meet a device's offline edits.
import { beforeEach, expect, test } from 'vitest';
import { createPin } from '../../testing/fixtures.ts';
import { startTestServer } from '../../testing/test-server.ts';
import { changeQuantity, createSyncClient } from '../sync/testing/sync-client.ts';
import { adjustOwnedPin, type OwnedPinAdjustment } from './adjust-owned-pin.ts';

const server = await startTestServer();
const { id: pinId } = await createPin(server);
let client: Awaited<ReturnType<typeof createSyncClient>>;

beforeEach(async () => {
  client = await createSyncClient(server);
  await client.push([changeQuantity(pinId, 3)], 60_000);
});

function adjust(deltas: Pick<OwnedPinAdjustment, 'quantityDelta' | 'reservedDelta'>): Promise<void> {
  return server.database.transaction((transaction) =>
    adjustOwnedPin(
      transaction,
      { userId: client.id, pinId, condition: 'new', ...deltas },
      server.clock.now(),
    ),
  );
}

test('reserved units cannot be removed', async () => {
  await adjust({ reservedDelta: 2 });
  expect(await client.push([changeQuantity(pinId, -2), changeQuantity(pinId, -1)])).toEqual([
    'units_reserved',
    null,
  ]);
});

test('concurrent reservations never exceed the quantity', async () => {
  const outcomes = await Promise.allSettled(Array.from({ length: 8 }, () => adjust({ reservedDelta: 1 })));
  expect(outcomes.filter((outcome) => outcome.status === 'fulfilled')).toHaveLength(3);
});

test('a sale reaches the next pull', async () => {
  await adjust({ reservedDelta: 3 });
  const { cursor } = await client.pull();
  await adjust({ quantityDelta: -3, reservedDelta: -3 });
  expect((await client.pull(cursor)).changes.entries).toMatchObject([
    { rows: [{ quantity: 0, reservedQuantity: 0 }] },
  ]);
});

test('owning 3 and adding one offline while one sells ends at 3', async () => {
  await adjust({ quantityDelta: -1 });
  await client.push([changeQuantity(pinId, 1)], 30_000);
  expect(await client.getRow(pinId)).toMatchObject({ quantity: 3 });
});

test('an offline change of condition does not bring back a sold unit', async () => {
  await adjust({ quantityDelta: -1 });
  await client.push(
    [{ type: 'changeCondition', pinId, condition: 'new', targetCondition: 'used', quantity: 3 }],
    30_000,
  );
  expect((await client.getEntry(pinId))?.rows).toMatchObject([{ quantity: 0 }, { quantity: 2 }]);
});

test('a change of condition that races with a sale does not bring back the sold unit', async () => {
  await adjust({ reservedDelta: 1 });
  await Promise.all([
    client.push(
      [{ type: 'changeCondition', pinId, condition: 'new', targetCondition: 'used', quantity: 2 }],
      30_000,
    ),
    adjust({ quantityDelta: -1, reservedDelta: -1 }),
  ]);
  expect((await client.getEntry(pinId))?.rows).toMatchObject([{ quantity: 0 }, { quantity: 2 }]);
});

test('unlike a sale, a removal leaves the units that an earlier change of condition moved', async () => {
  await client.push([changeQuantity(pinId, -3)]);
  await client.push(
    [{ type: 'changeCondition', pinId, condition: 'new', targetCondition: 'used', quantity: 1 }],
    30_000,
  );
  expect((await client.getEntry(pinId))?.rows).toMatchObject([{ quantity: 0 }, { quantity: 1 }]);
});
