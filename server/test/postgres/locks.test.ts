import { sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';

import { type Api, buildError } from '../support/api';
import { addClub, CLUB_PROFILE, setUpClub, TUESDAY_18H } from '../support/builders';
import { queryRows } from '../support/database';
import { testDatabase } from '../support/storage';

const TRANSFER = { email: 'ana@players.test' };
const LISBON_PROFILE = { ...CLUB_PROFILE, timeZone: 'Europe/Lisbon' };

function listLockWaiters() {
  return queryRows(
    testDatabase.url,
    sql`SELECT pid FROM pg_stat_activity
      WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
}

/**
 * Delays the commit of the first request until the second one waits for its lock, and returns
 * the second response.
 */
async function sendOverlapping(
  { storage }: Api,
  sendFirst: () => Promise<{ status: number }>,
  sendSecond: () => Promise<{ status: number }>,
) {
  let secondResponse;
  vi.spyOn(storage, 'runTransaction').mockImplementationOnce((work) =>
    storage.runTransaction(async (repositories) => {
      const result = await work(repositories);
      secondResponse = sendSecond();
      await expect.poll(listLockWaiters, { timeout: 4000 }).toHaveLength(1);
      return result;
    }),
  );
  expect((await sendFirst()).status).toBeLessThan(300);
  return secondResponse;
}

test('a court that is being booked cannot be removed', async () => {
  const { api, player, manager, courtId } = await setUpClub();

  const response = await sendOverlapping(
    api,
    () => player.bookSlot(courtId, TUESDAY_18H),
    () => manager.sendRequest('PUT /courts', { courts: [] }),
  );

  expect(response).toMatchObject(buildError(409, 'court_has_bookings'));
});

test('a court that is being removed cannot be booked', async () => {
  const { api, player, manager, courtId } = await setUpClub();

  const response = await sendOverlapping(
    api,
    () => manager.sendRequest('PUT /courts', { courts: [] }),
    () => player.bookSlot(courtId, TUESDAY_18H),
  );

  expect(response).toMatchObject(buildError(404, 'not_found'));
});

test('a club that is being booked cannot change its time zone', async () => {
  const { api, player, manager, courtId } = await setUpClub();

  const response = await sendOverlapping(
    api,
    () => player.bookSlot(courtId, TUESDAY_18H),
    () => manager.sendRequest('PUT /club', LISBON_PROFILE),
  );

  expect(response).toMatchObject(buildError(409, 'time_zone_has_bookings'));
});

test('a booking is checked against the time zone that its club is changing to', async () => {
  const { api, player, manager, courtId } = await setUpClub();

  const response = await sendOverlapping(
    api,
    () => manager.sendRequest('PUT /club', LISBON_PROFILE),
    () => player.bookSlot(courtId, TUESDAY_18H),
  );

  expect(response).toMatchObject(buildError(422, 'slot_not_offered'));
});

test('an account that is being deleted cannot book', async () => {
  const { api, player, courtId } = await setUpClub();

  const response = await sendOverlapping(
    api,
    () => player.sendRequest('DELETE /account'),
    () => player.bookSlot(courtId, TUESDAY_18H),
  );

  expect(response).toMatchObject(buildError(401, 'unauthenticated'));
});

test('deleting an account frees the slot that it is booking', async () => {
  const { api, player, manager, courtId } = await setUpClub();

  await sendOverlapping(
    api,
    () => player.bookSlot(courtId, TUESDAY_18H),
    () => player.sendRequest('DELETE /account'),
  );

  expect((await manager.bookSlot(courtId, TUESDAY_18H)).status).toBe(201);
});

test('an account that is receiving a club cannot be deleted', async () => {
  const { api, player, manager } = await setUpClub();

  const response = await sendOverlapping(
    api,
    () => manager.sendRequest('POST /club/transfer', TRANSFER),
    () => player.sendRequest('DELETE /account'),
  );

  expect(response).toMatchObject(buildError(409, 'account_owns_club'));
});

test('an account that is being deleted cannot receive a club', async () => {
  const { api, player, manager } = await setUpClub();

  const response = await sendOverlapping(
    api,
    () => player.sendRequest('DELETE /account'),
    () => manager.sendRequest('POST /club/transfer', TRANSFER),
  );

  expect(response).toMatchObject(buildError(422, 'recipient_not_found'));
});

test('an account that is receiving a club cannot receive another', async () => {
  const { api, manager } = await setUpClub();
  const otherClub = await addClub(api, { name: 'Norte' });

  const response = await sendOverlapping(
    api,
    () => manager.sendRequest('POST /club/transfer', TRANSFER),
    () => otherClub.manager.sendRequest('POST /club/transfer', TRANSFER),
  );

  expect(response).toMatchObject(buildError(409, 'recipient_manages_club'));
});

test('a manager who is transferring a club cannot edit it', async () => {
  const { api, manager } = await setUpClub();

  const response = await sendOverlapping(
    api,
    () => manager.sendRequest('POST /club/transfer', TRANSFER),
    () => manager.sendRequest('PUT /courts', { courts: [] }),
  );

  expect(response).toMatchObject(buildError(403, 'forbidden'));
});
