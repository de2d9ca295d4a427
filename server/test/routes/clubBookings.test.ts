import { describe, expect, test, vi } from 'vitest';

import { buildError } from '../support/api';
import { setUpBooking, setUpClub, TUESDAY_18H } from '../support/builders';

test("GET /club/bookings lists one day's bookings and blocks, earliest first", async () => {
  const { manager, player, courtId } = await setUpBooking();
  await player.bookSlot(courtId, '2027-06-09T07:00:00Z');
  await manager.sendRequest('POST /club/blocks', {
    courtId,
    start: '2027-06-08T07:00:00Z',
    note: 'Net',
  });

  expect((await manager.sendRequest('GET /club/bookings?date=2027-06-08')).body).toMatchObject({
    date: '2027-06-08',
    today: '2027-06-07',
    bookings: [
      { localStartTime: '09:00', kind: 'block', note: 'Net', playerEmail: null },
      { localStartTime: '18:00', kind: 'player', note: null, playerEmail: 'ana@players.test' },
    ],
  });
});

describe('POST /club/bookings/:id/cancel', () => {
  async function setUpCancellation() {
    const context = await setUpBooking();
    const cancelBooking = (reason = 'Heavy rain') =>
      context.manager.sendRequest(`POST /club/bookings/${context.booking.id}/cancel`, { reason });
    return { ...context, cancelBooking };
  }

  test('shows the player the reason', async () => {
    const { player, cancelBooking } = await setUpCancellation();

    await cancelBooking();

    expect((await player.sendRequest('GET /bookings')).body.bookings).toMatchObject([
      { status: 'cancelled', cancelledBy: 'club', cancellationReason: 'Heavy rain' },
    ]);
  });

  test("mails the player the slot, in the club's time, and the reason", async () => {
    const { api, cancelBooking } = await setUpCancellation();

    await cancelBooking();

    expect(api.mailer.findLatestMail('ana@players.test')?.text).toContain(
      'Court 1 on Tuesday 8 June, 18:00–19:30.\n\nReason: Heavy rain',
    );
  });

  test("keeps the club's text out of the mail's subject", async () => {
    const { api, cancelBooking } = await setUpCancellation();

    await cancelBooking();

    const mail = api.mailer.findLatestMail('ana@players.test');
    expect(mail?.subject).toBe('The club cancelled your padel booking');
  });

  test('has no further effect when repeated', async () => {
    const { api, cancelBooking } = await setUpCancellation();
    await cancelBooking();

    expect((await cancelBooking('Wind')).body.cancellationReason).toBe('Heavy rain');
    expect(api.mailer.findLatestMail('ana@players.test')?.text).toContain('Heavy rain');
  });

  test('keeps the booking if the mail cannot be sent', async () => {
    const { api, player, booking, cancelBooking } = await setUpCancellation();
    vi.spyOn(api.mailer, 'sendMail').mockRejectedValue(new Error('Connection refused'));

    expect(await cancelBooking()).toMatchObject(buildError(503, 'mail_unavailable'));
    expect((await player.sendRequest('GET /bookings')).body.bookings).toEqual([booking]);
  });

  test.each([
    ['2027-06-08T15:59:59.999Z', { status: 200 }],
    ['2027-06-08T16:00:00.000Z', buildError(422, 'booking_started')],
  ])('is allowed until the start: at %s', async (now, expectedResponse) => {
    const { api, cancelBooking } = await setUpCancellation();
    api.setNow(now);

    expect(await cancelBooking()).toMatchObject(expectedResponse);
  });
});

describe('blocks', () => {
  test('keep players from booking the slot', async () => {
    const { manager, player, courtId } = await setUpClub();

    await manager.sendRequest('POST /club/blocks', { courtId, start: TUESDAY_18H });

    expect((await player.bookSlot(courtId, TUESDAY_18H)).status).toBe(409);
  });

  test('cannot replace a booking', async () => {
    const { manager, courtId } = await setUpBooking();

    const response = await manager.sendRequest('POST /club/blocks', {
      courtId,
      start: TUESDAY_18H,
    });

    expect(response).toMatchObject(buildError(409, 'slot_taken'));
  });

  test('are outside the limit of 3 bookings', async () => {
    const { club, manager, courtId } = await setUpClub();

    for (const slot of await club.listSlots('2027-06-09')) {
      expect((await manager.sendRequest('POST /club/blocks', slot)).status).toBe(201);
    }
    expect((await manager.bookSlot(courtId, TUESDAY_18H)).status).toBe(201);
  });

  test('free the slot when deleted', async () => {
    const { manager, player, courtId } = await setUpClub();
    const { body } = await manager.sendRequest('POST /club/blocks', {
      courtId,
      start: TUESDAY_18H,
    });

    await manager.sendRequest(`DELETE /club/blocks/${body.id}`);

    expect((await player.bookSlot(courtId, TUESDAY_18H)).status).toBe(201);
  });

  test('cannot be deleted once they have started', async () => {
    const { api, manager, courtId } = await setUpClub();
    const { body } = await manager.sendRequest('POST /club/blocks', {
      courtId,
      start: TUESDAY_18H,
    });
    api.setNow(TUESDAY_18H);

    const response = await manager.sendRequest(`DELETE /club/blocks/${body.id}`);

    expect(response).toMatchObject(buildError(422, 'booking_started'));
  });

  test("DELETE /club/blocks/:id does not match a player's booking", async () => {
    const { manager, booking } = await setUpBooking();

    expect((await manager.sendRequest(`DELETE /club/blocks/${booking.id}`)).status).toBe(404);
  });
});
