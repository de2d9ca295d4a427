import type { ClubBooking } from '@tanteo/contract';
import { isAfter } from 'date-fns';
import { partition } from 'es-toolkit';

/** Confirmed bookings and blocks, then cancelled bookings. A released block is left out. */
export function listDayBookings(bookings: ClubBooking[]): ClubBooking[] {
  const [confirmedBookings, cancelledBookings] = partition(
    bookings,
    ({ status }) => status === 'confirmed',
  );
  return [...confirmedBookings, ...cancelledBookings.filter(({ kind }) => kind === 'player')];
}

export function isCancellableByClub({ status, start }: ClubBooking, now: Date): boolean {
  return status === 'confirmed' && isAfter(start, now);
}
