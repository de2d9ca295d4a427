import { listBundledRegions } from '@tanteo/server/postalCodes/bundledRegions';
import type { PostalCodeRepository } from '@tanteo/server/postalCodes/types';
import { groupBy, maxBy } from 'es-toolkit';

const regionsByCountry = groupBy(listBundledRegions(), ({ country }) => country);

export const postalCodeRepository: PostalCodeRepository = {
  async findByLongestPrefix(country, prefixes) {
    const matches = regionsByCountry[country]?.filter(({ prefix }) => prefixes.includes(prefix));
    return maxBy(matches ?? [], ({ prefix }) => prefix.length);
  },
  hasCountry: async (country) => country in regionsByCountry,
};
