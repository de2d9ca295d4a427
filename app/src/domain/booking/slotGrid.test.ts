import { buildBooking } from '../../../test/builders/bookings';
import { getPageStart, isInPhoneTimeZone, resolveGridDate } from './slotGrid';

test.each([
  ['2027-03-16', '2027-03-10'],
  ['2027-03-17', '2027-03-17'],
  ['2027-03-24', '2027-03-24'],
])('puts %s on the page that starts on %s, across a clock change', (date, expectedStart) => {
  expect(getPageStart('2027-03-10', date)).toBe(expectedStart);
});

test('leaves a chosen day once it has passed at the club', () => {
  expect(resolveGridDate({ today: '2027-01-08', slots: [] }, '2027-01-07')).toBe('2027-01-08');
});

test("recognizes a slot on the phone's clock", () => {
  expect(isInPhoneTimeZone(buildBooking({ localStartTime: '01:30' }))).toBe(true);
});

test('recognizes a slot in another time zone', () => {
  expect(isInPhoneTimeZone(buildBooking())).toBe(false);
});
