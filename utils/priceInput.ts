// Converts between cents and what a collector types, on a keyboard with a decimal point or a decimal comma.

/** Returns null for anything but digits with at most two decimals, so "1,250" is never misread. */
export function parsePriceInput(text: string): number | null {
  const match = /^(\d{0,9})(?:[.,](\d{0,2}))?$/.exec(text.trim());
  if (!match || !/\d/.test(text)) return null;
  const [, whole = '', fraction = ''] = match;
  return Number(whole + fraction.padEnd(2, '0'));
}

export function formatPriceInput(cents: number | null | undefined): string {
  return cents === null || cents === undefined ? '' : (cents / 100).toFixed(2);
}
