// Reads a CSV file as people save it: any common separator, a title above the header,
// header synonyms in any case and spacing, and empty rows.
import { CsvError, type Options, parse } from 'csv-parse/sync';
import { TableError } from './errors.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 30;
const PARSE_OPTIONS: Options = {
  relaxColumnCount: true,
  relaxQuotes: true,
  recordDelimiter: ['\r\n', '\n', '\r'],
};

export interface TableFormat<Column extends string> {
  /** Each column's synonyms, in order of preference. The column's own name is always recognised. */
  synonyms: Record<Column, string[]>;
  /** The header must contain at least one of these. */
  identifyingColumns: NoInfer<Column>[];
  maxRowCount: number;
}

export interface TableRow<Column extends string> {
  /** As a spreadsheet numbers it, from 1. */
  rowNumber: number;
  /** A column that the file lacks is undefined; an empty cell is ''. */
  cells: Partial<Record<Column, string>>;
  /** Values beyond the header's last column, which mean that an unquoted separator shifted the row. */
  hasExtraCells: boolean;
}

export interface Table<Column extends string> {
  rows: TableRow<Column>[];
  ignoredHeaders: string[];
}

const normalizeHeader = (header: string) => header.toLowerCase().replace(/\(.*\)|[^\p{L}\p{N}#]/gu, '');

function decodeText(content: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(content);
  } catch {
    throw new TableError('The file is not UTF-8 text. Save it as "CSV UTF-8".');
  }
}

function mapColumns<Column extends string>(
  record: string[],
  format: TableFormat<Column>,
): Map<Column, number> {
  const headers = record.map(normalizeHeader);
  const indexByColumn = new Map<Column, number>();
  for (const column of Object.keys(format.synonyms) as Column[]) {
    const names = [column, ...format.synonyms[column]].map(normalizeHeader);
    const name = names.find((candidate) => headers.includes(candidate));
    if (name) indexByColumn.set(column, headers.indexOf(name));
  }
  return indexByColumn;
}

/** The header is the row, under any delimiter, that names the most columns. */
function findHeader<Column extends string>(text: string, format: TableFormat<Column>) {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    parse(text, { ...PARSE_OPTIONS, delimiter, to: HEADER_SEARCH_ROW_COUNT, skipRecordsWithError: true }).map(
      (record, rowIndex) => ({ delimiter, rowIndex, record, indexByColumn: mapColumns(record, format) }),
    ),
  );
  const [header] = candidates
    .filter(({ indexByColumn }) => format.identifyingColumns.some((column) => indexByColumn.has(column)))
    .sort((first, second) => second.indexByColumn.size - first.indexByColumn.size);
  if (!header) {
    throw new TableError(
      `None of the first ${HEADER_SEARCH_ROW_COUNT} rows is a header with the column ${format.identifyingColumns.join(' or ')}.`,
    );
  }
  return header;
}

function parseRecords(text: string, delimiter: string): string[][] {
  try {
    return parse(text, { ...PARSE_OPTIONS, delimiter });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new TableError(`Row ${Number(error.records) + 1} is not valid CSV. ${error.message}`);
  }
}

export function readTable<Column extends string>(
  content: Uint8Array,
  format: TableFormat<Column>,
): Table<Column> {
  const text = decodeText(content).normalize('NFC');
  const header = findHeader(text, format);
  const usedIndexes = [...header.indexByColumn.values()];
  const rows: TableRow<Column>[] = [];

  for (const [rowIndex, record] of parseRecords(text, header.delimiter).entries()) {
    const values = record.map((value) => value.trim());
    const isRepeatedHeader = usedIndexes.every((index) => record[index] === header.record[index]);
    if (rowIndex <= header.rowIndex || isRepeatedHeader || !values.some(Boolean)) continue;
    if (rows.length === format.maxRowCount) {
      throw new TableError(`The file exceeds the limit of ${format.maxRowCount} rows. Split it.`);
    }
    const cells: TableRow<Column>['cells'] = {};
    for (const [column, index] of header.indexByColumn) cells[column] = values[index] ?? '';
    rows.push({
      rowNumber: rowIndex + 1,
      cells,
      hasExtraCells: values.slice(header.record.length).some(Boolean),
    });
  }
  return {
    rows,
    ignoredHeaders: header.record.filter((name, index) => name.trim() && !usedIndexes.includes(index)),
  };
}
