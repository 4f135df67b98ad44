import { createPin } from '../dev/collectionFixtures';
import { formatRating } from './collectorLabels';
import { formatTradeValue, type TradeUnits } from './tradeLabels';

function createUnits(medianCents: number | null, quantity = 1): TradeUnits {
  const marketValue =
    medianCents === null
      ? null
      : { medianCents, lowCents: 1, highCents: medianCents, currency: 'USD', sampleCount: 3 };
  return { pin: createPin({ marketValue }), condition: 'new', quantity };
}

test('a side’s value counts every unit', () => {
  expect(formatTradeValue([createUnits(1500, 2), createUnits(1100)])).toBe('about $41');
});

test('a side’s value shows that it leaves out a pin without value data', () => {
  expect(formatTradeValue([createUnits(1500), createUnits(null)])).toBe('about $15+');
});

test('a side without value data has no value', () => {
  expect(formatTradeValue([createUnits(null)])).toBeNull();
});

test('one negative rating among many is not rounded up to 100%', () => {
  expect(formatRating({ count: 500, positiveCount: 499 })).toBe('99% positive · 500 ratings');
});
