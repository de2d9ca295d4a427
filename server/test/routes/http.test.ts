import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { type Api, buildError, startApi } from '../support/api';

const SEARCH_URL = '/clubs?lat=40.4168&lon=-3.7038';
const email = 'ana@players.test';

async function searchWithQueryDuration(api: Api, durationMs: number) {
  await api.server.ready();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => {
    vi.useRealTimers();
  });
  vi.spyOn(api.storage.clubs, 'listNearest').mockImplementation(async () => {
    vi.advanceTimersByTime(durationMs);
    return [];
  });
  return api.sendRequest(`GET ${SEARCH_URL}`);
}

test.each([
  [8000, { status: 200 }],
  [10_000, buildError(503, 'database_unavailable')],
])('a request whose queries take %i ms gets %j', async (durationMs, expectedResponse) => {
  expect(await searchWithQueryDuration(startApi(), durationMs)).toMatchObject(expectedResponse);
});

describe('the rate limit', () => {
  async function searchVia(api: Api, forwardedAddress: string) {
    const headers = { 'x-forwarded-for': forwardedAddress };
    return (await api.server.inject({ url: SEARCH_URL, headers })).statusCode;
  }

  test.each(['GET /account', 'GET /bookings', 'GET /club'])(
    'counts an unauthenticated %s against all routes',
    async (route) => {
      const api = startApi({ rateLimitPerMinute: 1 });
      await api.sendRequest(route);

      expect(await api.sendRequest(`GET ${SEARCH_URL}`)).toMatchObject(
        buildError(429, 'rate_limited'),
      );
    },
  );

  test('exempts GET /health', async () => {
    const api = startApi({ rateLimitPerMinute: 1 });
    await api.sendRequest('GET /health');

    expect(await api.sendRequest('GET /health')).toEqual({ status: 200, body: { status: 'ok' } });
  });

  test.each([
    [undefined, 429],
    [['loopback'], 200],
  ])(
    'with trustProxy %j, a second forwarded address gets %i',
    async (trustProxy, expectedStatus) => {
      const api = startApi({ rateLimitPerMinute: 1, trustProxy });
      await searchVia(api, '192.0.2.1');

      expect(await searchVia(api, '192.0.2.2')).toBe(expectedStatus);
    },
  );
});

describe('the log', () => {
  function startLoggingApi() {
    const logLines: string[] = [];
    return { api: startApi({ logStream: { write: (line) => logLines.push(line) } }), logLines };
  }

  test('has one JSON line for a request', async () => {
    const { api, logLines } = startLoggingApi();

    await api.sendRequest(`GET ${SEARCH_URL}`);

    expect(logLines.map((line) => JSON.parse(line))).toMatchObject([
      { req: { method: 'GET', route: '/clubs' }, statusCode: 200 },
    ]);
  });

  test('holds no email, code, token or coordinates', async () => {
    const { api, logLines } = startLoggingApi();

    const code = await api.requestCode(email);
    const { body } = await api.sendRequest('POST /auth/verify', { email, code });
    await api.createClient(body.token).sendRequest(`GET ${SEARCH_URL}`);
    await api.sendRequest('GET /unknown?lat=40.4168');

    expect(logLines.join()).not.toMatch(
      new RegExp(`${email}|\\b${code}\\b|${body.token}|40\\.4168`),
    );
  });

  test('holds no coordinates of a request that timed out', async () => {
    const { api, logLines } = startLoggingApi();

    await searchWithQueryDuration(api, 10_000);

    expect(logLines.join()).toContain('after the response timeout');
    expect(logLines.join()).not.toContain('40.4168');
  });

  test("omits an error's message, which can quote user data", async () => {
    const { api, logLines } = startLoggingApi();
    const error = Object.assign(new Error(`550 <${email}> unknown`), { code: 'EENVELOPE' });
    vi.spyOn(api.mailer, 'sendMail').mockRejectedValue(error);

    await api.sendRequest('POST /auth/code', { email });

    expect(logLines.join()).toContain('EENVELOPE');
    expect(logLines.join()).not.toContain(email);
  });
});

test('an unexpected error gets 500 without its details', async () => {
  const api = startApi();
  vi.spyOn(api.storage.clubs, 'listNearest').mockRejectedValue(new Error('Internal detail'));

  expect(await api.sendRequest(`GET ${SEARCH_URL}`)).toEqual({
    status: 500,
    body: { code: 'internal_error', message: 'Internal server error' },
  });
});

test('responses forbid caching and content sniffing', async () => {
  const { headers } = await startApi().server.inject('/account');

  expect(headers).toMatchObject({
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
  });
});
