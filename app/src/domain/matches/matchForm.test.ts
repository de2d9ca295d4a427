import { createMatchFormValues } from './matchForm';

test('starts a match that is created for a booking at the time of that booking', () => {
  const booking = { id: 'booking-1', start: '2027-01-09T10:30:00+01:00' };

  expect(createMatchFormValues([], [], booking, new Date('2027-01-07T20:00:00Z'))).toMatchObject({
    bookingId: 'booking-1',
    startAt: new Date('2027-01-09T09:30:00Z'),
  });
});
