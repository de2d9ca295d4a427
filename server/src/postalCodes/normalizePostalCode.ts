import type { PostalLocation } from '@tanteo/contract';
import { range } from 'es-toolkit';

/** Each pattern skips the country's customary prefixes and captures the part that locates a code. */
const CODE_PATTERNS: Record<string, RegExp> = {
  AR: /^(?:AR)?[A-Z]?(\d{4})(?:[A-Z]{3})?$/,
  AT: /^(?:AT?)?(\d{4})$/,
  BE: /^(?:BE?)?(\d{4})$/,
  DE: /^(?:DE?)?(\d{5})$/,
  DK: /^(?:DK)?(\d{4})$/,
  ES: /^(?:ES?)?(\d{5})$/,
  FI: /^(?:FIN?)?(\d{5})$/,
  FR: /^(?:FR?)?(\d{5})(?:[A-Z]+\d*)?$/,
  GB: /^(?:GB|UK)?([A-Z]{1,2}\d[A-Z\d]?(?:\d[A-Z]{2})?)$/,
  IT: /^(?:IT?)?(\d{5})$/,
  LU: /^(?:LU?)?(\d{4})$/,
  MX: /^(?:MX|CP)?(\d{5})$/,
  NL: /^(?:NL)?(\d{4}(?:[A-Z]{2})?)$/,
  PT: /^(?:PT?)?(\d{4}(?:\d{3})?)$/,
  SE: /^(?:SE?)?(\d{5})$/,
  US: /^(?:[A-Z]{2})?(\d{5})(?:\d{4})?$/,
};

/** Returns undefined if `postal` does not have the format of `country`. */
export function normalizePostalCode({ postal, country }: PostalLocation): string | undefined {
  const pattern = CODE_PATTERNS[country] ?? new RegExp(`^(?:${country}(?=\\d))?([A-Z\\d]{2,16})$`);
  const compactCode = postal
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s.\p{Dash}]/gu, '');
  return compactCode.match(pattern)?.[1];
}

/** The prefixes under which the normalized `code` may be stored. */
export function listLookupPrefixes(code: string, country: string): string[] {
  if (country === 'GB') {
    // The parts vary in length: E1 4AA is in district E1, not E14, and area BA is not within B.
    const outwardCode = code.replace(/\d[A-Z]{2}$/, '');
    const area = outwardCode.replace(/\d.*/, '');
    return [code, outwardCode, area];
  }
  return range(code.length).map((index) => code.slice(0, index + 1));
}
