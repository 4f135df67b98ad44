// Reads a catalog file into usable rows, and a list of the rows that it could not use.
import { LIMITS } from '../../../limits.ts';
import { CellError } from '../../../spreadsheet/errors.ts';
import { readTable } from '../../../spreadsheet/read-table.ts';
import { CATALOG_COLUMNS, type CatalogRow, parseCatalogRow, type ParseOptions } from './parse-catalog-row.ts';

export interface RowProblem {
  rowNumber: number;
  message: string;
}

export interface CatalogFile {
  rows: CatalogRow[];
  skippedRows: RowProblem[];
  ignoredHeaders: string[];
}

/** Throws a TableError if the file as a whole is unusable. */
export function readCatalogFile(content: Uint8Array, options: ParseOptions): CatalogFile {
  const table = readTable(content, {
    synonyms: CATALOG_COLUMNS,
    identifyingColumns: ['name'],
    maxRowCount: LIMITS.catalogFileRows,
  });
  const rowsByKey = new Map<string, CatalogRow>();
  const skippedRows: RowProblem[] = [];

  for (const tableRow of table.rows) {
    try {
      const row = parseCatalogRow(tableRow, options);
      const earlierRow = rowsByKey.get(row.importKey);
      if (earlierRow) {
        const identity = row.fields.externalId ? 'external_id' : 'name, set, series and release_date';
        throw new CellError(`has the same ${identity} as row ${earlierRow.rowNumber}`);
      }
      rowsByKey.set(row.importKey, row);
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      skippedRows.push({ rowNumber: tableRow.rowNumber, message: error.message });
    }
  }
  return { rows: [...rowsByKey.values()], skippedRows, ignoredHeaders: table.ignoredHeaders };
}
