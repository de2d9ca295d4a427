import type { PostalLocation } from '@tanteo/contract';

import { ApiError } from '../http/ApiError';
import { listLookupPrefixes, normalizePostalCode } from './normalizePostalCode';
import type { PostalCodeRepository, PostalPlace } from './types';

export async function resolvePostalCode(
  postalCodes: PostalCodeRepository,
  { postal, country }: PostalLocation,
): Promise<PostalPlace> {
  const code = normalizePostalCode({ postal, country });
  const place =
    code && (await postalCodes.findByLongestPrefix(country, listLookupPrefixes(code, country)));
  if (place) {
    return place;
  }
  if (await postalCodes.hasCountry(country)) {
    throw new ApiError('unknown_postal_code', `postal "${postal}" is unknown in ${country}`);
  }
  throw new ApiError('unsupported_country', `No postal codes are loaded for country ${country}`);
}
