import { describe, expect, test } from 'vitest';

import { buildError } from '../support/api';
import { addClub, setUpBooking, setUpClub, TUESDAY_18H } from '../support/builders';

describe('sessions', () => {
  test.each([
    ['2027-09-05T07:59:59Z', 200],
    ['2027-09-05T08:00:00Z', 401],
  ])('expire after 90 days: at %s the status is %i', async (now, expectedStatus) => {
    const { api, player } = await setUpClub();
    api.setNow(now);

    expect((await player.sendRequest('GET /account')).status).toBe(expectedStatus);
  });

  test('end at sign-out, on that device only', async () => {
    const { api, player } = await setUpClub();
    const secondDevice = await api.signIn('ana@players.test');

    await player.sendRequest('POST /auth/sign-out');

    expect((await player.sendRequest('GET /account')).status).toBe(401);
    expect((await secondDevice.sendRequest('GET /account')).status).toBe(200);
  });
});

describe('DELETE /account', () => {
  test('ends the sessions of all devices', async () => {
    const { api, player } = await setUpClub();
    const secondDevice = await api.signIn('ana@players.test');

    expect((await player.sendRequest('DELETE /account')).status).toBe(204);
    expect((await secondDevice.sendRequest('GET /account')).status).toBe(401);
  });

  test('frees future bookings', async () => {
    const { player, otherPlayer, courtId } = await setUpBooking();

    await player.sendRequest('DELETE /account');

    expect((await otherPlayer.bookSlot(courtId, TUESDAY_18H)).status).toBe(201);
  });

  test('keeps past bookings without their player', async () => {
    const { api, player, manager, booking } = await setUpBooking();
    api.setNow('2027-06-08T20:00:00Z');

    await player.sendRequest('DELETE /account');

    const { body } = await manager.sendRequest('GET /club/bookings');
    expect(body.bookings).toMatchObject([{ id: booking.id, kind: 'player', playerEmail: null }]);
  });

  test('is refused to the manager of a club', async () => {
    const { manager } = await setUpClub();

    expect(await manager.sendRequest('DELETE /account')).toMatchObject(
      buildError(409, 'account_owns_club'),
    );
  });
});

describe('POST /club/transfer', () => {
  test('makes the recipient the manager', async () => {
    const { club, manager, player } = await setUpClub();

    await manager.sendRequest('POST /club/transfer', { email: 'Ana@players.test' });

    const { body } = await player.sendRequest('GET /account');
    expect(body).toMatchObject({ role: 'manager', club: { id: club.id, name: 'Centro' } });
  });

  test('makes the former manager a player', async () => {
    const { manager } = await setUpClub();

    const { body } = await manager.sendRequest('POST /club/transfer', {
      email: 'ana@players.test',
    });

    expect(body).toMatchObject({ role: 'player', club: null });
  });

  test('lets the former manager delete the account', async () => {
    const { manager } = await setUpClub();

    await manager.sendRequest('POST /club/transfer', { email: 'ana@players.test' });

    expect((await manager.sendRequest('DELETE /account')).status).toBe(204);
  });

  test.each([
    ['unknown@players.test', buildError(422, 'recipient_not_found')],
    ['norte@clubs.test', buildError(409, 'recipient_manages_club')],
    ['centro@clubs.test', buildError(409, 'recipient_manages_club')],
  ])('refuses the recipient %s', async (email, expectedError) => {
    const { api, manager } = await setUpClub();
    await addClub(api, { name: 'Norte' });

    expect(await manager.sendRequest('POST /club/transfer', { email })).toMatchObject(
      expectedError,
    );
  });
});
