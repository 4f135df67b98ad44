// Country names by ISO 3166-1 alpha-2 code. Hermes has no Intl.DisplayNames, so the names ship with the app.
import { getCountryDataList } from 'countries-list';
import { createTextMatcher, normalizeSearchText } from './searchText';

export interface Country {
  code: string;
  name: string;
}

const COUNTRIES = getCountryDataList()
  .map(({ iso2, iso3, name, native, alias = [] }) => ({
    code: iso2,
    name,
    searchText: normalizeSearchText([name, native, iso3, ...alias].join(' ')),
  }))
  .sort((first, second) => (first.searchText < second.searchText ? -1 : 1));

export function findCountry(code: string | null | undefined): Country | undefined {
  return COUNTRIES.find((country) => country.code === code);
}

export function getCountryName(code: string): string {
  return findCountry(code)?.name ?? code;
}

/** Matches English and native names. The country with `selectedCode` comes first, the rest alphabetically. */
export function searchCountries(query: string, selectedCode: string | null = null): Country[] {
  const isMatch = createTextMatcher(query);
  const matches = COUNTRIES.filter((country) => isMatch(country.searchText));
  return [
    ...matches.filter(({ code }) => code === selectedCode),
    ...matches.filter(({ code }) => code !== selectedCode),
  ];
}
