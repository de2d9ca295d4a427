import { keepPreviousData, useQueryClient, type UseQueryOptions } from '@tanstack/react-query';
import type {
  ClubFilters,
  ClubSearchQuery,
  ClubSearchResponse,
  PostalLocation,
} from '@tanteo/contract';
import { useEffect } from 'react';

import { hasErrorCode } from '../api/apiError';
import type { Api } from '../api/createApi';
import { useServices } from '../services/ServicesContext';
import { saveClubSearch, useClubCache } from '../stores/clubs';
import { useStores } from '../stores/StoresContext';
import { useApi } from './useApi';
import { useRecoveringQuery } from './useRecoveringQuery';
import type { SearchLocation } from './useSearchLocation';

const SEARCH_STALE_TIME_MS = 10_000;

export type ClubSearch = {
  /** The server's result or, while `error` is set, the saved one. */
  result: ClubSearchResponse | undefined;
  error: Error | null;
  /** Whether `result` is still that of the previous location or filters. */
  isUpdating: boolean;
  needsLocation: boolean;
  refetch: () => Promise<unknown>;
  /** Changes the search location only if the search succeeds, and rejects otherwise. */
  searchPostalLocation: (postalLocation: PostalLocation) => Promise<void>;
};

function buildQueryOptions(api: Api, query: ClubSearchQuery): UseQueryOptions<ClubSearchResponse> {
  return {
    queryKey: ['clubSearch', query],
    queryFn: () => api.searchClubs(query),
    staleTime: SEARCH_STALE_TIME_MS,
  };
}

export function useClubSearch(location: SearchLocation, filters: ClubFilters): ClubSearch {
  const api = useApi();
  const queryClient = useQueryClient();
  const stores = useStores();
  const { clock } = useServices();
  const savedResult = useClubCache();
  const { data, error, isPlaceholderData, refetch } = useRecoveringQuery({
    ...buildQueryOptions(api, { ...location.value, ...filters }),
    enabled: Boolean(location.value),
    placeholderData: keepPreviousData,
  });

  useEffect(() => {
    if (!data || isPlaceholderData) return;
    saveClubSearch(stores, data, location.postalLocation, clock.getNow());
  }, [clock, data, isPlaceholderData, location.postalLocation, stores]);

  return {
    result: error ? savedResult : data,
    error,
    isUpdating: isPlaceholderData && !error,
    needsLocation: error
      ? hasErrorCode(error, 'unknown_postal_code', 'unsupported_country')
      : location.value === null,
    async refetch() {
      if (location.value) await refetch();
    },
    async searchPostalLocation(postalLocation) {
      await queryClient.fetchQuery(buildQueryOptions(api, { ...postalLocation, ...filters }));
      location.setPostalLocation(postalLocation);
    },
  };
}
