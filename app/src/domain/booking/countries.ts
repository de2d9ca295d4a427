import { getCountryDataList } from 'countries-list';
import { sortBy, uniq } from 'es-toolkit';

import { normalizeSearchText } from '../normalizeText';

type Country = { code: string; name: string; searchNames: string[] };

const COUNTRIES: Country[] = sortBy(
  getCountryDataList().map(({ iso2, name, native, alias = [] }) => ({
    code: iso2,
    name,
    searchNames: [iso2, name, native, ...alias].map(normalizeSearchText),
  })),
  [({ name }) => normalizeSearchText(name)],
);

export function findCountryName(countryCode: string): string | undefined {
  return COUNTRIES.find(({ code }) => code === countryCode)?.name;
}

/**
 * Matches the code and the English, native and informal names, ignoring case and accents. Exact
 * matches come first, then English names that start with `searchText`.
 */
export function searchCountries(searchText: string): Country[] {
  const normalizedText = normalizeSearchText(searchText);
  return uniq([
    ...COUNTRIES.filter(({ searchNames }) => searchNames.includes(normalizedText)),
    ...COUNTRIES.filter(({ name }) => normalizeSearchText(name).startsWith(normalizedText)),
    ...COUNTRIES.filter(({ searchNames }) =>
      searchNames.some((name) => name.includes(normalizedText)),
    ),
  ]);
}
