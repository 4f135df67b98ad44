import { computeDistanceMeters, createDirectionsUrl, formatDistance, sortByDistance } from './geography';

test('a quarter of the equator is 10,008 km', () => {
  expect(computeDistanceMeters({ lat: 0, lng: 0 }, { lat: 0, lng: 90 }) / 1000).toBeCloseTo(10_007.6, 1);
});

test('sorting takes the short way across the date line', () => {
  const acrossDateLine = { lat: 0, lng: -179 };
  const sameSide = { lat: 0, lng: 170 };
  expect(sortByDistance([sameSide, acrossDateLine], { lat: 0, lng: 179 })).toEqual([
    acrossDateLine,
    sameSide,
  ]);
});

test.each([
  [50, 'mi', 'Under 0.1 mi'],
  [644, 'mi', '0.4 mi'],
  [644, 'km', '0.6 km'],
  [7_250_400, 'km', '7,250 km'],
] as const)('formats %d m in %s', (meters, unit, expectedText) => {
  expect(formatDistance(meters, unit)).toBe(expectedText);
});

test.each([
  ['ios', 'https://maps.apple.com/?daddr=28.4,-81.5'],
  ['android', 'geo:0,0?q=28.4,-81.5(Five%20%26%20Dime%20Park)'],
])('links to directions on %s', (platform, expectedUrl) => {
  expect(createDirectionsUrl({ lat: 28.4, lng: -81.5, name: 'Five & Dime (Park)' }, platform)).toBe(
    expectedUrl,
  );
});
