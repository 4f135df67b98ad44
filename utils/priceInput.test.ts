import { formatPriceInput, parsePriceInput } from './priceInput';

test.each([
  ['12,50', 1250],
  ['12.5', 1250],
  ['12', 1200],
  ['.99', 99],
  ['19.99', 1999],
  ['0', 0],
])('%s is %i cents', (text, expected) => {
  expect(parsePriceInput(text)).toBe(expected);
});

test.each(['', '.', '1,250', '1.2.3', '-5', '1e3'])('"%s" is not a price', (text) => {
  expect(parsePriceInput(text)).toBeNull();
});

test('a formatted price parses back to the same cents', () => {
  expect(parsePriceInput(formatPriceInput(1005))).toBe(1005);
});
