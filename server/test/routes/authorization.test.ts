import { describe, expect, test } from 'vitest';

import {
  addClub,
  CLUB_PROFILE,
  DEFAULT_HOURS,
  setUpBooking,
  TUESDAY_18H,
} from '../support/builders';

const CLUB_DAY_ROUTE = 'GET /club/bookings?date=2027-06-08';

// Each request names the booking, block or court of the first club where the route takes one.
// A 2xx status means that the route acted on the caller's own account or club.
const ROUTE_STATUSES: [route: string, otherPlayerStatus: number, otherManagerStatus: number][] = [
  ['POST /auth/sign-out', 204, 204],
  ['GET /account', 200, 200],
  ['DELETE /account', 204, 409],
  ['GET /bookings', 200, 200],
  ['POST /bookings', 409, 409],
  ['POST /bookings/:bookingId/cancel', 404, 404],
  ['GET /club', 403, 200],
  ['PUT /club', 403, 200],
  ['PUT /courts', 403, 403],
  ['PUT /slot-templates', 403, 403],
  [CLUB_DAY_ROUTE, 403, 200],
  ['POST /club/bookings/:bookingId/cancel', 403, 403],
  ['POST /club/blocks', 403, 403],
  ['DELETE /club/blocks/:blockId', 403, 403],
  ['POST /club/transfer', 403, 200],
];

function buildBodies(clubId: string, courtId: string): Record<string, object> {
  return {
    'POST /bookings': { courtId, start: TUESDAY_18H },
    'PUT /club': { ...CLUB_PROFILE, id: clubId, name: 'Renamed' },
    'PUT /courts': { courts: [{ id: courtId, name: 'Renamed', indoor: true }] },
    'PUT /slot-templates': { slotTemplates: [{ courtId, weekday: 0, ...DEFAULT_HOURS }] },
    'POST /club/bookings/:bookingId/cancel': { reason: 'Rain' },
    'POST /club/blocks': { courtId, start: '2027-06-08T10:00:00Z' },
    'POST /club/transfer': { clubId, email: 'bruno@players.test' },
  };
}

async function setUpRequest(route: string) {
  const { api, club, courtId, manager, player, otherPlayer, booking } = await setUpBooking();
  const block = await manager.sendRequest('POST /club/blocks', {
    courtId,
    start: '2027-06-08T07:00:00Z',
  });
  const callers = {
    signedOut: api,
    unknownToken: api.createClient('unknown'),
    otherPlayer,
    otherManager: (await addClub(api, { name: 'Norte' })).manager,
  };
  const resolvedRoute = route.replace(':bookingId', booking.id).replace(':blockId', block.body.id);

  return {
    sendAs: (caller: keyof typeof callers) =>
      callers[caller].sendRequest(resolvedRoute, buildBodies(club.id, courtId)[route]),
    readOwnersData: () =>
      Promise.all([
        manager.sendRequest('GET /club'),
        manager.sendRequest(CLUB_DAY_ROUTE),
        player.sendRequest('GET /bookings'),
      ]),
  };
}

describe.each(ROUTE_STATUSES)('%s', (route, otherPlayerStatus, otherManagerStatus) => {
  test.each([
    ['signedOut', 401],
    ['unknownToken', 401],
    ['otherPlayer', otherPlayerStatus],
    ['otherManager', otherManagerStatus],
  ] as const)("%s gets %i and no access to the owners' data", async (caller, expectedStatus) => {
    const { sendAs, readOwnersData } = await setUpRequest(route);
    const previousData = await readOwnersData();

    const response = await sendAs(caller);

    expect(response.status).toBe(expectedStatus);
    expect(JSON.stringify(response)).not.toMatch(/ana@|centro/i);
    expect(await readOwnersData()).toEqual(previousData);
  });
});
