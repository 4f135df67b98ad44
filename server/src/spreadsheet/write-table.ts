// Writes a CSV file that a spreadsheet opens as text: UTF-8 with a byte-order mark, and no cell that runs as a formula.
import { stringify } from 'csv-stringify/sync';

/** Leading apostrophes are included, so that a text which already looks escaped survives the round trip. */
const FORMULA_PATTERN = /^'*[=+\-@\t\r＝＋－＠]/;

function escapeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}

export function writeTable<Row extends object>(columns: (keyof Row & string)[], rows: Row[]): string {
  return stringify(rows, {
    columns,
    header: true,
    bom: true,
    // A spreadsheet in a locale that splits at semicolons would otherwise start a new cell inside a text.
    quoted_match: /[;\t\r\n]/,
    record_delimiter: 'windows',
    cast: { string: escapeFormula, boolean: (value) => (value ? 'yes' : 'no') },
  });
}
