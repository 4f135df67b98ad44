// Turns one row of a collection file into typed values. Its messages are shown to the collector.
import { LIMITS } from '../../limits.ts';
import { CellError } from '../../spreadsheet/errors.ts';
import { isBlank, parseCount } from '../../spreadsheet/parse-numbers.ts';
import type { TableRow } from '../../spreadsheet/read-table.ts';
import { unescapeFormula } from '../../spreadsheet/write-table.ts';
import { CATALOG_COLUMNS } from '../catalog/import/parse-catalog-row.ts';
import type { ImportRow } from './schemas.ts';

export const COLLECTION_COLUMNS = {
  board: ['board name'],
  board_number: [],
  public: [],
  background: [],
  catalog_number: ['external id', ...CATALOG_COLUMNS.external_id],
  name: CATALOG_COLUMNS.name,
  set: CATALOG_COLUMNS.set,
  quantity: ['qty', 'count', 'copies', 'owned'],
  condition: ['state'],
  for_trade: ['trade quantity', 'trade', 'traders', 'tradeable'],
  note: ['notes', 'comment', 'comments'],
  hidden: ['private'],
  priority: ['wish priority'],
  lanyard_id: [],
};

export type CollectionColumn = keyof typeof COLLECTION_COLUMNS;
export type Cells = Record<CollectionColumn, string>;
export type RowValues = Pick<ImportRow, 'copy' | 'priority' | 'board'>;

/** The spellings of each value, without spaces or punctuation. The first value applies to an empty cell. */
const CONDITIONS = {
  new: ['new', 'mint', 'newoncard', 'noc', 'nwt', 'sealed'],
  like_new: ['likenew', 'nearmint', 'excellent'],
  used: ['used', 'good', 'verygood', 'fair', 'worn'],
  damaged: ['damaged', 'poor'],
};
const PRIORITIES = { normal: ['normal', 'medium', 'low'], high: ['high'], grail: ['grail', 'holygrail'] };
const BACKGROUNDS = { cork: ['cork'], navy: ['navy'], green: ['green'], plum: ['plum'] };
const BOOLEANS = { no: ['no', 'n', 'false', '0'], yes: ['yes', 'y', 'true', 'x', '1'] };

function parseChoice<Value extends string>(
  column: string,
  text: string,
  spellings: Record<Value, string[]>,
): Value {
  const values = Object.keys(spellings) as Value[];
  const simpleText = text.toLowerCase().replace(/[\s_.-]/g, '');
  const value = isBlank(text)
    ? values[0]
    : values.find((candidate) => spellings[candidate].includes(simpleText));
  if (value) return value;
  throw new CellError(`The ${column} "${text}" is not one of: ${values.join(', ').replace('_', ' ')}`);
}

function parseText(column: string, text: string, maxLength: number): string {
  if (text.length > maxLength) throw new CellError(`The ${column} is longer than ${maxLength} characters`);
  return text;
}

function parseCopy(cells: Cells): RowValues['copy'] {
  const isQuantityUnstated = isBlank(cells.quantity) || BOOLEANS.yes.includes(cells.quantity.toLowerCase());
  const quantity = isQuantityUnstated ? 1 : parseCount(cells.quantity, 1, LIMITS.ownedQuantity);
  const tradeQuantity = /^\d/.test(cells.for_trade)
    ? parseCount(cells.for_trade, 0, quantity)
    : Number(parseChoice('for-trade value', cells.for_trade, BOOLEANS) === 'yes');
  return {
    condition: parseChoice('condition', cells.condition, CONDITIONS),
    quantity,
    tradeQuantity,
    note: parseText('note', cells.note, LIMITS.ownedNoteLength),
    isHidden: parseChoice('hidden value', cells.hidden, BOOLEANS) === 'yes',
  };
}

function parseBoard(cells: Cells): RowValues['board'] {
  if (cells.board === '') return null;
  return {
    name: parseText('board name', cells.board, LIMITS.boardNameLength),
    number: isBlank(cells.board_number) ? 1 : parseCount(cells.board_number, 1, LIMITS.boardCount),
    isPublic: parseChoice('public value', cells.public, BOOLEANS) === 'yes',
    background: parseChoice('background', cells.background, BACKGROUNDS),
  };
}

/** Fills in the columns that the file lacks, and undoes an export's protection against formulas. */
export function readCells({ cells }: TableRow<CollectionColumn>): Cells {
  const columns = Object.keys(COLLECTION_COLUMNS) as CollectionColumn[];
  return Object.fromEntries(columns.map((column) => [column, unescapeFormula(cells[column] ?? '')])) as Cells;
}

export function parseCollectionRow(cells: Cells, hasExtraCells: boolean): RowValues {
  if (hasExtraCells)
    throw new CellError('It has more cells than the header. Put a name with a comma in quotes');
  return {
    copy: parseCopy(cells),
    priority: parseChoice('priority', cells.priority, PRIORITIES),
    board: parseBoard(cells),
  };
}
