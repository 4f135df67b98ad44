import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createPin } from '../../testing/fixtures.ts';
import { startTestServer } from '../../testing/test-server.ts';
import { getPin, loadPins } from './load-pins.ts';
import { markPinsChanged } from './pin-revisions.ts';
import { pins } from './tables.ts';

const server = await startTestServer();
const { database } = server;

test('a cached pin is read again once its revision has changed', async () => {
  const { id } = await createPin(server, { name: 'Before' });
  await database.transaction(async (transaction) => {
    await transaction.update(pins).set({ name: 'After' }).where(eq(pins.id, id));
    await markPinsChanged(transaction, [id]);
  });
  expect((await getPin(database, id)).name).toBe('After');
});

test('a cached pin that has been deleted is not returned', async () => {
  const { id } = await createPin(server);
  await database.delete(pins).where(eq(pins.id, id));
  expect(await loadPins(database, [id])).toEqual([]);
});
