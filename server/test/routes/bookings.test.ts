import { describe, expect, test } from 'vitest';

import { buildError } from '../support/api';
import { setUpBooking, setUpClub, TUESDAY_18H } from '../support/builders';

const FRIDAY_18H = '2027-06-11T16:00:00Z';
const SLOT_TAKEN = { status: 409, body: { code: 'slot_taken', message: 'Slot just taken' } };

async function setUpThreeBookings() {
  const context = await setUpBooking();
  await context.player.bookSlot(context.courtId, '2027-06-09T16:00:00Z');
  await context.player.bookSlot(context.courtId, '2027-06-10T16:00:00Z');
  return context;
}

describe('POST /bookings', () => {
  test('returns the booking with its club, court and local times', async () => {
    const { club, player, courtId } = await setUpClub();

    const { status, body } = await player.bookSlot(courtId, '2027-06-08T18:00:00+02:00');

    expect(status).toBe(201);
    expect(body).toEqual({
      id: expect.any(String),
      clubId: club.id,
      clubName: 'Centro',
      clubCity: 'Madrid',
      courtId,
      courtName: 'Court 1',
      indoor: true,
      start: '2027-06-08T16:00:00.000Z',
      end: '2027-06-08T17:30:00.000Z',
      localDate: '2027-06-08',
      localStartTime: '18:00',
      localEndTime: '19:30',
      status: 'confirmed',
      cancelledBy: null,
      cancellationReason: null,
      createdAt: '2027-06-07T08:00:00.000Z',
    });
  });

  test("refuses another player's slot", async () => {
    const { otherPlayer, courtId } = await setUpBooking();

    expect(await otherPlayer.bookSlot(courtId, TUESDAY_18H)).toEqual(SLOT_TAKEN);
  });

  test('refuses a slot that overlaps a booking of another length', async () => {
    const { club, otherPlayer, courtId } = await setUpBooking();
    await club.setHours({ open: '09:00', close: '22:00', lengthMin: 60 });

    expect(await otherPlayer.bookSlot(courtId, '2027-06-08T19:00:00+02:00')).toEqual(SLOT_TAKEN);
  });

  test('accepts a slot that starts as a booking ends', async () => {
    const { otherPlayer, courtId } = await setUpBooking();

    expect((await otherPlayer.bookSlot(courtId, '2027-06-08T19:30:00+02:00')).status).toBe(201);
  });

  test('returns the same booking to a retry, even at the limit', async () => {
    const { player, courtId, booking } = await setUpThreeBookings();

    expect(await player.bookSlot(courtId, TUESDAY_18H)).toEqual({ status: 200, body: booking });
  });

  test('refuses a fourth future booking', async () => {
    const { player, courtId } = await setUpThreeBookings();

    const response = await player.bookSlot(courtId, FRIDAY_18H);

    expect(response).toMatchObject(buildError(422, 'booking_limit_reached'));
  });

  test('does not count a booking that has started', async () => {
    const { api, player, courtId } = await setUpThreeBookings();
    api.setNow(TUESDAY_18H);

    expect((await player.bookSlot(courtId, FRIDAY_18H)).status).toBe(201);
  });

  test('does not count a cancelled booking', async () => {
    const { player, courtId, booking } = await setUpThreeBookings();
    await player.sendRequest(`POST /bookings/${booking.id}/cancel`);

    expect((await player.bookSlot(courtId, FRIDAY_18H)).status).toBe(201);
  });

  test.each([
    ['1 ms', '2027-06-08T15:59:59.999Z', { status: 201 }],
    ['0 ms', '2027-06-08T16:00:00.000Z', buildError(422, 'slot_in_past')],
    ['14 days', '2027-05-25T16:00:00.000Z', { status: 201 }],
    ['14 days and 1 ms', '2027-05-25T15:59:59.999Z', buildError(422, 'slot_beyond_window')],
  ])('applies the window to a slot %s ahead', async (_description, now, expectedResponse) => {
    const { api, player, courtId } = await setUpClub();
    api.setNow(now);

    expect(await player.bookSlot(courtId, TUESDAY_18H)).toMatchObject(expectedResponse);
  });

  test.each(['18:15', '07:30', '22:30'])('refuses %s, which is off the grid', async (time) => {
    const { player, courtId } = await setUpClub();

    const response = await player.bookSlot(courtId, `2027-06-08T${time}:00+02:00`);

    expect(response).toMatchObject(buildError(422, 'slot_not_offered'));
  });
});

describe('POST /bookings/:id/cancel', () => {
  test('is allowed exactly 2 h before the start', async () => {
    const { api, player, booking } = await setUpBooking();
    api.setNow('2027-06-08T14:00:00.000Z');

    const { body } = await player.sendRequest(`POST /bookings/${booking.id}/cancel`);

    expect(body).toMatchObject({ status: 'cancelled', cancelledBy: 'player' });
  });

  test('is refused inside 2 h, naming the limit', async () => {
    const { api, player, booking } = await setUpBooking();
    api.setNow('2027-06-08T14:00:00.001Z');

    expect(await player.sendRequest(`POST /bookings/${booking.id}/cancel`)).toEqual({
      status: 422,
      body: { code: 'cancellation_too_late', message: expect.stringContaining('2 h') },
    });
  });

  test('can be repeated, also inside 2 h', async () => {
    const { api, player, booking } = await setUpBooking();
    const { body } = await player.sendRequest(`POST /bookings/${booking.id}/cancel`);
    api.setNow('2027-06-08T15:00:00Z');

    expect(await player.sendRequest(`POST /bookings/${booking.id}/cancel`)).toEqual({
      status: 200,
      body,
    });
  });

  test('lets the slot be booked again', async () => {
    const { player, otherPlayer, courtId, booking } = await setUpBooking();

    await player.sendRequest(`POST /bookings/${booking.id}/cancel`);

    expect((await otherPlayer.bookSlot(courtId, TUESDAY_18H)).status).toBe(201);
  });
});

test('GET /bookings lists upcoming and past bookings, latest first', async () => {
  const { api, player } = await setUpThreeBookings();
  api.setNow('2027-06-09T20:00:00Z');

  expect((await player.sendRequest('GET /bookings')).body.bookings).toMatchObject([
    { localDate: '2027-06-10' },
    { localDate: '2027-06-09' },
    { localDate: '2027-06-08' },
  ]);
});
