import { expect, test } from 'vitest';

import { buildError, startApi } from '../support/api';
import {
  buildCourts,
  CLUB_PROFILE,
  DEFAULT_HOURS,
  setUpClub,
  TUESDAY_18H,
} from '../support/builders';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const SLOT = { courtId: UNKNOWN_ID, start: TUESDAY_18H };
const TEMPLATE = { courtId: UNKNOWN_ID, weekday: 1, ...DEFAULT_HOURS };
const COURT = { name: 'Central', indoor: true };

test.each<[route: string, field: string, body?: object]>([
  ['POST /auth/code', 'body'],
  ['POST /auth/code', 'email', { email: 'ana' }],
  ['POST /auth/code', 'email', { email: 'ana@players.test\nBcc: bruno@players.test' }],
  ['POST /auth/verify', 'code', { email: 'ana@players.test', code: '12345' }],
  ['GET /clubs?lat=&lon=0', 'lat'],
  ['GET /clubs?lat=91&lon=0', 'lat'],
  ['GET /clubs?lat=40', 'lon'],
  ['GET /clubs?postal=28001&country=Spain', 'country'],
  ['GET /clubs?lat=0&lon=0&minCourtCount=1.5', 'minCourtCount'],
  ['GET /clubs/centro', 'id'],
  [`GET /clubs/${UNKNOWN_ID}/slots?from=2027-02-30`, 'from'],
  [`GET /clubs/${UNKNOWN_ID}/slots?from=9999-12-31`, 'from'],
  ['POST /bookings', 'courtId', { ...SLOT, courtId: 1 }],
  ['POST /bookings', 'start', { ...SLOT, start: '2027-06-08T18:00:00' }],
  ['POST /bookings', 'start', { ...SLOT, start: '0000-01-01T00:00:00Z' }],
  ['PUT /club', 'name', { ...CLUB_PROFILE, name: ' ' }],
  ['PUT /club', 'name', { ...CLUB_PROFILE, name: 'x'.repeat(41) }],
  ['PUT /club', 'city', { ...CLUB_PROFILE, city: 'Mad\0rid' }],
  ['PUT /club', 'timeZone', { ...CLUB_PROFILE, timeZone: 'Europe/Barcelona' }],
  ['PUT /club', 'timeZone', { ...CLUB_PROFILE, timeZone: 'BST' }],
  ['PUT /courts', 'courts.0.indoor', { courts: [{ name: 'Central' }] }],
  ['PUT /courts', 'courts', { courts: [COURT, COURT] }],
  ['PUT /courts', 'courts', { courts: buildCourts({ indoorCount: 41 }) }],
  ['PUT /slot-templates', '0.weekday', { slotTemplates: [{ ...TEMPLATE, weekday: 7 }] }],
  ['PUT /slot-templates', '0.open', { slotTemplates: [{ ...TEMPLATE, open: '25:00' }] }],
  ['PUT /slot-templates', '0.close', { slotTemplates: [{ ...TEMPLATE, close: '10:00' }] }],
  ['PUT /slot-templates', '0.lengthMin', { slotTemplates: [{ ...TEMPLATE, lengthMin: 45 }] }],
  ['PUT /slot-templates', 'slotTemplates.1', { slotTemplates: [TEMPLATE, TEMPLATE] }],
  ['PUT /slot-templates', 'slotTemplates.1', { slotTemplates: [TEMPLATE, null] }],
  ['GET /club/bookings?date=tomorrow', 'date'],
  [`POST /club/bookings/${UNKNOWN_ID}/cancel`, 'reason', { reason: '' }],
  ['POST /club/blocks', 'note', { ...SLOT, note: 'x'.repeat(201) }],
  ['POST /club/transfer', 'email', {}],
])('%s with an invalid %s gets 400 and changes nothing', async (route, field, body) => {
  const { manager } = await setUpClub();
  const previousClub = await manager.sendRequest('GET /club');

  expect(await manager.sendRequest(route, body)).toEqual({
    status: 400,
    body: { code: 'invalid_request', message: expect.stringMatching(`\\b${field}\\b`) },
  });
  expect(await manager.sendRequest('GET /club')).toEqual(previousClub);
});

test('a body over 256 kB gets 413 and changes nothing', async () => {
  const { manager } = await setUpClub();

  const response = await manager.sendRequest('PUT /courts', {
    courts: [],
    padding: 'x'.repeat(262_144),
  });

  expect(response).toMatchObject(buildError(413, 'payload_too_large'));
  expect((await manager.sendRequest('GET /club')).body.courts).toHaveLength(1);
});

test('a body that is not JSON gets 400', async () => {
  const response = await startApi().server.inject({
    method: 'POST',
    url: '/auth/code',
    headers: { 'content-type': 'application/json' },
    payload: '{"email":',
  });

  expect(response.statusCode).toBe(400);
  expect(response.json().message).toContain('not valid JSON');
});

test.each(['text/plain', 'application/x-www-form-urlencoded'])(
  'a body sent as %s gets 400 that names the header',
  async (contentType) => {
    const response = await startApi()
      .server.inject()
      .post('/auth/code')
      .headers({ 'content-type': contentType })
      .body('{"email":"ana@players.test"}');

    expect(response.statusCode).toBe(400);
    expect(response.json().message).toBe('Content-Type must be application/json');
  },
);

test('a Content-Type without a body is ignored', async () => {
  const { api, player } = await setUpClub();

  const response = await api.server.inject({
    method: 'POST',
    url: '/auth/sign-out',
    headers: { authorization: `Bearer ${player.token}`, 'content-type': 'application/json' },
  });

  expect(response.statusCode).toBe(204);
});

test.each([
  ['GET /clubs/%E0', buildError(400, 'invalid_request')],
  [`GET /clubs/${UNKNOWN_ID}`, buildError(404, 'not_found')],
  [`GET /clubs/${UNKNOWN_ID}/slots`, buildError(404, 'not_found')],
  ['GET /dev/mail', buildError(404, 'not_found')],
])('%s gets an error with a code', async (route, expectedError) => {
  expect(await startApi().sendRequest(route)).toMatchObject(expectedError);
});
