import { buildBooking, buildBookingRecords } from '../../test/builders/bookings';
import { createSeededStorage } from '../../test/fakes/memoryStorage';
import { saveBooking, saveBookings } from './bookings';
import { loadStores } from './loadStores';

async function loadSignedInStores(bookings) {
  const records = buildBookingRecords(bookings);
  const stores = await loadStores({ storage: createSeededStorage(records) });
  return { stores, accountId: records.bookingCache[0].accountId };
}

test('drops a response for an account that is no longer signed in', async () => {
  const { stores, accountId } = await loadSignedInStores([]);

  saveBookings(stores, 'previous-account', [buildBooking()]);

  expect(stores.bookingCache.getAll()).toMatchObject([{ accountId, bookings: [] }]);
});

test('replaces the cached version of a booking', async () => {
  const { stores, accountId } = await loadSignedInStores([buildBooking()]);

  saveBooking(stores, accountId, buildBooking({ status: 'cancelled' }));

  expect(stores.bookingCache.getAll()).toMatchObject([{ bookings: [{ status: 'cancelled' }] }]);
});
