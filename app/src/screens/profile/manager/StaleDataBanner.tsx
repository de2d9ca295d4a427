import type { ReactNode } from 'react';

import { Banner } from '../../../components/Banner';
import type { RecoveringQuery } from '../../../hooks/useRecoveringQuery';

/** Shown while the cached data of `query` cannot be refreshed. */
export function StaleDataBanner({ query }: { query: RecoveringQuery<unknown> }): ReactNode {
  if (!query.data || !query.error) return null;

  return (
    <Banner
      icon="cloud-offline-outline"
      message="Offline – this may be out of date"
      action={{ label: 'Retry', onPress: query.refetch }}
    />
  );
}
