// Pushing edits of owned pins and wishes: repeats, arrival order, limits and invalid input.
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { DAY_MS } from '../../clock.ts';
import { createPin } from '../../testing/fixtures.ts';
import { startTestServer } from '../../testing/test-server.ts';
import { changeQuantity, createSyncClient } from './testing/sync-client.ts';

const server = await startTestServer();
const { id: pinId } = await createPin(server);
const row = { pinId, condition: 'new' } as const;
let client: Awaited<ReturnType<typeof createSyncClient>>;

beforeEach(async () => {
  client = await createSyncClient(server);
});

describe('repeats', () => {
  test('a mutation sent several times at once is applied once', async () => {
    const mutation = client.createMutation(changeQuantity(pinId, 2));
    await Promise.all([1, 2, 3].map(() => client.pushMutations([mutation])));
    expect(await client.getRow(pinId)).toMatchObject({ quantity: 2 });
  });

  test('a repeated mutation returns its row', async () => {
    const mutation = client.createMutation(changeQuantity(pinId, 2));
    await client.pushMutations([mutation]);
    const { changes } = await client.pushMutations([mutation]);
    expect(changes.entries).toMatchObject([{ pinId, rows: [{ quantity: 2 }] }]);
  });

  test('a rejected mutation stays rejected when it would now succeed', async () => {
    await client.push([changeQuantity(pinId, 999)]);
    const mutation = client.createMutation(changeQuantity(pinId, 1));
    await client.pushMutations([mutation]);
    await client.push([changeQuantity(pinId, -5)]);
    expect((await client.pushMutations([mutation])).results).toMatchObject([
      { rejectionCode: 'quantity_limit' },
    ]);
  });
});

describe('edit-time order', () => {
  test('an older note that arrives later loses', async () => {
    await client.push([{ type: 'setNote', ...row, note: 'Newer' }], 1_000);
    await client.push([{ type: 'setNote', ...row, note: 'Older' }], 2_000);
    expect(await client.getRow(pinId)).toMatchObject({ note: 'Newer' });
  });

  test('an older edit of another field is kept', async () => {
    await client.push([changeQuantity(pinId, 2), { type: 'setNote', ...row, note: 'Gift' }], 3_000);
    await client.push([{ type: 'setTradeQuantity', ...row, tradeQuantity: 1 }], 1_000);
    await client.push([{ type: 'setNote', ...row, note: 'From Ana' }], 2_000);
    expect(await client.getRow(pinId)).toMatchObject({ tradeQuantity: 1, note: 'From Ana' });
  });

  test('an older removal does not remove a unit that was added after it', async () => {
    await client.push([changeQuantity(pinId, 1)], 4_000);
    await client.push([changeQuantity(pinId, -1)], 2_000);
    await client.push([changeQuantity(pinId, 1)], 1_000);
    await client.push([changeQuantity(pinId, -1)], 3_000);
    expect(await client.getRow(pinId)).toMatchObject({ quantity: 1 });
  });

  test('an older wish does not bring back a deleted one', async () => {
    await client.push([{ type: 'setWish', pinId, priority: null }], 1_000);
    await client.push([{ type: 'setWish', pinId, priority: 'grail' }], 2_000);
    expect(await client.getEntry(pinId)).toMatchObject({ wish: null });
  });

  test.each([0, Number.MAX_SAFE_INTEGER])(
    'editedAt %i is stored exactly, or as now if later',
    async (editedAt) => {
      await client.pushMutations([{ id: randomUUID(), editedAt, edit: changeQuantity(pinId, 1) }]);
      const addedAt = Math.min(editedAt, server.clock.now().getTime());
      expect(await client.getRow(pinId)).toMatchObject({ addedAt });
    },
  );

  test('an edit dated in the future loses to the next edit', async () => {
    await client.push([{ type: 'setWish', pinId, priority: 'high' }], -DAY_MS);
    server.clock.advance(1);
    await client.push([{ type: 'setWish', pinId, priority: 'grail' }]);
    expect(await client.getEntry(pinId)).toMatchObject({ wish: { priority: 'grail' } });
  });
});

describe('owned rows', () => {
  test('two devices that change the same condition move the units once', async () => {
    await client.push([changeQuantity(pinId, 2)], 3_000);
    const edit = { type: 'changeCondition', ...row, targetCondition: 'used', quantity: 2 } as const;
    await client.push([edit], 1_000);
    await client.push([edit], 2_000);
    expect((await client.getEntry(pinId))?.rows).toMatchObject([{ quantity: 0 }, { quantity: 2 }]);
  });

  test('the trade quantity falls with the quantity', async () => {
    await client.push([changeQuantity(pinId, 3), { type: 'setTradeQuantity', ...row, tradeQuantity: 3 }]);
    await client.push([changeQuantity(pinId, -2)]);
    expect(await client.getRow(pinId)).toMatchObject({ quantity: 1, tradeQuantity: 1 });
  });

  test('a tombstone keeps its note', async () => {
    await client.push([
      changeQuantity(pinId, 1),
      { type: 'setNote', ...row, note: 'Gift' },
      changeQuantity(pinId, -1),
    ]);
    expect(await client.getRow(pinId)).toMatchObject({ quantity: 0, note: 'Gift' });
  });
});

describe('refusals', () => {
  test('a rejected mutation does not block the ones after it', async () => {
    const codes = await client.push([changeQuantity(randomUUID(), 1), changeQuantity(pinId, 1)]);
    expect(codes).toEqual(['pin_not_found', null]);
  });

  test('a note with a NUL character gets a 400 that names the field', async () => {
    const mutations = [client.createMutation({ type: 'setNote', ...row, note: 'a\0b' })];
    const { status, error } = await client.post('/sync/push', { mutations });
    expect([status, error?.fields]).toEqual([
      400,
      { 'mutations.0.edit.note': 'must not contain a NUL character' },
    ]);
  });

  test('a guest cannot push', async () => {
    const mutations = [client.createMutation(changeQuantity(pinId, 1))];
    expect((await server.guest.post('/sync/push', { mutations })).status).toBe(401);
  });
});
