import { getNextOccurrence, getTriggerTime } from './schedule';

// The tests run in Los Angeles, where clocks go forward on 14 March and back on 7 November 2027.
const THURSDAY_NOON = new Date('2027-01-07T12:00-08:00');
const SUNDAY = 0;
const MONDAY = 1;
const THURSDAY = 4;

describe('getNextOccurrence', () => {
  test.each([
    ['12:01', '2027-01-07T12:01-08:00'],
    ['12:00', '2027-01-08T12:00-08:00'],
  ])('of a daily %s, seen at noon, is %s', (clockTime, expected) => {
    expect(getNextOccurrence({ repeat: 'daily', clockTime }, THURSDAY_NOON)).toEqual(
      new Date(expected),
    );
  });

  test("is next week when today's weekly time has passed", () => {
    const schedule = { repeat: 'weekly', weekday: THURSDAY, clockTime: '09:00' };

    expect(getNextOccurrence(schedule, THURSDAY_NOON)).toEqual(new Date('2027-01-14T09:00-08:00'));
  });
});

describe('getTriggerTime', () => {
  test.each([
    {
      name: 'a daily reminder at 00:00 fires at the next midnight',
      timing: { repeat: 'daily', clockTime: '00:00', leadMin: 0 },
      expected: '2027-01-08T00:00-08:00',
    },
    {
      name: 'a lead time across midnight moves a single reminder to the day before',
      timing: { repeat: 'none', fireAt: '2027-01-09T08:00:00.000Z', leadMin: 15 },
      expected: '2027-01-08T23:45-08:00',
    },
    {
      name: 'a lead time across midnight moves Monday to Sunday',
      timing: { repeat: 'weekly', weekday: MONDAY, clockTime: '00:30', leadMin: 60 },
      expected: '2027-01-10T23:30-08:00',
    },
    {
      name: 'a lead time of a day moves Sunday 00:00 to Saturday',
      timing: { repeat: 'weekly', weekday: SUNDAY, clockTime: '00:00', leadMin: 1440 },
      expected: '2027-01-09T00:00-08:00',
    },
    {
      name: 'a repeating reminder inside its lead time fires before the following occurrence',
      timing: { repeat: 'daily', clockTime: '12:30', leadMin: 60 },
      expected: '2027-01-08T11:30-08:00',
    },
  ])('$name', ({ timing, expected }) => {
    expect(getTriggerTime(timing, THURSDAY_NOON)).toEqual(new Date(expected));
  });

  test.each([
    ['forward', '2027-03-13T12:00-08:00', '2027-03-15T18:00-07:00'],
    ['back', '2027-11-06T12:00-07:00', '2027-11-08T18:00-08:00'],
  ])('a weekly reminder keeps its local time when clocks go %s', (_, now, expected) => {
    const timing = { repeat: 'weekly', weekday: MONDAY, clockTime: '19:00', leadMin: 60 };

    expect(getTriggerTime(timing, new Date(now))).toEqual(new Date(expected));
  });

  test.each([
    {
      name: 'a daily time in the gap keeps its hour',
      timing: { repeat: 'daily', clockTime: '02:30', leadMin: 0 },
      expected: '2027-03-15T02:30-07:00',
    },
    {
      name: 'a weekly lead time that ends in the gap keeps its hour',
      timing: { repeat: 'weekly', weekday: SUNDAY, clockTime: '03:30', leadMin: 60 },
      expected: '2027-03-21T02:30-07:00',
    },
    {
      name: 'a weekly lead time that spans the gap keeps its hour',
      timing: { repeat: 'weekly', weekday: SUNDAY, clockTime: '18:00', leadMin: 1440 },
      expected: '2027-03-13T18:00-08:00',
    },
  ])('before clocks go forward, $name', ({ timing, expected }) => {
    expect(getTriggerTime(timing, new Date('2027-03-13T12:00-08:00'))).toEqual(new Date(expected));
  });
});
