// Input past a limit is refused with a message or code that names the limit.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { LIMITS } from '../limits.ts';
import { readCatalogFile } from '../modules/catalog/import/read-catalog-file.ts';
import { changeQuantity, createSyncClient } from '../modules/sync/testing/sync-client.ts';
import { createImage, createPin } from '../testing/fixtures.ts';
import { startTestServer } from '../testing/test-server.ts';

const server = await startTestServer();
const collector = await createSyncClient(server);
const pin = await createPin(server);

const exceedLength = (limit: number) => 'x'.repeat(limit + 1);
const createCsv = (rowCount: number) => Buffer.from(`name\n${'Pin\n'.repeat(rowCount)}`);
const pushEdit = (edit: object) =>
  collector.post('/sync/push', {
    mutations: [{ id: randomUUID(), editedAt: 0, edit: { pinId: pin.id, condition: 'new', ...edit } }],
  });

const REQUESTS_BY_LIMIT = {
  imageBytes: (limit: number) => collector.upload('/media', Buffer.alloc(limit + 1)),
  imagePixels: async (limit: number) =>
    collector.upload(
      '/media',
      await createImage(8_000, limit / 8_000 + 1)
        .png({ compressionLevel: 1 })
        .toBuffer(),
    ),
  jsonBodyBytes: (limit: number) => collector.post('/sync/pull', { cursor: exceedLength(limit) }),
  messageLength: (limit: number) =>
    collector.post(`/conversations/${randomUUID()}/messages`, { body: exceedLength(limit) }),
  ownedNoteLength: (limit: number) => pushEdit({ type: 'setNote', note: exceedLength(limit) }),
  displayNameLength: (limit: number) =>
    collector.put('/me/profile', {
      handle: collector.handle,
      country: 'US',
      displayName: exceedLength(limit),
    }),
  ownedQuantity: (limit: number) => pushEdit({ type: 'changeQuantity', delta: limit + 1 }),
  boardPinCount: (limit: number) =>
    pushEdit({ type: 'addBoardPins', boardId: randomUUID(), pinIds: Array(limit + 1).fill(pin.id) }),
  collectionFileRows: (limit: number) =>
    collector.upload('/collection/import-previews', createCsv(limit + 1)),
};

test.each(Object.keys(REQUESTS_BY_LIMIT) as (keyof typeof REQUESTS_BY_LIMIT)[])(
  'a request past %s is refused with its value',
  async (name) => {
    const { error } = await REQUESTS_BY_LIMIT[name](LIMITS[name]);
    expect(error?.message.replaceAll(',', '')).toContain(String(LIMITS[name]));
  },
);

test('a catalog file past catalogFileRows is refused with its value', () => {
  expect(() => readCatalogFile(createCsv(LIMITS.catalogFileRows + 1), { currency: 'USD' })).toThrow(
    /500,?000/,
  );
});

test('a frame past socketFrameBytes closes the socket with code 1009, Message Too Big', async () => {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/socket`, ['lanyard', collector.token]);
  await once(socket, 'open');
  socket.send(exceedLength(LIMITS.socketFrameBytes));
  expect((await once(socket, 'close'))[0]).toBe(1009);
});

describe('a full collection', { timeout: 90_000 }, () => {
  test('rejects another owned row with owned_limit, and another wish with wish_limit', async () => {
    const owner = await createSyncClient(server);
    await server.database.execute(sql`
      with added as (
        insert into pins (name, created_at)
        select 'Pin', now() from generate_series(1, ${Math.max(LIMITS.ownedRowCount, LIMITS.wishItemCount)}) returning id
      ), owned as (
        insert into owned_pins (id, user_id, pin_id, condition, quantity, added_at)
        select id, ${owner.id}, id, 'new', 1, now() from added limit ${LIMITS.ownedRowCount}
      )
      insert into wish_items select ${owner.id}, id, 'high', now(), now() from added limit ${LIMITS.wishItemCount}`);
    const rejectionCodes = await owner.push([
      changeQuantity(pin.id, 1),
      { type: 'setWish', pinId: pin.id, priority: 'high' },
    ]);
    expect(rejectionCodes).toEqual(['owned_limit', 'wish_limit']);
  });
});
