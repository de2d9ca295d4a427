import { expect, test } from 'vitest';

import { areTemplatesOverlapping, getOpeningRange } from './slotTemplates';

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

/** `hours` has the form 'Mon 09:00-14:00'. */
function buildTemplate(hours: string, courtId = 'court-1') {
  const [weekdayName, open, close] = hours.split(/[ -]/) as [string, string, string];
  return { courtId, weekday: WEEKDAYS.indexOf(weekdayName), open, close, lengthMin: 60 as const };
}

test.each([
  ['09:00', '22:30', 1350],
  ['09:00', '00:00', 1440],
  ['09:00', '09:00', 1980],
])('hours from %s to %s end at minute %i of the opening day', (open, close, expectedMinute) => {
  expect(getOpeningRange({ open, close })).toEqual({ startMinute: 540, endMinute: expectedMinute });
});

test.each([
  ['Mon 09:00-14:00', 'Mon 13:59-18:00', true],
  ['Mon 09:00-14:00', 'Mon 14:00-18:00', false],
  ['Mon 09:00-22:00', 'Mon 12:00-13:00', true],
  ['Mon 09:00-14:00', 'Tue 09:00-14:00', false],
  ['Mon 20:00-02:00', 'Tue 01:00-05:00', true],
  ['Mon 20:00-02:00', 'Mon 01:00-05:00', false],
  ['Sat 20:00-02:00', 'Sun 01:00-05:00', true],
  ['Sat 06:00-06:00', 'Sun 06:00-06:00', false],
])('overlap of %s and %s is %s', (firstHours, secondHours, expectedOverlap) => {
  const first = buildTemplate(firstHours);
  const second = buildTemplate(secondHours);

  expect(areTemplatesOverlapping(first, second)).toBe(expectedOverlap);
  expect(areTemplatesOverlapping(second, first)).toBe(expectedOverlap);
});

test('templates of different courts do not overlap', () => {
  const first = buildTemplate('Mon 09:00-14:00', 'court-1');
  const second = buildTemplate('Mon 09:00-14:00', 'court-2');

  expect(areTemplatesOverlapping(first, second)).toBe(false);
});
