import { z } from '@hono/zod-openapi';
import { expect, test } from 'vitest';
import { pins } from '../modules/catalog/tables.ts';
import { createPin } from '../testing/fixtures.ts';
import { createTestClient } from '../testing/test-client.ts';
import { startTestServer } from '../testing/test-server.ts';
import { definePageStatement, orderByTime } from './pagination.ts';
import { consumeRateLimit } from './rate-limit.ts';

const server = await startTestServer();

test('the health check answers 200 when the database is reachable', async () => {
  expect((await server.guest.get('/health')).status).toBe(200);
});

test('an unknown route answers in the error shape', async () => {
  const { error } = await server.guest.get('/unknown');
  expect(error?.code).toBe('not_found');
  expect(z.uuid().safeParse(error?.requestId).success).toBe(true);
});

test('an unknown token is refused on a route that guests may call', async () => {
  const { error } = await createTestClient(server.url, 'unknown').get('/health');
  expect(error?.code).toBe('unauthorized');
});

test('a rate limit admits exactly its count of concurrent calls', async () => {
  const limit = { name: 'test', maxCount: 5, windowSeconds: 60 };
  const results = await Promise.allSettled(
    Array.from({ length: 20 }, () => consumeRateLimit(server.database, limit, 'subject')),
  );
  expect(results.filter((result) => result.status === 'fulfilled')).toHaveLength(5);
});

const selectPinPage = definePageStatement(orderByTime('desc', pins.createdAt, pins.id), (executor, keyset) =>
  executor
    .select({ id: pins.id, sortKey: keyset.sortKey })
    .from(pins)
    .where(keyset.where)
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit),
);

test('keyset pages cover rows with equal timestamps exactly once', async () => {
  const createdPins = await Promise.all(Array.from({ length: 5 }, () => createPin(server)));
  const listedIds: string[] = [];
  let cursor: string | undefined;
  do {
    const page = await selectPinPage(server.database, { limit: 2, cursor }, {});
    listedIds.push(...page.items.map((item) => item.id));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  expect(listedIds.toSorted()).toEqual(createdPins.map((pin) => pin.id).toSorted());
});

test('a cursor in the format of release 1.0.0 continues its list', async () => {
  const createdAt = new Date('2020-01-01T00:00:00.123Z');
  const olderPin = await createPin(server, { createdAt: new Date('2019-01-01') });
  const { id } = await createPin(server, { createdAt });
  const cursor = Buffer.from(`["2020-01-01T00:00:00.123+00:00","${id}"]`).toString('base64url');
  const { items } = await selectPinPage(server.database, { limit: 2, cursor }, {});
  expect(items).toMatchObject([{ id: olderPin.id }]);
});

test('running the due jobs deletes expired rate limits', async () => {
  const limit = { name: 'expiring', maxCount: 1, windowSeconds: 60 };
  await consumeRateLimit(server.database, limit, 'subject');
  server.clock.advance(3_600_000);
  await server.runDueJobs();
  await expect(consumeRateLimit(server.database, limit, 'subject')).resolves.toBeUndefined();
});
