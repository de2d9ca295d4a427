import type { ReactNode } from 'react';

import { LoadFailure } from '../../../components/booking/LoadFailure';
import { LoadingState } from '../../../components/LoadingState';
import type { RecoveringQuery } from '../../../hooks/useRecoveringQuery';

type QueryFallbackProps = {
  query: RecoveringQuery<unknown>;
  loadingLabel: string;
  errorTitle: string;
};

/** The loading or error state of a query that has no data. */
export function QueryFallback({ query, loadingLabel, errorTitle }: QueryFallbackProps): ReactNode {
  return query.error ? (
    <LoadFailure title={errorTitle} error={query.error} onRetry={query.refetch} />
  ) : (
    <LoadingState label={loadingLabel} />
  );
}
