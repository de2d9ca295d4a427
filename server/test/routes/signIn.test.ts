import { countBy, range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { type Api, buildError, startApi } from '../support/api';

const email = 'ana@players.test';
const INVALID_CODE = buildError(401, 'invalid_code');

function verifyCode(api: Api, code: string) {
  return api.sendRequest('POST /auth/verify', { email, code });
}

function verifyWrongCodes(api: Api, correctCode: string, attemptCount: number) {
  const wrongCode = correctCode === '000000' ? '111111' : '000000';
  return Promise.all(range(attemptCount).map(() => verifyCode(api, wrongCode)));
}

function requestCodes(api: Api, requestCount: number) {
  return Promise.all(range(requestCount).map(() => api.sendRequest('POST /auth/code', { email })));
}

describe('POST /auth/code', () => {
  test('mails a six-digit code to an address without an account', async () => {
    const api = startApi();

    expect(await api.sendRequest('POST /auth/code', { email })).toEqual({ status: 204 });
    expect(api.mailer.findLatestMail(email)?.code).toMatch(/^\d{6}$/);
  });

  test('sends 5 codes an hour, also to parallel requests', async () => {
    const responses = await requestCodes(startApi(), 8);

    expect(countBy(responses, ({ status }) => status)).toEqual({ 204: 5, 429: 3 });
  });

  test.each([
    ['2027-06-08T07:59:59Z', buildError(429, 'code_limit_reached')],
    ['2027-06-08T08:00:00Z', { status: 204 }],
  ])('sends 10 codes in 24 hours: request 11 at %s', async (now, expectedResponse) => {
    const api = startApi();
    await requestCodes(api, 5);
    api.setNow('2027-06-07T09:00:00Z');
    await requestCodes(api, 5);
    api.setNow(now);

    expect(await api.sendRequest('POST /auth/code', { email })).toMatchObject(expectedResponse);
  });
});

describe('POST /auth/verify', () => {
  test('creates a player account and returns its token', async () => {
    const api = startApi();

    const { body } = await verifyCode(api, await api.requestCode(email));

    expect(body.user).toEqual({ id: expect.any(String), email, role: 'player', club: null });
    expect((await api.createClient(body.token).sendRequest('GET /account')).body).toEqual(
      body.user,
    );
  });

  test('returns the same account at the next sign-in', async () => {
    const api = startApi();

    const firstResponse = await verifyCode(api, await api.requestCode(email));
    const secondResponse = await verifyCode(api, await api.requestCode(email));

    expect(secondResponse.body.user.id).toBe(firstResponse.body.user.id);
  });

  test('ignores case and spaces in the email and the code', async () => {
    const api = startApi();
    const code = await api.requestCode(email);

    const { body } = await api.sendRequest('POST /auth/verify', {
      email: ' Ana@Players.TEST ',
      code: `${code.slice(0, 3)} ${code.slice(3)}\n`,
    });

    expect(body.user.email).toBe(email);
  });

  test('accepts a code once, also from parallel requests', async () => {
    const api = startApi();
    const code = await api.requestCode(email);

    const responses = await Promise.all(range(4).map(() => verifyCode(api, code)));

    expect(countBy(responses, ({ status }) => status)).toEqual({ 200: 1, 401: 3 });
  });

  test.each([
    ['2027-06-07T08:09:59.999Z', 200],
    ['2027-06-07T08:10:00.000Z', 401],
  ])('expires a code after 10 minutes: at %s the status is %i', async (now, expectedStatus) => {
    const api = startApi();
    const code = await api.requestCode(email);
    api.setNow(now);

    expect((await verifyCode(api, code)).status).toBe(expectedStatus);
  });

  test.each([
    [4, 200],
    [5, 401],
  ])('after %i parallel wrong attempts, the right code gets %i', async (count, expectedStatus) => {
    const api = startApi();
    const code = await api.requestCode(email);
    await verifyWrongCodes(api, code, count);

    expect((await verifyCode(api, code)).status).toBe(expectedStatus);
  });

  test('refuses an older code, even after the newer one is used', async () => {
    const api = startApi();
    const olderCode = await api.requestCode(email);
    await verifyCode(api, await api.requestCode(email));

    expect(await verifyCode(api, olderCode)).toMatchObject(INVALID_CODE);
  });

  test('refuses the code of another address', async () => {
    const api = startApi();
    const code = await api.requestCode('bruno@players.test');

    expect(await verifyCode(api, code)).toMatchObject(INVALID_CODE);
  });
});
