import type { ClubBooking } from '@tanteo/contract';

import { ApiError } from '../http/ApiError';
import { ClubClock } from '../slots/ClubClock';
import type { BookingDetails, BookingFilter, BookingRepository } from './types';

function toClubBooking(details: BookingDetails): ClubBooking {
  const { userId, timeZone, start, end, createdAt, ...fields } = details;
  return {
    ...fields,
    ...new ClubClock(timeZone).getSlotTimes(start, end),
    createdAt: createdAt.toISOString(),
  };
}

/** Latest start first. */
export async function listBookings(
  bookings: BookingRepository,
  filter: BookingFilter,
  maxCount?: number,
): Promise<ClubBooking[]> {
  const details = await bookings.listDetails(filter, maxCount);
  return details.map(toClubBooking);
}

export async function getBooking(
  bookings: BookingRepository,
  filter: BookingFilter & { id: string },
): Promise<ClubBooking> {
  const [booking] = await listBookings(bookings, filter);
  if (!booking) {
    throw new ApiError('not_found', `Booking ${filter.id} does not exist`);
  }
  return booking;
}
