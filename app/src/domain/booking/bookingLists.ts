import type { Booking, BookingRequest } from '@tanteo/contract';
import { isAfter, subHours } from 'date-fns';
import { partition, sortBy } from 'es-toolkit';

/** A result is often entered after the game, so a booking stays linkable for this long. */
const LINKABLE_HOURS_AFTER_END = 24;

export function isActiveBooking({ status, end }: Booking, date: Date): boolean {
  return status === 'confirmed' && isAfter(end, date);
}

/** Confirmed bookings that end after `date`, earliest first. */
export function listActiveBookings(bookings: readonly Booking[], date: Date): Booking[] {
  return sortBy(bookings, ['start']).filter((booking) => isActiveBooking(booking, date));
}

export function findSlotBooking(
  bookings: readonly Booking[],
  slot: BookingRequest,
): Booking | undefined {
  return bookings.find(
    ({ status, courtId, start }) =>
      status === 'confirmed' && courtId === slot.courtId && start === slot.start,
  );
}

/** The bookings that a match can be linked to, earliest first. */
export function listLinkableBookings(bookings: readonly Booking[], now: Date): Booking[] {
  return listActiveBookings(bookings, subHours(now, LINKABLE_HOURS_AFTER_END));
}

/**
 * Upcoming bookings come earliest first, and past ones latest first. A booking that the club
 * cancelled stays upcoming until its end, so that the player does not miss the cancellation.
 */
export function splitBookings(
  bookings: readonly Booking[],
  now: Date,
): { upcomingBookings: Booking[]; pastBookings: Booking[] } {
  const [upcomingBookings, pastBookings] = partition(
    sortBy(bookings, ['start']),
    ({ end, cancelledBy }) => isAfter(end, now) && cancelledBy !== 'player',
  );
  return { upcomingBookings, pastBookings: pastBookings.reverse() };
}
