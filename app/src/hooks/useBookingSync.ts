import { skipToken, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import type { Booking } from '@tanteo/contract';

import { useAccount } from '../stores/account';
import { saveBookings } from '../stores/bookings';
import { useStores } from '../stores/StoresContext';
import { useApi } from './useApi';
import { useIsOnline } from './useIsOnline';
import { RETRY_INTERVAL_MS } from './useRecoveringQuery';

export const BOOKINGS_QUERY_KEY = ['bookings'];

/** The query that refreshes the stored bookings. Screens read them with `useBookings`. */
export function useBookingsQueryOptions(): UseQueryOptions<Booking[]> {
  const api = useApi();
  const stores = useStores();
  const account = useAccount();

  return {
    queryKey: [...BOOKINGS_QUERY_KEY, account?.id],
    queryFn: account
      ? async ({ signal }) => {
          const { bookings } = await api.listBookings();
          if (!signal.aborted) saveBookings(stores, account.id, bookings);
          return bookings;
        }
      : skipToken,
  };
}

/**
 * Refreshes the stored bookings at start-up, on sign-in, on foreground and on reconnection. A failed
 * refresh is repeated while the phone is online, since it may hide a booking whose response was lost.
 */
export function useBookingSync(): void {
  const isOnline = useIsOnline();

  useQuery({
    ...useBookingsQueryOptions(),
    refetchInterval: ({ state }) => isOnline && state.error !== null && RETRY_INTERVAL_MS,
  });
}
