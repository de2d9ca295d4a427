import { buildBooking } from '../../../test/builders/bookings';
import { findSlotBooking, listLinkableBookings, splitBookings } from './bookingLists';

const NOW = new Date('2027-01-07T20:00:00Z');

function buildBookingOn(date: string) {
  return buildBooking({ id: date, start: `${date}T09:30:00.000Z`, end: `${date}T11:00:00.000Z` });
}

describe('splitBookings', () => {
  test('orders both lists away from the present', () => {
    const bookings = ['2027-01-10', '2027-01-01', '2027-01-08', '2027-01-05'].map(buildBookingOn);

    expect(splitBookings(bookings, NOW)).toMatchObject({
      upcomingBookings: [{ id: '2027-01-08' }, { id: '2027-01-10' }],
      pastBookings: [{ id: '2027-01-05' }, { id: '2027-01-01' }],
    });
  });

  test('keeps a booking in progress upcoming', () => {
    const { upcomingBookings } = splitBookings([buildBooking()], new Date('2027-01-09T10:59:00Z'));

    expect(upcomingBookings).toHaveLength(1);
  });

  test('keeps a booking that the club cancelled upcoming', () => {
    const booking = buildBooking({ status: 'cancelled', cancelledBy: 'club' });

    expect(splitBookings([booking], NOW).upcomingBookings).toEqual([booking]);
  });

  test('moves a booking that the player cancelled to the past', () => {
    const booking = buildBooking({ status: 'cancelled', cancelledBy: 'player' });

    expect(splitBookings([booking], NOW).pastBookings).toEqual([booking]);
  });
});

test('lets a match be linked to a booking for 24 h after its end', () => {
  const bookings = ['2027-01-06', '2027-01-07'].map(buildBookingOn);

  expect(listLinkableBookings(bookings, NOW)).toMatchObject([{ id: '2027-01-07' }]);
});

test('does not take a cancelled booking for the booking of its slot', () => {
  const booking = buildBooking({ status: 'cancelled' });

  expect(findSlotBooking([booking], booking)).toBeUndefined();
});
