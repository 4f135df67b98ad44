// Boards through the sync routes: concurrent edits, order, limits, and which pins they hide.
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { LIMITS } from '../../limits.ts';
import { createPin, createPinSet } from '../../testing/fixtures.ts';
import { startTestServer } from '../../testing/test-server.ts';
import { changeQuantity, createSyncClient } from '../sync/testing/sync-client.ts';
import type { CollectionEdit } from './schemas.ts';

const server = await startTestServer();
const createPinId = async () => (await createPin(server)).id;
const [first, second, third] = await Promise.all([createPinId(), createPinId(), createPinId()]);
let client: Awaited<ReturnType<typeof createSyncClient>>;

beforeEach(async () => {
  client = await createSyncClient(server);
});

describe('fields', () => {
  test('each field keeps its latest edit', async () => {
    const boardId = await client.createBoard(false);
    await client.push([{ type: 'updateBoard', boardId, fields: { name: 'Newer' } }], 1_000);
    await client.push(
      [{ type: 'updateBoard', boardId, fields: { name: 'Older', background: 'navy' } }],
      2_000,
    );
    expect(await client.getBoard(boardId)).toMatchObject({ name: 'Newer', background: 'navy' });
  });

  test('a later rename does not bring back a deleted board', async () => {
    const boardId = await client.createBoard(false);
    await client.push([{ type: 'deleteBoard', boardId }], 2_000);
    await client.push([{ type: 'updateBoard', boardId, fields: { name: 'Renamed' } }], 1_000);
    expect((await client.pull()).changes).toMatchObject({ boards: [], deletedBoardIds: [boardId] });
  });

  test("another collector's board cannot be edited or taken over", async () => {
    const boardId = await (await createSyncClient(server)).createBoard(true);
    const fields = { name: 'Mine', isPublic: true, background: 'plum' } as const;
    const codes = await client.push([
      { type: 'createBoard', boardId, fields },
      { type: 'deleteBoard', boardId },
    ]);
    expect(codes).toEqual(['board_not_found', 'board_not_found']);
  });
});

describe('pins', () => {
  test('an order never changes membership', async () => {
    const boardId = await client.createBoard(true, [first, second]);
    await client.push(
      [
        changeQuantity(third, 1),
        { type: 'addBoardPins', boardId, pinIds: [third] },
        { type: 'removeBoardPins', boardId, pinIds: [first] },
      ],
      2_000,
    );
    await client.push([{ type: 'reorderBoard', boardId, pinIds: [second, first] }], 1_000);
    expect(await client.getBoard(boardId)).toMatchObject({ pinIds: [second, third] });
  });

  test('an older order that arrives later loses', async () => {
    const boardId = await client.createBoard(true, [first, second, third]);
    await client.push([{ type: 'reorderBoard', boardId, pinIds: [third, second, first] }], 1_000);
    await client.push([{ type: 'reorderBoard', boardId, pinIds: [second, first, third] }], 2_000);
    expect(await client.getBoard(boardId)).toMatchObject({ pinIds: [third, second, first] });
  });

  test('a pin with no units left keeps its position', async () => {
    const boardId = await client.createBoard(true, [first, second]);
    await client.push([changeQuantity(first, -1)]);
    expect(await client.getBoard(boardId)).toMatchObject({ pinIds: [first, second] });
  });
});

describe('limits', () => {
  test('the board after the limit is rejected', async () => {
    const fields = { name: 'Board', isPublic: false, background: 'cork' } as const;
    const createEdits = (length: number) =>
      Array.from({ length }, (): CollectionEdit => ({ type: 'createBoard', boardId: randomUUID(), fields }));
    await client.push(createEdits(LIMITS.boardCount / 2));
    await client.push(createEdits(LIMITS.boardCount / 2));
    expect(await client.push(createEdits(1))).toEqual(['board_limit']);
  });

  test('the pin after the limit is rejected', async () => {
    const boardId = await client.createBoard(true, [first]);
    const pinIds = (await createPinSet(server, LIMITS.boardPinCount)).pins.map((pin) => pin.id);
    for (let start = 0; start < pinIds.length; start += LIMITS.pushMutationCount) {
      await client.push(
        pinIds.slice(start, start + LIMITS.pushMutationCount).map((pinId) => changeQuantity(pinId, 1)),
      );
    }
    expect(await client.push([{ type: 'addBoardPins', boardId, pinIds }])).toEqual(['board_full']);
  }, 60_000);
});

describe('hidden pins', () => {
  test('a public board hides nothing', async () => {
    await client.createBoard(true, [first]);
    expect(await client.getRow(first)).toMatchObject({ isHidden: false });
  });

  test('a pin stays hidden after its private board is deleted', async () => {
    await client.push([{ type: 'deleteBoard', boardId: await client.createBoard(false, [first]) }]);
    expect(await client.getRow(first)).toMatchObject({ isHidden: true });
  });

  test('making a board private hides its pins', async () => {
    const boardId = await client.createBoard(true, [first]);
    await client.push([{ type: 'updateBoard', boardId, fields: { isPublic: false } }]);
    expect(await client.getRow(first)).toMatchObject({ isHidden: true });
  });

  test('a pin added offline to a board that became private is hidden', async () => {
    const boardId = await client.createBoard(true);
    await client.push([{ type: 'updateBoard', boardId, fields: { isPublic: false } }], 1_000);
    await client.push([changeQuantity(first, 1), { type: 'addBoardPins', boardId, pinIds: [first] }], 2_000);
    expect(await client.getRow(first)).toMatchObject({ isHidden: true });
  });

  test('a pin added offline to a private board that became public is hidden', async () => {
    const boardId = await client.createBoard(false);
    await client.push([{ type: 'updateBoard', boardId, fields: { isPublic: true } }], 1_000);
    await client.push([changeQuantity(first, 1), { type: 'addBoardPins', boardId, pinIds: [first] }], 2_000);
    expect(await client.getRow(first)).toMatchObject({ isHidden: true });
  });

  test('a copy of a hidden pin in another condition is hidden', async () => {
    await client.createBoard(false, [first]);
    await client.push([changeQuantity(first, 1, 'used')]);
    expect(await client.getRow(first, 'used')).toMatchObject({ isHidden: true });
  });

  test('the collector can show a hidden pin again', async () => {
    await client.createBoard(false, [first]);
    await client.push([{ type: 'setHidden', pinId: first, isHidden: false }]);
    expect(await client.getRow(first)).toMatchObject({ isHidden: false });
  });
});
