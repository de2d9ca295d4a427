import type { Account, VerifyResponse } from '@tanteo/contract';
import { asyncNoop, noop } from 'es-toolkit';

import { ApiError } from '../api/apiError';
import { createApi } from '../api/createApi';
import { createHttpClient } from '../api/httpClient';
import type { AppServices, TokenStore } from '../services/types';
import { SINGLETON_ID } from '../storage/collections';
import type { Stores } from './loadStores';
import { useRecord } from './StoresContext';

/** The signed-in account as the server last reported it, or `null` when signed out. */
export function useAccount(): Account | null {
  return useRecord('accountCache', SINGLETON_ID)?.account ?? null;
}

export function isSignedInAs(stores: Stores, accountId: string): boolean {
  return stores.accountCache.getById(SINGLETON_ID)?.account.id === accountId;
}

/** Signs in on this phone. If the token cannot be stored, it rejects and nothing changes. */
export async function saveSignIn(
  stores: Stores,
  tokenStore: TokenStore,
  { token, user }: VerifyResponse,
): Promise<void> {
  await tokenStore.setToken(token).catch((error: unknown) => {
    throw new ApiError('token_not_stored', `setToken failed: ${String(error)}`);
  });
  stores.bookingCache.remove(SINGLETON_ID);
  stores.accountCache.save({ id: SINGLETON_ID, account: user });
}

/** Ignores an `account` that is not the signed-in one, so a late response signs nobody in. */
export function updateAccount(stores: Stores, account: Account): void {
  if (isSignedInAs(stores, account.id)) stores.accountCache.save({ id: SINGLETON_ID, account });
}

/** Signs out on this phone. Personal tracking data is not touched. */
export async function clearAccount(stores: Stores, tokenStore: TokenStore): Promise<void> {
  stores.bookingCache.remove(SINGLETON_ID);
  stores.accountCache.remove(SINGLETON_ID);
  // A token that cannot be deleted is unused without the account record, and sign-in replaces it.
  await tokenStore.clearToken().catch(noop);
}

/** Also revokes the session on the server, without waiting for it, so that it works offline. */
export async function signOut(
  stores: Stores,
  { apiConnection, tokenStore }: Pick<AppServices, 'apiConnection' | 'tokenStore'>,
): Promise<void> {
  const token = await tokenStore.getToken().catch(() => null);
  await clearAccount(stores, tokenStore);
  if (token === null) return;

  const httpClient = createHttpClient(apiConnection, { getToken: async () => token }, asyncNoop);
  createApi(httpClient).signOut().catch(noop);
}
