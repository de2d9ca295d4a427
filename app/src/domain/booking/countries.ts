import { getCountryDataList } from 'countries-list';
import { sortBy } from 'es-toolkit';

import { normalizeSearchText } from '../normalizeText';

type Country = { code: string; name: string; nativeName: string };

const COUNTRIES: Country[] = sortBy(
  getCountryDataList().map(({ iso2, name, native }) => ({ code: iso2, name, nativeName: native })),
  [({ name }) => normalizeSearchText(name)],
);

export function findCountryName(countryCode: string): string | undefined {
  return COUNTRIES.find(({ code }) => code === countryCode)?.name;
}

/** Matches the code, the English name or the native name, ignoring case and accents. */
export function searchCountries(searchText: string): Country[] {
  const normalizedText = normalizeSearchText(searchText);
  return COUNTRIES.filter(({ code, name, nativeName }) =>
    [code, name, nativeName].some((text) => normalizeSearchText(text).includes(normalizedText)),
  );
}
