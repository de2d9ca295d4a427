import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { ACCOUNT_QUERY_NAME } from '../api/queryKeys';
import { updateAccount, useAccount } from '../stores/account';
import { useStores } from '../stores/StoresContext';
import { useApi } from './useApi';

/**
 * Refreshes the signed-in account at start and on foreground. When the account signs out, it
 * removes every query whose key contains that account's id.
 */
export function useAccountSync(): void {
  const api = useApi();
  const stores = useStores();
  const queryClient = useQueryClient();
  const accountId = useAccount()?.id;

  const { data: account } = useQuery({
    queryKey: [ACCOUNT_QUERY_NAME, accountId],
    queryFn: () => api.getAccount(),
    enabled: accountId !== undefined,
  });

  useEffect(() => {
    if (account) updateAccount(stores, account);
  }, [stores, account]);

  useEffect(() => {
    if (accountId === undefined) return;
    return () =>
      queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey.includes(accountId) });
  }, [queryClient, accountId]);
}
