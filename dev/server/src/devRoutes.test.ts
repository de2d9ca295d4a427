import { createServer } from '@tanteo/server/createServer';
import { expect, test } from 'vitest';

import { registerDevRoutes } from './devRoutes';
import { buildDevServerOptions } from './devServerOptions';
import { createMemoryStorage } from './memory/memoryStorage';
import { createRecordingMailer } from './recordingMailer';

const email = 'ana@tanteo.test';
const MAIL_URL = `/dev/mail?to=${email}`;

async function setUpServerWithMail() {
  const parts = { storage: createMemoryStorage(), mailer: createRecordingMailer() };
  const server = createServer(buildDevServerOptions({ ...parts, getNow: () => new Date() }));
  registerDevRoutes(server, parts);
  await server.inject().post('/auth/code').body({ email });
  return server;
}

test('GET /dev/mail returns a code that signs in', async () => {
  const server = await setUpServerWithMail();

  const { code } = (await server.inject(MAIL_URL)).json();

  expect((await server.inject().post('/auth/verify').body({ email, code })).statusCode).toBe(200);
});

test('GET /dev/mail refuses another machine', async () => {
  const server = await setUpServerWithMail();

  expect((await server.inject({ url: MAIL_URL, remoteAddress: '192.0.2.1' })).statusCode).toBe(403);
});

test.each([
  ['/bookings', '*'],
  [MAIL_URL, undefined],
])('GET %s allows the origin %s', async (url, expectedOrigin) => {
  const server = await setUpServerWithMail();

  const { headers } = await server.inject({ url, headers: { origin: 'http://preview.test' } });

  expect(headers['access-control-allow-origin']).toBe(expectedOrigin);
});

test('POST /dev/clubs creates a club without courts', async () => {
  const server = await setUpServerWithMail();

  const response = await server
    .inject()
    .post('/dev/clubs')
    .body({ name: 'New', managerEmail: email });

  expect(response.json()).toMatchObject({ name: 'New', indoorCourtCount: 0, outdoorCourtCount: 0 });
});
