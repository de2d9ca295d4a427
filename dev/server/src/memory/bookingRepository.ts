import type {
  BookingDetails,
  BookingFilter,
  BookingRepository,
  StoredBooking,
} from '@tanteo/server/bookings/types';
import { areIntervalsOverlapping } from 'date-fns/areIntervalsOverlapping';
import { orderBy, remove } from 'es-toolkit';

import { getRow, type Tables } from './tables';

export function createBookingRepository(tables: Tables): BookingRepository {
  const { users, clubs, courts, bookings } = tables;

  function listMatches({ startsFrom, startsBefore, ...fields }: BookingFilter): StoredBooking[] {
    const fieldNames = Object.keys(fields) as (keyof typeof fields)[];
    return bookings.filter(
      (booking) =>
        fieldNames.every((name) => booking[name] === fields[name]) &&
        (!startsFrom || booking.start >= startsFrom) &&
        (!startsBefore || booking.start < startsBefore),
    );
  }

  function joinDetails(booking: StoredBooking): BookingDetails {
    const { name: clubName, city: clubCity, timeZone } = getRow(clubs, booking.clubId);
    const { name: courtName, indoor } = getRow(courts, booking.courtId);
    const playerEmail = booking.userId && getRow(users, booking.userId).email;
    return { ...booking, clubName, clubCity, timeZone, courtName, indoor, playerEmail };
  }

  return {
    async insertIfFree(booking) {
      const courtBookings = listMatches({ courtId: booking.courtId, status: 'confirmed' });
      if (courtBookings.some((other) => areIntervalsOverlapping(other, booking))) {
        return false;
      }
      bookings.push({
        ...booking,
        status: 'confirmed',
        cancelledBy: null,
        cancellationReason: null,
      });
      return true;
    },
    async listDetails(filter, maxCount) {
      const sortedMatches = orderBy(
        listMatches(filter),
        ['start', ({ courtId }) => getRow(courts, courtId).sortIndex, 'createdAt'],
        ['desc'],
      );
      return sortedMatches.slice(0, maxCount).map(joinDetails);
    },
    listPeriods: async (filter) =>
      listMatches(filter).map(({ courtId, start, end }) => ({
        courtId,
        startMs: start.getTime(),
        endMs: end.getTime(),
      })),
    hasMatch: async (filter) => listMatches(filter).length > 0,
    async cancel(bookingId, cancellation) {
      for (const booking of listMatches({ id: bookingId, status: 'confirmed' })) {
        Object.assign(booking, cancellation, { status: 'cancelled' });
      }
    },
    async deleteStartingAfter(userId, cutoff) {
      remove(bookings, (booking) => booking.userId === userId && booking.start > cutoff);
    },
  };
}
