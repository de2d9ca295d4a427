import type { Booking } from '@tanteo/contract';
import { unionBy } from 'es-toolkit';

import { SINGLETON_ID } from '../storage/collections';
import { isSignedInAs, useAccount } from './account';
import type { Stores } from './loadStores';
import { useRecord } from './StoresContext';

const NO_BOOKINGS: readonly Booking[] = [];

/** The signed-in account's cached bookings, cancelled ones included, in no defined order. */
export function useBookings(): readonly Booking[] {
  const account = useAccount();
  const cache = useRecord('bookingCache', SINGLETON_ID);
  return cache && cache.accountId === account?.id ? cache.bookings : NO_BOOKINGS;
}

export function useBooking(bookingId: string | null | undefined): Booking | undefined {
  return useBookings().find(({ id }) => id === bookingId);
}

/** Removes the reminders of bookings that will not be played. Their matches are kept, unlinked. */
export function unlinkBookings(stores: Stores, bookings: readonly Booking[]): void {
  const bookingIds = new Set(bookings.map(({ id }) => id));
  const isLinked = ({ bookingId }: { bookingId: string | null }): boolean =>
    bookingId !== null && bookingIds.has(bookingId);

  for (const reminder of stores.reminder.getAll().filter(isLinked)) {
    stores.reminder.remove(reminder.id);
  }
  for (const match of stores.match.getAll().filter(isLinked)) {
    stores.match.save({ ...match, bookingId: null });
  }
}

/** Replaces the cache. A response that arrives after `accountId` has signed out is dropped. */
export function saveBookings(stores: Stores, accountId: string, bookings: Booking[]): void {
  if (!isSignedInAs(stores, accountId)) return;

  const cancelledBookings = bookings.filter(({ status }) => status === 'cancelled');
  unlinkBookings(stores, cancelledBookings);
  stores.bookingCache.save({ id: SINGLETON_ID, accountId, bookings });
}

/** Adds `booking` to the cache, or replaces its cached version. */
export function saveBooking(stores: Stores, accountId: string, booking: Booking): void {
  const cache = stores.bookingCache.getById(SINGLETON_ID);
  const cachedBookings = cache?.accountId === accountId ? cache.bookings : [];
  const bookings = unionBy([booking], cachedBookings, ({ id }) => id);
  saveBookings(stores, accountId, bookings);
}
