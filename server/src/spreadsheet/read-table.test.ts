import { expect, test } from 'vitest';
import { readTable, type TableFormat } from './read-table.ts';

const FORMAT: TableFormat<'name' | 'set'> = {
  synonyms: { name: ['pin name'], set: [] },
  identifyingColumns: ['name'],
  maxRowCount: 2,
};

const readText = (text: string) => readTable(Buffer.from(text), FORMAT);

test.each([
  ['commas', 'name,set\n"Fox, red",Woods\n'],
  ['semicolons', 'name;set\nFox, red;Woods\n'],
  ['tabs and CRLF', 'name\tset\r\nFox, red\tWoods\r\n'],
  ['a byte-order mark', '\uFEFFname,set\n"Fox, red",Woods'],
  ['header synonyms and spacing', ' Pin Name ,SET\n"Fox, red", Woods '],
  ['a title and empty rows', 'My pins\n\nname,set\n,\n"Fox, red",Woods\n\n'],
])('reads a file with %s', (_, text) => {
  expect(readText(text).rows.map((row) => row.cells)).toEqual([{ name: 'Fox, red', set: 'Woods' }]);
});

test('rows are numbered as in a spreadsheet', () => {
  expect(readText('Title\nname\n"two\nlines"\n\nOwl').rows.map((row) => row.rowNumber)).toEqual([3, 5]);
});

test('a row shifted by an unquoted separator is flagged', () => {
  expect(readText('name,set\nFox, red,Woods').rows[0]?.hasExtraCells).toBe(true);
});

test.each([
  ['no header', 'a,b\n1,2', 'the column name'],
  ['an unclosed quote', 'name\nFox\n"Owl', 'Row 3 is not valid CSV'],
  ['too many rows', 'name\nA\nB\nC', 'limit of 2 rows'],
])('refuses a file with %s', (_, text, message) => {
  expect(() => readText(text)).toThrow(message);
});
