// Sorts a collection file's rows into matched, ambiguous and unknown ones. Nothing is saved.
import type { Executor } from '../../db/database.ts';
import { ApiError } from '../../http/errors.ts';
import { LIMITS } from '../../limits.ts';
import { CellError, TableError } from '../../spreadsheet/errors.ts';
import { readTable, type Table } from '../../spreadsheet/read-table.ts';
import { writeTable } from '../../spreadsheet/write-table.ts';
import { loadPins } from '../catalog/load-pins.ts';
import { matchRows, type RowMatch } from './match-rows.ts';
import {
  type Cells,
  COLLECTION_COLUMNS,
  type CollectionColumn,
  parseCollectionRow,
  readCells,
} from './parse-collection-row.ts';
import type { ImportPreview, ImportRow, ListKind } from './schemas.ts';

const SHOWN_MATCH_COUNT = 12;
/** Nobody chooses from pictures more often than this; further ambiguous rows go to the file of unknown rows. */
const MAX_AMBIGUOUS_ROW_COUNT = 300;

function readCollectionFile(content: Uint8Array): Table<CollectionColumn> {
  try {
    if (content.includes(0))
      throw new TableError('The file contains a NUL character. Save it as "CSV UTF-8".');
    return readTable(content, {
      synonyms: COLLECTION_COLUMNS,
      identifyingColumns: ['name', 'catalog_number'],
      maxRowCount: LIMITS.collectionFileRows,
    });
  } catch (error) {
    throw error instanceof TableError ? new ApiError('file_unreadable', error.message) : error;
  }
}

function suggestKind(columns: CollectionColumn[]): ListKind {
  if (columns.includes('board') && !columns.includes('quantity')) return 'boards';
  return columns.includes('priority') && !columns.includes('quantity') ? 'wishlist' : 'owned';
}

function requireUsableMatch({ pinId, candidateIds }: RowMatch, ambiguousRowCount: number): void {
  if (pinId) return;
  if (candidateIds.length === 0) throw new CellError('Not found in the catalog');
  if (ambiguousRowCount >= MAX_AMBIGUOUS_ROW_COUNT)
    throw new CellError('Several pins match. Add its set or catalog number');
}

export async function previewImport(executor: Executor, content: Uint8Array): Promise<ImportPreview> {
  const table = readCollectionFile(content);
  const columns = Object.keys(table.rows[0]?.cells ?? {}) as CollectionColumn[];
  const cellsByRow = table.rows.map(readCells);
  const matches = await matchRows(executor, cellsByRow);
  const rows: ImportRow[] = [];
  const unknownRows: (Cells & { rowNumber: number; label: string; problem: string })[] = [];
  let ambiguousRowCount = 0;

  for (const [index, { rowNumber, hasExtraCells }] of table.rows.entries()) {
    const [cells, match] = [cellsByRow[index] as Cells, matches[index] as RowMatch];
    const label = [cells.name, cells.set, cells.catalog_number && `No. ${cells.catalog_number}`]
      .filter(Boolean)
      .join(' · ');
    try {
      const values = parseCollectionRow(cells, hasExtraCells);
      const isEmptyBoard = values.board !== null && label === '';
      if (!isEmptyBoard) requireUsableMatch(match, ambiguousRowCount);
      if (match.candidateIds.length > 0) ambiguousRowCount += 1;
      rows.push({ rowNumber, label, ...match, ...values });
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      unknownRows.push({ ...cells, rowNumber, label, problem: error.message });
    }
  }

  const shownPinIds = [...new Set(rows.flatMap(({ pinId }) => pinId ?? []))].slice(0, SHOWN_MATCH_COUNT);
  return {
    suggestedKind: suggestKind(columns),
    rows,
    pins: await loadPins(executor, [
      ...new Set([...shownPinIds, ...rows.flatMap(({ candidateIds }) => candidateIds)]),
    ]),
    unknownRows,
    unknownRowsFile: {
      fileName: 'lanyard-unknown-rows.csv',
      content: writeTable([...columns, 'problem'], unknownRows),
    },
    ignoredHeaders: table.ignoredHeaders,
  };
}
