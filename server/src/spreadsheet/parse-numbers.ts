// Parses counts and amounts of money in the spellings that spreadsheets produce.
import { CellError } from './errors.ts';

/** Digits, optionally grouped in threes by one kind of separator, then an optional fraction. */
const NUMBER_PATTERN =
  /^(?<whole>\d+|[1-9]\d{0,2}(?<separator>[,.'’\s])\d{3}(?:\k<separator>\d{3})*)(?:[.,](?<fraction>\d{1,2}))?$/;

/** True for an empty cell, and for what people type to mean "no value". */
export function isBlank(text: string): boolean {
  return /^(|[-–—?]+|#?n\/?a|null|none|unknown|tba|tbd)$/i.test(text);
}

function parseHundredths(text: string): number | null {
  const { whole, fraction = '' } = NUMBER_PATTERN.exec(text)?.groups ?? {};
  return whole ? Number(whole.replace(/\D/g, '') + fraction.padEnd(2, '0')) : null;
}

export function parseCount(text: string, minimum: number, maximum: number): number {
  const hundredths = parseHundredths(text);
  if (
    hundredths === null ||
    hundredths % 100 !== 0 ||
    hundredths < minimum * 100 ||
    hundredths > maximum * 100
  ) {
    throw new CellError(`"${text}" is not a whole number from ${minimum} to ${maximum}`);
  }
  return hundredths / 100;
}

const symbolsByCurrency = new Map<string, string>();

function getCurrencySymbol(currency: string): string {
  const symbol =
    symbolsByCurrency.get(currency) ??
    new Intl.NumberFormat('en', { style: 'currency', currency, currencyDisplay: 'narrowSymbol' })
      .format(0)
      .replace(/[\d.\s]/g, '');
  symbolsByCurrency.set(currency, symbol);
  return symbol;
}

/** Accepts the symbol or code of `currency`, and no other. */
export function parseCents(text: string, currency: string, maxCents: number): number {
  const amount = text.replace(currency, '').replace(getCurrencySymbol(currency), '').trim();
  if (/^\d{1,3}\.\d{3}$/.test(amount)) {
    throw new CellError(
      `"${text}" is ambiguous: the point may separate thousands or decimals. Write two decimals`,
    );
  }
  const cents = parseHundredths(amount);
  if (!cents || cents > maxCents) {
    throw new CellError(`"${text}" is not an amount in ${currency} from 0.01 to ${maxCents / 100}`);
  }
  return cents;
}
