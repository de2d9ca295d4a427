import { buildBooking } from '../../test/builders/bookings';
import {
  formatCourtCounts,
  formatDistance,
  formatSlotLengths,
  formatTimeUntil,
} from './bookingLabels';

test.each([
  [1.24, 'km', '1.2 km'],
  [9.96, 'km', '10 km'],
  [1263.4, 'km', '1,263 km'],
  [8.05, 'mi', '5.0 mi'],
])('formats %d km in %s as %s', (distanceKm, unit, expectedText) => {
  expect(formatDistance(distanceKm, unit)).toBe(expectedText);
});

test.each([
  [4, 2, '4 indoor · 2 outdoor courts'],
  [2, 1, '2 indoor · 1 outdoor court'],
  [0, 1, '1 outdoor court'],
  [0, 0, 'No courts yet'],
])(
  'formats %d indoor and %d outdoor as %s',
  (indoorCourtCount, outdoorCourtCount, expectedText) => {
    expect(formatCourtCounts({ indoorCourtCount, outdoorCourtCount })).toBe(expectedText);
  },
);

test('names each slot length once, shortest first', () => {
  const slots = [buildBooking(), buildBooking(), buildBooking({ end: '2027-01-09T10:30:00.000Z' })];

  expect(formatSlotLengths(slots)).toBe('60 or 90 min');
});

test.each([
  ['2027-01-07T19:30:00Z', 'now'],
  ['2027-01-08T07:30:00Z', 'today'],
  ['2027-01-08T08:30:00Z', 'tomorrow'],
  ['2027-01-09T20:00:00Z', 'in 2 days'],
])("describes a start at %s as %s by the phone's calendar", (start, expectedText) => {
  expect(formatTimeUntil(start, new Date('2027-01-07T20:00:00Z'))).toBe(expectedText);
});
