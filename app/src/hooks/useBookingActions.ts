import { useQueryClient } from '@tanstack/react-query';
import type { Booking } from '@tanteo/contract';

import { ApiError, hasErrorCode } from '../api/apiError';
import type { CourtSlot } from '../domain/booking/types';
import { useAccount } from '../stores/account';
import { saveBooking } from '../stores/bookings';
import { useStores } from '../stores/StoresContext';
import { useApi } from './useApi';
import { BOOKINGS_QUERY_KEY } from './useBookingSync';
import { getClubScheduleKey } from './useClubSchedule';

type BookingActions = {
  createBooking: (slot: CourtSlot) => Promise<Booking>;
  cancelBooking: (booking: Booking) => Promise<Booking>;
};

function throwBookingError(error: unknown): never {
  throw hasErrorCode(error, 'unreachable', 'internal_error', 'database_unavailable')
    ? new ApiError('booking_unconfirmed', String(error))
    : error;
}

/** Each action brings the stored bookings and the club's slots up to date. */
export function useBookingActions(): BookingActions {
  const api = useApi();
  const account = useAccount();
  const queryClient = useQueryClient();
  const stores = useStores();

  async function saveResponse(clubId: string, request: Promise<Booking>): Promise<Booking> {
    try {
      const booking = await request;
      // A list that was requested before this change must not overwrite it.
      await queryClient.cancelQueries({ queryKey: BOOKINGS_QUERY_KEY });
      if (account) saveBooking(stores, account.id, booking);
      return booking;
    } finally {
      // Also after a failure: the slot may be taken, or only the response may have been lost.
      void queryClient.invalidateQueries({ queryKey: BOOKINGS_QUERY_KEY });
      void queryClient.invalidateQueries({
        queryKey: getClubScheduleKey(clubId),
        refetchType: 'all',
      });
    }
  }

  return {
    createBooking: ({ clubId, courtId, start }) =>
      saveResponse(clubId, api.createBooking({ courtId, start })).catch(throwBookingError),
    cancelBooking: ({ clubId, id }) => saveResponse(clubId, api.cancelBooking(id)),
  };
}
