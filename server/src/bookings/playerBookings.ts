import {
  type Booking,
  type BookingRequest,
  CANCELLATION_LIMIT_HOURS,
  isCancellableByPlayer,
  MAX_FUTURE_BOOKING_COUNT,
} from '@tanteo/contract';
import { isAfter } from 'date-fns/isAfter';
import { isEqual } from 'date-fns/isEqual';
import { min } from 'date-fns/min';

import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/ApiError';
import { getBooking, listBookings } from './readBookings';
import { getBookableSlot, lockCourt, reserveSlot } from './reserveSlot';

/** `isCreated` is false if the user already holds the slot, which makes a retry safe. */
export function createBooking(
  { storage, getNow }: Dependencies,
  userId: string,
  request: BookingRequest,
): Promise<{ booking: Booking; isCreated: boolean }> {
  return storage.runTransaction(async ({ users, courts, slotTemplates, bookings }) => {
    // The lock serializes one user's requests, so that parallel ones cannot exceed the limit.
    if (!(await users.lockById(userId))) {
      throw new ApiError('unauthenticated', 'The account has been deleted');
    }
    const now = getNow();
    const start = new Date(request.start);

    const ownBookings = await listBookings(bookings, {
      userId,
      status: 'confirmed',
      startsFrom: min([start, now]),
    });
    const existingBooking = ownBookings.find(
      (booking) => booking.courtId === request.courtId && isEqual(booking.start, start),
    );
    if (existingBooking) {
      return { booking: existingBooking, isCreated: false };
    }

    const court = await lockCourt(courts, request.courtId);
    const slot = await getBookableSlot(slotTemplates, court, start, now);
    const futureBookings = ownBookings.filter((booking) => isAfter(booking.start, now));
    if (futureBookings.length >= MAX_FUTURE_BOOKING_COUNT) {
      const message = `An account can hold at most ${MAX_FUTURE_BOOKING_COUNT} future bookings`;
      throw new ApiError('booking_limit_reached', message);
    }

    const booking = await reserveSlot(bookings, {
      ...slot,
      kind: 'player',
      userId,
      note: null,
      createdAt: now,
    });
    return { booking, isCreated: true };
  });
}

export async function cancelOwnBooking(
  { storage: { bookings }, getNow }: Dependencies,
  userId: string,
  bookingId: string,
): Promise<Booking> {
  const booking = await getBooking(bookings, { id: bookingId, userId });
  if (booking.status === 'cancelled') {
    return booking;
  }
  if (!isCancellableByPlayer(booking.start, getNow())) {
    const message = `A booking can be cancelled up to ${CANCELLATION_LIMIT_HOURS} h before its start`;
    throw new ApiError('cancellation_too_late', message);
  }
  await bookings.cancel(bookingId, { cancelledBy: 'player', cancellationReason: null });
  return getBooking(bookings, { id: bookingId });
}
