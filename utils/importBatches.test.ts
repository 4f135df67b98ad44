import type { ImportRow } from '../api/generated';
import { LIMITS } from '../api/generatedLimits';
import { createImportBatches } from './importBatches';

function createRow(
  pinId: string | null,
  copy: Partial<ImportRow['copy']> = {},
  board: ImportRow['board'] = null,
): ImportRow {
  const defaults = { condition: 'new', quantity: 1, tradeQuantity: 0, note: '', isHidden: false } as const;
  return {
    rowNumber: 2,
    label: '',
    pinId,
    candidateIds: [],
    priority: 'normal',
    board,
    copy: { ...defaults, ...copy },
  };
}

test('rows of one pin and condition add up, and keep both notes', () => {
  const rows = [createRow('a', { note: 'Gift' }), createRow('a', { quantity: 2, note: 'Paris' })];
  expect(createImportBatches('owned', rows)).toMatchObject([
    { copies: [{ quantity: 3, note: 'Gift\nParis' }] },
  ]);
});

test('a pin’s conditions stay in one batch, however far apart its rows are', () => {
  const otherRows = Array.from({ length: LIMITS.importBatchSize }, (_, index) => createRow(`other-${index}`));
  const [firstBatch] = createImportBatches('owned', [
    createRow('a'),
    ...otherRows,
    createRow('a', { condition: 'used' }),
  ]);
  expect(firstBatch?.copies?.filter(({ pinId }) => pinId === 'a')).toHaveLength(2);
});

test('an ambiguous row without a choice is left out', () => {
  expect(createImportBatches('wishlist', [createRow(null)])).toEqual([]);
});

test('two boards of one name stay apart, also when one is empty', () => {
  const board = { name: 'Castles', isPublic: false, background: 'cork' } as const;
  const rows = [createRow('a', {}, { ...board, number: 1 }), createRow(null, {}, { ...board, number: 2 })];
  expect(createImportBatches('boards', rows).map((batch) => batch.board?.pinIds)).toEqual([['a'], []]);
});
