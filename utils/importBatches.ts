// Turns a previewed file's rows into the batches that the server saves.
import type { ImportBatch, ImportRow, ListKind } from '../api/generated';
import { LIMITS } from '../api/generatedLimits';

type Copy = NonNullable<ImportBatch['copies']>[number];

function groupRows<Row>(rows: Row[], getKey: (row: Row) => string): [Row, ...Row[]][] {
  const groups = new Map<string, [Row, ...Row[]]>();
  for (const row of rows) {
    const group = groups.get(getKey(row));
    if (group) group.push(row);
    else groups.set(getKey(row), [row]);
  }
  return [...groups.values()];
}

function splitIntoBatches<Item>(items: Item[]): Item[][] {
  const size = LIMITS.importBatchSize;
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

/** Many spreadsheets have one row per physical pin, so rows of one pin and condition add up. */
function mergeCopies(copies: [Copy, ...Copy[]]): Copy {
  const notes = new Set(copies.flatMap(({ note }) => note || []));
  return {
    ...copies[0],
    quantity: copies.reduce((sum, { quantity }) => sum + quantity, 0),
    tradeQuantity: copies.reduce((sum, { tradeQuantity }) => sum + tradeQuantity, 0),
    // A cut inside an emoji would leave half of it, which the server refuses.
    note: [...notes]
      .join('\n')
      .slice(0, LIMITS.ownedNoteLength)
      .replace(/[\uD800-\uDBFF]$/, ''),
    isHidden: copies.some(({ isHidden }) => isHidden),
  };
}

/** A row without a `pinId` is left out, except that it can stand for an empty board. */
export function createImportBatches(kind: ListKind, rows: ImportRow[]): ImportBatch[] {
  if (kind === 'boards') {
    const boardRows = rows.flatMap(({ board, pinId }) => (board ? { board, pinId } : []));
    return groupRows(boardRows, ({ board }) => `${board.number}:${board.name}`).map((group) => ({
      board: { ...group[0].board, pinIds: [...new Set(group.flatMap(({ pinId }) => pinId ?? []))] },
    }));
  }
  const rowsByPin = groupRows(
    rows.flatMap(({ pinId, copy, priority }) => (pinId ? { pinId, copy, priority } : [])),
    ({ pinId }) => pinId,
  );
  return splitIntoBatches(rowsByPin).map((groups) => {
    if (kind === 'wishlist') return { wishes: groups.map(([{ pinId, priority }]) => ({ pinId, priority })) };
    const copies = groups.flat().map(({ pinId, copy }) => ({ pinId, ...copy }));
    return { copies: groupRows(copies, ({ pinId, condition }) => `${pinId}:${condition}`).map(mergeCopies) };
  });
}
