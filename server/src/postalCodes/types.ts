import type { Coordinates } from '@tanteo/contract';

export type PostalPlace = Coordinates & { placeName: string };

/** `prefix` is the start of a region's normalized codes, or one whole code. */
export type PostalCodeRow = PostalPlace & { country: string; prefix: string };

export type PostalCodeRepository = {
  findByLongestPrefix(country: string, prefixes: string[]): Promise<PostalPlace | undefined>;
  hasCountry(country: string): Promise<boolean>;
};
