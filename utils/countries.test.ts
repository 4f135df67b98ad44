import { searchCountries } from './countries';

test.each([
  ['deutsch', 'DE'],
  ['japan', 'JP'],
  ['states united', 'US'],
  ['espana', 'ES'],
])('"%s" finds %s', (query, expectedCode) => {
  expect(searchCountries(query).map(({ code }) => code)).toContain(expectedCode);
});

test('lists the selected country first', () => {
  expect(searchCountries('', 'FR')[0]?.code).toBe('FR');
});
