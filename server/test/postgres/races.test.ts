import { countBy, range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { startApi } from '../support/api';
import { setUpClub, TUESDAY_18H } from '../support/builders';

type RaceRequest = { token: string; route: string; body?: object };

/** Two instances, each with its own connection pool, receive the requests in turn. */
async function sendInParallel(requests: RaceRequest[]) {
  const instances = [startApi(), startApi()];
  const responses = await Promise.all(
    requests.map(({ token, route, body }, index) =>
      instances[index % 2]!.createClient(token).sendRequest(route, body),
    ),
  );
  return countBy(responses, ({ status, body }) => body?.code ?? status);
}

function buildBookingRequest({ token }: { token: string }, courtId: string, start = TUESDAY_18H) {
  return { token, route: 'POST /bookings', body: { courtId, start } };
}

test('of 100 players who race for a slot, exactly one gets it', async () => {
  const { api, courtId } = await setUpClub();
  const requests: RaceRequest[] = [];
  for (const index of range(100)) {
    requests.push(buildBookingRequest(await api.signIn(`${index}@players.test`), courtId));
  }

  const outcomes = await sendInParallel(requests);

  expect(outcomes).toEqual({ 201: 1, slot_taken: 99 });
});

test('a player who races for 10 slots gets exactly 3', async () => {
  const { player, courtId } = await setUpClub();

  const outcomes = await sendInParallel(
    range(10, 20).map((day) => buildBookingRequest(player, courtId, `2027-06-${day}T16:00:00Z`)),
  );

  expect(outcomes).toEqual({ 201: 3, booking_limit_reached: 7 });
});

test('parallel retries create one booking', async () => {
  const { player, courtId } = await setUpClub();

  const outcomes = await sendInParallel(range(6).map(() => buildBookingRequest(player, courtId)));

  expect(outcomes).toEqual({ 201: 1, 200: 5 });
});

test('of a block and a booking of one slot, exactly one succeeds', async () => {
  const { player, manager, courtId } = await setUpClub();

  const outcomes = await sendInParallel([
    buildBookingRequest(player, courtId),
    { ...buildBookingRequest(manager, courtId), route: 'POST /club/blocks' },
  ]);

  expect(outcomes).toEqual({ 201: 1, slot_taken: 1 });
});
