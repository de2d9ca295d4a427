import type { Account } from '@tanteo/contract';

import type { TokenStore } from '../services/types';
import { SINGLETON_ID } from '../storage/collections';
import type { Stores } from './loadStores';
import { useRecord } from './StoresContext';

/** The signed-in account as the server last reported it, or `null` when signed out. */
export function useAccount(): Account | null {
  return useRecord('accountCache', SINGLETON_ID)?.account ?? null;
}

export function saveAccount(stores: Stores, account: Account): void {
  stores.accountCache.save({ id: SINGLETON_ID, account });
}

/** Signs out on this phone. Personal tracking data is not touched. */
export async function clearAccount(stores: Stores, tokenStore: TokenStore): Promise<void> {
  stores.bookingCache.remove(SINGLETON_ID);
  stores.accountCache.remove(SINGLETON_ID);
  await tokenStore.clearToken();
}
