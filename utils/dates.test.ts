import { formatReleaseDate, formatTimeAgo, isComingSoon } from './dates';

// jest.config.js runs the tests in America/Los_Angeles, where midnight UTC is still the day before.
test('shows a release date of January 1 as January 1 west of UTC', () => {
  expect(new Date('2026-01-01').getDate()).toBe(31);
  expect(formatReleaseDate('2026-01-01')).toBe('Jan 1, 2026');
});

test.each([
  ['2026', '2026'],
  ['2026-03', 'Mar 2026'],
])('shows %s with its own precision', (releaseDate, expectedText) => {
  expect(formatReleaseDate(releaseDate)).toBe(expectedText);
});

test.each([
  ['2027-01-11', true],
  ['2027-01-10', false],
  ['2027-01', false],
  [null, false],
])('on 2027-01-10, isComingSoon(%s) is %s', (releaseDate, expected) => {
  expect(isComingSoon(releaseDate, new Date(2027, 0, 10, 23).getTime())).toBe(expected);
});

test.each([
  ['2027-01-10T11:59:40', 'Just now'],
  ['2027-01-10T11:48:00', '12 minutes ago'],
  ['2027-01-09T08:00:00', 'Yesterday'],
  ['2026-12-24T08:00:00', 'Dec 24, 2026'],
])('at noon on 2027-01-10, describes %s as "%s"', (timestamp, expectedText) => {
  expect(formatTimeAgo(timestamp, new Date(2027, 0, 10, 12).getTime())).toBe(expectedText);
});
