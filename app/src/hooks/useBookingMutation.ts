import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { Booking } from '@tanteo/contract';

import type { Api } from '../api/createApi';
import { useAccount } from '../stores/account';
import { saveBooking } from '../stores/bookings';
import { useStores } from '../stores/StoresContext';
import { useApi } from './useApi';
import { BOOKINGS_QUERY_KEY } from './useBookingSync';
import { getClubScheduleKey } from './useClubSchedule';

type BookingMutation = {
  /** Resolves to whether the request succeeded. */
  submitRequest: () => Promise<boolean>;
  error: Error | null;
  clearError: () => void;
};

/** Creates or cancels a booking at `clubId`, and brings the bookings and the slots up to date. */
export function useBookingMutation(
  clubId: string,
  sendRequest: (api: Api) => Promise<Booking>,
): BookingMutation {
  const api = useApi();
  const account = useAccount();
  const queryClient = useQueryClient();
  const stores = useStores();

  const { mutateAsync, error, reset } = useMutation({
    mutationFn: async () => {
      const booking = await sendRequest(api);
      // A list that was requested before this change must not overwrite it.
      await queryClient.cancelQueries({ queryKey: BOOKINGS_QUERY_KEY });
      if (account) saveBooking(stores, account.id, booking);
    },
    // Also after a failure: the slot may be taken, or only the response may have been lost.
    onSettled: () => {
      void queryClient.invalidateQueries({ queryKey: BOOKINGS_QUERY_KEY });
      void queryClient.invalidateQueries({
        queryKey: getClubScheduleKey(clubId),
        refetchType: 'all',
      });
    },
  });

  return {
    error,
    clearError: reset,
    submitRequest: () =>
      mutateAsync().then(
        () => true,
        () => false,
      ),
  };
}
