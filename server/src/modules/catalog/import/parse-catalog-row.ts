// Turns one row of a catalog file into typed values.
import { LIMITS } from '../../../limits.ts';
import { CellError } from '../../../spreadsheet/errors.ts';
import { type DateOrder, parseDate } from '../../../spreadsheet/parse-date.ts';
import { isBlank, parseCents, parseCount } from '../../../spreadsheet/parse-numbers.ts';
import type { TableRow } from '../../../spreadsheet/read-table.ts';
import type { PinFields } from '../save-pins.ts';
import type { MarketValue } from '../schemas.ts';
import { mergeEditions, parseEdition } from './parse-edition.ts';

export const CATALOG_COLUMNS = {
  external_id: [
    'catalog number',
    'catalog no',
    'catalog id',
    'catalog #',
    'pin id',
    'pin number',
    'pin #',
    'sku',
    'id',
  ],
  name: ['pin name', 'title', 'pin title', 'pin'],
  set: ['set name', 'pin set'],
  set_pin_count: ['set size', 'pins in set', 'set count'],
  series: ['series name', 'collection'],
  characters: ['character', 'character names'],
  release_date: ['released', 'date released', 'date', 'release year', 'year'],
  edition_type: ['edition'],
  edition_size: ['le size', 'le', 'limited edition size'],
  origin: ['source', 'retailer', 'location'],
  description: ['details', 'notes'],
  images: ['image', 'image files', 'image file', 'photos', 'photo'],
  value_median: ['median value', 'median', 'market value', 'value'],
  value_low: ['low value', 'low'],
  value_high: ['high value', 'high'],
  value_sample_count: ['sample count', 'samples', 'sales count'],
};

type CatalogColumn = keyof typeof CATALOG_COLUMNS;
type Cells = TableRow<CatalogColumn>['cells'];

export interface ParseOptions {
  currency: string;
  dateOrder?: DateOrder;
}

/** A property is undefined when the file lacks its column, so that an import leaves the stored value. */
export interface CatalogRow {
  rowNumber: number;
  importKey: string;
  fields: Partial<Omit<PinFields, 'images'>> & { name: string };
  imagePaths: string[] | undefined;
  setPinCount: number | null | undefined;
}

const MAX_COUNT = 1_000_000;

function parseText(text: string, maxLength: number): string {
  if (text.includes('\0')) throw new CellError('contains a NUL character');
  if (text.length > maxLength) throw new CellError(`exceeds the limit of ${maxLength} characters`);
  return text.replace(/\r\n?/g, '\n');
}

const parseName = (text: string) => parseText(text.replace(/\s+/g, ' '), LIMITS.catalogNameLength);

/** A spreadsheet may save the catalog number 12 as 12.0. */
const parseExternalId = (text: string) => parseName(text).replace(/^(\d+)\.0$/, '$1');

function parseList(text: string): string[] {
  const items = text.split(/[|;\n]/).map((item) => parseName(item.trim()));
  return [...new Set(items.filter(Boolean))];
}

function readCell<Value>(cells: Cells, column: CatalogColumn, parseValue: (text: string) => Value) {
  const text = cells[column];
  if (text === undefined) return undefined;
  // A pin may really be named "Unknown".
  if (column === 'name' ? text === '' : isBlank(text)) return null;
  try {
    return parseValue(text);
  } catch (error) {
    throw error instanceof CellError ? new CellError(`${column} ${error.message}`) : error;
  }
}

function readList(cells: Cells, column: CatalogColumn): string[] | undefined {
  const items = readCell(cells, column, parseList);
  return items === null ? [] : items;
}

function readValue(cells: Cells, currency: string): MarketValue | null | undefined {
  const [medianCents, low, high] = (['value_median', 'value_low', 'value_high'] as const).map((column) =>
    readCell(cells, column, (text) => parseCents(text, currency, LIMITS.priceCents)),
  );
  if (medianCents === undefined || medianCents === null) {
    if (low || high) throw new CellError('value_low and value_high require value_median');
    return medianCents;
  }
  const [lowCents, highCents] = [low ?? medianCents, high ?? medianCents];
  if (lowCents > medianCents || highCents < medianCents) {
    throw new CellError('value_median is not between value_low and value_high');
  }
  const sampleCount = readCell(cells, 'value_sample_count', (text) => parseCount(text, 0, MAX_COUNT)) ?? 1;
  return { medianCents, lowCents, highCents, currency, sampleCount };
}

/** Throws a CellError that names the column and the cause. */
export function parseCatalogRow(
  row: TableRow<CatalogColumn>,
  { currency, dateOrder }: ParseOptions,
): CatalogRow {
  const { cells, rowNumber } = row;
  if (row.hasExtraCells)
    throw new CellError('has more cells than the header. Quote any cell that contains the separator');
  const name = readCell(cells, 'name', parseName);
  if (!name) throw new CellError('name is empty');
  if (/^((grand |sub)?totals?:?|[\p{P}\p{S}\s]+)$/iu.test(name)) {
    throw new CellError(`name "${name}" marks a total or a separator, not a pin`);
  }

  const fields = {
    name,
    externalId: readCell(cells, 'external_id', parseExternalId),
    setName: readCell(cells, 'set', parseName),
    seriesName: readCell(cells, 'series', parseName),
    characterNames: readList(cells, 'characters'),
    releaseDate: readCell(cells, 'release_date', (text) => parseDate(text, dateOrder)),
    ...mergeEditions(
      readCell(cells, 'edition_type', parseEdition),
      readCell(cells, 'edition_size', parseEdition),
    ),
    origin: readCell(cells, 'origin', parseName),
    description: readCell(cells, 'description', (text) => parseText(text, LIMITS.catalogDescriptionLength)),
    importedValue: readValue(cells, currency),
  };
  const identity = fields.externalId
    ? [fields.externalId]
    : [name, fields.setName, fields.seriesName, fields.releaseDate];
  return {
    rowNumber,
    // A word processor's curly apostrophes do not make another pin.
    importKey: JSON.stringify(identity).replace(/[‘’]/g, "'"),
    fields,
    imagePaths: readList(cells, 'images'),
    setPinCount: readCell(cells, 'set_pin_count', (text) => parseCount(text, 1, MAX_COUNT)),
  };
}
