import type { PostalLocation } from '@tanteo/contract';
import { range } from 'es-toolkit';

/**
 * Each pattern skips the country's customary prefixes and captures the part that locates a code.
 * One that ends in `(?!\d)` also accepts a town after the code.
 */
const CODE_PATTERNS: Record<string, RegExp> = {
  AR: /^(?:AR|CPA?)?[A-Z]?(\d{4})(?!\d)/,
  AT: /^(?:AT?)?(\d{4})(?!\d)/,
  BE: /^(?:BE?)?(\d{4})(?!\d)/,
  DE: /^(?:DE?|PLZ)?(\d{5})(?!\d)/,
  DK: /^(?:DK)?(\d{4})(?!\d)/,
  ES: /^(?:ES?|CP)?(\d{5})(?!\d)/,
  FI: /^(?:FIN?)?(\d{5})(?!\d)/,
  FR: /^(?:FR?|CP)?(\d{5})(?!\d)/,
  GB: /^(?:GB|UK)?([A-Z]{1,2}\d[A-Z\d]?(?:\d[A-Z]{2})?)$/,
  IT: /^(?:IT?|CAP)?(\d{5})(?!\d)/,
  LU: /^(?:LU?)?(\d{4})(?!\d)/,
  MX: /^(?:MX|CP)?(\d{5})(?!\d)/,
  NL: /^(?:NL)?(\d{4}(?:[A-Z]{2})?)(?!\d)/,
  PT: /^(?:PT?|CP)?(\d{4}(?:\d{3})?)(?!\d)/,
  SE: /^(?:SE?)?(\d{5})(?!\d)/,
  US: /^(?:[A-Z]{2}|ZIP)?(\d{5})(?:\d{4})?(?!\d)/,
};

/** Returns undefined if `postal` does not have the format of `country`. */
export function normalizePostalCode({ postal, country }: PostalLocation): string | undefined {
  const pattern = CODE_PATTERNS[country] ?? new RegExp(`^(?:${country}(?=\\d))?([A-Z\\d]{2,16})$`);
  const compactCode = postal
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s.,()\p{Dash}]/gu, '');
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
