import { formatBucketName } from './trendLabels';

const LAST_3_MONTHS = { startDate: '2026-10-08', today: '2027-01-07' };

test.each([
  ['week', '2026-12-28', false, 'Week of 28 Dec 2026'],
  ['week', '2027-01-04', true, 'This week so far'],
  ['month', '2026-12-01', false, 'December 2026'],
  ['month', '2026-10-01', false, 'October 2026, from 8 Oct'],
] as const)('names the %s that starts on %s', (interval, startDate, isInProgress, expectedName) => {
  expect(formatBucketName({ startDate, isInProgress }, interval, LAST_3_MONTHS)).toBe(expectedName);
});
