import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getErrorMessage } from '../../../api/errorMessages';
import { EmptyState } from '../../../components/EmptyState';
import { LoadingState } from '../../../components/LoadingState';

type QueryFallbackProps = { query: UseQueryResult; loadingLabel: string; errorTitle: string };

/** The loading or error state of a query that has no data. */
export function QueryFallback({ query, loadingLabel, errorTitle }: QueryFallbackProps): ReactNode {
  if (!query.isError) return <LoadingState label={loadingLabel} />;

  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={errorTitle}
      message={getErrorMessage(query.error)}
      action={{ label: 'Try Again', onPress: query.refetch }}
    />
  );
}
