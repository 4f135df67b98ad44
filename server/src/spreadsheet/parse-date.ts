// Parses a calendar date with year, month or day precision. No time zone is involved.
import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat.js';
import utc from 'dayjs/plugin/utc.js';
import { CellError } from './errors.ts';

dayjs.extend(customParseFormat);
dayjs.extend(utc);

export const DATE_ORDERS = ['day-first', 'month-first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const DAY_OUTPUT = 'YYYY-MM-DD';
const YEAR_RANGE = { minimum: 1900, maximum: 2199 };

/** Formats of the text that `simplifyDate` returns, by the precision of their result. */
const UNAMBIGUOUS_FORMATS: [output: string, inputs: string[]][] = [
  [DAY_OUTPUT, ['YYYY M D', 'YYYYMMDD', 'MMM D YYYY', 'D MMM YYYY', 'YYYY MMM D', 'D MMM YY', 'MMM D YY']],
  ['YYYY-MM', ['YYYY M', 'M YYYY', 'MMM YYYY', 'YYYY MMM']],
  ['YYYY', ['YYYY']],
];

const TIME_PATTERN = /[T\s]\d{1,2}:\d{2}.*$/;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/i;
const MONTH_PATTERN =
  /\b(jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t|tember)?|(oct|nov|dec)(ober|ember)?)\b/i;

/** "Thursday, JANUARY 08th, 2026 00:00" becomes "Jan 8 2026". */
function simplifyDate(text: string): string {
  return text
    .replace(TIME_PATTERN, '')
    .replace(WEEKDAY_PATTERN, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b/i, '')
    .replace(MONTH_PATTERN, (month) => month.charAt(0).toUpperCase() + month.slice(1, 3).toLowerCase())
    .replace(/[\s,./-]+/g, ' ')
    .trim();
}

function convertDate(text: string, inputFormats: string[], outputFormat: string): string | undefined {
  for (const format of inputFormats) {
    // Strict parsing refuses leading zeros, except in the two-digit year that ends a format.
    const unpaddedText = text.replace(format.endsWith(' YY') ? /\b0(?=\d )/g : /\b0(?=\d\b)/g, '');
    const date = dayjs.utc(unpaddedText, format, true);
    if (date.isValid() && date.year() >= YEAR_RANGE.minimum && date.year() <= YEAR_RANGE.maximum) {
      return date.format(outputFormat);
    }
  }
  return undefined;
}

/** Returns `2026`, `2026-01` or `2026-01-08`. Without `dateOrder`, a date that reads both ways is refused. */
export function parseDate(text: string, dateOrder?: DateOrder): string {
  const simpleText = simplifyDate(text);
  for (const [outputFormat, inputFormats] of UNAMBIGUOUS_FORMATS) {
    const date = convertDate(simpleText, inputFormats, outputFormat);
    if (date) return date;
  }

  const dayFirst =
    dateOrder === 'month-first' ? undefined : convertDate(simpleText, ['D M YYYY', 'D M YY'], DAY_OUTPUT);
  const monthFirst =
    dateOrder === 'day-first' ? undefined : convertDate(simpleText, ['M D YYYY', 'M D YY'], DAY_OUTPUT);
  if (dayFirst && monthFirst && dayFirst !== monthFirst) {
    throw new CellError(
      `"${text}" is ambiguous: it may be ${monthFirst} or ${dayFirst}. Write YYYY-MM-DD, or set the date order`,
    );
  }
  const date = dayFirst ?? monthFirst;
  if (!date)
    throw new CellError(
      `"${text}" is not a ${dateOrder ?? 'recognised'} date. Write YYYY-MM-DD, YYYY-MM or YYYY`,
    );
  return date;
}
