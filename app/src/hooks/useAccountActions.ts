import { useQueryClient } from '@tanstack/react-query';
import type { Account, TransferRequest } from '@tanteo/contract';
import { isAfter } from 'date-fns';

import { ACCOUNT_QUERY_NAME } from '../api/queryKeys';
import { useServices } from '../services/ServicesContext';
import { clearAccount, isSignedInAs } from '../stores/account';
import { unlinkBookings, useBookings } from '../stores/bookings';
import { useStores } from '../stores/StoresContext';
import { useApi } from './useApi';

type AccountActions = {
  deleteAccount: () => Promise<void>;
  transferClub: (body: TransferRequest) => Promise<void>;
};

export function useAccountActions(account: Account): AccountActions {
  const api = useApi();
  const stores = useStores();
  const bookings = useBookings();
  const queryClient = useQueryClient();
  const { clock, tokenStore } = useServices();
  const queryKey = [ACCOUNT_QUERY_NAME, account.id];

  /** A failure may mean that the account has gained or lost a club since the last refresh. */
  function refreshAndRethrow(error: unknown): never {
    void queryClient.invalidateQueries({ queryKey });
    throw error;
  }

  return {
    async deleteAccount() {
      await api.deleteAccount().catch(refreshAndRethrow);
      const deletedBookings = bookings.filter(({ start }) => isAfter(start, clock.getNow()));
      unlinkBookings(stores, deletedBookings);
      if (isSignedInAs(stores, account.id)) await clearAccount(stores, tokenStore);
    },

    async transferClub(body) {
      const playerAccount = await api.transferClub(body).catch(refreshAndRethrow);
      // A refresh that started before the transfer would restore the manager role.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, playerAccount);
    },
  };
}
