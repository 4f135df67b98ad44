import { formatCount, formatEstimate, formatPrice } from './format';

test.each([
  [1, '1 pin'],
  [1200, '1,200 pins'],
])('formats a count of %d', (count, expectedText) => {
  expect(formatCount(count, 'pin')).toBe(expectedText);
});

test('a price always shows its cents', () => {
  expect(formatPrice(3800, 'USD')).toBe('$38.00');
});

test.each([
  [231049, '$2,310'],
  [450, '$4.50'],
  [0, '$0'],
])('formats an estimate of %d cents', (cents, expectedText) => {
  expect(formatEstimate(cents, 'USD')).toBe(expectedText);
});
