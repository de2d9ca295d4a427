import { sql } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { isOutageError } from '../../src/database/connection';
import { buildError, startApi } from '../support/api';
import { addClub, TUESDAY_18H } from '../support/builders';
import { queryRows } from '../support/database';
import { openPostgresStorage, testDatabase } from '../support/storage';
import { OUTAGE_MODES, startTcpProxy } from '../support/tcpProxy';

const POSTGRES_PORT = 5432;
const email = 'ana@players.test';

async function setUpProxiedStorage() {
  const proxy = await startTcpProxy(testDatabase.url, POSTGRES_PORT);
  return { proxy, storage: openPostgresStorage(proxy.url) };
}

test.each(OUTAGE_MODES)('responds with 503 only while the database is %s', async (mode) => {
  const { proxy, storage } = await setUpProxiedStorage();
  const api = startApi({ storage });
  const { courtId } = await addClub(api);
  const player = await api.signIn(email);

  proxy.setMode(mode);
  // More requests than the pool has connections.
  const responses = await Promise.all(
    range(4).flatMap(() => [
      api.sendRequest('POST /auth/verify', { email, code: '123456' }),
      api.sendRequest('GET /health'),
      api.sendRequest('GET /clubs?lat=0&lon=0'),
      player.bookSlot(courtId, TUESDAY_18H),
    ]),
  );
  expect(responses).toMatchObject(Array(16).fill(buildError(503, 'database_unavailable')));

  proxy.setMode('forwarding');
  // Connection attempts from the outage may occupy the pool until they time out.
  await expect
    .poll(() => api.sendRequest('GET /health'), { timeout: 30_000 })
    .toMatchObject({ status: 200 });
  expect((await player.bookSlot(courtId, TUESDAY_18H)).status).toBe(201);
});

test.each(OUTAGE_MODES)('rolls back a transaction whose database becomes %s', async (mode) => {
  const { proxy, storage } = await setUpProxiedStorage();

  const transaction = storage.runTransaction(async ({ users }) => {
    await users.findOrCreate(email);
    proxy.setMode(mode);
  });

  await expect(transaction).rejects.toSatisfy(storage.isOutageError);
  proxy.setMode('forwarding');
  expect(await storage.users.lockByEmail(email)).toBeUndefined();
});

test.each([
  ['deadlock_detected', true],
  ['query_canceled', true],
  ['unique_violation', false],
])('%s counts as an outage: %s', async (conditionName, expectedResult) => {
  const statement = sql.raw(`DO 'BEGIN RAISE ${conditionName}; END'`);

  expect(await queryRows(testDatabase.url, statement).catch(isOutageError)).toBe(expectedResult);
});
