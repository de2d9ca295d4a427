import { addLocalDays, getWeekStart, parseLocalDate, toLocalDate } from './localDate';

test('takes the day from the local time zone, not from UTC', () => {
  expect(toLocalDate(new Date('2027-01-08T03:00:00Z'))).toBe('2027-01-07');
});

test('parses a day as local midnight', () => {
  expect(parseLocalDate('2027-01-07').toISOString()).toBe('2027-01-07T08:00:00.000Z');
});

test('adds whole days across a clock change', () => {
  expect(addLocalDays('2026-11-01', 1)).toBe('2026-11-02');
});

test('puts a Sunday in the week of the Monday before it', () => {
  expect(getWeekStart('2027-01-03')).toBe('2026-12-28');
});
