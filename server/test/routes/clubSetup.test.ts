import { describe, expect, test } from 'vitest';

import { buildError } from '../support/api';
import { CLUB_PROFILE, DEFAULT_HOURS, setUpBooking, setUpClub } from '../support/builders';

describe('PUT /club', () => {
  test('stores text verbatim', async () => {
    const { manager } = await setUpClub();
    const name = `L'Àtic "Pàdel"; <b>100%</b> 🎾`;

    await manager.sendRequest('PUT /club', { ...CLUB_PROFILE, name });

    expect((await manager.sendRequest('GET /club')).body.name).toBe(name);
  });

  test('updates the position and facilities that search uses', async () => {
    const { api, manager } = await setUpClub();
    const facilities = { ...CLUB_PROFILE.facilities, shop: true };

    await manager.sendRequest('PUT /club', { ...CLUB_PROFILE, lat: 10, lon: 20, facilities });

    const { body } = await api.sendRequest('GET /clubs?lat=10&lon=20&shop=true');
    expect(body.clubs).toMatchObject([{ distanceKm: 0 }]);
  });

  test.each([
    ['Atlantic/Canary', buildError(409, 'time_zone_has_bookings')],
    ['Europe/Paris', { status: 200 }],
  ])('keeps the local time of a future booking: %s gets %j', async (timeZone, expectedResponse) => {
    const { manager, player, booking } = await setUpBooking();

    const response = await manager.sendRequest('PUT /club', { ...CLUB_PROFILE, timeZone });

    expect(response).toMatchObject(expectedResponse);
    expect((await player.sendRequest('GET /bookings')).body.bookings).toEqual([booking]);
  });

  test('changes the time zone of a club whose bookings are past', async () => {
    const { api, manager } = await setUpBooking();
    api.setNow('2027-06-09T08:00:00Z');

    const { body } = await manager.sendRequest('PUT /club', {
      ...CLUB_PROFILE,
      timeZone: 'Europe/Lisbon',
    });

    expect(body.timeZone).toBe('Europe/Lisbon');
  });

  test('ignores court counts in the body', async () => {
    const { manager } = await setUpClub();

    const { body } = await manager.sendRequest('PUT /club', {
      ...CLUB_PROFILE,
      indoorCourtCount: 9,
    });

    expect(body.indoorCourtCount).toBe(1);
  });
});

describe('PUT /courts', () => {
  test('replaces the list, and the counts follow', async () => {
    const { manager, courtId } = await setUpClub();
    const courts = [
      { name: 'New', indoor: false },
      { id: courtId, name: 'Renamed', indoor: false },
    ];

    await manager.sendRequest('PUT /courts', { courts });

    const { body } = await manager.sendRequest('GET /club');
    expect(body).toMatchObject({ courts, indoorCourtCount: 0, outdoorCourtCount: 2 });
  });

  test('removes a court together with its templates', async () => {
    const { manager } = await setUpClub();

    await manager.sendRequest('PUT /courts', { courts: [] });

    expect((await manager.sendRequest('GET /club')).body).toMatchObject({
      courts: [],
      slotTemplates: [],
    });
  });

  test('changes nothing if a removed court has future bookings', async () => {
    const { manager } = await setUpBooking();
    const previousClub = await manager.sendRequest('GET /club');

    const response = await manager.sendRequest('PUT /courts', {
      courts: [{ name: 'New', indoor: true }],
    });

    expect(response).toMatchObject(buildError(409, 'court_has_bookings'));
    expect(await manager.sendRequest('GET /club')).toEqual(previousClub);
  });
});

describe('a removed court with past bookings', () => {
  async function setUpArchivedCourt() {
    const context = await setUpBooking();
    context.api.setNow('2027-06-09T08:00:00Z');
    await context.manager.sendRequest('PUT /courts', { courts: [] });
    return context;
  }

  test("stays in the player's history", async () => {
    const { player, booking } = await setUpArchivedCourt();

    expect((await player.sendRequest('GET /bookings')).body.bookings).toEqual([booking]);
  });

  test('is no longer listed', async () => {
    const { api, club } = await setUpArchivedCourt();

    expect((await api.sendRequest(`GET /clubs/${club.id}`)).body.courts).toEqual([]);
  });

  test('cannot be booked', async () => {
    const { player, courtId } = await setUpArchivedCourt();

    expect((await player.bookSlot(courtId, '2027-06-10T16:00:00Z')).status).toBe(404);
  });
});

describe('PUT /slot-templates', () => {
  test('replaces and returns the whole list', async () => {
    const { manager, courtId } = await setUpClub();
    const slotTemplates = [{ courtId, weekday: 3, ...DEFAULT_HOURS }];

    const { body } = await manager.sendRequest('PUT /slot-templates', { slotTemplates });

    expect(body).toEqual({ slotTemplates });
  });

  test('keeps existing bookings', async () => {
    const { manager, player, booking } = await setUpBooking();

    expect((await manager.sendRequest('PUT /slot-templates', { slotTemplates: [] })).status).toBe(
      200,
    );
    expect((await player.sendRequest('GET /bookings')).body.bookings).toEqual([booking]);
  });
});
