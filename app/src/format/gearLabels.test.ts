import { formatGearAge } from './gearLabels';

test.each([
  ['2027-01-08', 'New'],
  ['2027-01-07', 'New'],
  ['2027-01-06', '1 day old'],
  ['2026-12-08', '30 days old'],
  ['2026-12-07', '1 month old'],
  ['2025-01-08', '23 months old'],
  ['2025-01-07', '2 years old'],
])('on 7 January 2027, gear bought on %s reads %s', (purchasedDate, expected) => {
  expect(formatGearAge(purchasedDate, '2027-01-07')).toBe(expected);
});
