import { useQueryClient } from '@tanstack/react-query';
import type { Account, TransferRequest } from '@tanteo/contract';
import { isAfter } from 'date-fns';
import { asyncNoop, noop } from 'es-toolkit';

import { createApi } from '../api/createApi';
import { createHttpClient } from '../api/httpClient';
import { ACCOUNT_QUERY_NAME } from '../api/queryKeys';
import { useServices } from '../services/ServicesContext';
import type { ApiConnection } from '../services/types';
import { clearAccount, isSignedInAs } from '../stores/account';
import { unlinkBookings, useBookings } from '../stores/bookings';
import { useStores } from '../stores/StoresContext';
import { useApi } from './useApi';

type AccountActions = {
  /** Does not wait for the server, so it works offline. */
  signOut: () => Promise<void>;
  deleteAccount: () => Promise<void>;
  transferClub: (body: TransferRequest) => Promise<void>;
};

/** Ends the session of a token that is no longer in the token store. */
function revokeToken(apiConnection: ApiConnection, token: string): Promise<void> {
  const httpClient = createHttpClient(apiConnection, { getToken: async () => token }, asyncNoop);
  return createApi(httpClient).signOut();
}

export function useAccountActions(account: Account): AccountActions {
  const api = useApi();
  const stores = useStores();
  const bookings = useBookings();
  const queryClient = useQueryClient();
  const { apiConnection, clock, tokenStore } = useServices();
  const queryKey = [ACCOUNT_QUERY_NAME, account.id];

  return {
    async signOut() {
      const token = await tokenStore.getToken().catch(() => null);
      await clearAccount(stores, tokenStore);
      if (token !== null) revokeToken(apiConnection, token).catch(noop);
    },

    async deleteAccount() {
      await api.deleteAccount().catch((error: unknown) => {
        // The refusal may be for a club that this phone does not know of yet.
        void queryClient.invalidateQueries({ queryKey });
        throw error;
      });
      const deletedBookings = bookings.filter(({ start }) => isAfter(start, clock.getNow()));
      unlinkBookings(stores, deletedBookings);
      if (isSignedInAs(stores, account.id)) await clearAccount(stores, tokenStore);
    },

    async transferClub(body) {
      const playerAccount = await api.transferClub(body);
      // A refresh that started before the transfer would restore the manager role.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, playerAccount);
    },
  };
}
