import { expect, test } from 'vitest';
import { parseCents, parseCount } from './parse-numbers.ts';

test.each(['1500', '1,500', '1.500', '1 500', '1500.0', '1,500.00'])('the count %s is 1500', (text) => {
  expect(parseCount(text, 1, 9_999)).toBe(1_500);
});

test.each(['1.5', '-3', '15,00,0', 'many'])('the count %s is refused', (text) => {
  expect(() => parseCount(text, 1, 9_999)).toThrow('is not a whole number');
});

test.each([
  ['12,50', 1_250],
  ['$12.5', 1_250],
  ['1.234,56 USD', 123_456],
])('the amount %s is %i cents', (text, expected) => {
  expect(parseCents(text, 'USD', 1_000_000)).toBe(expected);
});

test('an amount in another currency is refused', () => {
  expect(() => parseCents('€12', 'USD', 1_000_000)).toThrow('is not an amount in USD');
});

test('an amount whose point may separate thousands is refused', () => {
  expect(() => parseCents('1.234', 'USD', 1_000_000)).toThrow('ambiguous');
});
