import type { ClubSearchResponse, PostalLocation } from '@tanteo/contract';

import { SINGLETON_ID, type RecordTypes } from '../storage/collections';
import type { Stores } from './loadStores';
import { useRecord } from './StoresContext';

/** The last list that Find Courts showed, and the postal code that it last searched by. */
export function useClubCache(): RecordTypes['clubCache'] | undefined {
  return useRecord('clubCache', SINGLETON_ID);
}

/** An empty `result` keeps the earlier clubs, which are of more use offline. */
export function saveClubSearch(
  stores: Stores,
  result: ClubSearchResponse,
  postalLocation: PostalLocation | null,
  now: Date,
): void {
  const cache = stores.clubCache.getById(SINGLETON_ID);
  const clubList =
    cache && result.clubs.length === 0 ? cache : { ...result, fetchedAt: now.toISOString() };
  stores.clubCache.save({ ...clubList, id: SINGLETON_ID, postalLocation });
}
