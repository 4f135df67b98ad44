import { expect, test } from 'vitest';
import { parseDate } from './parse-date.ts';

test.each([
  ['2026-01-08', '2026-01-08'],
  ['2026/1/8', '2026-01-08'],
  ['2026-01-01T00:00:00-08:00', '2026-01-01'],
  ['Thursday, January 8th, 2026', '2026-01-08'],
  ['08-JAN-05', '2005-01-08'],
  ['25/12/2024', '2024-12-25'],
  ['12/25/24', '2024-12-25'],
  ['03/03/2024', '2024-03-03'],
  ['Sept 2026', '2026-09'],
  ['01/2026', '2026-01'],
  ['2026', '2026'],
])('%s is %s', (text, expected) => {
  expect(parseDate(text)).toBe(expected);
});

test('a date that reads both ways is refused with both readings', () => {
  expect(() => parseDate('01/02/2024')).toThrow('it may be 2024-01-02 or 2024-02-01');
});

test('a date order settles a date that reads both ways', () => {
  expect(parseDate('01/02/2024', 'day-first')).toBe('2024-02-01');
});

test.each(['2026-02-30', '2026-13', 'Jan-26', '45000', 'soon'])('%s is refused', (text) => {
  expect(() => parseDate(text)).toThrow(`"${text}" is not a recognised date`);
});
