import { useMemo } from 'react';

import { createApi, type Api } from '../api/createApi';
import { createHttpClient } from '../api/httpClient';
import { useServices } from '../services/ServicesContext';
import { clearAccount } from '../stores/account';
import { useStores } from '../stores/StoresContext';

/** The booking API. A call that the server rejects as unauthenticated signs the player out. */
export function useApi(): Api {
  const { apiConnection, tokenStore } = useServices();
  const stores = useStores();

  return useMemo(
    () =>
      createApi(
        createHttpClient(apiConnection, tokenStore, () => clearAccount(stores, tokenStore)),
      ),
    [apiConnection, stores, tokenStore],
  );
}
