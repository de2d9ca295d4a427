import type { ReactNode } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import { EmptyState } from '../EmptyState';

type LoadFailureProps = { title: string; error: Error; onRetry: () => Promise<unknown> };

export function LoadFailure({ title, error, onRetry }: LoadFailureProps): ReactNode {
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={title}
      message={getErrorMessage(error)}
      action={{ label: 'Try Again', onPress: onRetry }}
    />
  );
}
