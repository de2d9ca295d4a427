import type { Slot } from '@tanteo/contract';
import { describe, expect, test } from 'vitest';

import { setUpBooking, setUpClub, TUESDAY_18H } from '../support/builders';

function formatSlot({ localStartTime, localEndTime, start }: Slot) {
  return `${localStartTime}-${localEndTime} ${start.slice(0, 16)}Z`;
}

describe('GET /clubs/:id/slots', () => {
  test("covers 7 days from the club's today by default", async () => {
    const { api, club } = await setUpClub();

    const { body } = await api.sendRequest(`GET /clubs/${club.id}/slots`);

    expect(body).toMatchObject({ today: '2027-06-07', lastBookableDate: '2027-06-21' });
    expect([body.dates[0], body.dates.at(-1)]).toEqual(['2027-06-07', '2027-06-13']);
    expect(body.slots).toHaveLength(63);
  });

  test('marks a booked slot as taken without naming its player', async () => {
    const { club, courtId } = await setUpBooking();

    const slots = await club.listSlots('2027-06-08');

    expect(slots.filter(({ status }) => status !== 'free')).toEqual([
      {
        courtId,
        status: 'taken',
        start: TUESDAY_18H,
        end: '2027-06-08T17:30:00.000Z',
        localDate: '2027-06-08',
        localStartTime: '18:00',
        localEndTime: '19:30',
      },
    ]);
  });

  test('marks every slot that a booking of another length overlaps', async () => {
    const { club } = await setUpBooking();
    await club.setHours({ open: '17:00', close: '21:00', lengthMin: 60 });

    const slots = await club.listSlots('2027-06-08');

    expect(slots.map(({ status }) => status)).toEqual(['free', 'taken', 'taken', 'free']);
  });

  test.each([
    ['have started', '2027-06-07', ['unavailable', 'unavailable', 'free']],
    ['are over 336 hours ahead', '2027-06-21', ['free', 'free', 'unavailable']],
  ])('marks slots that %s as unavailable', async (_description, date, expectedStatuses) => {
    const { club } = await setUpClub({ hours: { open: '09:00', close: '12:00', lengthMin: 60 } });

    expect((await club.listSlots(date)).map(({ status }) => status)).toEqual(expectedStatuses);
  });

  test('drops a last slot that does not fit', async () => {
    const { club } = await setUpClub({ hours: { open: '09:00', close: '11:59', lengthMin: 90 } });

    expect(await club.listSlots('2027-06-08')).toMatchObject([{ localEndTime: '10:30' }]);
  });
});

describe('a club open past midnight on Sundays', () => {
  const options = { weekdays: [0], hours: { open: '23:00', close: '02:00', lengthMin: 90 } };

  test.each([
    ['2027-06-12', []],
    ['2027-06-13', ['23:00-00:30 2027-06-13T21:00Z']],
    ['2027-06-14', ['00:30-02:00 2027-06-13T22:30Z']],
  ])('lists the slots that start on %s', async (date, expectedSlots) => {
    const { club } = await setUpClub(options);

    expect((await club.listSlots(date)).map(formatSlot)).toEqual(expectedSlots);
  });

  test('accepts a booking after midnight', async () => {
    const { player, courtId } = await setUpClub(options);

    const { body } = await player.bookSlot(courtId, '2027-06-13T22:30:00Z');

    expect(body).toMatchObject({ localDate: '2027-06-14', localStartTime: '00:30' });
  });
});

describe('clock changes in Madrid', () => {
  test.each([
    [
      '2027-03-28',
      60,
      [
        '01:00-03:00 2027-03-28T00:00Z',
        '03:00-04:00 2027-03-28T01:00Z',
        '04:00-05:00 2027-03-28T02:00Z',
      ],
    ],
    ['2027-03-28', 90, ['04:00-05:30 2027-03-28T02:00Z']],
    [
      '2027-10-31',
      60,
      [
        '01:00-02:00 2027-10-30T23:00Z',
        '02:00-03:00 2027-10-31T01:00Z',
        '03:00-04:00 2027-10-31T02:00Z',
        '04:00-05:00 2027-10-31T03:00Z',
      ],
    ],
    [
      '2027-10-31',
      90,
      [
        '01:00-02:30 2027-10-30T23:00Z',
        '02:30-04:00 2027-10-31T01:30Z',
        '04:00-05:30 2027-10-31T03:00Z',
      ],
    ],
  ])('on %s, no %i-minute slot repeats or overlaps', async (date, lengthMin, expectedSlots) => {
    const { club } = await setUpClub({ hours: { open: '01:00', close: '05:30', lengthMin } });

    expect((await club.listSlots(date)).map(formatSlot)).toEqual(expectedSlots);
  });

  test.each([
    ['2027-03-20T08:00:00+01:00', '2027-04-03T09:00:00+02:00', 201],
    ['2027-10-23T09:00:00+02:00', '2027-11-06T09:00:00+01:00', 422],
  ])('the window stays 336 hours: at %s, %s gets %i', async (now, start, expectedStatus) => {
    const { api, courtId } = await setUpClub();
    api.setNow(now);
    const player = await api.signIn('ana@players.test');

    expect((await player.bookSlot(courtId, start)).status).toBe(expectedStatus);
  });
});

describe('a club in Auckland', () => {
  const options = { timeZone: 'Pacific/Auckland' };

  test('starts its day ahead of UTC', async () => {
    const { api, club } = await setUpClub(options);
    api.setNow('2027-06-07T12:00:00Z');

    const { body } = await api.sendRequest(`GET /clubs/${club.id}/slots`);

    expect(body.today).toBe('2027-06-08');
    expect(formatSlot(body.slots[0])).toBe('09:00-10:30 2027-06-07T21:00Z');
  });

  test('lists a booking under its local date', async () => {
    const { player, manager, courtId } = await setUpClub(options);
    await player.bookSlot(courtId, '2027-06-07T21:00:00Z');

    const { body } = await manager.sendRequest('GET /club/bookings?date=2027-06-08');

    expect(body.bookings).toMatchObject([{ localDate: '2027-06-08', localStartTime: '09:00' }]);
  });
});

test.each([
  ['UTC', '09:00-10:30 2027-06-08T09:00Z'],
  ['Asia/Kathmandu', '09:00-10:30 2027-06-08T03:15Z'],
  ['America/St_Johns', '09:00-10:30 2027-06-08T11:30Z'],
  ['Pacific/Honolulu', '09:00-10:30 2027-06-08T19:00Z'],
])('the first slot of a club in %s is %s', async (timeZone, expectedSlot) => {
  const { club } = await setUpClub({ timeZone });

  expect((await club.listSlots('2027-06-08')).map(formatSlot)[0]).toBe(expectedSlot);
});
