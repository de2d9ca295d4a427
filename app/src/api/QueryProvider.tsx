import {
  focusManager,
  onlineManager,
  QueryCache,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../services/ServicesContext';
import { hasErrorCode } from './apiError';
import { ACCOUNT_QUERY_NAME } from './queryKeys';

function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    queryCache: new QueryCache({
      // A refused read means that the account's role has changed.
      onError(error) {
        if (hasErrorCode(error, 'forbidden')) {
          void queryClient.invalidateQueries({ queryKey: [ACCOUNT_QUERY_NAME] });
        }
      },
    }),
    defaultOptions: {
      // Offline calls fail at once instead of pausing, and a retry would outlast the timeout.
      queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
    },
  });
  return queryClient;
}

/** Caches server reads, and refreshes them on foreground and when the network returns. */
export function QueryProvider({ children }: { children: ReactNode }): ReactNode {
  const { network } = useServices();
  const [queryClient] = useState(createQueryClient);

  useEffect(() => network.subscribe((isOnline) => onlineManager.setOnline(isOnline)), [network]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
