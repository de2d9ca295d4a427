import { listMonthWeeks } from './monthGrid';

test.each([
  ['2027-02-01', '2027-02-01', '2027-02-28'],
  ['2027-03-01', '2027-03-01', '2027-04-04'],
  ['2026-11-01', '2026-10-26', '2026-12-06'],
])('covers the month of %s from Monday %s to Sunday %s', (monthStart, firstDate, lastDate) => {
  const dates = listMonthWeeks(monthStart).flat();

  expect([dates[0], dates.at(-1)]).toEqual([firstDate, lastDate]);
});
