// Pulling changes: cursors, pages, and the catalog pins that a device caches.
import { eq } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { createPin, createPinSet } from '../../testing/fixtures.ts';
import { startTestServer } from '../../testing/test-server.ts';
import { markPinsChanged } from '../catalog/pin-revisions.ts';
import type { Pin } from '../catalog/schemas.ts';
import { pins } from '../catalog/tables.ts';
import { collectionRevisions } from '../collection/tables.ts';
import { changeQuantity, createSyncClient } from './testing/sync-client.ts';

const server = await startTestServer();
const largeSetIds = listIds((await createPinSet(server, 600)).pins);
let client: Awaited<ReturnType<typeof createSyncClient>>;

beforeEach(async () => {
  client = await createSyncClient(server);
});

function listIds(items: Pin[]): string[] {
  return items.map((pin) => pin.id).sort();
}

function updatePin(pinId: string, values: Partial<typeof pins.$inferInsert>): Promise<void> {
  return server.database.transaction(async (transaction) => {
    await transaction.update(pins).set(values).where(eq(pins.id, pinId));
    await markPinsChanged(transaction, [pinId]);
  });
}

async function pullAllPages(startCursor: string | null = null) {
  const pages = [await client.pull(startCursor)];
  while (pages.at(-1)?.hasMore) pages.push(await client.pull(pages.at(-1)?.cursor));
  return pages;
}

test('a new account is empty', async () => {
  expect(await client.pull()).toMatchObject({
    changes: { entries: [], boards: [] },
    pins: [],
    hasMore: false,
  });
});

test('a cursor returns only later changes', async () => {
  const [first, second] = [await createPin(server), await createPin(server)];
  await client.push([changeQuantity(first.id, 1)]);
  const { cursor } = await client.pull();
  await client.push([changeQuantity(second.id, 1)]);
  expect(await client.pull(cursor)).toMatchObject({
    isReset: false,
    changes: { entries: [{ pinId: second.id }] },
    pins: [second],
  });
});

test("another collector's rows are never returned", async () => {
  const other = await createSyncClient(server);
  await other.createBoard(true, [(await createPin(server)).id]);
  const { changes } = await client.pull((await other.pull()).cursor);
  expect(changes).toEqual({ entries: [], boards: [], deletedBoardIds: [] });
});

test('one owned pin delivers its whole set, even one larger than a page', async () => {
  await client.push(largeSetIds.slice(0, 1).map((pinId) => changeQuantity(pinId, 1)));
  expect(listIds((await client.pull()).pins)).toEqual(largeSetIds);
});

test('pages deliver every row, also one that changes between pages', async () => {
  for (let start = 0; start < largeSetIds.length; start += 100) {
    await client.push(
      largeSetIds.slice(start, start + 100).map((pinId) => ({ type: 'setWish', pinId, priority: 'high' })),
    );
  }
  const firstPage = await client.pull();
  await client.push(largeSetIds.slice(-1).map((pinId) => changeQuantity(pinId, 1)));
  const pages = [firstPage, ...(await pullAllPages(firstPage.cursor))];

  expect(firstPage.hasMore).toBe(true);
  expect(pages.flatMap((page) => page.changes.entries.map((entry) => entry.pinId)).sort()).toEqual(
    largeSetIds,
  );
});

test('a change to a missing pin of a cached set is delivered, and one to another pin is not', async () => {
  const set = await createPinSet(server, 1);
  const missingPin = await createPin(server, { setId: set.id });
  const unrelatedPin = await createPin(server);
  await client.push(set.pins.map((pin) => changeQuantity(pin.id, 1)));
  const { cursor } = await client.pull();
  await updatePin(missingPin.id, { name: 'Renamed' });
  await updatePin(unrelatedPin.id, { name: 'Unrelated' });
  expect((await client.pull(cursor)).pins).toMatchObject([{ id: missingPin.id, name: 'Renamed' }]);
});

test('an owned pin that moves to a set delivers that set', async () => {
  const [set, pin] = [await createPinSet(server, 2), await createPin(server)];
  await client.push([changeQuantity(pin.id, 1)]);
  const { cursor } = await client.pull();
  await updatePin(pin.id, { setId: set.id });
  expect(listIds((await client.pull(cursor)).pins)).toEqual(listIds([...set.pins, pin]));
});

test('catalog changes larger than a page arrive in several pages', async () => {
  await client.push(largeSetIds.slice(0, 1).map((pinId) => changeQuantity(pinId, 1)));
  const { cursor } = await client.pull();
  await server.database.transaction((transaction) => markPinsChanged(transaction, largeSetIds));
  const pages = await pullAllPages(cursor);
  expect(pages).toHaveLength(2);
  expect([...new Set(listIds(pages.flatMap((page) => page.pins)))]).toEqual(largeSetIds);
});

test('a cursor from before a restore causes a full pull, even when its revision number is in use again', async () => {
  const pin = await createPin(server);
  await client.push([changeQuantity(pin.id, 1)]);
  const { cursor } = await client.pull();
  await server.database.delete(collectionRevisions).where(eq(collectionRevisions.userId, client.id));
  await client.push([changeQuantity(pin.id, 1)]);
  expect(await client.pull(cursor)).toMatchObject({
    isReset: true,
    changes: { entries: [{ pinId: pin.id }] },
  });
});

test('a cursor in the format of release 1.0.0 is accepted', async () => {
  await client.push([changeQuantity((await createPin(server)).id, 1)]);
  const [stored] = await server.database
    .select()
    .from(collectionRevisions)
    .where(eq(collectionRevisions.userId, client.id));
  expect(await client.pull(`1.1.${stored?.token}`)).toMatchObject({
    isReset: false,
    changes: { entries: [] },
  });
});

test('a malformed cursor causes a full pull', async () => {
  expect(await client.pull('99999999999999999999.x')).toMatchObject({ isReset: true });
});
