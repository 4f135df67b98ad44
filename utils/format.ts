// Formats counts and money for the collector.

const LOCALE = 'en-US';
const countFormat = new Intl.NumberFormat(LOCALE);
// Creating a NumberFormat is slow on Hermes, so each one is kept.
const moneyFormats = new Map<string, Intl.NumberFormat>();

export function formatNumber(value: number): string {
  return countFormat.format(value);
}

/** "1 pin", "1,200 pins". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

function formatMoney(cents: number, currency: string, digitCount: number): string {
  const key = `${currency}:${digitCount}`;
  const format =
    moneyFormats.get(key) ??
    new Intl.NumberFormat(LOCALE, {
      style: 'currency',
      currency,
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount,
    });
  moneyFormats.set(key, format);
  return format.format(cents / 100);
}

/** An exact amount: "$38.00". */
export function formatPrice(cents: number, currency: string): string {
  return formatMoney(cents, currency, 2);
}

/** An estimate: "$42". An amount under 10 keeps its cents, which rounding would distort. */
export function formatEstimate(cents: number, currency: string): string {
  return formatMoney(cents, currency, cents < 1000 && cents % 100 !== 0 ? 2 : 0);
}

/** Replaces the spaces of a short phrase with no-break spaces, so that it wraps as a whole. */
export function preventWrapping(phrase: string): string {
  return phrase.replace(/ /g, '\u00a0');
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
