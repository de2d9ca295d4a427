import { range } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';

import { createSmtpMailer } from '../../src/mail/smtpMailer';
import { buildError, startApi } from '../support/api';
import { addClub, TUESDAY_18H } from '../support/builders';
import { startSmtpServer } from '../support/smtpServer';
import { OUTAGE_MODES, startTcpProxy } from '../support/tcpProxy';

const email = 'ana@players.test';

async function setUpSmtp() {
  const { url, messages, close } = await startSmtpServer();
  onTestFinished(close);
  const proxy = await startTcpProxy(url);
  const api = startApi({ mailer: createSmtpMailer(proxy.url, 'Tanteo <no-reply@tanteo.test>') });

  return {
    api,
    proxy,
    messages,
    requestCode: () => api.sendRequest('POST /auth/code', { email }),
    verifyReceivedCode: () =>
      api.sendRequest('POST /auth/verify', {
        email,
        code: messages.at(-1)?.match(/code is (\d+)/)?.[1],
      }),
  };
}

test('a code arrives over SMTP and signs the player in', async () => {
  const { messages, requestCode, verifyReceivedCode } = await setUpSmtp();

  await requestCode();

  expect(messages).toEqual([expect.stringContaining(`To: ${email}`)]);
  expect((await verifyReceivedCode()).status).toBe(200);
});

test.each(OUTAGE_MODES)('responds with 503 only while the mail server is %s', async (mode) => {
  const { proxy, requestCode } = await setUpSmtp();

  proxy.setMode(mode);
  expect(await requestCode()).toMatchObject(buildError(503, 'mail_unavailable'));

  proxy.setMode('forwarding');
  expect((await requestCode()).status).toBe(204);
});

test('undelivered codes do not count against the limit', async () => {
  const { proxy, requestCode } = await setUpSmtp();
  proxy.setMode('disconnected');
  await Promise.all(range(5).map(requestCode));
  proxy.setMode('forwarding');

  expect((await requestCode()).status).toBe(204);
});

test('an undelivered code leaves the previous one valid', async () => {
  const { proxy, requestCode, verifyReceivedCode } = await setUpSmtp();
  await requestCode();
  proxy.setMode('disconnected');
  await requestCode();

  expect((await verifyReceivedCode()).status).toBe(200);
});

test.each([
  [550, { status: 200, body: { status: 'cancelled' } }],
  [450, buildError(503, 'mail_unavailable')],
])(
  "a club's cancellation whose recipient is rejected with %i gets %j",
  async (responseCode, expectedResponse) => {
    const { api } = await setUpSmtp();
    const { manager, courtId } = await addClub(api);
    const player = await api.signIn(`rejected${responseCode}@players.test`);
    const { body } = await player.bookSlot(courtId, TUESDAY_18H);

    const response = await manager.sendRequest(`POST /club/bookings/${body.id}/cancel`, {
      reason: 'Rain',
    });

    expect(response).toMatchObject(expectedResponse);
  },
);
