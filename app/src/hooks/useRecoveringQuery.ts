import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryOptions } from '@tanstack/react-query';

import { ApiError, hasErrorCode } from '../api/apiError';
import { useIsOnline } from './useIsOnline';

export const RETRY_INTERVAL_MS = 15_000;
const UNREACHABLE_ERROR = new ApiError('unreachable', 'The server has not responded');

export type RecoveringQuery<Data> = {
  data: Data | undefined;
  isPlaceholderData: boolean;
  /** Set while the phone is offline, and from a failed call until the next successful one. */
  error: Error | null;
  refetch: () => Promise<unknown>;
};

function isRetryable(error: Error | null): boolean {
  return (
    error !== null &&
    !hasErrorCode(error, 'not_found', 'unknown_postal_code', 'unsupported_country')
  );
}

/** A screen's server read. It runs on each focus, and repeats after a failure while in focus. */
export function useRecoveringQuery<Data>(options: UseQueryOptions<Data>): RecoveringQuery<Data> {
  const isOnline = useIsOnline();
  const { data, dataUpdatedAt, error, isFetchedAfterMount, isPlaceholderData, refetch } = useQuery({
    ...options,
    subscribed: useIsFocused(),
    refetchInterval: ({ state }) => isRetryable(state.error) && RETRY_INTERVAL_MS,
  });
  // A query without data clears its error during a retry, which would flash the loading state.
  const hasOnlyFailed = isFetchedAfterMount && dataUpdatedAt === 0;
  const fallbackError = hasOnlyFailed || !isOnline ? UNREACHABLE_ERROR : null;

  return { data, isPlaceholderData, error: error ?? fallbackError, refetch };
}
