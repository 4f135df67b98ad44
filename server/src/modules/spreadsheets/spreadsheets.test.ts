import { describe, expect, test } from 'vitest';
import { createCollector, createPin, createPinSet, type TestCollector } from '../../testing/fixtures.ts';
import { startTestServer } from '../../testing/test-server.ts';
import { changeQuantity, createSyncClient } from '../sync/testing/sync-client.ts';
import type { CsvFile, ImportPreview, ImportResult, ListKind } from './schemas.ts';

const server = await startTestServer();
const reader = await createCollector(server);
const set = await createPinSet(server, 1);
const setName = set.pins[0]?.set?.name;
const castle = await createPin(server, { name: 'Château d’Eléonore', externalId: '10482' });
const owlInSet = await createPin(server, { name: 'Owl', setId: set.id });
const otherOwl = await createPin(server, { name: 'Owl' });

const uploadCsv = (text: string, collector: TestCollector = reader) =>
  collector.upload<ImportPreview>('/collection/import-previews', Buffer.from(text));
const previewCsv = async (text: string) => (await uploadCsv(text)).body;
const exportList = async (collector: TestCollector, kind: ListKind) =>
  (await collector.get<CsvFile>(`/collection/export?kind=${kind}`)).body.content;
const postBatch = async (collector: TestCollector, batch: object) =>
  (await collector.post<ImportResult>('/collection/import-batches', batch)).body;

async function importOwned(collector: TestCollector, text: string) {
  return postBatch(collector, {
    copies: (await previewCsv(text)).rows.map(({ pinId, copy }) => ({ pinId, ...copy })),
  });
}

describe('matching', () => {
  test.each([
    ['a catalog number', 'Catalog No.\n10482', castle.id],
    ['a name without its accents', "Name\nchateau d'eleonore", castle.id],
    ['a repeated name and its set', `Name,Set\nOwl,${setName}`, owlInSet.id],
    ['semicolons under a title', '\uFEFFMy pins\n\nPIN NAME;Qty\nChâteau d’Eléonore;2', castle.id],
    [
      'its name, when the ID column holds another pin’s number',
      `ID,Name,Set\n10482,Owl,${setName}`,
      owlInSet.id,
    ],
  ])('finds a pin by %s', async (_description, text, expectedPinId) => {
    expect((await previewCsv(text)).rows).toMatchObject([{ pinId: expectedPinId }]);
  });

  test('a repeated name without a set is ambiguous', async () => {
    const [row] = (await previewCsv('Name\nOwl')).rows;
    expect(row?.candidateIds.sort()).toEqual([owlInSet.id, otherOwl.id].sort());
  });

  test('a number whose pin has another name is offered, not assumed', async () => {
    expect((await previewCsv('ID,Name\n10482,Pirate Ship')).rows).toMatchObject([
      { pinId: null, candidateIds: [castle.id] },
    ]);
  });

  test.each([
    ['Name\nPirate Ship', 'Not found'],
    ['Name,Qty\nOwl,lots', '"lots"'],
    ['Name,Condition\nOwl,shiny', '"shiny"'],
    ['Name,Qty,For trade\nOwl,1,2', '"2"'],
  ])('%j is reported by row with its cause', async (text, expectedCause) => {
    expect((await previewCsv(text)).unknownRows).toEqual([
      {
        rowNumber: 2,
        label: expect.any(String) as string,
        problem: expect.stringContaining(expectedCause) as string,
      },
    ]);
  });

  test('unknown rows come back as a file with the same columns', async () => {
    expect((await previewCsv('Name,Qty\nPirate Ship,2')).unknownRowsFile.content).toBe(
      '\uFEFFname,quantity,problem\r\nPirate Ship,2,Not found in the catalog\r\n',
    );
  });

  test.each([
    ['no header', 'a,b\n1,2', 'header'],
    ['a NUL character', 'Name\nOw\0l', 'NUL'],
    ['too many rows', `Name\n${'Owl\n'.repeat(50_001)}`, '50000'],
  ])('a file with %s is refused with the cause', async (_description, text, expectedCause) => {
    expect((await uploadCsv(text)).error).toMatchObject({
      code: 'file_unreadable',
      message: expect.stringContaining(expectedCause) as string,
    });
  });
});

describe('importing', () => {
  test('twice changes nothing', async () => {
    const collector = await createSyncClient(server);
    await importOwned(collector, 'Catalog number,Qty\n10482,2');
    expect(await importOwned(collector, 'Catalog number,Qty\n10482,2')).toEqual({
      addedCount: 0,
      skippedCount: 1,
      refusedCount: 0,
    });
    expect((await collector.getRow(castle.id))?.quantity).toBe(2);
  });

  test('leaves a pin that is owned in another condition as it is', async () => {
    const collector = await createSyncClient(server);
    await collector.push([changeQuantity(castle.id, 1, 'used')]);
    await importOwned(collector, 'Catalog number,Condition\n10482,Mint');
    expect(await collector.getRow(castle.id, 'new')).toBeUndefined();
  });

  test('adds nothing to a follower’s feed', async () => {
    const [collector, follower] = [await createCollector(server), await createCollector(server)];
    await follower.put(`/me/following/${collector.id}`);
    await importOwned(collector, 'Catalog number,For trade\n10482,yes');
    expect((await follower.get('/feed')).body).toMatchObject({ items: [] });
  });
});

describe('an export', () => {
  test.each(['=HYPERLINK("x")', '+1', '-1', '@cmd'])(
    'does not let the note %s run as a formula',
    async (note) => {
      const collector = await createSyncClient(server);
      await collector.push([
        changeQuantity(castle.id, 1),
        { type: 'setNote', pinId: castle.id, condition: 'new', note },
      ]);
      expect(await exportList(collector, 'owned')).toContain(`'${note.replaceAll('"', '""')}`);
    },
  );

  test.each(['=1+1', "'=1+1", 'Two\nlines; "quoted", 🦉'])(
    'of owned pins with the note %j imports back unchanged',
    async (note) => {
      const [original, copy] = [await createSyncClient(server), await createCollector(server)];
      await original.push([
        changeQuantity(otherOwl.id, 3),
        changeQuantity(otherOwl.id, 1, 'like_new'),
        { type: 'setTradeQuantity', pinId: otherOwl.id, condition: 'new', tradeQuantity: 2 },
        { type: 'setNote', pinId: otherOwl.id, condition: 'new', note },
        { type: 'setHidden', pinId: otherOwl.id, isHidden: true },
      ]);
      await importOwned(copy, await exportList(original, 'owned'));
      expect(await exportList(copy, 'owned')).toBe(await exportList(original, 'owned'));
    },
  );

  test('of a wishlist imports back unchanged', async () => {
    const [original, copy] = [await createSyncClient(server), await createCollector(server)];
    await original.push([{ type: 'setWish', pinId: castle.id, priority: 'grail' }]);
    await postBatch(copy, { wishes: (await previewCsv(await exportList(original, 'wishlist'))).rows });
    expect(await exportList(copy, 'wishlist')).toContain('10482,Château d’Eléonore,,grail');
  });

  test('of a board imports back in its order', async () => {
    const [original, copy] = [await createSyncClient(server), await createCollector(server)];
    await original.createBoard(true, [otherOwl.id, castle.id, owlInSet.id]);
    await importOwned(copy, await exportList(original, 'owned'));
    const { rows } = await previewCsv(await exportList(original, 'boards'));
    await postBatch(copy, { board: { ...rows[0]?.board, pinIds: rows.map(({ pinId }) => pinId) } });
    expect(await exportList(copy, 'boards')).toBe(await exportList(original, 'boards'));
  });
});
