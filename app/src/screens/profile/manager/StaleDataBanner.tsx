import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Banner } from '../../../components/Banner';
import { useIsOnline } from '../../../hooks/useIsOnline';

/** Shown while the cached data of `query` cannot be refreshed. */
export function StaleDataBanner({ query }: { query: UseQueryResult }): ReactNode {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  if (!query.data || (isOnline && !query.isError)) return null;

  return (
    <Banner
      icon="cloud-offline-outline"
      message="Offline – this may be out of date"
      action={{ label: 'Retry', onPress: () => queryClient.invalidateQueries() }}
    />
  );
}
