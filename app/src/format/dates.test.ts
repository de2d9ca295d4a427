import { formatClockTime, formatDuration, formatRelativeDay, formatTime } from './dates';

test.each([
  ['2027-01-07', 'Today'],
  ['2027-01-06', 'Yesterday'],
  ['2027-01-08', 'Tomorrow'],
  ['2027-01-04', 'Mon 4 Jan'],
  ['2026-12-28', 'Mon 28 Dec 2026'],
])('names %s as %s on 7 January 2027', (date, expectedText) => {
  expect(formatRelativeDay(date, '2027-01-07')).toBe(expectedText);
});

test.each([
  ['00:30', '12:30 AM'],
  ['12:00', '12:00 PM'],
  ['18:05', '6:05 PM'],
])('shows %s as %s on a 12-hour phone', (clockTime, expectedText) => {
  expect(formatClockTime(clockTime, false)).toBe(expectedText);
});

test("shows an instant in the phone's time zone", () => {
  expect(formatTime(new Date('2027-01-08T02:30:00Z'), true)).toBe('18:30');
});

test.each([
  [45, '45 min'],
  [120, '2 h'],
  [84, '1 h 24 min'],
])('formats %d minutes as %s', (minuteCount, expectedText) => {
  expect(formatDuration(minuteCount * 60_000)).toBe(expectedText);
});
