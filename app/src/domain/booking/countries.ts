import { getCountryDataList } from 'countries-list';
import { deburr, sortBy } from 'es-toolkit';

type Country = { code: string; name: string; nativeName: string };

const COUNTRIES: Country[] = sortBy(
  getCountryDataList().map(({ iso2, name, native }) => ({ code: iso2, name, nativeName: native })),
  [({ name }) => normalizeText(name)],
);

function normalizeText(text: string): string {
  return deburr(text).trim().toLowerCase();
}

export function findCountryName(countryCode: string): string | undefined {
  return COUNTRIES.find(({ code }) => code === countryCode)?.name;
}

/** Matches the code, the English name or the native name, ignoring case and accents. */
export function searchCountries(searchText: string): Country[] {
  const normalizedText = normalizeText(searchText);
  return COUNTRIES.filter(({ code, name, nativeName }) =>
    [code, name, nativeName].some((text) => normalizeText(text).includes(normalizedText)),
  );
}
