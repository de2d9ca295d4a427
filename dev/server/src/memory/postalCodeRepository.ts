import { listBundledRegions } from '@tanteo/server/postalCodes/bundledRegions';
import type { PostalCodeRepository } from '@tanteo/server/postalCodes/types';
import { groupBy, maxBy, pick } from 'es-toolkit';

const regionsByCountry = groupBy(listBundledRegions(), ({ country }) => country);

export const postalCodeRepository: PostalCodeRepository = {
  async findByLongestPrefix(country, prefixes) {
    const matches = regionsByCountry[country]?.filter(({ prefix }) => prefixes.includes(prefix));
    const region = maxBy(matches ?? [], ({ prefix }) => prefix.length);
    return region && pick(region, ['placeName', 'lat', 'lon']);
  },
  hasCountry: async (country) => country in regionsByCountry,
};
