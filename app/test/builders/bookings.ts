import type { Account, Booking } from '@tanteo/contract';

import { SINGLETON_ID } from '../../src/storage/collections';

const ACCOUNT: Account = {
  id: '00000000-0000-4000-8000-0000000000a1',
  email: 'marta@example.com',
  role: 'player',
  club: null,
};

/** Builds a booking of Club Norte, Court 3, on Saturday 9 January 2027, 10:30–12:00 in Madrid. */
export function buildBooking(overrides: Partial<Booking> = {}): Booking {
  return {
    id: '00000000-0000-4000-8000-0000000000b1',
    clubId: '00000000-0000-4000-8000-0000000000c1',
    clubName: 'Club Norte',
    clubCity: 'Madrid',
    courtId: '00000000-0000-4000-8000-0000000000d1',
    courtName: 'Court 3',
    indoor: true,
    start: '2027-01-09T09:30:00.000Z',
    end: '2027-01-09T11:00:00.000Z',
    localDate: '2027-01-09',
    localStartTime: '10:30',
    localEndTime: '12:00',
    status: 'confirmed',
    cancelledBy: null,
    cancellationReason: null,
    createdAt: '2027-01-07T10:00:00.000Z',
    ...overrides,
  };
}

/** Builds the `records` of a signed-in phone that has cached `bookings`. */
export function buildBookingRecords(bookings: Booking[]) {
  return {
    accountCache: [{ id: SINGLETON_ID, account: ACCOUNT }],
    bookingCache: [{ id: SINGLETON_ID, accountId: ACCOUNT.id, bookings }],
  };
}
