import { buildBooking } from '../../../test/builders/bookings';
import { buildCompletedMatch, buildPlannedMatch } from '../../../test/builders/matches';
import { findNextEvent } from './nextEvent';

const NOW = new Date('2027-01-07T20:00:00Z');
const BOOKING = buildBooking();

test('chooses a planned match that starts before the next booking', () => {
  const match = buildPlannedMatch({ startAt: '2027-01-08T18:00:00.000Z' });

  expect(findNextEvent([BOOKING], [match], NOW)).toEqual({ start: match.startAt, match });
});

test("joins a booking and its match at the booking's start", () => {
  const match = buildPlannedMatch({ bookingId: BOOKING.id, startAt: '2027-01-09T09:00:00.000Z' });

  expect(findNextEvent([BOOKING], [match], NOW)).toEqual({
    start: '2027-01-09T09:30:00.000Z',
    booking: BOOKING,
    match,
  });
});

test('skips a cancelled booking', () => {
  expect(findNextEvent([buildBooking({ status: 'cancelled' })], [], NOW)).toBeUndefined();
});

test('skips a booking whose match has been played', () => {
  const match = buildCompletedMatch({ bookingId: BOOKING.id });

  expect(findNextEvent([BOOKING], [match], new Date('2027-01-09T10:45:00Z'))).toBeUndefined();
});

test('keeps a future booking whose match was scored early', () => {
  const match = buildCompletedMatch({ bookingId: BOOKING.id });

  expect(findNextEvent([BOOKING], [match], NOW)).toMatchObject({ booking: BOOKING });
});

test('keeps a planned match that is late to start', () => {
  const match = buildPlannedMatch({ startAt: '2027-01-07T19:40:00.000Z' });

  expect(findNextEvent([], [match], NOW)).toMatchObject({ match });
});

test('skips a planned match 2 h after its start', () => {
  const match = buildPlannedMatch({ startAt: '2027-01-07T18:00:00.000Z' });

  expect(findNextEvent([], [match], NOW)).toBeUndefined();
});
